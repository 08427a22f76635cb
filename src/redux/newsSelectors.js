import {DAY_MS, addMs} from '@punchwell/rules/calendar';
import {isLongBreak} from '@punchwell/rules/flags';
import {isProvisional} from '@punchwell/rules/provisional';
import {createSelector} from '@reduxjs/toolkit';
import {askedEndOf, isFlaggedForgotten} from './leavingSelectors';
import {
  selectDismissed,
  selectMyEntries,
  selectWaitingPunches,
} from './punchSelectors';
import {isPending, selectMyRequests} from './timesheetSelectors';

const FACE_FLAGS = ['face_failed', 'face_missing'];
const ANSWERS = ['approved', 'rejected'];

const OFFER_MS = DAY_MS;
export const FRESH_ANSWER_MS = 3 * DAY_MS;
const FRESH_EDIT_MS = 21 * DAY_MS;

/** The punch of an entry that was probably made late, as `{kind, at}`, or null. */
function latePunchOf({clockOut, outOnSite, openFlags, breaks}) {
  // Home has a question of its own for that.
  if (isFlaggedForgotten({openFlags})) return null;
  if (outOnSite === false && openFlags.includes('outside_site')) {
    return {kind: 'left_site', at: clockOut};
  }
  const rest = breaks.filter(each => each.end && isLongBreak(each)).pop();
  return rest && openFlags.includes('long_break')
    ? {kind: 'long_break', at: rest.end, rest}
    : null;
}

function correctionOffer(entry, requests, unsent) {
  const offer =
    !entry.waiting &&
    !askedEndOf(entry, requests, unsent) &&
    latePunchOf(entry);
  const answersIt = ({entryId, status, createdAt}) =>
    entryId === entry.id && (status === 'pending' || createdAt >= offer.at);
  return offer && !requests.some(answersIt)
    ? {...offer, until: addMs(offer.at, OFFER_MS)}
    : null;
}

function newsOf(entry, requests, unsent) {
  if (isProvisional(entry)) return [];
  if (entry.standing === 'held') return [{kind: 'held'}];
  const face = FACE_FLAGS.find(flag => entry.openFlags.includes(flag));
  const isProposed = requests.some(
    each =>
      each.entryId === entry.id && each.source === 'punches' && isPending(each),
  );
  return [
    correctionOffer(entry, requests, unsent),
    isProposed && {kind: 'proposed'},
    face && {kind: face},
  ];
}

const isAnswered = ({status, decidedBy, userId}) =>
  ANSWERS.includes(status) && decidedBy !== userId;

const wasEditedUnasked = ({userId, editedBy, editedAt}) =>
  editedAt && editedBy !== userId;

/** Makes a selector of the items of `list(entries, requests, unsent)` that aren't dismissed or past their `until`. */
const unseen = list =>
  createSelector(
    [
      createSelector(
        [selectMyEntries, selectMyRequests, selectWaitingPunches],
        list,
      ),
      selectDismissed,
      (state, now) => now,
    ],
    (items, dismissed, now) =>
      items.filter(({key, until}) => !dismissed.has(key) && !(until < now)),
  );

/** What needs attention about my punches, newest first: `{key, kind, entry}`. */
export const selectNews = unseen((entries, requests, unsent) =>
  entries
    .filter(entry => entry.standing !== 'void' && !entry.onPhoneOnly)
    .reverse()
    .flatMap(entry =>
      newsOf(entry, requests, unsent)
        .filter(Boolean)
        .map(news => ({...news, key: `${news.kind}/${entry.id}`, entry})),
    ),
);

/** Managers' recent answers and edits: `{key, request | entry}`. A later one has a new key. */
export const selectDecisions = unseen((entries, requests) => [
  ...requests.filter(isAnswered).map(request => ({
    key: `answered/${request.id}/${request.decidedAt}`,
    until: addMs(request.decidedAt, FRESH_ANSWER_MS),
    request,
  })),
  ...entries
    .filter(wasEditedUnasked)
    .reverse()
    .map(entry => ({
      key: `edited/${entry.id}/${entry.editedAt}`,
      until: addMs(entry.editedAt, FRESH_EDIT_MS),
      entry,
    })),
]);
