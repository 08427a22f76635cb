import {screen} from '@testing-library/react-native';
import {setUpWorld} from '../support';
import {
  at,
  createTeam,
  deliverShift,
  openReview,
  pick,
  press,
  see,
  shift,
} from './support';

const world = setUpWorld();

const stored = (table, {id}) => world.store.get(table, {id});

async function seeWarning(...texts) {
  for (const text of texts) await see(text);
  expect(screen.queryByRole('checkbox')).toBeNull();
}

test('a request a year off shows its year, and takes a second tap', async () => {
  const {manager, employee} = await createTeam(world);
  const day = await employee.api.post('/sick-days', {date: '2026-06-09'});
  await openReview(world, manager);
  await seeWarning(/Tue 9 Jun 2026/, 'Check the date');

  await press('Approve');
  await see('Approve this request?');
  expect(await stored('leave', day)).toMatchObject({status: 'pending'});
  await press('Approve anyway');
  await see('Nothing to review');
  expect(await stored('leave', day)).toMatchObject({status: 'approved'});
});

test('a ticked correction whose entry is then voided is decided by itself', async () => {
  const {manager, employee} = await createTeam(world);
  const entry = await world.addEntry(
    manager,
    employee,
    shift(7, '09:00', '17:00'),
  );
  await employee.api.post('/corrections', {
    entryId: entry.id,
    proposedIn: at(7, '08:40'),
    note: 'Early',
  });
  await openReview(world, manager);
  await press(/Sam Rivera/, 'checkbox');

  await manager.api.patch(`/entries/${entry.id}`, {
    standing: 'void',
    reason: 'Duplicate',
  });
  await seeWarning('Voided since this was sent');
  expect(screen.queryByText('Accept 1')).toBeNull();

  await press('Approve');
  await press('Approve anyway');
  await see('Nothing to review');
  expect(await stored('entries', entry)).toMatchObject({workedMin: 500});
});

test('a sick day warns of an open shift, and shows an earlier rejection', async () => {
  const {manager, employee} = await createTeam(world);
  const ask = () => employee.api.post('/sick-days', {date: '2027-06-09'});
  const {id} = await ask();
  await manager.api.patch(`/sick-days/${id}`, {
    status: 'rejected',
    reason: 'Bring a note',
  });
  await ask();
  await world.clockIn(employee);
  await openReview(world, manager);

  await seeWarning('Still clocked in', 'Rejected before', '“Bring a note”');
});

test.each([
  ['is still running', null],
  ['ran on to a clock-out next morning', at(9, '08:00')],
])(
  'setting a clock-out asks for the end of a break that %s',
  async (_, clockOut) => {
    const {manager, employee} = await createTeam(world);
    const entry = await world.addEntry(manager, employee, {
      clockIn: at(8, '09:00'),
      breaks: [{start: at(8, '12:00'), end: clockOut}],
      clockOut,
    });
    await openReview(world, manager);
    await press('Set clock-out');
    await pick('Clock-out time', '17:00');
    await press('Save');
    await see(/A break was never ended/);

    await pick('Break 1 end', '12:30');
    await press('Save');
    await see('Nothing to review');
    expect(await stored('entries', entry)).toMatchObject({workedMin: 450});
  },
);

test('someone said to be still working is back in Review 192 hours later', async () => {
  const team = await createTeam(world);
  await deliverShift(world, team, {clockIn: at(8, '09:00')});
  const phone = await openReview(world, team.manager);
  await press('Still working');
  await see('Nothing to review');

  await world.advance({hours: 192});
  await phone.restart();
  expect(
    await screen.findByRole('tab', {name: 'Timesheets, 1 waiting'}),
  ).toBeOnTheScreen();
});

test('a crew’s week with no signal is one item for each person, apart from what is graver', async () => {
  const team = await createTeam(world);
  const {manager, site} = team;
  const ana = await world.addPerson(manager, {
    name: 'Ana Núñez',
    siteIds: [site.id],
    faceCheck: false,
  });
  for (const employee of [team.employee, ana]) {
    for (const day of [1, 2, 3, 4, 5]) {
      await deliverShift(world, {employee, site}, shift(day, '09:00', '17:00'));
    }
  }
  const forgotten = await deliverShift(world, team, {
    clockIn: at(7, '09:00'),
    clockOut: at(8, '09:00'),
  });
  await openReview(world, manager);
  await see('Routine (2)');
  await see('Flagged entries (1)');
  await press('Ana Núñez');
  await see('Thu 3 Jun');

  await press('Select all: Routine');
  await press('Accept 2');
  await screen.findByRole('tab', {name: 'Timesheets, 1 waiting'});
  expect(
    await world.store.list('entries', {orgId: site.orgId, inReview: true}),
  ).toMatchObject([{id: forgotten.id}]);
});

test('one person’s entries with the same flag share a card that names it', async () => {
  const {manager, employee, site} = await createTeam(world);
  const away = {employee, site: {...site, lat: site.lat + 0.01}};
  for (const day of [1, 2, 3]) {
    await deliverShift(world, away, shift(day, '09:00', '17:00'));
  }
  await openReview(world, manager);
  await see('Flagged entries (1)');
  await see('Punched off site');

  await press(/^3 shifts/);
  await see(/1.1\skm from the centre/);
  await press('Accept 3 shifts');
  expect(await screen.findByText('Go to Payroll')).toBeOnTheScreen();
});
