import {addMs, msBetween} from '@punchwell/rules/calendar';
import {MISSES_FLAGGED} from '@punchwell/rules/faceCheck';
import {
  LOCK_MS,
  PASS_LIFE_MS,
  isLocked,
  lockRefusal,
} from '@punchwell/rules/lockout';
import {LATE_AFTER_MS, tappedBy} from '@punchwell/rules/punches';
import {Refusal} from '@punchwell/rules/refusal';

// A verdict is the `{changes, raise}` that the face check brings to an entry.

const EXEMPT = {changes: {faceResult: 'exempt'}, raise: []};
const MISSING = {changes: {faceResult: 'fail'}, raise: ['face_missing']};

// The phone keeps the lock offline too. A time from well before the lock is flagged as late instead.
const evadesLock = ({lockedUntil}, clockIn) =>
  isLocked(lockedUntil, clockIn) &&
  msBetween(clockIn, lockedUntil) <= LOCK_MS + LATE_AFTER_MS;

/** The flags that a checked selfie brings to a shift that began at `clockIn`. */
export function flagsOf(user, selfie, clockIn) {
  const {faceResult, queued, lookalike, reused, lacksTurn, misses} = selfie;
  const passed = faceResult === 'pass';
  return [
    (!passed || (queued && evadesLock(user, clockIn))) && 'face_failed',
    lookalike && 'face_lookalike',
    reused && 'face_reused',
    passed && lacksTurn && 'face_not_live',
    passed && misses >= MISSES_FLAGGED && 'face_retried',
    user.reenrolledAt && 'face_reenrolled',
  ].filter(Boolean);
}

/** The verdict of a checked selfie on a shift that began at `clockIn`. */
export async function verdictOf(w, user, selfie, clockIn) {
  const {faceScore, faceResult, misses} = selfie;
  if (user.reenrolledAt && user.reenrolledAt <= clockIn) {
    await w.update('users', user.id, {reenrolledAt: null});
  }
  // Misses are cleared only here, where an entry's flags show them to a manager.
  if (misses > 0 || faceResult === 'fail') {
    await w.tx.update('faces', {userId: user.id}, {misses: []});
  }
  return {
    changes: {faceScore, faceResult},
    raise: flagsOf(user, selfie, clockIn),
  };
}

// Queueing a clock-in mustn't let a pass from some earlier time vouch for it.
const hadExpired = ({faceResult, checkedAt}, punch, now) =>
  faceResult === 'pass' &&
  !tappedBy(addMs(checkedAt, PASS_LIFE_MS), punch, now);

/** Whether a selfie, if there is one, passed in time for this punch. */
export const vouchesFor = (selfie, punch, now) =>
  selfie?.faceResult === 'pass' &&
  // A queued selfie spends no try, so it can't stand in for a live one.
  (punch.queued
    ? !hadExpired(selfie, punch, now)
    : !selfie.queued && msBetween(selfie.checkedAt, now) <= PASS_LIFE_MS);

function checkLivePass(user, selfie, punch, now) {
  if (punch.source !== 'kiosk' && isLocked(user.lockedUntil, now)) {
    throw lockRefusal(user.lockedUntil, now);
  }
  if (!user.enrolledAt) throw new Refusal('face_not_enrolled');
  if (!vouchesFor(selfie, punch, now)) throw new Refusal('face_check_needed');
}

/** The verdict on a clock-in. Refuses a live one that has no fresh pass of its own. */
export async function judgeFace(w, arrival, clockIn) {
  const {person: user, punch, arrivedAt} = arrival;
  if (!user.faceCheck) return EXEMPT;
  const key = {userId: user.id, clientId: punch.clientId};
  const selfie = await w.tx.get('selfies', key);
  if (!punch.queued) checkLivePass(user, selfie, punch, arrivedAt);
  if (!selfie || hadExpired(selfie, punch, arrivedAt)) return MISSING;

  if (punch.queued && tappedBy(user.faceErasedAt, punch, arrivedAt)) {
    await w.tx.remove('selfies', {...key, photoName: null});
    return verdictOf(w, user, {...selfie, faceScore: null}, clockIn);
  }
  return verdictOf(w, user, selfie, clockIn);
}
