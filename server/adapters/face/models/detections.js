const MIN_CONFIDENCE = 0.5;
const SAME_FACE_OVERLAP = 0.3;
const ROW_LENGTH = 16;

/** The boxes that one of BlazeFace's anchor grids is confident about, in chip pixels. */
export function readGrid({logits, rows}, {stride, anchorsPerCell}, chipSize) {
  const cells = chipSize / stride;
  const boxes = [];
  logits.forEach((logit, anchor) => {
    const confidence = 1 / (1 + Math.exp(-logit));
    if (confidence >= MIN_CONFIDENCE) {
      const cell = Math.floor(anchor / anchorsPerCell);
      const anchorX = ((cell % cells) + 0.5) * stride;
      const anchorY = (Math.floor(cell / cells) + 0.5) * stride;
      const row = rows.subarray(anchor * ROW_LENGTH);
      const pointAt = i => ({x: anchorX + row[i], y: anchorY + row[i + 1]});
      boxes.push({
        confidence,
        centre: pointAt(0),
        extent: {x: row[2], y: row[3]},
        rightEye: pointAt(4),
        leftEye: pointAt(6),
      });
    }
  });
  return boxes;
}

function sharedLength(a, b, axis) {
  const edge = (box, side) => box.centre[axis] + (side * box.extent[axis]) / 2;
  const start = Math.max(edge(a, -1), edge(b, -1));
  const end = Math.min(edge(a, 1), edge(b, 1));
  return Math.max(0, end - start);
}

function overlap(a, b) {
  const area = ({extent}) => extent.x * extent.y;
  const shared = sharedLength(a, b, 'x') * sharedLength(a, b, 'y');
  return shared / (area(a) + area(b) - shared);
}

function weightedMean(boxes) {
  const total = boxes.reduce((sum, box) => sum + box.confidence, 0);
  const meanAlong = (part, axis) =>
    boxes.reduce((sum, box) => sum + box.confidence * box[part][axis], 0) /
    total;
  const mean = part => ({x: meanAlong(part, 'x'), y: meanAlong(part, 'y')});
  return {
    confidence: boxes[0].confidence,
    centre: mean('centre'),
    extent: mean('extent'),
    rightEye: mean('rightEye'),
    leftEye: mean('leftEye'),
  };
}

/** Several anchors see each face. Gives one box a face. */
export function mergeOverlapping(boxes) {
  const groups = [];
  for (const box of boxes.toSorted((a, b) => b.confidence - a.confidence)) {
    const group = groups.find(
      ([surest]) => overlap(surest, box) > SAME_FACE_OVERLAP,
    );
    if (group) {
      group.push(box);
    } else {
      groups.push([box]);
    }
  }
  return groups.map(weightedMean);
}
