import assert from 'node:assert/strict';
import {test} from 'node:test';
import {DAY_MS} from '@punchwell/rules/calendar';
import {addPasskey} from '../support/authenticator.js';
import {ok, refused, useTestServer} from '../support/index.js';

const server = useTestServer();

const post = (path, body) => ok(server.anonymous.post(path, body));

async function signInOn(device, {email}) {
  await post('/auth/code/request', {email});
  const code = await server.codeFor(email);
  return server.client(
    (await post('/auth/code/verify', {email, code, device})).token,
  );
}

const namedSessions = async phone =>
  (await ok(phone.get('/me/sessions'))).sessions.filter(({device}) => device);

test('a person sees where they are signed in, and ends one session with its socket', async () => {
  server.clock.set('2027-03-01T09:00:00Z');
  const {employee} = await server.createTeam();
  const lost = await signInOn('Pixel 7', employee);
  server.clock.advance(3 * DAY_MS);
  await ok(lost.get('/me'));
  const live = await lost.connect();
  server.clock.advance(DAY_MS);
  const phone = await signInOn('iPhone 16', employee);

  const [own, other] = await namedSessions(phone);
  assert.deepEqual([own.device, own.current], ['iPhone 16', true]);
  assert.deepEqual(other, {
    id: other.id,
    device: 'Pixel 7',
    createdAt: '2027-03-01T09:00:00.000Z',
    lastUsedAt: '2027-03-04T09:00:00.000Z',
    current: false,
  });

  await ok(phone.delete(`/me/sessions/${other.id}`));
  await refused(lost.get('/me'), 'signed_out');
  assert.deepEqual(await live.waitFor('session:ended'), {code: 'signed_out'});
  assert.deepEqual(await namedSessions(phone), [own]);
});

test('ending all the others keeps this session, and everybody else’s', async () => {
  const {employee, manager} = await server.createTeam();
  const {phone: key} = await addPasskey(employee);
  const response = key.get(await post('/auth/passkey/options'));
  const {token} = await post('/auth/passkey/verify', {
    response,
    device: 'iPad',
  });
  const phone = await signInOn('Pixel 7', employee);
  assert.equal((await namedSessions(phone)).length, 2);

  await ok(phone.delete('/me/sessions'));
  for (const ended of [employee, server.client(token)]) {
    await refused(ended.get('/me'), 'signed_out');
  }
  assert.equal((await ok(phone.get('/me/sessions'))).sessions.length, 1);
  await ok(manager.get('/me'));
});

test('a device’s name is in the person’s copy, and goes with their account', async () => {
  const {employee} = await server.createTeam();
  const device = 'Fairphone 5';
  const phone = await signInOn(device, employee);
  const {sessions} = await ok(phone.get('/me/export'));
  assert.ok(sessions.some(session => session.device === device));
  await ok(phone.delete('/me'));
  assert.equal(await server.store.count('sessions', {device}), 0);
});
