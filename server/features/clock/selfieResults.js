import {addMs} from '@punchwell/rules/calendar';
import {
  FAILURE_WINDOW_MS,
  isLocked,
  lockRefusal,
  lockout,
} from '@punchwell/rules/lockout';
import {Refusal} from '@punchwell/rules/refusal';
import {saveEntry} from '../../record/saveEntry.js';
import {verdictOf} from './faceVerdict.js';

const spendsTry = selfie => !selfie.queued && selfie.faceResult === 'fail';

/**
 * Stores a result under the lock of the person's reference. That takes their simultaneous tries
 * one at a time, and keeps an erasure from slipping in between the consent and the row.
 */
async function storeResult(tx, face, selfie, now) {
  const {userId, clientId, queued} = selfie;
  const current = await tx.lock('faces', {userId});
  if (current?.id !== face.id) throw new Refusal('face_erased');

  const rows = await tx.list('selfies', [
    {userId, clientId},
    {userId, checkedAt: {gt: addMs(now, -FAILURE_WINDOW_MS)}},
  ]);
  const repeat = rows.find(row => row.clientId === clientId);
  if (repeat) return repeat;
  const lock = rows.find(row => isLocked(row.lockedUntil, now));
  if (lock && !queued) throw lockRefusal(lock.lockedUntil, now);

  const row = {...selfie, checkedAt: now};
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
  await saveEntry(w, entry, changes, {
    actorId: userId,
    user,
    raise,
    lower: ['face_missing'],
  });
}

/** Stores a checked selfie, and answers with the row that stands for its `clientId`. */
export function keepResult(ctx, face, selfie) {
  // The usual case changes no synced record, so it needn't wait for its organisation's turn.
  if (!selfie.queued && selfie.faceResult === 'pass') {
    return ctx.store.transaction(tx =>
      storeResult(tx, face, selfie, ctx.clock.now()),
    );
  }
  return ctx.write(face.orgId, async w => {
    const stored = await storeResult(w.tx, face, selfie, w.now);
    const {userId, lockedUntil} = stored;
    if (lockedUntil) await w.update('users', userId, {lockedUntil});
    if (selfie.queued) await completeEntry(w, stored);
    return stored;
  });
}
