import {overlaps} from '@punchwell/rules/entryChecks';
import {workDateOf} from '@punchwell/rules/payRules';
import {createSelector} from '@reduxjs/toolkit';
import {selectMyEntries} from './punchSelectors';
import {selectShiftsOf} from './scheduleSelectors';
import {
  listOf,
  perPerson,
  selectEntryList,
  selectOrg,
  selectUserId,
} from './selectors';

const SICK_DAY = 'sick_day';

/** Corrections and sick days alike, oldest date first. Each has a `kind` and a `workDate`. */
export const selectRequestList = createSelector(
  [listOf('corrections'), listOf('sickDays')],
  (corrections, sickDays) => {
    const place = ({workDate, createdAt, id}) => workDate + createdAt + id;
    return [
      ...corrections,
      ...sickDays.map(day => ({...day, kind: SICK_DAY, workDate: day.date})),
    ].sort((a, b) => (place(a) < place(b) ? -1 : 1));
  },
);

export const isSickDay = ({kind}) => kind === SICK_DAY;

export const isPending = ({status}) => status === 'pending';

export const isRunning = entry =>
  entry.standing === 'counted' && !entry.clockOut;

export const datedWithin =
  ({from, to}) =>
  ({workDate}) =>
    from <= workDate && workDate <= to;

const selectSyncedEntriesOf = perPerson(selectEntryList);

export const selectRequestsOf = perPerson(selectRequestList);

export const selectMyRequests = state =>
  selectRequestsOf(state, selectUserId(state));

/** The request about an entry that waits for an answer. There is one at most. */
export const selectPendingRequestFor = (state, entry) =>
  selectRequestsOf(state, entry?.userId).find(
    request => request.entryId === entry.id && isPending(request),
  );

/** A person's entries. My own include the punches that wait on this phone. */
export const selectEntriesOf = (state, userId) =>
  userId === selectUserId(state)
    ? selectMyEntries(state)
    : selectSyncedEntriesOf(state, userId);

/** Until the server has seen an entry, its id is its clock-in's `clientId`. */
export const selectEntry = (state, id) =>
  selectMyEntries(state).find(
    entry => entry.id === id || (id && entry.clientId === id),
  ) ?? state.records.entries[id];

/** The entry that approving a request would change, if there is one. */
export const entryOfRequest = (request, entries) =>
  request.entryId && entries.find(({id}) => id === request.entryId);

/** The counted entry that keeps a held one from counting. */
export const selectEntryInTheWay = (state, entry) =>
  entry.standing === 'held'
    ? selectEntriesOf(state, entry.userId).find(
        other => other.standing === 'counted' && overlaps(other, entry),
      )
    : undefined;

/** The shift that a person was scheduled for on a date, unless there were none or several. */
export function selectScheduledShift(state, userId, date) {
  const shifts = selectShiftsOf(state, userId).filter(
    ({start}) => workDateOf(selectOrg(state), start) === date,
  );
  return shifts.length === 1 ? shifts[0] : undefined;
}
