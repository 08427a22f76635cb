import {axesOf} from './axes.js';

// In patch pixels.
const PATCH = 48;
const EYE_SPAN = 40;
const EYES_TO_MOUTH = 32;
const WINDOW = {left: 12, right: 36, top: 16, bottom: 32};
const SLACK = {x: 4, y: 3};
// Bending a print stretches its nose. The negative ones undo a mirrored copy.
const STRETCHES = [0.75, 0.87, 1, 1.15, 1.33].flatMap(s => [s, -s]);

const mix = (a, b, share) => a + (b - a) * share;

function greenAt({pixels, width, height}, x, y) {
  const left = Math.floor(x);
  const top = Math.floor(y);
  if (left < 0 || top < 0 || left >= width - 1 || top >= height - 1) {
    return 0;
  }
  const above = (top * width + left) * 3 + 1;
  const below = above + width * 3;
  return mix(
    mix(pixels[above], pixels[above + 3], x - left),
    mix(pixels[below], pixels[below + 3], x - left),
    y - top,
  );
}

/** The green plane around the nose, along the face's axes, with 2x2 samples a pixel. */
export function nosePatch(photo, landmarks) {
  const {across, down} = axesOf(landmarks);
  const patch = new Float32Array(PATCH * PATCH);
  for (let y = 0; y < 2 * PATCH; y++) {
    for (let x = 0; x < 2 * PATCH; x++) {
      const u = (x + 0.5 - PATCH) / 2 / EYE_SPAN;
      const v = (y + 0.5 - PATCH) / 2 / EYES_TO_MOUTH;
      patch[(y >> 1) * PATCH + (x >> 1)] += greenAt(
        photo,
        landmarks.nostrils.x + u * across.x + v * down.x - 0.5,
        landmarks.nostrils.y + u * across.y + v * down.y - 0.5,
      );
    }
  }
  return patch;
}

function stretched(patch, factor) {
  const middle = (PATCH - 1) / 2;
  return patch.map((_, i) => {
    const column = i % PATCH;
    const wanted = middle + (column - middle) * factor;
    const x = Math.max(0, Math.min(PATCH - 1.01, wanted));
    const at = i - column + Math.floor(x);
    return mix(patch[at], patch[at + 1], x % 1);
  });
}

function correlation(a, b, shift) {
  let [n, sumA, sumB, aa, bb, ab] = [0, 0, 0, 0, 0, 0];
  for (let y = WINDOW.top; y < WINDOW.bottom; y++) {
    for (let x = WINDOW.left; x < WINDOW.right; x++, n++) {
      const p = a[y * PATCH + x];
      const q = b[y * PATCH + x + shift];
      sumA += p;
      sumB += q;
      aa += p * p;
      bb += q * q;
      ab += p * q;
    }
  }
  const spread = (aa - sumA ** 2 / n) * (bb - sumB ** 2 / n);
  // A blank patch is no evidence of a turn.
  return spread > 0 ? (ab - (sumA * sumB) / n) / Math.sqrt(spread) : 1;
}

/** Near 1 when one nose is just the other moved, stretched or mirrored. */
export function noseLikeness(a, b) {
  let best = -1;
  for (const factor of STRETCHES) {
    const other = stretched(b, factor);
    for (let dy = -SLACK.y; dy <= SLACK.y; dy++) {
      for (let dx = -SLACK.x; dx <= SLACK.x; dx++) {
        best = Math.max(best, correlation(a, other, dy * PATCH + dx));
      }
    }
  }
  return best;
}
