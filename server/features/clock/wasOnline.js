import {addMs, msBetween} from '@punchwell/rules/calendar';
import {BREAK_END, CLOCK_IN, SWITCH, later} from '@punchwell/rules/punches';
import {SEEN_STEP_MS} from '../../accounts/sessions.js';

/** The punches that may pay more by claiming an earlier time. */
const STARTS_WORK = [CLOCK_IN, BREAK_END, SWITCH];
/** A phone that has just lost or found its signal needs this long to deliver a punch. */
const GRACE_MS = SEEN_STEP_MS;

/**
 * The effect of a queued punch whose phone reached the server between the tap and the delivery,
 * and sent nothing from its queue then. `session` is as it was before this request.
 */
export async function checkWasOffline(w, {person, punch, arrivedAt}, session) {
  if (!session || !punch.queued || !STARTS_WORK.includes(punch.kind))
    return null;
  const setRight = addMs(punch.at, msBetween(punch.sentAt, arrivedAt));
  const tappedAt = later(punch.at, setRight);
  const onlineAt = [session.seenAt, session.seenBefore].findLast(
    at =>
      at &&
      msBetween(tappedAt, at) > GRACE_MS &&
      msBetween(at, arrivedAt) > GRACE_MS,
  );
  if (!onlineAt) return null;
  const sentSince = {
    userId: person.id,
    queued: true,
    arrivedAt: {gte: onlineAt},
  };
  return (await w.tx.get('punches', sentSince))
    ? null
    : {raise: ['was_online']};
}
