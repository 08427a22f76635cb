import {msBetween} from '@punchwell/rules/calendar';
import {isLongBreak, isLongEntry} from '@punchwell/rules/flags';
import {excusesShifts, holdsDate} from '@punchwell/rules/leave';
import {hasOverrun} from '@punchwell/rules/overrun';
import {workDateOf} from '@punchwell/rules/payRules';
import {runningEntry} from '@punchwell/rules/provisional';
import {shiftStart} from '@punchwell/rules/switches';
import {groupByPerson} from '@punchwell/rules/totals';
import {createSelector} from '@reduxjs/toolkit';
import {selectLeaveList} from './leaveSelectors';
import {selectShiftList} from './scheduleSelectors';
import {selectEntryList, selectOrg, selectUsers} from './selectors';
import {selectOpenSites, selectTeam} from './teamSelectors';

export const WORKING = 'working';
export const ON_BREAK = 'onBreak';
export const ABSENT = 'absent';

const lastEnded = entries =>
  entries
    .filter(({standing, clockOut}) => standing !== 'void' && clockOut)
    .reduce(
      (last, entry) => (last?.clockOut > entry.clockOut ? last : entry),
      null,
    );

/** By each person's id, the entry that they are working on or else the last that they ended. */
const selectLatestEntries = createSelector([selectEntryList], entries => {
  const latest = new Map();
  for (const [userId, own] of groupByPerson(entries)) {
    const entry = runningEntry(own) ?? lastEnded(own);
    if (entry) latest.set(userId, entry);
  }
  return latest;
});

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

const onTheClock = (latest, now) =>
  [...latest.values()]
    .filter(entry => !entry.clockOut)
    .map(entry => ({
      status: entry.state === 'onBreak' ? ON_BREAK : WORKING,
      userId: entry.userId,
      siteId: entry.siteId,
      jobId: entry.jobId,
      entryId: entry.id,
      since: shiftStart(entry),
      breakSince: entry.breaks.find(rest => !rest.end)?.start,
      concern: concernOf(entry, now),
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

function notIn({latest, shifts, leave, users, org}, now) {
  const days = new Map(
    leave.filter(holdsDate).map(day => [day.userId + day.date, day]),
  );
  const leaveFor = ({userId, start}) =>
    days.get(userId + workDateOf(org, start)) ?? {};
  const cameFor = ({userId, start}) =>
    latest.has(userId) && (latest.get(userId).clockOut ?? now) >= start;

  return shifts
    .filter(shift => users[shift.userId]?.active && !cameFor(shift))
    .filter(shift => !excusesShifts(leaveFor(shift)))
    .map(shift => ({
      status: ABSENT,
      userId: shift.userId,
      siteId: shift.siteId,
      jobId: shift.jobId,
      since: shift.start,
      concern: leaveConcern(leaveFor(shift)),
    }))
    .sort((a, b) => msBetween(b.since, a.since));
}

/**
 * Who is on the clock at `now`, forgotten entries first and then the latest arrivals,
 * followed by those whose shift has begun without them.
 */
export const selectAttendance = createSelector(
  [
    selectLatestEntries,
    selectShiftsUnderWay,
    selectLeaveList,
    selectUsers,
    selectOrg,
    (state, now) => now,
  ],
  (latest, shifts, leave, users, org, now) => [
    ...onTheClock(latest, now),
    ...notIn({latest, shifts, leave, users, org}, now),
  ],
);

/** Whether a manager has said which rules apply, and when the organisation pays. */
export function selectRulesAnswered(state) {
  const {rulesConfirmedAt, payEvery} = selectOrg(state);
  return Boolean(rulesConfirmedAt && payEvery);
}

/** Which set-up steps are done, or null once all are or the first hours are in. */
export const selectSetUp = createSelector(
  [selectOpenSites, selectTeam, selectRulesAnswered, selectLatestEntries],
  (sites, team, rules, latest) => {
    const done = {rules, site: sites.length > 0, person: team.length > 1};
    return latest.size > 0 || Object.values(done).every(Boolean) ? null : done;
  },
);
