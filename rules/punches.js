import {MINUTE_MS, addMs, msBetween} from './calendar.js';
import {overlaps, plainBreaks} from './entryChecks.js';
import {LIMITS} from './limits.js';

export const CLOCK_IN = 'clock_in';
export const BREAK_START = 'break_start';
export const BREAK_END = 'break_end';
export const CLOCK_OUT = 'clock_out';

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

/**
 * The `{clockIn, standing}` of a shift begun at `at`, among the person's counted entries.
 * Phone and server clocks differ a little, so a start just inside the previous shift moves
 * to its end. Any other collision is held.
 */
export function placeShift(at, counted) {
  const justEnded = counted
    .filter(
      ({clockOut}) => clockOut && msBetween(at, clockOut) <= SKEW_LIMIT_MS,
    )
    .map(({clockOut}) => clockOut);
  const clockIn = justEnded.reduce(later, at);
  const collides = counted.some(other => overlaps(other, {clockIn}));
  return {clockIn, standing: collides ? 'held' : 'counted'};
}

const endBreaks = (breaks, at) =>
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

/** A closed entry as it stood at `at`, had nobody closed it. */
function reopenedAt(entry, at) {
  const begun = entry.breaks.filter(({start}) => start < at);
  const last = begun[begun.length - 1];
  const wasOnBreak = last && (last.end > at || last.end === entry.clockOut);
  return {
    ...entry,
    clockOut: null,
    state: wasOnBreak ? 'onBreak' : 'open',
    breaks: wasOnBreak ? [...begun.slice(0, -1), {...last, end: null}] : begun,
  };
}

const isSameBreak = (a, b) =>
  a.start === b.start || (a.start < b.end && b.start < a.end);

/**
 * A closed entry's `{clockOut, breaks}` as told by the punches that came for it
 * afterwards. Until their clock-out comes, it lasts at least to the latest of them.
 * A break of theirs replaces any that it meets, and the others stay.
 */
export function retell(entry, punches) {
  let told = reopenedAt(entry, punches[0].at);
  for (const {kind, at} of punches) {
    if (kind === BREAK_START && told.state === 'onBreak') {
      told = {...told, state: 'open', breaks: told.breaks.slice(0, -1)};
    }
    if (!wrongState(told, kind)) {
      told = {...told, ...punchChanges(told, kind, clampTime(told, at, at))};
    }
  }
  const clockOut = told.clockOut ?? later(entry.clockOut, lastPunchAt(told));
  const next = entry.breaks.find(({start}) => start > lastPunchAt(told));
  const breaks = endBreaks(told.breaks, next?.start ?? clockOut);
  const others = entry.breaks.filter(
    rest => rest.end <= clockOut && !breaks.some(b => isSameBreak(b, rest)),
  );
  return {clockOut, breaks: plainBreaks([...breaks, ...others])};
}

/** Whether a break or the clock-out has this time. */
export const hasTime = ({clockOut, breaks}, at) =>
  clockOut === at || breaks.some(({start, end}) => start === at || end === at);
