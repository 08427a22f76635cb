import {CLOCK_OUT} from '@punchwell/rules/punches';
import {ASK_END} from '@redux/slices/punches';
import {sendRequest} from './sendRequest';

/**
 * Asks a manager to end an entry at `proposedOut`, and first clocks out of it if it is running.
 * The request follows the punches through the queue. Answers with its `{status}`.
 */
export async function askForEnd(parts, entry, request) {
  const {taps} = parts;
  const {proposedOut, proposedBreaks, note} = request;
  if (!entry.clockOut) {
    await taps.tap(CLOCK_OUT);
    // The request says when they left, so a clock-out that failed needs no choice.
    await taps.saveForLater();
  }
  return sendRequest(parts, {
    kind: ASK_END,
    entryId: entry.clientId ?? entry.id,
    at: proposedOut,
    ...(proposedBreaks && {proposedBreaks}),
    note,
  });
}
