import {loadFinder} from './finder.js';
import {fingerprintOf} from './fingerprint.js';
import {decodeJpeg, encodeJpeg} from './image/jpeg.js';
import {loadDlib} from './models/dlib.js';
import {loadFaceres} from './models/faceres.js';
import {framingProblem, pictureProblem} from './retakes.js';
import {isPlainMatch, passes} from './scoring.js';
import {packTemplate} from './template.js';
import {showsTurn} from './turn/headTurn.js';

async function isSamePerson(later, first) {
  return (
    !later.problem &&
    (isPlainMatch(later.short, first.short) ||
      passes(await later.whole(), await first.whole()))
  );
}

/**
 * Loads the four models and resolves to the matcher's `analyse`.
 * The models reuse their input memory, so a call must end before the next begins.
 */
export async function loadPipeline() {
  const describeByDlib = await loadDlib();
  const describeByFaceres = await loadFaceres();
  const findFace = await loadFinder();

  async function locate(jpeg, expectedQuarters) {
    const photo = await decodeJpeg(jpeg);
    if (!photo) {
      return {problem: 'unreadable'};
    }
    const found = await findFace(photo, expectedQuarters);
    const problem = framingProblem(found.faces);
    return problem
      ? {problem}
      : {photo, ...found, landmarks: found.mesh.landmarks};
  }

  /** A still's `short` template, and `whole()` for the one that takes three times as long. */
  async function describe(still, {enrolling} = {}) {
    const {photo, landmarks} = still;
    const {vector: dlib, quality} = await describeByDlib(photo, landmarks);
    let whole;
    return {
      problem: pictureProblem({...still, ...quality}, {enrolling}),
      short: packTemplate({dlib}),
      whole: async () =>
        (whole ??= packTemplate({
          dlib,
          faceres: await describeByFaceres(photo, landmarks),
        })),
    };
  }

  async function turnsIn(jpegs, first, firstFace) {
    for (const jpeg of jpegs) {
      const later = await locate(jpeg, first.quarters);
      if (
        !later.problem &&
        showsTurn(first, later) &&
        (await isSamePerson(await describe(later), firstFace))
      ) {
        return true;
      }
    }
    return false;
  }

  return async function analyse(jpeg, {enrolling, turned = [], reference}) {
    const first = await locate(jpeg);
    const face = first.problem ? first : await describe(first, {enrolling});
    if (face.problem) {
      return {problem: face.problem};
    }
    // sharp encodes on a thread of its own, so a spare core makes it free.
    const [photo, hasTurned, fingerprint] = await Promise.all([
      encodeJpeg(first.photo, first.quarters),
      turnsIn(turned, first, face),
      fingerprintOf(first.photo),
    ]);
    const isSettled = reference && isPlainMatch(face.short, reference);
    const template = isSettled ? face.short : await face.whole();
    return {template, photo, fingerprint, hasTurned};
  };
}
