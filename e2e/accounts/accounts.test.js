import assert from 'node:assert/strict';
import {test} from 'node:test';
import {setUpWorld} from '../support/index.js';

const world = setUpWorld();

async function signOut(phone) {
  await phone.tap('Sign out');
  await phone.tap('Yes, sign out');
  await phone.see('Sign in to Punchwell');
}

async function phoneWithPasskey(person) {
  const phone = await world.openPhone({as: person});
  await phone.addAuthenticator();
  await phone.tap('Settings');
  await phone.tap('Passkeys');
  await phone.tap('Add a passkey');
  await phone.see('Added 9 Jun 2027');
  await phone.tap('Back');
  await signOut(phone);
  return phone;
}

test('a code signs an employee in until they sign out', async () => {
  const {employee} = await world.createTeam();
  const phone = await world.openPhone();
  await phone.signIn(employee.email);
  await phone.reload();
  await phone.tap('Settings');
  await phone.see(employee.email);
  await phone.checkAccessibility();

  await signOut(phone);
  await phone.reload();
  await phone.see('Sign in to Punchwell');
  assert.doesNotMatch(JSON.stringify(await phone.disk()), /Rivera/);
});

test('an unknown address is sent to its employer', async () => {
  const phone = await world.openPhone();
  await phone.fill('Email', 'nobody@example.com');
  await phone.tap('Get a code');
  await phone.see('Ask your employer for an account.');
  await phone.checkAccessibility();
  assert.ok(world.mail.every(({to}) => to !== 'nobody@example.com'));
});

test('an organisation exists once its manager has entered the code', async () => {
  const created = () => world.store.get('orgs', {name: 'Harbour Bakery'});
  const phone = await world.openPhone({size: 'small'});
  await phone.tap('Create organisation');
  await phone.fill('Organisation name', 'Harbour Bakery');
  await phone.fill('Your name', 'Inés Duarte');
  await phone.fill('Your email', 'Ines@Example.com');
  await phone.checkAccessibility();
  await phone.tap(/^Time zone/);
  await phone.fill('Search', 'bogotá');
  await phone.checkAccessibility();
  await phone.tap(/^Bogota/);
  await phone.tap('Continue');
  await phone.see('Check your email');
  await phone.checkAccessibility();
  assert.equal(await created(), null);

  await phone.fill('Code', await world.codeFor('ines@example.com'));
  await phone.tap('Settings');
  await phone.see('Manager · Harbour Bakery');
  assert.equal((await created()).timeZone, 'America/Bogota');
});

test('the lead time is picked in Settings', async () => {
  const {employee} = await world.createTeam();
  const phone = await world.openPhone({as: employee});
  await phone.tap('Settings');
  await phone.tap(/^Shift reminder/);
  await phone.page.getByRole('combobox').selectOption('60');
  await phone.checkAccessibility();
  await phone.tap('Save');
  await phone.see('Reminders set to 60 minutes before');
  assert.equal((await employee.api.get('/me')).reminderLeadMin, 60);
});

test('a passkey signs in until it is removed', async () => {
  const {employee} = await world.createTeam();
  const phone = await phoneWithPasskey(employee);
  await phone.tap('Use a passkey');
  await phone.tap('Settings');
  await phone.tap('Passkeys');
  await phone.see('Last used 9 Jun 2027');
  await phone.checkAccessibility();

  await phone.tap(/^Remove passkey/);
  await phone.tap('Remove');
  await phone.see('No passkeys yet');
  await phone.tap('Back');
  await signOut(phone);
  await phone.tap('Use a passkey');
  await phone.see('That passkey no longer belongs to an account');
});

test("a deactivated person's passkey is refused", async () => {
  const {manager, employee} = await world.createTeam();
  const phone = await phoneWithPasskey(employee);
  await manager.api.patch(`/people/${employee.id}`, {active: false});
  await phone.tap('Use a passkey');
  await phone.see('This account has been deactivated');
});
