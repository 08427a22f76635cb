import assert from 'node:assert/strict';
import {test} from 'node:test';
import {ok} from '../support/index.js';
import {csvRows} from '../timesheets/support.js';
import {at, byCode, day, newPayroll, times, useServer} from './support.js';

const server = useServer();

const FORTNIGHT = {from: day(0), to: day(13)};

/** A team that pays every two weeks, with 6 hours on the first day. */
async function setUp() {
  const team = await newPayroll(server, {payEvery: 'two_weeks'});
  return {
    ...team,
    entry: await team.add(day(0), '09:00-15:00'),
    download: query => csvRows(team.manager, query),
    owed: async () => byCode((await team.period(day(14))).totals),
  };
}

test('a missed shift stays owed when someone downloads its dates again', async () => {
  const {add, close, download, owed} = await setUp();
  await ok(close(day(0)));
  await add(day(3), '09:00-17:00');
  await download(FORTNIGHT);
  assert.deepEqual(await owed(), {regular: 480});
});

test('hours added between a look at last week and payroll are paid once', async () => {
  const {add, close, download, owed} = await setUp();
  await download({from: day(7), to: day(13)});
  await add(day(8), '09:00-11:00');
  assert.deepEqual(byCode((await ok(close(day(0)))).totals), {regular: 480});
  assert.deepEqual(await owed(), {});
});

test('a month’s download hides no later change', async () => {
  const {entry, edit, close, download, period} = await setUp();
  const closed = await ok(close(day(0)));
  await download({from: day(0), to: day(30)});
  await ok(edit(entry, {clockOut: at(day(0), '17:00')}));
  const {totals} = await period(day(14));
  assert.deepEqual(totals, [
    {
      userId: entry.userId,
      code: 'regular',
      jobId: null,
      minutes: 120,
      adjustmentMin: 120,
    },
  ]);
  assert.deepEqual(await period(day(0)), closed);
});

test('a change that is undone leaves nothing', async () => {
  const {entry, edit, close, download, period} = await setUp();
  await ok(close(day(0)));
  const before = await period(day(14));
  await ok(edit(entry, {clockOut: at(day(0), '17:00')}));
  await download(FORTNIGHT);
  await ok(edit(entry, {clockOut: entry.clockOut}));
  assert.deepEqual(await period(day(14)), before);
  assert.deepEqual([before.totals, before.adjustments], [[], []]);
});

test('a person’s year for an audit puts no warning on payroll', async () => {
  const {employee, close, download} = await setUp();
  await download({from: day(-300), to: day(60), userId: employee.id});
  const {totals, warningCount} = await ok(close(day(0), {}));
  assert.deepEqual([byCode(totals), warningCount], [{regular: 360}, 0]);
});

test('a download stores nothing, so no number of them slows the list of periods', async t => {
  const {download, spans} = await setUp();
  const writes = ['insert', 'append', 'upsert', 'transaction'].map(name =>
    t.mock.method(server.store, name),
  );
  await download(FORTNIGHT);
  assert.deepEqual(
    writes.flatMap(({mock}) => mock.calls),
    [],
  );
  assert.equal((await spans()).length, 2);
});

test('a late punch is an adjustment with its knock-on overtime, each with its cause', async () => {
  const {add, punch, close, period, employee} = await newPayroll(server);
  const week = [];
  for (const i of [1, 2, 3, 4, 5]) week.push(await add(day(i), '09:00-17:00'));
  await add(day(7), '09:00-10:00');
  await ok(close(day(0)));
  const late = await punch(null, times(day(0), '09:00-11:00'));

  const open = await period(day(7));
  assert.deepEqual(byCode(open.totals), {regular: 60, overtime: 120});
  assert.deepEqual(byCode(open.totals, 'adjustmentMin'), {overtime: 120});
  assert.deepEqual(
    open.adjustments.map(({date, hours, causes: [why]}) => [
      date,
      byCode(hours),
      why.cause,
      why.entryId,
      why.actorName,
    ]),
    [
      [day(0), {regular: 120}, 'punch', late.id, employee.name],
      [day(5), {regular: -120, overtime: 120}, 'knock_on', week[4].id, null],
    ],
  );

  assert.deepEqual((await ok(close(day(7)))).adjustments, open.adjustments);
  assert.deepEqual((await period(day(14))).totals, []);
});

test('added, edited, voided and restated hours say who changed them and why', async () => {
  const {add, edit, close, period, manager} = await newPayroll(server);
  const edited = await add(day(1), '09:00-12:00');
  const voided = await add(day(2), '09:00-12:00');
  await add(day(3), '09:00-12:00 10:00-10:15');
  await ok(close(day(0)));
  await add(day(0), '09:00-10:00');
  await ok(edit(edited, {clockOut: at(day(1), '12:30')}));
  await ok(edit(voided, {standing: 'void', reason: 'Wrong person'}));
  await ok(
    manager.patch('/org', {
      paidBreakMaxMin: 20,
      fromWeek: day(0),
      reason: 'Rests are paid',
    }),
  );

  const {adjustments, totals, negativeTotals} = await period(day(7));
  assert.deepEqual(
    adjustments.map(({hours, causes: [why]}) => [
      hours[0].minutes,
      why.cause,
      why.reason,
      why.actorName,
    ]),
    [
      [60, 'added', 'Phone was flat', manager.name],
      [30, 'edit', 'Checked the rota', manager.name],
      [-180, 'voided', 'Wrong person', manager.name],
      [15, 'rules', 'Rests are paid', manager.name],
    ],
  );
  assert.deepEqual(byCode(totals), {regular: -75});
  assert.deepEqual(negativeTotals, totals);
  assert.deepEqual((await ok(close(day(7)))).negativeTotals, totals);
});

test('a paid entry that moves beyond the next period is taken back, and paid there', async () => {
  const {add, edit, close, period} = await newPayroll(server);
  const entry = await add(day(0), '09:00-12:00');
  await ok(close(day(0)));
  await ok(edit(entry, times(day(15), '09:00-12:00')));
  assert.deepEqual(byCode((await period(day(14))).totals), {regular: 180});
  assert.deepEqual(byCode((await ok(close(day(7)))).totals), {regular: -180});
  assert.deepEqual(byCode((await ok(close(day(14)))).totals), {regular: 180});
});

test('the rest of a period that was closed early is paid with the next', async () => {
  const {add, close, period, spans} = await newPayroll(server, {
    payFrom: day(14),
  });
  await add(day(14), '09:00-12:00');
  await ok(close(day(14)));
  server.clock.set(at(day(18), '12:00'));
  await add(day(17), '09:00-11:00');
  assert.deepEqual(await spans(), [
    [day(14), day(20), 'closed'],
    [day(21), day(27), 'open'],
  ]);
  const {totals, blockedBy} = await period(day(21));
  assert.deepEqual(byCode(totals, 'adjustmentMin'), {regular: 120});
  assert.equal(blockedBy, 'period_not_begun');
});
