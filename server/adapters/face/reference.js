import {TEMPLATE_BYTES, packTemplate, unpackTemplate} from './template.js';

// A reference is what a person's selfies are compared with. It starts as their enrolled
// template. Once it has learned, it is the average template, then the enrolled one, the
// count of selfies (uint32), and the lengths of the two summed vectors (float32), from
// which the sums are restored. No single selfie's template is kept.
const COUNT_AT = 2 * TEMPLATE_BYTES;
const LENGTH_AT = {dlib: COUNT_AT + 4, faceres: COUNT_AT + 8};
const LEARNED_BYTES = COUNT_AT + 12;

const hasLearned = reference => reference.length === LEARNED_BYTES;

/** How many selfies a reference has learned from. */
export function learnedCount(reference) {
  return hasLearned(reference) ? reference.readUInt32LE(COUNT_AT) : 0;
}

export function averageOf(reference) {
  return hasLearned(reference)
    ? reference.subarray(0, TEMPLATE_BYTES)
    : reference;
}

export function enrolledOf(reference) {
  return hasLearned(reference)
    ? reference.subarray(TEMPLATE_BYTES, COUNT_AT)
    : reference;
}

/** A new reference whose average also takes in `selfie`. Every photo weighs the same. */
export function withSelfie(reference, selfie) {
  const average = unpackTemplate(averageOf(reference));
  const added = unpackTemplate(selfie);
  function sumOf(half) {
    const length = hasLearned(reference)
      ? reference.readFloatLE(LENGTH_AT[half])
      : 1;
    return average[half].map((value, i) => value * length + added[half][i]);
  }
  const sums = {dlib: sumOf('dlib'), faceres: sumOf('faceres')};

  const learned = Buffer.concat(
    [packTemplate(sums), enrolledOf(reference)],
    LEARNED_BYTES,
  );
  learned.writeUInt32LE(learnedCount(reference) + 1, COUNT_AT);
  for (const [half, sum] of Object.entries(sums)) {
    learned.writeFloatLE(Math.hypot(...sum), LENGTH_AT[half]);
  }
  return learned;
}
