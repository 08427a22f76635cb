import {centreOf, offset} from '../image/geometry.js';

const cross = (a, b) => a.x * b.y - a.y * b.x;

/** The face's own axes. Measuring along them cancels most of a picture's tilt. */
export function axesOf(landmarks) {
  const eyes = centreOf([landmarks.rightEye, landmarks.leftEye]);
  const mouth = centreOf([landmarks.mouthRight, landmarks.mouthLeft]);
  return {
    eyes,
    across: offset(landmarks.rightEyeOuter, landmarks.leftEyeOuter),
    down: offset(eyes, mouth),
  };
}

/** How far the nose is to one side of the line from the eyes to the mouth, in eye spans. */
export function noseOffset(landmarks) {
  const {eyes, across, down} = axesOf(landmarks);
  return cross(offset(eyes, landmarks.noseRidge), down) / cross(across, down);
}

/** The eye span over the distance from eyes to mouth. A tilted picture is too narrow. */
export function faceWidth(landmarks) {
  const {across, down} = axesOf(landmarks);
  return Math.abs(cross(across, down)) / (down.x ** 2 + down.y ** 2);
}
