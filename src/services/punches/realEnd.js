import {CLOCK_OUT} from '@punchwell/rules/punches';
import {selectOffline} from '@redux/selectors';
import {ASK_END, REFUSED, SENT, WAITING} from '@redux/slices/punches';

/**
 * Asks a manager to end an entry at `proposedOut`, and first clocks out of it if it is running.
 * The request follows the punches through the queue. Answers with its `{status}`.
 */
export async function askForEnd({store, outbox, queue, taps}, entry, request) {
  const {proposedOut, proposedBreaks, note} = request;
  if (!entry.clockOut) {
    await taps.tap(CLOCK_OUT);
    // The request says when they left, so a clock-out that failed needs no choice.
    await taps.saveForLater();
  }
  const {clientId} = await taps.write({
    kind: ASK_END,
    status: WAITING,
    entryId: entry.clientId ?? entry.id,
    at: proposedOut,
    ...(proposedBreaks && {proposedBreaks}),
    note,
  });
  if (!selectOffline(store.getState())) await queue.send();

  const {status = SENT, error} = outbox.find(clientId) ?? {};
  if (status === REFUSED) {
    await outbox.remove(clientId);
    throw error;
  }
  return {status};
}
