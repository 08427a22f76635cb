import {msBetween} from '@punchwell/rules/calendar';
import {createSelector} from '@reduxjs/toolkit';
import {listOf, perPerson, selectUserId} from './selectors';

export const selectShift = (state, id) => state.records.shifts[id];

/** Everyone's shifts, in no order. */
export const selectShiftList = listOf('shifts');

/** A person's scheduled shifts, earliest first. */
export const selectShiftsOf = createSelector(
  [perPerson(selectShiftList)],
  shifts => [...shifts].sort((a, b) => msBetween(b.start, a.start)),
);

export const selectMyShifts = state =>
  selectShiftsOf(state, selectUserId(state));
