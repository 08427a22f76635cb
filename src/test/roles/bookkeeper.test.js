import {setUpWorld} from '../support';
import {deliverShift, goToDate} from '../timesheets/support';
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

const DECISIONS = [
  'Add',
  'Edit',
  'Accept',
  'Approve',
  'Reject',
  /Void|Withdraw|correction|Set clock-out/,
];

test('a bookkeeper reads an entry’s checks with no score, distance or decision', async () => {
  const {manager, bookkeeper, site} = await createStaff(world);
  const person = await world.addPerson(manager, {
    name: 'Ana Duarte',
    siteIds: [site.id],
  });
  await world.clockIn(person);
  await world.renderApp({as: bookkeeper});
  await see('Omar Haddad');
  expect(tabNames()).toEqual(['Timesheets', 'Payroll', 'Settings']);
  await gone('Review');

  await press(/Ana Duarte/);
  await see(/9:00\sAM – now/);
  expect(offered(...DECISIONS)).toEqual([]);
  await press(/9:00\sAM – now/);
  await see(/^Clocked in at/);
  await see('On site');
  await gone(/score|from the centre|erased|No position/i);
  expect(offered(...DECISIONS)).toEqual([]);
});

test('a salaried bookkeeper has no settings about shifts', async () => {
  const bookkeeper = await world.addPerson(await world.createOrg(), {
    role: 'bookkeeper',
    hourly: false,
    faceCheck: false,
  });
  await world.renderApp({as: bookkeeper});
  await press('Settings', 'tab');
  await see('Language');
  expect(offered(/Shift reminder/, /Emails/)).toEqual([]);
});

test('a bookkeeper sees what is undecided, but not a sick day’s note', async () => {
  const staff = await createStaff(world);
  await deliverShift(world, staff, shift(7, '09:00', '17:00'));
  await staff.employee.api.post('/sick-days', {
    date: '2027-06-08',
    note: 'Migraine',
  });
  await world.renderApp({as: staff.bookkeeper});
  await see('2 to review');
  await press(/Sam Rivera/);
  await press(/Sick day$/);
  await see(/^Sent /);
  await gone(/Migraine/);
  expect(offered(...DECISIONS)).toEqual([]);
});

test('a bookkeeper loads a person’s older weeks', async () => {
  const {manager, bookkeeper, outsider} = await createStaff(world);
  await world.addEntry(manager, outsider, {
    clockIn: '2027-01-12T15:00:00Z',
    clockOut: '2027-01-12T20:00:00Z',
  });
  await world.renderApp({as: bookkeeper});
  await press(/Omar Haddad/);
  await goToDate('2027-01-12');
  await see(/9:00\sAM – 2:00\sPM/);
});

test.each([
  ['bookkeeper', ['Omar Haddad', 'Sam Rivera']],
  ['supervisor', ['Sam Rivera']],
])('a %s exports %s', async (role, names) => {
  const staff = await createStaff(world);
  for (const person of [staff.employee, staff.outsider]) {
    await world.addEntry(staff.manager, person, shift(7, '09:00', '17:00'));
  }
  const phone = await world.renderApp({as: staff[role]});
  const share = jest.spyOn(phone.device.share, 'file');
  await press('Timesheets', 'tab');
  await press('Export hours');
  await press('Export CSV');
  await see('Hours exported');
  const text = Buffer.from(share.mock.calls[0][0].content).toString();
  expect(text.match(/Omar Haddad|Sam Rivera/g)).toEqual(names);
});
