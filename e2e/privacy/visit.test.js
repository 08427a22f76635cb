import assert from 'node:assert/strict';
import {test} from 'node:test';
import {setUpWorld} from '../support/index.js';

const world = setUpWorld();

async function startVisit() {
  const {employee} = await world.createTeam();
  const page = await world.openPage('/delete-my-data/');
  const press = name => page.getByRole('button', {name}).click();
  const see = name =>
    page.getByRole('heading', {name, level: 1, exact: true}).waitFor();

  /** Sends a form twice, as a double tap does: the browser never reads the first answer. */
  async function pressTwice(name) {
    await page.route(
      url => /verify|erase/.test(url.pathname),
      async route => {
        const request = route.request();
        const headers = await request.allHeaders();
        await fetch(request.url(), {
          method: 'POST',
          redirect: 'manual',
          headers: {cookie: headers.cookie},
          body: new URLSearchParams(request.postData()),
        });
        await route.continue();
      },
      {times: 1},
    );
    await press(name);
  }

  await page.getByLabel('Email').fill(employee.email);
  await press('Get a code');
  await see('Check your email');
  const code = await world.codeFor(employee.email);
  return {employee, page, code, press, pressTwice, see};
}

test('Back, a reload or a double tap at any step lets the visit go on', async () => {
  const {employee, page, code, press, pressTwice, see} = await startVisit();
  await page.reload();
  await page.getByLabel('Code').fill('12');
  await press('Continue');
  await page.getByRole('alert').waitFor();
  await page.reload();
  await page.getByLabel('Code').fill(code);
  await pressTwice('Continue');
  await see('Your data');

  await page.goBack();
  await see('Check your email');
  assert.equal(await page.getByRole('alert').count(), 0);
  await press('Back to your data');
  await press('Erase face data');
  await see('Erase your face data?');
  await page.goBack();
  await see('Your data');
  await page.goForward();
  await page.getByLabel('I understand').check();
  await pressTwice('Erase face data');
  await see('Your face data is erased');
  const receipt = await page.getByRole('main').innerText();
  assert.match(receipt, /Reference photo\s+1/);

  await page.reload();
  assert.equal(await page.getByRole('main').innerText(), receipt);
  assert.equal(
    await world.store.count('deletionRequests', {userId: employee.id}),
    1,
  );

  await press('Back to your data');
  await press('Delete account');
  await page.getByLabel('I understand').check();
  await pressTwice('Delete account');
  await see('Your account is deleted');
  await page.goBack();
  await see('Your account is deleted');
});

for (const [ending, end] of Object.entries({
  finished: ({press, see}) =>
    press('Sign out').then(() => see('Download or erase your data')),
  expired: ({page}) =>
    page.goto(`${world.url}/privacy`).then(() => world.advance({minutes: 31})),
})) {
  test(`Back doesn’t reopen a visit that has ${ending}`, async () => {
    const visit = await startVisit();
    const {page, code, press, see} = visit;
    await page.getByLabel('Code').fill(code);
    await press('Continue');
    await see('Your data');
    assert.equal(new URL(page.url()).search, '?lang=en');

    await end(visit);
    await page.goBack();
    await see('Download or erase your data');
  });
}
