// A fingerprint is the mean brightness of each cell of a grid laid over the whole photo.
// Encoding and resizing hardly change any cell. In a new photo the head has moved,
// which changes some cells even when the camera and the room are exactly the same.
const CELLS = 24;
// A copy's cells stray by these levels and this share of the photo's contrast, at most.
const MAX_CHANGE = {levels: 2, share: 0.02};

// The places sampled in a cell: a Fibonacci lattice, in which no two share a row or a column.
const SAMPLES = 144;
const spread = step =>
  Float64Array.from(
    {length: SAMPLES},
    (_, i) => (((i * step) % SAMPLES) + 0.5) / SAMPLES,
  );
const [ACROSS, DOWN] = [spread(89), spread(1)];

function brightnessOf({pixels, width, height}, column, row) {
  const [cellWidth, cellHeight] = [width / CELLS, height / CELLS];
  let sum = 0;
  for (let i = 0; i < SAMPLES; i++) {
    const x = ((column + ACROSS[i]) * cellWidth) | 0;
    const y = ((row + DOWN[i]) * cellHeight) | 0;
    const at = (y * width + x) * 3;
    // JPEG's own brightness, in 256ths.
    sum += 77 * pixels[at] + 150 * pixels[at + 1] + 29 * pixels[at + 2];
  }
  return Math.round(sum / (256 * SAMPLES));
}

export function fingerprintOf(photo) {
  return Buffer.alloc(CELLS * CELLS).map((_, cell) =>
    brightnessOf(photo, cell % CELLS, Math.floor(cell / CELLS)),
  );
}

const mirrored = cells =>
  cells.map((_, i) => cells[i + CELLS - 1 - 2 * (i % CELLS)]);

const transposed = cells =>
  cells.map((_, i) => cells[(i % CELLS) * CELLS + Math.floor(i / CELLS)]);

/** A grid each way up, and mirrored each way up. */
function viewsOf(cells) {
  const views = [cells];
  while (views.length < 8) {
    views.push((views.length % 2 ? mirrored : transposed)(views.at(-1)));
  }
  return views;
}

/** Whether a photo is a copy of one whose fingerprint is in the list `earlier`. */
export function isReused(fingerprint, earlier) {
  const contrast = Math.max(...fingerprint) - Math.min(...fingerprint);
  const limit = MAX_CHANGE.levels + Math.round(MAX_CHANGE.share * contrast);
  return viewsOf(fingerprint).some(cells =>
    earlier.some(other =>
      cells.every((level, i) => Math.abs(level - other[i]) <= limit),
    ),
  );
}
