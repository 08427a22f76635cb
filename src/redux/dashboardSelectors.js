import {
  excusesShifts,
  isWorked,
  minutesLate,
  shiftArrivedFor,
} from '@punchwell/rules/attendance';
import {inTimeOrder} from '@punchwell/rules/calendar';
import {isLongBreak, isLongEntry} from '@punchwell/rules/flags';
import {holdsDate} from '@punchwell/rules/leave';
import {hasOverrun} from '@punchwell/rules/overrun';
import {workDateOf} from '@punchwell/rules/payRules';
import {runningEntry} from '@punchwell/rules/provisional';
import {shiftStart} from '@punchwell/rules/switches';
import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import {acrossPeople} from './acrossPeople';
import {publishedAmong} from './scheduleSelectors';
import {selectNow, selectOrg, selectRestoring, selectUsers} from './selectors';
import {selectOpenSites, usesClock} from './teamSelectors';

export const WORKING = 'working';
export const ON_BREAK = 'onBreak';
export const ABSENT = 'absent';

/** The day of leave, pending or approved, on the date of a shift. */
function leaveOn({start}, leave, org) {
  if (leave.length === 0) return {};
  const workDate = workDateOf(org, start);
  const days = leave.filter(({date}) => date === workDate);
  return days.findLast(excusesShifts) ?? days.findLast(holdsDate) ?? {};
}

function concernOf(entry, now) {
  if (isLongEntry(entry, now)) return 'longEntry';
  if (hasOverrun(entry, now)) return 'overran';
  if (entry.breaks.some(rest => !rest.end && isLongBreak(rest, now))) {
    return 'longBreak';
  }
  return entry.inReview ? 'flagged' : null;
}

export const isForgotten = ({concern}) =>
  ['longEntry', 'overran'].includes(concern);

/** A person's running `entry` and their `lateMin` for it, or null. Neither changes as time passes. */
const arrivalOf = weakMapMemoize((entries, shifts, leave, org) => {
  const entry = runningEntry(entries);
  if (!entry) return null;
  const shift = shiftArrivedFor(entry, {
    entries,
    shifts: publishedAmong(shifts),
  });
  const isExpected = shift && leaveOn(shift, leave, org).status !== 'approved';
  return {
    entry,
    lateMin: isExpected ? minutesLate(shift, shiftStart(entry)) : 0,
  };
});

const onTheClock = ({entry, lateMin}, now) => ({
  status: entry.state === 'onBreak' ? ON_BREAK : WORKING,
  userId: entry.userId,
  siteId: entry.siteId,
  jobId: entry.jobId,
  entryId: entry.id,
  since: shiftStart(entry),
  breakSince: entry.breaks.find(rest => !rest.end)?.start,
  concern: concernOf(entry, now),
  lateMin,
});

/** Leave that may explain an absence without excusing the whole shift. */
function leaveConcern({status, type}) {
  if (status === 'approved') return 'partLeave';
  if (status === 'pending') return type === 'sick' ? 'sick' : 'leave';
  return null;
}

const notIn = ({entries, shifts, leave}, org, users, now) =>
  publishedAmong(shifts)
    .filter(({start, end}) => start <= now && now < end)
    .filter(({userId}) => users[userId] && usesClock(users[userId]))
    .filter(shift => !isWorked(shift, entries, now))
    .map(shift => ({shift, day: leaveOn(shift, leave, org)}))
    .filter(({day}) => !excusesShifts(day))
    .map(({shift, day}) => ({
      status: ABSENT,
      userId: shift.userId,
      siteId: shift.siteId,
      jobId: shift.jobId,
      since: shift.start,
      concern: leaveConcern(day),
      lateMin: day.status ? 0 : minutesLate(shift, now),
    }));

const selectAttendanceRows = acrossPeople(
  ['entries', 'shifts', 'leave'],
  [selectOrg, selectUsers, selectNow],
  (rows, org, users, now) => {
    const arrival = arrivalOf(rows.entries, rows.shifts, rows.leave, org);
    return arrival ? [onTheClock(arrival, now)] : notIn(rows, org, users, now);
  },
);

const bySince = (a, b) => inTimeOrder(a.since, b.since);
const latestFirst = (a, b) => bySince(b, a);

/**
 * Who is on the clock at `now`, forgotten entries first and then the latest arrivals,
 * followed by those whose shift has begun without them.
 */
export const selectAttendance = createSelector([selectAttendanceRows], rows => [
  ...rows.filter(isForgotten).sort(latestFirst),
  ...rows.filter(row => row.entryId && !isForgotten(row)).sort(latestFirst),
  ...rows.filter(row => !row.entryId).sort(bySince),
]);

/** Whether a manager has said which rules apply, and when the organisation pays. */
export function selectRulesAnswered(state) {
  const {rulesConfirmedAt, payEvery} = selectOrg(state);
  return Boolean(rulesConfirmedAt && payEvery);
}

const selectHoldsHours = createSelector(
  [state => state.records.entries],
  byPerson =>
    [...byPerson.values()].some(entries =>
      entries.some(({standing}) => standing !== 'void'),
    ),
);

const selectSteps = createSelector(
  [selectOpenSites, selectUsers, selectRulesAnswered],
  (sites, users, rules) => {
    const team = Object.values(users).filter(user => !user.erasedAt);
    const done = {rules, site: sites.length > 0, person: team.length > 1};
    return Object.values(done).every(Boolean) ? null : done;
  },
);

/** Which set-up steps are done, or null once all are or the first hours are in. */
export const selectSetUp = state =>
  selectRestoring(state) || selectHoldsHours(state) ? null : selectSteps(state);
