import {HOUR_MS, addMs} from '@punchwell/rules/calendar';
import {LIMITS} from '@punchwell/rules/limits';
import {selectCurrentEntry} from '@redux/punchSelectors';
import {selectPlanOf} from '@redux/scheduleSelectors';
import {selectHasSynced, selectHoldsRange} from '@redux/selectors';
import {recordsReceived} from '@redux/slices/records';
import {createRuntime} from '@services/runtime';
import {eventually, setUpWorld} from '../support/world';
import {rowsOf, shiftOn, storedValues} from './support';

const world = setUpWorld();

const NEXT_WEEK = {from: '2027-06-14', to: '2027-06-20'};

/** Schedules a person for many one-minute shifts in a row. */
const addShifts = ({id, orgId, siteIds}, from, count) =>
  world.ctx.write(orgId, w =>
    w.insertMany(
      'shifts',
      Array.from({length: count}, (_, i) => ({
        userId: id,
        siteId: siteIds[0],
        start: addMs(from, (i * HOUR_MS) / 60),
        end: addMs(from, ((i + 1) * HOUR_MS) / 60),
        note: 'n'.repeat(LIMITS.note.max),
      })),
    ),
  );

/** Lets a phone fetch this many pages, and then loses its signal for any more. */
function allowPages(phone, count) {
  let left = count;
  phone.intercept(({path}, send) =>
    path === '/sync' && left-- <= 0 ? Promise.reject(new TypeError()) : send(),
  );
}

async function promoteWhileAway({manager, site}, pages) {
  const fields = {siteIds: [site.id], faceCheck: false};
  const deputy = await world.addPerson(manager, fields);
  const phone = await world.startRuntime({as: deputy});
  await phone.set({background: true});
  await phone.services.sync.now();
  await manager.api.patch(`/people/${deputy.id}`, {role: 'manager'});
  allowPages(phone, pages);
  await phone.services.sync.now();
  return {deputy, phone};
}

test('today is usable before the team’s history has come, which goes on after a restart', async () => {
  const team = await world.createTeam();
  const open = await world.clockIn(team.employee);
  await addShifts(team.employee, '2027-06-15T00:00:00Z', 1200);
  const {deputy, phone} = await promoteWhileAway(team, 1);
  const holds = whose =>
    selectHoldsRange(phone.store.getState(), {...NEXT_WEEK, ...whose});

  await phone.restart();
  expect(selectHasSynced(phone.store.getState())).toBe(true);
  expect(rowsOf(phone, 'entries')).toEqual([open]);
  expect([holds({userId: deputy.id}), holds()]).toEqual([true, false]);

  allowPages(phone, 2);
  await phone.services.sync.now();
  expect(rowsOf(phone, 'shifts')).toHaveLength(1200);
  expect(holds()).toBe(true);
});

test('starting afresh keeps the old records on screen, and a punch made meanwhile', async () => {
  const team = await world.createTeam();
  await addShifts(team.employee, '2027-06-09T06:00:00Z', 1100);
  await addShifts(team.employee, '2027-06-15T00:00:00Z', 600);
  const {deputy, phone} = await promoteWhileAway(team, 2);
  expect(rowsOf(phone, 'users')).toMatchObject([{role: 'employee'}]);

  const entry = await world.clockIn(deputy);
  phone.store.dispatch(recordsReceived({entries: [entry]}));
  allowPages(phone, 1);
  await phone.services.sync.now();

  expect(rowsOf(phone, 'users')).toHaveLength(3);
  expect(selectCurrentEntry(phone.store.getState())).toEqual(entry);
});

test('a very full day is stored in values that Android can read back', async () => {
  const {manager, employee} = await world.createTeam();
  await addShifts(employee, '2027-06-15T00:00:00Z', 1200);
  const phone = await world.startRuntime({as: manager});
  await phone.goOffline();
  await phone.restart();

  const sizes = (await storedValues(phone, 'records/')).map(
    text => text.length,
  );
  expect(Math.max(...sizes)).toBeLessThan(200_000);
  expect(rowsOf(phone, 'shifts')).toHaveLength(1200);
});

test('a launch opens on today’s stored records, and the rest follow before any news of them', async () => {
  const {manager, employee} = await world.createTeam();
  const [cancelled] = await addShifts(employee, '2027-06-15T00:00:00Z', 5300);
  const [today] = await addShifts(employee, world.now(), 1);
  const [own] = await addShifts(
    {...employee, id: manager.id},
    '2027-06-16T00:00:00Z',
    1,
  );
  const phone = await world.startPhone({as: manager}, async ({device}) => {
    const runtime = createRuntime({device, apiUrl: world.url});
    await runtime.ready;
    return {...runtime, close: () => runtime.close()};
  });
  const holds = () => selectHoldsRange(phone.store.getState(), NEXT_WEEK);
  const ids = () => rowsOf(phone, 'shifts').map(({id}) => id);
  await phone.services.sync.now();
  await phone.close();
  await manager.api.delete(`/shifts/${cancelled.id}`);

  await phone.restart();
  expect(ids()).toEqual(expect.arrayContaining([today.id, own.id]));
  expect(ids().length).toBeLessThanOrEqual(200);
  expect(holds()).toBe(false);

  await phone.services.sync.now();
  expect(ids()).toHaveLength(5301);
  expect(ids()).not.toContain(cancelled.id);
  expect(holds()).toBe(true);

  // Closed and opened twice before the rest has been read, with no signal.
  await phone.goOffline();
  await phone.restart();
  await phone.restart();
  await phone.services.cache.restored();
  expect(ids()).toHaveLength(5301);

  await phone.device.storage.setItem('records/shifts/30', '[{"id');
  await phone.restart();
  await phone.services.cache.restored();
  expect(selectHasSynced(phone.store.getState())).toBe(false);
  await phone.goOnline();
  await phone.services.sync.now();
  expect(ids()).toHaveLength(5301);
});

test('a shift that is given to someone else is held once, and nobody else’s rows change', async () => {
  const {manager, employee, site} = await world.createTeam();
  const other = await world.addPerson(manager, {siteIds: [site.id]});
  const [shift] = await addShifts(employee, '2027-06-15T00:00:00Z', 1);
  await addShifts({...employee, id: manager.id}, '2027-06-16T00:00:00Z', 1);
  const phone = await world.startRuntime({as: manager});
  const planOf = ({id}) => selectPlanOf(phone.store.getState(), id);
  const untouched = planOf(manager);
  await phone.services.cache.flush();

  await manager.api.patch(`/shifts/${shift.id}`, {userId: other.id});
  await phone.services.sync.now();
  phone.store.dispatch(recordsReceived({shifts: [shift]}));
  expect(planOf(manager)).toBe(untouched);

  await phone.goOffline();
  await phone.restart();
  expect(planOf(employee)).toEqual([]);
  expect(planOf(other)).toMatchObject([{id: shift.id}]);
});

test('a late answer brings back nothing of someone who has left a supervisor’s site', async () => {
  const {manager, site, employee} = await world.createTeam();
  const fields = {role: 'supervisor', siteIds: [site.id]};
  const entry = await world.addEntry(manager, employee, shiftOn('2027-06-07'));
  const phone = await world.startRuntime({
    as: await world.addPerson(manager, fields),
  });
  expect(rowsOf(phone, 'entries')).toEqual([entry]);

  await manager.api.patch(`/people/${employee.id}`, {siteIds: []});
  await eventually(() => expect(rowsOf(phone, 'users')).toHaveLength(1));
  phone.store.dispatch(recordsReceived({entries: [entry]}));

  await phone.services.cache.flush();
  expect(JSON.stringify(phone.disk)).not.toContain(employee.id);
});
