import {MINUTE_MS, msBetween} from '@punchwell/rules/calendar';
import {excusesShifts} from '@punchwell/rules/leave';
import {shiftsWorkedIn} from '@punchwell/rules/overrun';
import {workDateOf} from '@punchwell/rules/payRules';
import {createSelector} from '@reduxjs/toolkit';
import {selectMyLeave} from './leaveSelectors';
import {selectCurrentEntry, selectMyEntries} from './punchSelectors';
import {selectMyShifts} from './scheduleSelectors';
import {selectOrg} from './selectors';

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
    selectMyLeave,
    (state, now) => now,
  ],
  (org, shifts, current, last, leave, now) => {
    const running = current ? shiftsWorkedIn(current, shifts) : [];
    const isWorked = shift =>
      current
        ? running.includes(shift) || shift.start <= now
        : last && msBetween(shift.start, last.clockOut) > HANDOVER_MS;
    const excused = leave.filter(excusesShifts).map(({date}) => date);
    const isDue = shift =>
      shift.end > now &&
      !isWorked(shift) &&
      !excused.includes(workDateOf(org, shift.start));
    return shifts.find(isDue) ?? null;
  },
);
