import {MINUTE_MS, addMs, msBetween} from './calendar.js';
import {Refusal} from './refusal.js';

export const PASS_SCORE = 0.8;
const MAX_FAILURES = 3;
export const FAILURE_WINDOW_MS = 10 * MINUTE_MS;
export const LOCK_MS = 10 * MINUTE_MS;

/** How long after a live selfie its pass can start a shift. */
export const PASS_LIFE_MS = 5 * MINUTE_MS;

export const faceResultOf = score => (score >= PASS_SCORE ? 'pass' : 'fail');

/** Where a person stands at `now`, given the instants of their failed live selfies. */
export function lockout(failures, now) {
  const recent = failures.filter(at => msBetween(at, now) < FAILURE_WINDOW_MS);
  const attemptsLeft = Math.max(0, MAX_FAILURES - recent.length);
  return {attemptsLeft, lockedUntil: attemptsLeft ? null : addMs(now, LOCK_MS)};
}

export const isLocked = (lockedUntil, now) =>
  Boolean(lockedUntil) && now < lockedUntil;

/** `remainingMs` lets a phone whose clock is wrong count down all the same. */
export function lockRefusal(lockedUntil, now) {
  const remainingMs = Math.min(msBetween(now, lockedUntil), LOCK_MS);
  const minutes = Math.ceil(remainingMs / MINUTE_MS);
  return new Refusal('face_locked', {lockedUntil, remainingMs, minutes});
}
