import assert from 'node:assert/strict';
import {test} from 'node:test';
import {withHours} from '../overtime.js';
import {minutesOf} from '../payCodes.js';
import {RULE_SET_NAMES} from '../ruleSets.js';
import {HOURLY, at, day, entry, entryOf, orgWith} from './support/hours.js';
import {
  RULE_SET_CASES,
  minutesByCode,
  shiftsOf,
} from './support/ruleSetCases.js';

for (const example of RULE_SET_CASES) {
  const {name, rules, only, hours} = example;
  test(`${rules.ruleSet}: ${name}`, () => {
    const entries = shiftsOf(example).map(shift => entryOf(shift));
    const worked = withHours(orgWith(rules), HOURLY, entries);
    assert.deepEqual(minutesByCode(worked, only), hours);
  });
}

const daily = (offsets, text) => offsets.map(i => entry(day(i), text));

/** The last entry's reasons, each as `[code, rule, minutes, since, earlierMin]`. */
const lastReasons = (rules, entries) =>
  withHours(orgWith(rules), HOURLY, entries)
    .at(-1)
    .overtimeReasons.map(({code, rule, minutes, since, earlierMin}) => [
      code,
      rule,
      minutes,
      since,
      earlierMin,
    ]);

test('a Sunday night in California is the seventh day only until midnight', () => {
  const week = [
    ...daily([0, 1, 2, 3, 4, 5], '09:00-13:00'),
    entry(day(6), '15:00-09:00'),
  ];
  assert.deepEqual(lastReasons({ruleSet: 'us-ca'}, week), [
    ['overtime', 'seventh_day', 480, at(day(6), '00:00'), 0],
    ['double', 'seventh_day', 60, at(day(6), '00:00'), 0],
    ['overtime', 'daily', 60, at(day(7), '00:00'), 0],
  ]);
});

test('a rolling day that began last week explains Monday’s overtime', () => {
  const shifts = [entry(day(6), '16:00-23:00'), entry(day(7), '08:00-12:00')];
  assert.deepEqual(lastReasons({ruleSet: 'us-nv'}, shifts), [
    ['overtime', 'daily', 180, at(day(6), '16:00'), 420],
  ]);
});

test('Colorado pays its long days or its long runs, whichever give more, and never both', () => {
  const week = [
    entry(day(0), '05:00-12:00'),
    entry(day(0), '16:00-22:00'),
    entry(day(2), '17:00-07:00'),
  ];
  const worked = withHours(orgWith({ruleSet: 'us-co'}), HOURLY, week);
  assert.deepEqual(
    worked.map(each => each.overtimeMin),
    [0, 0, 120],
  );
});

test('a person’s own set replaces the organisation’s, paid breaks included', () => {
  const nurse = {...HOURLY, ruleSet: 'us'};
  const shift = entry(day(0), '07:00-19:00 10:00-10:15');
  assert.deepEqual(minutesByCode(withHours(orgWith(), nurse, [shift])), {
    regular: 720,
  });
});

test('British Columbia’s week starts on Sunday, whatever the timesheet’s does', () => {
  const days = daily([6, 7, 8, 9, 10, 11], '09:00-17:00');
  assert.deepEqual(lastReasons({ruleSet: 'ca-bc', weekStartDay: 1}, days), [
    ['overtime', 'weekly', 480, at(day(6), '00:00'), 2400],
  ]);
});

test('an entry that an edit has parted from its Switch takes its own date', () => {
  const first = entry(day(0), '20:00-01:00');
  const dateAfter = text =>
    withHours(orgWith(), HOURLY, [
      first,
      entry(day(1), text, {continuesId: first.id}),
    ])[1].workDate;
  assert.deepEqual(['01:00-04:00', '09:00-12:00'].map(dateAfter), [
    day(0),
    day(1),
  ]);
});

test('an entry from a clock that fell back to 1970 keeps its minutes, and a short list of reasons', () => {
  const endless = entry(day(0), '09:00-17:00', {
    clockIn: '1970-01-01T00:00:00.000Z',
  });
  for (const ruleSet of RULE_SET_NAMES) {
    const [{hours, overtimeReasons}] = withHours(orgWith({ruleSet}), HOURLY, [
      endless,
    ]);
    assert.equal(minutesOf(hours), Date.parse(endless.clockOut) / 60_000);
    assert.ok(overtimeReasons.length < 100);
  }
});
