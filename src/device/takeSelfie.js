import ImageResizer from '@bam.tech/react-native-image-resizer';
import {LIMITS} from '@punchwell/rules/limits';
import {failure} from './failure';
import {photos} from './photos';

const STEP_TIMEOUT_MS = 5000;

// The resizer has no target size, so these are tried in turn.
const SIZES = [
  {side: 640, quality: 80},
  {side: 640, quality: 60},
  {side: 560, quality: 60},
  {side: 480, quality: 50},
];

const discard = photo => photos.remove(photo).catch(() => {});

/** The photo that a native call makes, or null if it is late. A late one is deleted. */
function inTime(making) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      resolve(null);
      making.then(discard, () => {});
    }, STEP_TIMEOUT_MS);
    making.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

// No rotation and no metadata: the resizer turns the pixels upright by itself.
const resize = ({uri}, {side, quality}) =>
  ImageResizer.createResizedImage(
    uri,
    side,
    side,
    'JPEG',
    quality,
    0,
    null,
    false,
    {
      mode: 'contain',
      onlyScaleDown: true,
    },
  );

async function shrink(original) {
  for (const size of SIZES) {
    const resized = await inTime(resize(original, size));
    if (!resized) throw new Error('The resizer did not answer');
    if (resized.size <= LIMITS.photoBytes.max) return {uri: resized.uri};
    await discard(resized);
  }
  throw new Error('The photo is too large at every size');
}

/**
 * Takes a photo with `capture()` and gives it as a JPEG small enough to upload,
 * leaving no other file behind. Rejects with `camera_failed`, and never hangs.
 */
export async function takeSelfie(capture) {
  let original;
  try {
    // Android never answers a capture made before the camera is bound, which
    // can happen once `Camera` has given up waiting for that.
    original = (await inTime(capture())) ?? (await inTime(capture()));
    if (!original) throw new Error('The camera did not answer');
    return await shrink(original);
  } catch (error) {
    throw failure('camera_failed', error);
  } finally {
    if (original) await discard(original);
  }
}
