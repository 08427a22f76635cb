import {isExcused, isWorked} from '@punchwell/rules/attendance';
import {shiftsWorkedIn} from '@punchwell/rules/overrun';
import {isAway} from '@punchwell/rules/planning';
import {createSelector} from '@reduxjs/toolkit';
import {selectMyLeave} from './leaveSelectors';
import {selectCurrentEntry, selectMyEntries} from './punchSelectors';
import {selectMyShifts} from './scheduleSelectors';
import {selectOrg} from './selectors';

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
    selectMyEntries,
    selectMyLeave,
    (state, now) => now,
  ],
  (org, shifts, current, entries, leave, now) => {
    const running = current ? shiftsWorkedIn(current, shifts) : [];
    const isBegun = shift =>
      current
        ? running.includes(shift) || shift.start <= now
        : isWorked(shift, entries, now);
    // A shift on a holiday still stands, though nobody is called late for it.
    const leaveFor = ({start}) => (start > now ? leave.filter(isAway) : leave);
    const isDue = shift =>
      shift.end > now &&
      !isBegun(shift) &&
      !isExcused(org, shift, leaveFor(shift));
    return shifts.find(isDue) ?? null;
  },
);
