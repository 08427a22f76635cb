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
import {groupBy, groupByPerson} from '@punchwell/rules/totals';
import {createSelector} from '@reduxjs/toolkit';
import {selectRevieweeIds} from './accessSelectors';
import {selectLeaveList} from './leaveSelectors';
import {selectShiftList} from './scheduleSelectors';
import {listOf, selectEntryList, selectOrg, selectUsers} from './selectors';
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

/** An item for each person with shifts that nobody worked. Accepting it marks them absent. */
const selectMissedItems = createSelector(
  [selectShiftList, listOf('corrections'), selectLeaveList, selectOrg],
  (allShifts, corrections, leave, org) => {
    const pending = {
      corrections: groupByPerson(corrections.filter(isPending)),
      leave: groupByPerson(leave.filter(isPending)),
    };
    const askedBy = ({userId}) => ({
      corrections: pending.corrections.get(userId) ?? [],
      leave: pending.leave.get(userId) ?? [],
    });
    const missed = allShifts
      .filter(({attendance}) => attendance === 'missed')
      .filter(shift => !isAskedAbout(org, shift, askedBy(shift)))
      .map(shift => ({...shift, workDate: workDateOf(org, shift.start)}))
      .sort((a, b) => (a.start < b.start ? -1 : 1));
    return [...groupByPerson(missed)].map(([userId, shifts]) => ({
      id: `${userId}/missed`,
      edition: shifts.map(({id, revision}) => [id, revision]).join(),
      group: 'missed',
      userId,
      shifts,
      acceptable: true,
    }));
  },
);

/**
 * All that waits for a decision at `now`. An item has a `request`, some `shifts` or some `entries`,
 * and an `entry` if it is about one alone. An entry or a shift that a request is about is left to
 * the request. `edition` changes whenever the item does. Those that are `acceptable` along with
 * others come last.
 */
export const selectUndecidedItems = createSelector(
  [
    selectEntryList,
    selectRequestList,
    selectMissedItems,
    selectUsers,
    (state, now) => now,
  ],
  (entries, requests, missed, users, now) => {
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
