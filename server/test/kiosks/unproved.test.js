import assert from 'node:assert/strict';
import {test} from 'node:test';
import {MINUTE_MS, addMs} from '@punchwell/rules/calendar';
import fc from 'fast-check';
import {fakeStills} from '../../../dev/face/fakeStills.js';
import {at, punch, timesOf} from '../clock/support.js';
import {form, ok, refused, useTestServer} from '../support/index.js';
import {OWN_PIN, WRONG_PIN, addTablet, createKioskCrew} from './support.js';

const server = useTestServer();
const [FACE, PIN, STRANGER] = [
  {face: {}},
  {pin: OWN_PIN},
  {face: {score: 0.2}},
];
const ASK = {ask: true};
const setTime = (...time) => server.clock.set(at(...time));
const span = (start, end) => [at(start), end ? at(end) : null];

/** A crew whose Noor clocked in at 09:00, with `tap(time, kind, proof)` for her live punches. */
async function onShift(fields) {
  const crew = await createKioskCrew(server, fields);
  await ok(crew.tablet.punch(crew.noor, 'clock_in', FACE));
  function tap(time, kind, proof, day) {
    setTime(time, day);
    return ok(crew.tablet.punch(crew.noor, kind, proof));
  }
  return {...crew, tap};
}

test('an unproved clock-in counts and is flagged, until its selfie follows and passes', async () => {
  const {tablet, noor, entries, manager} = await createKioskCrew(server);
  setTime('09:05');
  const fields = {clientId: 'in', pin: WRONG_PIN};
  const answer = await tablet.deliver(noor, 'clock_in', '09:01', fields);
  assert.deepEqual([answer.result, answer.todayMin], ['flagged', null]);
  const [{id, standing, flags}] = await entries();
  assert.deepEqual(
    [standing, flags],
    ['counted', ['unproved', 'face_missing']],
  );
  const inBulk = manager.post('/entries/accept', {ids: [id], bulk: true});
  await refused(inBulk, 'decide_singly');

  const late = {userId: noor.id, clientId: 'in', queued: true, ...fakeStills()};
  await ok(tablet.post('/kiosk/selfie', form(late)));
  assert.deepEqual((await entries())[0].flags, []);
});

test('nobody can cut a colleague’s shift short, and the request that they leave lapses when she works on', async () => {
  const {tablet, noor, entries, pending, approve, tap} = await onShift();
  const before = await entries();
  setTime('11:10');
  for (const proof of [
    {},
    STRANGER,
    {pin: WRONG_PIN},
    {face: {turned: false}},
    ASK,
  ]) {
    const answer = await tablet.deliver(noor, 'clock_out', '11:00', proof);
    assert.deepEqual(
      [answer.result, answer.person.endAsked, await entries()],
      ['requested', true, before],
    );
  }
  const request = await pending();
  assert.deepEqual(
    [request.unproved, request.proposedOut],
    [true, at('11:00')],
  );
  await refused(approve(request, {bulk: true}), 'decide_singly');

  await tap('12:00', 'break_start', PIN);
  assert.equal(await pending(), null);
  await tap('12:30', 'break_end', PIN);
  await tap('13:00', 'break_start', ASK);
  await tap('14:00', 'break_start', PIN);
  await tap('14:10', 'break_end', PIN);
  await tap('14:20', 'clock_out', ASK);
  assert.equal((await tap('14:30', 'switch', PIN)).result, 'recorded');
  assert.deepEqual([(await entries()).length, await pending()], [2, null]);
  await tap('15:00', 'clock_out', ASK);
  assert.equal((await tap('17:00', 'clock_out', FACE)).todayMin, 440);
  assert.equal(await pending(), null);
});

test('a day of asked and proved punches, some from her phone, is exactly that day once approved', async () => {
  const {noor, entries, pending, approve, tap} = await onShift();
  const phone = await server.signIn(noor);
  const [{id: entry}] = await entries();
  const states = [];
  for (const [time, kind, proof] of [
    ['10:00', 'break_start', ASK],
    ['10:30', 'break_end', PIN],
    ['12:00', 'break_start', FACE],
    ['12:30', 'break_end', ASK],
    ['14:00', 'break_start', PIN],
  ]) {
    const {result, person} = await tap(time, kind, proof);
    states.push(`${result} ${person.state}`);
  }
  assert.deepEqual(states, [
    'requested onBreak',
    'requested in',
    'recorded onBreak',
    'requested in',
    'requested onBreak',
  ]);
  setTime('14:30');
  await ok(punch(phone, 'end', {entry}));
  setTime('17:00');
  await ok(punch(phone, 'out', {entry}));

  await ok(approve(await pending()));
  const [{breaks, workedMin, inReview}] = await entries();
  assert.deepEqual(
    [timesOf(breaks), workedMin, inReview],
    [
      [span('10:00', '10:30'), span('12:00', '12:30'), span('14:00', '14:30')],
      390,
      false,
    ],
  );
});

const DAY = [
  ['10:00', 'break_start'],
  ['10:30', 'break_end'],
  ['12:00', 'break_start'],
  ['12:20', 'break_end'],
  ['15:00', 'clock_out'],
];
const forEachTap = arbitrary => fc.tuple(...DAY.map(() => arbitrary));
const forAll = (arbitrary, check) =>
  fc.assert(fc.asyncProperty(arbitrary, check), {seed: 18, numRuns: 12});

async function assertWorkedTheDay({entries}) {
  const [{clockOut, breaks}, ...others] = await entries();
  assert.deepEqual(
    [clockOut, timesOf(breaks), others],
    [at('15:00'), [span('10:00', '10:30'), span('12:00', '12:20')], []],
  );
}

test('whichever of her queued taps are unproved, approving gives her day', () =>
  forAll(forEachTap(fc.constantFrom(FACE, {})), async proofs => {
    const crew = await onShift();
    setTime('16:00');
    for (const [i, [time, kind]] of DAY.entries()) {
      await crew.tablet.deliver(crew.noor, kind, time, proofs[i]);
    }
    const request = await crew.pending();
    if (request) await ok(crew.approve(request));
    await assertWorkedTheDay(crew);
  }));

test('whatever others tap under her name, her proved taps alone make her day', () => {
  const kinds = fc.constantFrom(
    'break_start',
    'break_end',
    'switch',
    'clock_out',
  );
  return forAll(forEachTap(fc.array(kinds, {maxLength: 2})), async forged => {
    const crew = await onShift();
    for (const [i, [time, kind]] of DAY.entries()) {
      server.clock.set(addMs(at(time), -5 * MINUTE_MS));
      for (const each of forged[i]) {
        await ok(crew.tablet.punch(crew.noor, each, {queued: true}));
      }
      await crew.tap(time, kind, FACE);
    }
    await assertWorkedTheDay(crew);
  });
});

test('after an unproved clock-out her next shift starts with one tap, and the manager still decides the last', async () => {
  for (const [time, day] of [
    ['13:00', 1],
    ['09:00', 2],
  ]) {
    const {entries, pending, approve, tap} = await onShift();
    await tap('12:00', 'clock_out', ASK);
    const {result, person} = await tap(time, 'clock_in', FACE, day);
    assert.deepEqual([result, person.state], ['recorded', 'in']);
    const times = async () =>
      (await entries()).map(each => [each.standing, each.clockOut]);
    assert.deepEqual(await times(), [
      ['counted', at(time, day)],
      ['counted', null],
    ]);
    assert.equal((await pending()).unproved, true);
    await ok(approve(await pending()));
    assert.deepEqual(await times(), [
      ['counted', at('12:00')],
      ['counted', null],
    ]);
    assert.equal((await entries())[0].inReview, false);
  }
});

test('an unproved Switch is made when it is approved, whether or not the shift has ended', async () => {
  for (const endsFirst of [false, true]) {
    const {manager, noor, entries, pending, approve, tap} = await onShift();
    const addJob = name => ok(manager.post('/jobs', {name, giveTo: [noor.id]}));
    const [bar, floor] = [await addJob('Bar'), await addJob('Floor')];
    const {person} = await tap('11:00', 'switch', {...ASK, jobId: bar.id});
    assert.equal(person.jobId, bar.id);
    await tap('12:00', 'break_start', PIN);
    await tap('12:30', 'break_end', PIN);
    await tap('14:00', 'switch', {...PIN, jobId: floor.id});
    assert.equal((await entries()).length, 1);

    if (endsFirst) await tap('17:00', 'clock_out', PIN);
    await ok(approve(await pending()));
    if (!endsFirst) await tap('17:00', 'clock_out', PIN);
    assert.deepEqual(
      (await entries()).map(part => [part.jobId, part.workedMin, part.flags]),
      [
        [null, 120, []],
        [bar.id, 150, []],
        [floor.id, 180, []],
      ],
    );
  }
});

test('a proved Switch is made even if the request that it joined is turned down', async () => {
  for (const isWithdrawn of [false, true]) {
    const {manager, noor, entries, pending, approve, tap} = await onShift();
    const addJob = name => ok(manager.post('/jobs', {name, giveTo: [noor.id]}));
    const [bar, floor] = [await addJob('Bar'), await addJob('Floor')];
    await tap('10:00', 'switch', {...ASK, jobId: bar.id});
    await tap('11:00', 'break_start', ASK);
    await tap('14:00', 'switch', {...PIN, jobId: floor.id});
    if (!isWithdrawn) await tap('17:00', 'clock_out', PIN);
    const request = await pending();
    const phone = await server.signIn(noor);
    await ok(
      isWithdrawn
        ? phone.post(`/corrections/${request.id}/withdraw`)
        : approve(request, {status: 'rejected'}),
    );
    if (isWithdrawn) await tap('17:00', 'clock_out', PIN);
    assert.deepEqual(
      (await entries()).map(part => [part.jobId, part.workedMin, part.flags]),
      [
        [null, 300, []],
        [floor.id, 180, []],
      ],
    );
  }
});

test('a start that someone else asked for under her name doesn’t hold up her own shift', async () => {
  for (const [kind, proof] of [
    ['clock_in', ASK],
    ['break_start', {queued: true}],
  ]) {
    const {tablet, noor, entries, pending, approve} =
      await createKioskCrew(server);
    const {person} = await ok(tablet.punch(noor, kind, proof));
    assert.equal(person.startAsked, true);
    setTime('12:00');
    const answer = await ok(tablet.punch(noor, 'clock_in', FACE));
    assert.equal(answer.person.startAsked, false);
    setTime('16:00');
    await ok(tablet.punch(noor, 'clock_out', FACE));
    await ok(approve(await pending(), {status: 'rejected'}));
    const counted = (await entries()).filter(e => e.standing === 'counted');
    assert.deepEqual(
      counted.map(({workedMin}) => workedMin),
      [240],
    );
  }
});

test('“Ask my manager” records a whole shift, which counts once it is approved', async () => {
  const {tablet, noor, entries, pending, approve} =
    await createKioskCrew(server);
  const asked = {...ASK, startAt: at('08:57'), refusal: 'face_locked'};
  const {result, person, todayMin} = await ok(
    tablet.punch(noor, 'clock_in', asked),
  );
  assert.deepEqual([result, person.state, todayMin], ['requested', 'in', null]);
  setTime('12:57');
  await ok(tablet.punch(noor, 'clock_out', ASK));
  assert.equal((await entries())[0].standing, 'held');
  const request = await pending();
  assert.deepEqual(
    [request.kind, request.refusal],
    ['clock_in', 'face_locked'],
  );
  await ok(approve(request));
  const [{standing, workedMin, source}] = await entries();
  assert.deepEqual([standing, workedMin, source], ['counted', 240, 'kiosk']);
});

test('an unproved clock-out that overtakes its clock-in still ends nothing', async () => {
  const crew = await createKioskCrew(server);
  const {tablet, noor, entries, pending} = crew;
  const back = await addTablet(server, crew);
  setTime('11:00');
  await back.deliver(noor, 'clock_out', '10:55');
  await tablet.deliver(noor, 'clock_in', '10:50', FACE);
  const shifts = (await entries()).map(e => [
    e.standing,
    e.clockIn,
    e.clockOut,
  ]);
  assert.deepEqual(shifts, [['counted', at('10:50'), null]]);
  assert.equal((await pending()).proposedOut, at('10:55'));
});

test('an ended kiosk’s earlier punches reach Review for 7 days, and count only there', async () => {
  const crew = await onShift();
  const {tablet, noor, employee, manager, entries, pending, approve} = crew;
  const [first] = await server.store.list('punches', {userId: noor.id});
  setTime('12:00');
  await ok(manager.delete(`/kiosks/${tablet.id}`));
  setTime('11:59', 8);
  const queued = time => ({queued: true, at: at(time), ...PIN});
  await refused(tablet.punch(noor, 'clock_out', PIN), 'kiosk_ended');
  const {details} = await refused(
    tablet.punch(noor, 'clock_out', queued('12:01')),
    'kiosk_ended',
  );
  assert.equal(details.sendUntil, at('12:00', 8));

  await tablet.deliver(noor, 'clock_in', '09:00', {clientId: first.clientId});
  assert.deepEqual(await tablet.deliver(noor, 'clock_out', '11:00', PIN), {
    result: 'requested',
    recordedAt: at('11:00'),
    person: null,
    todayMin: null,
  });
  for (let i = 0; i < 5; i++) {
    await tablet.deliver(noor, 'clock_out', '11:00', {pin: WRONG_PIN});
  }
  assert.equal((await server.store.get('pins', {userId: noor.id})).wrong, 0);
  assert.deepEqual(
    (await entries()).map(e => e.clockOut),
    [null],
  );
  await ok(approve(await pending()));
  assert.equal((await entries())[0].workedMin, 120);

  await tablet.deliver(employee, 'clock_in', '10:00');
  const started = await server.store.get('entries', {userId: employee.id});
  assert.deepEqual([started.standing, started.inReview], ['held', true]);

  setTime('12:00', 8);
  await refused(
    tablet.punch(employee, 'clock_out', queued('11:00')),
    'kiosk_ended',
  );
});
