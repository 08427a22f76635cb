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
  punch,
  selfie,
  timesOf,
} from './support.js';

const server = useTestServer();

const totalOf = entries =>
  entries.reduce((sum, entry) => sum + entry.workedMin, 0);

async function deliverAll({deliver}, taps, fields) {
  let entry;
  for (const [kind, time] of Object.entries(taps)) {
    entry = await deliver(kind, time, {entry: entry?.id, ...fields});
  }
  return entry;
}

const deactivate = ({manager, employee}) =>
  ok(manager.patch(`/people/${employee.id}`, {active: false}));

test('a shift that the manager added meanwhile is held for review, and not paid twice', async () => {
  const crew = await createCrew(server);
  server.clock.set(at('20:00'));
  await crew.addEntry({clockIn: at('09:00'), clockOut: at('17:00')});
  const held = await deliverAll(crew, {in: '08:58', out: '17:10'});
  assert.deepEqual(
    [held.standing, held.clockIn, held.clockOut, held.openFlags],
    ['held', at('08:58'), at('17:10'), ['overlap', 'sent_late']],
  );
  assert.equal(totalOf(await crew.rows('entries')), 480);
});

test('an earlier shift from a second phone counts once its clock-out shows that it fits', async () => {
  const crew = await createCrew(server);
  server.clock.set(at('18:00'));
  await ok(clockIn(crew.employee));
  const open = await crew.deliver('in', '09:00');
  assert.equal(open.standing, 'held');
  const closed = await crew.deliver('out', '13:00', {entry: open.clientId});
  assert.deepEqual(
    [closed.standing, closed.workedMin, closed.flags],
    ['counted', 240, ['sent_late']],
  );
});

test('a held shift blocks no live clock-in, and one that was voided while it ran returns for review', async () => {
  const crew = await createCrew(server);
  await crew.addEntry({clockIn: at('06:00'), clockOut: at('08:00')});
  const held = await crew.deliver('in', '05:00');
  assert.equal((await ok(clockIn(crew.employee))).standing, 'counted');
  await crew.edit(held, {standing: 'void'});
  await refused(punch(crew.employee, 'out', {entry: held.id}), 'shift_ended');
  const closed = await crew.deliver('out', '05:30', {entry: held.id});
  assert.deepEqual(
    [closed.standing, closed.clockOut, closed.openFlags[0]],
    ['held', at('05:30'), 'voided_while_open'],
  );
});

test('a phone a little behind the server can start the next shift at once', async () => {
  const crew = await createCrew(server);
  await crew.addEntry({clockIn: at('06:00'), clockOut: at('09:00')});
  const next = await crew.deliver('in', '08:59:20');
  assert.deepEqual(
    [next.standing, next.clockIn, next.flags],
    ['counted', at('09:00'), ['clock_skew']],
  );
});

test('punches for an entry that the manager closed merge into one request', async () => {
  const crew = await createCrew(server);
  const entry = await ok(clockIn(crew.employee));
  server.clock.set(at('20:00'));
  await crew.edit(entry, {clockOut: at('15:00')});
  const after = await deliverAll(
    crew,
    {start: '12:00', end: '12:30', out: '17:30'},
    {entry: entry.id},
  );
  assert.deepEqual([after.clockOut, after.workedMin], [at('15:00'), 360]);

  const [request, ...others] = await crew.rows('corrections');
  assert.deepEqual(
    [
      request.status,
      request.proposedOut,
      timesOf(request.proposedBreaks),
      others,
    ],
    ['pending', at('17:30'), [[at('12:00'), at('12:30')]], []],
  );
  await ok(
    crew.manager.patch(`/corrections/${request.id}`, {status: 'approved'}),
  );
  assert.equal(totalOf(await crew.rows('entries')), 480);
});

test('punches that agree with how the manager closed the entry leave nothing to decide', async () => {
  const crew = await createCrew(server);
  const entry = await ok(clockIn(crew.employee));
  server.clock.set(at('20:00'));
  await crew.edit(entry, {
    clockOut: at('17:30'),
    breaks: [{start: at('12:00'), end: at('12:30')}],
  });
  await deliverAll(
    crew,
    {start: '12:00', end: '12:30', out: '17:30'},
    {entry: entry.id},
  );
  const requests = await crew.rows('corrections');
  assert.deepEqual(
    requests.filter(({status}) => status === 'pending'),
    [],
  );
});

test('a second phone’s break during a break is kept as a punch, and flags the entry', async () => {
  const crew = await createCrew(server);
  const {id} = await deliverAll(crew, {in: '08:50', start: '08:55'});
  const entry = await crew.deliver('start', '08:56', {entry: id});
  assert.deepEqual(
    [entry.breaks.length, entry.openFlags],
    [1, ['out_of_order']],
  );
  assert.equal((await crew.punches()).at(-1).outcome, 'not_applied');
});

test('a deactivated person delivers the shifts that they worked before, and nothing since', async () => {
  const crew = await createCrew(server);
  const {employee, queued} = crew;
  server.clock.set(at('12:00', 3));
  await deactivate(crew);
  server.clock.set(at('18:00', 3));
  const whole = {in: '09:00', start: '12:00', end: '12:30', out: '17:30'};
  const shifts = [
    await deliverAll(crew, whole, {day: 1}),
    await deliverAll(crew, whole, {day: 2}),
    await deliverAll(crew, {in: '09:00'}, {day: 3}),
  ];
  assert.deepEqual(
    shifts.map(({standing, workedMin, flags}) => [standing, workedMin, flags]),
    [
      ['counted', 480, ['sent_late']],
      ['counted', 480, ['sent_late']],
      ['counted', 180, ['account_ended', 'sent_late']],
    ],
  );
  const tooLate = {entry: shifts[2].id, ...queued('17:00', 3)};
  await refused(punch(employee, 'out', tooLate), 'account_deactivated');
  await refused(punch(employee, 'in'), 'account_deactivated');
  await refused(selfie(employee), 'account_deactivated');
});

test('a clock-out from before the deactivation that closed its entry becomes a request', async () => {
  const crew = await createCrew(server);
  const {id} = await ok(clockIn(crew.employee));
  server.clock.set(at('20:00'));
  await deactivate(crew);
  await crew.deliver('out', '17:00', {entry: id});
  assert.equal((await crew.rows('corrections'))[0].proposedOut, at('17:00'));
});

test('an entry that a manager reopened takes the position of its next clock-out', async () => {
  const crew = await createCrew(server);
  const entry = await ok(clockIn(crew.employee));
  const leave = fields =>
    ok(punch(crew.employee, 'out', {entry: entry.id, ...fields}));
  await leave(ON_SITE);
  await crew.edit(entry, {clockOut: null});

  assert.equal((await leave({clientId: 'again', ...NOWHERE})).outLat, null);
  const placed = await leave({clientId: 'again', ...AWAY});
  assert.deepEqual(
    [placed.outDistanceM, placed.openFlags],
    [800, ['outside_site']],
  );
});
