import {earlier} from '@punchwell/rules/punches';
import {proposeCorrection} from '../../record/corrections.js';
import {fitsNow} from './held.js';
import {PROPOSED, outcomeFor, savePunched} from './punchLog.js';

// Orphans are queued punches that arrive without their clock-in, or ahead of it.

/** A held entry that starts at the first orphan, so that a manager sees them. */
export function holdOrphans(punch, clientId) {
  const {w, user, tap} = punch;
  return savePunched(punch, null, {
    userId: user.id,
    clientId,
    siteId: user.siteIds[0] ?? null,
    clockIn: earlier(tap.at, w.now),
    standing: 'held',
  });
}

/** Gives that entry its clock-in after all. Once a manager has dealt with it, that takes a request. */
export async function adoptOrphans(punch, held, {changes, raise}) {
  const {w, user, tap} = punch;
  const clockIn = earlier(tap.at, held.clockIn);
  if (held.editedBy || held.standing !== 'held') {
    if (clockIn < held.clockIn) await proposeCorrection(w, held, {clockIn});
    const checks = {...changes, siteId: held.siteId};
    const entry = await savePunched(punch, held, checks, {raise});
    return {entry, outcome: PROPOSED, recordedAt: clockIn};
  }

  const whole = {...changes, clockIn};
  const canEnd = user.active || held.clockOut;
  if (canEnd && (await fitsNow(w, {...held, ...whole}))) {
    whole.standing = 'counted';
  }
  const entry = await savePunched(punch, held, whole, {raise});
  return {entry, outcome: outcomeFor(entry), recordedAt: clockIn};
}
