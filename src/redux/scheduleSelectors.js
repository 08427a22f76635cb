import {msBetween} from '@punchwell/rules/calendar';
import {createSelector} from '@reduxjs/toolkit';
import {selectUserId} from './selectors';

/** My scheduled shifts, earliest first. */
export const selectMyShifts = createSelector(
  [state => state.records.shifts, selectUserId],
  (shifts, userId) =>
    Object.values(shifts)
      .filter(shift => shift.userId === userId)
      .sort((a, b) => msBetween(b.start, a.start)),
);

/** My shift that is under way at `now`, or else the next one, or null. */
export const selectNextShift = (state, now) =>
  selectMyShifts(state).find(({end}) => end > now) ?? null;
