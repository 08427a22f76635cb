import {
  excusesShifts,
  isWorked,
  minutesLate,
  shiftArrivedFor,
} from '@punchwell/rules/attendance';
import {msBetween} from '@punchwell/rules/calendar';
import {isLongBreak, isLongEntry} from '@punchwell/rules/flags';
import {holdsDate} from '@punchwell/rules/leave';
import {hasOverrun} from '@punchwell/rules/overrun';
import {workDateOf} from '@punchwell/rules/payRules';
import {runningEntry} from '@punchwell/rules/provisional';
import {shiftStart} from '@punchwell/rules/switches';
import {groupByPerson} from '@punchwell/rules/totals';
import {createSelector} from '@reduxjs/toolkit';
import {selectLeaveList} from './leaveSelectors';
import {selectShiftList} from './scheduleSelectors';
import {selectEntryList, selectOrg, selectUsers} from './selectors';
import {selectOpenSites, selectTeam, usesClock} from './teamSelectors';

export const WORKING = 'working';
export const ON_BREAK = 'onBreak';
export const ABSENT = 'absent';

const selectEntriesByPerson = createSelector([selectEntryList], groupByPerson);

const selectShiftsByPerson = createSelector([selectShiftList], groupByPerson);

const selectRunningEntries = createSelector([selectEntriesByPerson], entries =>
  [...entries.values()].map(runningEntry).filter(Boolean),
);

/** Gives the day of leave, pending or approved, on the date of a shift. */
const selectLeaveFinder = createSelector(
  [selectLeaveList, selectOrg],
  (leave, org) => {
    const days = new Map(
      [...leave.filter(holdsDate), ...leave.filter(excusesShifts)].map(day => [
        day.userId + day.date,
        day,
      ]),
    );
    return ({userId, start}) => days.get(userId + workDateOf(org, start)) ?? {};
  },
);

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

function lateMinOf(entry, {entries, shifts, leaveFor}) {
  const shift = shiftArrivedFor(entry, {
    entries: entries.get(entry.userId),
    shifts: shifts.get(entry.userId) ?? [],
  });
  const isExpected = shift && leaveFor(shift).status !== 'approved';
  return isExpected ? minutesLate(shift, shiftStart(entry)) : 0;
}

const onTheClock = (records, now) =>
  records.running
    .map(entry => ({
      status: entry.state === 'onBreak' ? ON_BREAK : WORKING,
      userId: entry.userId,
      siteId: entry.siteId,
      jobId: entry.jobId,
      entryId: entry.id,
      since: shiftStart(entry),
      breakSince: entry.breaks.find(rest => !rest.end)?.start,
      concern: concernOf(entry, now),
      lateMin: lateMinOf(entry, records),
    }))
    .sort(
      (a, b) => isForgotten(b) - isForgotten(a) || msBetween(a.since, b.since),
    );

const selectShiftsUnderWay = createSelector(
  [selectShiftList, (state, now) => now],
  (shifts, now) => shifts.filter(({start, end}) => start <= now && now < end),
);

/** Leave that may explain an absence without excusing the whole shift. */
function leaveConcern({status, type}) {
  if (status === 'approved') return 'partLeave';
  if (status === 'pending') return type === 'sick' ? 'sick' : 'leave';
  return null;
}

function notIn({running, entries, underWay, leaveFor, users}, now) {
  const atWork = new Set(running.map(({userId}) => userId));
  return underWay
    .filter(({userId}) => users[userId] && usesClock(users[userId]))
    .filter(({userId}) => !atWork.has(userId))
    .filter(shift => !isWorked(shift, entries.get(shift.userId) ?? [], now))
    .filter(shift => !excusesShifts(leaveFor(shift)))
    .map(shift => ({
      status: ABSENT,
      userId: shift.userId,
      siteId: shift.siteId,
      jobId: shift.jobId,
      since: shift.start,
      concern: leaveConcern(leaveFor(shift)),
      lateMin: leaveFor(shift).status ? 0 : minutesLate(shift, now),
    }))
    .sort((a, b) => msBetween(b.since, a.since));
}

/**
 * Who is on the clock at `now`, forgotten entries first and then the latest arrivals,
 * followed by those whose shift has begun without them.
 */
export const selectAttendance = createSelector(
  [
    selectRunningEntries,
    selectEntriesByPerson,
    selectShiftsByPerson,
    selectShiftsUnderWay,
    selectLeaveFinder,
    selectUsers,
    (state, now) => now,
  ],
  (running, entries, shifts, underWay, leaveFor, users, now) => {
    const records = {running, entries, shifts, underWay, leaveFor, users};
    return [...onTheClock(records, now), ...notIn(records, now)];
  },
);

/** Whether a manager has said which rules apply, and when the organisation pays. */
export function selectRulesAnswered(state) {
  const {rulesConfirmedAt, payEvery} = selectOrg(state);
  return Boolean(rulesConfirmedAt && payEvery);
}

/** Which set-up steps are done, or null once all are or the first hours are in. */
export const selectSetUp = createSelector(
  [selectOpenSites, selectTeam, selectRulesAnswered, selectEntryList],
  (sites, team, rules, entries) => {
    const done = {rules, site: sites.length > 0, person: team.length > 1};
    const hasHours = entries.some(({standing}) => standing !== 'void');
    return hasHours || Object.values(done).every(Boolean) ? null : done;
  },
);
