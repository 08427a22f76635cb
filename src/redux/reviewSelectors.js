import {needsClockOut} from '@punchwell/rules/corrections';
import {FLAGS, TIME_FLAGS, withTimeFlags} from '@punchwell/rules/flags';
import {byClockIn} from '@punchwell/rules/overtime';
import {createSelector} from '@reduxjs/toolkit';
import {selectRevieweeIds} from './accessSelectors';
import {selectEntryList} from './selectors';
import {
  entryOfRequest,
  isPending,
  isSickDay,
  selectRequestList,
} from './timesheetSelectors';

/** Whether a punch was probably forgotten, so that accepting the entry would pay the wrong hours. */
export const isForgotten = entry =>
  entry.openFlags.some(flag => TIME_FLAGS.includes(flag));

const gravity = entry => FLAGS.indexOf(entry.openFlags[0]);

function requestItem(request, entries, now) {
  const stored = entryOfRequest(request, entries);
  const entry = stored && withTimeFlags(stored, now);
  return {
    id: request.id,
    edition: [request.id, request.revision, entry?.openFlags].join(),
    group: isSickDay(request) ? 'sickDays' : 'corrections',
    userId: request.userId,
    workDate: request.workDate,
    request,
    entry,
    acceptable: !(
      request.kind === 'clock_in' && needsClockOut(request, entries, now)
    ),
  };
}

function entryItem(entry) {
  const isHeld = entry.standing === 'held';
  return {
    id: entry.id,
    edition: [entry.id, entry.version, entry.openFlags].join(),
    group: entry.openFlags[0] === 'sent_late' ? 'late' : 'flagged',
    userId: entry.userId,
    workDate: entry.workDate,
    entry,
    acceptable: !isHeld && !isForgotten(entry),
  };
}

/**
 * All that waits for a decision at `now`. An entry that a request is about is listed once, with
 * the request. `edition` changes whenever the item does, and `acceptable` says that it can be
 * accepted along with others, with no further question.
 */
export const selectUndecidedItems = createSelector(
  [selectEntryList, selectRequestList, (state, now) => now],
  (entries, requests, now) => {
    const asked = requests
      .filter(isPending)
      .map(request => requestItem(request, entries, now));
    const covered = new Set(asked.map(({entry}) => entry?.id));
    const flagged = entries
      .map(entry => withTimeFlags(entry, now))
      .filter(entry => entry.inReview && !covered.has(entry.id))
      .sort((a, b) => gravity(a) - gravity(b) || byClockIn(a, b));
    return [...asked, ...flagged.map(entryItem)];
  },
);

/** The undecided items that are mine to decide. */
export const selectReviewItems = createSelector(
  [selectUndecidedItems, selectRevieweeIds],
  (items, ids) => items.filter(({userId}) => ids.has(userId)),
);

export const selectReviewCount = (state, now) =>
  selectReviewItems(state, now).length;
