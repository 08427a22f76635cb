import assert from 'node:assert/strict';
import {fork} from 'node:child_process';
import {once} from 'node:events';
import {test} from 'node:test';
import {HOUR_MS} from '@punchwell/rules/calendar';
import {clockIn, enrol, punch, selfie} from '../clock/support.js';
import {ok, refused, startTestServer, useTestServer} from '../support/index.js';
import {findTraces, readServer} from './residue.js';
import {createFullLife, erase, mailsTo, temporaryFolder} from './support.js';

const settings = {FILES_DIR: temporaryFolder()};
const server = useTestServer({settings});

const requestOf = ({id}) => server.store.get('deletionRequests', {userId: id});

async function assertErased(traces) {
  await server.ctx.jobs.idle();
  await server.ctx.jobs.run('send mail');
  assert.deepEqual(findTraces(await readServer(server.ctx), traces), {});
}

for (const moment of [
  'once the request is recorded',
  'before the erased rows commit',
  'between two photos',
  'before the erasure list is written',
]) {
  test(`a server killed ${moment} finishes the erasure when it starts again`, async t => {
    const {employee, manager, open, traces} = await createFullLife(server);
    const {databaseUrl, clock, mailer} = server;
    const now = clock.now();
    const child = fork(new URL('doomedServer.js', import.meta.url), [
      JSON.stringify({moment, databaseUrl, settings, now}),
    ]);
    t.after(() => child.kill());
    const [url] = await once(child, 'message');
    const headers = {authorization: `Bearer ${employee.token}`};
    const [[, signal]] = await Promise.all([
      once(child, 'exit'),
      assert.rejects(fetch(`${url}/me`, {method: 'DELETE', headers})),
    ]);
    assert.equal(signal, 'SIGKILL');
    assert.equal((await requestOf(employee)).status, 'pending');
    await refused(employee.get('/me'), 'account_deleted');
    await server.ctx.jobs.run('send mail');
    assert.deepEqual(mailsTo(server, employee, /receipt/), []);

    clock.advance(5 * HOUR_MS);
    const next = await startTestServer({databaseUrl, settings, clock, mailer});
    await next.close();

    const {id, status, counts} = await requestOf(employee);
    assert.deepEqual([status, counts.selfies], ['completed', 2]);
    assert.ok(await server.files.read(`erasures/${id}`));
    await assertErased(traces.account);
    assert.equal((await ok(manager.get(`/entries/${open.id}`))).clockOut, now);
    assert.equal(mailsTo(server, employee, /receipt/).length, 1);
  });
}

test('a request whose files can’t be removed stays pending until they can', async t => {
  const {employee, traces} = await createFullLife(server);
  const broken = t.mock.method(server.files, 'remove', async () => {
    throw Object.assign(new Error('Read-only'), {code: 'EROFS'});
  });
  const {status, completedAt} = await ok(erase(employee, 'face'));
  assert.deepEqual([status, completedAt], ['pending', null]);

  broken.mock.restore();
  const resume = () => server.ctx.jobs.run('resume erasures');
  await Promise.all([resume(), resume()]);
  assert.equal((await requestOf(employee)).status, 'completed');
  await assertErased(traces.face);
  assert.equal(mailsTo(server, employee, /receipt/).length, 1);
});

for (const scope of ['face', 'location', 'account']) {
  test(`selfies and punches that race the erasure of the ${scope} bring nothing back`, async () => {
    const all = {};
    for (let round = 0; round < 5; round += 1) {
      const {employee, open, traces} = await createFullLife(server);
      const {selfie: tag, outLat, outLng, sickNote: note} = traces.account;
      const now = server.clock.now();
      const queued = {queued: true, at: now, sentAt: now};
      const tap = {...queued, lat: Number(outLat), lng: Number(outLng)};
      const calls = [
        () => selfie(employee, {tag}),
        () => punch(employee, 'out', {entry: open.id, ...tap}),
        () => selfie(employee, {tag}, {...queued, clientId: 'next'}),
        () => punch(employee, 'in', {...tap, clientId: 'next'}),
        () => employee.post('/sick-days', {date: '2027-03-09', note}),
      ];
      if (scope === 'account') {
        calls.push(
          () => enrol(employee, {tag}),
          () => employee.put('/live-position', {...tap, accuracyM: 10}),
        );
      }
      calls.splice(round, 0, () => erase(employee, scope));
      const answers = await Promise.all(calls.map(call => call()));

      assert.deepEqual(
        answers.filter(({status}) => status >= 500),
        [],
      );
      assert.equal(answers[round].body.status, 'completed');
      if (scope !== 'location') {
        const scored = {userId: employee.id, faceScore: {not: null}};
        assert.equal(await server.store.count('entries', scored), 0);
      }
      for (const [name, trace] of Object.entries(traces[scope])) {
        all[`${name} ${round}`] = trace;
      }
    }
    await assertErased(all);
  });
}

test('an account that is being deleted is left with no open entry', async () => {
  const {employee, open} = await createFullLife(server);
  await ok(punch(employee, 'out', {entry: open.id}));
  server.clock.advance(HOUR_MS);
  await Promise.allSettled([clockIn(employee), ok(employee.delete('/me'))]);
  assert.equal((await requestOf(employee)).status, 'completed');
  const running = {userId: employee.id, clockOut: null};
  assert.equal(await server.store.count('entries', running), 0);
});
