import assert from 'node:assert/strict';
import {createCipheriv, randomBytes} from 'node:crypto';
import {test} from 'node:test';
import {createFullLife} from '../privacy/support.js';
import {newEmail, ok, refused, useTestServer} from '../support/index.js';

const server = useTestServer();

const askForCode = email =>
  server.anonymous.post('/auth/code/request', {email});

async function askToMove(manager, fields) {
  const email = newEmail();
  const saved = await ok(
    manager.patch(`/people/${manager.id}`, {email, ...fields}),
  );
  return {saved, proof: {email, code: await server.codeFor(email)}};
}

/** The format that browsers have stored. */
function sealAsBrowser(value, storageKey) {
  const iv = randomBytes(12);
  const aes = createCipheriv(
    'aes-256-gcm',
    Buffer.from(storageKey, 'base64'),
    iv,
  );
  const body = [aes.update(JSON.stringify(value)), aes.final()];
  return Buffer.concat([iv, ...body, aes.getAuthTag()]).toString('base64');
}

test('the only manager mistypes their new address, and loses nothing', async () => {
  const {manager, employee} = await server.createTeam();
  const {saved, proof} = await askToMove(manager, {name: 'Maya O.'});
  assert.deepEqual([saved.name, saved.email], ['Maya O.', manager.email]);
  await ok(manager.get('/me'));
  await ok(askForCode(manager.email));

  // Whoever does have that mailbox can do nothing with the code.
  await refused(askForCode(proof.email), 'unknown_email');
  await refused(
    server.anonymous.post('/auth/code/verify', proof),
    'code_expired',
  );
  await refused(employee.post('/me/email/verify', proof), 'code_expired');
});

test('the code moves the account, which keeps its session, passkey and face, and the old address is told', async () => {
  const {employee: person, manager} = await createFullLife(server);
  await ok(manager.patch(`/people/${person.id}`, {role: 'manager'}));
  const {proof} = await askToMove(person);
  const confirm = fields =>
    person.post('/me/email/verify', {...proof, ...fields});
  await refused(confirm({email: newEmail()}), 'code_expired');
  await refused(
    confirm({code: proof.code === '000000' ? '000001' : '000000'}),
    'code_wrong',
  );

  const moved = await ok(confirm());
  assert.equal(moved.email, proof.email);
  assert.deepEqual(await ok(confirm()), moved);
  await ok(person.get('/me/face'));
  assert.equal((await ok(person.get('/me/passkeys'))).passkeys.length, 1);
  await ok(askForCode(proof.email));
  await refused(askForCode(person.email), 'unknown_email');
  await server.mailTo(person.email, /address was changed/);
});

test('what a browser sealed opens at each later address, with its selfie unless a manager chose one', async () => {
  const {manager, addPerson} = await server.createTeam();
  const person = await addPerson({role: 'manager'});
  async function signIn(email) {
    await ok(askForCode(email));
    const proof = {email, code: await server.codeFor(email)};
    return ok(server.anonymous.post('/auth/code/verify', proof));
  }
  const secrets = {fix: {lat: 40}, stills: [{uri: 'a'.repeat(820_000)}]};
  const {storageKey} = await signIn(person.email);
  const sealed = sealAsBrowser(secrets, storageKey);
  const openedBy = async caller =>
    (await ok(caller.post('/me/unseal', {sealed}))).secrets;

  const {proof} = await askToMove(person, {name: 'Lena F.'});
  await ok(person.post('/me/email/verify', proof));
  assert.deepEqual(await openedBy(person), secrets);
  assert.deepEqual(await openedBy(manager), {});

  const email = newEmail();
  await ok(manager.patch(`/people/${person.id}`, {email}));
  const moved = server.client((await signIn(email)).token);
  await ok(
    moved.post(
      '/me/email/verify',
      (await askToMove({...person, ...moved})).proof,
    ),
  );
  assert.deepEqual(await openedBy(moved), {...secrets, stills: []});
});

test('a colleague’s address is refused, also one that they were given meanwhile', async () => {
  const {manager, employee} = await server.createTeam();
  await refused(
    manager.patch(`/people/${manager.id}`, {email: employee.email}),
    'email_taken',
  );
  const {proof} = await askToMove(manager);
  await ok(manager.patch(`/people/${employee.id}`, {email: proof.email}));
  await refused(manager.post('/me/email/verify', proof), 'email_taken');
});
