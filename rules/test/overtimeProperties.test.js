import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {addDays, datesIn} from '../calendar.js';
import {withHours} from '../overtime.js';
import {sumHours} from '../payCodes.js';
import {policyOn, weekAfter, weekOf, workDateOf} from '../payRules.js';
import {changeRules} from '../ruleChanges.js';
import {daysOf, totalsOf} from '../totals.js';
import {payRules, shifts} from './support/arbitraries.js';
import {HOURLY, entryOf, orgWith, sum} from './support/hours.js';

const holds = (...args) =>
  fc.assert(fc.property(...args), {seed: 778104, numRuns: 200});

const orgs = payRules.map(orgWith);
const entryLists = shifts(1, 40).map(list => list.map(each => entryOf(each)));
const ruleChanges = fc.array(fc.tuple(payRules, fc.nat(28)), {maxLength: 4});

/** The organisation after each change, made from the week so many days after the first entry. */
const afterChanges = (org, changes, [{clockIn}]) =>
  changes.reduce((present, [values, offset]) => {
    const date = addDays(workDateOf(org, clockIn), offset);
    return changeRules(present, values, weekOf(present, date).from);
  }, org);

test('the days of a range add up to its total', () => {
  holds(orgs, entryLists, (org, given) => {
    const entries = withHours(org, HOURLY, given);
    const range = {from: entries[0].workDate, to: entries.at(-1).workDate};
    const days = daysOf(range, entries).map(({totals}) => totals);
    const {hours, ...total} = totalsOf(entries);
    assert.deepEqual(sumHours(days.flatMap(each => each.hours)), hours);
    for (const field of Object.keys(total)) {
      assert.equal(sum(days, field), total[field]);
    }
    assert.equal(total.regularMin + total.overtimeMin, total.workedMin);
  });
});

test('a change of rules leaves every earlier week as it was, unless it cuts a fortnight short', () => {
  const change = fc.tuple(payRules, fc.nat(28));
  holds(orgs, entryLists, ruleChanges, change, (first, list, past, next) => {
    const org = afterChanges(first, past, list);
    const date = addDays(workDateOf(org, list[0].clockIn), next[1]);
    const {from} = weekOf(org, date);
    const {ruleSet} = policyOn(org, HOURLY, addDays(from, -1));
    const end = ruleSet === 'us-8-80' ? addDays(from, -14) : from;
    const earlier = rules =>
      withHours(rules, HOURLY, list).filter(each => each.workDate < end);
    assert.deepEqual(earlier(changeRules(org, next[0], from)), earlier(org));
  });
});

test('after any changes of rules, each date is in exactly one week', () => {
  holds(orgs, entryLists, ruleChanges, (first, entries, changes) => {
    const org = afterChanges(first, changes, entries);
    let week = weekOf(org, addDays(workDateOf(org, entries[0].clockIn), -7));
    for (let i = 0; i < 8; i += 1) {
      datesIn(week).forEach(date => assert.deepEqual(weekOf(org, date), week));
      assert.equal(weekAfter(org, week).from, addDays(week.to, 1));
      week = weekAfter(org, week);
    }
  });
});
