import assert from 'node:assert/strict';
import {test} from 'node:test';
import {ROUTES} from '../../src/constants/routes.js';
import {createScreenAudit, setUpWorld} from '../support/index.js';

const world = setUpWorld();
const audit = createScreenAudit('account');

test('a manager’s own new address waits for its code, and they stay signed in', async () => {
  const {manager} = await world.createTeam();
  const stored = async () => (await manager.api.get('/me')).email;
  const phone = await world.openPhone({as: manager});
  await phone.tap('Team');
  async function moveTo(email) {
    await phone.tap(/Maya Okafor/);
    await phone.fill('Email', email);
    await phone.tap('Save');
    await phone.see(`you still sign in with ${manager.email}`);
  }

  await moveTo('mayaa@example.com');
  await audit.check(phone, ROUTES.CONFIRM_EMAIL);
  await phone.tap('Back');
  assert.equal(await stored(), manager.email);

  await moveTo('maya@example.com');
  await phone.fill('Code', await world.codeFor('maya@example.com'));
  await phone.see('You now sign in with maya@example.com');
  assert.equal(await stored(), 'maya@example.com');
});

test('someone with two employers picks one, and signs their other phone out', async () => {
  const {employee} = await world.createTeam();
  const other = await world.createOrg({name: 'Bar Luna'});
  await other.api.post('/people', {
    name: 'Sam',
    email: employee.email,
    siteIds: [],
  });
  const phone = await world.openPhone();
  await phone.fill('Email', employee.email);
  await phone.tap('Get a code');
  await phone.see('Check your email');
  await phone.fill('Code', await world.codeFor(employee.email));
  await phone.see('Choose an employer');
  await phone.checkAccessibility();
  await phone.tap(/Juniper Kitchen/);

  await phone.tap('Settings');
  await phone.tap('Signed-in devices');
  await phone.see('Other devices');
  await audit.check(phone, ROUTES.SESSIONS);
  await phone.tap('Sign out: Unnamed device');
  await phone.tap('Yes, sign out');
  await phone.see('You aren’t signed in anywhere else.');
  await assert.rejects(employee.api.get('/me'), {code: 'signed_out'});
});

test('every screen was visited', audit.assertComplete);
