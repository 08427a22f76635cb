import {HOUR_MS, msBetween} from './calendar.js';
import {overlaps, plainBreaks, sameBreaks} from './entryChecks.js';
import {isLongEntry} from './flags.js';
import {byClockIn} from './overtime.js';

/** A clock-in this soon after a failed try is the same shift, even past midnight. */
const SAME_SHIFT_MS = 4 * HOUR_MS;

/** A request made in mid-shift says nothing about the break punches that came after it. */
function withLaterPunches({proposedBreaks, createdAt}, punched) {
  const isProposed = rest => proposedBreaks.some(b => b.start === rest.start);
  const later = punched.filter(b => b.start >= createdAt && !isProposed(b));
  const running = punched.find(b => !later.includes(b) && b.end >= createdAt);
  return [
    ...proposedBreaks.map(rest => ({...rest, end: rest.end ?? running?.end})),
    ...later,
  ];
}

function breaksAfter(entry, correction) {
  const punched = entry?.breaks ?? [];
  if (!correction?.proposedBreaks) return punched;
  if (correction.proposedOut) return correction.proposedBreaks;
  return withLaterPunches(correction, punched);
}

/** The `{clockIn, clockOut, breaks}` that approving would give. Either argument may be null. */
export const proposedTimes = (entry, correction) => ({
  clockIn: correction?.proposedIn ?? entry?.clockIn ?? null,
  clockOut: correction?.proposedOut ?? entry?.clockOut ?? null,
  breaks: plainBreaks(breaksAfter(entry, correction)),
});

/** A request's three proposed fields, each null where `times` agrees with the entry. */
export const proposalFor = (entry, {clockIn, clockOut, breaks}) => ({
  proposedIn: clockIn === entry.clockIn ? null : clockIn,
  proposedOut: clockOut === entry.clockOut ? null : clockOut,
  proposedBreaks: sameBreaks(breaks, entry.breaks) ? null : plainBreaks(breaks),
});

export const proposesNothing = ({proposedIn, proposedOut, proposedBreaks}) =>
  !proposedIn && !proposedOut && !proposedBreaks;

/**
 * An entry's `pending` request, or a new one, with `times` (any of `clockIn`, `clockOut` and
 * `breaks`) merged in. Null if only punches asked for anything, and they now agree with the entry.
 */
export function requestAfter(entry, pending, times) {
  const wanted = {...proposedTimes(entry, pending), ...times};
  const proposal = proposalFor(entry, wanted);
  if (!proposesNothing(proposal)) return {...pending, ...proposal};
  return pending?.source === 'person' ? pending : null;
}

const nextEntry = ({userId, proposedIn}, entries) =>
  entries
    .filter(entry => entry.userId === userId && entry.standing === 'counted')
    .filter(entry => overlaps(entry, {clockIn: proposedIn}))
    .sort(byClockIn)[0];

/**
 * The shift that a request for a missed clock-in is about: the person's next counted entry, if
 * it began that day or soon after. With none, approving the request opens an entry.
 */
export function shiftToExtend(request, entries) {
  const next = nextEntry(request, entries);
  const isSameShift =
    next &&
    (next.workDate === request.workDate ||
      msBetween(request.proposedIn, next.clockIn) <= SAME_SHIFT_MS);
  return isSameShift ? next : null;
}

/** Whether a missed clock-in is too old to open an entry, so that the manager must give its end. */
export const needsClockOut = (request, entries, now) =>
  !shiftToExtend(request, entries) &&
  (Boolean(nextEntry(request, entries)) ||
    isLongEntry({clockIn: request.proposedIn}, now));
