import {DAY_MS, addMs} from '@punchwell/rules/calendar';
import {
  FORGOTTEN_FLAGS,
  isLongEntry,
  seemsForgotten,
} from '@punchwell/rules/flags';
import {createSelector} from '@reduxjs/toolkit';
import {selectLastEntry} from './nextShiftSelectors';
import {
  selectDismissed,
  selectMyEntries,
  selectWaitingPunches,
} from './punchSelectors';
import {isPunchOf} from './queuedEntries';
import {ASK_END, WAITING} from './slices/punches';
import {isPending, selectMyRequests} from './timesheetSelectors';

const QUESTION_LIFE_MS = 21 * DAY_MS;

export const isFlaggedForgotten = ({openFlags}) =>
  openFlags.some(flag => FORGOTTEN_FLAGS.includes(flag));

// An entry's id changes when a queued shift reaches the server.
const keyOf = (topic, {clientId, id}) => `${topic}/${clientId ?? id}`;

export const lateClockOutKey = entry => keyOf('late_clock_out', entry);

/** What is in doubt about an entry's end, as `{kind, key}`, and `at` for a doubtful tap; or null. */
function doubtOf(entry, now) {
  const {clockOut, lateClockOut} = entry;
  if (!clockOut) {
    // Someone who was still working is asked once more, after 16 hours.
    const key = keyOf(isLongEntry(entry, now) ? 'over_16h' : 'overran', entry);
    return seemsForgotten(entry, now) ? {kind: 'forgotten', key} : null;
  }
  if (lateClockOut > clockOut) {
    return {
      kind: 'late_clock_out',
      key: lateClockOutKey(entry),
      at: lateClockOut,
    };
  }
  return isFlaggedForgotten(entry)
    ? {kind: 'forgotten', key: keyOf('forgotten', entry), at: clockOut}
    : null;
}

export function askedEndOf(entry, requests, unsent) {
  const queued = unsent.find(
    item =>
      item.kind === ASK_END &&
      item.status === WAITING &&
      isPunchOf(entry, item),
  );
  const sent = requests.find(
    request => request.entryId === entry.id && isPending(request),
  );
  return queued?.at ?? sent?.proposedOut ?? null;
}

/** The clock-out that I have asked a manager to give an entry, and had no answer to; or null. */
export const selectAskedEnd = (state, entry) =>
  askedEndOf(entry, selectMyRequests(state), selectWaitingPunches(state));

/** Whether my last shift was forgotten, and runs on past the end that I have asked for. */
export function selectAwaitsRealEnd(state) {
  const entry = selectLastEntry(state);
  return Boolean(
    entry && isFlaggedForgotten(entry) && selectAskedEnd(state, entry),
  );
}

/** The newest thing to ask me about when I left, as `{key, kind, entry}`, or null. */
export const selectQuestion = createSelector(
  [
    selectMyEntries,
    selectMyRequests,
    selectWaitingPunches,
    selectDismissed,
    (state, now) => now,
  ],
  (entries, requests, unsent, dismissed, now) => {
    function isAnswered({kind, entry, at}) {
      const askedEnd = askedEndOf(entry, requests, unsent);
      const isAnswer = ({entryId, source, createdAt}) =>
        entryId === entry.id && source === 'person' && createdAt >= at;
      return (
        (kind === 'forgotten' ? askedEnd : askedEnd >= at) ||
        requests.some(isAnswer)
      );
    }
    const since = addMs(now, -QUESTION_LIFE_MS);
    const doubts = entries
      .filter(({standing}) => standing !== 'void')
      .map(entry => ({...doubtOf(entry, now), entry}))
      .filter(({key}) => key && !dismissed.has(key))
      .filter(doubt => !doubt.at || (doubt.at > since && !isAnswered(doubt)));
    return doubts.pop() ?? null;
  },
);
