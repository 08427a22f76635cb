import assert from 'node:assert/strict';
import {test} from 'node:test';
import {DAY_MS} from '@punchwell/rules/calendar';
import {startSession} from '../../accounts/sessions.js';
import {eventually, ok, refused, useTestServer} from '../support/index.js';

const server = useTestServer();

const signInNow = async ({id}) =>
  server.client(await startSession(server.store, id, server.clock.now()));

test('signing out ends that session and its socket, and no other', async () => {
  const {employee} = await server.createTeam();
  const otherPhone = await server.signIn(employee);
  const [live, other] = [await employee.connect(), await otherPhone.connect()];

  await ok(employee.post('/auth/sign-out'));
  await refused(employee.get('/me'), 'signed_out');
  assert.deepEqual(await live.waitFor('session:ended'), {code: 'signed_out'});
  await eventually(() => assert.ok(live.socket.disconnected));
  await assert.rejects(employee.connect(), {data: {code: 'signed_out'}});

  await ok(otherPhone.patch('/me', {reminderLeadMin: 60}));
  await other.waitFor('records:changed');
});

test('a socket needs a token that is text', async () => {
  for (const token of [undefined, {not: null}, 'made-up']) {
    await assert.rejects(server.client(token).connect(), {
      data: {code: 'signed_out'},
    });
  }
});

test('a feature hears when a socket drops', async () => {
  const {employee} = await server.createTeam();
  const dropped = [];
  server.ctx.events.onSocketDrop(({userId}) => dropped.push(userId));
  (await employee.connect()).close();
  await eventually(() => assert.deepEqual(dropped, [employee.id]));
});

test('a session lasts 90 days from its last use, and is then removed', async () => {
  const {employee} = await server.createTeam();
  const [used, idle] = [await signInNow(employee), await signInNow(employee)];
  const live = await idle.connect();
  server.clock.advance(89 * DAY_MS);
  await ok(used.get('/me'));
  server.clock.advance(2 * DAY_MS);
  await ok(used.get('/me'));
  await refused(idle.get('/me'), 'signed_out');

  await server.ctx.jobs.run('check sockets');
  await live.waitFor('session:ended');
  const sessions = () => server.store.count('sessions', {userId: employee.id});
  const before = await sessions();
  await server.ctx.jobs.run('remove expired access');
  assert.equal(await sessions(), before - 1);
});

test('people change their reminder lead and language, and nothing else', async () => {
  const {employee} = await server.createTeam();
  const before = await ok(employee.get('/me'));
  const allowed = {reminderLeadMin: 60, locale: 'es'};
  const others = {role: 'manager', faceCheck: false, email: 'a@example.com'};
  const after = await ok(employee.patch('/me', {...allowed, ...others}));
  assert.deepEqual(after, {...before, ...allowed, revision: after.revision});
  assert.ok(after.revision > before.revision);

  const odd = employee.patch('/me', {reminderLeadMin: 20});
  const {message} = await refused(odd, 'field_not_allowed');
  assert.equal(message, '“reminderLeadMin” must be one of: 15, 30, 60.');
});

test('a device token belongs to the phone’s latest session, and goes with it', async () => {
  const {employee, manager} = await server.createTeam();
  const save = (person, token) =>
    ok(person.put('/me/device-token', {token, platform: 'ios'}));
  const owners = async () =>
    (await server.store.list('deviceTokens')).map(row => [
      row.token,
      row.userId,
    ]);

  await save(employee, 'old');
  await save(employee, 'new');
  assert.deepEqual(await owners(), [['new', employee.id]]);
  await save(manager, 'new');
  await ok(employee.delete('/me/device-token'));
  assert.deepEqual(await owners(), [['new', manager.id]]);
  await ok(manager.post('/auth/sign-out'));
  assert.deepEqual(await owners(), []);
});
