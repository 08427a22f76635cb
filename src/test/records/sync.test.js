import {selectHoldsRange, selectMe, selectOffline} from '@redux/selectors';
import {rangeLoaded, recordsReceived} from '@redux/slices/records';
import {eventually, setUpWorld} from '../support/world';
import {rowsOf, shiftOn, storedValues} from './support';

const world = setUpWorld();

test('a change reaches an open phone by itself', async () => {
  const {manager, site, employee} = await world.createTeam();
  const phone = await world.startRuntime({as: employee});

  await manager.api.patch(`/sites/${site.id}`, {radiusM: 250});

  await eventually(() => expect(rowsOf(phone, 'sites')[0].radiusM).toBe(250));
});

test('a phone catches up on what it missed while offline', async () => {
  const {manager, employee} = await world.createTeam();
  const phone = await world.startRuntime({as: employee});
  await phone.goOffline();
  await world.addEntry(manager, employee, shiftOn('2027-06-07'));
  expect(selectOffline(phone.store.getState())).toBe(true);
  expect(rowsOf(phone, 'entries')).toEqual([]);

  await phone.goOnline();

  await eventually(() => expect(rowsOf(phone, 'entries')).toHaveLength(1));
});

test('an older copy of a record never replaces a newer one', async () => {
  const {manager, site} = await world.createTeam();
  await manager.api.patch(`/sites/${site.id}`, {name: 'Harbour'});
  const phone = await world.startRuntime({as: manager});

  phone.store.dispatch(recordsReceived({sites: [site]}));

  expect(rowsOf(phone, 'sites')[0].name).toBe('Harbour');
});

test('the records are there after a restart with no connection', async () => {
  const {manager, employee} = await world.createTeam();
  await world.addEntry(manager, employee, shiftOn('2027-06-07'));
  const phone = await world.startRuntime({as: employee});
  await phone.goOffline();
  const {records} = phone.store.getState();

  await phone.restart();

  expect(phone.store.getState().records).toEqual(records);
});

test('the records are saved as the app goes to the background', async () => {
  const {manager, site, employee} = await world.createTeam();
  const phone = await world.startRuntime({as: employee});
  await manager.api.patch(`/sites/${site.id}`, {name: 'Harbour'});
  await phone.services.sync.now();

  await phone.set({background: true});
  await new Promise(setImmediate);

  expect(JSON.stringify(phone.disk)).toContain('Harbour');
});

test('an entry that moves to another date is stored once', async () => {
  const {manager, employee} = await world.createTeam();
  const entry = await world.addEntry(manager, employee, shiftOn('2027-06-07'));
  const phone = await world.startRuntime({as: employee});
  await phone.services.cache.flush();

  const moved = {...shiftOn('2027-06-08'), reason: 'Wrong day'};
  await manager.api.patch(`/entries/${entry.id}`, moved);
  await phone.services.sync.now();
  await phone.services.cache.flush();

  const stored = await storedValues(phone, 'records/entries/');
  expect(stored.flatMap(text => JSON.parse(text))).toMatchObject([
    {workDate: '2027-06-08'},
  ]);
});

test('a damaged copy on the phone is replaced from the server', async () => {
  const {manager, employee} = await world.createTeam();
  await world.addEntry(manager, employee, shiftOn('2027-06-07'));
  const phone = await world.startRuntime({as: employee});
  await phone.services.cache.flush();
  await phone.device.storage.setItem('records/entries/2027-06-07', '[{"id');

  await phone.restart();

  await eventually(() => expect(rowsOf(phone, 'entries')).toHaveLength(1));
});

test("a manager's phone lets go of old settled entries, and keeps an open one", async () => {
  const {manager, employee} = await world.createTeam();
  await world.addEntry(manager, employee, shiftOn('2027-06-07'));
  const open = await world.clockIn(employee);
  const phone = await world.startRuntime({as: manager});
  await phone.goOffline();

  await world.advance({days: 80});
  await phone.restart();

  const thatDay = {from: '2027-06-07', to: '2027-06-07'};
  expect(rowsOf(phone, 'entries').map(({id}) => id)).toEqual([open.id]);
  expect(selectHoldsRange(phone.store.getState(), thatDay)).toBe(false);
});

test("a manager's phone keeps their own hours, and an old week that they opened", async () => {
  const {manager, site, employee} = await world.createTeam();
  const own = await world.addEntry(manager, manager, {
    ...shiftOn('2027-06-07'),
    siteId: site.id,
  });
  const seen = await world.addEntry(manager, employee, shiftOn('2027-01-05'));
  const phone = await world.startRuntime({as: manager});
  const range = {from: '2027-01-04', to: '2027-01-10'};
  phone.store.dispatch(rangeLoaded({range, rows: {entries: [seen]}}));
  await phone.goOffline();

  for (const days of [80, 30, 30]) {
    await world.advance({days});
    await phone.restart();
  }

  const holds = dates => selectHoldsRange(phone.store.getState(), dates);
  const summer = {from: '2027-06-01', to: '2027-09-30'};
  expect(
    rowsOf(phone, 'entries')
      .map(({id}) => id)
      .sort(),
  ).toEqual([own.id, seen.id].sort());
  expect(holds(range)).toBe(true);
  expect(holds({...summer, userId: manager.id})).toBe(true);
  expect(holds({...summer, userId: employee.id})).toBe(false);
  expect(
    holds({from: '2027-03-01', to: '2027-03-07', userId: manager.id}),
  ).toBe(false);
  expect(phone.store.getState().records.ranges).toHaveLength(3);
});

test("a demoted manager's phone drops the team's records", async () => {
  const {manager, employee} = await world.createTeam();
  const deputy = await world.addPerson(manager, {role: 'manager'});
  await world.addEntry(manager, employee, shiftOn('2027-06-07'));
  const phone = await world.startRuntime({as: deputy});
  await phone.services.cache.flush();
  expect(JSON.stringify(phone.disk)).toContain(employee.email);

  await manager.api.patch(`/people/${deputy.id}`, {role: 'employee'});

  await eventually(() =>
    expect(selectMe(phone.store.getState()).role).toBe('employee'),
  );
  await phone.services.cache.flush();
  expect(rowsOf(phone, 'entries')).toEqual([]);
  expect(JSON.stringify(phone.disk)).not.toContain(employee.email);
});
