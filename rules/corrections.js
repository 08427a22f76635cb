import {HOUR_MS, msBetween} from './calendar.js';
import {overlaps, plainBreaks, sameBreaks} from './entryChecks.js';
import {byClockIn} from './overtime.js';

/** A clock-in this soon after a failed try is the same shift, even past midnight. */
const SAME_SHIFT_MS = 4 * HOUR_MS;

/** The `{clockIn, clockOut, breaks}` that approving would give. Either argument may be null. */
export const proposedTimes = (entry, correction) => ({
  clockIn: correction?.proposedIn ?? entry?.clockIn ?? null,
  clockOut: correction?.proposedOut ?? entry?.clockOut ?? null,
  breaks: plainBreaks(correction?.proposedBreaks ?? entry?.breaks ?? []),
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
 * The shift that a request for a missed clock-in is about: the person's next counted entry, if
 * it began that day or soon after. With none, approving the request opens an entry.
 */
export function shiftToExtend({userId, proposedIn, workDate}, entries) {
  const [next] = entries
    .filter(entry => entry.userId === userId && entry.standing === 'counted')
    .filter(entry => overlaps(entry, {clockIn: proposedIn}))
    .sort(byClockIn);
  const isSameShift =
    next &&
    (next.workDate === workDate ||
      msBetween(proposedIn, next.clockIn) <= SAME_SHIFT_MS);
  return isSameShift ? next : null;
}
