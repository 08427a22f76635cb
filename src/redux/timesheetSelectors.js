import {overlaps} from '@punchwell/rules/entryChecks';
import {workDateOf} from '@punchwell/rules/payRules';
import {groupByPerson} from '@punchwell/rules/totals';
import {createSelector} from '@reduxjs/toolkit';
import {selectLeaveRequests} from './leaveSelectors';
import {selectMyEntries} from './punchSelectors';
import {NO_ROWS} from './rowsByPerson';
import {selectShiftsOf} from './scheduleSelectors';
import {listOf, rowOf, rowsOf, selectOrg, selectUserId} from './selectors';

const placeOf = ({workDate, createdAt, id}) => workDate + createdAt + id;
export const oldestFirst = (a, b) => (placeOf(a) < placeOf(b) ? -1 : 1);

/** Requests for corrections and for leave, oldest date first. Each has a `kind` and a `workDate`. */
export const selectRequestList = createSelector(
  [listOf('corrections'), selectLeaveRequests],
  (corrections, leave) => [...corrections, ...leave].sort(oldestFirst),
);

export const isLeave = ({kind}) => kind === 'leave';

/** The latest date that any of these requests is about. Leave may lie ahead. */
export const lastDateAsked = requests =>
  requests
    .map(({workDate, to = workDate}) => to)
    .sort()
    .at(-1) ?? '';

export const isPending = ({status}) => status === 'pending';

export const datedWithin =
  ({from, to}) =>
  ({date, workDate = date}) =>
    from <= workDate && workDate <= to;

const selectSyncedEntriesOf = rowsOf('entries');

export const selectSyncedEntry = rowOf('entries');

/** A request by its id or, for leave, by that of any of its days. */
export const selectRequest = (state, id) =>
  selectRequestList(state).find(request =>
    (request.days ?? [request]).some(each => each.id === id),
  );

export const selectRequestsByPerson = createSelector(
  [selectRequestList],
  groupByPerson,
);

export const selectRequestsOf = (state, userId) =>
  selectRequestsByPerson(state).get(userId) ?? NO_ROWS;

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
  ) ?? selectSyncedEntry(state, id);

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
