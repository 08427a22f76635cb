// A point is `{x, y}`, and pixel i covers [i, i + 1). A placement says where a chip
// (a model's square input) lies on the photo: `origin` is its top-left corner and
// `step` is the move on the photo for one chip pixel to the right.

export function centreOf(points) {
  const mean = axis =>
    points.reduce((sum, point) => sum + point[axis], 0) / points.length;
  return {x: mean('x'), y: mean('y')};
}

export function offset(from, to) {
  return {x: to.x - from.x, y: to.y - from.y};
}

export function angleOf(from, to) {
  const {x, y} = offset(from, to);
  return Math.atan2(y, x);
}

export function toPhoto({origin, step}, {x, y}) {
  return {
    x: origin.x + step.x * x - step.y * y,
    y: origin.y + step.y * x + step.x * y,
  };
}

/** Photo pixels to one chip pixel. */
export function scaleOf({step}) {
  return Math.hypot(step.x, step.y);
}

function pin(step, onChip, onPhoto) {
  const unmoved = toPhoto({origin: {x: 0, y: 0}, step}, onChip);
  return {origin: offset(unmoved, onPhoto), step};
}

export function placeSquare(chipSize, {centre, side, angle = 0}) {
  const scale = side / chipSize;
  const step = {x: scale * Math.cos(angle), y: scale * Math.sin(angle)};
  return pin(step, {x: chipSize / 2, y: chipSize / 2}, centre);
}

/** The placement that lays `chipPoints` nearest to `photoPoints`, by least squares. */
export function placeByPoints(chipPoints, photoPoints) {
  const chipCentre = centreOf(chipPoints);
  const photoCentre = centreOf(photoPoints);
  let dot = 0;
  let cross = 0;
  let spread = 0;
  chipPoints.forEach((point, i) => {
    const onChip = offset(chipCentre, point);
    const onPhoto = offset(photoCentre, photoPoints[i]);
    dot += onChip.x * onPhoto.x + onChip.y * onPhoto.y;
    cross += onChip.x * onPhoto.y - onChip.y * onPhoto.x;
    spread += onChip.x ** 2 + onChip.y ** 2;
  });
  return pin({x: dot / spread, y: cross / spread}, chipCentre, photoCentre);
}
