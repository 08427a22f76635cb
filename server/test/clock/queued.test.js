import assert from 'node:assert/strict';
import {test} from 'node:test';
import {ok, refused, useTestServer} from '../support/index.js';
import {AWAY, at, createCrew, punch, selfie} from './support.js';

const server = useTestServer();

test('acceptance 7: a queued shift arrives once, with the phone’s times', async () => {
  const {deliver, rows, punches} = await createCrew(server);
  server.clock.set(at('20:00'));
  const taps = Object.entries({
    in: '09:00',
    start: '12:00',
    end: '12:30',
    out: '17:30',
  });
  for (const [kind, time] of [...taps, ...taps]) {
    await deliver(kind, time, {clientId: kind, entry: 'in'});
  }
  const [entry, ...others] = await rows('entries');
  assert.deepEqual(
    [entry.clockIn, entry.workedMin, entry.faceResult, entry.flags, others],
    [at('09:00'), 480, 'pass', ['sent_late'], []],
  );
  assert.deepEqual(
    (await punches()).map(({tappedAt, arrivedAt, outcome}) => [
      tappedAt,
      arrivedAt,
      outcome,
    ]),
    taps.map(([, time]) => [at(time), at('20:00'), 'applied']),
  );
});

const FLAGGED = {
  'within 15 minutes': ['08:45', {}, []],
  'after 15 minutes': ['08:44:59', {}, ['sent_late']],
  'with a selfie that fails': ['09:00', {photo: {score: 0.1}}, ['face_failed']],
  'from off site': ['09:00', AWAY, ['outside_site']],
  'with a weak fix': ['09:00', {accuracyM: 900}, ['outside_site']],
  'with no position': [
    '09:00',
    {lat: undefined, lng: undefined},
    ['outside_site'],
  ],
  'from a phone set an hour back': [
    '08:00',
    {sentAt: at('08:00')},
    ['clock_skew', 'sent_late'],
  ],
  'from a phone that saw its clock change': [
    '09:00',
    {clockChanged: true},
    ['clock_skew'],
  ],
};

for (const [name, [time, fields, flags]] of Object.entries(FLAGGED)) {
  test(`a queued clock-in ${name} counts from its own time, flagged [${flags}]`, async () => {
    const {deliver, site} = await createCrew(server);
    const entry = await deliver('in', time, fields);
    assert.deepEqual(
      [entry.standing, entry.clockIn, entry.siteId, entry.openFlags],
      ['counted', at(time), site.id, flags],
    );
  });
}

test('a time in the future, or before the previous punch, is clamped and flagged', async () => {
  const {deliver, punches} = await createCrew(server);
  const early = await deliver('in', '09:01');
  assert.deepEqual([early.clockIn, early.flags], [at('09:00'), ['clock_skew']]);
  const closed = await deliver('out', '08:50', {entry: early.id});
  assert.deepEqual([closed.clockOut, closed.workedMin], [at('09:00'), 0]);
  assert.deepEqual(
    (await punches()).map(({tappedAt}) => tappedAt),
    [at('09:01'), at('08:50')],
  );
});

test('a phone whose clock fell back to 1970 still delivers', async () => {
  const {deliver} = await createCrew(server);
  const {id} = await deliver('in', '09:00', {at: '1970-01-01T00:00:00Z'});
  const {flags} = await deliver('out', '09:00', {entry: id});
  assert.deepEqual(flags, ['over_16h', 'overran', 'sent_late']);
});

test('a queued punch must say when it was tapped', async () => {
  const {employee} = await createCrew(server);
  const {details} = await refused(
    punch(employee, 'in', {queued: true}),
    'field_required',
  );
  assert.equal(details.field, 'at');
});

test('a queued selfie’s result doesn’t expire', async () => {
  const {employee, queued} = await createCrew(server);
  await ok(selfie(employee, {}, {clientId: 'in', queued: true}));
  server.clock.set(at('09:00', 20));
  const entry = await ok(
    punch(employee, 'in', {clientId: 'in', ...queued('09:00')}),
  );
  assert.equal(entry.faceResult, 'pass');
});

for (const [score, faceResult, flags] of [
  [0.97, 'pass', []],
  [0.1, 'fail', ['face_failed']],
]) {
  test(`a selfie that follows its clock-in turns "missing" into "${faceResult}"`, async () => {
    const {employee, queued, rows} = await createCrew(server);
    const tap = {clientId: 'in', ...queued('09:00')};
    const bare = await ok(punch(employee, 'in', tap));
    assert.deepEqual(
      [bare.faceResult, bare.faceScore, bare.flags],
      ['fail', null, ['face_missing']],
    );
    await ok(selfie(employee, {score}, tap));
    const [entry] = await rows('entries');
    assert.deepEqual(
      [entry.faceResult, entry.faceScore, entry.openFlags],
      [faceResult, score, flags],
    );
  });
}

test('queueing is no way around the lock', async () => {
  const {employee, deliver} = await createCrew(server);
  for (let i = 0; i < 3; i += 1) await ok(selfie(employee, {score: 0.1}));
  const earlier = await deliver('in', '06:00');
  assert.deepEqual(earlier.flags, ['face_retried', 'sent_late']);
  await deliver('out', '07:00', {entry: earlier.id});
  assert.deepEqual((await deliver('in', '08:46')).flags, ['face_failed']);
});

const SITE_CHANGES = {
  moved: ({site}) => [`/sites/${site.id}`, {lat: 41}],
  retired: ({site}) => [`/sites/${site.id}`, {retired: true}],
  unassigned: ({employee}) => [`/people/${employee.id}`, {siteIds: []}],
};

for (const [name, change] of Object.entries(SITE_CHANGES)) {
  test(`a site that was ${name} meanwhile keeps the shift, flagged`, async () => {
    const crew = await createCrew(server);
    await ok(crew.manager.patch(...change(crew)));
    const entry = await crew.deliver('in', '09:00', {siteId: crew.site.id});
    assert.deepEqual(
      [entry.standing, entry.siteId, entry.flags],
      ['counted', crew.site.id, ['outside_site']],
    );
  });
}

test('a queued punch reaches no other organisation’s site or entry', async () => {
  const theirs = await createCrew(server);
  const entry = await theirs.deliver('in', '09:00');
  const {employee, deliver, queued} = await createCrew(server, {
    employee: {siteIds: []},
  });
  assert.equal(
    (await deliver('in', '09:00', {siteId: theirs.site.id})).siteId,
    null,
  );
  await refused(
    punch(employee, 'out', {entry: entry.id, ...queued('09:00')}),
    'not_found',
  );
  await deliver('out', '09:00', {entry: entry.clientId});
  assert.deepEqual(await theirs.rows('entries'), [entry]);
});

test('a live pass vouches for a clock-in that was tapped with it and sent later, and for no later tap', async () => {
  const {employee, queued} = await createCrew(server);
  for (const clientId of ['then', 'later']) {
    await ok(selfie(employee, undefined, {clientId}));
  }
  server.clock.set(at('15:00'));
  const send = (clientId, time) =>
    ok(punch(employee, 'in', {clientId, ...queued(time)}));
  assert.deepEqual((await send('later', '15:00')).flags, ['face_missing']);
  assert.equal((await send('then', '09:00')).faceResult, 'pass');
});
