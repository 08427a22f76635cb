import {entriesAround} from '@punchwell/rules/hours/context';
import {ASK_MANAGER} from '@punchwell/rules/punches';
import {createSelector} from '@reduxjs/toolkit';
import {
  selectCurrentEntry,
  selectLockedUntil,
  selectMyEntries,
  selectWaitingPunches,
} from './punchSelectors';
import {selectMe, selectOrg} from './selectors';
import {WAITING} from './slices/punches';
import {selectMyRequests} from './timesheetSelectors';

/** When the face lock that keeps me from clocking in ends, or null. */
export const selectClockInLock = (state, now) =>
  selectMe(state)?.faceCheck && !selectCurrentEntry(state)
    ? selectLockedUntil(state, now)
    : null;

/** My entries that the hours and overtime of a date's week depend on. */
export const selectEntriesAround = createSelector(
  [selectOrg, selectMe, selectMyEntries, (state, date) => date],
  (org, me, entries, date) =>
    entriesAround(org, me, entries, {from: date, to: date}),
);

/** The latest clock-in time that I have asked a manager for and had no answer to, or null. */
export const selectAskedClockIn = createSelector(
  [selectMyRequests, selectWaitingPunches],
  (requests, punches) =>
    [
      ...requests
        .filter(({kind, status}) => kind === 'clock_in' && status === 'pending')
        .map(({proposedIn}) => proposedIn),
      ...punches
        .filter(({kind, status}) => kind === ASK_MANAGER && status === WAITING)
        .map(({at, startAt = at}) => startAt),
    ]
      .sort()
      .pop() ?? null,
);
