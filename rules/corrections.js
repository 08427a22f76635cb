import {plainBreaks, sameBreaks} from './entryChecks.js';
import {isLongEntry} from './flags.js';

/** A request made in mid-shift says nothing about the break punches that came after it. */
function withLaterPunches({proposedBreaks, createdAt}, punched) {
  const isProposed = rest => proposedBreaks.some(b => b.start === rest.start);
  const later = punched.filter(b => b.start >= createdAt && !isProposed(b));
  const running = punched.filter(b => !later.includes(b) && b.end >= createdAt);
  const endOf = ({start, end}) => end ?? running.find(b => b.end >= start)?.end;
  return [
    ...proposedBreaks.map(rest => ({...rest, end: endOf(rest)})),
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

export const proposesNothing = request =>
  !request.proposedIn &&
  !request.proposedOut &&
  !request.proposedBreaks &&
  !request.proposedSwitches;

/**
 * An entry's `pending` request, or a new one, with `times` (any of `clockIn`, `clockOut`, `breaks`
 * and `switches`, and whether they are `unproved`) merged in. Null if only punches asked for
 * anything, and they now agree with the entry.
 */
export function requestAfter(entry, pending, times) {
  const wanted = {...proposedTimes(entry, pending), ...times};
  const proposal = {
    ...proposalFor(entry, wanted),
    // A provisional entry's request asks for the very start that the entry has.
    proposedIn: times.clockIn ?? pending?.proposedIn ?? null,
    proposedSwitches: times.switches ?? pending?.proposedSwitches ?? null,
    unproved: Boolean(times.unproved || pending?.unproved),
  };
  if (!proposesNothing(proposal)) return {...pending, ...proposal};
  return pending?.source === 'person' ? pending : null;
}

/**
 * Whether approving a missed clock-in needs the manager to give its end: it has none, and can't
 * still be running because it is too old or another shift has followed it.
 */
export function needsClockOut(request, entries, now) {
  const entry = entries.find(({id}) => id === request.entryId);
  const times = proposedTimes(entry, request);
  const isEndless =
    request.kind === 'clock_in' &&
    entry?.standing !== 'counted' &&
    !times.clockOut;
  const follows = other =>
    other !== entry &&
    other.userId === request.userId &&
    other.standing !== 'void' &&
    other.clockIn >= times.clockIn;
  return isEndless && (isLongEntry(times, now) || entries.some(follows));
}
