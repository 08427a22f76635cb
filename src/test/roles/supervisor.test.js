import {screen} from '@testing-library/react-native';
import {eventually, setUpWorld} from '../support';
import {at} from '../support/time';
import {
  createStaff,
  gone,
  offered,
  press,
  see,
  shift,
  tabNames,
} from './support';

const world = setUpWorld();

const MONDAY = shift(7, '09:00', '17:00');

const askSickDay = ({api}) =>
  api.post('/sick-days', {date: '2027-06-08', note: 'Migraine'});

test('a supervisor opens on their own clock, and sees who is in at their sites alone', async () => {
  const {supervisor, employee, outsider} = await createStaff(world);
  await world.clockIn(employee);
  await world.clockIn(outsider);
  await world.renderApp({as: supervisor});
  await press('Clock In');
  await see('Clock Out');
  expect(tabNames()).toEqual([
    'Home',
    'Dashboard',
    'Timesheets',
    'Schedule',
    'Settings',
  ]);

  await press('Dashboard', 'tab');
  await see('Sam Rivera');
  await gone(/Omar|Hilltop|By site/);

  await press('Settings', 'tab');
  await see('My timesheet');
  await gone(/Organisation settings|Deletion requests|My clock/);
});

test('a supervisor reviews the employees of their sites, and not themselves or an equal', async () => {
  const {manager, supervisor, employee, outsider, site} =
    await createStaff(world);
  const equal = await world.addPerson(manager, {
    name: 'Ines Roy',
    role: 'supervisor',
    siteIds: [site.id],
  });
  const [{id}] = await Promise.all(
    [employee, supervisor, equal, outsider].map(askSickDay),
  );
  await world.renderApp({as: supervisor});
  await press('Timesheets, 1 waiting', 'tab');
  await press(/^Review/, 'radio');
  await see(/Migraine/);
  await press('Approve');
  await eventually(async () =>
    expect(await world.store.get('leave', {id})).toMatchObject({
      status: 'approved',
      decidedBy: supervisor.id,
    }),
  );

  await press('Hours', 'radio');
  await press(/Elena Marsh/);
  await press(/Sick day$/);
  await see(/Migraine/);
  expect(offered('Approve', /^Withdraw/)).toEqual([/^Withdraw/]);
});

test.each([
  ['employee', ['Edit', /Void/]],
  ['supervisor', [/correction/]],
  ['manager', []],
])(
  'on the entry of the %s at their site, a supervisor is offered %s',
  async (whose, buttons) => {
    const staff = await createStaff(world);
    const {manager, site} = staff;
    await manager.api.patch(`/people/${manager.id}`, {siteIds: [site.id]});
    await world.addEntry(manager, staff[whose], {...MONDAY, siteId: site.id});
    await world.renderApp({as: staff.supervisor});
    await press('Timesheets', 'tab');
    await press(new RegExp(staff[whose].name));
    await press(/9:00\sAM – 5:00\sPM/);
    await see(/Forgot to clock in/);
    expect(offered('Edit', /Void/, /correction/)).toEqual(buttons);
  },
);

test('a supervisor schedules employees, and only reads their own shifts', async () => {
  const {manager, supervisor, employee, site} = await createStaff(world);
  await manager.api.post('/shifts', {
    userId: supervisor.id,
    siteId: site.id,
    start: at(10, '09:00'),
    end: at(10, '17:00'),
  });
  await world.renderApp({as: supervisor});
  await press('Schedule', 'tab');
  await screen.findByLabelText(/^Elena Marsh, Thursday/);
  expect(offered(/^Elena Marsh, Thursday/, /Add a shift for Elena/)).toEqual(
    [],
  );

  await press('Add a shift');
  await press(/^Person:/);
  expect(screen.getAllByRole('radio')).toHaveLength(1);
  await press('Sam Rivera', 'radio');
  await press('Save');
  await eventually(async () =>
    expect(await world.store.count('shifts', {userId: employee.id})).toBe(1),
  );
});

test('open screens about someone close when they leave the supervisor’s sites', async () => {
  const {manager, supervisor, employee, otherSite} = await createStaff(world);
  await world.addEntry(manager, employee, MONDAY);
  await world.renderApp({as: supervisor});
  await press('Timesheets', 'tab');
  await press(/Sam Rivera/);
  await press(/9:00\sAM – 5:00\sPM/);
  await press('Edit');

  await manager.api.patch(`/people/${employee.id}`, {siteIds: [otherSite.id]});
  await see('No longer at your sites');
  await press('Close');
  await see('Elena Marsh');
  await gone(/Sam Rivera/);
});

test('a supervisor with no site is told why they see nobody', async () => {
  const manager = await world.createOrg();
  const supervisor = await world.addPerson(manager, {role: 'supervisor'});
  await world.renderApp({as: supervisor});
  for (const tab of ['Dashboard', 'Schedule']) {
    await press(tab, 'tab');
    await see(/so there is nobody to show/);
    await gone(/Get set up|Add a/);
  }
});
