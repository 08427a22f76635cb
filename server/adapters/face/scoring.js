import {distanceBetween} from './template.js';

// A logistic curve through 0.80 (odds of 4 to 1) at a distance of 0.58.
const ANCHOR_DISTANCE = 0.58;
const ANCHOR_ODDS = 4;
const SOFTNESS = 0.04;

const LOOKALIKE_MARGIN = 0.02;

/** From 0 to 1, unrounded. */
export function score(templateA, templateB) {
  const excess = distanceBetween(templateA, templateB) - ANCHOR_DISTANCE;
  return 1 / (1 + Math.exp(excess / SOFTNESS) / ANCHOR_ODDS);
}

/** Whether the selfie is clearly more like one of `others` than like the person's own reference. */
export function isCloserToAnother(selfie, own, others) {
  const limit = distanceBetween(selfie, own) - LOOKALIKE_MARGIN;
  return others.some(other => distanceBetween(selfie, other) < limit);
}
