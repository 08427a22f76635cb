import assert from 'node:assert/strict';
import {test} from 'node:test';
import {HOUR_MS, addDays, addMs} from '@punchwell/rules/calendar';
import {auditSteps} from '@punchwell/rules/audit';
import {plainBreaks} from '@punchwell/rules/entryChecks';
import {HOURS_FIELDS, withHours} from '@punchwell/rules/overtime';
import {RULE_SET_NAMES} from '@punchwell/rules/ruleSets';
import {totalsOf} from '@punchwell/rules/totals';
import fc from 'fast-check';
import {
  rulesUnder,
  shifts,
  withShuffle,
} from '../../../rules/test/support/arbitraries.js';
import {entryOf} from '../../../rules/test/support/hours.js';
import {
  RULE_SET_CASES,
  minutesByCode,
  shiftsOf,
} from '../../../rules/test/support/ruleSetCases.js';
import {WAGE_CASES} from '../../../rules/test/support/wageCases.js';
import {ok} from '../support/index.js';
import {
  NOW,
  at,
  csvRows,
  day,
  newTeam,
  sum,
  times,
  useServer,
} from './support.js';

const server = useServer();
const ALL = {from: '2025-01-01', to: '2026-12-31'};

for (const {name, rules, shifts: given} of WAGE_CASES) {
  test(name, async () => {
    const team = await newTeam(server, rules);
    for (const [date, text] of given.toReversed()) await team.add(date, text);
    assert.deepEqual(
      (await team.list(ALL)).map(e => [e.workDate, e.workedMin, e.overtimeMin]),
      given.map(([date, , ...minutes]) => [date, ...minutes]),
    );
  });
}

for (const example of RULE_SET_CASES) {
  const {name, rules, only, hours} = example;
  test(`${rules.ruleSet}: ${name}`, async () => {
    const team = await newTeam(server);
    server.clock.set('2026-08-03T12:00:00.000Z');
    await ok(team.manager.patch('/org', rules));
    for (const shift of shiftsOf(example).reverse()) await ok(team.post(shift));
    assert.deepEqual(minutesByCode(await team.list(ALL), only), hours);
  });
}

test('editing Monday moves Saturday’s overtime', async () => {
  const team = await newTeam(server);
  for (const i of [0, 1, 2, 3, 4]) await team.add(day(i), '08:00-16:00');
  await team.add(day(5), '08:00-12:00');
  const [monday] = await team.list();
  assert.deepEqual(await team.overtime(), [0, 0, 0, 0, 0, 240]);

  await ok(team.edit(monday, {clockOut: at(day(0), '13:00')}));
  assert.deepEqual(await team.overtime(), [0, 0, 0, 0, 0, 60]);
  await ok(team.edit(monday, {clockOut: at(day(0), '18:00')}));
  assert.deepEqual(await team.overtime(), [120, 0, 0, 0, 0, 240]);
  await ok(team.edit(monday, times(day(7), '08:00-18:00')));
  assert.deepEqual(await team.overtime(), [0, 0, 0, 0, 0]);
});

test('a forgotten shift is flagged from its sixteenth hour, and still once closed', async () => {
  const team = await newTeam(server);
  server.clock.set(at(day(0), '09:00'));
  const entry = await team.punch(null, times(day(0), '09:00-'));

  server.clock.set(at(day(1), '00:59'));
  assert.deepEqual((await team.read(entry)).flags, ['overran']);
  server.clock.set(at(day(1), '01:01'));
  assert.deepEqual((await team.list())[0].openFlags, ['over_16h', 'overran']);

  server.clock.set(at(day(1), '09:05'));
  const closed = await team.punch(entry, {clockOut: server.clock.now()});
  assert.deepEqual(
    [closed.openFlags, closed.workedMin],
    [['over_16h', 'overran'], 1445],
  );
});

test('a deactivation ends the shift and its break at that moment', async () => {
  const {manager, employee, punch, read} = await newTeam(server);
  const now = at(day(0), '12:20');
  server.clock.set(now);
  const open = await punch(null, times(day(0), '09:00- 12:00-'));

  await ok(manager.patch(`/people/${employee.id}`, {active: false}));
  const entry = await read(open);
  assert.deepEqual(
    [entry.clockOut, entry.breaks[0].end, entry.workedMin, entry.flags],
    [now, now, 180, ['account_ended']],
  );
});

test('the database’s own time zone moves no time and no date', async () => {
  const team = await newTeam(server);
  await team.add(day(0), '23:50-23:59');
  const [entry] = await team.list({from: day(0), to: day(0)});
  assert.deepEqual(await server.sql('show timezone'), [
    {TimeZone: 'Europe/Berlin'},
  ]);
  assert.deepEqual(
    [entry.clockIn, entry.workDate],
    ['2026-04-14T04:50:00.000Z', '2026-04-13'],
  );
});

/** Each way ends with `shift` on the record. It starts the work, and gives the step that finishes it. */
const WAYS = {
  atOnce: async (team, shift) => () => team.post(shift),
  async fromAnotherWeek(team, shift, i) {
    const entry = await team.add(addDays(day(0), -i), '08:00-19:00');
    return () => team.edit(entry, shift);
  },
  async tooShortFirst(team, shift) {
    const {clockIn} = shift;
    const entry = await ok(
      team.post({clockIn, clockOut: addMs(clockIn, 1000)}),
    );
    return () => team.edit(entry, shift);
  },
  async voidedAndRestored(team, shift) {
    const entry = await team.punch(null, shift, ['sent_late']);
    await ok(team.edit(entry, {standing: 'void'}));
    return () => team.edit(entry, {standing: 'counted'});
  },
  async requested({employee, manager}, {clockIn, clockOut, breaks}) {
    const {id} = await ok(
      employee.post('/corrections', {
        note: 'No phone that day',
        proposedIn: clockIn,
        proposedOut: clockOut,
        proposedBreaks: breaks,
      }),
    );
    return () => manager.patch(`/corrections/${id}`, {status: 'approved'});
  },
};

function assertAuditLeadsTo({audit, ...entry}) {
  const told = {
    clockIn: null,
    clockOut: null,
    breaks: [],
    siteId: null,
    standing: 'counted',
  };
  for (const {changes} of auditSteps(audit)) {
    for (const field of Object.keys(told).filter(name => changes[name])) {
      assert.deepEqual(changes[field].from, told[field]);
      told[field] = changes[field].to;
    }
  }
  assert.deepEqual(
    {...entry, ...told},
    {...entry, breaks: plainBreaks(entry.breaks)},
  );
}

for (const [index, ruleSet] of RULE_SET_NAMES.entries()) {
  test(`${ruleSet}: however a record came about, app, API, CSV, audit and adjustments agree`, async () => {
    const way = fc.constantFrom(...Object.keys(WAYS));
    const property = fc.asyncProperty(
      rulesUnder(ruleSet),
      withShuffle(shifts(12, 16)),
      fc.infiniteStream(way),
      async (rules, [inOrder, shuffled], ways) => {
        const team = await newTeam(server, rules);
        const {org, manager, employee} = team;
        const payFrom = addDays(ALL.to, 1);
        await ok(manager.patch('/org', {payEvery: 'week', payFrom}));
        const steps = [];
        for (const [i, shift] of shuffled.entries()) {
          steps.unshift(await WAYS[ways.next().value](team, shift, i));
        }
        server.clock.set(addMs(NOW, HOUR_MS));
        for (const finish of steps) await ok(finish());

        const onPhone = withHours(
          org,
          employee,
          inOrder.map(each => entryOf(each)),
        );
        const stored = await team.list(ALL);
        const figures = entry => HOURS_FIELDS.map(field => entry[field]);
        assert.deepEqual(stored.map(figures), onPhone.map(figures));
        for (const entry of stored) assertAuditLeadsTo(await team.read(entry));

        const {workedMin, overtimeMin, breakMin} = totalsOf(onPhone);
        for (const layout of ['entries', 'totals']) {
          const rows = await csvRows(employee, {...ALL, layout});
          assert.deepEqual(
            ['Worked', 'Overtime', 'Break'].map(name =>
              sum(rows, `${name} minutes`),
            ),
            [workedMin, overtimeMin, breakMin],
          );
        }
        const {totals} = await ok(manager.get(`/pay-periods/${payFrom}`));
        assert.equal(sum(totals, 'adjustmentMin'), workedMin);
      },
    );
    await fc.assert(property, {
      seed: 785018 + index,
      numRuns: 1,
      endOnFailure: true,
    });
  });
}
