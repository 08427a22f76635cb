import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {MINUTE_MS, addMs, msBetween} from '../calendar.js';
import {withHours} from '../overtime.js';
import {ABOVE_REGULAR_CODES, WORKED_CODES, minutesOf} from '../payCodes.js';
import {policyOn} from '../payRules.js';
import {RULE_SET_NAMES} from '../ruleSets.js';
import {groupBy} from '../totals.js';
import {workedMinutes} from '../workedTime.js';
import {rulesUnder, shifts, withShuffle} from './support/arbitraries.js';
import {HOURLY, entryOf, orgWith} from './support/hours.js';
import {minuteByMinute} from './support/minuteByMinute.js';
import {minutesByCode} from './support/ruleSetCases.js';

const holds = (...args) =>
  fc.assert(fc.property(...args), {seed: 510, numRuns: 40});

const entryLists = shifts(1, 24).map(list => list.map(each => entryOf(each)));

/** The two entries that a Switch makes of one, so many minutes in, if no break has begun by then. */
function switched(entry, minutes) {
  const cut = addMs(entry.clockIn, minutes * MINUTE_MS);
  if (msBetween(cut, entry.breaks[0]?.start ?? entry.clockOut) < 0)
    return entry;
  return [
    {...entry, clockOut: cut, breaks: []},
    {...entry, id: `after ${entry.id}`, clockIn: cut, continuesId: entry.id},
  ];
}

const byDate = entries =>
  [...groupBy(entries, each => each.workDate)].map(([date, own]) => [
    date,
    minutesByCode(own),
  ]);

for (const ruleSet of RULE_SET_NAMES) {
  const orgs = rulesUnder(ruleSet).map(orgWith);

  test(`${ruleSet}: each entry’s codes are those of a minute-by-minute reading`, () => {
    holds(orgs, entryLists, (org, entries) => {
      const wanted = entries.map(() => ({}));
      for (const {entry, code} of minuteByMinute(org, entries)) {
        wanted[entry][code] = (wanted[entry][code] ?? 0) + 1;
      }
      assert.deepEqual(
        withHours(org, HOURLY, entries).map(each => minutesByCode([each])),
        wanted,
      );
    });
  });

  test(`${ruleSet}: codes add up to worked minutes, in any order of entry`, () => {
    holds(orgs, withShuffle(entryLists), (org, [entries, shuffled]) => {
      const worked = withHours(org, HOURLY, entries);
      assert.deepEqual(withHours(org, HOURLY, shuffled), worked);
      for (const each of worked) {
        const {hours, workDate, overtimeMin, overtimeReasons} = each;
        assert.equal(
          minutesOf(hours, WORKED_CODES),
          workedMinutes(each, policyOn(org, HOURLY, workDate)),
        );
        assert.equal(minutesOf(hours, ABOVE_REGULAR_CODES), overtimeMin);
        assert.equal(minutesOf(overtimeReasons), overtimeMin);
      }
    });
  });

  test(`${ruleSet}: a Switch changes no date’s totals`, () => {
    holds(
      orgs,
      entryLists,
      fc.infiniteStream(fc.nat(300)),
      (org, entries, cuts) => {
        const split = entries.flatMap(each =>
          switched(each, cuts.next().value),
        );
        assert.deepEqual(
          byDate(withHours(org, HOURLY, split.reverse())),
          byDate(withHours(org, HOURLY, entries)),
        );
      },
    );
  });
}
