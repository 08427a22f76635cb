import {isAskedAbout} from '@punchwell/rules/attendance';
import {needsClockOut} from '@punchwell/rules/corrections';
import {
  FLAGS,
  ROUTINE,
  SINGLY,
  howToAccept,
  withTimeFlags,
} from '@punchwell/rules/flags';
import {byClockIn} from '@punchwell/rules/overtime';
import {workDateOf} from '@punchwell/rules/payRules';
import {requestWarnings} from '@punchwell/rules/requestWarnings';
import {groupBy} from '@punchwell/rules/totals';
import {createSelector} from '@reduxjs/toolkit';
import {selectRevieweeIds} from './accessSelectors';
import {acrossPeople} from './acrossPeople';
import {publishedAmong} from './scheduleSelectors';
import {selectNow, selectOrg, selectUsers} from './selectors';
import {
  entryOfRequest,
  isLeave,
  isPending,
  oldestFirst,
  selectRequestsByPerson,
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

const byStart = (a, b) => (a.start < b.start ? -1 : 1);

const missedItem = shifts => ({
  id: `${shifts[0].userId}/missed`,
  edition: shifts.map(({id, revision}) => [id, revision]).join(),
  group: 'missed',
  userId: shifts[0].userId,
  shifts,
  acceptable: true,
});

/** An item for each person with shifts that nobody worked. Accepting it marks them absent. */
const selectMissedItems = createSelector(
  [
    acrossPeople(
      ['shifts', 'corrections', 'leave'],
      [selectOrg],
      (rows, org) => {
        const shifts = publishedAmong(rows.shifts)
          .filter(({attendance}) => attendance === 'missed')
          .filter(shift => !isAskedAbout(org, shift, rows))
          .map(shift => ({...shift, workDate: workDateOf(org, shift.start)}))
          .sort(byStart);
        return shifts.length > 0 ? [missedItem(shifts)] : [];
      },
    ),
  ],
  items => [...items].sort((a, b) => byStart(a.shifts[0], b.shifts[0])),
);

const selectFlaggedEntries = acrossPeople(
  ['entries'],
  [selectNow],
  ({entries}, now) =>
    entries
      .map(entry => withTimeFlags(entry, now))
      .filter(({inReview}) => inReview),
);

const selectRequestItems = createSelector(
  [
    acrossPeople(
      ['entries', 'corrections', 'leave'],
      [selectRequestsByPerson, selectNow],
      ({userId, entries}, requestsByPerson, now) => {
        const requests = requestsByPerson.get(userId) ?? [];
        return requests
          .filter(isPending)
          .map(request => requestItem(request, {entries, requests, now}));
      },
    ),
  ],
  items => [...items].sort((a, b) => oldestFirst(a.request, b.request)),
);

/**
 * All that waits for a decision at `now`. An item has a `request`, some `shifts` or some `entries`,
 * and an `entry` if it is about one alone. An entry or a shift that a request is about is left to
 * the request. `edition` changes whenever the item does. Those that are `acceptable` along with
 * others come last.
 */
export const selectUndecidedItems = createSelector(
  [selectRequestItems, selectFlaggedEntries, selectMissedItems, selectUsers],
  (asked, entries, missed, users) => {
    const nameOf = ({userId}) => users[userId]?.name ?? '';
    const covered = new Set(asked.map(({entry}) => entry?.id));
    const flagged = entries.filter(({id}) => !covered.has(id)).sort(byClockIn);
    const items = [...groupBy(flagged, itemIdOf)]
      .map(entriesItem)
      .sort(
        (a, b) => gravity(a) - gravity(b) || nameOf(a).localeCompare(nameOf(b)),
      );
    return [...asked, ...items, ...missed].sort(
      (a, b) => a.acceptable - b.acceptable,
    );
  },
);

/** The undecided items that are mine to decide. */
export const selectReviewItems = createSelector(
  [selectUndecidedItems, selectRevieweeIds],
  (items, ids) => items.filter(({userId}) => ids.has(userId)),
);

export const selectReviewCount = (state, now) =>
  selectReviewItems(state, now).length;
