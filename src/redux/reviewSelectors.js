import {needsClockOut} from '@punchwell/rules/corrections';
import {
  FLAGS,
  ROUTINE,
  SINGLY,
  howToAccept,
  withTimeFlags,
} from '@punchwell/rules/flags';
import {byClockIn} from '@punchwell/rules/overtime';
import {requestWarnings} from '@punchwell/rules/requestWarnings';
import {groupBy} from '@punchwell/rules/totals';
import {createSelector} from '@reduxjs/toolkit';
import {selectRevieweeIds} from './accessSelectors';
import {selectEntryList, selectUsers} from './selectors';
import {
  entryOfRequest,
  isLeave,
  isPending,
  selectRequestList,
} from './timesheetSelectors';

const gravity = ({group, entries}) =>
  group === 'routine' ? FLAGS.length : FLAGS.indexOf(entries[0].openFlags[0]);

const editionOf = ({id, version, openFlags}) => [id, version, openFlags].join();

function requestItem(request, {entries, requests, now}) {
  const stored = entryOfRequest(request, entries);
  const entry = stored && withTimeFlags(stored, now);
  const warnings = requestWarnings(request, {entries, requests, now});
  return {
    id: request.id,
    edition: [
      request.id,
      request.revision,
      request.minutes,
      entry && editionOf(entry),
    ].join(),
    group: isLeave(request) ? 'leave' : 'corrections',
    userId: request.userId,
    workDate: request.workDate,
    request,
    entry,
    warnings,
    acceptable:
      warnings.length === 0 &&
      !(request.kind === 'clock_in' && needsClockOut(request, entries, now)),
  };
}

/** Entries that can be accepted in bulk share an item: a person's routine ones, or those alike. */
function itemIdOf(entry) {
  const way = howToAccept(entry);
  const likeness = way === ROUTINE ? way : entry.openFlags[0];
  return way === SINGLY ? entry.id : `${entry.userId}/${likeness}`;
}

function entriesItem([id, entries]) {
  const [entry] = entries;
  const way = howToAccept(entry);
  const isGroup = way === ROUTINE || entries.length > 1;
  return {
    id,
    edition: entries.map(editionOf).join(),
    group: way === ROUTINE ? 'routine' : 'flagged',
    userId: entry.userId,
    entries,
    ...(!isGroup && {entry, workDate: entry.workDate}),
    acceptable: way !== SINGLY,
  };
}

/**
 * All that waits for a decision at `now`. An item has a `request` or some `entries`, and an
 * `entry` if it is about one alone. An entry that a request is about is listed only with the
 * request. `edition` changes whenever the item does. Those that are `acceptable` along with others
 * come last.
 */
export const selectUndecidedItems = createSelector(
  [selectEntryList, selectRequestList, selectUsers, (state, now) => now],
  (entries, requests, users, now) => {
    const nameOf = ({userId}) => users[userId]?.name ?? '';
    const asked = requests
      .filter(isPending)
      .map(request => requestItem(request, {entries, requests, now}));
    const covered = new Set(asked.map(({entry}) => entry?.id));
    const flagged = entries
      .map(entry => withTimeFlags(entry, now))
      .filter(entry => entry.inReview && !covered.has(entry.id))
      .sort(byClockIn);
    const items = [...groupBy(flagged, itemIdOf)]
      .map(entriesItem)
      .sort(
        (a, b) => gravity(a) - gravity(b) || nameOf(a).localeCompare(nameOf(b)),
      );
    return [...asked, ...items].sort((a, b) => a.acceptable - b.acceptable);
  },
);

/** The undecided items that are mine to decide. */
export const selectReviewItems = createSelector(
  [selectUndecidedItems, selectRevieweeIds],
  (items, ids) => items.filter(({userId}) => ids.has(userId)),
);

export const selectReviewCount = (state, now) =>
  selectReviewItems(state, now).length;
