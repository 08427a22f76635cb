import {msBetween} from '../calendar.js';
import {SKEW_LIMIT_MS, clampTime, earlier, later} from '../punches.js';
import {countedAmong} from '../standing.js';
import {CUT_SHORT} from './effects.js';

// What a clock-in and "Ask my manager" have in common.

/** Phone and server clocks differ a little, so a start just inside the last entry moves to its end. */
export function startTime({person, entries, now}, wanted) {
  const at = earlier(wanted, person.active ? now : person.deactivatedAt);
  return countedAmong(entries)
    .map(({clockOut}) => clockOut)
    .filter(end => end && msBetween(at, end) <= SKEW_LIMIT_MS)
    .reduce(later, at);
}

/** Someone who has been deactivated can't be left on the clock. */
export const endAtDeactivation = ({person, now}, entry) =>
  !person.active &&
  !entry.clockOut && {
    changes: {clockOut: clampTime(entry, person.deactivatedAt, now)},
    raise: ['account_ended'],
    outcome: CUT_SHORT,
  };
