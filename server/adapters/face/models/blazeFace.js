import {angleOf, placeSquare, scaleOf, toPhoto} from '../image/geometry.js';
import {warp} from '../image/warp.js';
import {fromTensorFlow} from '../onnx/fromTensorFlow.js';
import {compileNetwork} from '../onnx/network.js';
import {readHumanModel} from '../onnx/weights.js';
import {mergeOverlapping, readGrid} from './detections.js';

const SIZE = 256;
const LEVELS = {black: [-1, -1, -1], gain: 1 / 127.5};
const GRIDS = [
  {cells: 16, anchorsPerCell: 2, outputs: ['Identity', 'Identity_2']},
  {cells: 8, anchorsPerCell: 6, outputs: ['Identity_1', 'Identity_3']},
];
// A face that fills the frame is found only with a border around it.
const CLOSE_UP_ZOOM = 1.6;

/** Resolves to `findFaces(photo)`: each face's square on the photo, the largest first. */
export async function loadBlazeFace() {
  const network = await compileNetwork(SIZE, async graph =>
    fromTensorFlow(
      graph,
      await readHumanModel('blazeface'),
      GRIDS.flatMap(grid => grid.outputs),
    ),
  );

  async function search(photo, zoom) {
    const placement = placeSquare(SIZE, {
      centre: {x: photo.width / 2, y: photo.height / 2},
      side: Math.max(photo.width, photo.height) * zoom,
    });
    warp(photo, placement, network.chip, LEVELS);
    const outputs = await network.run();
    const boxes = GRIDS.flatMap((grid, i) =>
      readGrid({logits: outputs[2 * i], rows: outputs[2 * i + 1]}, grid, SIZE),
    );
    return mergeOverlapping(boxes)
      .map(({confidence, centre, extent, rightEye, leftEye}) => ({
        confidence,
        centre: toPhoto(placement, centre),
        side: Math.max(extent.x, extent.y) * scaleOf(placement),
        angle: angleOf(rightEye, leftEye),
      }))
      .sort((a, b) => b.side - a.side);
  }

  return async function findFaces(photo) {
    const faces = await search(photo, 1);
    return faces.length > 0 ? faces : search(photo, CLOSE_UP_ZOOM);
  };
}
