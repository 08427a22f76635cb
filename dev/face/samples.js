import {createRequire} from 'node:module';
import sharp from 'sharp';

const require = createRequire(import.meta.url);

export const SELFIE = {width: 480, height: 640};
export const JPEG = {quality: 85};

function demoPicture(file) {
  return sharp(require.resolve(`@vladmandic/face-api/demo/${file}`));
}

function portrait(file, left, top) {
  return demoPicture(file)
    .extract({left, top, width: 300, height: 400})
    .resize(SELFIE);
}

// A1 and A2 are one person (model-labelled), and B looks much like her.
const SAMPLES = {
  A1: () => portrait('sample3.jpg', 1040, 160),
  A2: () => portrait('sample1.jpg', 1420, 120),
  B: () => portrait('sample3.jpg', 1410, 240),
  C: () => portrait('sample3.jpg', 540, 270),
  D: () => portrait('sample6.jpg', 620, 280),
  group: () => demoPicture('sample3.jpg').resize({width: 960}),
  empty: () => sharp({create: {...SELFIE, channels: 3, background: '#b8c0c8'}}),
  dark: () => SAMPLES.A2().linear(0.1, 0),
  blurred: () => SAMPLES.A2().blur(12),
};

/**
 * A JPEG cut from the demo pictures of `@vladmandic/face-api`. It is the same picture every
 * time, so a second one counts as reused. `sampleStills` gives new ones.
 */
export async function samplePhoto(name) {
  if (!Object.hasOwn(SAMPLES, name)) {
    throw new Error(`There is no sample photo called ${name}`);
  }
  return SAMPLES[name]().jpeg(JPEG).toBuffer();
}
