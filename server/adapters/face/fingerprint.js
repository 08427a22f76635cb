// A fingerprint is the mean brightness of each cell of a grid laid over the whole photo.
// Encoding and resizing leave every cell as it was. In a new photo the head has moved,
// which changes some cells even when the camera and the room are exactly the same.
const CELLS = 24;
const MAX_CELL_CHANGE = 4;

/** The mean of each of `CELLS` equal stretches of a line, from `total(n)`, the sum of its first `n` values. */
function cellMeans(length, total) {
  const span = length / CELLS;
  function totalAt(cell) {
    const whole = Math.min(Math.floor(cell * span), length - 1);
    const before = total(whole);
    return before + (total(whole + 1) - before) * (cell * span - whole);
  }
  const means = new Float64Array(CELLS);
  for (let cell = 0; cell < CELLS; cell++) {
    means[cell] = (totalAt(cell + 1) - totalAt(cell)) / span;
  }
  return means;
}

export function fingerprintOf({pixels, width, height}) {
  const along = new Int32Array(width + 1);
  const down = new Float64Array((height + 1) * CELLS);
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 1, sum = 0; x <= width; x++, at += 3) {
      // JPEG's own brightness, in 256ths.
      sum += 77 * pixels[at] + 150 * pixels[at + 1] + 29 * pixels[at + 2];
      along[x] = sum;
    }
    cellMeans(width, x => along[x]).forEach((mean, column) => {
      down[(y + 1) * CELLS + column] = down[y * CELLS + column] + mean / 256;
    });
  }
  const fingerprint = Buffer.alloc(CELLS * CELLS);
  for (let column = 0; column < CELLS; column++) {
    cellMeans(height, y => down[y * CELLS + column]).forEach((mean, row) => {
      fingerprint[row * CELLS + column] = Math.round(mean);
    });
  }
  return fingerprint;
}

const mirrored = cells =>
  cells.map((_, i) => cells[i + CELLS - 1 - 2 * (i % CELLS)]);

const isAlike = (a, b) =>
  a.every((level, i) => Math.abs(level - b[i]) <= MAX_CELL_CHANGE);

/** Whether a photo is a copy of one whose fingerprint is in the list `earlier`. */
export function isReused(fingerprint, earlier) {
  return [fingerprint, mirrored(fingerprint)].some(cells =>
    earlier.some(other => isAlike(cells, other)),
  );
}
