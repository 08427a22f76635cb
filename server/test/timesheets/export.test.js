import assert from 'node:assert/strict';
import {test} from 'node:test';
import {ok, refused} from '../support/index.js';
import {WEEK, at, csvRows, day, newTeam, times, useServer} from './support.js';

const server = useServer();
const TOTALS = {...WEEK, layout: 'totals'};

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
  const {add, addPerson, manager, employee} = await newTeam(server);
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
  const {post, addPerson, manager} = await newTeam(server);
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
  const {add, addPerson, employee} = await newTeam(server);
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
});

test('what is open or waiting is counted beforehand, and marked in the file', async () => {
  const {punch, manager, employee} = await newTeam(server);
  const flagged = await punch(null, times(day(0), '09:00-17:00'), [
    'face_failed',
  ]);
  await punch(null, {...times(day(0), '10:00-17:00'), standing: 'held'}, [
    'overlap',
  ]);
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
    leave: 1,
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

test('a waiting request is counted on its entry’s date, wherever that moves', async () => {
  const {add, edit, manager, employee} = await newTeam(server);
  const entry = await add(day(-1), '23:30-06:00');
  const asked = {entryId: entry.id, proposedOut: at(day(0), '07:00')};
  await ok(employee.post('/corrections', {...asked, note: 'Stayed on'}));
  const waiting = async () =>
    (await ok(manager.get('/timesheets/outstanding', WEEK))).corrections;

  await ok(edit(entry, {clockIn: at(day(0), '00:30')}));
  assert.equal(await waiting(), 1);
  const zone = {timeZone: 'America/Los_Angeles', fromWeek: day(-7)};
  await ok(manager.patch('/org', {...zone, reason: 'Set up wrongly'}));
  assert.equal(await waiting(), 0);
});
