import {Buffer} from 'node:buffer';
import {randomUUID, scrypt, timingSafeEqual} from 'node:crypto';
import {promisify} from 'node:util';
import {
  MINUTE_MS,
  SECOND_MS,
  addMs,
  msBetween,
} from '@punchwell/rules/calendar';
import {PIN_LOCK_MS, PIN_TRIES} from '@punchwell/rules/kiosks';
import {isLocked} from '@punchwell/rules/lockout';
import {Refusal} from '@punchwell/rules/refusal';
import {noteAccessChange} from '../accounts/accessChanges.js';

// A million PINs are soon tried, so each is hashed under DATA_KEY first: the database alone gives
// none away. The slow hash is for whoever has the key too. A one-time PIN has an `expiresAt`.

const HASH_BYTES = 32;
const COST = {N: 2 ** 14, r: 8, p: 1};

const hashOf = ({cipher}, {id, userId}, pin) =>
  promisify(scrypt)(
    cipher.digest(`pin ${userId} ${pin}`),
    id,
    HASH_BYTES,
    COST,
  );

export const isPinOf = async (ctx, row, pin) =>
  timingSafeEqual(await hashOf(ctx, row, pin), Buffer.from(row.hash, 'base64'));

/** The start of a row for `savePin`. It is slow, so make it before the write. */
export async function hashPin(ctx, userId, pin) {
  const row = {id: randomUUID(), userId};
  return {...row, hash: (await hashOf(ctx, row, pin)).toString('base64')};
}

/** Replaces a person's PIN for good, and lifts any lock. A new `issueId` ends their visits. */
export async function savePin(w, {expiresAt = null, ...row}, userChanges) {
  const {userId} = row;
  const [replaced] = await w.tx.remove('pins', {userId});
  if (replaced) await noteAccessChange(w, userId, 'pins', {ids: [replaced.id]});
  await w.tx.insert('pins', {...row, expiresAt, wrong: 0, lockedUntil: null});
  const pin = expiresAt ? 'one_time' : 'own';
  return w.update('users', userId, {pin, ...userChanges});
}

function lockRefusal(lockedUntil, now) {
  const remainingMs = msBetween(now, lockedUntil);
  const minutes = Math.ceil(remainingMs / MINUTE_MS);
  const retryAfterSec = Math.ceil(remainingMs / SECOND_MS);
  const details = {lockedUntil, remainingMs, minutes, retryAfterSec};
  return new Refusal('pin_locked', details);
}

/** A try is counted before it is looked at, so tries sent at once get no more. */
const countTry = ({store}, userId, now) =>
  store.transaction(async tx => {
    const row = await tx.lock('pins', {userId});
    if (!row) throw new Refusal('pin_not_set');
    if (isLocked(row.lockedUntil, now)) throw lockRefusal(row.lockedUntil, now);
    const wrong = (row.wrong % PIN_TRIES) + 1;
    const lockedUntil = wrong === PIN_TRIES ? addMs(now, PIN_LOCK_MS) : null;
    return (await tx.update('pins', {userId}, {wrong, lockedUntil}))[0];
  });

/** The row of a person's PIN if `pin` is it. Otherwise refuses, and counts the try. */
export async function checkPin(ctx, userId, pin) {
  const now = ctx.clock.now();
  const row = await countTry(ctx, userId, now);
  if (!(await isPinOf(ctx, row, pin))) {
    throw row.lockedUntil
      ? lockRefusal(row.lockedUntil, now)
      : new Refusal('pin_wrong', {
          field: 'pin',
          attemptsLeft: PIN_TRIES - row.wrong,
        });
  }
  const right = {wrong: 0, lockedUntil: null};
  await ctx.store.update('pins', {userId, id: row.id}, right);
  if (row.expiresAt && row.expiresAt <= now) throw new Refusal('pin_expired');
  return row;
}
