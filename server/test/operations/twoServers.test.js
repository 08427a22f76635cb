import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {fakePhoto} from '../../../dev/face/fakeMatcher.js';
import {cutConnections} from '../../../dev/server/database.js';
import {enrol, selfie} from '../clock/support.js';
import {eventually, ok, refused, startTestServer} from '../support/index.js';
import {clockIn} from './punching.js';

let one;
let two;
before(async () => {
  one = await startTestServer({shared: true});
  const {databaseUrl, files, mailer} = one;
  two = await startTestServer({shared: true, databaseUrl, files, mailer});
});
after(async () => {
  await two.close();
  await one.close();
});

const onTwo = person => two.client(person.token);

test('a clock-in on one server shows on a dashboard at the other', async () => {
  const {employee, manager} = await one.createTeam();
  await ok(enrol(onTwo(employee), fakePhoto()));
  const dashboard = await onTwo(manager).connect();
  const {id} = await clockIn(employee, fakePhoto());
  assert.equal((await dashboard.waitFor('entry:changed')).id, id);

  // With its envelope, one of these is exactly the 8,000 bytes that NOTIFY refuses.
  const lengths = Array.from({length: 400}, (_, index) => 7600 + index);
  for (const length of [...lengths, 20_000]) {
    one.ctx.events.emitToAll(manager.orgId, `of ${length}`, 'x'.repeat(length));
    assert.equal((await dashboard.waitFor(`of ${length}`)).length, length);
  }
});

test('wrong faces sent to both at once get three tries in all', async () => {
  const {employee} = await one.createTeam();
  await ok(enrol(employee, fakePhoto()));
  const tries = await Promise.all(
    Array.from({length: 10}, (_, i) =>
      selfie(i % 2 ? employee : onTwo(employee), fakePhoto({score: 0.2})),
    ),
  );
  assert.deepEqual(tries.map(({status}) => status).sort(), [
    ...Array(3).fill(200),
    ...Array(7).fill(423),
  ]);
});

test('codes and their limit are shared', async () => {
  const {email} = (await one.createTeam()).employee;
  const ask = server => server.anonymous.post('/auth/code/request', {email});
  for (const server of [one, two, one, two, one]) await ok(ask(server));
  await refused(ask(two), 'too_often');
  const code = await one.codeFor(email);
  await ok(two.anonymous.post('/auth/code/verify', {email, code}));
});

test('a deactivation or a sign-out on one drops the socket on the other', async () => {
  const {employee, manager} = await one.createTeam();
  const endings = [
    [employee, () => manager.patch(`/people/${employee.id}`, {active: false})],
    [manager, () => manager.post('/auth/sign-out')],
  ];
  for (const [person, end] of endings) {
    const live = await onTwo(person).connect();
    await ok(end());
    const {code} = await live.waitFor('session:ended');
    await refused(onTwo(person).get('/me'), code);
  }
});

test('after the database drops both, phones are told to catch up and events flow again', async () => {
  const team = await one.createTeam({employee: {faceCheck: false}});
  const dashboard = await onTwo(team.manager).connect();
  one.ctx.events.emitToAll(team.org.id, 'settled');
  await dashboard.waitFor('settled');
  dashboard.events.length = 0;

  await cutConnections(one.databaseUrl);
  await dashboard.waitFor('records:changed');
  const {id} = await eventually(() => clockIn(team.employee));
  assert.equal((await dashboard.waitFor('entry:changed')).id, id);
});
