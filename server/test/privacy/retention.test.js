import assert from 'node:assert/strict';
import {test} from 'node:test';
import {DAY_MS, MINUTE_MS} from '@punchwell/rules/calendar';
import {savePhoto} from '../../faces/photos.js';
import {enrol, selfie} from '../clock/support.js';
import {ok, startTestServer, useTestServer} from '../support/index.js';
import {START, createFullLife, deactivate, erase, mailsTo} from './support.js';

const server = useTestServer();

/** Gives a function that runs a job on two servers at once. */
async function withSecondServer(t, job) {
  const {databaseUrl, files, clock} = server;
  const second = await startTestServer({databaseUrl, files, clock});
  t.after(second.close);
  await second.ctx.jobs.idle();
  return () => Promise.all([server, second].map(({ctx}) => ctx.jobs.run(job)));
}

const exist = rows =>
  Promise.all(
    rows.map(async row => (await server.files.read(row.photoName)) !== null),
  );

test('a selfie is erased after 30 days, and the reference stays', async t => {
  server.clock.set(START);
  const sweep = await withSecondServer(t, 'erase old selfies');
  const {employee} = await server.createTeam();
  const own = {userId: employee.id};
  await ok(enrol(employee));
  await ok(selfie(employee));
  server.clock.advance(1);
  await ok(selfie(employee));
  const selfies = await server.store.list('selfies', own, {
    orderBy: ['checkedAt'],
  });

  server.clock.advance(30 * DAY_MS - 1);
  await sweep();
  assert.deepEqual(await exist(selfies), [false, true]);
  assert.deepEqual(await server.store.list('selfies', own), [selfies[1]]);
  await ok(employee.get('/me/face'));
});

test('face data is erased once, 30 days after a deactivation that still stands', async t => {
  const sweep = await withSecondServer(t, 'erase deactivated faces');
  const {employee, coworker, manager, org} = await createFullLife(server);
  await ok(enrol(coworker));
  await deactivate(manager, employee);
  await deactivate(manager, coworker);
  const own = {userId: employee.id};
  const photos = [
    ...(await server.store.list('faces', own)),
    ...(await server.store.list('selfies', {...own, kioskId: null})),
  ];

  server.clock.advance(30 * DAY_MS - 1);
  await ok(manager.patch(`/people/${coworker.id}`, {active: true}));
  await sweep();
  assert.deepEqual(await exist(photos), [true, true, true]);

  server.clock.advance(1);
  await sweep();
  await sweep();
  assert.deepEqual(await exist(photos), [false, false, false]);
  const faces = await server.store.list('faces', {orgId: org.id});
  assert.deepEqual(
    faces.map(face => face.userId),
    [coworker.id],
  );
  const {requests} = await ok(manager.get('/deletion-requests'));
  assert.deepEqual(
    requests.map(line => [line.userId, line.source, line.status]),
    [[employee.id, 'retention', 'completed']],
  );
  assert.deepEqual(mailsTo(server, employee, /receipt/), []);
});

test('a photo with no row goes, unless its row may still be coming', async t => {
  const sweep = await withSecondServer(t, 'remove stray photos');
  const {employee} = await createFullLife(server);
  await ok(erase(employee, 'location'));
  const names = async () => (await server.files.list()).map(({name}) => name);
  const wanted = await names();

  await savePhoto(server.ctx, Buffer.from('left by a crash'));
  server.clock.advance(15 * MINUTE_MS);
  const fresh = await savePhoto(server.ctx, Buffer.from('being checked'));
  await sweep();
  assert.deepEqual(await names(), [...wanted, fresh].sort());
});

test('a server that starts catches up, without waiting for its first hour', async t => {
  const {employee} = await createFullLife(server);
  server.clock.advance(31 * DAY_MS);
  await withSecondServer(t);
  assert.equal(await server.store.count('selfies', {userId: employee.id}), 0);
});

test('a server on a database that is waiting for its restore removes no photo', async t => {
  const empty = await startTestServer();
  t.after(empty.close);
  const name = await savePhoto(empty.ctx, Buffer.from('a reference'));
  empty.clock.advance(DAY_MS);
  await empty.ctx.jobs.run('remove stray photos');
  assert.ok(await empty.files.read(name));
});
