import assert from 'node:assert/strict';
import {test} from 'node:test';
import {ok, useTestServer} from '../support/index.js';
import {NOWHERE, ON_SITE, at, createCrew, punch} from './support.js';

const server = useTestServer();

const MARCH = 'from=2027-03-01&to=2027-03-31';

async function setUp() {
  const crew = await createCrew(server, {employee: {faceCheck: false}});
  const {employee, manager, site} = crew;
  let entry;
  return {
    ...crew,
    schedule: (start, end) =>
      ok(
        manager.post('/shifts', {
          userId: employee.id,
          siteId: site.id,
          start: at(start),
          end: at(end),
        }),
      ),
    async tap(kind, when, fields) {
      server.clock.set(when);
      const name = kind !== 'in' && {entry: entry.id};
      return (entry = await ok(punch(employee, kind, {...name, ...fields})));
    },
    async flagsAt(when) {
      server.clock.set(when);
      return (await ok(manager.get(`/entries/${entry.id}`))).openFlags;
    },
  };
}

test('an evening shift that is clocked out next morning waits in Review until its end is put right', async () => {
  const {schedule, tap, edit} = await setUp();
  await schedule('17:00', '22:00');
  await tap('in', at('17:00'));
  const entry = await tap('out', at('07:58', 2));
  assert.deepEqual(
    [entry.openFlags, entry.scheduledEnd],
    [['overran'], at('22:00')],
  );

  const moved = await edit(entry, {clockIn: at('16:50')});
  assert.deepEqual(moved.openFlags, ['overran']);
  const ended = await edit(entry, {clockOut: at('00:30', 2)});
  assert.deepEqual(ended.openFlags, []);
});

test('an entry overruns while it is still open, and is counted before an export', async () => {
  const {manager, schedule, tap, flagsAt} = await setUp();
  await schedule('09:00', '13:00');
  await tap('in', at('09:00'));
  assert.deepEqual(await flagsAt(at('14:59')), []);
  assert.deepEqual(await flagsAt(at('15:00')), ['overran']);
  const {flagged} = await ok(manager.get(`/timesheets/outstanding?${MARCH}`));
  assert.equal(flagged, 1);
});

test('a running entry follows its schedule, and a finished one doesn’t', async () => {
  const {manager, schedule, tap, flagsAt} = await setUp();
  await tap('in', at('09:00'));
  const {id} = await schedule('09:00', '13:00');
  assert.deepEqual(await flagsAt(at('15:30')), ['overran']);
  await ok(manager.patch(`/shifts/${id}`, {end: at('16:00')}));
  assert.deepEqual(await flagsAt(at('15:30')), []);
  await ok(manager.delete(`/shifts/${id}`));
  assert.deepEqual(await flagsAt(at('19:00')), []);

  await tap('out', at('19:00'));
  await schedule('09:00', '13:00');
  assert.deepEqual(await flagsAt(at('19:00')), []);
});

test('a split shift whose gap is a break ends with its second half', async () => {
  const {schedule, tap} = await setUp();
  await schedule('09:00', '13:00');
  await schedule('14:00', '18:00');
  await tap('in', at('09:00'));
  await tap('start', at('13:00'));
  await tap('end', at('14:00'));
  assert.deepEqual((await tap('out', at('18:05'))).flags, []);
});

test('an unscheduled 13 hours is doubted once, and not after a manager has accepted one', async () => {
  const {manager, tap} = await setUp();
  await tap('in', at('09:00'));
  const first = await tap('out', at('22:00'));
  assert.deepEqual(first.openFlags, ['overran']);
  await ok(manager.post('/entries/accept', {ids: [first.id]}));

  await tap('in', at('09:00', 2));
  assert.deepEqual((await tap('out', at('22:30', 2))).flags, []);
});

test('a long entry that a manager typed whole had no clock-out to forget', async () => {
  const {addEntry} = await setUp();
  server.clock.set(at('23:00'));
  const entry = await addEntry({clockIn: at('07:00'), clockOut: at('21:00')});
  assert.deepEqual(entry.flags, []);
});

test('an entry that was running before the upgrade is judged at its clock-out', async () => {
  const {schedule, tap} = await setUp();
  await schedule('17:00', '22:00');
  const {id} = await tap('in', at('17:00'));
  await server.store.update(
    'entries',
    {id},
    {scheduledEnd: null, overrunsAt: null},
  );
  assert.deepEqual((await tap('out', at('07:58', 2))).openFlags, ['overran']);
});

for (const [name, fix] of [
  ['with location off', NOWHERE],
  ['with a rough fix 2 km away', {lat: 40.018, accuracyM: 2500}],
]) {
  test(`a clock-out ${name} is flagged until a usable position follows`, async () => {
    const {manager, tap} = await setUp();
    await tap('in', at('09:00'));
    const out = fields => tap('out', at('17:00'), {clientId: 'out', ...fields});
    const first = await out(fix);
    assert.deepEqual(
      [first.workedMin, first.openFlags],
      [480, ['no_position']],
    );
    assert.deepEqual(await out(fix), first);

    const {id, flags, inReview, version} = await out(ON_SITE);
    assert.deepEqual([flags, inReview, version], [[], false, first.version]);
    const {audit} = await ok(manager.get(`/entries/${id}`));
    assert.ok(audit.every(({field}) => field !== 'flags'));
  });

  test(`a repeat of a clock-out ${name} doesn’t undo its acceptance`, async () => {
    const {manager, tap} = await setUp();
    await tap('in', at('09:00'));
    const out = () => tap('out', at('17:00'), {clientId: 'out', ...fix});
    await ok(manager.post('/entries/accept', {ids: [(await out()).id]}));
    assert.deepEqual((await out()).openFlags, []);
  });
}

test('an ordinary indoor clock-out isn’t flagged', async () => {
  for (const fix of [
    {accuracyM: 65},
    {accuracyM: 350},
    {lat: 40.003, accuracyM: 1414},
  ]) {
    const {tap} = await setUp();
    await tap('in', at('09:00'));
    assert.deepEqual((await tap('out', at('17:00'), fix)).flags, []);
  }
});

for (const [name, clockOut, fixedAt, tappedAt] of [
  ['next morning, after the fix', at('22:00'), at('23:00'), at('07:58', 2)],
  ['next morning, before the fix', at('22:00'), at('08:30', 2), at('07:58', 2)],
  ['hours after the fix', at('19:00'), at('19:30'), at('23:00')],
]) {
  test(`a manager’s clock-out stands against one tapped offline ${name}`, async () => {
    const {tap, edit, rows, punches} = await setUp();
    const entry = await tap('in', at('17:00'));
    server.clock.set(fixedAt);
    await edit(entry, {clockOut});

    const sentAt = at('09:00', 2);
    const late = {clientId: 'out', queued: true, at: tappedAt, sentAt};
    await tap('out', sentAt, late);
    const kept = await tap('out', sentAt, late);
    assert.deepEqual(
      [kept.clockOut, kept.lateClockOut, kept.openFlags, kept.outLat],
      [clockOut, tappedAt, [], null],
    );
    assert.deepEqual(await rows('corrections'), []);
    assert.equal((await punches()).at(-1).outcome, 'not_applied');
  });
}

/** Delivers `[kind, at]` taps for a shift that began at 17:00, which a manager at once ended at 19:00. */
async function deliverAfterFix(taps) {
  const {tap, edit, rows} = await setUp();
  let entry = await tap('in', at('17:00'));
  server.clock.set(at('19:00'));
  await edit(entry, {clockOut: at('19:00')});
  const sentAt = at('09:00', 2);
  for (const [kind, tappedAt] of taps) {
    entry = await tap(kind, sentAt, {queued: true, at: tappedAt, sentAt});
  }
  const asked = (await rows('corrections')).map(each => each.proposedOut);
  return {asked, lateClockOut: entry.lateClockOut};
}

test('break buttons tapped next morning ask for nothing either', async () => {
  const taps = [
    ['start', at('07:56', 2)],
    ['end', at('07:57', 2)],
    ['out', at('07:58', 2)],
  ];
  assert.deepEqual(await deliverAfterFix(taps), {
    asked: [],
    lateClockOut: at('07:58', 2),
  });
});

test('someone whose break shows that they worked past the fix has their clock-out requested', async () => {
  const taps = [
    ['start', at('20:00')],
    ['end', at('20:15')],
    ['out', at('23:00')],
  ];
  assert.deepEqual(await deliverAfterFix(taps), {
    asked: [at('23:00')],
    lateClockOut: null,
  });
});
