import {
  ABSENCES,
  holdsDate,
  isDayOff,
  isPaid,
  leaveMinutes,
  workOn,
  workedMinutesOn,
} from './leave.js';
import {LIMITS} from './limits.js';
import {scheduledMinutes, shiftsByDate} from './shifts.js';
import {groupBy} from './totals.js';

// A `record` is `{org, shifts, entries, leave, now}`, with one person's rows on the dates at hand.

const DAY_MIN = LIMITS.leaveMinutes.max;
/** What a working day is taken to be at most, where no shift says. */
const UNSCHEDULED_MIN = 12 * 60;
/** People come a little early, and leave a little late. */
const SPARE_MIN = 30;

/**
 * Gives each day of one person's leave its `minutes` and `portion`. `stated` is what was typed:
 * `minutes` for every date, and `days` for some. A day with no minutes, stated or its own, takes
 * those scheduled, so a day off gets none.
 */
export function planLeave(days, stated, record) {
  const shifts = shiftsByDate(record.org, record.shifts);
  const scheduledOn = date =>
    Math.min(Math.floor(scheduledMinutes(shifts.get(date) ?? [])), DAY_MIN);

  const planned = days.map(day => {
    const {type, date, portion} = day;
    const scheduled = scheduledOn(date);
    const missed =
      scheduled - (portion === 'part' ? workedMinutesOn(date, record) : 0);
    const typed = statedMinutes(stated, date);
    const minutes = typed ?? day.minutes ?? Math.max(missed, 0);
    // Confirming the hours of a whole day doesn't make them part of one, unless a shift is longer.
    const mayBePart = typed > 0 && (typed !== day.minutes || scheduled > 0);
    const isBesideWork =
      portion === 'part' ||
      (mayBePart && workOn(date, record.entries).length > 0);
    const coversShifts = scheduled > 0 && minutes >= scheduled;
    const isPart = isBesideWork && !coversShifts && ABSENCES.includes(type);
    return {...day, minutes, portion: isPart ? 'part' : 'whole'};
  });

  // With no hours on any date, nothing tells a day off from a day of leave.
  if (leaveMinutes(planned) === 0) return planned;
  return planned.map(day => (day.minutes ? day : {...day, portion: 'none'}));
}

export const statedMinutes = ({minutes, days = []}, date) =>
  days.find(day => day.date === date)?.minutes ?? minutes;

function dayProblem({type, date, minutes, portion}, record) {
  if (record.leave.some(other => other.date === date && holdsDate(other))) {
    return 'leave_overlap';
  }
  const isWorked = workOn(date, record.entries).some(entry => entry.clockOut);
  if (isWorked && portion === 'whole' && ABSENCES.includes(type)) {
    return 'leave_worked';
  }
  const closed = {entries: record.entries.filter(entry => entry.clockOut)};
  const isTooLong = minutes + workedMinutesOn(date, closed) > DAY_MIN;
  return isTooLong ? 'leave_too_long' : null;
}

/** What is wrong with planned days, as a refusal's `code` and `date`. `record.leave` is the other leave. */
export const leaveProblem = (days, record) =>
  days
    .filter(day => !isDayOff(day))
    .map(day => ({code: dayProblem(day, record), date: day.date}))
    .find(({code}) => code) ?? null;

/** Whether work on a day of absence is doubtful: any on a whole day, and on part of one, work that the leave also pays for. */
export function clashesWithWork(day, {org, shifts, entries}) {
  const {date, portion, minutes} = day;
  if (portion === 'whole') return true;
  const scheduled = scheduledMinutes(shiftsByDate(org, shifts).get(date) ?? []);
  const closed = {entries: entries.filter(entry => entry.clockOut)};
  const together = minutes + workedMinutesOn(date, closed);
  return isPaid(day) && together > (scheduled || UNSCHEDULED_MIN) + SPARE_MIN;
}

/** The days of one request as one thing, which has the `id` of its first. */
export function leaveRequest(rows) {
  const days = [...rows].sort((a, b) => (a.date < b.date ? -1 : 1));
  const [{date: from, portion, askedMinutes, ...shared}] = days;
  return {
    ...shared,
    kind: 'leave',
    workDate: from,
    from,
    to: days.at(-1).date,
    minutes: leaveMinutes(days),
    days,
  };
}

/** Days of leave as requests. Days that were answered apart from the rest make one of their own. */
export const leaveRequests = rows =>
  [
    ...groupBy(rows, day =>
      [day.requestId, day.userId, day.status, day.decidedAt].join(),
    ).values(),
  ].map(leaveRequest);
