import {averageOf, enrolledOf, learnedCount, withSelfie} from './reference.js';
import {distanceBetween, isWhole} from './template.js';

// The distance that scores 0.80, by how many selfies the reference has learned. An average
// lies nearer to everyone, strangers included, so each selfie tightens it.
const PASS_DISTANCES = [0.579, 0.541, 0.527, 0.52, 0.516];
const MAX_LEARNED = PASS_DISTANCES.length - 1;

// The score is a logistic curve, with odds of 4 to 1 at the pass distance.
const PASS_ODDS = 4;
const SOFTNESS = 0.04;

// A short template that passes by this much would pass whole as well.
const PLAIN_MATCH_MARGIN = 0.07;
const LOOKALIKE_MARGIN = 0.02;

/** How far beyond a reference's pass distance a selfie lies. It passes at 0 or less. */
function excessOf(selfie, reference) {
  return (
    distanceBetween(selfie, averageOf(reference)) -
    PASS_DISTANCES[learnedCount(reference)]
  );
}

export const passes = (selfie, reference) => excessOf(selfie, reference) <= 0;

export const isPlainMatch = (selfie, reference) =>
  excessOf(selfie, reference) <= -PLAIN_MATCH_MARGIN;

/** A selfie's template against a reference: from 0 to 1, unrounded. */
export function score(selfie, reference) {
  return 1 / (1 + Math.exp(excessOf(selfie, reference) / SOFTNESS) / PASS_ODDS);
}

/** Whether the selfie is clearly more like one of `others` than like the person's own reference. */
export function isCloserToAnother(selfie, own, others) {
  const limit = excessOf(selfie, own) - LOOKALIKE_MARGIN;
  return others.some(other => excessOf(selfie, other) < limit);
}

/** Whether a reference has room for another selfie. */
export const canLearn = reference => learnedCount(reference) < MAX_LEARNED;

/**
 * The reference to store in place of this one, having learned from a selfie's template, or
 * null if it learns nothing. A selfie must pass against the enrolled photo alone, so that
 * a reference can't be walked towards someone else.
 */
export function learn(reference, selfie) {
  return canLearn(reference) &&
    isWhole(selfie) &&
    passes(selfie, enrolledOf(reference))
    ? withSelfie(reference, selfie)
    : null;
}
