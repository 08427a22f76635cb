import {SENT} from '@redux/slices/punches';
import {createCarrier} from '../punches/carrier';

/** Carries one person's punches and selfies from a kiosk to the server, live or queued. */
export function createKioskCourier(parts, userId) {
  const {services, outbox, recovery} = parts;
  const {post, stamp, sendSelfie} = createCarrier(parts, '/kiosk/selfie', {
    userId,
  });
  let lastAnswer = null;

  function bodyOf(item, queued) {
    const {clientId, kind, at, entryId, jobId, fix, clockChanged} = item;
    const {sealedPin, ask, refusal, leftAt} = item;
    return {
      userId,
      clientId,
      kind,
      at,
      entryName: entryId,
      jobId,
      sealedPin,
      ask,
      refusal,
      startAt: item.startAt,
      leftAt,
      ...fix,
      ...(queued && {...stamp(queued), clockChanged}),
    };
  }

  /** Stores what the server answered. The punch leaves the disk only once that is on it. */
  async function sendPunch(item, {queued}) {
    const {clientId} = item;
    const call = {path: '/kiosk/punches', body: bodyOf(item, queued)};
    const answer = await post(call, 'result').catch(error => {
      // If that is because they were erased, a check-in says so, and their punches go.
      if (error.code === 'not_at_kiosk') services.sync.now();
      throw error;
    });
    const {receipt, person, ...outcome} = answer;
    if (receipt)
      await recovery.keep({...item, userId}, receipt).catch(() => {});
    if (person) await services.list.put(userId, person);
    else services.sync.now();
    lastAnswer = outcome;
    await (outbox.find(clientId)?.selfie
      ? outbox.update(clientId, {status: SENT, faults: 0, sealedPin: undefined})
      : outbox.remove(clientId));
  }

  return {sendSelfie, sendPunch, lastAnswer: () => lastAnswer};
}
