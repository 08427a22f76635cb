import assert from 'node:assert/strict';
import {test} from 'node:test';
import {withHours} from '../overtime.js';
import {nextWeekStart, rulesOn, weekOf, workDateOf} from '../payRules.js';
import {changeRules} from '../ruleChanges.js';
import {HOURLY, at, day, entry, orgWith} from './support/hours.js';

const org = orgWith();

const overtimeOf = (rules, user, offsets, text) =>
  withHours(
    rules,
    user,
    offsets.map(offset => entry(day(offset), text)),
  ).map(each => each.overtimeMin);

test('next week starts after the local Sunday has ended', () => {
  assert.equal(nextWeekStart(org, at(day(6), '23:59')), day(7));
  assert.equal(nextWeekStart(org, at(day(7), '00:00')), day(14));
});

test('a new limit governs from its week on', () => {
  const changed = changeRules(org, {overtimeDailyHours: 9}, day(7));
  assert.deepEqual(
    overtimeOf(changed, HOURLY, [6, 7], '08:00-18:00'),
    [120, 60],
  );
});

test('undoing a change before it starts leaves no trace', () => {
  const changed = changeRules(org, {weekStartDay: 4}, day(7));
  const undone = changeRules(changed, {weekStartDay: 1}, day(7));
  assert.deepEqual({...org, ...undone}, org);
});

test('mending one rule in the past keeps a later change to another', () => {
  const planned = changeRules(org, {paidBreakMaxMin: 15}, day(14));
  const mended = changeRules(planned, {overtimeDailyHours: 0}, day(7));
  assert.deepEqual(
    [0, 7, 14]
      .map(offset => rulesOn(mended, day(offset)))
      .map(rules => [rules.overtimeDailyHours, rules.paidBreakMaxMin]),
    [
      [8, 0],
      [0, 0],
      [0, 15],
    ],
  );
});

test('the short week after a new week start takes earlier days into its limit', () => {
  const moved = changeRules(org, {weekStartDay: 4}, day(7));
  assert.deepEqual(weekOf(moved, day(6)), {from: day(0), to: day(6)});
  assert.deepEqual(weekOf(moved, day(7)), {from: day(7), to: day(9)});
  assert.deepEqual(
    overtimeOf(moved, HOURLY, [3, 4, 5, 6, 7, 8, 10], '09:00-17:00'),
    [0, 0, 0, 0, 0, 480, 0],
  );
});

test('when the week start moves, no minute is awarded twice', () => {
  const moved = changeRules(org, {weekStartDay: 4}, day(7));
  assert.deepEqual(
    overtimeOf(moved, HOURLY, [0, 1, 2, 3, 4, 5, 7, 8, 9], '09:00-17:00'),
    [0, 0, 0, 0, 0, 480, 0, 0, 0],
  );
});

test('moving west never puts new work in a finished week', () => {
  const moved = changeRules(org, {timeZone: 'Pacific/Honolulu'}, day(7));
  assert.equal(workDateOf(moved, at(day(6), '23:30')), day(6));
  assert.equal(workDateOf(moved, at(day(7), '00:30')), day(7));
});

test('someone who stops being hourly keeps the overtime already earned', () => {
  const promoted = changeRules(HOURLY, {hourly: false}, day(7));
  assert.deepEqual(overtimeOf(org, promoted, [6, 7], '08:00-18:00'), [120, 0]);
});
