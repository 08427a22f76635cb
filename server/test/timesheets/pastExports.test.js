import assert from 'node:assert/strict';
import {test} from 'node:test';
import {ok, refused} from '../support/index.js';
import {WEEK, at, csvRows, day, newTeam, times, useServer} from './support.js';

const server = useServer();
const TOTALS = {...WEEK, layout: 'totals'};

async function setUp() {
  const team = await newTeam(server);
  const {manager} = team;
  const exports = async () => (await ok(manager.get('/exports'))).exports;
  return {
    ...team,
    exports,
    async exportNow(search = WEEK) {
      server.clock.advance(1000);
      await csvRows(manager, search);
      return (await exports())[0];
    },
    unpaid: async () => (await exports()).map(each => each.unpaid),
    since: ({id}) => ok(manager.get(`/exports/${id}`)),
    settle: ({id, asOf}) => ok(manager.post(`/exports/${id}/settle`, {asOf})),
  };
}

const minutesOf = ({changes}) =>
  changes.map(each => [each.workDate, each.regularMin, each.overtimeMin]);

test('a late punch shows under the export that lacks it, with the overtime that it causes', async () => {
  const {add, punch, exportNow, since, settle, unpaid} = await setUp();
  for (const i of [1, 2, 3, 4, 5]) await add(day(i), '09:00-17:00');
  const made = await exportNow();
  await exportNow(TOTALS);
  assert.deepEqual(await unpaid(), [0]);

  await punch(null, times(day(0), '09:00-11:00'));
  await add(day(7), '09:00-17:00');
  const seen = await since(made);
  assert.deepEqual(minutesOf(seen), [
    [day(0), 120, 0],
    [day(5), -120, 120],
  ]);
  assert.deepEqual(await unpaid(), [2]);
  await settle(seen);
  assert.deepEqual(await unpaid(), [0]);
});

test('marking changes as paid leaves one that came after the manager looked', async () => {
  const {add, edit, exportNow, since, settle} = await setUp();
  const made = await exportNow();
  const entry = await add(day(0), '09:00-11:00');
  const seen = await since(made);
  await ok(edit(entry, {clockOut: at(day(0), '11:30')}));

  const {changes} = await settle(seen);
  assert.deepEqual(
    changes.map(each => [each.workedMin, Boolean(each.settledAt)]),
    [
      [120, true],
      [30, false],
    ],
  );
});

test('an entry moved out of an exported range is taken back, until it returns', async () => {
  const {add, edit, exportNow, since} = await setUp();
  const entry = await add(day(6), '09:00-11:00');
  const made = await exportNow();

  await ok(edit(entry, times(day(7), '09:00-11:00')));
  assert.deepEqual(minutesOf(await since(made)), [[day(6), -120, 0]]);
  await ok(edit(entry, times(day(6), '09:00-11:00')));
  assert.deepEqual(minutesOf(await since(made)), []);
});

test('a wider export neither hides a late change nor shows it twice', async () => {
  const {add, exportNow, since, unpaid} = await setUp();
  const week = await exportNow();
  await add(day(0), '09:00-11:00');
  const year = await exportNow({from: '2026-01-01', to: day(13)});
  await add(day(1), '09:00-11:00');

  assert.deepEqual(await unpaid(), [1, 1]);
  assert.equal((await since(week)).changes[0].alsoIn, year.id);
});

test('exporting the same dates again replaces the first export, and shows the difference', async () => {
  const {add, employee, exportNow, since, unpaid} = await setUp();
  const first = await exportNow();
  await add(day(0), '09:00-11:00');
  await exportNow({...WEEK, userId: employee.id});
  assert.deepEqual(await unpaid(), [0, 1]);

  const second = await exportNow();
  const replaced = await since(first);
  assert.deepEqual(await unpaid(), [0, 0, 0]);
  assert.deepEqual(
    [replaced.replacedBy, minutesOf(replaced)],
    [second.id, [[day(0), 120, 0]]],
  );
});

test('a look at a running week is replaced by the export of its whole period', async () => {
  const {add, exportNow, unpaid} = await setUp();
  await exportNow({from: day(14), to: day(20)});
  server.clock.set(at(day(21), '09:00'));
  await add(day(18), '09:00-17:00');
  await exportNow({from: day(7), to: day(20)});
  assert.deepEqual(await unpaid(), [0, 0]);
});

test('after a look at a running month, hours that weekly exports paid are not owed again', async () => {
  const {add, exportNow, unpaid} = await setUp();
  await exportNow({from: day(14), to: day(44)});
  server.clock.set(at(day(21), '18:00'));
  await add(day(18), '09:00-17:00');
  await exportNow({from: day(14), to: day(20)});
  assert.deepEqual(await unpaid(), [0, 0]);

  await add(day(19), '09:00-17:00');
  await add(day(21), '09:00-17:00');
  assert.deepEqual(await unpaid(), [1, 1]);
});

test('hours marked as paid stay in view when a later export holds them too', async () => {
  const {add, exportNow, since, settle} = await setUp();
  const month = await exportNow({from: day(14), to: day(44)});
  server.clock.set(at(day(21), '18:00'));
  await add(day(18), '09:00-17:00');
  await settle(await since(month));
  const week = await exportNow({from: day(14), to: day(20)});
  assert.equal((await since(month)).changes[0].alsoIn, week.id);
});

test('a file that isn’t handed on replaces nothing, and one that is counts as of its download', async () => {
  const {add, manager, exportNow, since, unpaid} = await setUp();
  await exportNow();
  await add(day(0), '09:00-11:00');
  const file = await manager.get('/timesheets.csv', {...WEEK, remember: false});
  assert.deepEqual(await unpaid(), [1]);

  await add(day(1), '09:00-10:00');
  const revision = Number(file.headers.get('punchwell-revision'));
  const handOn = more => manager.post('/exports', {...WEEK, revision, ...more});
  await refused(handOn({revision: revision + 2}), 'field_too_large');
  const made = await ok(handOn());
  assert.deepEqual(await ok(handOn()), made);
  assert.deepEqual(minutesOf(await since(made)), [[day(1), 60, 0]]);
  assert.deepEqual(await unpaid(), [1, 0]);
});

test('a download that the database fails does not pass for a whole file', async t => {
  const {manager, exports} = await setUp();
  await server.sql('alter table sites rename to away');
  t.after(() => server.sql('alter table away rename to sites'));

  const {status} = await manager.get('/timesheets.csv', WEEK).catch(() => ({}));
  assert.notEqual(status, 200);
  assert.deepEqual(await exports(), []);
});
