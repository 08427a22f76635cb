import {findCollision} from '../../record/entries.js';

/**
 * Whether a shift counts now that its end is known. Until then it collided with every later one.
 * One that had no clock-in, or that a manager has had a say in, is left to the manager.
 */
export async function countsOnceClosed(w, closed) {
  const wasClockedIn = closed.faceResult !== null;
  return (
    wasClockedIn && !closed.editedBy && !(await findCollision(w.tx, closed))
  );
}
