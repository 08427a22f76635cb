import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {join} from 'node:path';
import {test} from 'node:test';
import {addDays} from '@punchwell/rules/calendar';
import {createCipher} from '../../adapters/cipher.js';
import {RETRY_MS} from '../../mail/outbox.js';
import {punch} from '../clock/support.js';
import {periodsFor} from '../periods/support.js';
import {newEmail, ok, useTestServer} from '../support/index.js';
import {createPhone} from '../support/phone.js';
import {findTraces, readServer} from './residue.js';
import {createFullLife, erase, temporaryFolder} from './support.js';

const FILES_DIR = temporaryFolder();
const server = useTestServer({settings: {FILES_DIR}});

const RANGE = {from: '2027-02-01', to: '2027-03-31'};
const KINDS = ['users', 'entries', 'corrections', 'leave', 'shifts'];

async function everywhere(phone) {
  await phone.sync();
  return {
    ...(await readServer(server.ctx)),
    logs: server.logs.join(''),
    'the manager’s phone': JSON.stringify(KINDS.map(phone.rows)),
  };
}

for (const scope of ['face', 'location', 'account']) {
  test(`erasing the ${scope} leaves no trace of it in any table, file or log, and takes nothing else`, async () => {
    const {employee, manager, traces} = await createFullLife(server);
    const bystander = (await createFullLife(server)).traces.account;
    const phone = createPhone(manager);
    const found = async wanted =>
      Object.keys(findTraces(await everywhere(phone), wanted));
    const all = Object.keys(traces.account);
    assert.deepEqual(await found(traces.account), all);

    await ok(erase(employee, scope));
    await server.ctx.jobs.idle();

    assert.deepEqual(
      await found(traces.account),
      all.filter(name => !(name in traces[scope])),
    );
    assert.deepEqual(await found(bystander), all);
  });
}

test('a name and an address that were changed before the erasure leave no trace either', async () => {
  const {employee, manager, traces} = await createFullLife(server);
  await ok(manager.patch(`/people/${employee.id}`, {name: 'Ana Roig'}));
  await ok(manager.patch(`/people/${employee.id}`, {email: newEmail()}));
  await ok((await server.signIn(employee)).delete('/me'));
  await server.ctx.jobs.idle();

  const places = await everywhere(createPhone(manager));
  assert.deepEqual(findTraces(places, traces.account), {});
});

test('while mail is down, all that is left of an account is its encrypted last mails', async t => {
  const {employee, manager, traces} = await createFullLife(server);
  const phone = createPhone(manager);
  t.after(() => (server.mailer.isDown = false));
  server.mailer.isDown = true;
  assert.equal((await ok(employee.delete('/me'))).status, 'completed');
  await server.ctx.jobs.idle();

  const left = findTraces(await everywhere(phone), traces.account);
  assert.deepEqual([...new Set(Object.values(left).flat())], ['outbox']);
  const rows = await server.store.list('outbox', {});
  const asStored = Buffer.concat(rows.map(row => row.sealed));
  assert.deepEqual(findTraces({asStored}, traces.account), {});

  server.mailer.isDown = false;
  server.clock.advance(RETRY_MS);
  await server.ctx.jobs.run('send mail');
  assert.deepEqual(findTraces(await everywhere(phone), traces.account), {});
});

test('the entry that a deletion closes reaches phones under an earlier revision than its erasure', async t => {
  const {employee, manager, open} = await createFullLife(server);
  const live = await manager.connect();
  t.after(live.close);
  await ok(employee.delete('/me'));
  const announced = await live.waitFor('entry:changed');
  const erased = await server.store.get('entries', {id: open.id});
  assert.ok(announced.revision < erased.revision);
});

test('only the payroll record and the register still point to a deleted person', async () => {
  const {employee} = await createFullLife(server);
  await ok(employee.delete('/me'));
  await server.ctx.jobs.idle();
  const {id} = findTraces(await readServer(server.ctx), {id: employee.id});
  assert.deepEqual(id.sort(), [
    'auditLog',
    'corrections',
    'deletionRequests',
    'entries',
    'erasures/',
    'leave',
    'punches',
    'shifts',
    'syncDeletions',
    'users',
  ]);
});

test('erasing moves no payroll total', async () => {
  const {employee, manager, open} = await createFullLife(server);
  await ok(punch(employee, 'out', {entry: open.id}));
  const totals = () =>
    ok(manager.get('/timesheets.csv', {...RANGE, layout: 'totals'}));
  const rowsOf = csv => csv.split('\r\n').sort();

  const before = await totals();
  assert.match(before, new RegExp(`${employee.name},[^,]+,[^,]+,690,600,90,`));
  await ok(employee.delete('/me'));
  assert.deepEqual(
    rowsOf(await totals()),
    rowsOf(before.replace(employee.name, 'Former employee 1')),
  );
});

test('photos on disk are unreadable without the key', async () => {
  const {traces} = await createFullLife(server);
  const stranger = createCipher('ab'.repeat(32));
  const files = await server.files.list('faces');
  assert.ok(files.length >= 4);
  for (const {name} of files) {
    const bytes = await readFile(join(FILES_DIR, name));
    assert.deepEqual(
      findTraces({bytes}, {...traces.face, any: 'fake-face'}),
      {},
    );
    assert.throws(() => stranger.decrypt(bytes));
  }
});

/** Every GET route's path, from Fastify's own listing. */
function readablePaths() {
  const parents = [];
  const listing = server.app.printRoutes({method: 'GET', commonPrefix: false});
  return [...listing.matchAll(/^(.*)── (\S+)/gm)].map(([, indent, part]) => {
    parents.splice(Math.floor(indent.length / 4), Infinity, part);
    return parents.join('');
  });
}

const decoded = body =>
  Buffer.isBuffer(body)
    ? body.toString()
    : JSON.stringify(body).replace(
        /[\w+/]{24,}/g,
        run => `${run} ${Buffer.from(run, 'base64')}`,
      );

async function everythingShownTo(viewer, {employee, closed}) {
  const answers = {};
  for (const route of readablePaths()) {
    for (const id of [employee.id, closed.id]) {
      const path = route.replace(/:\w+/, id);
      const {body} = await viewer.get(path, {...RANGE, userId: employee.id});
      answers[path] = decoded(body);
    }
  }
  return answers;
}

test('only its owner can get a photo or template, on any route', async () => {
  const life = await createFullLife(server);
  const seenBy = async viewer =>
    findTraces(await everythingShownTo(viewer, life), life.traces.face);
  assert.deepEqual((await seenBy(life.employee)).reference.sort(), [
    '/me/export',
    '/me/face',
  ]);
  assert.deepEqual(await seenBy(life.manager), {});
  assert.deepEqual(await seenBy(life.coworker), {});
});

test('a manager who moves an account to another address finds no face data in it', async () => {
  const {employee, manager, traces} = await createFullLife(server);
  await ok(manager.patch(`/people/${employee.id}`, {email: newEmail()}));
  assert.deepEqual(findTraces(await readServer(server.ctx), traces.face), {});
  const {counts} = await ok((await server.signIn(employee)).get('/me/data'));
  assert.equal(counts.faceScores, 0);
});

test('a closed period keeps no trace of a deleted person’s name or words', async () => {
  const {employee, manager, open, traces} = await createFullLife(server);
  const {close, post} = periodsFor(server, manager);
  const payFrom = addDays(open.workDate, -20);
  await ok(manager.patch('/org', {ruleSet: 'us', payEvery: 'week', payFrom}));
  const note = `A shift is missing. ${employee.name}`;
  await ok(
    employee.post(`/pay-periods/${payFrom}/confirm`, {figures: [], note}),
  );
  for (const days of [0, 7, 14]) await ok(close(addDays(payFrom, days)));
  await ok(
    post(addDays(payFrom, 14), 'reopen', {reason: `${employee.name} asked`}),
  );

  await ok(employee.delete('/me'));
  await server.ctx.jobs.idle();
  assert.deepEqual(
    findTraces(await everywhere(createPhone(manager)), traces.account),
    {},
  );
});

test('an organisation that has run payroll goes whole with its last person', async () => {
  const {org, manager, employee, coworker, open} = await createFullLife(server);
  const {close, reopen} = periodsFor(server, manager);
  const payFrom = addDays(open.workDate, -1);
  await ok(manager.patch('/org', {ruleSet: 'us', payEvery: 'week', payFrom}));
  const traces = {org: org.id, job: 'Sommelier', payrollId: 'PAY-88213'};
  await ok(manager.post('/jobs', {name: traces.job, giveTo: [employee.id]}));
  const {payrollId} = traces;
  await ok(manager.patch(`/people/${employee.id}`, {payrollId}));
  await ok(manager.patch(`/people/${coworker.id}`, {role: 'bookkeeper'}));
  for (const step of [close, reopen, close]) await ok(step(payFrom));

  for (const person of [employee, coworker, manager]) {
    traces[person.id] = person.id;
    await ok(person.delete('/me'));
  }
  await server.ctx.jobs.idle();
  const left = findTraces(await readServer(server.ctx), traces);
  assert.deepEqual([...new Set(Object.values(left).flat())], ['erasures/']);
});
