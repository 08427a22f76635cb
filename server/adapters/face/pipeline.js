import {fingerprintOf} from './fingerprint.js';
import {decodeJpeg, encodeJpeg} from './image/jpeg.js';
import {loadBlazeFace} from './models/blazeFace.js';
import {loadDlib} from './models/dlib.js';
import {loadFaceMesh} from './models/faceMesh.js';
import {loadFaceres} from './models/faceres.js';
import {framingProblem, pictureProblem} from './retakes.js';
import {passes} from './scoring.js';
import {packTemplate} from './template.js';
import {showsTurn} from './turn/headTurn.js';

/**
 * Loads the four models and resolves to the matcher's `analyse`.
 * The models reuse their input memory, so a call must end before the next begins.
 */
export async function loadPipeline() {
  const describeByDlib = await loadDlib();
  const describeByFaceres = await loadFaceres();
  const traceFace = await loadFaceMesh();
  const findFaces = await loadBlazeFace();

  async function locate(jpeg) {
    const photo = await decodeJpeg(jpeg);
    if (!photo) {
      return {problem: 'unreadable'};
    }
    const faces = await findFaces(photo);
    const problem = framingProblem(faces);
    if (problem) {
      return {problem};
    }
    const mesh = await traceFace(photo, faces[0]);
    return {photo, face: faces[0], mesh, landmarks: mesh.landmarks};
  }

  async function describe(still, {enrolling}) {
    const {photo, landmarks} = still;
    const dlib = await describeByDlib(photo, landmarks);
    const problem = pictureProblem({...still, ...dlib.quality}, {enrolling});
    if (problem) {
      return {problem};
    }
    const faceres = await describeByFaceres(photo, landmarks);
    return {
      template: packTemplate({dlib: dlib.vector, faceres: faceres.vector}),
    };
  }

  async function turnsIn(jpegs, first, reference) {
    for (const jpeg of jpegs) {
      const later = await locate(jpeg);
      if (!later.problem && showsTurn(first, later)) {
        const {template} = await describe(later, {reference});
        if (template && passes(template, reference)) {
          return true;
        }
      }
    }
    return false;
  }

  return async function analyse(jpeg, {turned = [], ...options}) {
    const first = await locate(jpeg);
    const {problem, template} = first.problem
      ? first
      : await describe(first, options);
    if (problem) {
      return {problem};
    }
    // sharp encodes on a thread of its own, so a spare core makes it free.
    const [photo, hasTurned] = await Promise.all([
      encodeJpeg(first.photo),
      turnsIn(turned, first, template),
    ]);
    return {
      template,
      photo,
      fingerprint: fingerprintOf(first.photo),
      hasTurned,
    };
  };
}
