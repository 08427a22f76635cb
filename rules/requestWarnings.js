import {DAY_MS, HOUR_MS, msBetween} from './calendar.js';
import {proposedTimes} from './corrections.js';
import {overlaps, withBreakEnded} from './entryChecks.js';
import {
  FLAG_RULES,
  QUESTION_FLAGS,
  SINGLY,
  mergeFlags,
  timeFlags,
} from './flags.js';
import {isDayOff, isPaid} from './leave.js';
import {settles} from './settling.js';
import {elapsedMs} from './workedTime.js';

/** A date that is further than this from the day of asking may have the wrong month or year. */
const FAR_MS = 31 * DAY_MS;
/** Leave that isn't for illness is planned up to this far ahead. */
const PLANNED_MS = 330 * DAY_MS;
const LONG_SHIFT_MS = 12 * HOUR_MS;
const SMALL_GAIN_MS = 2 * HOUR_MS;

const lastDateOf = request => request.to ?? request.workDate;

function isFarOff({kind, type, workDate, proposedIn, createdAt}) {
  const aheadMs = kind === 'leave' && type !== 'sick' ? PLANNED_MS : FAR_MS;
  return [workDate, proposedIn]
    .filter(Boolean)
    .map(when => msBetween(createdAt, when))
    .some(ms => ms < -FAR_MS || ms > aheadMs);
}

/** The latest "no" to the same person about the same date and kind of thing, if there was one. */
export const earlierRejection = (request, requests) =>
  requests
    .filter(
      other =>
        other.status === 'rejected' &&
        other.userId === request.userId &&
        other.kind === request.kind &&
        (request.kind === 'clock_in' || other.entryId === request.entryId) &&
        other.workDate <= lastDateOf(request) &&
        request.workDate <= lastDateOf(other),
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
  // New times may remove a missed meal, and with it a premium that was already decided.
  const asked = QUESTION_FLAGS.filter(flag => entry?.flags.includes(flag));
  return mergeFlags(timeFlags(result, now), settled, asked).find(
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

const hasWeekOff = days =>
  days.some((_, i) => days.slice(i, i + 7).filter(isDayOff).length === 7);

function leaveWarnings({userId, type, days, minutes}, entries) {
  const dates = days
    .filter(({portion}) => portion === 'whole')
    .map(({date}) => date);
  const work = entries.filter(
    entry =>
      entry.userId === userId &&
      entry.standing !== 'void' &&
      dates.includes(entry.workDate),
  );
  const isUnderWay = work.some(({clockOut}) => !clockOut);
  return [
    isUnderWay && 'clocked_in',
    !isUnderWay && work.length > 0 && minutes > 0 && 'also_worked',
    isPaid({type}) && minutes === 0 && 'no_hours',
    isPaid({type}) && hasWeekOff(days) && 'unpaid_week',
  ];
}

/**
 * Why a pending correction or leave needs a closer look: names of warnings, or of flags. One
 * that has any can't be approved in bulk. `entries` and `requests` need only hold the person's on
 * its dates.
 */
export const requestWarnings = (request, {entries, requests, now}) =>
  [
    request.unproved && 'not_proved',
    isFarOff(request) && 'far_date',
    ...(request.kind === 'leave' ? leaveWarnings : correctionWarnings)(
      request,
      entries,
      now,
    ),
    earlierRejection(request, requests) && 'rejected_before',
  ].filter(Boolean);
