import {decodeJpeg, encodeJpeg} from './image/jpeg.js';
import {loadBlazeFace} from './models/blazeFace.js';
import {loadDlib} from './models/dlib.js';
import {loadFaceMesh} from './models/faceMesh.js';
import {loadFaceres} from './models/faceres.js';
import {framingProblem, pictureProblem} from './retakes.js';
import {packTemplate} from './template.js';

/**
 * Loads the four models and resolves to `analyse(jpeg, {enrolling})`.
 * The models reuse their input memory, so a call must end before the next begins.
 */
export async function loadPipeline() {
  const describeByDlib = await loadDlib();
  const describeByFaceres = await loadFaceres();
  const traceFace = await loadFaceMesh();
  const findFaces = await loadBlazeFace();

  return async function analyse(jpeg, {enrolling}) {
    const photo = await decodeJpeg(jpeg);
    if (!photo) {
      return {problem: 'unreadable'};
    }

    const faces = await findFaces(photo);
    const framing = framingProblem(faces);
    if (framing) {
      return {problem: framing};
    }

    const [face] = faces;
    const mesh = await traceFace(photo, face);
    const dlib = await describeByDlib(photo, mesh.landmarks);
    const problem = pictureProblem({face, mesh, ...dlib.quality}, {enrolling});
    if (problem) {
      return {problem};
    }

    // sharp encodes on a thread of its own, so a spare core makes it free.
    const [kept, faceres] = await Promise.all([
      encodeJpeg(photo),
      describeByFaceres(photo, mesh.landmarks),
    ]);
    return {
      template: packTemplate({dlib: dlib.vector, faceres: faceres.vector}),
      photo: kept,
    };
  };
}
