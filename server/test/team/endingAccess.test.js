import assert from 'node:assert/strict';
import {test} from 'node:test';
import {clockIn, enrol} from '../clock/support.js';
import {addEntry} from '../support/entries.js';
import {
  eventually,
  newEmail,
  ok,
  refused,
  useTestServer,
} from '../support/index.js';

const server = useTestServer();

const change = (manager, {id}, body) =>
  ok(manager.patch(`/people/${id}`, body));

async function assertDropped(live, code) {
  assert.deepEqual(await live.waitFor('session:ended'), {code});
  await eventually(() => assert.ok(live.socket.disconnected));
}

test('deactivating someone on a break closes the break and the entry at that moment', async () => {
  const at = time => `2027-03-01T${time}:00.000Z`;
  server.clock.set(at('12:20'));
  const {manager, employee} = await server.createTeam();
  await addEntry(server, employee, {
    clockIn: at('09:00'),
    breaks: [{start: at('12:00'), end: null}],
  });
  await server.store.insert('livePositions', {
    userId: employee.id,
    orgId: employee.orgId,
    lat: 40,
    lng: -75,
    accuracyM: 5,
    updatedAt: at('12:20'),
  });
  const dashboard = await manager.connect();

  const {deactivatedAt} = await change(manager, employee, {active: false});
  assert.equal(deactivatedAt, at('12:20'));
  const entry = await dashboard.waitFor('entry:changed');
  assert.deepEqual(
    [entry.clockOut, entry.breaks[0].end, entry.workedMin, entry.flags],
    [at('12:20'), at('12:20'), 180, ['account_ended']],
  );
  assert.deepEqual(await dashboard.waitFor('position:changed'), {
    userId: employee.id,
    position: null,
  });
  assert.equal(await server.store.count('livePositions'), 0);
});

test('deactivation ends access and sockets at once, and reactivation revives no token', async () => {
  const {manager, employee} = await server.createTeam();
  const live = await employee.connect();
  await change(manager, employee, {active: false});
  await refused(employee.get('/sync'), 'account_deactivated');
  await assertDropped(live, 'account_deactivated');
  await assert.rejects(employee.connect(), {
    data: {code: 'account_deactivated'},
  });

  const {deactivatedAt} = await change(manager, employee, {active: true});
  assert.equal(deactivatedAt, null);
  await refused(employee.get('/sync'), 'signed_out');
});

test('a new address ends access, and both addresses are told', async () => {
  const {manager, employee} = await server.createTeam();
  const post = server.anonymous.post;
  await ok(post('/auth/code/request', {email: employee.email}));
  const code = await server.codeFor(employee.email);
  const live = await employee.connect();

  const email = newEmail();
  await change(manager, employee, {email});
  await refused(employee.get('/me'), 'email_changed');
  await assertDropped(live, 'email_changed');
  const oldCode = {email: employee.email, code};
  await refused(post('/auth/code/verify', oldCode), 'code_expired');

  const notice = await server.mailTo(employee.email, /was changed/);
  assert.ok(!notice.text.includes(email));
  await server.mailTo(email, /account is ready/);
  await ok(post('/auth/code/request', {email}));
});

test('moving an account to another address shows nobody its photos', async () => {
  const {manager, employee} = await server.createTeam();
  const filesBefore = await server.files.list('faces');
  await ok(enrol(employee));
  await ok(clockIn(employee));

  const moved = await change(manager, employee, {email: newEmail()});

  const holder = await server.signIn(moved);
  assert.equal(moved.enrolledAt, null);
  assert.equal((await holder.get('/me/face')).status, 404);
  assert.deepEqual(await server.files.list('faces'), filesBefore);
});

test('an entry is announced to its owner and today’s managers, and to nobody else', async () => {
  const team = await server.createTeam();
  const outside = await server.createTeam();
  const promoted = await team.addPerson();
  const demoted = await team.addPerson({role: 'manager'});
  const connect = people => Promise.all(people.map(each => each.connect()));
  const told = await connect([team.employee, team.manager, promoted]);
  const untold = await connect([
    await team.addPerson(),
    demoted,
    outside.manager,
  ]);
  await change(team.manager, promoted, {role: 'manager'});
  await change(team.manager, demoted, {role: 'employee'});

  const clockIn = server.clock.now();
  const entry = await addEntry(server, team.employee, {clockIn});
  for (const live of told) {
    assert.deepEqual(await live.waitFor('entry:changed'), entry);
  }
  for (const {org} of [team, outside]) {
    server.ctx.events.emitToAll(org.id, 'last');
  }
  for (const live of untold) {
    await live.waitFor('last');
    assert.deepEqual(live.received('entry:changed'), []);
  }
});
