import {DAY_MS, msBetween} from '@punchwell/rules/calendar';
import {isLongBreak} from '@punchwell/rules/flags';
import {overtimeSpan} from '@punchwell/rules/payRules';
import {createSelector} from '@reduxjs/toolkit';
import {
  selectCurrentEntry,
  selectLockedUntil,
  selectMyEntries,
  selectWaitingPunches,
} from './punchSelectors';
import {selectMe, selectOrg, selectUserId} from './selectors';
import {ASK_MANAGER, WAITING} from './slices/punches';

const FACE_FLAGS = ['face_failed', 'face_missing'];

/** When the face lock that keeps me from clocking in ends, or null. */
export const selectClockInLock = (state, now) =>
  selectMe(state)?.faceCheck && !selectCurrentEntry(state)
    ? selectLockedUntil(state, now)
    : null;

/** My entries that the hours and overtime of a date's week depend on. */
export const selectEntriesAround = createSelector(
  [selectOrg, selectMyEntries, (state, date) => date],
  (org, entries, date) => {
    const {from, to} = overtimeSpan(org, date);
    return entries.filter(({workDate}) => from <= workDate && workDate <= to);
  },
);

const selectMyCorrections = createSelector(
  [state => state.records.corrections, selectUserId],
  (corrections, userId) =>
    Object.values(corrections).filter(each => each.userId === userId),
);

/** The latest clock-in time that I have asked a manager for and had no answer to, or null. */
export const selectAskedClockIn = createSelector(
  [selectMyCorrections, selectWaitingPunches],
  (corrections, punches) =>
    [
      ...corrections
        .filter(({kind, status}) => kind === 'clock_in' && status === 'pending')
        .map(({proposedIn}) => proposedIn),
      ...punches
        .filter(({kind, status}) => kind === ASK_MANAGER && status === WAITING)
        .map(({at}) => at),
    ]
      .sort()
      .pop() ?? null,
);

/** The punch of an entry that was probably made late, as `{kind, at}`, or null. */
function latePunchOf({clockOut, outOnSite, openFlags, breaks}) {
  if (clockOut && openFlags.includes('over_16h')) {
    return {kind: 'long_entry', at: clockOut};
  }
  if (outOnSite === false && openFlags.includes('outside_site')) {
    return {kind: 'left_site', at: clockOut};
  }
  const rest = breaks.filter(each => each.end && isLongBreak(each)).pop();
  return rest && openFlags.includes('long_break')
    ? {kind: 'long_break', at: rest.end, rest}
    : null;
}

function correctionOffer(entry, corrections) {
  const offer = !entry.waiting && latePunchOf(entry);
  const answersIt = ({entryId, status, createdAt}) =>
    entryId === entry.id && (status === 'pending' || createdAt >= offer.at);
  return offer && !corrections.some(answersIt) ? offer : null;
}

function newsOf(entry, corrections) {
  if (entry.standing === 'held') return [{kind: 'held'}];
  const face = FACE_FLAGS.find(flag => entry.openFlags.includes(flag));
  return [correctionOffer(entry, corrections), face && {kind: face}];
}

const selectAllNews = createSelector(
  [selectMyEntries, selectMyCorrections],
  (entries, corrections) => [
    ...corrections
      .filter(({kind, status}) => kind === 'clock_in' && status === 'rejected')
      .map(request => ({
        key: `ask_rejected/${request.id}`,
        kind: 'ask_rejected',
        at: request.decidedAt,
        request,
      })),
    ...entries
      .filter(entry => entry.standing !== 'void' && !entry.onPhoneOnly)
      .reverse()
      .flatMap(entry =>
        newsOf(entry, corrections)
          .filter(Boolean)
          .map(news => ({...news, key: `${news.kind}/${entry.id}`, entry})),
      ),
  ],
);

/**
 * What I should know about my records, newest first: `{key, kind, entry | request}`. News of a
 * moment (`at`) lasts a day, and the rest until a manager has dealt with it or I close it.
 */
export const selectNews = createSelector(
  [selectAllNews, state => state.punches.notes.dismissed, (state, now) => now],
  (news, dismissed, now) =>
    news.filter(
      ({key, at}) =>
        !dismissed?.includes(key) && !(at && msBetween(at, now) > DAY_MS),
    ),
);
