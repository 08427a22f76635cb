import {angleOf} from './image/geometry.js';
import {loadBlazeFace} from './models/blazeFace.js';
import {loadFaceMesh} from './models/faceMesh.js';
import {framingProblem} from './retakes.js';

const QUARTER_TURN = Math.PI / 2;
const WAYS_UP = [0, 1, 3, 2];
// A head may lean by 60 degrees before it is the photo that counts as lying on its side.
const MAX_LEAN = Math.PI / 3;

const MIN_MESH_CONFIDENCE = 0.5;
// Both models find a face of sorts in one that is upside down, but aren't this sure of it.
const SURE = {face: 0.7, mesh: 0.999998};
// This is enough for a photo that lies the way it was expected to.
const FAIRLY_SURE = {face: 0.5, mesh: 0.9999};
// Short of that, a photo is turned only if that leaves the mesh this many times less in doubt.
const DOUBT_TO_TURN = 50;

// At half size the detector is over three times as fast, and as good for a face that spans
// this share of the photo. It could overlook a smaller one's rival.
const QUICK_MIN_SHARE = 0.25;
// Its squares are a little smaller and lower than at full size, which would move the mesh.
const QUICK_SQUARE = {growth: 1.025, lift: 0.015};
// A face that fills the frame is found only with a border around it.
const CLOSE_UP_ZOOM = 1.6;

function asAtFullSize({centre, side, angle, confidence}) {
  const lift = side * QUICK_SQUARE.lift;
  return {
    centre: {
      x: centre.x + lift * Math.sin(angle),
      y: centre.y - lift * Math.cos(angle),
    },
    side: side * QUICK_SQUARE.growth,
    angle,
    confidence,
  };
}

function isOneLargeFace(faces, {width, height}) {
  return (
    !framingProblem(faces) &&
    faces[0].side >= QUICK_MIN_SHARE * Math.max(width, height)
  );
}

/** The quarter turns by which a face lies clockwise of upright: `expected`, if that is near enough. */
function quartersOf({landmarks: {rightEye, leftEye}}, expected) {
  const roll = angleOf(rightEye, leftEye);
  return Math.cos(roll - expected * QUARTER_TURN) >= Math.cos(MAX_LEAN)
    ? expected
    : Math.round(roll / QUARTER_TURN + 4) % 4;
}

function isSure({faces, mesh, quarters}, expected) {
  const least = quarters === expected ? FAIRLY_SURE : SURE;
  return faces[0].confidence >= least.face && mesh.confidence >= least.mesh;
}

const doubtOf = ({mesh, quarters}) =>
  (1 - mesh.confidence) * (quarters === 0 ? 1 : DOUBT_TO_TURN);

/**
 * Resolves to `findFace(photo)`, which gives the photo's `faces`, the largest first, that one's
 * `mesh`, and the `quarters` of a turn by which the photo lies clockwise of upright. A phone
 * turns its photo by gravity, so one that is held flat or rolled sends it any way up.
 * A second argument gives the `quarters` to expect, such as those of the still before.
 */
export async function loadFinder() {
  const traceFace = await loadFaceMesh();
  const atHalfSize = await loadBlazeFace(128);
  const quick = async (photo, view) =>
    (await atHalfSize(photo, view)).map(asAtFullSize);
  const thorough = await loadBlazeFace(256);
  // Nearly every selfie is settled by the first look.
  const looks = [
    {findFaces: quick, trusts: isOneLargeFace},
    {findFaces: thorough, trusts: faces => faces.length > 0},
    {findFaces: quick, trusts: isOneLargeFace, zoom: CLOSE_UP_ZOOM},
  ].flatMap(look => WAYS_UP.map(way => ({...look, way})));

  async function take({findFaces, trusts, zoom, way}, photo) {
    const faces = await findFaces(photo, {zoom, angle: way * QUARTER_TURN});
    if (!trusts(faces, photo)) {
      return null;
    }
    const mesh = await traceFace(photo, faces[0]);
    const isFace =
      mesh.confidence >= MIN_MESH_CONFIDENCE && quartersOf(mesh, way) === way;
    return isFace ? {faces, mesh, quarters: quartersOf(mesh, 0)} : null;
  }

  return async function findFace(photo, expected) {
    const doubtful = [];
    for (const look of looks) {
      const found = await take(look, photo);
      if (found && isSure(found, expected)) {
        return found;
      }
      if (found) {
        doubtful.push(found);
      }
    }
    return doubtful.sort((a, b) => doubtOf(a) - doubtOf(b))[0] ?? {faces: []};
  };
}
