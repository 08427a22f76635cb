import {clampTime, earlier} from '@punchwell/rules/punches';
import {proposeCorrection} from '../../record/corrections.js';
import {fitsNow} from './held.js';
import {CUT_SHORT, PROPOSED, outcomeFor, savePunched} from './punchLog.js';

// Orphans are queued punches that arrive without their clock-in, or ahead of it.

/** A held entry that starts at the first orphan, so that a manager sees them. */
export function holdOrphans(punch, clientId) {
  const {w, user, tap} = punch;
  const fields = {
    userId: user.id,
    clientId,
    siteId: user.siteIds[0] ?? null,
    clockIn: earlier(tap.at, w.now),
    standing: 'held',
  };
  return savePunched(punch, null, fields, {raise: ['no_clock_in']});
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
  // Someone who has been deactivated could never clock out.
  const isCutShort = !user.active && !held.clockOut;
  if (isCutShort) whole.clockOut = clampTime(held, user.deactivatedAt, w.now);
  const fits = await fitsNow(w, {...held, ...whole});
  if (fits) whole.standing = 'counted';
  const entry = await savePunched(punch, held, whole, {
    raise: [
      ...raise,
      'out_of_order',
      ...(fits ? [] : ['overlap']),
      ...(isCutShort ? ['account_ended'] : []),
    ],
    lower: ['no_clock_in'],
  });
  const outcome = isCutShort ? CUT_SHORT : outcomeFor(entry);
  return {entry, outcome, recordedAt: clockIn};
}
