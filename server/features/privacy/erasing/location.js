import {dropPosition} from '../../../record/livePosition.js';
import {countPositions} from '../holdings.js';

const COLUMNS = [
  'inLat',
  'inLng',
  'inDistanceM',
  'outLat',
  'outLng',
  'outDistanceM',
];

const CLEARED = Object.fromEntries(COLUMNS.map(column => [column, null]));

/** Erases where a person was. Each entry keeps its site, and whether they were on it. */
export async function eraseLocation(ctx, w, {id: userId}) {
  await w.update('users', userId, {locationErasedAt: w.now});
  const positions = await countPositions(w.tx, userId);
  await w.tx.update(
    'entries',
    COLUMNS.map(column => ({userId, [column]: {not: null}})),
    {...CLEARED, revision: w.revision},
  );
  await dropPosition(w, userId);
  return {counts: {positions}};
}
