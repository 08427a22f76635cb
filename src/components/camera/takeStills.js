/** How long after the camera is ready the first still is taken, and how long after that each later one. */
export const PACES = {
  usual: {lookMs: 400, turnMs: [800, 1400]},
  // Someone whose first try was no good needs time to find the light or the oval.
  retake: {lookMs: 1600, turnMs: [1200, 2200]},
  // A prompt takes longer to hear than to see.
  spoken: {lookMs: 3000, turnMs: [2400, 3600]},
};

const pause = ms => new Promise(resolve => setTimeout(resolve, ms));

/**
 * Takes a still of the face, calls `onTurn`, and takes one more at each of `turnMs`. If the
 * camera fails or they stop being wanted, none is left on the phone; the latter gives null.
 */
export async function takeStills(
  {capture, photos, isWanted, onTurn},
  {lookMs, turnMs},
) {
  const stills = [];
  async function takeAfter(wait) {
    await wait;
    if (isWanted()) stills.push(await capture());
  }

  try {
    await takeAfter(pause(lookMs));
    if (turnMs.length > 0 && isWanted()) {
      onTurn();
      // The waits run together, so a slow shutter doesn't stretch the turn.
      for (const wait of turnMs.map(pause)) await takeAfter(wait);
    }
    // Whatever isn't handed over here is deleted.
    return isWanted() ? stills.splice(0) : null;
  } finally {
    await Promise.allSettled(stills.map(still => photos.remove(still)));
  }
}
