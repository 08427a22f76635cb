import {Buffer} from 'node:buffer';
import {PASS_SCORE} from '@punchwell/rules/lockout';
import {busyError} from '../../server/adapters/face/errors.js';

const PHOTO_START = Buffer.from('\xff\xd8\xff\xfefake-face', 'latin1');
const PHOTO_END = Buffer.from([0xff, 0xd9]);
const MAX_LEARNED = 4;

/**
 * A small file that tells the fake matcher what to find in it.
 *
 * @param {object} [result]
 * @param {number} [result.score] its score as a selfie, against any reference
 * @param {string} [result.problem] such as 'no_face' or 'too_dark'
 * @param {boolean} [result.lookalike] it is closer to anyone else who is enrolled
 * @param {boolean} [result.turned] as a later still, it shows the head turned
 * @param {string} [result.picture] photos that name the same one are copies. Others are always new
 * @param {boolean} [result.busy] the queue is full when it arrives
 * @param {string} [result.tag] free text, kept in the photo and the template
 */
export function fakePhoto({score = 0.97, ...more} = {}) {
  const result = JSON.stringify({score, ...more});
  return Buffer.concat([PHOTO_START, Buffer.from(result), PHOTO_END]);
}

function isFakePhoto(bytes) {
  return (
    bytes.subarray(0, PHOTO_START.length).equals(PHOTO_START) &&
    bytes.subarray(-PHOTO_END.length).equals(PHOTO_END)
  );
}

function resultOf(template) {
  return JSON.parse(Buffer.from(template).toString());
}

function read(bytes) {
  const photo = Buffer.from(bytes);
  if (!isFakePhoto(photo)) {
    return {problem: 'unreadable'};
  }
  const template = photo.subarray(PHOTO_START.length, -PHOTO_END.length);
  return {...resultOf(template), template, photo};
}

const learnedCount = reference => resultOf(reference).learned ?? 0;
const canLearn = reference => learnedCount(reference) < MAX_LEARNED;

function learn(reference, selfie) {
  if (!canLearn(reference) || resultOf(selfie).score < PASS_SCORE) {
    return null;
  }
  const learned = learnedCount(reference) + 1;
  return Buffer.from(JSON.stringify({...resultOf(reference), learned}));
}

function isReused(fingerprint, earlier) {
  const {picture} = resultOf(fingerprint);
  return earlier.some(other => picture && resultOf(other).picture === picture);
}

/** Has the real matcher's interface, and reads each result from a `fakePhoto`. */
export function createFakeMatcher() {
  return {
    async ready() {},
    isReady: () => true,
    async analyse(bytes, {turned = []} = {}) {
      const {busy, problem, template, photo} = read(bytes);
      if (busy) {
        throw busyError();
      }
      const hasTurned = turned
        .map(read)
        .some(still => still.turned && !still.problem);
      return problem
        ? {problem}
        : {template, photo, fingerprint: template, hasTurned};
    },
    score: selfie => resultOf(selfie).score,
    isCloserToAnother: (selfie, own, others) =>
      Boolean(resultOf(selfie).lookalike) && others.length > 0,
    isReused,
    canLearn,
    learn,
    learnedCount,
    async close() {},
  };
}
