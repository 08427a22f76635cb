import {selectMe, selectOffline} from '@redux/selectors';
import {eventually, setUpWorld, useFakeTimers} from '../support/world';

const world = setUpWorld();

test('a phone hears of a change by socket, and keeps it across a restart offline', async () => {
  const {manager, employee} = await world.createTeam({
    employee: {enrolled: false},
  });
  const phone = await world.startRuntime({as: employee});
  const myName = () => selectMe(phone.store.getState()).name;
  expect(myName()).toBe('Sam Rivera');

  await manager.api.patch(`/people/${employee.id}`, {name: 'Sam Ortiz'});
  await eventually(() => expect(myName()).toBe('Sam Ortiz'));

  await phone.goOffline();
  await phone.restart();
  expect(selectOffline(phone.store.getState())).toBe(true);
  expect(myName()).toBe('Sam Ortiz');
});

test('a failed sync is tried again ten seconds later', async () => {
  const manager = await world.createOrg();
  useFakeTimers();
  const phone = await world.startRuntime({as: manager});
  const syncError = () => phone.store.getState().connection.syncError;

  phone.intercept(() => new Response('', {status: 502}));
  await phone.services.sync.now();
  expect(syncError().code).toBe('server_error');

  phone.intercept(null);
  await jest.advanceTimersByTimeAsync(10_000);
  await eventually(() => expect(syncError()).toBeNull());
});
