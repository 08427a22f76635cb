import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {DAY_MS, HOUR_MS} from '@punchwell/rules/calendar';
import {stopAddress} from '../../features/notices/stopping.js';
import {at, clockIn, createCrew, enrol} from '../clock/support.js';
import {findTraces, readServer} from '../privacy/residue.js';
import {assertHas, deactivate} from '../privacy/support.js';
import {addPasskey} from '../support/authenticator.js';
import {newEmail, ok, refused} from '../support/index.js';
import {startRestorableServer} from './restorable.js';

const server = await startRestorableServer(at('00:00'));
after(() => server.close());

const change = (manager, {id}, fields) =>
  ok(manager.patch(`/people/${id}`, fields));
const askForCode = email =>
  server.anonymous.post('/auth/code/request', {email});
const rowOf = ({id}) => server.store.get('users', {id});
const tracesOf = async tag => findTraces(await readServer(server.ctx), {tag});

async function filesAbout({id}) {
  const files = await server.files.list('access');
  const lines = await Promise.all(
    files.map(({name}) => server.files.read(name)),
  );
  return lines.map(String).filter(line => JSON.parse(line).userId === id);
}

test('a deactivation, a sign-out and a change of address stay in force, through two restores', async () => {
  const {manager, employee, addPerson} = await createCrew(server);
  const leaver = await addPerson({role: 'manager', faceCheck: false});
  const mover = await addPerson();
  const otherPhone = await server.signIn(employee);
  await ok(enrol(mover, {tag: 'the-movers-face'}));
  const entry = await ok(
    leaver.post('/entries', {clientId: 'in', lat: 40, lng: -75, accuracyM: 5}),
  );
  await server.backUp();

  server.clock.set(at('11:00'));
  const email = newEmail();
  await deactivate(manager, leaver);
  await ok(employee.post('/auth/sign-out'));
  await change(manager, mover, {email});
  assert.doesNotMatch((await filesAbout(mover)).join(), /example/);

  for (const day of [2, 3]) {
    server.clock.set(at('09:00', day));
    await server.restore();
    await refused(leaver.get('/people'), 'account_deactivated');
    await refused(askForCode(leaver.email), 'sign_in_deactivated');
    assertHas(await ok(manager.get(`/entries/${entry.id}`)), {
      clockOut: at('11:00'),
    });
    await refused(employee.get('/me'), 'signed_out');
    await ok(otherPhone.get('/me'));
    await refused(mover.get('/me'), 'email_changed');
    await refused(askForCode(mover.email), 'unknown_email');
    await ok(askForCode(email));
    assert.deepEqual(await tracesOf('the-movers-face'), {});
  }
});

test('nor do a removed passkey, a used code or a replaced face come back', async () => {
  const {employee} = await createCrew(server);
  const {email} = employee;
  await ok(enrol(employee, {tag: 'the-replaced-face'}));
  const [kept, removed] = [
    await addPasskey(employee),
    await addPasskey(employee),
  ];
  await ok(askForCode(email));
  const guess = {email, code: await server.codeFor(email)};
  await server.backUp();

  await ok(employee.delete(`/me/passkeys/${removed.passkey.id}`));
  await ok(server.anonymous.post('/auth/code/verify', guess));
  await ok(enrol(employee));
  await server.restore();

  assert.deepEqual(await ok(employee.get('/me/passkeys')), {
    passkeys: [kept.passkey],
  });
  await refused(
    server.anonymous.post('/auth/code/verify', guess),
    'code_expired',
  );
  assert.deepEqual(await tracesOf('the-replaced-face'), {});
  assertHas(await rowOf(employee), {enrolledAt: null});

  await ok(enrol(employee));
  await server.restart();
  await ok(clockIn(employee));
});

test('roles, sites and exemptions are as they last were, after a handover and a return too', async () => {
  const {manager, employee, site, addSite, addPerson} =
    await createCrew(server);
  const depot = await addSite({name: 'Depot'});
  const supervisor = await addPerson({
    role: 'supervisor',
    siteIds: [site.id, depot.id],
  });
  const heir = await addPerson({faceCheck: false});
  await server.backUp();

  const newer = await addSite({name: 'Newer'});
  await change(manager, supervisor, {siteIds: [depot.id, newer.id]});
  await deactivate(manager, employee);
  await change(manager, employee, {active: true});
  await change(manager, heir, {role: 'manager', faceCheck: true});
  await change(heir, manager, {role: 'employee'});
  await server.restore();

  assertHas(await rowOf(supervisor), {siteIds: [depot.id]});
  assertHas(await rowOf(heir), {role: 'manager', faceCheck: true});
  assertHas(await rowOf(manager), {role: 'employee'});
  await refused(employee.get('/me'), 'signed_out');
  await ok(askForCode(employee.email));
});

test('mail that someone turned off, in Settings or by its link, stays off', async () => {
  const {employee} = await createCrew(server);
  await ok(employee.patch('/me', {mailWaiting: false}));
  await server.backUp();
  await ok(employee.patch('/me', {mailAnswers: false, mailWaiting: true}));
  const {pathname, search} = new URL(
    stopAddress(server.ctx, employee, 'mailSchedule'),
  );
  await ok(server.anonymous.post(pathname + search));
  await server.restore();
  assertHas(await rowOf(employee), {
    mailSchedule: false,
    mailAnswers: false,
    mailWaiting: true,
  });
});

test('a change whose file could not be written gets one later', async t => {
  const {employee} = await createCrew(server);
  await server.backUp();
  const write = t.mock.method(server.files, 'write', () =>
    Promise.reject(new Error('The disk is full')),
  );
  await ok(employee.post('/auth/sign-out'));
  write.mock.restore();
  await server.ctx.jobs.run('file access changes');
  await server.restore();
  await refused(employee.get('/me'), 'signed_out');
});

test('the list forgets a deleted account, and a session that would have expired by now', async () => {
  const {manager, employee} = await createCrew(server);
  await change(manager, employee, {email: newEmail()});
  await server.backUp();
  await deactivate(manager, employee);
  assert.equal((await filesAbout(employee)).length, 2);
  await ok(manager.delete(`/people/${employee.id}`));
  assert.deepEqual(await filesAbout(employee), []);
  await server.restore();
  assert.deepEqual(await filesAbout(employee), []);

  await ok(manager.post('/auth/sign-out'));
  for (const [waitMs, files] of [
    [90 * DAY_MS - HOUR_MS, 1],
    [2 * HOUR_MS, 0],
  ]) {
    server.clock.advance(waitMs);
    await server.ctx.jobs.run('forget old sign-outs');
    assert.equal((await filesAbout(manager)).length, files);
  }
});

test('if the key was lost too, an old address still stops working', async () => {
  const {manager, employee} = await createCrew(server);
  await server.backUp();
  await change(manager, employee, {email: newEmail()});
  const {email} = await change(manager, employee, {email: newEmail()});
  await server.restore({newSettings: {DATA_KEY: '77'.repeat(32)}});
  await refused(askForCode(employee.email), 'unknown_email');
  await change(manager, employee, {email});
  await ok(askForCode(email));
});
