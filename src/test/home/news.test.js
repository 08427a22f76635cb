import {screen} from '@testing-library/react-native';
import {setUpWorld, useFakeTimers} from '../support';
import {at, gone, later, punch, see, takeSelfie, tap} from './support';

const world = setUpWorld();
beforeEach(() => void useFakeTimers());

async function workFor(time, controls) {
  const team = await world.createTeam();
  const entry = await world.clockIn(team.employee);
  await world.advance(time);
  const phone = await world.renderApp({as: team.employee, controls});
  return {...team, entry, phone};
}

test('a clock-out away from the site gets the offer, which stays closed once dismissed', async () => {
  const {phone} = await workFor({hours: 8}, {position: 'away'});
  await tap('Clock Out');
  await see('Your 5:00 PM clock-out was made away from the site.');
  await tap('Dismiss: Did you leave earlier?');
  await gone('Did you leave earlier?');

  await phone.restart();
  await see('9:00 AM – 5:00 PM · 8 h');
  expect(screen.queryByText('Did you leave earlier?')).toBeNull();
});

test('notices of one kind come one at a time, newest first', async () => {
  const {employee, phone} = await workFor({hours: 2}, {position: 'away'});
  const awayAt = time => `Your ${time} clock-out was made away from the site.`;
  await tap('Clock Out');
  await see(awayAt('11:00 AM'));
  await later(world, phone, {hours: 1});
  await world.clockIn(employee);
  await later(world, phone, {hours: 2});
  await punch('Clock Out');
  await see(awayAt('2:00 PM'));
  expect(screen.queryByText(awayAt('11:00 AM'))).toBeNull();

  await tap('Dismiss: Did you leave earlier?');
  await see(awayAt('11:00 AM'));
});

test('a very long break gets the offer for a day', async () => {
  const {phone} = await workFor({hours: 3});
  await tap('Start Break');
  await see('On break');
  await later(world, phone, {hours: 2});
  await punch('End Break');
  await see('A break of 2 h was recorded.');

  await punch('Clock Out');
  await see('Clocked out');
  await later(world, phone, {hours: 25});
  await gone('Were you back earlier?');
});

test('a queued selfie that failed is told until a manager has reviewed it', async () => {
  const {manager, employee} = await world.createTeam();
  const phone = await world.renderApp({
    as: employee,
    controls: {camera: 'other'},
  });
  await see('Clocked out');
  await phone.goOffline();
  await takeSelfie();
  await see('Clocked in');
  await phone.goOnline();
  await see('A face check didn’t pass');
  await see('Clocked in');

  const {id} = await world.store.get('entries', {userId: employee.id});
  await manager.api.post('/entries/accept', {ids: [id]});
  await gone('A face check didn’t pass');
});

test('a queued shift that collided runs on, and is said to wait for the manager', async () => {
  const {manager, employee} = await world.createTeam();
  const phone = await world.renderApp({as: employee});
  await see('Clocked out');
  await phone.goOffline();
  await takeSelfie();
  await see('Clocked in');
  await world.advance({hours: 4});
  await world.addEntry(manager, employee, {
    clockIn: at(9, '08:00'),
    clockOut: at(9, '12:00'),
  });

  await phone.goOnline();
  await see('A shift is waiting for your manager');
  await see('Clocked in');
  await see('Counts once your manager approves');
  await tap('See the shift');
  await gone('A shift is waiting for your manager');
});

test('a rejected request is told with the manager’s reason', async () => {
  const {manager, employee} = await world.createTeam();
  const {id} = await employee.api.post('/corrections', {
    clientId: 'asked-at-the-door',
    proposedIn: at(9, '08:30'),
    queued: true,
  });
  await world.renderApp({as: employee});
  await see('Start time requested: Today, 8:30 AM');

  await manager.api.patch(`/corrections/${id}`, {
    status: 'rejected',
    reason: 'We opened at nine',
  });
  await see('Your request was rejected');
  await see('“We opened at nine”');
});
