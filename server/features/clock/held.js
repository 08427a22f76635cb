import {findCollision} from '../../record/entries.js';

/**
 * Whether a held shift counts now that more of it is known. With no end, it collided with every
 * later one. One that has no clock-in, or that a manager has had a say in, is left to the manager.
 */
export async function fitsNow(w, held) {
  const wasClockedIn = held.faceResult !== null;
  return wasClockedIn && !held.editedBy && !(await findCollision(w.tx, held));
}
