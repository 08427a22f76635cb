import {warp} from '../image/warp.js';
import {compileNetwork} from '../onnx/network.js';
import {readHumanModel} from '../onnx/weights.js';
import {align} from './faceMesh.js';
import {addFaceresLayers} from './faceresLayers.js';

const SIZE = 224;
const MEAN_COLOUR = [123.68, 116.779, 103.939];
const LEVELS = {black: MEAN_COLOUR.map(mean => -mean), gain: 1};

/** Moves a point of ArcFace's 112-pixel layout onto the chip. */
function fromArcFace(x, y) {
  return {x: SIZE / 2 + 1.9 * (x - 56), y: SIZE / 2 + 1.9 * (y - 60)};
}

const POSE = {
  rightEye: fromArcFace(38.7946, 52.1963),
  leftEye: fromArcFace(74.0318, 52.0014),
  noseTip: fromArcFace(56.5252, 72.2366),
  mouthRight: fromArcFace(42.0493, 92.8655),
  mouthLeft: fromArcFace(71.2299, 92.7041),
};

/** Resolves to `describe(photo, landmarks)`: faceres's 1,024 numbers for a face. */
export async function loadFaceres() {
  const network = await compileNetwork(SIZE, async graph => {
    const {weights} = await readHumanModel('faceres');
    return [addFaceresLayers(graph, weights)];
  });

  return async function describe(photo, landmarks) {
    warp(photo, align(landmarks, POSE), network.chip, LEVELS);
    const [vector] = await network.run();
    return vector;
  };
}
