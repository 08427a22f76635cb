import assert from 'node:assert/strict';
import {test} from 'node:test';
import {ok, refused, useTestServer} from '../support/index.js';
import {
  AWAY,
  NOWHERE,
  ON_SITE,
  at,
  clockIn,
  createCrew,
  enrol,
  punch,
  selfie,
  timesOf,
} from './support.js';

const server = useTestServer();
const EXEMPT = {employee: {faceCheck: false}};

test('acceptance 2: a verified clock-in opens an entry, and the manager hears of it', async () => {
  const {employee, manager, site} = await createCrew(server);
  const live = await manager.connect();
  const {status, body: entry} = await clockIn(employee);
  assert.equal(status, 201);
  assert.deepEqual(
    [
      entry.state,
      entry.siteId,
      entry.inDistanceM,
      entry.faceResult,
      entry.faceScore,
      entry.flags,
    ],
    ['open', site.id, 30, 'pass', 0.97, []],
  );
  await live.waitFor('entry:changed', ({id}) => id === entry.id);
  live.close();
});

test('acceptance 3: 800 m away is refused with the distance, and leaves nothing', async () => {
  const {employee, rows} = await createCrew(server);
  const {message} = await refused(clockIn(employee, AWAY), 'outside_site');
  assert.match(message, /800 m from Main Street/);
  assert.deepEqual([await rows('entries'), await rows('punches')], [[], []]);
});

test('acceptance 5: 8.5 hours with a 30-minute break is 480 minutes', async () => {
  const {employee, punches} = await createCrew(server);
  let entry = await ok(clockIn(employee));
  for (const [kind, time] of Object.entries({
    start: '12:00',
    end: '12:30',
    out: '17:30',
  })) {
    server.clock.set(at(time));
    entry = await ok(punch(employee, kind, {entry: entry.id}));
  }
  assert.deepEqual([entry.workedMin, entry.flags], [480, []]);
  assert.deepEqual(
    (await punches()).map(({kind, tappedAt}) => [kind, tappedAt]),
    [
      ['clock_in', at('09:00')],
      ['break_start', at('12:00')],
      ['break_end', at('12:30')],
      ['clock_out', at('17:30')],
    ],
  );
});

test('the site check covers a weak fix, no site, a retired site and a mocked position', async () => {
  const {employee, manager, addSite, addPerson} = await createCrew(
    server,
    EXEMPT,
  );
  await refused(punch(employee, 'in', {accuracyM: 201}), 'weak_fix');
  const old = await addSite({retired: true});
  const former = await addPerson({faceCheck: false, siteIds: [old.id]});
  await refused(punch(former, 'in', {siteId: old.id}), 'no_site');
  await refused(punch(manager, 'in'), 'no_site');
  await refused(punch(employee, 'in', {lat: undefined}), 'field_required');
  const {flags} = await ok(punch(employee, 'in', {mocked: true}));
  assert.deepEqual(flags, ['mock_location']);
});

test('a made-up score, or a check that failed, was queued or is somebody else’s, opens nothing', async () => {
  const {employee, addPerson, rows} = await createCrew(server);
  const friend = await addPerson();
  await refused(punch(friend, 'in'), 'face_not_enrolled');
  await ok(enrol(friend));
  await ok(selfie(friend, {}, {clientId: 'borrowed'}));
  await ok(selfie(employee, {score: 0.79}, {clientId: 'failed', faceScore: 1}));
  await ok(selfie(employee, {}, {clientId: 'queued', queued: true}));
  for (const clientId of ['made-up', 'borrowed', 'failed', 'queued']) {
    const claims = {clientId, faceScore: 0.99, faceResult: 'pass'};
    await refused(punch(employee, 'in', claims), 'face_check_needed');
  }
  assert.deepEqual(await rows('entries'), []);
});

test('a check lasts five minutes and opens one entry', async () => {
  const {employee, rows} = await createCrew(server);
  await ok(selfie(employee, {}, {clientId: 'stale'}));
  server.clock.set(at('09:00:01'));
  await ok(selfie(employee, {}, {clientId: 'fresh'}));
  server.clock.set(at('09:05:01'));
  await refused(
    punch(employee, 'in', {clientId: 'stale'}),
    'face_check_needed',
  );
  await ok(punch(employee, 'in', {clientId: 'fresh'}));
  await ok(punch(employee, 'out', {entry: 'fresh'}));
  const again = await punch(employee, 'in', {clientId: 'fresh'});
  assert.deepEqual([again.status, again.body.state], [200, 'closed']);
  assert.equal((await rows('entries')).length, 1);
});

test('a live punch takes the server’s time, whatever it claims', async () => {
  const {employee} = await createCrew(server);
  const entry = await ok(
    clockIn(employee, {at: at('06:00'), clockIn: at('06:00')}),
  );
  server.clock.set(at('10:00'));
  const claims = {entry: entry.id, at: at('09:30'), clockOut: at('20:00')};
  const closed = await ok(punch(employee, 'out', claims));
  assert.deepEqual(
    [closed.clockIn, closed.clockOut],
    [at('09:00'), at('10:00')],
  );
});

test('one clientId sent three times at once is one entry', async () => {
  const {employee, rows} = await createCrew(server, EXEMPT);
  const answers = await Promise.all(
    [1, 2, 3].map(() => punch(employee, 'in', {clientId: 'same'})),
  );
  assert.deepEqual(answers.map(({status}) => status).sort(), [200, 200, 201]);
  assert.deepEqual(
    [(await rows('entries')).length, (await rows('punches')).length],
    [1, 1],
  );
  await refused(
    punch(employee, 'out', {entry: 'same', clientId: 'same'}),
    'client_id_used',
  );
});

test('two clientIds at once are one open entry and one refusal', async () => {
  const {employee} = await createCrew(server, EXEMPT);
  const answers = await Promise.all([
    punch(employee, 'in'),
    punch(employee, 'in'),
  ]);
  assert.deepEqual(answers.map(({body}) => body.code ?? body.state).sort(), [
    'already_clocked_in',
    'open',
  ]);
});

test('a punch in the wrong state is refused, a repeat is not, and clocking out ends a break', async () => {
  const {employee} = await createCrew(server, EXEMPT);
  const {id: entry} = await ok(punch(employee, 'in'));
  await refused(punch(employee, 'end', {entry}), 'not_on_break');
  await ok(punch(employee, 'start', {entry, clientId: 'lunch'}));
  server.clock.set(at('09:20'));
  await ok(punch(employee, 'start', {entry, clientId: 'lunch'}));
  await refused(punch(employee, 'start', {entry}), 'already_on_break');
  const {breaks} = await ok(punch(employee, 'out', {entry}));
  assert.deepEqual(timesOf(breaks), [[at('09:00'), at('09:20')]]);
  await refused(punch(employee, 'out', {entry}), 'shift_ended');
  await refused(punch(employee, 'out', {entry: 'unknown'}), 'not_found');
});

test('a clock-out is never blocked by its place, and takes the first position that follows it', async () => {
  const {employee} = await createCrew(server, EXEMPT);
  const {id, faceResult} = await ok(punch(employee, 'in'));
  const out = {entry: id, clientId: 'out'};
  server.clock.set(at('10:00'));
  const bare = await ok(punch(employee, 'out', {...out, ...NOWHERE}));
  assert.deepEqual(
    [faceResult, bare.outLat, bare.flags],
    ['exempt', null, ['no_position']],
  );

  server.clock.set(at('10:00:05'));
  await ok(punch(employee, 'out', {...out, ...AWAY}));
  const placed = await ok(punch(employee, 'out', {...out, ...ON_SITE}));
  assert.deepEqual(
    [placed.clockOut, placed.outLat, placed.outDistanceM, placed.flags],
    [at('10:00'), AWAY.lat, 800, ['outside_site']],
  );
});

test('a shift that was left open overnight is still flagged once closed', async () => {
  const {employee} = await createCrew(server, EXEMPT);
  const {id} = await ok(punch(employee, 'in'));
  server.clock.set(at('09:05', 2));
  const {openFlags} = await ok(punch(employee, 'out', {entry: id}));
  assert.deepEqual(openFlags, ['over_16h', 'overran']);
});

test('punches can’t be changed or removed, except with their organisation', async () => {
  const {employee, org, rows} = await createCrew(server);
  await ok(clockIn(employee));
  const own = {userId: employee.id};
  await assert.rejects(
    server.store.update('punches', own, {queued: true}),
    /append-only/,
  );
  await assert.rejects(server.store.remove('punches', own), /append-only/);
  await server.store.remove('orgs', {id: org.id});
  for (const table of ['punches', 'faces', 'selfies'])
    assert.deepEqual(await rows(table), []);
});
