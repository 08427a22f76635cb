import {can, canReview, isActiveManager} from '@punchwell/rules/access';
import {createSelector} from '@reduxjs/toolkit';
import {
  selectCurrentEntry,
  selectMySites,
  selectWaitingPunches,
} from './punchSelectors';
import {selectMe, selectUsers} from './selectors';

/** Whether I may do `action` to a person's records or, with no `userId`, to anyone else's. */
export function selectCan(state, action, userId) {
  const me = selectMe(state);
  const person = selectUsers(state)[userId];
  return Boolean(me && (person || !userId)) && can(me, action, person);
}

/** The ids of the people whose entries and requests I decide. */
export const selectRevieweeIds = createSelector(
  [selectMe, selectUsers],
  (me, users) => {
    const people = me ? Object.values(users) : [];
    const managers = people.filter(isActiveManager);
    return new Set(
      people.filter(each => canReview(me, each, managers)).map(({id}) => id),
    );
  },
);

export const selectCanReview = (state, userId) =>
  selectRevieweeIds(state).has(userId);

/** Whether I need the clock: to start a shift at a site of mine, or to finish or send one. */
export const selectHasClock = state =>
  selectMySites(state).length > 0 ||
  selectCurrentEntry(state) !== null ||
  selectWaitingPunches(state).length > 0;
