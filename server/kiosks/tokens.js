import {DAY_MS, SECOND_MS, addMs} from '@punchwell/rules/calendar';
import {ENDED_KIOSK_DAYS} from '@punchwell/rules/kiosks';
import {Refusal} from '@punchwell/rules/refusal';
import {hashOfToken, newToken} from '../accounts/tokens.js';

// A session's token has no dot, so the kinds can't be mistaken for each other.
const PREFIX = 'kiosk.';

const SEEN_STEP_MS = 30 * SECOND_MS;

export const isKioskToken = token => Boolean(token?.startsWith(PREFIX));

export const newKioskToken = () => PREFIX + newToken();

const sendUntil = ({endedAt}) => addMs(endedAt, ENDED_KIOSK_DAYS * DAY_MS);

export const endedRefusal = kiosk =>
  new Refusal('kiosk_ended', {sendUntil: sendUntil(kiosk)});

/** The kiosk behind a token. With `allowEnded`, also one that may still deliver its queue. */
export async function authenticateKiosk({store, clock}, token, {allowEnded}) {
  const kiosk = await store.get('kiosks', {tokenHash: hashOfToken(token)});
  if (!kiosk) throw new Refusal('kiosk_unknown');
  const now = clock.now();
  if (kiosk.endedAt && !(allowEnded && now < sendUntil(kiosk))) {
    throw endedRefusal(kiosk);
  }
  if (!(kiosk.seenAt > addMs(now, -SEEN_STEP_MS))) {
    await store.update('kiosks', {id: kiosk.id}, {seenAt: now});
  }
  return kiosk;
}
