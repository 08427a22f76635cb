import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {byCode, day, newPayroll, periodsFor} from '../periods/support.js';
import {ok} from '../support/index.js';
import {NOW, newTeam} from '../timesheets/support.js';
import {startRestorableServer} from './restorable.js';

const server = await startRestorableServer(NOW);
after(() => server.close());

const figuresOf = ({status, version, closedAt, totals}) => ({
  status,
  version,
  closedAt,
  totals,
});

test('periods closed or reopened after the backup stay so, and hours that it lost are named', async () => {
  const {manager, employee, add, close, reopen, period} =
    await newPayroll(server);
  await add(day(0), '09:00-12:00');
  await add(day(7), '09:00-11:00');
  await ok(close(day(0)));
  await server.backUp();

  await ok(reopen(day(0)));
  await add(day(1), '09:00-10:00');
  const closed = [await ok(close(day(0))), await ok(close(day(7)))];
  await ok(close(day(14)));
  await ok(reopen(day(14)));

  for (const start of [server.restore, server.restart, server.restore]) {
    await start();
    for (const each of closed) {
      assert.deepEqual(figuresOf(await period(each.from)), figuresOf(each));
    }
    const {status, superseded, adjustments} = await period(day(14));
    assert.deepEqual([status, superseded.length], ['open', 1]);
    assert.deepEqual(
      adjustments.map(({date, hours, causes}) => [
        date,
        byCode(hours),
        causes[0].cause,
      ]),
      [[day(1), {regular: -60}, 'restore']],
    );
  }

  assert.deepEqual(
    (await period(day(14))).warnings.map(({kind, date}) => [kind, date]),
    [['lost_in_restore', day(1)]],
  );
  await add(day(1), '09:00-10:00');
  const holiday = {type: 'holiday', from: day(2), minutes: 240};
  await ok(manager.post('/leave', {...holiday, userIds: [employee.id]}));
  const {totals, warningCount} = await ok(close(day(14)));
  assert.deepEqual([byCode(totals), warningCount], [{holiday: 240}, 0]);
});

test('so does the first period, when the backup had no schedule yet', async () => {
  const {manager, add} = await newTeam(server);
  const {close, period} = periodsFor(server, manager);
  await add(day(0), '09:00-12:00');
  await add(day(7), '09:00-11:00');
  await server.backUp();
  await ok(
    manager.patch('/org', {ruleSet: 'us', payEvery: 'week', payFrom: day(7)}),
  );
  const closed = await ok(close(day(7)));

  await server.restore();
  assert.deepEqual(figuresOf(await period(day(7))), figuresOf(closed));
  assert.deepEqual((await period(day(14))).totals, []);
});
