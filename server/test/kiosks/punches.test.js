import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {fakeStills} from '../../../dev/face/fakeStills.js';
import {
  AWAY,
  ON_SITE,
  at,
  clockIn,
  enrol,
  punch,
  timesOf,
} from '../clock/support.js';
import {form, ok, refused, useTestServer} from '../support/index.js';
import {OWN_PIN, WRONG_PIN, addTablet, createKioskCrew} from './support.js';

const server = useTestServer();
const [FACE, PIN, STRANGER] = [
  {face: {}},
  {pin: OWN_PIN},
  {face: {score: 0.2}},
];
const setTime = (...time) => server.clock.set(at(...time));

test('someone with no email works a shift by face and PIN, with no position', async () => {
  const {tablet, noor, site, entries, manager} = await createKioskCrew(server);
  await ok(manager.patch('/org', {browserClockIn: false}));
  const seen = [];
  for (const [time, kind, proof] of [
    ['13:00', 'clock_in', FACE],
    ['15:00', 'break_start', FACE],
    ['15:30', 'break_end', PIN],
    ['18:00', 'clock_out', PIN],
  ]) {
    setTime(time);
    const answer = await ok(tablet.punch(noor, kind, proof));
    seen.push([answer.result, answer.person.state, answer.todayMin]);
  }
  assert.deepEqual(seen, [
    ['recorded', 'in', 0],
    ['recorded', 'onBreak', 120],
    ['recorded', 'in', 120],
    ['recorded', 'out', 270],
  ]);
  const [entry] = await entries();
  const {source, siteId, faceResult, inOnSite, outOnSite, flags} = entry;
  assert.deepEqual(
    [source, siteId, faceResult, inOnSite, outOnSite, flags],
    ['kiosk', site.id, 'pass', true, true, []],
  );
  const log = await server.store.list('punches', {userId: noor.id});
  assert.deepEqual([...new Set(log.map(row => row.sentBy))], [tablet.id]);
  assert.deepEqual(await server.files.list('faces'), []);
});

test('a live punch with no good proof changes nothing', async () => {
  const {tablet, noor, entries} = await createKioskCrew(server);
  const refusedFor = (kind, proof, code = 'proof_needed') =>
    refused(tablet.punch(noor, kind, proof), code);
  await refusedFor('clock_in', {});
  await refusedFor('clock_in', STRANGER);
  await refusedFor('clock_in', {pin: WRONG_PIN}, 'pin_wrong');
  await refusedFor('clock_out', PIN, 'shift_ended');
  assert.deepEqual(await entries(), []);

  await ok(tablet.punch(noor, 'clock_in', {face: {picture: 'hers'}}));
  const before = await entries();
  await refusedFor('clock_out', {face: {picture: 'hers'}});
  await refusedFor('clock_out', {face: {turned: false}});
  await refusedFor('clock_in', FACE, 'already_clocked_in');
  await refusedFor('break_end', PIN, 'not_on_break');

  const stale = await tablet.tap(noor, 'clock_out', FACE);
  setTime('09:06');
  await refused(tablet.post('/kiosk/punches', stale), 'proof_needed');
  assert.deepEqual(await entries(), before);
});

test('a sealed PIN proves only its own punch, and a repeat shows no hours', async () => {
  const crew = await createKioskCrew(server, {faceCheck: false});
  const {tablet, noor, employee} = crew;
  await ok(employee.put('/me/pin', {pin: OWN_PIN}));
  const sealed = await tablet.tap(noor, 'clock_in', PIN);
  assert.ok(!JSON.stringify(sealed).includes(OWN_PIN));
  const send = changes =>
    tablet.post('/kiosk/punches', {...sealed, ...changes});
  for (const changes of [
    {userId: employee.id},
    {clientId: 'another'},
    {kind: 'clock_out'},
    {at: at('08:00')},
    {sealedPin: 'not a seal'},
  ]) {
    await refused(send(changes), 'proof_needed');
  }
  const answers = await Promise.all([send(), send()]);
  assert.deepEqual(
    answers.map(({status, body}) => [status, body.todayMin]).sort(),
    [
      [200, null],
      [201, 0],
    ],
  );
  const [{faceResult, flags}, ...others] = await crew.entries();
  assert.deepEqual([faceResult, flags, others], ['exempt', [], []]);
});

test('a colleague’s failed faces lock neither the PIN nor the phone', async () => {
  const {tablet, employee, manager} = await createKioskCrew(server);
  await ok(enrol(employee));
  await ok(employee.put('/me/pin', {pin: OWN_PIN}));
  const show = score =>
    tablet.post(
      '/kiosk/selfie',
      form({
        userId: employee.id,
        clientId: randomUUID(),
        ...fakeStills({score}),
      }),
    );
  assert.deepEqual(await ok(show(0.79)), {
    faceResult: 'fail',
    attemptsLeft: 2,
    lockedUntil: null,
  });
  await show(0.2);
  await show(0.2);
  await refused(show(0.97), 'face_locked');

  const {result, person} = await ok(tablet.punch(employee, 'clock_in', PIN));
  const {flags} = await ok(manager.get(`/entries/${person.entryId}`));
  assert.deepEqual([result, flags], ['flagged', ['pin_only']]);
  await ok(punch(employee, 'out', {entry: person.entryId}));
  await ok(clockIn(employee));
});

test('in by phone and out by kiosk; a Switch moves a shift to the kiosk’s site', async () => {
  const crew = await createKioskCrew(server);
  const {tablet, manager, site} = crew;
  const depot = await crew.addSite({name: 'Depot', lat: 41});
  const sam = await crew.addPerson({siteIds: [site.id, depot.id]});
  const atDepot = await addTablet(server, {manager, site: depot});
  await ok(enrol(sam));
  await ok(clockIn(sam));
  assert.equal((await tablet.rowOf(sam)).isElsewhere, false);
  assert.equal((await atDepot.rowOf(sam)).isElsewhere, true);
  setTime('11:00');
  await ok(atDepot.punch(sam, 'switch', FACE));
  setTime('12:00');
  const {todayMin} = await ok(atDepot.punch(sam, 'clock_out', FACE));
  const parts = await server.store.list(
    'entries',
    {userId: sam.id},
    {orderBy: ['clockIn']},
  );
  assert.deepEqual(
    [todayMin, ...parts.map(part => [part.siteId, part.source, part.flags])],
    [180, [site.id, 'phone', []], [depot.id, 'kiosk', []]],
  );
  await refused(atDepot.punch(crew.noor, 'clock_in', FACE), 'not_at_kiosk');
});

test('two kiosks that were offline make one shift, whichever delivers first', async () => {
  for (const order of [
    [0, 1],
    [1, 0],
  ]) {
    const crew = await createKioskCrew(server);
    const {tablet, noor} = crew;
    const back = await addTablet(server, crew);
    setTime('18:00');
    const queues = [
      () => tablet.deliver(noor, 'clock_in', '10:00', FACE),
      async () => {
        await back.deliver(noor, 'break_start', '12:00', PIN);
        await back.deliver(noor, 'break_end', '12:30', PIN);
        await back.deliver(noor, 'clock_out', '17:00', FACE);
      },
    ];
    for (const index of order) await queues[index]();
    const shifts = (await crew.entries()).map(e => [e.standing, e.workedMin]);
    assert.deepEqual(shifts, [['counted', 390]]);
  }
});

test('a tablet that is away from its site flags its punches, and a rough position doesn’t', async () => {
  const {tablet, noor, entries, manager} = await createKioskCrew(server);
  await ok(tablet.punch(noor, 'clock_in', {...FACE, ...ON_SITE}));
  await ok(
    tablet.punch(noor, 'break_start', {...PIN, ...AWAY, accuracyM: 5000}),
  );
  assert.deepEqual(
    (await entries()).map(e => [e.flags, e.inLat]),
    [[[], null]],
  );
  await ok(tablet.punch(noor, 'break_end', {...PIN, ...AWAY}));
  assert.deepEqual((await entries())[0].flags, ['kiosk_moved']);
  await ok(tablet.punch(noor, 'clock_out', {...PIN, ...AWAY}));
  const [{outOnSite, outDistanceM}] = await entries();
  assert.deepEqual([outOnSite, outDistanceM], [false, 800]);

  await ok(tablet.put('/kiosk/status', {unsent: 0, ...AWAY}));
  assert.equal((await ok(manager.get('/kiosks'))).kiosks[0].isAway, true);
});

test('a forgotten clock-out asks for the real end', async () => {
  const {tablet, noor, pending, approve, entries} =
    await createKioskCrew(server);
  await ok(tablet.punch(noor, 'clock_in', FACE));
  setTime('16:00');
  await ok(tablet.punch(noor, 'break_start', FACE));
  setTime('09:00', 2);
  assert.equal((await tablet.rowOf(noor)).forgottenSince, at('09:00'));
  await ok(tablet.punch(noor, 'clock_out', {...FACE, leftAt: at('16:20')}));
  await ok(approve(await pending()));
  const [{clockOut, breaks, inReview}] = await entries();
  assert.deepEqual(
    [clockOut, timesOf(breaks), inReview],
    [at('16:20'), [[at('16:00'), at('16:20')]], false],
  );
});

test('a retired site’s kiosk only clocks out; taps from before a move or a deactivation still count', async () => {
  const crew = await createKioskCrew(server);
  const {tablet, noor, manager, employee, site, entries} = crew;
  await ok(tablet.punch(noor, 'clock_in', FACE));
  await ok(manager.patch(`/sites/${site.id}`, {retired: true}));
  const listed = async () =>
    (await ok(tablet.get('/kiosk'))).people.map(({id}) => id);
  assert.deepEqual(await listed(), [noor.id]);
  await refused(
    tablet.punch(employee, 'clock_in', {ask: true}),
    'not_at_kiosk',
  );
  setTime('10:00');
  const out = await tablet.tap(noor, 'clock_out', PIN);
  await ok(tablet.post('/kiosk/punches', out));
  await ok(tablet.post('/kiosk/punches', out));
  assert.deepEqual(await listed(), []);

  setTime('12:00');
  await ok(manager.patch(`/people/${noor.id}`, {active: false}));
  setTime('12:05');
  await tablet.deliver(noor, 'clock_in', '11:55', FACE);
  await tablet.deliver(noor, 'clock_out', '11:58', PIN);
  const late = {queued: true, at: at('12:01'), ...PIN};
  await refused(tablet.punch(noor, 'clock_in', late), 'not_at_kiosk');
  const {workedMin, flags} = (await entries())[1];
  assert.deepEqual([workedMin, flags], [3, ['outside_site']]);
});
