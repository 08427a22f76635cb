const within = (value, size) =>
  Math.max(0, Math.min(size - 1, Math.round(value)));

/**
 * Draws a picture, `{pixels, width, height}` in RGB, turned about its head's upright axis.
 * `head` is from `shapeOfHead`.
 */
export function turn({pixels, width, height}, head, degrees) {
  const {centre, roll, heightAt} = head;
  const [cos, sin] = [Math.cos(roll), Math.sin(roll)];
  const angle = (degrees * Math.PI) / 180;
  const [narrowing, sway] = [Math.cos(angle), Math.sin(angle)];
  const reach = Math.max(width, height);

  /** Where each place on one line across the turned head came from. */
  function sourcesOn(down) {
    const sources = new Float32Array(2 * reach);
    const rise = across =>
      heightAt(
        centre.x + across * cos - down * sin,
        centre.y + across * sin + down * cos,
      );
    // From the far side to the near one, so that the nose hides what is behind it.
    for (let step = -reach; step < reach; step++) {
      const from = angle > 0 ? -step : step;
      const slope = rise(from + 1) - rise(from);
      const start = from * narrowing + rise(from) * sway;
      const length = narrowing + slope * sway;
      for (let to = Math.ceil(start); to <= start + length; to++) {
        sources[to + reach] = from + (to - start) / length;
      }
    }
    return sources;
  }

  const lines = [];
  const turned = Buffer.alloc(pixels.length);
  for (let y = 0, to = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const across = Math.round((x - centre.x) * cos + (y - centre.y) * sin);
      const down = Math.round((y - centre.y) * cos - (x - centre.x) * sin);
      const sources = (lines[down + reach] ??= sourcesOn(down));
      const move = sources[across + reach] - across;
      const from =
        within(y + move * sin, height) * width + within(x + move * cos, width);
      for (let colour = 0; colour < 3; colour++) {
        turned[to++] = pixels[from * 3 + colour];
      }
    }
  }
  return {pixels: turned, width, height};
}
