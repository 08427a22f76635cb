import {AVERAGE_FACE} from './averageFace.js';

// Raise this with any change that moves the vectors: a model, a pose, the scaling.
const PIPELINE_VERSION = 1;

// Little-endian: the version (uint32), then the rarity and 1,152 numbers (float32).
const RARITY_AT = 4;
const VECTOR_AT = 8;
const FLOAT_BYTES = 4;
const TEMPLATE_BYTES = VECTOR_AT + 1152 * FLOAT_BYTES;

const FACERES_WEIGHT = 0.5;
const USUAL_RARITY = 0.4;

function viewOf(bytes) {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function withLength(vector, length) {
  const factor = length / Math.hypot(...vector);
  return vector.map(value => value * factor);
}

export function packTemplate({dlib, faceres}) {
  const unitDlib = withLength(dlib, 1);
  const vector = [...unitDlib, ...withLength(faceres, FACERES_WEIGHT)];
  const rarity = Math.hypot(
    ...AVERAGE_FACE.map((mean, i) => unitDlib[i] - mean),
  );
  const template = Buffer.alloc(TEMPLATE_BYTES);
  template.writeUInt32LE(PIPELINE_VERSION);
  template.writeFloatLE(rarity, RARITY_AT);
  vector.forEach((value, i) =>
    template.writeFloatLE(value, VECTOR_AT + i * FLOAT_BYTES),
  );
  return template;
}

function isCurrent(view) {
  return (
    view.byteLength === TEMPLATE_BYTES &&
    view.getUint32(0, true) === PIPELINE_VERSION
  );
}

/**
 * How unlike two faces are. Faces far from the average face crowd together, so their
 * distance is stretched by their rarity. A template of another version matches nothing.
 */
export function distanceBetween(templateA, templateB) {
  const a = viewOf(templateA);
  const b = viewOf(templateB);
  if (!isCurrent(a) || !isCurrent(b)) {
    return Infinity;
  }
  let squares = 0;
  for (let at = VECTOR_AT; at < TEMPLATE_BYTES; at += FLOAT_BYTES) {
    const gap = a.getFloat32(at, true) - b.getFloat32(at, true);
    squares += gap * gap;
  }
  const rarity =
    (a.getFloat32(RARITY_AT, true) + b.getFloat32(RARITY_AT, true)) / 2;
  return Math.sqrt((squares * rarity) / USUAL_RARITY);
}
