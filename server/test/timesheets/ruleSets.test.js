import assert from 'node:assert/strict';
import {test} from 'node:test';
import {auditSteps} from '@punchwell/rules/audit';
import {rulesOn} from '@punchwell/rules/payRules';
import {minutesByCode} from '../../../rules/test/support/ruleSetCases.js';
import {ok, refused} from '../support/index.js';
import {NOW, WEEK, at, csvRows, day, newTeam, useServer} from './support.js';

const server = useServer();
const MONTH = {from: day(-7), to: day(27)};
const reason = 'Set up wrongly';

test('a Texas builder’s first answer takes back the overtime of four 10-hour days, and a second waits for next week', async () => {
  const {manager, employee, add, list, read} = await newTeam(server);
  for (const i of [0, 1, 2, 3, 7, 8, 9, 10]) await add(day(i), '06:00-16:00');
  const hours = async () => minutesByCode(await list(MONTH));
  const renamed = await ok(manager.patch('/org', {name: 'Lone Star Homes'}));
  assert.equal(renamed.rulesConfirmedAt, null);
  assert.deepEqual(await hours(), {regular: 3840, overtime: 960});

  const answer = {ruleSet: 'us'};
  const {from, people} = await ok(manager.post('/org/preview', answer));
  assert.deepEqual(
    [from, people[0].userId, people[0].hours],
    [
      null,
      employee.id,
      [
        {code: 'regular', minutes: 960},
        {code: 'overtime', minutes: -960},
      ],
    ],
  );
  assert.equal((await ok(manager.patch('/org', answer))).rulesConfirmedAt, NOW);
  assert.deepEqual(await hours(), {regular: 4800});
  const step = auditSteps((await read((await list())[0])).audit).at(-1);
  assert.deepEqual(
    [step.reason, step.changes.hours.to],
    ['Pay rules confirmed', [{code: 'regular', minutes: 600}]],
  );

  const moved = await ok(manager.patch('/org', {ruleSet: 'us-ca'}));
  assert.deepEqual(
    [20, 21].map(i => rulesOn(moved, day(i)).ruleSet),
    ['us', 'us-ca'],
  );
  assert.deepEqual(await hours(), {regular: 4800});
});

test('backdating the paid-break limit leaves every newer rule where it was', async () => {
  const {manager, add, list} = await newTeam(server);
  for (const i of [0, 7]) await add(day(i), '08:00-18:15 12:00-12:15');
  await ok(
    manager.patch('/org', {overtimeDailyHours: 9, fromWeek: day(7), reason}),
  );
  await ok(manager.patch('/org', {weekStartDay: 3}));

  const org = await ok(
    manager.patch('/org', {paidBreakMaxMin: 20, fromWeek: day(0), reason}),
  );
  assert.deepEqual(
    [0, 7, 21]
      .map(i => rulesOn(org, day(i)))
      .map(rules => [
        rules.paidBreakMaxMin,
        rules.overtimeDailyHours,
        rules.weekStartDay,
      ]),
    [
      [20, 8, 1],
      [20, 9, 1],
      [20, 9, 3],
    ],
  );
  assert.deepEqual(
    (await list(MONTH)).map(each => each.overtimeMin),
    [135, 75],
  );
});

test('a person’s own set starts next week, and can be backdated apart from whether they are hourly', async () => {
  const {manager, employee, add, list} = await newTeam(server);
  await add(day(0), '06:00-20:00');
  await add(day(7), '06:00-20:00');
  const path = `/people/${employee.id}`;
  await ok(manager.patch(path, {ruleSet: 'us-ca', hourly: false}));
  assert.deepEqual(minutesByCode(await list(MONTH)), {
    regular: 960,
    overtime: 720,
  });

  const change = {ruleSet: 'us-ca', fromWeek: day(7), reason};
  const {people} = await ok(manager.post(`${path}/rules/preview`, change));
  assert.deepEqual(people[0].hours, [
    {code: 'overtime', minutes: -120},
    {code: 'double', minutes: 120},
  ]);
  const person = await ok(manager.put(`${path}/rules`, change));
  assert.deepEqual(person.pastRules, [
    {hourly: true, mealWaiver: false, ruleSet: null, until: day(6)},
    {hourly: true, mealWaiver: false, ruleSet: 'us-ca', until: day(20)},
  ]);
  assert.deepEqual(minutesByCode(await list(MONTH)), {
    regular: 960,
    overtime: 600,
    double: 120,
  });
});

test('shortening a Sunday night takes away overtime late in the next week', async () => {
  const {add, edit, overtime} = await newTeam(server, {ruleSet: 'us'});
  const night = await add(day(6), '19:00-07:00');
  for (const i of [9, 10, 11]) await add(day(i), '07:00-19:00');
  assert.deepEqual(await overtime(MONTH), [0, 0, 0, 180]);
  await ok(edit(night, {clockOut: at(day(7), '05:00')}));
  assert.deepEqual(await overtime(MONTH), [0, 0, 0, 60]);
});

test('a rolling day is read back to the last day off, however far that is', async () => {
  const {add} = await newTeam(server, {ruleSet: 'us-nv'});
  await add(day(-8), '18:00-19:00');
  for (let i = -7; i < 14; i += 1) {
    await add(day(i), '06:00-07:00');
    await add(day(i), '18:00-19:00');
  }
  const [why] = (await add(day(14), '06:00-14:00')).overtimeReasons;
  assert.deepEqual([why.minutes, why.since], [60, at(day(13), '18:00')]);
});

test('bad or contradicting rules are refused with their cause, and change nothing', async () => {
  const {manager, employee, add} = await newTeam(server, {
    doubleDailyHours: 10,
  });
  await add(day(0), '09:00-17:00');
  const before = await ok(
    manager.patch('/org', {doubleDailyHours: null, dayStartsAt: ' 4:00'}),
  );
  assert.deepEqual([before.doubleDailyHours, before.dayStartsAt], [0, '04:00']);
  for (const [body, code] of [
    [{ruleSet: 'us-tx'}, 'field_not_allowed'],
    [{overtimeDailyHours: 0.001, ruleSet: 'standard'}, 'limit_too_short'],
    [{overtimeWeeklyHours: 6}, 'daily_over_weekly'],
    [{doubleDailyHours: 8}, 'double_before_overtime'],
    [
      {overtimeDailyHours: 11, fromWeek: day(0), reason},
      'double_before_overtime',
    ],
    [{dayStartsAt: '24:30'}, 'field_not_time'],
    [{fortnightFrom: '2026-02-30'}, 'field_not_date'],
  ]) {
    const {details} = await refused(manager.patch('/org', body), code);
    assert.equal(details.field, Object.keys(body)[0]);
    await refused(manager.post('/org/preview', body), code);
  }
  await refused(
    manager.patch(`/people/${employee.id}`, {ruleSet: 'uk'}),
    'field_not_allowed',
  );
  assert.deepEqual(await ok(manager.get('/org')), before);
});

test('both CSV layouts gain double time at their end, once anyone’s rules have it', async () => {
  const {manager, employee, add} = await newTeam(server);
  await add(day(0), '06:00-19:30');
  const rows = () =>
    Promise.all(
      ['entries', 'totals'].map(
        async layout => (await csvRows(manager, {...WEEK, layout}))[0],
      ),
    );
  const before = await rows();
  const change = {ruleSet: 'ca-bc', fromWeek: day(0), reason};
  await ok(manager.put(`/people/${employee.id}/rules`, change));
  assert.deepEqual(
    (await rows()).map(Object.entries),
    before.map(row => [
      ...Object.entries(row),
      ['Double time minutes (part of overtime)', '90'],
      ['Double time hours (part of overtime)', '1.50'],
    ]),
  );
});
