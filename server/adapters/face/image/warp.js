import {toPhoto} from './geometry.js';

// Positions and blending are in fixed point, which keeps the inner loop in 32-bit
// integers: a colour (8 bits) times two blend weights (11 bits each) fits.
const POSITION_BITS = 19;
const POSITION_ONE = 1 << POSITION_BITS;
const BLEND_BITS = 11;
const BLEND_ONE = 1 << BLEND_BITS;

function blendWeight(position) {
  return (position >> (POSITION_BITS - BLEND_BITS)) & (BLEND_ONE - 1);
}

function blend(from, to, weight) {
  return ((from << BLEND_BITS) + Math.imul(to - from, weight)) | 0;
}

function bilinear(pixels, above, below, across, down) {
  return blend(
    blend(pixels[above], pixels[above + 3], across),
    blend(pixels[below], pixels[below + 3], across),
    down,
  );
}

/** Adds one sample, times `gain`, to each pixel of a chip's row. `start` is the first one's place on the photo. */
function addRow(
  {pixels, width, height},
  {size, planes},
  row,
  start,
  step,
  gain,
) {
  const area = size * size;
  const weight = gain / (BLEND_ONE * BLEND_ONE);
  const stepX = Math.round(step.x * POSITION_ONE) | 0;
  const stepY = Math.round(step.y * POSITION_ONE) | 0;
  let x = Math.round((start.x - 0.5) * POSITION_ONE) | 0;
  let y = Math.round((start.y - 0.5) * POSITION_ONE) | 0;
  for (let at = row * size, end = at + size; at < end; at++) {
    const left = x >> POSITION_BITS;
    const top = y >> POSITION_BITS;
    if (left >= 0 && top >= 0 && left < width - 1 && top < height - 1) {
      const above = Math.imul(Math.imul(top, width) + left, 3);
      const below = above + width * 3;
      const across = blendWeight(x);
      const down = blendWeight(y);
      const red = bilinear(pixels, above, below, across, down);
      const green = bilinear(pixels, above + 1, below + 1, across, down);
      const blue = bilinear(pixels, above + 2, below + 2, across, down);
      planes[at] += red * weight;
      planes[at + area] += green * weight;
      planes[at + 2 * area] += blue * weight;
    }
    x = (x + stepX) | 0;
    y = (y + stepY) | 0;
  }
}

/**
 * Fills a chip's red, green and blue planes with the part of the photo under
 * `placement`, as `black + colour * gain`. Outside the photo is black. Each chip
 * pixel is the mean of `samples` x `samples` bilinear samples.
 */
export function warp(photo, placement, chip, {black, gain, samples = 1}) {
  const area = chip.size ** 2;
  black.forEach((level, plane) =>
    chip.planes.fill(level, plane * area, (plane + 1) * area),
  );
  const offsets = Array.from({length: samples}, (_, i) => (i + 0.5) / samples);
  for (let row = 0; row < chip.size; row++) {
    for (const y of offsets) {
      for (const x of offsets) {
        const start = toPhoto(placement, {x, y: row + y});
        addRow(photo, chip, row, start, placement.step, gain / samples ** 2);
      }
    }
  }
}
