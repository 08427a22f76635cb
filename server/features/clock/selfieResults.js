import {addMs, msBetween} from '@punchwell/rules/calendar';
import {countMisses, withMiss} from '@punchwell/rules/faceCheck';
import {
  FAILURE_WINDOW_MS,
  isLocked,
  lockRefusal,
  lockout,
} from '@punchwell/rules/lockout';
import {LATE_AFTER_MS} from '@punchwell/rules/punches';
import {Refusal} from '@punchwell/rules/refusal';
import {isCopy} from '../../faces/fingerprints.js';
import {isReadyToLearn, learnFrom} from '../../faces/learning.js';
import {saveEntry} from '../../record/saveEntry.js';
import {flagsOf, verdictOf} from './faceVerdict.js';

// A check is one selfie on its way to being stored. Beside `org`, `user` and `takenAt`, it has:
//
// - `face`: the reference that it was scored against
// - `found`: what the matcher found in it
// - `mayKeep`, `mayTeach`: whether its face data may be stored, and learned from
// - `selfie`: the start of its row

const spendsTry = selfie => !selfie.queued && selfie.faceResult === 'fail';

/**
 * Locks a person's reference. That takes their simultaneous tries one at a time, and keeps an
 * erasure from slipping in between the consent and the row.
 */
async function lockReference(tx, {userId, id}) {
  const face = await tx.lock('faces', {userId});
  if (face?.id !== id) throw new Refusal('face_erased');
  return face;
}

/** What a selfie changes in its reference, if anything. A miss is noted, and a clean one teaches it. */
function referenceChanges(ctx, check, face, selfie) {
  const {org, user, takenAt, found, mayTeach} = check;
  if (selfie.faceResult === 'fail')
    return {misses: withMiss(face.misses, selfie, selfie.checkedAt)};
  const teaches =
    mayTeach &&
    found.hasTurned &&
    flagsOf(user, selfie, takenAt).length === 0 &&
    isReadyToLearn(org, face, takenAt);
  return teaches && learnFrom(ctx, face, found.template, takenAt);
}

async function storeResult(ctx, tx, check, now) {
  const {selfie, found} = check;
  const {userId, clientId, queued} = selfie;
  const face = await lockReference(tx, check.face);

  const recent = await tx.list('selfies', [
    {userId, clientId},
    {userId, checkedAt: {gt: addMs(now, -FAILURE_WINDOW_MS)}},
  ]);
  const repeat = recent.find(row => row.clientId === clientId);
  if (repeat) return repeat;
  // Anyone can fail under this name at a kiosk, so kiosks have a lock apart from the person's phone.
  const rows = recent.filter(row => !row.kioskId === !selfie.kioskId);
  const lock = rows.find(row => isLocked(row.lockedUntil, now));
  if (lock && !queued) throw lockRefusal(lock.lockedUntil, now);

  const passed = selfie.faceResult === 'pass';
  const reused = passed && (await isCopy(ctx, tx, face, found.fingerprint));
  const row = {
    ...selfie,
    reused,
    fingerprint:
      check.mayKeep && passed && !reused
        ? ctx.cipher.encrypt(found.fingerprint)
        : null,
    misses: countMisses(face.misses, now),
    checkedAt: now,
  };
  const changes = referenceChanges(ctx, check, face, row);
  if (changes) await tx.update('faces', {userId}, changes);

  const failures = [...rows, row].filter(spendsTry).map(each => each.checkedAt);
  const {attemptsLeft, lockedUntil} = lockout(failures, now);
  return tx.insert('selfies', {
    ...row,
    attemptsLeft,
    lockedUntil: spendsTry(row) ? lockedUntil : null,
  });
}

/** On a weak signal a clock-in goes ahead of its selfie, which then fills the gap. */
async function completeEntry(w, selfie) {
  const {userId, clientId} = selfie;
  const entry = await w.tx.get('entries', {userId, clientId});
  if (!entry?.flags.includes('face_missing')) return;
  const user = await w.tx.get('users', {id: userId});
  if (user.faceErasedAt && entry.clockIn <= user.faceErasedAt) return;
  const {changes, raise} = await verdictOf(w, user, selfie, entry.clockIn);
  // Only the phone vouches that so late a selfie was taken at the clock-in.
  const isLate =
    msBetween(entry.clockIn, selfie.checkedAt) > LATE_AFTER_MS &&
    !entry.flags.includes('sent_late');
  await saveEntry(w, entry, changes, {
    actorId: userId,
    user,
    raise: isLate ? [...raise, 'sent_late'] : raise,
    lower: [
      'face_missing',
      ...(selfie.faceResult === 'pass' ? ['unproved'] : []),
    ],
  });
}

/** Notes a live selfie that was refused for not turning. It spends no try. */
export const keepMissedTurn = ({store, clock}, face) =>
  store.transaction(async tx => {
    const {userId, misses} = await lockReference(tx, face);
    const changes = {misses: withMiss(misses, {queued: false}, clock.now())};
    await tx.update('faces', {userId}, changes);
  });

/** Stores a checked selfie, and answers with the row that stands for its `clientId`. */
export function keepResult(ctx, check) {
  const {face, selfie} = check;
  // The usual case changes no synced record, so it needn't wait for its organisation's turn.
  if (!selfie.queued && selfie.faceResult === 'pass') {
    return ctx.store.transaction(tx =>
      storeResult(ctx, tx, check, ctx.clock.now()),
    );
  }
  async function keep(w) {
    const stored = await storeResult(ctx, w.tx, check, w.now);
    const {userId, lockedUntil, kioskId} = stored;
    if (lockedUntil && !kioskId) await w.update('users', userId, {lockedUntil});
    if (selfie.queued) await completeEntry(w, stored);
    return stored;
  }
  return ctx.write(face.orgId, keep, {isPunch: true});
}
