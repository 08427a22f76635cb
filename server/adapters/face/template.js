import {AVERAGE_FACE} from './averageFace.js';

// Raise this when new vectors no longer compare with stored ones: another embedder, pose or scaling.
const PIPELINE_VERSION = 1;

// Little-endian: the version (uint32), then the rarity, dlib's 128 numbers and
// faceres's 1,024 (float32). A short template ends after dlib's.
const FLOAT_BYTES = 4;
const RARITY_AT = 4;
const DLIB_AT = 8;
const FACERES_AT = DLIB_AT + 128 * FLOAT_BYTES;
export const TEMPLATE_BYTES = FACERES_AT + 1024 * FLOAT_BYTES;

const FACERES_WEIGHT = 0.5;
const USUAL_RARITY = 0.4;
// For close matches, the whole distance is usually this many times that of dlib's numbers alone.
const WHOLE_OVER_SHORT = 1.6;

function viewOf(bytes) {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function withLength(vector, length) {
  const factor = length / Math.hypot(...vector);
  return vector.map(value => value * factor);
}

export function packTemplate({dlib, faceres = []}) {
  const unitDlib = withLength(dlib, 1);
  const vector = [...unitDlib, ...withLength(faceres, FACERES_WEIGHT)];
  const rarity = Math.hypot(
    ...AVERAGE_FACE.map((mean, i) => unitDlib[i] - mean),
  );
  const template = Buffer.alloc(DLIB_AT + vector.length * FLOAT_BYTES);
  template.writeUInt32LE(PIPELINE_VERSION);
  template.writeFloatLE(rarity, RARITY_AT);
  vector.forEach((value, i) =>
    template.writeFloatLE(value, DLIB_AT + i * FLOAT_BYTES),
  );
  return template;
}

/** A template's two vectors, each of length 1. */
export function unpackTemplate(template) {
  const view = viewOf(template);
  const vectorIn = (start, end) =>
    Array.from({length: (end - start) / FLOAT_BYTES}, (_, i) =>
      view.getFloat32(start + i * FLOAT_BYTES, true),
    );
  return {
    dlib: vectorIn(DLIB_AT, FACERES_AT),
    faceres: withLength(vectorIn(FACERES_AT, TEMPLATE_BYTES), 1),
  };
}

export const isWhole = template => template.length === TEMPLATE_BYTES;

function isCurrent(view) {
  return (
    [FACERES_AT, TEMPLATE_BYTES].includes(view.byteLength) &&
    view.getUint32(0, true) === PIPELINE_VERSION
  );
}

/**
 * How unlike two faces are. Faces far from the average face crowd together, so their
 * distance is stretched by their rarity. For a short template it is an estimate.
 * A template of another version matches nothing.
 */
export function distanceBetween(templateA, templateB) {
  const a = viewOf(templateA);
  const b = viewOf(templateB);
  if (!isCurrent(a) || !isCurrent(b)) {
    return Infinity;
  }
  const end = Math.min(a.byteLength, b.byteLength);
  let squares = 0;
  for (let at = DLIB_AT; at < end; at += FLOAT_BYTES) {
    const gap = a.getFloat32(at, true) - b.getFloat32(at, true);
    squares += gap * gap;
  }
  const rarity =
    (a.getFloat32(RARITY_AT, true) + b.getFloat32(RARITY_AT, true)) / 2;
  const distance = Math.sqrt((squares * rarity) / USUAL_RARITY);
  return end === TEMPLATE_BYTES ? distance : distance * WHOLE_OVER_SHORT;
}
