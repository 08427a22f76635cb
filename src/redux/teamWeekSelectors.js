import {sumHours} from '@punchwell/rules/payCodes';
import {isOnTheClock} from '@punchwell/rules/standing';
import {groupByPerson, totalsOf} from '@punchwell/rules/totals';
import {createSelector} from '@reduxjs/toolkit';
import {acrossPeople} from './selectors';
import {datedWithin} from './timesheetSelectors';

const selectPersonWeeks = acrossPeople(
  ['entries', 'leave'],
  [(state, from) => from, (state, from, to) => to, (state, from, to, id) => id],
  (rows, from, to, onlyId) => {
    const inWeek = datedWithin({from, to});
    const entries = rows.entries.filter(inWeek);
    const leave = rows.leave.filter(inWeek);
    const {userId} = entries[0] ?? leave[0] ?? {};
    const isShown = userId && (!onlyId || userId === onlyId);
    return isShown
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
