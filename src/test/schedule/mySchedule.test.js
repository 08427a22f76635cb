import {screen} from '@testing-library/react-native';
import {setUpWorld} from '../support';
import {at, createTeam, openSchedule, press, see} from './support';

const world = setUpWorld();

test('an empty schedule says so, and fills while it is open', async () => {
  const {employee, schedule} = await createTeam(world);
  await openSchedule(world, employee);
  await see('No shifts scheduled.');

  await schedule({note: 'Grill'});
  await see('Grill');
  await see('8 h · Riverside');
  expect(screen.queryByText('No shifts scheduled.')).toBeNull();
});

test('shifts that aren’t over are listed by the day they start, offline too', async () => {
  const {employee, schedule} = await createTeam(world);
  await schedule({start: at(10, '22:00'), end: at(11, '06:00')});
  await schedule({start: at(10, '11:00'), end: at(10, '13:30')});
  await schedule({start: at(9, '08:00'), end: at(9, '12:00')});
  await schedule({start: at(8, '09:00'), end: at(8, '17:00')});
  const phone = await openSchedule(world, employee, {timeZone: 'Asia/Tokyo'});
  await phone.goOffline();
  await phone.restart();
  await press('Schedule', 'tab');

  await see('3 upcoming shifts');
  await see(/^13 h \d\d min to go/);
  const lines = screen
    .getAllByText(/ – |^(Wed|Thu|Now|Tomorrow)$/)
    .map(({props}) => props.children.replace(/\s/g, ' '));
  expect(lines).toEqual([
    'Wed',
    '8:00 AM – 12:00 PM',
    'Now',
    'Thu',
    '11:00 AM – 1:30 PM',
    'Tomorrow',
    '10:00 PM – 6:00 AM (+1)',
  ]);
});

test('each week adds up its shifts but those on leave, and a shift leads to a sick day on its date', async () => {
  const {manager, employee, schedule} = await createTeam(world);
  await schedule();
  await schedule({start: at(12, '09:00'), end: at(12, '13:00')});
  await manager.api.post('/leave', {
    type: 'vacation',
    from: '2027-06-12',
    userIds: [employee.id],
  });
  await schedule({start: at(13, '09:00'), end: at(13, '11:30')});
  await schedule({start: at(14, '06:00'), end: at(14, '10:00')});
  await openSchedule(world, employee);
  await see('10 h 30 min to go');
  await see('3 upcoming shifts');
  await see('Next week');

  await press(/6:00\sAM/);
  await press('Ask for a sick day');
  await press('Send request');
  await see('Sick day requested');
  expect(
    await world.store.list('leave', {userId: employee.id, type: 'sick'}),
  ).toMatchObject([{date: '2027-06-14'}]);
});

test('with notifications off, the schedule leads to the fix', async () => {
  const {employee, schedule} = await createTeam(world);
  await schedule();
  const phone = await openSchedule(world, employee, {
    controls: {notifications: 'denied'},
  });
  await see(/Notifications are off/);
  await press('Open phone settings');
  expect(phone.openedSettings).toEqual(['notifications']);
});
