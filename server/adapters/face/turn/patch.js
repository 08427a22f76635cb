import {axesOf} from './axes.js';

// A patch is a square of grey levels, laid on a face along its own axes. In its pixels:
export const SIZE = 64;
const EYE_LINE = 16;
const EYE_SPAN = 40;
const EYES_TO_MOUTH = 32;

const DETAIL_RADIUS = 2;
const CONTRAST_RADIUS = 5;
// Keeps the noise on smooth skin from counting as much as an edge.
const CONTRAST_FLOOR = 0.1;

const within = (value, size) => Math.max(0, Math.min(size - 1.001, value));

function bilinear(levels, above, stride, rowStride, across, down) {
  const below = above + rowStride;
  const top = levels[above] + (levels[above + stride] - levels[above]) * across;
  const bottom =
    levels[below] + (levels[below + stride] - levels[below]) * across;
  return top + (bottom - top) * down;
}

export function levelAt(patch, column, row) {
  const x = within(column, SIZE);
  const y = within(row, SIZE);
  const at = (y | 0) * SIZE + (x | 0);
  return bilinear(patch, at, 1, SIZE, x - (x | 0), y - (y | 0));
}

function greenAt({pixels, width, height}, column, row) {
  const x = within(column - 0.5, width);
  const y = within(row - 0.5, height);
  const at = ((y | 0) * width + (x | 0)) * 3 + 1;
  return bilinear(pixels, at, 3, width * 3, x - (x | 0), y - (y | 0));
}

/** Averages along each row, and swaps rows with columns. */
function smear(patch, radius) {
  const smeared = new Float32Array(patch.length);
  const weight = 1 / (2 * radius + 1);
  for (let y = 0, row = 0; y < SIZE; y++, row += SIZE) {
    let sum = 0;
    for (let x = -radius; x < radius; x++) {
      sum += patch[row + Math.max(x, 0)];
    }
    for (let x = 0; x < SIZE; x++) {
      sum += patch[row + Math.min(x + radius, SIZE - 1)];
      smeared[x * SIZE + y] = sum * weight;
      sum -= patch[row + Math.max(x - radius, 0)];
    }
  }
  return smeared;
}

export function blurred(patch, radius) {
  return radius > 0 ? Array(4).fill(radius).reduce(smear, patch) : patch;
}

/** Takes out light and contrast, which shade and glare change, and leaves the fine detail. */
function detailOf(patch) {
  const light = blurred(patch, DETAIL_RADIUS);
  const squares = new Float32Array(patch.length);
  // The 1 keeps a blank patch from dividing by zero.
  let total = 1;
  for (let i = 0; i < patch.length; i++) {
    squares[i] = (patch[i] - light[i]) ** 2;
    total += squares[i];
  }
  const floor = (CONTRAST_FLOOR * total) / patch.length;
  const contrast = blurred(squares, CONTRAST_RADIUS);
  const detail = new Float32Array(patch.length);
  for (let i = 0; i < patch.length; i++) {
    detail[i] = (patch[i] - light[i]) / Math.sqrt(contrast[i] + floor);
  }
  return detail;
}

/** Adds to a patch the samples of one row, of the two that each row of pixels has. */
function addRow(patch, photo, {eyes, across, down}, side, y) {
  const v = ((y + 0.5) / 2 - EYE_LINE) / EYES_TO_MOUTH;
  for (let x = 0; x < 2 * SIZE; x++) {
    const u = (side * (x + 0.5 - SIZE)) / (2 * EYE_SPAN);
    patch[(y >> 1) * SIZE + (x >> 1)] += greenAt(
      photo,
      eyes.x + u * across.x + v * down.x,
      eyes.y + u * across.y + v * down.y,
    );
  }
}

/** The fine detail of a face's green plane, mirrored if `side` is -1. */
export function patchOf({photo, landmarks}, side) {
  const axes = axesOf(landmarks);
  const patch = new Float32Array(SIZE * SIZE);
  for (let y = 0; y < 2 * SIZE; y++) addRow(patch, photo, axes, side, y);
  return detailOf(patch);
}
