import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {addDays} from '../calendar.js';
import {hoursAfterRules, previewSave} from '../hours/changes.js';
import {figuresOf, withHours} from '../overtime.js';
import {weekOf, workDateOf} from '../payRules.js';
import {changeRules} from '../ruleChanges.js';
import {RULE_SET_NAMES} from '../ruleSets.js';
import {
  payRules,
  rulesUnder,
  shifts,
  withShuffle,
} from './support/arbitraries.js';
import {HOURLY, at, day, entry, entryOf, orgWith} from './support/hours.js';

// A save works out only the entries around it. These hold it to what the whole record would give.

const holds = (numRuns, ...args) =>
  fc.assert(fc.property(...args), {seed: 778601, numRuns});

const replaced = (entries, fresh) => [
  ...entries.filter(({id}) => !fresh.some(each => each.id === id)),
  ...fresh,
];

function save(org, entries, changed) {
  const {entry: saved, knockOn} = previewSave(org, HOURLY, entries, changed);
  return replaced(entries, [saved, ...knockOn.map(({after}) => after)]);
}

function assertUpToDate(org, entries) {
  const counted = entries.filter(({standing}) => standing === 'counted');
  assert.deepEqual(hoursAfterRules(org, HOURLY, counted, null), []);
}

/** Each names the one before as a Switch would, which holds wherever they are close. */
const records = shifts(25, 45).map(list =>
  list.map((each, i) => entryOf(each, {continuesId: list[i - 1]?.clockIn})),
);

function saveAndVoid(org, shuffled) {
  let entries = shuffled.reduce((all, each) => save(org, all, each), []);
  assertUpToDate(org, entries);
  for (const {id} of shuffled.slice(0, 6)) {
    const stored = entries.find(each => each.id === id);
    entries = save(org, entries, {...stored, standing: 'void'});
    assertUpToDate(org, entries);
  }
}

for (const ruleSet of RULE_SET_NAMES) {
  test(`${ruleSet}: entries saved and voided in any order have the whole record’s figures`, () => {
    holds(5, rulesUnder(ruleSet), withShuffle(records), (rules, [, shuffled]) =>
      saveAndVoid(orgWith(rules), shuffled),
    );
  });
}

test('so they have across changes of rules, and after each is backdated', () => {
  const changes = fc.array(fc.tuple(payRules, fc.nat(35)), {
    minLength: 1,
    maxLength: 3,
  });
  holds(
    25,
    payRules,
    changes,
    withShuffle(records),
    (first, later, [inOrder, shuffled]) => {
      let org = orgWith(first);
      let entries = withHours(org, HOURLY, inOrder);
      for (const [values, offset] of later) {
        const {from} = weekOf(
          org,
          addDays(workDateOf(org, inOrder[0].clockIn), offset),
        );
        org = {...org, ...changeRules(org, values, from)};
        const restated = hoursAfterRules(org, HOURLY, entries, from);
        entries = replaced(
          entries,
          restated.map(({after}) => after),
        );
        assertUpToDate(org, entries);
      }
      saveAndVoid(org, shuffled);
    },
  );
});

test('a rolling day is followed for as long as nobody takes a day off', () => {
  const org = orgWith({ruleSet: 'us-nv'});
  // Whether the days start at 06:00 or at 18:00 depends on the very first shift.
  const split = Array.from({length: 90}, (_, i) => [
    entry(day(i), i === 89 ? '06:00-14:00' : '06:00-08:00'),
    entry(day(i), '18:00-20:00'),
  ]);
  const entries = withHours(org, HOURLY, split.flat());
  const {knockOn} = previewSave(org, HOURLY, entries, {
    ...entries[0],
    standing: 'void',
  });
  assert.deepEqual(
    knockOn
      .slice(-2)
      .map(({before, after}) => [before.overtimeMin, after.overtimeMin]),
    [
      [0, 120],
      [120, 0],
    ],
  );
});

test('figures from version 1.0 are worked out afresh only in a week whose times change', () => {
  const org = orgWith();
  const old = (offset, text, minutes) =>
    entry(day(offset), text, {workDate: day(offset), ...figuresOf(minutes)});
  const entries = [
    old(4, '19:00-01:00', 360),
    old(5, '01:30-07:30', 360),
    old(6, '09:00-10:00', 60),
    old(7, '09:00-10:00', 60),
  ];
  const moved = (index, changes) =>
    previewSave(org, HOURLY, entries, {
      ...entries[index],
      ...changes,
    }).knockOn.map(({after}) => after.overtimeMin);

  assert.deepEqual(moved(3, {clockOut: at(day(7), '11:00')}), []);
  assert.deepEqual(moved(2, {siteId: 'depot'}), []);
  assert.deepEqual(moved(2, {clockOut: at(day(6), '11:00')}), [240]);
});
