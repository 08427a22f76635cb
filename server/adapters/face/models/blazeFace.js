import {angleOf, placeSquare, scaleOf, toPhoto} from '../image/geometry.js';
import {warp} from '../image/warp.js';
import {fromTensorFlow} from '../onnx/fromTensorFlow.js';
import {compileNetwork} from '../onnx/network.js';
import {readHumanModel} from '../onnx/weights.js';
import {mergeOverlapping, readGrid} from './detections.js';

const LEVELS = {black: [-1, -1, -1], gain: 1 / 127.5};
const GRIDS = [
  {stride: 16, anchorsPerCell: 2, outputs: ['Identity', 'Identity_2']},
  {stride: 32, anchorsPerCell: 6, outputs: ['Identity_1', 'Identity_3']},
];

/**
 * Resolves to `findFaces(photo, {zoom, angle})`: each face's square on the photo, the largest
 * first. It looks through a square of `zoom` times the photo's longer side, turned by `angle`.
 *
 * @param {number} size that square's side in pixels. The network was trained at 256, and
 *   takes any multiple of 32
 */
export async function loadBlazeFace(size) {
  const network = await compileNetwork(size, async graph =>
    fromTensorFlow(
      graph,
      await readHumanModel('blazeface'),
      GRIDS.flatMap(grid => grid.outputs),
    ),
  );

  return async function findFaces(photo, {zoom = 1, angle = 0} = {}) {
    const placement = placeSquare(size, {
      centre: {x: photo.width / 2, y: photo.height / 2},
      side: Math.max(photo.width, photo.height) * zoom,
      angle,
    });
    warp(photo, placement, network.chip, LEVELS);
    const outputs = await network.run();
    const boxes = GRIDS.flatMap((grid, i) =>
      readGrid({logits: outputs[2 * i], rows: outputs[2 * i + 1]}, grid, size),
    );
    return mergeOverlapping(boxes)
      .map(({confidence, centre, extent, rightEye, leftEye}) => ({
        confidence,
        centre: toPhoto(placement, centre),
        side: Math.max(extent.x, extent.y) * scaleOf(placement),
        angle: angle + angleOf(rightEye, leftEye),
      }))
      .sort((a, b) => b.side - a.side);
  };
}
