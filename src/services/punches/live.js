import {SECOND_MS, msBetween} from '@punchwell/rules/calendar';
import {lockRefusal} from '@punchwell/rules/lockout';
import {Refusal} from '@punchwell/rules/refusal';
import {FAILED, SENT, WAITING} from '@redux/slices/punches';
import {isFinal, isUnreached, plainError} from './errors';

// Longer than a request may take, so the phone was asleep.
const ASLEEP_MS = 20 * SECOND_MS;

export const WRONG_STATES = [
  'already_clocked_in',
  'already_on_break',
  'not_on_break',
  'shift_ended',
];

/** Whether a punch was refused only because a restore had lost earlier ones. */
async function isDueToRestore({code}, lackedPunches) {
  // Nothing else ever removes an entry.
  const isEntryLost = code === 'not_found';
  if (!isEntryLost && !WRONG_STATES.includes(code)) return false;
  // In doubt, the tap is kept.
  return (await lackedPunches().catch(() => true)) || isEntryLost;
}

/**
 * Makes the function that sends a stored punch while the person waits. It answers with the
 * status that the punch ends in, or rejects with the refusal, which leaves nothing behind.
 */
export function createLiveSender(parts) {
  const {services, outbox, courier, recovery, now, phoneNow} = parts;

  async function noteLock(serverUntil) {
    await outbox.note({lock: {serverUntil}});
    return lockRefusal(serverUntil, now());
  }

  async function checkFace(item) {
    const result = await courier.sendSelfie(item, {queued: false});
    if (!result) throw new Refusal('photo_unreadable');
    const {faceResult, attemptsLeft, lockedUntil} = result;
    if (lockedUntil) throw await noteLock(lockedUntil);
    if (faceResult === 'fail')
      throw new Refusal('face_no_match', {attemptsLeft});
  }

  async function learnFrom(refusal) {
    if (refusal instanceof Refusal) return refusal;
    // The phone thought that this would pass, so its records may be behind.
    services.sync.now();
    return refusal.code === 'face_locked'
      ? noteLock(refusal.details.lockedUntil)
      : refusal;
  }

  return async function sendLive(clientId) {
    const startedAt = phoneNow();
    const lackedPunches = recovery.watchRequest();
    try {
      if (outbox.find(clientId).selfie) await checkFace(outbox.find(clientId));
      // Sent live, it would take the server's time on waking, or find its face check expired.
      if (msBetween(startedAt, phoneNow()) > ASLEEP_MS) {
        await outbox.update(clientId, {status: WAITING});
        return WAITING;
      }
      await courier.sendPunch(outbox.find(clientId), {queued: false});
      return SENT;
    } catch (error) {
      if (await isDueToRestore(error, lackedPunches)) {
        await outbox.update(clientId, {status: WAITING});
        return WAITING;
      }
      if (error instanceof Refusal || isFinal(error)) {
        await outbox.remove(clientId);
        throw await learnFrom(error);
      }
      const changes = isUnreached(error)
        ? {status: WAITING}
        : {status: FAILED, error: plainError(error)};
      await outbox.update(clientId, changes);
      return changes.status;
    }
  };
}
