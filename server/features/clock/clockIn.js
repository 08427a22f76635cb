import {
  CLOCK_IN,
  earlier,
  later,
  placeShift,
  queuedFlags,
} from '@punchwell/rules/punches';
import {Refusal} from '@punchwell/rules/refusal';
import {overlapping} from '../../record/entries.js';
import {judgeFace} from './faceVerdict.js';
import {adoptOrphans} from './orphans.js';
import {placeClockIn} from './places.js';
import {CUT_SHORT, outcomeFor, savePunched, takePunch} from './punchLog.js';

/** The `{changes, raise}` of a clock-in's checks. Refuses a live one that fails any. */
async function verify(punch, clockIn) {
  const place = await placeClockIn(punch);
  const face = await judgeFace(punch, clockIn);
  const timing = queuedFlags(punch.tap, clockIn, punch.w.now);
  return {
    changes: {...place.changes, ...face.changes},
    raise: [...place.raise, ...face.raise, ...timing],
  };
}

async function openEntry(punch) {
  const {w, user, tap} = punch;
  const key = {userId: user.id, clientId: tap.clientId};
  const clockOut = user.active ? null : user.deactivatedAt;
  const at = earlier(tap.at, clockOut ?? w.now);
  const found = await w.tx.list('entries', [
    key,
    ...overlapping({userId: user.id, clockIn: at}),
  ]);
  const begun = found.find(({clientId}) => clientId === tap.clientId);
  if (begun) {
    const checks = await verify(punch, earlier(at, begun.clockIn));
    return adoptOrphans(punch, begun, checks);
  }

  const {clockIn, standing} = placeShift(at, found);
  if (standing === 'held' && !tap.queued) {
    throw new Refusal('already_clocked_in');
  }
  const {changes, raise} = await verify(punch, clockIn);
  if (clockOut) raise.push('account_ended');
  if (standing === 'held') raise.push('overlap');
  const fields = {
    ...key,
    ...changes,
    clockIn,
    clockOut: clockOut && later(clockIn, clockOut),
    standing,
  };
  const entry = await savePunched(punch, null, fields, {raise});
  return {
    entry,
    outcome: clockOut ? CUT_SHORT : outcomeFor(entry),
    recordedAt: clockIn,
  };
}

/** Starts a shift. Answers `{entry, isRepeat}`. */
export const clockIn = (ctx, caller, body) =>
  takePunch(ctx, caller, {kind: CLOCK_IN, body, first: openEntry});
