import {announcePosition} from '../events/announce.js';

/** Ends the sharing of a person's position, as part of a write. */
export async function dropPosition(w, userId) {
  // A position is stored under this lock, so one that is on its way either goes here or is refused.
  await w.lockUser(userId);
  const [dropped] = await w.tx.remove('livePositions', {userId});
  if (dropped) w.afterCommit(ctx => announcePosition(ctx, dropped, null));
}
