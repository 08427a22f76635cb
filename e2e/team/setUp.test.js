import assert from 'node:assert/strict';
import {test} from 'node:test';
import {distanceM} from '@punchwell/rules/geofence';
import {setUpWorld} from '../support/index.js';

const world = setUpWorld();

test('acceptance 1: a new organisation adds a site and an employee, who can sign in while a stranger can’t', async () => {
  const manager = await world.openPhone();
  await manager.tap('Create organisation');
  await manager.fill('Organisation name', 'Harbour Bakery');
  await manager.fill('Your name', 'Inés Duarte');
  await manager.fill('Your email', 'ines@example.com');
  await manager.tap('Continue');
  await manager.fill('Code', await world.codeFor('ines@example.com'));
  await manager.see('0 of 3');
  await manager.checkAccessibility();

  await manager.tap('Add your first site');
  await manager.fill('Site name', 'Pier 4');
  await manager.fill('Coordinates', `40°42'45"N 74°00'18"W`);
  await manager.checkAccessibility();
  await manager.tap('Save');

  await manager.tap('Add your first person');
  await manager.fill('Full name', 'Omar Haddad');
  await manager.fill('Email', 'Omar@Example.com ');
  await manager.checkAccessibility();
  await manager.tap('Save');
  await manager.see('2 of 3');
  assert.equal(manager.taps, 6);

  const site = await world.store.get('sites', {name: 'Pier 4'});
  const omar = await world.store.get('users', {email: 'omar@example.com'});
  assert.ok(distanceM(site, {lat: 40.7125, lng: -74.005}) < 0.1);
  assert.deepEqual(omar.siteIds, [site.id]);
  assert.match(
    (await world.mailTo(omar.email, /Punchwell/)).text,
    /Harbour Bakery/,
  );

  const phone = await world.openPhone();
  await phone.fill('Email', 'stranger@example.com');
  await phone.tap('Get a code');
  await phone.see('Ask your employer for an account.');
  await phone.signIn(omar.email);
  await phone.see('Take photo');
});

test('the checklist ends once the pay rules are confirmed, in five taps', async () => {
  const {manager} = await world.createTeam();
  const phone = await world.openPhone({as: manager});
  await phone.tap('Continue');
  await phone.tap(/^Most US states/);
  await phone.tap(/^How often/);
  await phone.tap(/Usual where you are/);
  await phone.tap('Confirm');
  await phone.see('Pay rules confirmed');
  assert.equal(phone.taps, 5);
  await phone.see('Nobody is working right now');
  await phone.gone('Get set up');
});

test('a tap on the plot moves the pin by the distance that it says', async () => {
  const {manager, site} = await world.createTeam();
  const phone = await world.openPhone({as: manager});
  await phone.tap('Team');
  await phone.see('Sam Rivera');
  await phone.checkAccessibility();
  await phone.tap('Sites');
  await phone.checkAccessibility();
  await phone.tap('Riverside');
  await phone.see('Tap the map');

  const plot = phone.page.getByRole('group', {name: 'Map'});
  const {width, height} = await plot.boundingBox();
  await plot.tap({position: {x: width / 2 + 60, y: height / 2 - 30}});
  const [said] = (await phone.text(/^Moved/).innerText()).match(/\d+/);
  await phone.tap('Save');
  await phone.see('Changes saved');

  const moved = await world.store.get('sites', {id: site.id});
  assert.equal(Math.round(distanceM(site, moved)), Number(said));
  assert.ok(moved.lat > site.lat && moved.lng > site.lng);
});
