import assert from 'node:assert/strict';
import {test} from 'node:test';
import {payLines} from '@punchwell/rules/payLines';
import {sharesBy} from '@punchwell/rules/shares';
import {byCode, periodsFor} from '../periods/support.js';
import {ok, refused, useTestServer} from '../support/index.js';
import {AWAY, ON_SITE, at, timesOf} from './support.js';
import {AT_DEPOT, AT_YARD, createSwitchingCrew} from './switching.js';

const server = useTestServer();
const setUp = () => createSwitchingCrew(server);

test('three sites in one day share its 10 hours, and each journey stays with the site that was left', async () => {
  const {live, sites, jobs, entries, record} = await setUp();
  const first = await live('in', '09:00:20');
  const second = await live('switch', '12:40:55', first, {
    ...AT_DEPOT,
    jobId: undefined,
  });
  const third = await live('switch', '16:15:10', second, {
    ...AT_YARD,
    jobId: undefined,
  });
  await live('out', '19:00:20', third, AT_YARD);

  assert.deepEqual(await record(), [
    '09:00-12:40 counted 220',
    '12:40-16:14 counted 214',
    '16:14-19:00 counted 166',
  ]);
  assert.deepEqual(
    [second.continuesId, second.clockIn, second.jobId, third.firstClockIn],
    [first.id, second.previous.clockOut, jobs.server.id, first.clockIn],
  );
  assert.deepEqual(sharesBy('siteId', payLines({entries: await entries()})), [
    {id: sites.site.id, workedMin: 220, overtimeMin: 0},
    {id: sites.depot.id, workedMin: 214, overtimeMin: 0},
    {id: sites.yard.id, workedMin: 166, overtimeMin: 120},
  ]);
});

test('a change to an earlier part costs the shift no minute in rounding, and settles none of its flags', async () => {
  const {live, edit, sendSwitch, queued, entries, record} = await setUp();
  const first = await live('in', '09:00:20');
  server.clock.set(at('12:41'));
  const second = await ok(
    sendSwitch(first.id, {...queued('12:40:55'), ...AWAY}),
  );
  await live(
    'out',
    '17:00',
    await live('switch', '15:00:30', second, AT_DEPOT),
  );

  await edit(first, {clockIn: at('08:30')});
  assert.deepEqual(await record(), [
    '08:30-12:40 counted 250',
    '12:40-15:00 counted 140 outside_site',
    '15:00-17:00 counted 120',
  ]);

  // The last whole minute now ends before this break, which goes to the next part.
  const rest = {start: at('12:10:20'), end: at('12:39:50')};
  await edit(first, {breaks: [rest]});
  const parts = await entries();
  assert.deepEqual(
    parts.map(each => [each.clockIn, timesOf(each.breaks), each.workedMin]),
    [
      [at('08:30'), [], 220],
      [at('12:10'), timesOf([rest]), 140],
      [at('14:59:30'), [], 120],
    ],
  );
  assert.equal(parts[2].firstClockIn, at('08:30'));
});

test('nor does a typed Switch time, which shows as it was typed, or a backdated paid-break rule', async () => {
  const {live, edit, manager, record} = await setUp();
  const first = await live('in', '09:00:20');
  await live('start', '10:00', first);
  await live('end', '10:10:20', first);
  const second = await live('switch', '12:40:55', first);
  await live('out', '17:00:30', second);
  const expectSwitch = async (time, minutes, total = 469) =>
    assert.deepEqual(await record(), [
      `09:00-${time} counted ${minutes}`,
      `${time}-17:00 counted ${total - minutes}`,
    ]);

  await edit(first, {clockOut: at('13:00')});
  await expectSwitch('13:00', 230);
  await edit(second, {clockIn: at('12:00')});
  await expectSwitch('12:00', 170);
  await edit(first, {clockOut: at('11:00')});
  await edit(second, {clockIn: at('11:00')});
  await expectSwitch('11:00', 110);
  // At a break's start, the whole minute can only be the one before.
  await edit(second, {clockIn: at('10:00')});
  await expectSwitch('09:59', 59);
  await edit(first, {clockOut: at('10:00')});
  await expectSwitch('09:59', 59);
  await edit(first, {clockOut: at('13:00')});

  await ok(manager.patch('/org', {ruleSet: 'us'}));
  await server.ctx.jobs.idle();
  await expectSwitch('13:00', 240, 480);
});

test('a part may be typed to end where another entry was added before the next', async () => {
  const {live, edit, manager, employee, site, record} = await setUp();
  const first = await live('in', '09:00:20');
  const second = await live('switch', '12:40:55', first);
  await live('out', '17:00:30', second);
  await edit(first, {clockOut: at('11:00')});
  await ok(
    manager.post(`/people/${employee.id}/entries`, {
      siteId: site.id,
      clockIn: at('12:00'),
      clockOut: at('12:30'),
      reason: 'A delivery',
    }),
  );
  await edit(first, {clockOut: at('12:00')});
  assert.equal((await record())[0], '09:00-12:00 counted 179');
});

test('in a closed period, the minute that a new cut gives the next part is a knock-on adjustment', async () => {
  const {live, edit, manager} = await setUp();
  const {period, close} = periodsFor(server, manager);
  const payFrom = '2027-03-01';
  await ok(manager.patch('/org', {ruleSet: 'us', payEvery: 'week', payFrom}));
  const first = await live('in', '09:00:20');
  await live('out', '17:00', await live('switch', '12:00:30', first));
  server.clock.set(at('09:00', 8));
  await ok(close(payFrom));

  server.clock.set(at('10:00', 8));
  await edit(first, {clockIn: at('08:30')});
  const [{hours, causes}] = (await period('2027-03-08')).adjustments;
  assert.deepEqual(
    [byCode(hours), causes.map(({cause}) => cause).sort()],
    [{regular: 31}, ['edit', 'knock_on']],
  );
});

test('a live Switch is refused off site, to a job that is retired, foreign or not theirs, and after the shift', async () => {
  const {live, sendSwitch, manager, jobs, addJob, record} = await setUp();
  const foreign = (await setUp()).jobs.host;
  const entry = await live('in', '09:00');
  server.clock.set(at('10:00'));

  await refused(sendSwitch(entry.id, AWAY), 'outside_site');
  await refused(sendSwitch(entry.id, {jobId: foreign.id}), 'job_unknown');
  await refused(
    sendSwitch(entry.id, {jobId: (await addJob('Chef')).id}),
    'job_not_yours',
  );
  await refused(
    sendSwitch(entry.id, {clientId: entry.clientId}),
    'client_id_used',
  );
  await ok(manager.patch(`/jobs/${jobs.host.id}`, {retired: true}));
  await refused(sendSwitch(entry.id), 'job_retired');
  assert.deepEqual(await record(), ['09:00- counted 0']);

  await live('out', '11:00', entry);
  await refused(sendSwitch(entry.id, AT_DEPOT), 'shift_ended');
});

test('a queued one is never refused, and is flagged for the same causes', async () => {
  const {live, sendSwitch, queued, manager, jobs, record} = await setUp();
  const entry = await live('in', '09:00');
  await ok(manager.patch(`/jobs/${jobs.host.id}`, {retired: true}));
  server.clock.set(at('10:05'));
  const next = await ok(sendSwitch(entry.id, {...queued('10:00'), ...AWAY}));

  assert.deepEqual([next.jobId, next.siteId], [jobs.host.id, entry.siteId]);
  assert.deepEqual(await record(), [
    '09:00-10:00 counted 60',
    '10:00- counted 0 job_unassigned outside_site',
  ]);
});

test('a repeat, or the same Switch from a second phone, begins no further entry', async () => {
  const {live, sendSwitch, record} = await setUp();
  const entry = await live('in', '09:00');
  server.clock.set(at('12:00'));
  const answers = await Promise.all(
    ['a', 'a', 'b'].map(clientId => ok(sendSwitch(entry.id, {clientId}))),
  );

  assert.equal(new Set(answers.map(({id}) => id)).size, 1);
  await live('start', '13:00', {id: 'a'});
  await live('out', '13:30', {id: 'b'});
  assert.deepEqual(await record(), [
    '09:00-12:00 counted 180',
    '12:00-13:30 counted 60',
  ]);
});

test('a phone that still names the first entry takes its breaks and clocks out of the last', async () => {
  const {live, deliver, record} = await setUp();
  const first = await live('in', '09:00');
  await live('switch', '11:00', first);
  await live('switch', '12:00', first, AT_DEPOT);
  await live('start', '13:00', first);
  await live('end', '13:30', first);
  server.clock.set(at('17:05'));
  await deliver('out', '17:00', {entry: first.clientId});

  assert.deepEqual(await record(), [
    '09:00-11:00 counted 120',
    '11:00-12:00 counted 60',
    '12:00-17:00 counted 270',
  ]);
});

test('a break that is running goes whole to the new entry, so its halves aren’t paid as two short ones', async () => {
  const {live, manager, record} = await setUp();
  await ok(manager.patch('/org', {ruleSet: 'us'}));
  const first = await live('in', '09:00');
  await live('start', '12:00', first);
  const second = await live('switch', '12:15', first);
  assert.deepEqual(
    [second.state, timesOf(second.breaks)],
    ['onBreak', [[at('12:00'), null]]],
  );

  await live('end', '12:30', second);
  await live('out', '14:00', second);
  assert.deepEqual(await record(), [
    '09:00-12:00 counted 180',
    '12:00-14:00 counted 90',
  ]);
});

test('after midnight at the week’s end, it keeps the first entry’s date, week and overtime', async () => {
  const {live, entries} = await setUp();
  const first = await live('in', '20:00', null, {day: 7});
  const second = await live('switch', '01:00', first, {day: 8});
  assert.equal(second.workDate, '2027-03-07');
  await live('out', '06:00', second, {day: 8});

  assert.deepEqual(
    (await entries()).map(each => [
      each.workDate,
      each.workedMin,
      each.overtimeMin,
    ]),
    [
      ['2027-03-07', 300, 0],
      ['2027-03-07', 300, 120],
    ],
  );
});

test('the live position stays through a Switch, and goes at the clock-out', async () => {
  const {live, employee, rows} = await setUp();
  const first = await live('in', '09:00');
  await ok(employee.put('/live-position', ON_SITE));
  await live('switch', '09:01', first);
  assert.equal((await rows('livePositions')).length, 1);
  await live('out', '09:02', first);
  assert.deepEqual(await rows('livePositions'), []);
});

test('one that arrives after its shift has ended divides it, for a manager to see', async () => {
  const {live, sendSwitch, queued, record, entries} = await setUp();
  const first = await live('in', '09:00');
  await live('out', '17:00', first, AT_DEPOT);
  await ok(sendSwitch(first.id, {...queued('16:50'), ...AT_DEPOT}));

  assert.deepEqual(await record(), [
    '09:00-16:50 counted 470',
    '16:50-17:00 counted 10 out_of_order',
  ]);
  assert.deepEqual(
    (await entries()).map(each => each.outDistanceM),
    [null, 0],
  );
});

test('one from after the end that a manager gave leaves its clock-out to ask for the rest', async () => {
  const {live, edit, sendSwitch, queued, deliver, record, rows} = await setUp();
  const first = await live('in', '09:00');
  server.clock.set(at('14:00'));
  await edit(first, {clockOut: at('12:00')});
  await ok(sendSwitch(first.id, {...queued('13:00'), clientId: 'late'}));
  await deliver('out', '13:55', {entry: 'late'});

  assert.deepEqual(await record(), ['09:00-12:00 counted 180 out_of_order']);
  assert.equal((await rows('corrections'))[0].proposedOut, at('13:55'));
});

test('a whole shift that arrives after a deactivation keeps its Switch and its clock-out', async () => {
  const {manager, employee, sendSwitch, queued, deliver, record} =
    await setUp();
  server.clock.set(at('09:12'));
  await ok(manager.patch(`/people/${employee.id}`, {active: false}));
  const first = await deliver('in', '09:00');
  const second = await ok(sendSwitch(first.id, queued('09:04')));
  await deliver('out', '09:10', {entry: second.clientId});

  assert.deepEqual(await record(), [
    '09:00-09:04 counted 4',
    '09:04-09:10 counted 6',
  ]);
});

for (const order of [
  'out switch in',
  'out in switch',
  'switch out in',
  'switch in out',
  'in out switch',
]) {
  test(`a shift whose punches arrive as "${order}" ends up whole`, async () => {
    const {sendSwitch, queued, deliver, jobs, entries} = await setUp();
    server.clock.set(at('17:00'));
    const send = {
      in: () => deliver('in', '08:59:40', {clientId: 'in'}),
      switch: () =>
        ok(sendSwitch('in', {...queued('12:00'), clientId: 'switch'})),
      out: () => deliver('out', '16:59:40', {entry: 'switch'}),
    };
    for (const kind of order.split(' ')) await send[kind]();

    assert.deepEqual(
      (await entries()).map(each => [
        each.standing,
        each.workedMin,
        each.jobId,
        each.firstClockIn,
      ]),
      [
        ['counted', 180, jobs.server.id, null],
        ['counted', 300, jobs.host.id, at('08:59:40')],
      ],
    );
  });
}
