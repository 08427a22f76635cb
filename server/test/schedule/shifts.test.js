import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {HOUR_MS, addMs} from '@punchwell/rules/calendar';
import {PAGE_SIZE} from '../../record/lists.js';
import {ok, refused, useTestServer} from '../support/index.js';
import {createTeam, june} from './support.js';

const server = useTestServer();

const listed = async (person, from, to, more) =>
  (await ok(person.get('/shifts', {from, to, ...more}))).shifts;

test('a shift is created, edited and deleted', async () => {
  const {manager, employee, schedule} = await createTeam(server);
  const onTheDay = () => listed(employee, '2027-06-10', '2027-06-10');
  const {status, body: shift} = await schedule();
  assert.equal(status, 201);
  assert.deepEqual(await onTheDay(), [{...shift, note: ''}]);

  const end = june(10, '18:30');
  const path = `/shifts/${shift.id}`;
  const {revision} = await ok(manager.patch(path, {end, note: ' Grill '}));
  assert.deepEqual(await onTheDay(), [
    {...shift, end, note: 'Grill', revision},
  ]);

  await ok(manager.delete(path));
  assert.deepEqual(await onTheDay(), []);
  await refused(manager.patch(path, {note: ''}), 'not_found');
});

test('times that make no shift are refused, on creating and on editing', async () => {
  const {manager, schedule} = await createTeam(server);
  const {id} = await ok(schedule());
  for (const [times, code] of [
    [{end: june(10, '06:00')}, 'shift_ends_before_start'],
    [{end: june(10, '09:00')}, 'shift_ends_before_start'],
    [{start: june(10, '18:00')}, 'shift_ends_before_start'],
    [{end: june(13, '09:01')}, 'shift_too_long'],
    [{start: '2207-06-10T09:00Z', end: '2207-06-10T17:00Z'}, 'date_too_far'],
  ]) {
    await refused(schedule(times), code);
    await refused(manager.patch(`/shifts/${id}`, times), code);
  }
});

test('an overlap is refused, naming the shift in the way in local time', async () => {
  const {manager, schedule, addPerson} = await createTeam(server);
  await ok(schedule({start: june('09', '22:00'), end: june(10, '09:30')}));
  const {message} = await refused(schedule(), 'shift_overlap');
  assert.equal(
    message,
    'This overlaps a shift that Sam Rivera already has, from 22:00 on 2027-06-09 until 09:30.',
  );

  const next = await ok(schedule({start: june(10, '09:30')}));
  const earlier = {start: june(10, '09:29')};
  await refused(manager.patch(`/shifts/${next.id}`, earlier), 'shift_overlap');

  const others = await ok(schedule({userId: (await addPerson()).id}));
  const handedOver = manager.patch(`/shifts/${others.id}`, {
    userId: next.userId,
  });
  await refused(handedOver, 'shift_overlap');
});

test('of the same shift sent several times at once, one is kept', async () => {
  const {schedule} = await createTeam(server);
  const answers = await Promise.all([schedule(), schedule(), schedule()]);
  assert.deepEqual(answers.map(({status}) => status).sort(), [201, 409, 409]);
});

test('a shift needs an active person and an open site of the organisation', async () => {
  const {manager, employee, schedule, addPerson, addSite} =
    await createTeam(server);
  const strangers = await server.createTeam();
  await refused(schedule({userId: strangers.employee.id}), 'not_found');
  await refused(schedule({siteId: strangers.site.id}), 'site_unknown');
  const closed = await addSite({retired: true});
  await refused(schedule({siteId: closed.id}), 'site_retired');

  const gone = await addPerson();
  await ok(gone.delete('/me'));
  await refused(schedule({userId: gone.id}), 'person_erased');

  const path = `/shifts/${(await ok(schedule())).id}`;
  await ok(manager.patch(`/people/${employee.id}`, {active: false}));
  await refused(manager.patch(path, {note: 'Bar'}), 'shift_person_inactive');
  await ok(manager.patch(path, {userId: manager.id}));
});

test('a shift is listed on the local day that it starts, also when the clocks change', async () => {
  const {manager, schedule} = await createTeam(server);
  const starts = [
    '2026-03-08T04:59:00.000Z',
    '2026-03-08T05:00:00.000Z',
    '2026-03-08T06:00:00-04:00',
    '2026-03-09T03:59:00.000Z',
    '2026-03-09T04:00:00.000Z',
  ];
  for (const start of starts) {
    await ok(schedule({start, end: addMs(start, 60000)}));
  }
  const shifts = await listed(manager, '2026-03-08', '2026-03-08');
  assert.deepEqual(
    shifts.map(({start}) => start),
    [starts[1], '2026-03-08T10:00:00.000Z', starts[3]],
  );
});

test('a list holds one person on request, and an employee only ever their own', async () => {
  const {manager, employee, schedule} = await createTeam(server);
  const own = await ok(schedule());
  const others = await ok(schedule({userId: manager.id}));
  const [from, to] = ['2027-06-07', '2027-06-13'];
  const userId = manager.id;
  assert.equal((await listed(manager, from, to)).length, 2);
  assert.deepEqual(await listed(manager, from, to, {userId}), [others]);
  assert.deepEqual(await listed(employee, from, to), [own]);
  await refused(employee.get('/shifts', {from, to, userId}), 'not_found');
  await refused(
    manager.get('/shifts', {from: to, to: from}),
    'range_backwards',
  );
});

test('pages hold each shift once, even between shifts that start together', async () => {
  const {org, site, manager, employee, addPerson} = await createTeam(server);
  const people = [manager, employee, await addPerson()];
  const rows = Array.from({length: PAGE_SIZE + 5}, (_, i) => {
    const start = addMs(june(10, '00:00'), Math.floor(i / 3) * HOUR_MS);
    return {
      id: randomUUID(),
      orgId: org.id,
      userId: people[i % 3].id,
      siteId: site.id,
      start,
      end: addMs(start, HOUR_MS),
      note: '',
      revision: 1,
    };
  });
  await server.store.insert('shifts', rows);

  const range = {from: '2027-06-01', to: '2027-06-30'};
  const first = await ok(manager.get('/shifts', range));
  const last = await ok(manager.get('/shifts', {...range, page: first.next}));
  const ids = shifts => shifts.map(({id}) => id).sort();
  assert.equal(last.next, null);
  assert.deepEqual(ids([...first.shifts, ...last.shifts]), ids(rows));
});
