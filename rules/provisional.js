import {HOUR_MS, msBetween} from './calendar.js';
import {byClockIn} from './overtime.js';
import {isOnTheClock} from './standing.js';

/** Tries, requests and clock-ins this close together are for the same shift. */
const SAME_ARRIVAL_MS = HOUR_MS;

export const isSameArrival = (a, b) =>
  Math.abs(msBetween(a, b)) <= SAME_ARRIVAL_MS;

/** Whether an entry began with "Ask my manager", and counts nothing until that is approved. */
export const isProvisional = entry =>
  Boolean(entry?.openFlags?.includes('provisional'));

/** Whether a clock-in at `at` would carry on this provisional entry, rather than start another. */
export const canBeVerified = (entry, at) =>
  isProvisional(entry) &&
  !entry.editedBy &&
  entry.breaks.length === 0 &&
  isSameArrival(entry.clockIn, at);

/** Whether the person began it themselves. An entry that a manager added has no `clientId`. */
export const wasPunched = entry => Boolean(entry.clientId);

/**
 * The entry, among one person's, that they are working on, or null. A held one runs like any
 * other until they clock in afresh, and is then left for a manager to end.
 */
export function runningEntry(entries) {
  if (entries.every(({clockOut}) => clockOut)) return null;
  const kept = entries.filter(({standing}) => standing !== 'void');
  // A phone may hear of the part that a Switch began before it hears that the last one ended.
  const ended = kept
    .filter(({clockOut}) => !clockOut)
    .map(each => each.continuesId ?? null);
  const live = kept.filter(({id}) => !ended.includes(id));
  const counted = live.find(isOnTheClock);
  if (counted && wasPunched(counted)) return counted;
  const latest = live.filter(wasPunched).sort(byClockIn).at(-1);
  return latest && !latest.clockOut ? latest : (counted ?? null);
}
