import {withHours} from '@punchwell/rules/overtime';
import {weekOf} from '@punchwell/rules/payRules';
import {CLOCK_OUT, clampTime, punchChanges} from '@punchwell/rules/punches';
import {totalsOf} from '@punchwell/rules/totals';
import {datedWithin} from '@redux/timesheetSelectors';

const closedAt = (entry, now) =>
  entry.clockOut
    ? entry
    : {...entry, ...punchChanges(entry, CLOCK_OUT, clampTime(entry, now, now))};

/** The totals that the timesheet would show for a date and its week, after a clock-out at `now`. */
export function runningTotals({org, me, entries, date, now}) {
  const closed = entries.map(entry => closedAt(entry, now));
  const worked = withHours(org, me, closed);
  const within = range => totalsOf(worked.filter(datedWithin(range)));
  return {day: within({from: date, to: date}), week: within(weekOf(org, date))};
}
