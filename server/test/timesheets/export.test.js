import assert from 'node:assert/strict';
import {once} from 'node:events';
import {test} from 'node:test';
import {downloadCsv} from '../../features/timesheets/download.js';
import {eventually, ok, refused} from '../support/index.js';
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

test('an entry’s row has local times and plain numbers', async () => {
  const {add, manager, employee} = await newTeam(server, {
    timeZone: 'America/New_York',
  });
  const {id} = await add(day(0), '09:00-17:00');
  const {body, headers} = await manager.get('/timesheets.csv', WEEK);

  assert.equal(headers.get('content-type'), 'text/csv; charset=utf-8');
  assert.ok(body.startsWith('\ufeffEmployee ID,Name,Date,'));
  assert.equal(
    body.split('\r\n')[1],
    `${employee.id},Sam Rivera,2026-04-13,Main Street,2026-04-13 09:00:00,2026-04-13 17:00:00,` +
      `480,480,0,0,0,8.00,8.00,0.00,0.00,Counted,Phone was flat,America/New_York,${id}`,
  );
});

test('totals are converted to hours once, and namesakes stay apart', async () => {
  const {add, addPerson, manager, employee} = await setUp();
  const namesake = await addPerson({name: employee.name});
  for (const hour of ['09', '10', '11'])
    await add(day(0), `${hour}:00-${hour}:20`);
  await add(day(6), '20:00-06:00 00:00-00:30', namesake);
  await add(day(7), '09:00-17:00');

  const figures = (await csvRows(manager, TOTALS)).map(row => [
    row['Employee ID'],
    [row['Regular hours'], row['Overtime hours'], row['Break hours']],
  ]);
  assert.deepEqual(Object.fromEntries(figures), {
    [employee.id]: ['1.00', '0.00', '0.00'],
    [namesake.id]: ['8.00', '1.50', '0.50'],
  });
});

test('names and reasons stay text in a spreadsheet', async () => {
  const {post, addPerson, manager} = await setUp();
  const formulas = ['=1+1', '+1', '-1', '@SUM(A1)'];
  const plain = ['Íñigo "Nacho" Muñoz, hijo', '王芳'];
  for (const text of [...formulas, ...plain]) {
    const shift = {
      ...times(day(0), '09:00-10:00'),
      reason: `${text}\nsecond line`,
    };
    await ok(post(shift, await addPerson({name: text})));
  }

  const rows = await csvRows(manager, WEEK);
  assert.deepEqual(
    rows.map(row => [row.Name, row['Reason for last edit']]).sort(),
    [...formulas.map(text => `'${text}`), ...plain]
      .map(text => [text, `${text}\nsecond line`])
      .sort(),
  );
});

test('an employee exports their own hours, in their language, and nobody else’s', async () => {
  const {add, addPerson, employee, exports} = await setUp();
  const other = await addPerson();
  await add(day(0), '09:00-16:30');
  await add(day(0), '09:00-17:00', other);

  const rows = await csvRows(employee, TOTALS, {'accept-language': 'es-MX'});
  assert.deepEqual(
    rows.map(row => row['Horas trabajadas']),
    ['7.50'],
  );
  await refused(
    employee.get('/timesheets.csv', {...WEEK, userId: other.id}),
    'not_found',
  );
  assert.deepEqual(await exports(), []);
});

test('what is open or waiting is counted beforehand, and marked in the file', async () => {
  const {punch, manager, employee} = await setUp();
  const flagged = await punch(null, times(day(0), '09:00-17:00'), [
    'face_failed',
  ]);
  await punch(null, {...times(day(0), '10:00-17:00'), standing: 'held'});
  await punch(null, {...times(day(1), '09:00-'), standing: 'void'});
  server.clock.set(at(day(3), '10:00'));
  await punch(null, times(day(3), '09:00-'));
  const proposedIn = at(day(0), '08:00');
  await ok(
    employee.post('/corrections', {
      entryId: flagged.id,
      proposedIn,
      note: 'Early',
    }),
  );
  await ok(employee.post('/sick-days', {date: day(2)}));
  await ok(employee.post('/sick-days', {date: day(7)}));

  assert.deepEqual(await ok(manager.get('/timesheets/outstanding', WEEK)), {
    entries: 3,
    open: 1,
    flagged: 2,
    held: 1,
    corrections: 1,
    sickDays: 1,
  });
  assert.deepEqual(
    (await csvRows(manager, WEEK)).map(row => [
      row.Status,
      row['Worked minutes'],
    ]),
    [
      ['Counted (to review)', '480'],
      ['Not counted (held)', ''],
      ['Not counted (still open)', ''],
    ],
  );
});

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

test('a download that is given up frees its connection and is not remembered', async () => {
  const {add, manager, exports} = await setUp();
  await add(day(0), '09:00-17:00');
  const body = await downloadCsv(server.ctx, manager, TOTALS, 'en');
  await once(body, 'readable');
  body.destroy();

  const waiting = `select 1 from pg_stat_activity
    where datname = current_database() and application_name = 'punchwell' and xact_start is not null`;
  await eventually(async () => assert.deepEqual(await server.sql(waiting), []));
  assert.deepEqual(await exports(), []);
});

test('a download that the database fails does not pass for a whole file', async t => {
  const {manager, exports} = await setUp();
  await server.sql('alter table sites rename to away');
  t.after(() => server.sql('alter table away rename to sites'));

  const {status} = await manager.get('/timesheets.csv', WEEK).catch(() => ({}));
  assert.notEqual(status, 200);
  assert.deepEqual(await exports(), []);
});
