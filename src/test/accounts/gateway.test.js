import {serverApi} from '@redux/serverApi';
import {press, see} from '../kit/steps';
import {setUpWorld} from '../support';
import {openTimesheets} from '../timesheets/support';

const world = setUpWorld();

const answer =
  (body, type, status = 200) =>
  () =>
    new Response(body, {status, headers: {'Content-Type': type}});

const LOGIN_PAGE = answer('<h1>Log in</h1>', 'text/html');

const GATEWAYS = [
  ['login page', LOGIN_PAGE],
  ['own JSON', answer('{"ok": true}', 'application/json')],
  ['picture', answer('blocked', 'image/jpeg')],
  ['empty answer', answer(null, 'text/plain', 204)],
  [
    'own refusal',
    answer('{"code": "Unauthorized", "details": {}}', 'application/json', 401),
  ],
];

test('a gateway’s page with status 200 is not shared as the CSV', async () => {
  const phone = await openTimesheets(world, await world.createOrg());
  await press('Export hours');
  phone.intercept(({path}, send) =>
    path.endsWith('.csv') ? LOGIN_PAGE() : send(),
  );
  await press('Export CSV');
  await see(/^No connection/);
  expect(phone.shared).toEqual([]);
});

test.each(GATEWAYS)(
  'a gateway’s %s is no data copy, photo, save or sync',
  async (_, gateway) => {
    const {employee} = await world.createTeam();
    const phone = await world.startRuntime({as: employee});
    const {store, services} = phone;
    const call = (name, input) =>
      store.dispatch(serverApi.endpoints[name].initiate(input)).unwrap();
    await services.sync.now();
    const {users} = store.getState().records;
    const failure = {code: expect.stringMatching(/^(offline|server_error)$/)};
    phone.intercept(gateway);

    await expect(services.privacy.download()).rejects.toMatchObject(failure);
    await expect(call('referencePhoto', 'now')).rejects.toMatchObject(failure);
    await expect(call('updateMe', {reminderLeadMin: 15})).rejects.toMatchObject(
      failure,
    );
    await services.sync.now();

    const {connection, records, session} = store.getState();
    expect(connection.syncError).toMatchObject(failure);
    expect([phone.shared, records.users, session.userId]).toEqual([
      [],
      users,
      employee.id,
    ]);
  },
);

test('a data copy that was cut short on its way is not shared', async () => {
  const {employee} = await world.createTeam();
  const phone = await world.startRuntime({as: employee});
  phone.intercept(async (call, send) => {
    const whole = await send();
    return new Response((await whole.text()).slice(0, -20), whole);
  });
  await expect(phone.services.privacy.download()).rejects.toMatchObject({
    code: 'offline',
  });
  expect(phone.shared).toEqual([]);
});
