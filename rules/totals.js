import {datesIn} from './calendar.js';
import {isSickDay, isTaken} from './leave.js';
import {addsUp, byClockIn} from './overtime.js';
import {sumHours} from './payCodes.js';
import {payLines} from './payLines.js';
import {recordedSum} from './workedTime.js';

/** Minutes as decimal hours with two places. Add minutes first, and convert the total once. */
export const decimalHours = minutes => (minutes / 60).toFixed(2);

/** What closed, counted entries and approved leave add up to. */
export function totalsOf(entries, leave = []) {
  const totals = {
    hours: sumHours(payLines({entries, leave})),
    entries: 0,
    workedMin: 0,
    regularMin: 0,
    overtimeMin: 0,
    breakMin: 0,
    paidBreakMin: 0,
    sickDays: leave.filter(day => isTaken(day) && isSickDay(day)).length,
  };
  for (const entry of entries.filter(addsUp)) {
    const sum = recordedSum(entry);
    totals.entries += 1;
    totals.workedMin += entry.workedMin;
    totals.regularMin += entry.workedMin - entry.overtimeMin;
    totals.overtimeMin += entry.overtimeMin;
    totals.breakMin += sum.unpaidBreakMin + sum.paidBreakMin;
    totals.paidBreakMin += sum.paidBreakMin;
  }
  return totals;
}

/** One person's `{date, entries, totals}` for every date of a range. */
export const daysOf = (range, entries, leave = []) =>
  datesIn(range).map(date => {
    const worked = entries.filter(entry => entry.workDate === date);
    const away = leave.filter(day => day.date === date);
    return {
      date,
      entries: worked.sort(byClockIn),
      totals: totalsOf(worked, away),
    };
  });

/** A Map from each `keyOf(row)` to its rows, in the order given. */
export function groupBy(rows, keyOf) {
  const groups = new Map();
  for (const row of rows) {
    const key = keyOf(row);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(row);
  }
  return groups;
}

export const groupByPerson = rows => groupBy(rows, row => row.userId);
