import {HOUR_MS, MINUTE_MS} from './calendar.js';
import {mealChoiceOf} from './meals.js';
import {hasOverrun} from './overrun.js';
import {shiftStart} from './switches.js';
import {breakLengthMs, elapsedMs} from './workedTime.js';

// How much attention accepting a flag takes.

/** Accepting it unseen could pay the wrong hours, so its entry is decided by itself. */
export const SINGLY = 'singly';
/** Its entry has a card of its own in Review, and can be accepted along with others. */
const IN_BULK = 'inBulk';
/** It is nearly always harmless, so a person's entries share one card. */
export const ROUTINE = 'routine';

export const LONG_ENTRY_MS = 16 * HOUR_MS;
const LONG_BREAK_MS = 90 * MINUTE_MS;
/** Accepting a shift or a break while it runs vouches for this much more of it. */
const STILL_RUNNING_MS = 8 * HOUR_MS;

/** It is measured from the start of its shift, so a Switch hides nothing. */
export const isLongEntry = (entry, now) =>
  elapsedMs({...entry, clockIn: shiftStart(entry)}, now) > LONG_ENTRY_MS;

/** Whether an entry has run so long that its clock-out was probably forgotten. */
export const seemsForgotten = (entry, now) =>
  isLongEntry(entry, now) || hasOverrun(entry, now);

export const isLongBreak = (rest, now) =>
  breakLengthMs(rest, now) > LONG_BREAK_MS;

const longBreaksMs = ({breaks}, now) =>
  breaks
    .filter(rest => isLongBreak(rest, now))
    .reduce((sum, rest) => sum + breakLengthMs(rest, now), 0);

const endsOffSite = ({inOnSite, outOnSite}) => [
  ...(inOnSite === false ? ['clockIn'] : []),
  ...(outOnSite === false ? ['clockOut'] : []),
];

/**
 * Every flag, the gravest first. Accepting or voiding an entry settles all of its flags.
 *
 * - `accept`: SINGLY, IN_BULK or ROUTINE.
 * - `settledBy`: the fields that it casts doubt on, or a function of the entry that gives them.
 *   An edit or an approved request settles it only by changing all of these.
 * - `holds(entry, now)`: for a flag that follows from the times. It comes and goes with them.
 * - `lengthMs(entry, now)`: the length that such a flag doubts, if not the whole entry's.
 *   Accepting vouches for that length, so the flag opens again when it grows.
 * - `asks(entry)` and `answer(entry)`: for a flag that is a question about pay. It is open for as long
 *   as it is asked and has no answer, and accepting the entry doesn't settle it.
 */
export const FLAG_RULES = {
  overlap: {accept: SINGLY, settledBy: ['standing']},
  no_clock_in: {accept: SINGLY, settledBy: ['standing']},
  voided_while_open: {accept: SINGLY, settledBy: ['standing']},
  provisional: {accept: IN_BULK, settledBy: ['standing']},
  over_16h: {accept: SINGLY, holds: isLongEntry},
  overran: {accept: SINGLY, holds: hasOverrun, settledBy: ['clockOut']},
  long_break: {
    accept: SINGLY,
    holds: (entry, now) => longBreaksMs(entry, now) > 0,
    lengthMs: longBreaksMs,
  },
  account_ended: {accept: SINGLY, settledBy: ['clockOut']},
  on_leave: {accept: SINGLY},
  own_edit: {accept: SINGLY},
  unproved: {accept: SINGLY},
  face_failed: {accept: SINGLY},
  face_lookalike: {accept: SINGLY},
  face_reused: {accept: SINGLY},
  mock_location: {accept: SINGLY},
  meal_missed: {
    accept: SINGLY,
    asks: ({missedMeals}) => missedMeals?.length > 0,
    answer: mealChoiceOf,
  },
  out_of_order: {accept: IN_BULK, settledBy: ['breaks']},
  face_missing: {accept: IN_BULK},
  pin_only: {accept: IN_BULK},
  face_not_live: {accept: IN_BULK},
  face_retried: {accept: IN_BULK},
  face_reenrolled: {accept: IN_BULK},
  lone_switch: {accept: IN_BULK},
  job_unassigned: {accept: IN_BULK, settledBy: ['jobId']},
  outside_site: {accept: IN_BULK, settledBy: endsOffSite},
  from_browser: {accept: IN_BULK},
  kiosk_moved: {accept: IN_BULK},
  was_online: {accept: IN_BULK},
  clock_skew: {accept: IN_BULK, settledBy: ['clockIn', 'clockOut']},
  no_position: {accept: ROUTINE, settledBy: ['clockOut']},
  sent_late: {accept: ROUTINE, settledBy: ['clockIn', 'clockOut']},
};

export const FLAGS = Object.keys(FLAG_RULES);

/** Why an entry is held. They stay open for as long as it is. */
export const HOLD_FLAGS = [
  'overlap',
  'no_clock_in',
  'voided_while_open',
  'provisional',
];

/** The flags that doubt who began a shift, or whether it counts. A Switch hands them on. */
export const SHIFT_FLAGS = [
  ...HOLD_FLAGS.filter(flag => flag !== 'overlap'),
  ...FLAGS.filter(flag => flag.startsWith('face_')),
  'unproved',
  'pin_only',
];

/** The flags of a clock-out that was probably forgotten. */
export const FORGOTTEN_FLAGS = ['over_16h', 'overran'];

/** The flags that follow from an entry's times. */
export const TIME_FLAGS = FLAGS.filter(flag => FLAG_RULES[flag].holds);

/** The flags that take an answer of their own. */
export const QUESTION_FLAGS = FLAGS.filter(flag => FLAG_RULES[flag].asks);

/** The open flags that accepting an entry would settle. */
export const acceptableFlags = ({openFlags}) =>
  openFlags.filter(flag => !QUESTION_FLAGS.includes(flag));

/** The flags of several lists, each once, the gravest first. */
export const mergeFlags = (...lists) =>
  FLAGS.filter(flag => lists.some(list => list.includes(flag)));

/** How an entry may be accepted, which is as its most demanding open flag says. */
export function howToAccept({openFlags}) {
  // A phone may be older than its server, and not know every flag.
  const ways = openFlags.map(flag => FLAG_RULES[flag]?.accept ?? SINGLY);
  return [SINGLY, IN_BULK].find(way => ways.includes(way)) ?? ROUTINE;
}

/** The time flags that are true of an entry at `now`. */
export const timeFlags = (entry, now) =>
  TIME_FLAGS.filter(flag => FLAG_RULES[flag].holds(entry, now));

/** The length that a time flag doubts. `now` ends whatever is still running. */
export const doubtedMs = (flag, entry, now) =>
  (FLAG_RULES[flag].lengthMs ?? elapsedMs)(entry, now);

function hasRunOn(flag, entry, now) {
  const vouchedMs = doubtedMs(flag, entry, entry.acceptedAt ?? entry.clockIn);
  return doubtedMs(flag, entry, now) - vouchedMs > STILL_RUNNING_MS;
}

/** The entry with the flags that it has earned just by staying open until `now`. */
export function withTimeFlags(entry, now) {
  if (entry.clockOut || entry.standing === 'void') return entry;
  const earned = timeFlags(entry, now)
    .filter(flag => !entry.openFlags.includes(flag))
    .filter(flag => !entry.flags.includes(flag) || hasRunOn(flag, entry, now));
  if (earned.length === 0) return entry;
  return {
    ...entry,
    flags: mergeFlags(entry.flags, earned),
    openFlags: mergeFlags(entry.openFlags, earned),
    inReview: true,
  };
}
