const RIVAL_FACE_SIZE = 0.7;
// Darkness and blur make strangers look alike to the models, so such photos get no score.
// The light limit hasn't been checked across skin tones: don't raise it.
const MIN_LIGHT = 20;
const MIN_SHARPNESS = 0.25;
const REFERENCE_DETECTOR_CONFIDENCE = 0.7;
const REFERENCE_MESH_CONFIDENCE = 0.99;

/** Why the photo doesn't show one main face, or null. `faces` has the largest first. */
export function framingProblem([largest, second]) {
  if (!largest) {
    return 'no_face';
  }
  if (second && second.side >= largest.side * RIVAL_FACE_SIZE) {
    return 'several_faces';
  }
  return null;
}

/** Why the main face can't be scored, or can't serve as a reference when enrolling, or null. */
export function pictureProblem(
  {faces: [face], mesh, light, sharpness},
  {enrolling},
) {
  if (light < MIN_LIGHT) {
    return 'too_dark';
  }
  if (sharpness < MIN_SHARPNESS) {
    return 'blurred';
  }
  const isClear =
    face.confidence >= REFERENCE_DETECTOR_CONFIDENCE &&
    mesh.confidence >= REFERENCE_MESH_CONFIDENCE;
  return enrolling && !isClear ? 'unclear' : null;
}
