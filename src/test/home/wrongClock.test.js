import {MINUTE_MS} from '@punchwell/rules/calendar';
import {screen} from '@testing-library/react-native';
import {eventually, setUpWorld, useFakeTimers} from '../support';
import {ASK, later, see, takeSelfie, tap} from './support';

const world = setUpWorld();
beforeEach(() => void useFakeTimers());

const timerReads = name => screen.findByRole('timer', {name});

async function openOnWrongClock(minutesFast, options) {
  const phone = await world.renderApp(options);
  phone.device.clock.now = () =>
    Date.parse(world.now()) + minutesFast * MINUTE_MS;
  await phone.restart();
  return phone;
}

test('a slow phone invents no earlier try, and its timer is right, also once offline', async () => {
  const {employee} = await world.createTeam();
  const phone = await openOnWrongClock(-7, {as: employee});
  await takeSelfie();
  await see('Clocked in at 9:00 AM');
  expect(screen.queryByText(/first tried/)).toBeNull();

  await later(world, phone, {minutes: 2, seconds: 10});
  await timerReads('2 min');
  await phone.goOffline();
  await later(world, phone, {minutes: 1});
  await timerReads('3 min');
});

test('a slow phone asks the manager for the time that it really was', async () => {
  const {employee} = await world.createTeam();
  await openOnWrongClock(-7, {as: employee, controls: {position: 'weak'}});
  await world.advance({seconds: 5});
  await tap('Clock In');
  await tap(ASK);
  await see(/9:00 AM/);
  expect(screen.queryByText(/8:53/)).toBeNull();
});

test('a manager’s fast phone adds nothing to anyone’s time', async () => {
  const {manager, employee} = await world.createTeam();
  await world.clockIn(employee);
  await world.advance({hours: 1, minutes: 5, seconds: 10});
  await openOnWrongClock(20, {as: manager});
  await see(/1 h 5 min/);
});

test('offline, a fast phone times its shift from zero, and the server sees the wrong clock', async () => {
  const {employee} = await world.createTeam();
  const phone = await openOnWrongClock(20, {as: employee});
  await screen.findByRole('button', {name: 'Clock In'});
  await phone.goOffline();
  await takeSelfie();
  await see(/Clocked in at 9:20 AM/);
  await later(world, phone, {minutes: 30});
  await timerReads('30 min');

  await phone.goOnline();
  await eventually(async () => {
    const entry = await world.store.get('entries', {userId: employee.id});
    expect(entry.openFlags).toContain('clock_skew');
  });
});
