const MIDDLE = 90;
const LAPLACIAN_STEP = 2;

/**
 * Measures the green plane in the middle of an aligned face chip, drawn with
 * `black` and `gain`. `light` is the mean level, 0 to 255. `sharpness` is the RMS
 * Laplacian over the standard deviation, so it doesn't depend on contrast.
 */
export function measureQuality({size, planes}, {black, gain}) {
  const green = planes.subarray(size * size);
  const margin = (size - MIDDLE) / 2;
  let sum = 0;
  let squares = 0;
  let edges = 0;
  for (let y = margin; y < size - margin; y++) {
    for (let x = margin; x < size - margin; x++) {
      const at = y * size + x;
      const level = (green[at] - black[1]) / gain;
      const around =
        green[at - LAPLACIAN_STEP] +
        green[at + LAPLACIAN_STEP] +
        green[at - LAPLACIAN_STEP * size] +
        green[at + LAPLACIAN_STEP * size];
      const laplacian = (4 * green[at] - around) / gain;
      sum += level;
      squares += level * level;
      edges += laplacian * laplacian;
    }
  }
  const light = sum / MIDDLE ** 2;
  // The 1 keeps a flat picture from dividing by zero.
  const variation = squares - sum * light + 1;
  return {light, sharpness: Math.sqrt(edges / variation)};
}
