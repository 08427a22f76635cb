import {angleOf, centreOf} from '../../server/adapters/face/image/geometry.js';

const GRID = 4;

// The matcher's own processes are started with this, which onnxruntime reads as it loads. It is set
// now because changing the environment while sharp's threads read it can crash the process.
process.env.ORT_DISABLE_TELEMETRY = '1';

let tracing;

async function loadTracer() {
  const models = '../../server/adapters/face/models';
  const {loadBlazeFace} = await import(`${models}/blazeFace.js`);
  const {loadFaceMesh, MESH_POINTS} = await import(`${models}/faceMesh.js`);
  const findFaces = await loadBlazeFace(256);
  const traceFace = await loadFaceMesh();

  async function trace(picture) {
    const [face] = await findFaces(picture);
    if (!face) {
      return null;
    }
    const {landmarks, pointAt} = await traceFace(picture, face);
    const points = Array.from({length: MESH_POINTS}, (_, i) => pointAt(i));
    return {landmarks, points};
  }

  // The models take one picture at a time.
  let last = Promise.resolve();
  return picture => (last = last.then(() => trace(picture)));
}

/** A mean of the nearest points. They are sparser away from the nose, so it widens there. */
function heightOn({points, landmarks: {noseTip}}, x, y) {
  const softness = 25 + ((x - noseTip.x) ** 2 + (y - noseTip.y) ** 2) / 8;
  let sum = 0;
  let total = 0;
  for (const point of points) {
    const gap = (point.x - x) ** 2 + (point.y - y) ** 2 + softness;
    const weight = 1 / (gap * gap * gap);
    sum -= point.z * weight;
    total += weight;
  }
  return sum / total;
}

/**
 * The head in a picture, or null: its `centre`, its `roll`, and `heightAt(x, y)`, how many
 * pixels that place stands out towards the camera.
 */
export async function shapeOfHead(picture) {
  const trace = await (tracing ??= loadTracer());
  const mesh = await trace(picture);
  if (!mesh) {
    return null;
  }
  const {points, landmarks} = mesh;
  const columns = picture.width / GRID + 1;
  const rows = picture.height / GRID + 1;
  const heights = Float32Array.from({length: columns * rows}, (_, i) =>
    heightOn(mesh, (i % columns) * GRID, Math.floor(i / columns) * GRID),
  );

  function heightAt(x, y) {
    const column = Math.max(0, Math.min(columns - 1.01, x / GRID));
    const row = Math.max(0, Math.min(rows - 1.01, y / GRID));
    const above = Math.floor(row) * columns + Math.floor(column);
    const below = above + columns;
    const [across, down] = [column - Math.floor(column), row - Math.floor(row)];
    const top = heights[above] * (1 - across) + heights[above + 1] * across;
    const bottom = heights[below] * (1 - across) + heights[below + 1] * across;
    return top * (1 - down) + bottom * down;
  }

  return {
    centre: centreOf(points),
    roll: angleOf(landmarks.rightEye, landmarks.leftEye),
    heightAt,
  };
}
