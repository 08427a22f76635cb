import {
  centreOf,
  placeByPoints,
  placeSquare,
  scaleOf,
  toPhoto,
} from '../image/geometry.js';
import {warp} from '../image/warp.js';
import {fromTensorFlow} from '../onnx/fromTensorFlow.js';
import {compileNetwork} from '../onnx/network.js';
import {readHumanModel} from '../onnx/weights.js';

const SIZE = 192;
const LEVELS = {black: [0, 0, 0], gain: 1 / 255};
const OUTPUTS = ['Identity_2', 'Identity_1'];
const MARGIN = 1.5;
export const MESH_POINTS = 468;

// Each landmark is the centre of these mesh points. Left and right are the person's own.
const LANDMARKS = {
  rightEye: [33, 133],
  rightEyeOuter: [33],
  rightEyeInner: [133],
  leftEye: [263, 362],
  leftEyeOuter: [263],
  leftEyeInner: [362],
  noseTip: [1],
  noseBase: [2],
  noseRidge: [1, 4, 5],
  nostrils: [1, 129, 358],
  mouthRight: [61],
  mouthLeft: [291],
};

/**
 * Resolves to `traceFace(photo, face)`: the face's `landmarks` on the photo, the mesh's
 * `confidence` in them, and `pointAt(i)` for any of its points, with a depth `z`.
 */
export async function loadFaceMesh() {
  const network = await compileNetwork(SIZE, async graph =>
    fromTensorFlow(graph, await readHumanModel('facemesh'), OUTPUTS),
  );

  return async function traceFace(photo, face) {
    const placement = placeSquare(SIZE, {...face, side: face.side * MARGIN});
    warp(photo, placement, network.chip, LEVELS);
    const [mesh, [confidence]] = await network.run();
    const pointAt = i => ({
      ...toPhoto(placement, {x: mesh[3 * i], y: mesh[3 * i + 1]}),
      z: mesh[3 * i + 2] * scaleOf(placement),
    });
    const landmarks = Object.entries(LANDMARKS).map(([name, points]) => [
      name,
      centreOf(points.map(pointAt)),
    ]);
    return {confidence, landmarks: Object.fromEntries(landmarks), pointAt};
  };
}

/** The placement that brings a face's landmarks nearest to where `pose` wants them on a chip. */
export function align(landmarks, pose) {
  return placeByPoints(
    Object.values(pose),
    Object.keys(pose).map(name => landmarks[name]),
  );
}
