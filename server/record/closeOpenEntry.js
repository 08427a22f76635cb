import {saveEntry} from './saveEntry.js';

/** The entry's latest punch, which another server's clock may have put just after our now. */
const lastPunchAt = ({clockIn, breaks}) =>
  breaks.at(-1)?.end ?? breaks.at(-1)?.start ?? clockIn;

/**
 * Clocks a person out now, held entries included, because of a `deactivation` or `deletion`
 * (the `cause`), and flags what it closes. Answers with the closed entries.
 */
export async function closeOpenEntry(w, userId, {actorId, cause}) {
  const open = await w.tx.list('entries', {
    userId,
    clockOut: null,
    standing: ['counted', 'held'],
  });
  const closed = [];
  for (const entry of open) {
    const clockOut = [w.now, lastPunchAt(entry)].sort().pop();
    const options = {actorId, cause, raise: ['conflict']};
    closed.push(await saveEntry(w, entry, {clockOut}, options));
  }
  return closed;
}
