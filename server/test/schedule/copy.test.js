import assert from 'node:assert/strict';
import {test} from 'node:test';
import {wallClock} from '@punchwell/rules/calendar';
import {ok, refused, useTestServer} from '../support/index.js';
import {createTeam, june} from './support.js';

const server = useTestServer();

const WEEKS = {from: '2027-06-07', to: '2027-06-14'};
const NEXT_WEEK = {from: '2027-06-14', to: '2027-06-20'};
const on = (day, from = '09:00', to = '17:00') => ({
  start: june(day, from),
  end: june(day, to),
});
const hoursOf = (shifts, zone = 'America/New_York') =>
  shifts.map(({start, end}) =>
    [start, end].map(at => wallClock(at, zone).slice(5, 16)).join(' '),
  );
const reasonsOf = ({skipped}) => skipped.map(({reason}) => reason);
const listed = async (person, range = NEXT_WEEK) =>
  (await ok(person.get('/shifts', range))).shifts;

test('a copy keeps each shift’s details, and lists what it skips and why', async () => {
  const {manager, employee, site, schedule, addPerson, addSite} =
    await createTeam(server);
  const [leaver, depot] = [await addPerson(), await addSite({name: 'Depot'})];
  const addJob = name => ok(manager.post('/jobs', {name}));
  const [cook, porter] = [await addJob('Cook'), await addJob('Porter')];
  const kept = await ok(schedule({...on('07'), jobId: cook.id, note: 'Grill'}));
  const skips = [];
  for (const fields of [
    {...on('08'), userId: leaver.id},
    {...on('09'), siteId: depot.id},
    {...on(10), jobId: porter.id},
    on(11),
    on(12),
  ]) {
    skips.push(await ok(schedule(fields)));
  }
  await ok(schedule(on(19, '16:00', '20:00')));
  await ok(manager.patch(`/people/${leaver.id}`, {active: false}));
  await ok(manager.patch(`/sites/${depot.id}`, {retired: true}));
  await ok(manager.patch(`/jobs/${porter.id}`, {retired: true}));
  const leave = (type, date) =>
    ok(
      manager.post('/leave', {
        type,
        from: date,
        to: date,
        minutes: 480,
        userIds: [employee.id],
      }),
    );
  await leave('vacation', '2027-06-18');
  await leave('holiday', '2027-06-14');

  const copy = await ok(manager.post('/shifts/copy', WEEKS));
  const [{id, revision}] = copy.shifts;
  assert.deepEqual(copy.shifts, [
    {...kept, ...on(14), id, revision, draft: true, attendance: null},
  ]);
  assert.deepEqual(reasonsOf(copy), [
    'deactivated',
    'site_retired',
    'job_retired',
    'leave',
    'overlap',
  ]);
  assert.deepEqual(copy.skipped[3], {
    ...on(18),
    shiftId: skips[3].id,
    userId: employee.id,
    siteId: site.id,
    reason: 'leave',
  });
});

test('copying again doubles nothing, even at once or after a copy was moved or handed over', async () => {
  const {manager, schedule, addPerson} = await createTeam(server);
  for (const day of [10, 11, 12]) await ok(schedule(on(day)));
  await ok(schedule(on(19)));
  const copy = () => ok(manager.post('/shifts/copy', WEEKS));
  const made = (await Promise.all([copy(), copy()])).flatMap(
    each => each.shifts,
  );
  assert.equal(made.length, 2);

  await ok(manager.patch(`/shifts/${made[0].id}`, on(15)));
  await ok(
    manager.patch(`/shifts/${made[1].id}`, {userId: (await addPerson()).id}),
  );
  assert.deepEqual(reasonsOf(await copy()), Array(3).fill('already_there'));

  const {ids} = await ok(manager.post('/shifts/discard', NEXT_WEEK));
  assert.equal(ids.length, 2);
  assert.deepEqual(hoursOf(await listed(manager)), ['06-19T09:00 06-19T17:00']);
  assert.equal((await copy()).shifts.length, 2);
});

test('local times hold when the clocks change, overnight too', async () => {
  const {manager, schedule, addPerson} = await createTeam(server);
  const copy = (from, to) => ok(manager.post('/shifts/copy', {from, to}));
  const add = (start, end, more) => ok(schedule({start, end, ...more}));
  await add('2027-10-30T22:00-04:00', '2027-10-31T06:00-04:00');
  await add('2027-10-31T09:00-04:00', '2027-10-31T17:00-04:00');
  assert.deepEqual(hoursOf((await copy('2027-10-25', '2027-11-01')).shifts), [
    '11-06T22:00 11-07T06:00',
    '11-07T09:00 11-07T17:00',
  ]);
  assert.deepEqual(hoursOf((await copy('2027-11-01', '2027-11-08')).shifts), [
    '11-13T22:00 11-14T06:00',
    '11-14T09:00 11-14T17:00',
  ]);

  // On 12 March 2028 the hour from 02:00 doesn't exist.
  await add('2028-03-05T02:00-05:00', '2028-03-05T03:00-05:00');
  await add('2028-03-05T02:30-05:00', '2028-03-05T08:00-05:00', {
    userId: (await addPerson()).id,
  });
  const spring = await copy('2028-02-28', '2028-03-06');
  assert.deepEqual(hoursOf(spring.shifts), ['03-12T03:30 03-12T08:00']);
  assert.deepEqual(reasonsOf(spring), ['clock_change']);
});

test('a copy can be of one site or person, and can leave out what is already over', async () => {
  const {manager, employee, schedule, addPerson, addSite} =
    await createTeam(server);
  const [ana, depot] = [await addPerson(), await addSite({name: 'Depot'})];
  await ok(schedule(on('01')));
  await ok(schedule(on('03')));
  await ok(schedule({...on('04'), userId: ana.id, siteId: depot.id}));
  const copy = more =>
    manager.post('/shifts/copy', {
      from: '2027-05-31',
      to: '2027-06-07',
      ...more,
    });

  const atDepot = await ok(copy({siteId: depot.id}));
  assert.deepEqual(
    atDepot.shifts.map(({userId}) => userId),
    [ana.id],
  );
  const own = await ok(copy({userId: employee.id, skipPast: true}));
  assert.deepEqual(hoursOf(own.shifts), ['06-10T09:00 06-10T17:00']);
  assert.deepEqual(reasonsOf(own), ['past']);
  await refused(copy({to: '2027-06-02'}), 'copy_same_week');
  await refused(copy({to: '2207-06-07'}), 'date_too_far');
});

test('several days are saved together or not at all, and once', async () => {
  const {manager, employee, site, schedule} = await createTeam(server);
  const save = days =>
    manager.post('/shifts/batch', {
      shifts: days.map(day => ({
        ...on(day),
        userId: employee.id,
        siteId: site.id,
        clientId: `form ${day}`,
      })),
    });
  await ok(schedule(on(16)));
  const {details} = await refused(save([14, 15, 16]), 'shift_overlap');
  assert.equal(details.date, '2027-06-16');
  assert.equal((await listed(employee)).length, 1);

  assert.deepEqual(await ok(save([14, 15])), await ok(save([14, 15])));
  assert.equal((await listed(employee)).length, 3);
});

test('a form that is changed after a lost answer leaves only its last days', async () => {
  const {manager, employee, site} = await createTeam(server);
  for (const days of [[14, 15, 16], [15, 14], [18, 14], [19]]) {
    const shifts = days.map(day => ({
      ...on(day),
      userId: employee.id,
      siteId: site.id,
    }));
    const save = () =>
      ok(manager.post('/shifts/batch', {shifts, clientId: 'form'}));
    assert.deepEqual(await save(), await save());
    assert.deepEqual(
      (await listed(employee)).map(({start}) => start),
      shifts.map(({start}) => start).sort(),
    );
  }
});

test('a retired site’s shifts to come are moved in one go, drafts too', async () => {
  const {manager, site, schedule, addSite} = await createTeam(server);
  const depot = await addSite({name: 'Depot'});
  for (const fields of [on('08'), on(10), {...on(11), draft: true}])
    await ok(schedule(fields));
  await ok(manager.patch(`/sites/${site.id}`, {retired: true}));
  const move = (from, to) =>
    manager.post('/shifts/move', {fromSiteId: from.id, siteId: to.id});

  await ok(move(site, depot));
  const week = await listed(manager, {from: '2027-06-07', to: '2027-06-13'});
  assert.deepEqual(
    week.map(({siteId, draft}) => [siteId, draft]),
    [
      [site.id, false],
      [depot.id, false],
      [depot.id, true],
    ],
  );
  await refused(move(depot, site), 'site_retired');
});

test('an edit from a form that someone else has overtaken is refused, but not its own retry', async () => {
  const {manager, schedule} = await createTeam(server);
  const {id, start, end} = await ok(schedule(on(12)));
  const edit = changes =>
    manager.patch(`/shifts/${id}`, {...changes, was: {start, end}});
  await ok(edit(on(10)));
  await ok(edit(on(10)));
  const {details} = await refused(
    edit({end: june(12, '18:00')}),
    'changed_meanwhile',
  );
  assert.deepEqual(details.fields, ['start', 'end']);
});

test('a new time zone keeps the typed hours of the shifts that it governs', async () => {
  const {manager, employee, site, schedule} = await createTeam(server);
  const entry = {
    siteId: site.id,
    clockIn: june('08', '09:00'),
    clockOut: june('08', '17:00'),
    reason: 'Forgot',
  };
  await ok(manager.post(`/people/${employee.id}/entries`, entry));
  const thisWeek = await ok(
    schedule({start: june(13, '22:00'), end: june(14, '06:00')}),
  );
  await ok(schedule(on(14, '06:00', '14:00')));
  await ok(schedule({...on(14, '14:00', '22:00'), draft: true}));
  const moveTo = timeZone => manager.patch('/org', {timeZone});

  const {details} = await refused(moveTo('America/Halifax'), 'shifts_collide');
  assert.equal(details.date, '2027-06-14');
  assert.equal((await ok(manager.get('/org'))).timeZone, 'America/New_York');

  for (const zone of [
    'America/Denver',
    'America/Chicago',
    'America/New_York',
  ]) {
    await ok(moveTo(zone));
    assert.deepEqual(hoursOf(await listed(manager), zone), [
      '06-14T06:00 06-14T14:00',
      '06-14T14:00 06-14T22:00',
    ]);
  }
  assert.deepEqual(
    await listed(manager, {from: '2027-06-13', to: '2027-06-13'}),
    [thisWeek],
  );
});
