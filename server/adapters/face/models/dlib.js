import {scaleOf} from '../image/geometry.js';
import {measureQuality} from '../image/quality.js';
import {warp} from '../image/warp.js';
import {compileNetwork} from '../onnx/network.js';
import {readFaceApiWeights} from '../onnx/weights.js';
import {addDlibLayers} from './dlibLayers.js';
import {align} from './faceMesh.js';

const SIZE = 150;
const PADDING = 0.25;
const MEAN_COLOUR = [122.782, 117.001, 104.298];
const LEVELS = {black: MEAN_COLOUR.map(mean => -mean / 256), gain: 1 / 256};
const SUPERSAMPLE_ABOVE_SCALE = 1.5;

function padded(x, y) {
  const toChip = value => ((value + PADDING) / (1 + 2 * PADDING)) * SIZE;
  return {x: toChip(x), y: toChip(y)};
}

const POSE = {
  leftEyeOuter: padded(0.85957, 0.2135),
  leftEyeInner: padded(0.64606, 0.22897),
  rightEyeOuter: padded(0.12058, 0.21373),
  rightEyeInner: padded(0.33409, 0.22906),
  noseBase: padded(0.49011, 0.6278),
};

/** Resolves to `describe(photo, landmarks)`: dlib's 128 numbers for a face, and the quality of the picture it saw. */
export async function loadDlib() {
  const network = await compileNetwork(SIZE, async graph => [
    addDlibLayers(graph, await readFaceApiWeights('face_recognition_model')),
  ]);

  return async function describe(photo, landmarks) {
    const placement = align(landmarks, POSE);
    const samples = scaleOf(placement) > SUPERSAMPLE_ABOVE_SCALE ? 2 : 1;
    warp(photo, placement, network.chip, {...LEVELS, samples});
    const quality = measureQuality(network.chip, LEVELS);
    const [vector] = await network.run();
    return {vector, quality};
  };
}
