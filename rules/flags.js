import {HOUR_MS, MINUTE_MS} from './calendar.js';
import {breakLengthMs, elapsedMs} from './workedTime.js';

/** Why an entry is held. They stay open for as long as it is. */
export const HOLD_FLAGS = ['overlap', 'no_clock_in', 'voided_while_open'];

/** Every flag, in review order: the gravest first, the one to accept in bulk last. */
export const FLAGS = [
  ...HOLD_FLAGS,
  'account_ended',
  'out_of_order',
  'on_sick_day',
  'face_failed',
  'face_missing',
  'face_lookalike',
  'face_reenrolled',
  'mock_location',
  'outside_site',
  'over_16h',
  'long_break',
  'clock_skew',
  'sent_late',
];

/** The flags that follow from an entry's times, and go when an edit makes them untrue. */
export const TIME_FLAGS = ['over_16h', 'long_break'];

const LONG_ENTRY_MS = 16 * HOUR_MS;
const LONG_BREAK_MS = 90 * MINUTE_MS;

/** The flags of several lists, each once, in review order. */
export const mergeFlags = (...lists) =>
  FLAGS.filter(flag => lists.some(list => list.includes(flag)));

export const isLongEntry = (entry, now) =>
  elapsedMs(entry, now) > LONG_ENTRY_MS;

export const isLongBreak = (rest, now) =>
  breakLengthMs(rest, now) > LONG_BREAK_MS;

/** The time flags that are true of an entry at `now`. */
export const timeFlags = (entry, now) => [
  ...(isLongEntry(entry, now) ? ['over_16h'] : []),
  ...(entry.breaks.some(rest => isLongBreak(rest, now)) ? ['long_break'] : []),
];

/** The entry with the flags that it has earned just by staying open until `now`. */
export function withTimeFlags(entry, now) {
  if (entry.clockOut || entry.standing === 'void') return entry;
  const earned = timeFlags(entry, now).filter(
    flag => !entry.flags.includes(flag),
  );
  if (earned.length === 0) return entry;
  return {
    ...entry,
    flags: mergeFlags(entry.flags, earned),
    openFlags: mergeFlags(entry.openFlags, earned),
    inReview: true,
  };
}
