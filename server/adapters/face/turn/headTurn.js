import {faceWidth, noseOffset} from './axes.js';
import {noseLikeness, nosePatch} from './nose.js';

const MIN_FIRST_WIDTH = 1.1;
const MIN_NOSE_MOVE = 0.08;
const MAX_NOSE_LIKENESS = 0.9;

/**
 * Whether the face in `later` is seen from another side than the one in `first`, as a picture
 * of a face can't be. Each is `{photo, landmarks}`. Whose faces they are isn't asked here.
 */
export function showsTurn(first, later) {
  const move = noseOffset(later.landmarks) - noseOffset(first.landmarks);
  const patchOf = ({photo, landmarks}) => nosePatch(photo, landmarks);
  return (
    faceWidth(first.landmarks) >= MIN_FIRST_WIDTH &&
    Math.abs(move) >= MIN_NOSE_MOVE &&
    // The mesh invents depth on a bent print, so the pixels must agree with it.
    noseLikeness(patchOf(first), patchOf(later)) <= MAX_NOSE_LIKENESS
  );
}
