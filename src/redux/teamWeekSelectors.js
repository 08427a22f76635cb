import {sumHours} from '@punchwell/rules/payCodes';
import {isOnTheClock} from '@punchwell/rules/standing';
import {groupByPerson, totalsOf} from '@punchwell/rules/totals';
import {createSelector} from '@reduxjs/toolkit';
import {acrossPeople} from './acrossPeople';
import {datedWithin} from './timesheetSelectors';

const selectPersonWeeks = acrossPeople(
  ['entries', 'leave'],
  [(state, from) => from, (state, from, to) => to, (state, from, to, id) => id],
  ({userId, ...rows}, from, to, onlyId) => {
    if (onlyId && userId !== onlyId) return [];
    const inWeek = datedWithin({from, to});
    const entries = rows.entries.filter(inWeek);
    const leave = rows.leave.filter(inWeek);
    return entries.length + leave.length > 0
      ? [{userId, entries, leave, totals: totalsOf(entries, leave)}]
      : [];
  },
);

function sumOfTotals(all) {
  const {hours, ...sums} = totalsOf([]);
  for (const name of Object.keys(sums)) {
    sums[name] = all.reduce((sum, totals) => sum + totals[name], 0);
  }
  return {...sums, hours: sumHours(all.flatMap(totals => totals.hours))};
}

/**
 * For `(state, from, to, userId)`, those dates' `entries` and `leave`, of one person or of everyone,
 * with their `totals`, the totals `byPerson` and who is `clockedIn`.
 */
export const selectTeamWeek = createSelector([selectPersonWeeks], weeks => {
  const entries = weeks.flatMap(week => week.entries);
  return {
    entries,
    leave: weeks.flatMap(week => week.leave),
    totals: sumOfTotals(weeks.map(({totals}) => totals)),
    byPerson: Object.fromEntries(
      weeks.map(({userId, totals}) => [userId, totals]),
    ),
    clockedIn: groupByPerson(entries.filter(isOnTheClock)),
  };
});
