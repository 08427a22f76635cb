import {screen} from '@testing-library/react-native';
import {setUpWorld, useFakeTimers} from '../support';
import {gone, hear, later, punch, see, tap} from './support';

const world = setUpWorld();
beforeEach(() => void useFakeTimers());

test('Switch shows once there is a second job, and the timer and the last shift cover every part', async () => {
  const {manager, employee} = await world.createTeam({
    employee: {faceCheck: false},
  });
  const give = name => manager.api.post('/jobs', {name, giveTo: [employee.id]});
  await give('Server');
  const phone = await world.renderApp({as: employee});
  await punch('Clock In');
  await see('Start Break');
  expect(screen.queryByText('Switch')).toBeNull();

  await give('Host');
  await later(world, phone, {hours: 3});
  await punch('Switch');
  await see('You’re on site.');
  await tap('Switch now');
  await hear('Switched to Host\u00a0· Riverside');

  await later(world, phone, {hours: 2});
  await screen.findByRole('timer', {name: '5 h'});
  await see('Since 9:00 AM');
  await punch('Start Break');
  await gone('Switch');
  await punch('Clock Out');
  await see('Clocked out at 2:00 PM · 5 h worked');
  await see('9:00 AM – 2:00 PM · 5 h');
});
