import {selectSession} from '@redux/selectors';
import {eventually, setUpWorld, useFakeTimers} from '../support/world';

const world = setUpWorld();

const sessionOf = phone => selectSession(phone.store.getState());

test('signing out leaves no token and no records, on the phone or the server', async () => {
  const {employee} = await world.createTeam();
  const phone = await world.startRuntime({as: employee});
  await phone.services.cache.flush();
  const {token} = await phone.device.keychain.read();

  await phone.services.session.signOut();

  expect(JSON.stringify(phone.disk)).not.toContain(employee.name);
  expect(await phone.device.keychain.read()).toBeNull();
  await eventually(async () => {
    const headers = {authorization: `Bearer ${token}`};
    expect((await fetch(`${world.url}/me`, {headers})).status).toBe(401);
  });
});

test('signing out with no signal ends the session on reconnecting, after a restart and under the next person', async () => {
  const {employee, manager} = await world.createTeam();
  const phone = await world.startRuntime({as: employee});
  await phone.goOffline();
  await phone.services.session.signOut();
  await phone.restart();
  expect(sessionOf(phone).userId).toBeNull();
  await phone.services.session.signIn({user: manager, token: manager.token});
  await employee.api.get('/me');

  await phone.goOnline();
  await eventually(() =>
    expect(JSON.stringify(phone.disk)).not.toContain(employee.token),
  );
  await expect(employee.api.get('/me')).rejects.toMatchObject({status: 401});
  expect(sessionOf(phone).userId).toBe(manager.id);
});

test('a sign-out that only a Wi-Fi portal answered is sent again', async () => {
  const {employee} = await world.createTeam();
  useFakeTimers();
  const phone = await world.startRuntime({as: employee});
  phone.intercept(() => new Response(null, {status: 204}));
  await phone.services.session.signOut();
  await jest.advanceTimersByTimeAsync(1000);
  await employee.api.get('/me');

  phone.intercept(null);
  await jest.advanceTimersByTimeAsync(30_000);
  await eventually(() =>
    expect(employee.api.get('/me')).rejects.toMatchObject({status: 401}),
  );
});

test.each([
  ['account_deactivated', {active: false}],
  ['email_changed', {email: 'moved@example.com'}],
])('an open phone learns at once of %s', async (notice, change) => {
  const {manager, employee} = await world.createTeam();
  const phone = await world.startRuntime({as: employee});

  await manager.api.patch(`/people/${employee.id}`, change);

  await eventually(() =>
    expect(sessionOf(phone)).toMatchObject({userId: null, notice}),
  );
  expect(JSON.stringify(phone.disk)).not.toContain(employee.name);
});

test("an answer that arrives after a sign-out isn't shown to the next person", async () => {
  const {manager, employee} = await world.createTeam();
  const other = await world.addPerson(manager, {name: 'Ana Duarte'});
  const phone = await world.startRuntime({as: manager});
  await phone.set({background: true});
  await manager.api.patch(`/people/${other.id}`, {name: 'Ana Prado'});
  let release;
  const held = new Promise(resolve => (release = resolve));
  phone.intercept((request, send) => send().finally(() => held));
  const lateSync = phone.services.sync.now();
  phone.intercept(null);

  await phone.services.session.signIn({user: employee, token: employee.token});
  release();
  await lateSync;
  await phone.services.sync.now();

  const {users} = phone.store.getState().records;
  expect(users[employee.id].name).toBe(employee.name);
  expect(users[other.id]).toBeUndefined();
});

test("a Wi-Fi portal's 401 page signs nobody out", async () => {
  const {employee} = await world.createTeam();
  const phone = await world.startRuntime({as: employee});
  phone.intercept(() => new Response('<h1>Log in</h1>', {status: 401}));

  await phone.services.sync.now();

  expect(phone.store.getState().connection.syncError.code).toBe('server_error');
  expect(sessionOf(phone).userId).toBe(employee.id);
});
