import {dropPosition} from '../../../record/livePosition.js';
import {clearPersonal} from '../../../record/personalData.js';
import {countPositions} from '../holdings.js';

/** Erases where a person was. Each entry keeps its site, and whether they were on it. */
export async function eraseLocation(ctx, w, {id: userId}) {
  await w.update('users', userId, {locationErasedAt: w.now});
  const positions = await countPositions(w.tx, userId);
  await clearPersonal(w, userId, 'location');
  await dropPosition(w, userId);
  return {counts: {positions}};
}
