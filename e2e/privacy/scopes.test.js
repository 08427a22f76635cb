import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {test} from 'node:test';
import {checkAccessibility, setUpWorld} from '../support/index.js';
import {SPOT, clockIn, openPrivacy, storedOn} from './steps.js';

const world = setUpWorld();

test('a person sees their photo, downloads their data, erases their face data and enrols again', async () => {
  const {employee} = await world.createTeam();
  await world.clockOut(employee, await world.clockIn(employee));
  const phone = await world.openPhone({as: employee});
  const photo = phone.page.locator('img[src^="data:image/jpeg"]');
  await openPrivacy(phone);
  await phone.see('1 selfie');
  await photo.waitFor({state: 'attached'});
  await phone.checkAccessibility();

  await phone.tap('My consent');
  await phone.see('Version 2, agreed on 9 Jun 2027');
  await phone.checkAccessibility();
  await phone.tap('Close');

  await phone.tap(/^Download my data/);
  const copy = JSON.parse((await phone.sharedFile()).text);
  assert.deepEqual([copy.user.email, copy.selfies.length], [employee.email, 1]);

  await phone.tap(/^Erase face data/);
  await phone.see('take a new reference photo or ask your manager');
  await phone.tap('Erase');
  await phone.see('Your face data is erased');
  await phone.checkAccessibility();
  assert.match(
    (await world.mailTo(employee.email, /receipt/)).text,
    /Selfies: 1/,
  );
  assert.equal(await world.store.count('faces', {userId: employee.id}), 0);

  await phone.tap('Done');
  await phone.see('No reference photo');
  await photo.waitFor({state: 'detached'});
  await phone.gone('1 selfie');
  await phone.tap(/^Face data/);
  await phone.see('What was erased');
  await phone.tap('Done');

  for (const step of ['Take a photo', 'Take photo', 'I agree', 'Continue']) {
    await phone.tap(step);
  }
  await phone.see('Retake photo');
  await phone.see('1 photo, with face measurements');
});

test('erasing location history waits for a connection, and then clears the phone too', async () => {
  const {employee} = await world.createTeam({employee: {faceCheck: false}});
  const own = {userId: employee.id};
  const phone = await world.openPhone({
    as: employee,
    controls: {position: SPOT},
  });
  const stored = async () => JSON.stringify(await storedOn(phone));
  await phone.see('Clocked out');
  await phone.goOffline();
  await clockIn(phone);
  await openPrivacy(phone);
  await phone.tap(/^Erase location history/);
  await phone.see('Deletion needs a connection');
  assert.ok(await phone.control('Erase').isDisabled());
  assert.ok((await stored()).includes(SPOT.lat));
  await phone.checkAccessibility();

  await phone.goOnline();
  await phone.tap('Erase');
  await phone.see('Your location history is erased');
  const {inLat, inDistanceM, inOnSite} = await world.store.get('entries', own);
  assert.deepEqual([inLat, inDistanceM, inOnSite], [null, null, true]);
  assert.ok(!(await stored()).includes(SPOT.lat));
});

/** A page with scripts off. Axe is a script itself, so it checks a twin of what the page shows. */
async function openWithoutScripts(path, options) {
  const twin = await world.openPage(path, options);
  const context = await twin
    .context()
    .browser()
    .newContext({javaScriptEnabled: false, locale: options.language});
  const page = await context.newPage();
  await page.goto(twin.url());
  return {
    page,
    press: name => page.getByRole('button', {name}).click(),
    async see(name) {
      await page.getByRole('heading', {name, level: 1}).waitFor();
      await twin.setContent(await page.content());
      await checkAccessibility(twin);
    },
  };
}

test('a deactivated person downloads and erases their data on the web, without JavaScript', async () => {
  const {manager, employee} = await world.createTeam();
  await manager.api.patch(`/people/${employee.id}`, {active: false});
  const {page, press, see} = await openWithoutScripts('/privacy', {
    language: 'es',
  });
  await see('Aviso de privacidad');
  await page.getByRole('link', {name: 'English'}).click();
  await page.getByRole('link', {name: 'use this page'}).click();

  await see('Download or erase your data');
  await page.getByLabel('Email').fill(employee.email);
  await press('Get a code');
  await page.getByLabel('Code').fill('123');
  await press('Continue');
  await page.getByRole('alert').waitFor();
  await see('Check your email');
  await page.getByLabel('Code').fill(await world.codeFor(employee.email));
  await press('Continue');

  await see(/^Your data$/);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    press('Download my data'),
  ]);
  const copy = JSON.parse(await readFile(await download.path()));
  assert.deepEqual([copy.user.name, copy.faces.length], ['Sam Rivera', 1]);

  await press('Erase face data');
  await page.getByLabel('I understand').check();
  await press('Erase face data');
  await press('Back to your data');
  assert.equal(await world.store.count('faces', {userId: employee.id}), 0);

  await press('Delete account');
  await see('Delete your account?');
  await page.getByLabel('I understand').check();
  await press('Delete account');
  await see('Your account is deleted');
  const {name, email} = await world.store.get('users', {id: employee.id});
  assert.deepEqual([name, email], ['Former employee 1', null]);
});
