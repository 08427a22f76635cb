import {msBetween} from './calendar.js';
import {isHourlyOn, rulesOn, weeklyLimitStart, workDateOf} from './payRules.js';
import {workedMinutes} from './workedTime.js';

/** The fields of an entry that `withHours` works out. */
export const HOURS_FIELDS = [
  'workDate',
  'workedMin',
  'overtimeMin',
  'dailyOvertimeMin',
];

const NO_OVERTIME = {overtimeMin: 0, dailyOvertimeMin: 0};

/** Only a closed, counted entry has minutes. */
export const addsUp = entry =>
  entry.standing === 'counted' && Boolean(entry.clockOut);

export const byClockIn = (a, b) => msBetween(b.clockIn, a.clockIn);

/** How many of `minutes`, worked after `already`, lie past a limit. A limit of 0 is off. */
function pastLimit(minutes, already, limitHours) {
  if (!limitHours) return 0;
  const room = Math.max(0, Math.round(limitHours * 60) - already);
  return Math.max(0, minutes - room);
}

/** What `earlier`, in clock-in order, has used of a date's daily and weekly limits. */
function limitsUsed(org, workDate, earlier) {
  const weekStart = weeklyLimitStart(org, workDate);
  const used = {dayMin: 0, weekMin: 0};
  for (let i = earlier.length - 1; i >= 0; i -= 1) {
    const entry = earlier[i];
    if (entry.workDate < weekStart) break;
    if (entry.workDate === workDate) used.dayMin += entry.workedMin;
    // A minute that is overtime already doesn't bring the weekly limit nearer.
    used.weekMin += entry.workedMin - entry.overtimeMin;
  }
  return used;
}

function hoursOf(org, user, entry, earlier) {
  const workDate = workDateOf(org, entry.clockIn);
  const rules = rulesOn(org, workDate);
  const workedMin = addsUp(entry) ? workedMinutes(entry, rules) : 0;
  if (!isHourlyOn(user, workDate)) return {workDate, workedMin, ...NO_OVERTIME};

  const {dayMin, weekMin} = limitsUsed(org, workDate, earlier);
  const daily = pastLimit(workedMin, dayMin, rules.overtimeDailyHours);
  const rest = workedMin - daily;
  const weekly = pastLimit(rest, weekMin, rules.overtimeWeeklyHours);
  return {
    workDate,
    workedMin,
    overtimeMin: daily + weekly,
    dailyOvertimeMin: daily,
  };
}

/**
 * One person's entries in clock-in order, each with its `HOURS_FIELDS`. An entry's figures
 * are right if `entries` holds the whole of its `overtimeSpan`.
 */
export function withHours(org, user, entries) {
  const done = [];
  for (const entry of [...entries].sort(byClockIn)) {
    done.push({...entry, ...hoursOf(org, user, entry, done)});
  }
  return done;
}

/**
 * Why an entry has overtime: for each limit that it passed, the limit, the minutes that had
 * counted toward it before this entry, and the overtime that resulted.
 */
export function overtimeReasons(org, entry, entries) {
  const rules = rulesOn(org, entry.workDate);
  const earlier = entries
    .filter(e => e.userId === entry.userId && e.clockIn < entry.clockIn)
    .sort(byClockIn);
  const {dayMin, weekMin} = limitsUsed(org, entry.workDate, earlier);
  return [
    {
      limit: 'daily',
      limitHours: rules.overtimeDailyHours,
      earlierMin: dayMin,
      overtimeMin: entry.dailyOvertimeMin,
    },
    {
      limit: 'weekly',
      limitHours: rules.overtimeWeeklyHours,
      earlierMin: weekMin,
      overtimeMin: entry.overtimeMin - entry.dailyOvertimeMin,
    },
  ].filter(reason => reason.overtimeMin > 0);
}
