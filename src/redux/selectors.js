import {datesIn} from '@punchwell/rules/calendar';
import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import {NO_ROWS, allRows, findRow} from './rowsByPerson';

export const selectSession = state => state.session;
export const selectUserId = state => state.session.userId;
export const selectLanguage = state => state.preferences.language;

export const selectUsers = state => state.records.users;
export const selectSites = state => state.records.sites;

export const selectNow = (state, now) => now;

/** Makes the selector of one kind of record as a list, in no order. */
export const listOf = kind =>
  createSelector([state => state.records[kind]], allRows);

/** Makes the selector of one person's rows of a dated kind, in no order. */
export const rowsOf = kind => (state, userId) =>
  state.records[kind].get(userId) ?? NO_ROWS;

/** Makes the selector of a dated kind's row by its id. */
export const rowOf = kind =>
  createSelector([state => state.records[kind], (state, id) => id], findRow);

export const selectRestoring = state => state.records.restoring;

/** Whether these are the screens of someone's visit to a kiosk. */
export const selectAtKiosk = state => Boolean(state.kiosk?.isVisit);

const asEmployee = weakMapMemoize(me => ({...me, role: 'employee'}));

/** At a kiosk everyone has their own records and no more, whatever their role. */
export function selectMe(state) {
  const me = state.records.users[state.session.userId];
  return me && selectAtKiosk(state) ? asEmployee(me) : me;
}

export const selectOrg = state => state.records.orgs[selectMe(state)?.orgId];

export const selectHasSynced = state =>
  state.records.synced && selectOrg(state) !== undefined;

export const selectForeground = state => state.connection.foreground;

export const selectAwake = ({connection}) =>
  connection.online && connection.foreground;

export const selectOffline = ({connection}) =>
  !connection.online || !connection.reachable;

/** Whether the phone holds all of these dates, for one person or (no `userId`) everyone. */
export function selectHoldsRange({records, session}, {from, to, userId}) {
  const isMine = userId === session.userId;
  if (records.restoring && !isMine) return false;
  const hasRecent = !records.loadingHistory || isMine;
  const ranges = records.ranges.filter(
    range => !range.userId || range.userId === userId,
  );
  return datesIn({from, to}).every(
    date =>
      (hasRecent && date >= records.completeFrom) ||
      ranges.some(range => range.from <= date && date <= range.to),
  );
}

/** For a text with a `_kiosk` form, which only an organisation with kiosks reads. */
export const selectKioskContext = state =>
  selectOrg(state)?.usesKiosks ? 'kiosk' : undefined;
