import {DAY_MS, addMs, msBetween} from './calendar.js';
import {isLongBreak} from './flags.js';
import {LIMITS} from './limits.js';
import {Refusal} from './refusal.js';

// A problem is `{code, field, index}`: a refusal code, the field to show it beside and, for a
// break, its place in the list as given.

const isBefore = (instant, end) => !end || instant < end;

/** Whether two entries share any time. An open one runs on for ever; touching ends don't overlap. */
export const overlaps = (a, b) =>
  isBefore(a.clockIn, b.clockOut) && isBefore(b.clockIn, a.clockOut);

const isEmpty = ({start, end}) => start === end;

/** Just the start and end of each break, earliest first, so that the last one ends last. */
export const plainBreaks = breaks =>
  breaks
    .map(({start, end}) => ({start, end: end ?? null}))
    .sort((a, b) => msBetween(b.start, a.start) || isEmpty(b) - isEmpty(a));

export const sameBreaks = (a, b) =>
  JSON.stringify(plainBreaks(a)) === JSON.stringify(plainBreaks(b));

/** The entry with a break that was running at its clock-out ended there. */
export function withBreakEnded(entry) {
  const {clockOut, breaks} = entry;
  const wasRunning = rest => clockOut && !rest.end && rest.start <= clockOut;
  return {
    ...entry,
    breaks: breaks.map(rest =>
      wasRunning(rest) ? {...rest, end: clockOut} : rest,
    ),
  };
}

function breakProblem({clockIn, clockOut, breaks}, {start, end}, index) {
  if (end && end < start) return 'break_ends_before_start';
  if (start < clockIn || (clockOut && (end ?? start) > clockOut)) {
    return 'break_outside_entry';
  }
  const collides = other =>
    isBefore(start, other.end) && isBefore(other.start, end);
  return breaks.slice(0, index).some(collides) ? 'breaks_overlap' : null;
}

/** What no entry may have, however it was made, or null. */
export function orderProblem(times) {
  if (times.clockOut && times.clockOut < times.clockIn) {
    return {code: 'out_before_in', field: 'clockOut'};
  }
  const entry = withBreakEnded(times);
  const codes = entry.breaks.map((rest, i) => breakProblem(entry, rest, i));
  const index = codes.findIndex(Boolean);
  return index < 0 ? null : {code: codes[index], field: 'breaks', index};
}

const instantsOf = ({clockIn, clockOut, breaks}) =>
  [
    {at: clockIn, field: 'clockIn'},
    {at: clockOut, field: 'clockOut'},
    ...breaks.flatMap(({start, end}, index) =>
      [start, end].map(at => ({at, field: 'breaks', index})),
    ),
  ].filter(({at}) => at);

// A break with no end runs on to the clock-out, but mustn't take hours of pay with it unasked.
function unendedBreak({clockOut, breaks}) {
  const index = breaks.findIndex(
    rest => clockOut && !rest.end && isLongBreak(rest, clockOut),
  );
  return index < 0
    ? null
    : {code: 'break_end_required', field: 'breaks', index};
}

/** The first problem with `{clockIn, clockOut, breaks}` as a person typed them, or null. */
export function timesProblem(times, now) {
  if (!times.clockIn) return {code: 'clock_in_required', field: 'clockIn'};
  const earliest = addMs(now, -LIMITS.rangeDays.max * DAY_MS);
  for (const {at, ...place} of instantsOf(times)) {
    if (at > now) return {code: 'time_in_future', ...place};
    if (at < earliest) return {code: 'date_too_far', ...place};
  }
  if (times.clockOut === times.clockIn) {
    return {code: 'out_before_in', field: 'clockOut'};
  }
  return orderProblem(times) ?? unendedBreak(times);
}

/** Throws a problem as its refusal. Does nothing with null. */
export function refuseProblem(problem) {
  if (!problem) return;
  const {code, ...details} = problem;
  throw new Refusal(code, details);
}
