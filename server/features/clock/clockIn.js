import {
  CLOCK_IN,
  earlier,
  later,
  placeShift,
  queuedFlags,
} from '@punchwell/rules/punches';
import {Refusal} from '@punchwell/rules/refusal';
import {overlapping} from '../../record/entries.js';
import {saveEntry} from '../../record/saveEntry.js';
import {judgeFace} from './faceVerdict.js';
import {placeClockIn} from './places.js';
import {CUT_SHORT, outcomeFor, takePunch} from './punchLog.js';

async function openEntry(punch) {
  const {w, user, tap} = punch;
  const clockOut = user.active ? null : user.deactivatedAt;
  const at = earlier(tap.at, clockOut ?? w.now);
  const inTheWay = await w.tx.list(
    'entries',
    overlapping({userId: user.id, clockIn: at}),
  );
  const {clockIn, standing} = placeShift(at, inTheWay);
  if (standing === 'held' && !tap.queued)
    throw new Refusal('already_clocked_in');

  const place = await placeClockIn(punch);
  const face = await judgeFace(punch, clockIn);
  const fields = {
    userId: user.id,
    clientId: tap.clientId,
    clockIn,
    clockOut: clockOut && later(clockIn, clockOut),
    standing,
    ...place.changes,
    ...face.changes,
  };
  const raise = [
    ...place.raise,
    ...face.raise,
    ...queuedFlags(tap, clockIn, w.now),
    ...(clockOut ? ['conflict'] : []),
  ];
  const entry = await saveEntry(w, null, fields, {
    actorId: user.id,
    user,
    raise,
  });
  return {
    entry,
    outcome: clockOut ? CUT_SHORT : outcomeFor(entry),
    recordedAt: clockIn,
  };
}

/** Starts a shift. Answers `{entry, isRepeat}`. */
export const clockIn = (ctx, caller, body) =>
  takePunch(ctx, caller, {kind: CLOCK_IN, body, first: openEntry});
