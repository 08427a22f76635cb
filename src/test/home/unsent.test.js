import {screen} from '@testing-library/react-native';
import {eventually, setUpWorld, useFakeTimers} from '../support';
import {
  ASK,
  failWith500,
  gone,
  hear,
  later,
  punch,
  see,
  takeSelfie,
  tap,
} from './support';

const world = setUpWorld();
beforeEach(() => void useFakeTimers());

async function start({clockedIn} = {}) {
  const team = await world.createTeam();
  if (clockedIn) {
    await world.clockIn(team.employee);
    await world.advance({hours: 8});
  }
  const phone = await world.renderApp({as: team.employee});
  await see(clockedIn ? 'Clocked in' : 'Clocked out');
  const mine = table => world.store.list(table, {userId: team.employee.id});
  return {...team, phone, mine};
}

describe('a punch that fails', () => {
  const FAILED = 'Your 5:00 PM clock-out didn’t go through';

  async function failClockOut() {
    const parts = await start({clockedIn: true});
    failWith500(parts.phone, /clock-out/);
    await tap('Clock Out');
    await see(FAILED);
    return parts;
  }

  test('keeps the state, and is sent with its own time when the app is next opened', async () => {
    const {phone, mine} = await failClockOut();
    await hear('clock-out didn’t go through');
    await see('Clocked in');
    expect(
      screen.queryByRole('button', {name: 'Start Break', disabled: false}),
    ).toBeNull();

    await world.advance({minutes: 10});
    phone.intercept(null);
    await phone.restart();
    await see('Clocked out');
    await eventually(async () =>
      expect((await mine('entries'))[0].clockOut).toContain('T22:00'),
    );
  });

  test('can be tried again', async () => {
    const {phone} = await failClockOut();
    phone.intercept(null);
    await tap('Try again');
    await see('Clocked out at 5:00 PM · 8 h worked');
  });

  test('is discarded only after a question', async () => {
    await failClockOut();
    await tap('Discard');
    await tap('Keep it');
    await see(FAILED);
    await tap('Discard');
    await tap('Discard it');
    await gone(FAILED);
    await see('Clocked in');
  });

  test('can go to the manager instead, if it is a clock-in', async () => {
    const {phone, mine} = await start();
    failWith500(phone, /selfie/);
    await takeSelfie();
    await see('The server isn’t working');
    await tap(ASK);
    await tap('Send request');

    await see('Waiting for your manager');
    await gone(/didn’t go through/);
    expect(await mine('corrections')).toHaveLength(1);
  });

  test('needs no choice once it turns out to have arrived', async () => {
    const {phone, mine} = await start();
    let deliver;
    phone.intercept(({path}, send) => {
      if (path !== '/entries' || deliver) return send();
      deliver = send;
      return new Response('', {status: 504});
    });
    await takeSelfie();
    await see('The server isn’t working');

    await deliver();
    await see('Clocked in');
    expect(await mine('entries')).toHaveLength(1);
  });
});

test('waiting punches are counted, listed and sent on request', async () => {
  const {phone, mine} = await start();
  await phone.goOffline();
  await see('Offline. You can still clock in and out.');
  await takeSelfie();
  await see(/Saved on this phone/);
  await see('Offline. 1 punch is waiting.');
  await later(world, phone, {hours: 2});
  await punch('Start Break');

  await tap('Offline. 2 punches are waiting.');
  await see('Wed 9 Jun, 9:00 AM');
  await see('Wed 9 Jun, 11:00 AM');
  await tap('Send now');
  await see('2 punches couldn’t be sent. They are still saved.');

  await phone.goOnline();
  await see('Nothing is waiting');
  expect(await mine('punches')).toHaveLength(2);
});

test('a deactivated person sees their unsent punches before leaving', async () => {
  const {manager, employee, phone} = await start({clockedIn: true});
  await phone.goOffline();
  await tap('Clock Out');
  await see('Offline. 1 punch is waiting.');
  await manager.api.patch(`/people/${employee.id}`, {active: false});
  failWith500(phone, /clock-out/);
  await phone.goOnline();

  await see('Your account was deactivated');
  await phone.goOffline();
  await phone.restart();
  await see('Your account was deactivated');
  await see('Wed 9 Jun, 5:00 PM');
  await screen.findByRole('button', {name: 'Send now'});
  await tap('Sign out');
  await see('Have you noted these times?');
  // The sheet covers the list, so it repeats it.
  expect(
    screen.getAllByText('Wed 9 Jun, 5:00 PM', {includeHiddenElements: true}),
  ).toHaveLength(2);
  await tap('Yes, sign out');
  await see('Sign in to Punchwell');
});

test('a deleted account’s punches are shown with no records on the phone, and then wiped', async () => {
  const {phone} = await start({clockedIn: true});
  const {storage} = phone.device;
  const keys = async pattern =>
    (await storage.getAllKeys()).filter(key => pattern.test(key));
  await phone.goOffline();
  await tap('Clock Out');
  await see('Offline. 1 punch is waiting.');
  await phone.restart();
  await storage.removeMany(await keys(/^records/));
  await phone.restart();

  phone.intercept(() =>
    Response.json({code: 'account_deleted', details: {}}, {status: 401}),
  );
  await phone.goOnline();
  await see('Your account was deleted');
  await see('Wed 9 Jun, 10:00 PM');
  await tap('Sign out');
  await tap('Yes, sign out');
  await see('Sign in to Punchwell');
  expect(await keys(/^punches/)).toEqual([]);
});
