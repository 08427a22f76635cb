import {selectOffline} from '@redux/selectors';
import {REFUSED, SENT, WAITING} from '@redux/slices/punches';

/**
 * Queues a request to a manager behind the punches, and answers `{status, clientId}`. It waits
 * for the server, and rejects with any refusal, unless a selfie is to be uploaded first.
 */
export async function sendRequest({store, outbox, queue, taps}, fields) {
  const {clientId} = await taps.write({...fields, status: WAITING});
  const isQuick =
    !selectOffline(store.getState()) &&
    !outbox.items().some(({selfie}) => selfie);
  await (isQuick ? queue.send() : queue.wake());

  const {status = SENT, error} = outbox.find(clientId) ?? {};
  if (status === REFUSED) {
    await outbox.remove(clientId);
    throw error;
  }
  return {status, clientId};
}
