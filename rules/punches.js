import {MINUTE_MS, addMs, msBetween} from './calendar.js';
import {LIMITS} from './limits.js';

export const CLOCK_IN = 'clock_in';
export const BREAK_START = 'break_start';
export const BREAK_END = 'break_end';
export const CLOCK_OUT = 'clock_out';
/** A change of job or site in the middle of a shift. */
export const SWITCH = 'switch';
/** "Ask my manager", after a clock-in that was refused. */
export const ASK_MANAGER = 'ask_manager';

/** A phone's clock may be this far off before it is doubted. */
export const SKEW_LIMIT_MS = 2 * MINUTE_MS;
/** After this, only the phone vouches for a punch's time. */
export const LATE_AFTER_MS = 15 * MINUTE_MS;

// For each state, why a punch is refused. A punch that isn't listed is allowed.
const REFUSED = {
  closed: {
    [BREAK_START]: 'shift_ended',
    [BREAK_END]: 'shift_ended',
    [CLOCK_OUT]: 'shift_ended',
    [SWITCH]: 'shift_ended',
  },
  open: {[CLOCK_IN]: 'already_clocked_in', [BREAK_END]: 'not_on_break'},
  onBreak: {
    [CLOCK_IN]: 'already_clocked_in',
    [BREAK_START]: 'already_on_break',
  },
};

/** The code that refuses this kind of punch on an entry (or with none), or null if it is allowed. */
export function wrongState(entry, kind) {
  const code = REFUSED[entry?.state ?? 'closed'][kind];
  if (code) return code;
  const isFull =
    kind === BREAK_START && entry.breaks.length >= LIMITS.breaks.max;
  return isFull ? 'too_many_breaks' : null;
}

/** The time of an open entry's latest punch. */
export function lastPunchAt({clockIn, breaks}) {
  const last = breaks[breaks.length - 1];
  return last?.end ?? last?.start ?? clockIn;
}

export const earlier = (a, b) => (a < b ? a : b);
export const later = (a, b) => (a > b ? a : b);

/** The time that a punch takes: never in the future, nor before its entry's previous punch. */
export function clampTime(entry, at, now) {
  const past = earlier(at, now);
  return entry ? later(past, lastPunchAt(entry)) : past;
}

export const endBreaks = (breaks, at) =>
  breaks.map(each => (each.end ? each : {...each, end: at}));

/** What an allowed punch changes in an entry. */
export function punchChanges(entry, kind, at) {
  switch (kind) {
    case CLOCK_IN:
      return {state: 'open', clockIn: at, clockOut: null, breaks: []};
    case BREAK_START:
      return {
        state: 'onBreak',
        breaks: [...entry.breaks, {start: at, end: null}],
      };
    case BREAK_END:
      return {state: 'open', breaks: endBreaks(entry.breaks, at)};
    default:
      return {
        state: 'closed',
        clockOut: at,
        breaks: endBreaks(entry.breaks, at),
      };
  }
}

/** The flags for a queued punch that arrives at `now` and is recorded at `recordedAt`. */
export function queuedFlags(
  {queued, at, sentAt, clockChanged},
  recordedAt,
  now,
) {
  if (!queued) return [];
  const skewed = Math.abs(msBetween(sentAt, now)) > SKEW_LIMIT_MS;
  return [
    (skewed || clockChanged || recordedAt !== at) && 'clock_skew',
    msBetween(at, now) > LATE_AFTER_MS && 'sent_late',
  ].filter(Boolean);
}

/**
 * Whether a punch may have been tapped by `instant` (which may be null), going by the phone's
 * clock or by that clock set right.
 */
export function tappedBy(instant, {at, sentAt}, now) {
  const corrected = addMs(at, msBetween(sentAt, now));
  return Boolean(instant) && earlier(at, corrected) <= instant;
}
