import {screen, userEvent, within} from '@testing-library/react-native';
import {eventually, setUpWorld, useFakeTimers} from '../support';
import {at, gone, hear, later, punch, see, takeSelfie, tap} from './support';

const world = setUpWorld();
beforeEach(() => void useFakeTimers());

const timerReads = name => screen.findByRole('timer', {name});
const total = (label, value) =>
  eventually(() => {
    let pair = screen.getByText(label).parent;
    while (!pair.props.accessible) pair = pair.parent;
    within(pair).getByText(value);
  });

test('a shift runs from one tap to one tap, and each result is spoken', async () => {
  const {employee} = await world.createTeam();
  const phone = await world.renderApp({as: employee});
  await see('Good morning, Sam');
  await see('Clocked out');

  await takeSelfie();
  await hear('Look at the camera');
  await hear('Clocked in at 9:00');
  await see('Since 9:00 AM');
  await see(/Location is being shared/);

  await later(world, phone, {hours: 3});
  await timerReads('3 h');
  await punch('Start Break');
  await see('On break');
  await hear('Break started at 12:00');

  await later(world, phone, {minutes: 20});
  await timerReads('20 min');
  await total('Today', '3 h');
  await total('Breaks', '20 min');

  await punch('Clock Out');
  await see('Clocked out at 12:20 PM · 3 h worked');
  await see('9:00 AM – 12:20 PM · 3 h');
  await gone(/Location is being shared/);
});

test('someone exempt from the face check clocks in with no camera, and a double tap is one punch', async () => {
  const {employee} = await world.createTeam({employee: {faceCheck: false}});
  const phone = await world.renderApp({
    as: employee,
    controls: {camera: 'denied'},
  });
  await tap('Clock In');
  await userEvent.press(await screen.findByRole('button', {name: 'Clock Out'}));

  await screen.findByRole('button', {name: 'Clock Out', disabled: false});
  expect(phone.requests.filter(call => call.startsWith('POST'))).toEqual([
    'POST /entries',
  ]);
});

test('the week adds up closed shifts, the running one and their overtime', async () => {
  const {manager, employee} = await world.createTeam();
  for (const day of [4, 8]) {
    await world.addEntry(manager, employee, {
      clockIn: at(day, '08:00'),
      clockOut: at(day, '17:00'),
    });
  }
  await world.clockIn(employee);
  await world.advance({hours: 8, minutes: 30});
  await world.renderApp({as: employee});

  await total('Today', '8 h 30 min');
  await total('This week', '17 h 30 min');
  await see('This week: 1 h 30 min overtime');
});

test('a night shift keeps its hours in view after midnight', async () => {
  const {employee} = await world.createTeam();
  await world.setTime(at(9, '22:00'));
  await world.clockIn(employee);
  await world.advance({hours: 4});
  await world.renderApp({as: employee, timeZone: 'Asia/Tokyo'});

  await see('Thursday 10 June');
  await total('Since Wed', '4 h');
  await see('Since 10:00 PM');
  await gone(/Yesterday/);
  await tap('Clock Out');
  await see('Last shift · Wed 9 Jun');
});

test('the clock follows the schedule, and never offers the running shift as the next', async () => {
  const {manager, site, employee} = await world.createTeam({
    employee: {faceCheck: false},
  });
  const phone = await world.renderApp({as: employee});
  await see('Ready when you are');
  await gone(/9:00/);

  for (const day of [10, 11]) {
    await manager.api.post('/shifts', {
      userId: employee.id,
      siteId: site.id,
      start: at(day, '07:00'),
      end: at(day, '15:00'),
    });
  }
  await see('Next shift · Tomorrow');
  await see('7:00 AM – 3:00 PM · Riverside');
  await later(world, phone, {hours: 21, minutes: 35});
  await see('Shift starts in 25 min');
  await later(world, phone, {minutes: 37});
  await see('Shift began 12 min ago');

  await tap('Clock In');
  await see(/Until 3:00 PM/);
  await see('Next shift · Tomorrow');
  await later(world, phone, {hours: 7});
  await punch('Clock Out');
  await see('Last shift · Today');
  await see('Next shift · Tomorrow');
});

test('says what is missing before the first clock-in, until it is put right', async () => {
  const {manager, site, employee} = await world.createTeam({
    employee: {enrolled: false, siteIds: []},
  });
  await world.renderApp({as: employee});
  await see(/Enrol your face to clock in/);
  await see(/You have no work site yet/);

  await manager.api.patch(`/people/${employee.id}`, {
    faceCheck: false,
    siteIds: [site.id],
  });
  await gone(/Enrol your face to clock in/);
  await gone(/You have no work site yet/);
});

test('a manager who works shifts reaches the clock from Settings, and returns to it', async () => {
  const {manager, site} = await world.createTeam();
  const lead = await world.addPerson(manager, {
    role: 'manager',
    faceCheck: true,
    siteIds: [site.id],
  });
  await world.renderApp({as: lead});
  await tap('Settings', 'tab');
  await tap(/My clock/);
  await takeSelfie();
  await see('Since 9:00 AM');

  await tap('Back');
  await see('My clock');
});
