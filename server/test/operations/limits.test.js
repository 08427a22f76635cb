import assert from 'node:assert/strict';
import {Readable} from 'node:stream';
import {test} from 'node:test';
import {MINUTE_MS} from '@punchwell/rules/calendar';
import {createFakeMatcher} from '../../../dev/face/fakeMatcher.js';
import {insertUser} from '../../accounts/users.js';
import {DEFAULT_SETTINGS} from '../../settings.js';
import {
  newEmail,
  ok,
  refused,
  startTestServer,
  useTestServer,
} from '../support/index.js';
import {clockIn} from './punching.js';

const {REQUESTS_PER_MINUTE} = DEFAULT_SETTINGS;
const server = useTestServer({settings: {REQUESTS_PER_MINUTE}});

async function startAnother(t, options) {
  const {databaseUrl, clock} = server;
  const another = await startTestServer({databaseUrl, clock, ...options});
  t.after(another.close);
  return another;
}

test('500 people behind one address sign in and clock in within one minute', async () => {
  server.clock.set('2027-03-01T09:00:00Z');
  const {org, site} = await server.createTeam();
  const emails = Array.from({length: 500}, newEmail);
  await server.ctx.write(org.id, async w => {
    const fields = {name: 'Sam', siteIds: [site.id], faceCheck: false};
    for (const email of emails) await insertUser(w, {...fields, email});
  });

  const {get, post} = server.anonymous;
  async function arrive(email) {
    await ok(get('/auth/options'));
    await ok(post('/auth/code/request', {email}));
    const code = await server.codeFor(email);
    const {token} = await ok(post('/auth/code/verify', {email, code}));
    await clockIn(server.client(token));
  }
  await Readable.from(emails).forEach(arrive, {concurrency: 25});
  assert.equal(await server.store.count('entries', {orgId: org.id}), 500);
});

test('one account’s or address’s flood is refused for a minute, and slows nobody else', async t => {
  server.clock.set('2027-03-02T09:00:00Z');
  const strict = await startAnother(t, {
    settings: {REQUESTS_PER_MINUTE: 2, TRUST_PROXY: '127.0.0.1'},
  });
  const {employee, manager} = await server.createTeam();
  const from = (address, token) =>
    strict.client(token, {
      'x-forwarded-proto': 'https',
      'x-forwarded-for': address,
    });
  const calls = [
    () => from('192.0.2.1', employee.token).get('/me'),
    () => from('192.0.2.1', manager.token).get('/me'),
    () => from('192.0.2.1').get('/auth/options'),
    () => from('192.0.2.2').get('/auth/options'),
  ];
  for (const call of calls) {
    await ok(call());
    await ok(call());
    await refused(call(), 'too_often');
  }
  await ok(from('192.0.2.1').get('/health'));
  server.clock.advance(MINUTE_MS);
  await ok(calls[0]());
});

test('the server is healthy only once its matcher is ready', async t => {
  let isReady = false;
  const faceMatcher = {...createFakeMatcher(), isReady: () => isReady};
  const {anonymous} = await startAnother(t, {faceMatcher});
  await refused(anonymous.get('/health'), 'not_ready');
  isReady = true;
  await ok(anonymous.get('/health'));
});

test('a database error is logged without the values in it', async () => {
  const {employee, manager} = await server.createTeam();
  const {store, log} = server.ctx;
  const failures = await Promise.allSettled([
    store.update('users', {id: manager.id}, {email: employee.email}),
    store.update('users', {id: manager.id}, {role: 'owner'}),
    store.get('users', {id: 'Maya\n    at Okafor'}),
  ]);
  server.logs.length = 0;
  for (const {reason: err} of failures) {
    log.error(err);
    log.error({err});
    log.error({err}, err.message);
    log.error({err: new Error('Wrapped', {cause: err})}, 'Failed');
  }
  const logged = server.logs.join('');
  assert.match(logged, /users_orgId_email_idx.*users_role_check.*22P02/s);
  assert.doesNotMatch(logged, /Maya|Okafor|example\.com/);
});
