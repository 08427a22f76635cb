import assert from 'node:assert/strict';
import {test} from 'node:test';
import {auditSteps} from '@punchwell/rules/audit';
import {ok, refused} from '../support/index.js';
import {createPhone} from '../support/phone.js';
import {WEEK, at, day, newTeam, useServer} from './support.js';

const server = useServer();
const MONTH = {from: day(-7), to: day(27)};
const reason = 'Set up wrongly';

test('until there is an entry, new rules simply replace the old', async () => {
  const {manager, add} = await newTeam(server);
  const org = await ok(
    manager.patch('/org', {
      name: ' Café  Sol ',
      timeZone: 'america/new york',
      overtimeDailyHours: 7.5,
    }),
  );
  assert.deepEqual(
    [org.name, org.timeZone, org.pastRules],
    ['Café Sol', 'America/New_York', []],
  );
  assert.equal((await add(day(0), '09:00-17:00')).overtimeMin, 30);
});

test('new rules wait for next week, and an edit to an old week uses the old ones', async () => {
  const {manager, add, edit, overtime} = await newTeam(server);
  const old = await add(day(0), '08:00-18:00');
  const change = {overtimeDailyHours: 0};
  assert.deepEqual(await ok(manager.post('/org/preview', change)), {
    from: day(21),
    people: [],
  });
  await ok(manager.patch('/org', change));

  server.clock.set(at(day(22), '12:00'));
  await ok(edit(old, {clockOut: at(day(0), '19:00')}));
  await add(day(20), '08:00-18:00');
  await add(day(21), '08:00-18:00');
  assert.deepEqual(await overtime(MONTH), [180, 120, 0]);
});

test('an earlier week needs a reason, and changes what its preview said', async () => {
  const {manager, employee, add, read, overtime} = await newTeam(server);
  await add(day(-1), '09:00-17:15 11:00-11:15');
  const entry = await add(day(0), '09:00-17:15 11:00-11:15');
  await add(day(1), '09:00-17:00');
  await ok(manager.patch('/org', {payEvery: 'week', payFrom: day(7)}));
  const change = {paidBreakMaxMin: 20, fromWeek: day(3)};

  assert.deepEqual(await ok(manager.post('/org/preview', change)), {
    from: day(0),
    people: [
      {
        userId: employee.id,
        entries: 1,
        hours: [{code: 'overtime', minutes: 15}],
        workedMin: 15,
        overtimeMin: 15,
      },
    ],
  });
  await refused(manager.patch('/org', change), 'reason_required');
  assert.deepEqual(await overtime(MONTH), [0, 0, 0]);

  await ok(manager.patch('/org', {...change, reason}));
  assert.deepEqual(await overtime(MONTH), [0, 15, 0]);
  const step = auditSteps((await read(entry)).audit).at(-1);
  assert.deepEqual(
    [step.cause, step.reason, step.changes.workedMin],
    ['rules', reason, {from: 480, to: 495}],
  );
  const {adjustments} = await ok(manager.get(`/pay-periods/${day(7)}`));
  assert.deepEqual(
    adjustments.map(({hours}) => hours),
    [[{code: 'overtime', minutes: 15}]],
  );
});

test('restated entries reach their person’s phone', async t => {
  const {manager, employee, add} = await newTeam(server);
  await add(day(0), '09:00-17:00');
  await add(day(1), '09:00-16:30');
  const phone = createPhone(employee);
  await phone.sync();
  const live = await employee.connect();
  t.after(live.close);

  const change = {overtimeDailyHours: 7, fromWeek: day(0), reason};
  await ok(manager.patch('/org', change));
  await live.waitFor('records:changed');
  await phone.sync();
  assert.deepEqual(
    phone
      .rows('entries')
      .map(entry => entry.overtimeMin)
      .sort(),
    [30, 60],
  );
});

test('mending the time zone moves entries to their right dates', async () => {
  const {manager, add, list} = await newTeam(server);
  await add(day(0), '00:30-06:30');
  await add(day(0), '12:00-18:00');
  await ok(
    manager.patch('/org', {
      timeZone: 'America/Los_Angeles',
      fromWeek: day(0),
      reason,
    }),
  );

  assert.deepEqual(
    (await list(MONTH)).map(entry => [entry.workDate, entry.overtimeMin]),
    [
      [day(-1), 0],
      [day(0), 0],
    ],
  );
});

test('mending the time zone flags an entry that lands on a sick day, and moves requests too', async () => {
  const {manager, employee, add, read} = await newTeam(server);
  const entry = await add(day(2), '00:30-06:30');
  const sick = await ok(employee.post('/sick-days', {date: day(1)}));
  await ok(manager.patch(`/sick-days/${sick.id}`, {status: 'approved'}));
  const missed = {proposedIn: at(day(7), '00:30'), note: 'Flat'};
  await ok(employee.post('/corrections', missed));

  const timeZone = 'America/Los_Angeles';
  await ok(manager.patch('/org', {timeZone, fromWeek: day(0), reason}));
  const {workDate, openFlags} = await read(entry);
  assert.deepEqual([workDate, openFlags], [day(1), ['on_leave']]);
  const waiting = await ok(manager.get('/timesheets/outstanding', WEEK));
  assert.equal(waiting.corrections, 1);
});

test('mending the time zone flags work that lands on paid leave for part of a day, and unflags it when it moves off', async () => {
  const {manager, employee, add, read} = await newTeam(server);
  const entry = await add(day(2), '00:30-08:30');
  const leave = {type: 'vacation', partDay: true, minutes: 360};
  const userIds = [employee.id];
  await ok(
    manager.post('/leave', {...leave, userIds, from: day(1), to: day(1)}),
  );

  for (const [timeZone, flags] of [
    ['America/Los_Angeles', ['on_leave']],
    ['America/New_York', []],
  ]) {
    await ok(manager.patch('/org', {timeZone, fromWeek: day(0), reason}));
    assert.deepEqual((await read(entry)).openFlags, flags);
  }
});

test('across a moved week start, an edit in the old week reaches the new one', async () => {
  const {manager, add, edit, list, overtime} = await newTeam(server);
  for (const i of [3, 4, 5, 6, 7, 8]) await add(day(i), '09:00-17:00');
  await ok(manager.patch('/org', {weekStartDay: 4, fromWeek: day(7), reason}));
  assert.deepEqual(await overtime(MONTH), [0, 0, 0, 0, 0, 480]);

  await ok(edit((await list())[0], {clockOut: at(day(3), '10:00')}));
  assert.deepEqual(await overtime(MONTH), [0, 0, 0, 0, 0, 60]);
});

test('someone wrongly set up as not hourly can be given their overtime', async () => {
  const {manager, add, addPerson, read} = await newTeam(server);
  const person = await addPerson({hourly: false});
  const entry = await add(day(0), '08:00-18:00', person);
  const path = `/people/${person.id}/hourly`;

  await ok(manager.put(path, {hourly: true}));
  assert.equal((await read(entry)).overtimeMin, 0);
  const change = {hourly: true, fromWeek: day(0), reason};
  const {people} = await ok(manager.post(`${path}/preview`, change));
  await ok(manager.put(path, change));
  assert.deepEqual(
    [people[0].overtimeMin, (await read(entry)).overtimeMin],
    [120, 120],
  );
});

test('bad rules are refused with their cause, and change nothing', async () => {
  const {manager} = await newTeam(server);
  const before = await ok(manager.get('/org'));
  for (const [body, code] of [
    [{timeZone: 'Central'}, 'time_zone_unknown'],
    [{weekStartDay: 7}, 'field_too_large'],
    [{overtimeDailyHours: -1}, 'field_too_small'],
    [{overtimeWeeklyHours: '37,5'}, 'field_not_number'],
    [{name: '  '}, 'field_required'],
    [{paidBreakMaxMin: 20, fromWeek: day(28)}, 'week_too_late'],
  ]) {
    await refused(manager.patch('/org', body), code);
  }
  assert.deepEqual(await ok(manager.get('/org')), before);
});
