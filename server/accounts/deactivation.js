import {closeOpenEntry} from '../record/closeOpenEntry.js';
import {endSessions} from './sessions.js';

/** What follows when a change to a person's row deactivates or reactivates them. */
export async function followActive(w, before, {id: userId, active}, actorId) {
  const endCode = 'account_deactivated';
  if (active === before.active) return;
  if (active) {
    await w.tx.remove('sessions', {userId, endCode});
  } else {
    await closeOpenEntry(w, userId, {actorId, cause: 'deactivation'});
    await endSessions(w.tx, userId, endCode);
  }
}
