import assert from 'node:assert/strict';
import {test} from 'node:test';
import {rulesOn} from '@punchwell/rules/payRules';
import {addEntry} from '../support/entries.js';
import {newEmail, ok, refused, useTestServer} from '../support/index.js';

const server = useTestServer();

const add = (manager, fields) =>
  manager.post('/people', {
    name: 'Luis',
    email: newEmail(),
    siteIds: [],
    ...fields,
  });
const change = (manager, {id}, body) => manager.patch(`/people/${id}`, body);

test('adding a person issues the account and invites them in the manager’s language', async () => {
  const {manager, site} = await server.createTeam({manager: {locale: 'es'}});
  const email = newEmail();
  const {status, body} = await add(manager, {
    name: ' Luis  Peña ',
    email: ` ${email.toUpperCase()}`,
    siteIds: [site.id, site.id.toUpperCase()],
  });
  assert.equal(status, 201);
  assert.deepEqual(
    [body.name, body.email, body.siteIds, body.role],
    ['Luis Peña', email, [site.id], 'employee'],
  );
  assert.ok(body.active && body.hourly && body.faceCheck);
  const {text} = await server.mailTo(email);
  assert.match(text, /Juniper Kitchen te dio una cuenta/);
});

test('an address belongs to one account in an organisation, also when it is added three times at once', async () => {
  const {manager, employee} = await server.createTeam();
  const email = newEmail();
  const answers = await Promise.all([1, 2, 3].map(() => add(manager, {email})));
  assert.deepEqual(answers.map(({status}) => status).sort(), [201, 409, 409]);
  await refused(change(manager, employee, {email}), 'email_taken');
});

test('only the organisation’s own sites can be assigned, and a retired one only kept', async () => {
  const {manager, employee, site} = await server.createTeam();
  const foreign = {siteIds: [(await server.createTeam()).site.id]};
  await refused(add(manager, foreign), 'site_unknown');
  await refused(change(manager, employee, foreign), 'site_unknown');

  const siteIds = [site.id];
  await ok(manager.patch(`/sites/${site.id}`, {retired: true}));
  await refused(add(manager, {siteIds}), 'site_retired');
  await ok(change(manager, employee, {siteIds}));
  await ok(manager.patch(`/sites/${site.id}`, {retired: false}));
  await ok(add(manager, {siteIds}));
});

test('saving a person unchanged signs nobody out and mails nothing', async () => {
  const {manager, employee} = await server.createTeam();
  const {users} = await ok(manager.get('/people'));
  const shown = users.find(({id}) => id === employee.id);
  const saved = await ok(change(manager, employee, shown));
  assert.deepEqual(saved, {...shown, revision: saved.revision});
  await ok(employee.get('/me'));
  await server.ctx.jobs.idle();
  assert.ok(server.mail.every(({to}) => to !== employee.email));
});

test('demoting or deactivating is refused if no active manager would remain', async () => {
  const {manager, employee, addPerson} = await server.createTeam();
  await addPerson({role: 'manager', active: false});
  await refused(change(manager, manager, {role: 'employee'}), 'last_manager');
  await refused(change(manager, manager, {active: false}), 'last_manager');
  await ok(change(manager, employee, {role: 'manager'}));
  await ok(change(manager, manager, {role: 'employee'}));
  await refused(manager.get('/people'), 'managers_only');
});

test('two managers who demote each other at once leave one', async () => {
  const {org, manager, addPerson} = await server.createTeam();
  const second = await addPerson({role: 'manager'});
  await Promise.all([
    change(manager, second, {role: 'employee'}),
    change(second, manager, {role: 'employee'}),
  ]);
  const managers = {orgId: org.id, role: 'manager'};
  assert.equal(await server.store.count('users', managers), 1);
});

test('a change to hourly applies at once, and from next week once there are hours', async () => {
  server.clock.set('2027-03-03T22:00:00Z');
  const {manager, employee} = await server.createTeam();
  const salaried = await ok(change(manager, employee, {hourly: false}));
  assert.equal(rulesOn(salaried, '2027-03-01').hourly, false);

  await addEntry(server, employee, {
    clockIn: '2027-03-02T14:00:00.000Z',
    clockOut: '2027-03-02T22:00:00.000Z',
  });
  const hourly = await ok(change(manager, employee, {hourly: true}));
  assert.equal(rulesOn(hourly, '2027-03-07').hourly, false);
  assert.equal(rulesOn(hourly, '2027-03-08').hourly, true);
});

test('an erased person can’t be changed', async () => {
  const {manager, addPerson} = await server.createTeam();
  const stub = await addPerson({active: false, erasedAt: server.clock.now()});
  await refused(change(manager, stub, {active: true}), 'person_erased');
  await refused(stub.get('/me'), 'account_deleted');
});

test('a name and an address are enough to add a person', async () => {
  const {manager} = await server.createTeam();
  const {siteIds} = await ok(add(manager, {siteIds: undefined}));
  assert.deepEqual(siteIds, []);
});
