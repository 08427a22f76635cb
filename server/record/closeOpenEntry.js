import {clampTime} from '@punchwell/rules/punches';
import {wholeSecond} from '@punchwell/rules/wholeSeconds';
import {saveEntry} from './saveEntry.js';

/**
 * Clocks a person out now, held entries included, because of a `deactivation` or `deletion`
 * (the `cause`), and flags what it closes.
 */
export async function closeOpenEntry(w, userId, {actorId, cause}) {
  const open = await w.tx.list('entries', {
    userId,
    clockOut: null,
    standing: ['counted', 'held'],
  });
  for (const entry of open) {
    // Another server's clock may have put the latest punch just after our now.
    const clockOut = clampTime(entry, wholeSecond(w.now), w.now);
    const options = {actorId, cause, raise: ['account_ended']};
    await saveEntry(w, entry, {clockOut}, options);
  }
}
