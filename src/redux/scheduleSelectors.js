import {msBetween} from '@punchwell/rules/calendar';
import {createSelector} from '@reduxjs/toolkit';
import {listOf, perPerson, selectUserId} from './selectors';

const inOrderPerPerson = selectList =>
  createSelector([perPerson(selectList)], shifts =>
    [...shifts].sort((a, b) => msBetween(b.start, a.start)),
  );

export const selectShift = (state, id) => state.records.shifts[id];

/** Everyone's shifts and drafts, in no order. Only the screens that plan may use drafts. */
export const selectPlanList = listOf('shifts');

/** A person's shifts and drafts, earliest first. */
export const selectPlanOf = inOrderPerPerson(selectPlanList);

/** Everyone's published shifts, in no order. */
export const selectShiftList = createSelector([selectPlanList], shifts =>
  shifts.filter(({draft}) => !draft),
);

/** A person's published shifts, earliest first. */
export const selectShiftsOf = inOrderPerPerson(selectShiftList);

export const selectMyShifts = state =>
  selectShiftsOf(state, selectUserId(state));
