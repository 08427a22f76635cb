import {DAY_MS, HOUR_MS, msBetween} from './calendar.js';
import {proposedTimes} from './corrections.js';
import {overlaps, withBreakEnded} from './entryChecks.js';
import {FLAG_RULES, SINGLY, mergeFlags, timeFlags} from './flags.js';
import {settles} from './settling.js';
import {elapsedMs} from './workedTime.js';

/** A date that is further than this from the day of asking may have the wrong month or year. */
const FAR_MS = 31 * DAY_MS;
const LONG_SHIFT_MS = 12 * HOUR_MS;
const SMALL_GAIN_MS = 2 * HOUR_MS;

const dateOf = request => request.workDate ?? request.date;

const isFarOff = request =>
  [dateOf(request), request.proposedIn].some(
    when => when && Math.abs(msBetween(when, request.createdAt)) > FAR_MS,
  );

/** The latest "no" to the same person about the same date and kind of thing, if there was one. */
export const earlierRejection = (request, requests) =>
  requests
    .filter(
      other =>
        other.status === 'rejected' &&
        other.userId === request.userId &&
        other.kind === request.kind &&
        (request.kind === 'clock_in' || other.entryId === request.entryId) &&
        dateOf(other) === dateOf(request),
    )
    .sort((a, b) => msBetween(a.decidedAt, b.decidedAt))[0];

const wasEditedSince = ({editedAt, revision}, request) =>
  editedAt >= request.createdAt &&
  (editedAt > request.createdAt || revision >= request.revision);

function entryWarning(request, entry) {
  if (wasEditedSince(entry, request)) {
    return entry.standing === 'void' ? 'voided_since' : 'edited_since';
  }
  return (
    request.kind === 'change' && entry.standing !== 'counted' && 'uncounted'
  );
}

function isMadeLong(entry, result) {
  if (!result.clockOut) return false;
  const recordedMs = entry?.clockOut ? elapsedMs(entry) : 0;
  return (
    elapsedMs(result) > Math.max(LONG_SHIFT_MS, recordedMs + SMALL_GAIN_MS)
  );
}

/** The gravest flag to be decided singly that the approved times would have, or would settle. */
function flagAtStake(entry, result, now) {
  const settled = (entry?.openFlags ?? []).filter(
    flag =>
      !FLAG_RULES[flag]?.holds && settles('correction', flag, entry, result),
  );
  return mergeFlags(timeFlags(result, now), settled).find(
    flag => FLAG_RULES[flag].accept === SINGLY,
  );
}

function correctionWarnings(request, entries, now) {
  const entry = entries.find(({id}) => id === request.entryId);
  if (!entry && !request.proposedOut) return [];
  const times = withBreakEnded(proposedTimes(entry, request));
  const isMoved =
    entry &&
    request.proposedIn &&
    request.proposedOut &&
    !overlaps(entry, times);
  // A shift that is moved no longer has the end that was expected of it.
  const result = {...entry, ...times, ...(isMoved && {overrunsAt: null})};
  return [
    entry && entryWarning(request, entry),
    isMoved && 'moved',
    flagAtStake(entry, result, now) ??
      (isMadeLong(entry, result) && 'long_shift'),
  ];
}

function sickDayWarnings({userId, date}, entries) {
  const isUnderWay = entry =>
    entry.userId === userId &&
    entry.workDate === date &&
    entry.standing !== 'void' &&
    !entry.clockOut;
  return [entries.some(isUnderWay) && 'clocked_in'];
}

/**
 * Why a pending correction or sick day needs a closer look: names of warnings, or of flags. One
 * that has any can't be approved in bulk. `entries` and `requests` need only hold the person's on
 * that date.
 */
export const requestWarnings = (request, {entries, requests, now}) =>
  [
    isFarOff(request) && 'far_date',
    ...(request.date ? sickDayWarnings : correctionWarnings)(
      request,
      entries,
      now,
    ),
    earlierRejection(request, requests) && 'rejected_before',
  ].filter(Boolean);
