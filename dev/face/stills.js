import sharp from 'sharp';
import {shapeOfHead} from './headShape.js';
import {JPEG, SELFIE, samplePhoto} from './samples.js';
import {turn} from './turning.js';

const TURNS = [-30, -35];

// How far a hand-held phone strays between takes, either way, and the border that allows it.
const STRAY = {pixels: 20, zoom: 0.04, degrees: 3};
const BORDER = 60;
// Multiples of these never repeat, and spread evenly between whole numbers.
const STRIDES = [2, 3, 5, 7].map(Math.sqrt);

const heads = new Map();
const scenes = new Map();
let takes = 0;

function once(made, key, make) {
  if (!made.has(key)) made.set(key, make());
  return made.get(key);
}

async function drawScene(name, degrees, printed) {
  const pixels = await sharp(await samplePhoto(name))
    .resize({...SELFIE, fit: 'contain'})
    .raw()
    .toBuffer();
  const picture = {pixels, ...SELFIE};
  const head =
    degrees !== 0 && (await once(heads, name, () => shapeOfHead(picture)));
  const drawn = head
    ? turn(picture, printed ? {...head, heightAt: () => 0} : head, degrees)
    : picture;
  return sharp(drawn.pixels, {raw: {...SELFIE, channels: 3}})
    .extend({
      top: BORDER,
      bottom: BORDER,
      left: BORDER,
      right: BORDER,
      extendWith: 'copy',
    })
    .raw()
    .toBuffer({resolveWithObject: true});
}

function photograph({data, info}, take) {
  const [x, y, zoom, roll] = STRIDES.map(
    stride => ((take * stride) % 1) * 2 - 1,
  );
  const degrees = roll * STRAY.degrees;
  const lean = Math.abs((degrees * Math.PI) / 180);
  function frame(side, otherSide, shift) {
    const rolled =
      info[side] * Math.cos(lean) + info[otherSide] * Math.sin(lean);
    const size = SELFIE[side] * (1 + zoom * STRAY.zoom);
    return [(rolled - size) / 2 + shift * STRAY.pixels, size].map(Math.round);
  }
  const [left, width] = frame('width', 'height', x);
  const [top, height] = frame('height', 'width', y);
  return sharp(data, {raw: info})
    .rotate(degrees)
    .extract({left, top, width, height})
    .resize(SELFIE)
    .jpeg(JPEG)
    .toBuffer();
}

/**
 * One still of a sample, as a camera would take it.
 *
 * @param {string} name one of `samplePhoto`'s
 * @param {object} [options]
 * @param {number} [options.degrees] how far the head is turned, to either side
 * @param {boolean} [options.printed] a flat print of the head is turned, and not the head
 * @param {number} [options.take] each whole number frames it a little differently, so that it
 *   isn't a reused picture. By default, one that this process hasn't used
 */
export async function sampleStill(
  name,
  {degrees = 0, printed = false, take = ++takes} = {},
) {
  const scene = await once(scenes, [name, degrees, printed].join(), () =>
    drawScene(name, degrees, printed),
  );
  return photograph(scene, take);
}

/** The stills of one face check, `{photo, turned}`. It takes `sampleStill`'s `printed` and `take`. */
export async function sampleStills(name, {printed, take = ++takes} = {}) {
  const [photo, ...turned] = await Promise.all(
    [0, ...TURNS].map(degrees => sampleStill(name, {degrees, printed, take})),
  );
  return {photo, turned};
}
