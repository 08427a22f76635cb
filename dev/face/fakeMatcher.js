import {Buffer} from 'node:buffer';
import {busyError} from '../../server/adapters/face/errors.js';

const PHOTO_START = Buffer.from('\xff\xd8\xff\xfefake-face', 'latin1');
const PHOTO_END = Buffer.from([0xff, 0xd9]);

/**
 * A small file that tells the fake matcher what to find in it.
 *
 * @param {object} [result]
 * @param {number} [result.score] its score as a selfie, against any reference
 * @param {string} [result.problem] such as 'no_face' or 'too_dark'
 * @param {boolean} [result.lookalike] it is closer to anyone else who is enrolled
 * @param {boolean} [result.busy] the queue is full when it arrives
 * @param {string} [result.tag] free text, kept in the photo and the template
 */
export function fakePhoto({score = 0.97, problem, lookalike, busy, tag} = {}) {
  const result = JSON.stringify({score, problem, lookalike, busy, tag});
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

/** Has the real matcher's interface, and reads each result from a `fakePhoto`. */
export function createFakeMatcher() {
  return {
    async ready() {},
    isReady: () => true,
    async analyse(bytes) {
      const photo = Buffer.from(bytes);
      if (!isFakePhoto(photo)) {
        return {problem: 'unreadable'};
      }
      const template = photo.subarray(PHOTO_START.length, -PHOTO_END.length);
      const {busy, problem} = resultOf(template);
      if (busy) {
        throw busyError();
      }
      return problem ? {problem} : {template, photo};
    },
    score: selfie => resultOf(selfie).score,
    isCloserToAnother: (selfie, own, others) =>
      Boolean(resultOf(selfie).lookalike) && others.length > 0,
    async close() {},
  };
}
