import assert from 'node:assert/strict';
import {test} from 'node:test';
import {DEFAULT_RULES} from '../payRules.js';
import {plannedOvertime} from '../plannedOvertime.js';

const org = {...DEFAULT_RULES, timeZone: 'UTC', pastRules: []};
const person = {hourly: true, ruleSet: null, mealWaiver: false, pastRules: []};

const at = (day, time) => `2027-06-${day}T${time}:00.000Z`;
const shift = (day, from, to) => ({
  id: day,
  start: at(day, from),
  end: at(day, to),
});
const entry = (day, from, to, breaks = []) => ({
  id: `worked ${day}`,
  standing: 'counted',
  clockIn: at(day, from),
  clockOut: at(day, to),
  breaks: breaks.map(([start, end]) => ({
    start: at(day, start),
    end: at(day, end),
  })),
});

function overtimeOf(
  shifts,
  {entries = [], now = at(14, '00:00'), ...more} = {},
) {
  const minutes = plannedOvertime({org, person, shifts, entries, ...more}, now);
  return shifts.map(({id}) => minutes.get(id) ?? 0);
}

test('planned overtime follows the daily limit, the weekly one and the person’s own rules', () => {
  const week = [14, 15, 16, 17, 18].map(day => shift(day, '09:00', '17:00'));
  const long = [shift(14, '09:00', '19:00')];
  assert.deepEqual(
    overtimeOf([...week, shift(19, '09:00', '12:00')]),
    [0, 0, 0, 0, 0, 180],
  );
  assert.deepEqual(overtimeOf(long), [120]);
  assert.deepEqual(overtimeOf(long, {person: {...person, hourly: false}}), [0]);
});

test('a long shift is taken to have the break that the person usually takes', () => {
  const shifts = [shift(14, '09:00', '17:30')];
  const entries = [10, 11].map(day =>
    entry(day, '09:00', '17:30', [['12:00', '12:28']]),
  );
  assert.deepEqual(overtimeOf(shifts), [30]);
  assert.deepEqual(overtimeOf(shifts, {entries}), [0]);
});

test('what was worked replaces what was planned, and counts once', () => {
  const shifts = [shift(14, '09:00', '21:00'), shift(15, '09:00', '18:00')];
  const entries = [entry(15, '08:00', '12:00')];
  assert.deepEqual(
    overtimeOf(shifts, {entries, now: at(15, '12:30')}),
    [0, 120],
  );
});
