import assert from 'node:assert/strict';
import {test} from 'node:test';
import {setUpWorld} from '../support/index.js';
import {at, pick, seeFigure, shift} from './steps.js';

const world = setUpWorld();

const createTeam = () => world.createTeam({employee: {faceCheck: false}});

/** The audit rows written since the entry was added. */
const changesTo = async ({id}) =>
  (await world.store.list('auditLog', {entryId: id, version: {gt: 1}})).map(
    ({actorId, field, oldValue, newValue, reason}) => ({
      actorId,
      field,
      oldValue,
      newValue,
      reason,
    }),
  );

test('acceptance 6: two hours after forty are 120 minutes of overtime', async () => {
  await world.setTime(at(12, '09:00'));
  const {manager, employee} = await createTeam();
  for (const day of [7, 8, 9, 10, 11]) {
    await world.addEntry(manager, employee, shift(day, '09:00', '17:00'));
  }
  const phone = await world.openPhone({as: employee, timeZone: 'Asia/Tokyo'});
  await phone.tap('Clock In');
  await phone.control('Clock Out').waitFor();
  await world.advance({hours: 2});
  await phone.tap('Clock Out');

  await phone.tap('Timesheet');
  await seeFigure(phone, 'Worked: 42 h');
  await seeFigure(phone, 'Overtime: 2 h');
  await phone.page.getByRole('img', {name: /Fri 8\sh, Sat 2\sh/}).waitFor();
  await phone.checkAccessibility();
  await phone.tap(/2\sh overtime/);
  await phone.see('2 h past the weekly limit of 40 h');
  await phone.see('It already had 40 h of regular time');
  await phone.checkAccessibility();

  const entries = await world.store.list(
    'entries',
    {userId: employee.id},
    {orderBy: ['clockIn']},
  );
  assert.deepEqual(
    entries.map(entry => entry.overtimeMin),
    [0, 0, 0, 0, 0, 120],
  );
});

test('acceptance 10: an approved sick day shows as approved on the timesheet', async () => {
  const {manager, employee} = await createTeam();
  const phone = await world.openPhone({as: employee});
  const managers = await world.openPhone({as: manager});

  await phone.tap('Timesheet');
  await phone.tap('Add');
  await phone.tap('Ask for a sick day');
  await phone.fill('Note (optional)', 'Fever');
  await phone.tap('Send request');
  await phone.control(/Sick day.*Waiting/).waitFor();

  await managers.tap('Timesheets, 1 waiting');
  await managers.tap('Review, 1 waiting');
  await managers.see('Fever');
  await managers.tap('Approve');
  await managers.see('Nothing to review');

  await phone.control(/Sick day.*Approved/).waitFor();
  await seeFigure(phone, 'Sick days: 1');
  await seeFigure(phone, 'Worked: 0 min');
});

test('acceptance 11: an edit is refused without a reason, and audited with one', async () => {
  const {manager, employee} = await createTeam();
  const entry = await world.addEntry(
    manager,
    employee,
    shift(7, '09:00:41', '16:00'),
  );
  const phone = await world.openPhone({as: manager, timeZone: 'Europe/Berlin'});
  await phone.tap('Timesheets');
  await seeFigure(phone, 'Team total: 6 h 59 min');
  await phone.checkAccessibility();
  await phone.tap(/Sam Rivera/);
  await phone.tap(/9:00\sAM/);
  await phone.tap('Edit');
  await pick(phone, 'Clock-out time', '16:30');

  await phone.tap('Save');
  await phone.see('Give a reason.');
  await phone.checkAccessibility();
  assert.deepEqual(await changesTo(entry), []);

  await phone.fill('Reason', 'Stayed to lock up');
  await phone.tap('Save');
  await seeFigure(phone, 'Clock out: from 4:00 PM to 4:30 PM');
  assert.deepEqual(await changesTo(entry), [
    {
      actorId: manager.id,
      field: 'clockOut',
      oldValue: at(7, '16:00'),
      newValue: at(7, '16:30'),
      reason: 'Stayed to lock up',
    },
  ]);
});

test('a correction goes from the request, through the review list, into the history', async () => {
  const {manager, employee} = await createTeam();
  const entry = await world.addEntry(
    manager,
    employee,
    shift(8, '09:20:15', '15:00:30'),
  );
  const phone = await world.openPhone({as: employee});
  const managers = await world.openPhone({as: manager});

  await phone.tap('Timesheet');
  await phone.tap(/9:20\sAM.*Riverside/);
  await phone.tap('Ask for a correction');
  await pick(phone, 'Clock-in time', '09:00');
  await phone.fill('Note for your manager', 'I unloaded the van first');
  await phone.tap('Send request');
  await phone.control('Withdraw request').waitFor();

  await managers.tap('Timesheets, 1 waiting');
  await managers.tap('Review, 1 waiting');
  await seeFigure(managers, 'Clock in: recorded 9:20 AM, proposed 9:00 AM');
  await seeFigure(managers, 'Worked: recorded 5 h 40 min, proposed 6 h');
  await managers.see('I unloaded the van first');
  await managers.checkAccessibility();
  await managers.tap('Approve');
  await managers.see('Nothing to review');

  await phone.see('Corrected on request');
  await phone.see('Maya Okafor · 9 Jun 2027');
  await seeFigure(phone, 'Clock in: from 9:20:15 AM to 9:00 AM');
  assert.deepEqual(await changesTo(entry), [
    {
      actorId: manager.id,
      field: 'clockIn',
      oldValue: at(8, '09:20:15'),
      newValue: at(8, '09:00'),
      reason: 'Request approved',
    },
  ]);
});
