import {screen} from '@testing-library/react-native';
import {setUpWorld} from '../support';
import {
  at,
  createTeam,
  deliverShift,
  fill,
  gone,
  openReview,
  openTimesheets,
  pick,
  press,
  see,
  seeLabel,
  shift,
} from './support';

const world = setUpWorld();

const rowsOf = (table, {id}) =>
  world.store.list(table, {userId: id}, {orderBy: ['revision']});
const badge = name => screen.findByRole('tab', {name});

const askForClockIn = ({employee, site}, proposedIn) =>
  employee.api.post('/corrections', {
    queued: true,
    at: world.now(),
    proposedIn,
    siteId: site.id,
    refusal: 'face_locked',
  });

test('several are accepted at once, and a request that is refused says why without holding up the rest', async () => {
  const team = await createTeam(world);
  const {manager, employee} = team;
  for (const day of [1, 2]) {
    await deliverShift(world, team, shift(day, '09:00', '17:00'));
    await employee.api.post('/leave', {
      type: 'unpaid',
      from: `2027-06-0${day + 2}`,
    });
  }
  await world.addEntry(manager, employee, shift(3, '09:00', '10:00'));
  await openReview(world, manager);
  await badge('Timesheets, 3 waiting');

  await press('Select all: Leave');
  await press(/Sam Rivera, 2 shifts/, 'checkbox');
  await press('Accept 3');

  await see(/worked on 3 Jun/);
  await badge('Timesheets, 1 waiting');
  expect(await rowsOf('leave', employee)).toMatchObject([
    {date: '2027-06-03', status: 'pending'},
    {date: '2027-06-04', status: 'approved'},
  ]);
  expect(
    await world.store.count('entries', {userId: employee.id, inReview: true}),
  ).toBe(0);
});

test('an entry that changes after it was ticked loses its tick', async () => {
  const team = await createTeam(world);
  const entry = await deliverShift(world, team, {clockIn: at(9, '07:00')});
  await openReview(world, team.manager);
  await press(/Sam Rivera/, 'checkbox');
  await see('Accept 1');

  await world.clockOut(team.employee, entry);
  await gone('Accept 1');
  expect(screen.getByRole('checkbox')).not.toBeChecked();
});

test('a flagged entry with a request is one item, side by side, and its flags outlast a rejection', async () => {
  const team = await createTeam(world);
  const {manager, employee} = team;
  const entry = await deliverShift(world, team, {
    clockIn: at(7, '09:00'),
    clockOut: at(8, '09:05'),
  });
  await employee.api.post('/corrections', {
    entryId: entry.id,
    proposedOut: at(7, '17:00'),
    note: 'Forgot',
  });
  await openReview(world, manager);

  await badge('Timesheets, 1 waiting');
  await seeLabel('Clock out: recorded 9:05 AM (+1), proposed 5:00 PM');
  await seeLabel('Worked: recorded 24 h 5 min, proposed 8 h');
  await see('Over 16 hours');
  expect(screen.queryByLabelText(/^Clock in: recorded/)).toBeNull();

  await press('Reject');
  await fill('Reason (optional)', 'You left at six');
  await press('Reject request');
  await see('Flagged entries (1)');
  await press('Accept');
  await see('Nothing to review');
  expect(await rowsOf('corrections', employee)).toMatchObject([
    {status: 'rejected', reason: 'You left at six'},
  ]);
  expect(await rowsOf('entries', employee)).toMatchObject([
    {workedMin: 1445, inReview: false},
  ]);
});

test('a request decided twice keeps its first answer, and says so', async () => {
  const {manager, employee} = await createTeam(world);
  const {id} = await employee.api.post('/sick-days', {date: '2027-06-08'});
  const phone = await openReview(world, manager);
  phone.intercept(async ({method}, send) => {
    if (method === 'PATCH') {
      await manager.api.patch(`/sick-days/${id}`, {status: 'rejected'});
    }
    return send();
  });

  await press('Approve');
  await see('This request has already been decided.');
  await see('Nothing to review');
  expect(await rowsOf('leave', employee)).toMatchObject([{status: 'rejected'}]);
});

test('a missed clock-in moves the start of the shift that followed it', async () => {
  const team = await createTeam(world);
  await world.addEntry(team.manager, team.employee, shift(8, '09:00', '13:00'));
  await askForClockIn(team, at(8, '08:45'));
  await openReview(world, team.manager);
  await see('The clock-in was stopped by the face check.');
  await seeLabel('Clock in: recorded 9:00 AM, proposed 8:45 AM');

  await press('Approve');
  await see('Nothing to review');
  expect(await rowsOf('entries', team.employee)).toMatchObject([
    {workedMin: 255},
  ]);
});

test('a missed clock-in that no punch followed asks when the shift ended', async () => {
  const team = await createTeam(world);
  await askForClockIn(team, at(7, '08:45:30'));
  await openReview(world, team.manager);
  await see('No clock-out');
  await press('Approve');
  await press('Add the shift');
  await see(/give the time that it ended/);

  await pick('Clock-out time', '12:00');
  await press('Add the shift');
  await see('Nothing to review');
  expect(await rowsOf('entries', team.employee)).toMatchObject([
    shift(7, '08:45:30', '12:00'),
  ]);
});

test('a held entry can be counted as soon as nothing is in its way', async () => {
  const team = await createTeam(world);
  const {manager, employee} = team;
  const typed = await world.addEntry(
    manager,
    employee,
    shift(7, '09:00', '13:00'),
  );
  const {id} = await deliverShift(world, team, shift(7, '09:05', '13:05'));
  await openReview(world, manager);
  await see('Overlaps another entry');

  await manager.api.patch(`/entries/${typed.id}`, {
    standing: 'void',
    reason: 'The punches arrived',
  });
  await press('Count it');
  await see('Nothing to review');
  expect(await world.store.get('entries', {id})).toMatchObject({
    standing: 'counted',
    workedMin: 240,
  });
});

test('the filter narrows the totals and the review list to one person', async () => {
  const {manager, employee, site} = await createTeam(world);
  const ana = await world.addPerson(manager, {
    name: 'Ana Núñez',
    siteIds: [site.id],
  });
  await world.addEntry(manager, employee, shift(7, '09:00', '13:00'));
  await world.addEntry(manager, ana, shift(7, '09:00', '18:00'));
  await employee.api.post('/sick-days', {date: '2027-06-08'});
  await openTimesheets(world, manager);
  await seeLabel('Team total: 13 h');

  await press('Filter by person');
  await press('Ana Núñez', 'radio');
  await seeLabel('Worked: 9 h');
  await gone('Sam Rivera');
  await press('Review', 'radio');
  await see('Nothing to review');
  await press('Ana Núñez. Show everyone');
  await see('Leave (1)');
});

test('an approved sick day is cancelled with a reason', async () => {
  const {manager, employee} = await createTeam(world);
  const {id} = await employee.api.post('/sick-days', {date: '2027-06-08'});
  await manager.api.patch(`/sick-days/${id}`, {status: 'approved'});
  await openTimesheets(world, manager);
  await press(/1 sick day/);
  await press(/Approved/);
  await press('Cancel leave');
  await fill('Reason', 'Came in after all');
  await press('Cancel it');

  await see('Cancelled');
  await see(/It had been approved on 9 Jun 2027/);
  expect(await rowsOf('leave', employee)).toMatchObject([
    {status: 'rejected', reason: 'Came in after all'},
  ]);
});
