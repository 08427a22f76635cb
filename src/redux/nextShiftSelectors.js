import {MINUTE_MS, msBetween} from '@punchwell/rules/calendar';
import {shiftsWorkedIn} from '@punchwell/rules/overrun';
import {workDateOf} from '@punchwell/rules/payRules';
import {createSelector} from '@reduxjs/toolkit';
import {selectCurrentEntry, selectMyEntries} from './punchSelectors';
import {selectMyShifts} from './scheduleSelectors';
import {selectOrg} from './selectors';
import {isSickDay, selectMyRequests} from './timesheetSelectors';

/** Staying this far into a scheduled shift is only finishing the one before. */
const HANDOVER_MS = 30 * MINUTE_MS;

/** The last entry that I finished, or null. */
export const selectLastEntry = state =>
  selectMyEntries(state).findLast(
    ({clockOut, standing}) => clockOut && standing !== 'void',
  ) ?? null;

/** The first scheduled shift that I have yet to clock in for, or null. It may have begun. */
export const selectNextShift = createSelector(
  [
    selectOrg,
    selectMyShifts,
    selectCurrentEntry,
    selectLastEntry,
    selectMyRequests,
    (state, now) => now,
  ],
  (org, shifts, current, last, requests, now) => {
    const running = current ? shiftsWorkedIn(current, shifts) : [];
    const isWorked = shift =>
      current
        ? running.includes(shift) || shift.start <= now
        : last && msBetween(shift.start, last.clockOut) > HANDOVER_MS;
    const sickDates = requests
      .filter(request => isSickDay(request) && request.status === 'approved')
      .map(({workDate}) => workDate);
    const isDue = shift =>
      shift.end > now &&
      !isWorked(shift) &&
      !sickDates.includes(workDateOf(org, shift.start));
    return shifts.find(isDue) ?? null;
  },
);
