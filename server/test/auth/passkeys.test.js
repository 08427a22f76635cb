import assert from 'node:assert/strict';
import {test} from 'node:test';
import {MINUTE_MS} from '@punchwell/rules/calendar';
import {buildWithStandIns} from '../../../dev/server/standIns.js';
import {addPasskey, createAuthenticator} from '../support/authenticator.js';
import {newEmail, ok, refused, useTestServer} from '../support/index.js';

const FINGERPRINT = Array(32).fill('FB').join(':');
const server = useTestServer({
  settings: {ANDROID_CERT_SHA256: FINGERPRINT.toLowerCase()},
});

const challenge = () => ok(server.anonymous.post('/auth/passkey/options'));
const verify = response =>
  server.anonymous.post('/auth/passkey/verify', {response});
const signIn = async (phone, how) => verify(phone.get(await challenge(), how));

async function teamWithPasskey(phone) {
  const team = await server.createTeam();
  return {...team, ...(await addPasskey(team.employee, phone))};
}

test('a passkey signs in, is listed, and stops once removed', async () => {
  server.clock.set('2027-03-01T09:00:00Z');
  const {employee, phone, passkey} = await teamWithPasskey();
  const {token} = await ok(signIn(phone));
  assert.equal((await ok(server.client(token).get('/me'))).id, employee.id);
  await ok(signIn(phone));

  const now = server.clock.now();
  assert.deepEqual((await ok(employee.get('/me/passkeys'))).passkeys, [
    {id: passkey.id, name: 'Pixel 9', createdAt: now, lastUsedAt: now},
  ]);
  await ok(employee.delete(`/me/passkeys/${passkey.id}`));
  await refused(signIn(phone), 'passkey_unknown');
});

test('the Android app is known by its signing certificate', async () => {
  const hash = Buffer.alloc(32, 0xfb).toString('base64url');
  const android = createAuthenticator(`android:apk-key-hash:${hash}`);
  const {employee} = await teamWithPasskey(android);
  assert.equal((await ok(signIn(android))).user.id, employee.id);
  const origin = 'android:apk-key-hash:another';
  await refused(signIn(android, {origin}), 'passkey_refused');
});

test('a challenge must be ours, fresh and unused', async () => {
  const {phone} = await teamWithPasskey();
  const response = phone.get(await challenge());
  await ok(verify(response));
  await refused(verify(response), 'passkey_refused');

  const options = await challenge();
  for (const madeUp of ['bWFkZSB1cA', {not: null}]) {
    const forged = phone.get({...options, challenge: madeUp});
    await refused(verify(forged), 'passkey_refused');
  }
  server.clock.advance(5 * MINUTE_MS);
  await refused(verify(phone.get(options)), 'passkey_refused');
});

test('another key, an unverified user and a broken response are refused', async () => {
  const {phone} = await teamWithPasskey();
  const options = await challenge();
  const {id} = phone.get(options);
  const other = createAuthenticator().get(options);
  await refused(verify({...other, id, rawId: id}), 'passkey_refused');
  await refused(signIn(phone, {verified: false}), 'passkey_refused');
  await refused(verify({id}), 'passkey_refused');
});

test('a passkey can’t be added twice, or with someone else’s challenge', async () => {
  const {employee, manager, phone} = await teamWithPasskey();
  const options = await ok(manager.post('/me/passkeys/options'));
  const borrowed = {response: createAuthenticator().create(options)};
  await refused(employee.post('/me/passkeys', borrowed), 'passkey_refused');
  const repeated = {response: phone.create(options)};
  await refused(manager.post('/me/passkeys', repeated), 'passkey_exists');
});

test('a passkey is refused while its owner is deactivated, and goes when their address changes', async () => {
  const {employee, manager, phone} = await teamWithPasskey();
  const change = body => ok(manager.patch(`/people/${employee.id}`, body));
  await change({active: false});
  await refused(signIn(phone), 'sign_in_deactivated');
  await change({active: true});
  await ok(signIn(phone));
  await change({email: newEmail()});
  await refused(signIn(phone), 'passkey_unknown');
});

test('both association files name the apps', async () => {
  const file = name => ok(server.anonymous.get(`/.well-known/${name}`));
  assert.deepEqual(await file('apple-app-site-association'), {
    webcredentials: {apps: ['DEVELOPERS.app.punchwell']},
  });
  assert.deepEqual((await file('assetlinks.json'))[0].target, {
    namespace: 'android_app',
    package_name: 'app.punchwell',
    sha256_cert_fingerprints: [FINGERPRINT],
  });
});

test('passkeys are offered only on the platforms that are set up', async t => {
  async function offered(settings, query) {
    const app = buildWithStandIns({settings});
    t.after(() => app.close());
    return (await app.inject({url: '/auth/options', query})).json().passkeys;
  }
  const iosOnly = {ANDROID_CERT_SHA256: undefined};
  assert.equal(await offered(iosOnly, {platform: 'ios'}), true);
  assert.equal(await offered(iosOnly, {platform: 'android'}), false);
  assert.equal(await offered({...iosOnly, IOS_APP_ID: ''}, {}), false);
});
