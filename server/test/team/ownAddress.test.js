import assert from 'node:assert/strict';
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
