import {faceWidth, noseOffset} from './axes.js';
import {paperLikeness} from './paper.js';
import {patchOf} from './patch.js';

const MIN_FIRST_WIDTH = 1.1;
const MIN_NOSE_MOVE = 0.08;
const MAX_PAPER_LIKENESS = 0.8;

/**
 * Whether the face in `later` is seen from another side than the one in `first`, as a picture
 * of a face can't be. Each is `{photo, landmarks}`. Whose faces they are isn't asked here.
 */
export function showsTurn(first, later) {
  const from = noseOffset(first.landmarks);
  const to = noseOffset(later.landmarks);
  if (
    faceWidth(first.landmarks) < MIN_FIRST_WIDTH ||
    Math.abs(to - from) < MIN_NOSE_MOVE
  ) {
    return false;
  }

  // The mesh invents depth on a bent print, so the pixels must agree with it.
  const nearSide = Math.sign(from - to);
  const mayBeMirrored = Math.abs(to + from) < MIN_NOSE_MOVE;
  const before = patchOf(first, nearSide);
  return (mayBeMirrored ? [nearSide, -nearSide] : [nearSide]).every(
    side => paperLikeness(before, patchOf(later, side)) <= MAX_PAPER_LIKENESS,
  );
}
