import assert from 'node:assert/strict';
import {test} from 'node:test';
import {MINUTE_MS} from '@punchwell/rules/calendar';
import {redeemCode, sendCode} from '../../accounts/codes.js';
import {newEmail, ok, refused, useTestServer} from '../support/index.js';

const server = useTestServer();

const request = (email, headers) =>
  server.anonymous.post('/auth/code/request', {email}, headers);
const verify = (email, code) =>
  server.anonymous.post('/auth/code/verify', {email, code});

async function mailedCode(email) {
  await ok(request(email));
  return server.codeFor(email);
}

async function personWithCode() {
  const {employee, manager} = await server.createTeam();
  const {email} = employee;
  return {employee, manager, email, code: await mailedCode(email)};
}

test('a mailed code signs in, once', async () => {
  const {employee, email, code} = await personWithCode();
  const {token, user} = await ok(verify(email, code));
  assert.equal(user.id, employee.id);
  assert.deepEqual(await ok(server.client(token).get('/me')), user);
  await refused(verify(email, code), 'code_expired');
});

test('an address and a code are read as people type and paste them', async () => {
  const {employee} = await server.createTeam();
  const typed = ` \u202a${employee.email.toUpperCase()}\u202c\n`;
  assert.equal((await request(typed)).status, 202);
  const code = await server.codeFor(employee.email);
  const spaced = `${code.slice(0, 3)} ${code.slice(3)} `;
  assert.equal((await ok(verify(typed, spaced))).user.id, employee.id);
});

test('an unknown address is sent to the employer, in the caller’s language', async () => {
  const english = await refused(request(newEmail()), 'unknown_email');
  assert.equal(english.message, 'Ask your employer for an account.');
  const headers = {'accept-language': 'fr, en;q=0.5, es-MX;q=0.9'};
  const spanish = await refused(request(newEmail(), headers), 'unknown_email');
  assert.equal(spanish.message, 'Pide una cuenta a tu empleador.');
});

test('a code lasts ten minutes', async () => {
  server.clock.set('2027-03-01T09:00:00Z');
  const [early, late] = [await personWithCode(), await personWithCode()];
  server.clock.advance(10 * MINUTE_MS - 1);
  await ok(verify(early.email, early.code));
  server.clock.advance(1);
  await refused(verify(late.email, late.code), 'code_expired');
});

test('the right code sent three times at once gives one session', async () => {
  const {email, code} = await personWithCode();
  const answers = await Promise.all([1, 2, 3].map(() => verify(email, code)));
  assert.deepEqual(answers.map(({status}) => status).sort(), [200, 422, 422]);
});

test('a deactivated person gets no code, and can’t use one that they had', async () => {
  const {employee, manager, email, code} = await personWithCode();
  await ok(manager.patch(`/people/${employee.id}`, {active: false}));
  await refused(request(email), 'sign_in_deactivated');
  await refused(verify(email, code), 'sign_in_deactivated');
});

test('a code for another purpose doesn’t sign in', async () => {
  const {email} = (await server.createTeam()).employee;
  const purpose = 'something_else';
  const wording = {language: 'en', texts: 'privacy.code'};
  await sendCode(server.ctx, {email, purpose, payload: {a: 1}, ...wording});
  const code = await server.codeFor(email);
  await refused(verify(email, code), 'code_expired');
  assert.deepEqual(await redeemCode(server.ctx, {email, purpose, code}), {
    a: 1,
  });
});

test('the database holds no code, token or requesting address', async () => {
  const {employee, email, code} = await personWithCode();
  const tables = ['codes', 'sessions', 'rateLimits'];
  const rows = await Promise.all(tables.map(name => server.store.list(name)));
  assert.ok(rows.every(list => list.length > 0));
  for (const secret of [`"${code}"`, employee.token, email, '127.0.0.1']) {
    assert.ok(!JSON.stringify(rows).includes(secret), secret);
  }
});
