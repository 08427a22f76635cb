import assert from 'node:assert/strict';
import {test} from 'node:test';
import {parse} from 'csv-parse/sync';
import {setUpWorld} from '../support/index.js';
import {at, shift} from './steps.js';

const world = setUpWorld();

/** The named columns of the next shared file, which must open properly in Excel. */
async function sharedColumns(phone, ...names) {
  const {name, text} = await phone.sharedFile();
  assert.match(name, /\.csv$/);
  assert.match(text, /^\ufeffEmployee ID,/);
  return parse(text, {bom: true, columns: true}).map(row =>
    names.map(column => row[column]),
  );
}

test('a manager clears a fortnight and exports its totals', async () => {
  const {manager, employee} = await world.createTeam({
    employee: {name: 'José Núñez', faceCheck: false},
  });
  await world.addEntry(manager, employee, {
    clockIn: '2027-05-25T14:00:00Z',
    clockOut: '2027-05-25T23:30:00Z',
  });
  await world.addEntry(manager, employee, shift(2, '09:00', '15:00'));
  for (const date of ['2027-05-27', '2027-05-28']) {
    await employee.api.post('/leave', {type: 'sick', from: date, minutes: 480});
  }
  const phone = await world.openPhone({as: manager});
  async function chooseFortnight() {
    await phone.tap(/^Period:/);
    await phone.tap(/^Last two weeks/);
  }

  await phone.tap('Timesheets, 2 waiting');
  await phone.tap('Export hours');
  await chooseFortnight();
  await phone.see('2 leave requests wait for an answer.');
  await phone.checkAccessibility();
  await phone.tap('Review them');
  await phone.tap('Select all: Leave');
  await phone.tap('Accept 2');
  await phone.tap('Go to Payroll');
  await phone.see('No pay periods yet');
  await phone.tap('Export hours');
  await chooseFortnight();
  await phone.see('2 entries, and nothing is open or waiting.');
  await phone.tap('Export CSV');
  assert.deepEqual(
    await sharedColumns(
      phone,
      'Employee ID',
      'Name',
      'Regular hours',
      'Overtime hours',
      'Sick days',
    ),
    [[employee.id, 'José Núñez', '14.00', '1.50', '2']],
  );
});

test('an employee exports only their own entries, in the organisation’s time, after a warning', async () => {
  const {manager, employee, site} = await world.createTeam({
    employee: {faceCheck: false},
  });
  const other = await world.addPerson(manager, {
    name: 'Ana Lima',
    faceCheck: false,
    siteIds: [site.id],
  });
  await world.addEntry(manager, employee, shift(7, '09:00', '17:00'));
  await world.addEntry(manager, employee, {clockIn: at(9, '08:00')});
  await world.addEntry(manager, other, shift(7, '10:00', '12:00'));
  const phone = await world.openPhone({as: employee, timeZone: 'Asia/Kolkata'});

  await phone.tap('Timesheet');
  await phone.tap('Export hours');
  await phone.tap('Export CSV');
  await phone.see('1 entry is still open, and counts no hours.');
  await phone.tap('Export anyway');

  assert.deepEqual(
    await sharedColumns(phone, 'Name', 'Clock in', 'Clock out', 'Status'),
    [
      ['Sam Rivera', '2027-06-07 09:00:00', '2027-06-07 17:00:00', 'Counted'],
      ['Sam Rivera', '2027-06-09 08:00:00', '', 'Not counted (still open)'],
    ],
  );
});
