import {msBetween} from '@punchwell/rules/calendar';
import {createSelector} from '@reduxjs/toolkit';
import {listOf, rowOf, rowsOf, selectUserId} from './selectors';

export const selectShift = rowOf('shifts');

/** Everyone's shifts and drafts, in no order. Only the screens that plan may use drafts. */
export const selectPlanList = listOf('shifts');

/** A person's shifts and drafts, earliest first. */
export const selectPlanOf = createSelector([rowsOf('shifts')], shifts =>
  [...shifts].sort((a, b) => msBetween(b.start, a.start)),
);

export const publishedAmong = shifts => shifts.filter(({draft}) => !draft);

/** A person's published shifts, earliest first. */
export const selectShiftsOf = createSelector([selectPlanOf], publishedAmong);

export const selectMyShifts = state =>
  selectShiftsOf(state, selectUserId(state));
