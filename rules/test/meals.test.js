import assert from 'node:assert/strict';
import {test} from 'node:test';
import {mealsToCome} from '../meals.js';
import {withHours} from '../overtime.js';
import {minutesOf} from '../payCodes.js';
import {policyOn} from '../payRules.js';
import {RULE_SET_NAMES} from '../ruleSets.js';
import {HOURLY, at, day, entry, orgWith} from './support/hours.js';

const CALIFORNIA = orgWith({ruleSet: 'us-ca'});
const WAIVER = {...HOURLY, mealWaiver: true};

/** Entries from texts parted by commas. One that starts with + is on the next date. */
const entriesOf = (texts, fields) =>
  texts
    .split(', ')
    .map(text =>
      entry(day(text[0] === '+' ? 1 : 0), text.replace('+', ''), fields),
    );

const missed = (texts, person = HOURLY, org = CALIFORNIA) =>
  withHours(org, person, entriesOf(texts))
    .flatMap(({missedMeals}) => missedMeals)
    .map(({meal, problem}) => `${meal} ${problem}`)
    .join(', ');

// prettier-ignore
const CASES = [
  ['five hours need no meal', '09:00-14:00', ''],
  ['a minute more does', '09:00-14:01', '1 missed'],
  ['a meal may start as the fifth hour ends', '09:00-17:30 14:00-14:30', ''],
  ['a minute later it is late', '09:00-17:30 14:01-14:31', '1 late'],
  ['a second under 30 minutes is short', '09:00-17:30 12:00:01-12:30', '1 short'],
  ['rests are work, and don’t add up to a meal', '09:00-14:10 10:00-10:15 12:00-12:15', '1 missed'],
  ['a short meal is made good by a whole one', '09:00-17:30 11:00-11:25 13:00-13:30', ''],
  ['an early meal needs no other within ten hours', '07:00-17:30 08:00-08:30', ''],
  ['over ten hours need a second', '07:00-17:31 11:00-11:30', '2 missed'],
  ['the tenth hour is of work, without the first meal', '07:00-20:00 11:00-11:30 17:30-18:00', ''],
  ['the second can be late', '07:00-20:00 11:00-11:30 17:31-18:01', '2 late'],
  ['or short', '07:00-20:00 11:00-11:30 16:00-16:25', '2 short'],
  ['13 hours with no break miss both', '07:00-20:00', '1 missed, 2 missed'],
  ['one short break isn’t taken for both', '07:00-20:00 11:00-11:25', '1 short, 2 missed'],
  ['clocking out for the meal counts', '09:00-13:00, 13:30-19:00', ''],
  ['also after midnight', '20:00-00:45, +01:15-06:30', ''],
  ['but not for 25 minutes', '09:00-13:00, 13:25-17:00', '1 short'],
  ['parts that touch are read together', '09:00-12:00, 12:00-15:00', '1 missed'],
  ['a meal in one part serves the next', '09:00-12:00 11:00-11:30, 12:00-18:00', ''],
  ['a split shift’s hours add up', '06:00-11:00, 15:00-20:30', '2 missed'],
  ['a night at each end of a date is two shifts', '00:01-04:00, 23:00-06:00', '1 missed'],
  ['a waiver covers six hours', '09:00-15:00', '', WAIVER],
  ['and no more', '09:00-15:01', '1 missed', WAIVER],
  ['it covers the second meal up to twelve', '07:00-19:30 11:00-11:30', '', WAIVER],
  ['and no further', '07:00-19:31 11:00-11:30', '2 missed', WAIVER],
  ['someone who isn’t hourly is exempt', '07:00-20:00', '', {...HOURLY, hourly: false}],
];

for (const [name, texts, expected, person] of CASES) {
  test(name, () => assert.equal(missed(texts, person), expected));
}

test('no other rule set checks meals', () => {
  const checking = RULE_SET_NAMES.filter(ruleSet =>
    missed('07:00-20:00', HOURLY, orgWith({ruleSet})),
  );
  assert.deepEqual(checking, ['us-ca']);
});

test('a date has one premium, however many of its entries were decided', () => {
  const paid = {mealDecision: {choice: 'pay', meals: [1]}};
  const texts = '00:00-06:00, 06:00-11:00, 23:00-06:00';
  const hours = withHours(CALIFORNIA, HOURLY, entriesOf(texts, paid)).flatMap(
    each => each.hours,
  );
  assert.equal(minutesOf(hours, ['meal_premium']), 60);
});

test('a running shift’s meals fall due by its hours of work', () => {
  const policy = policyOn(CALIFORNIA, HOURLY, day(0));
  const due = texts =>
    mealsToCome(
      entriesOf(texts).map(each => ({entry: each, workDate: day(0), policy})),
    ).map(({dueAt}) => dueAt);
  const times = (...list) => list.map(time => at(day(0), time));

  assert.deepEqual(due('09:00- 11:00-11:10'), times('14:00', '19:00'));
  assert.deepEqual(due('09:00-11:00, 11:00-'), times('14:00', '19:00'));
  assert.deepEqual(due('09:00- 12:00-12:30'), times('19:30'));
  assert.deepEqual(due('09:00-12:00, 13:00-'), times('20:00'));
});
