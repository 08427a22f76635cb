import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import sharp from 'sharp';
import {samplePhoto} from '../../../dev/face/samples.js';
import {sharedMatcher} from './support.js';

const matcher = sharedMatcher();
const selfie = await samplePhoto('A2');
const upright = await matcher.analyse(selfie);

function blank(width, height) {
  return sharp({create: {width, height, channels: 3, background: 'grey'}})
    .jpeg()
    .toBuffer();
}

function claimingSize(width, height) {
  const jpeg = Buffer.from(selfie);
  const frameHeader = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  jpeg.writeUInt16BE(height, frameHeader + 5);
  jpeg.writeUInt16BE(width, frameHeader + 7);
  return jpeg;
}

const REFUSED = {
  too_dark: {'a dark photo': () => samplePhoto('dark')},
  blurred: {'a blurred photo': () => samplePhoto('blurred')},
  several_faces: {'a group': () => samplePhoto('group')},
  no_face: {
    'a bare wall': () => samplePhoto('empty'),
    'one pixel': () => blank(1, 1),
    'a strip one pixel high': () => blank(20_000, 1),
  },
  unreadable: {
    'an empty file': () => Buffer.alloc(0),
    'a JPEG cut off in its header': () => selfie.subarray(0, 100),
    'a JPEG cut off halfway': () => selfie.subarray(0, selfie.length / 2),
    'a JPEG cut off near its end': () => selfie.subarray(0, -50),
    'a JPEG of over 25 megapixels': () => blank(5001, 5000),
    'a JPEG that claims to be vast': () => claimingSize(65_000, 65_000),
    'a JPEG that claims to have no size': () => claimingSize(0, 0),
    'a PNG': () => sharp(selfie).png().toBuffer(),
    'a WebP': () => sharp(selfie).webp().toBuffer(),
    'a TIFF': () => sharp(selfie).tiff().toBuffer(),
    'an SVG': () => Buffer.from('<svg width="480" height="640"></svg>'),
    'plain text': () => Buffer.from('not a photo'),
  },
};

for (const [problem, cases] of Object.entries(REFUSED)) {
  for (const [what, make] of Object.entries(cases)) {
    test(`${what} is answered with ${problem}`, async () => {
      const bytes = await make();
      for (const enrolling of [false, true]) {
        assert.deepEqual(await matcher.analyse(bytes, {enrolling}), {problem});
      }
    });
  }
}

test('a half-covered face is scored as a selfie, but is no reference', async () => {
  const covered = await sharp(selfie)
    .composite([{input: await blank(480, 330), gravity: 'south'}])
    .toBuffer();
  assert.ok((await matcher.analyse(covered)).template);
  assert.deepEqual(await matcher.analyse(covered, {enrolling: true}), {
    problem: 'unclear',
  });
  assert.deepEqual(await matcher.analyse(selfie, {enrolling: true}), upright);
});

test('a JPEG with damaged bytes gets an answer, and leaves no trace', async () => {
  const place = fc.oneof(fc.nat(600), fc.nat(selfie.length - 1));
  const damage = fc.array(fc.tuple(place, fc.nat(255)), {minLength: 1});
  await fc.assert(
    fc.asyncProperty(damage, async changes => {
      const jpeg = Buffer.from(selfie);
      changes.forEach(([at, byte]) => (jpeg[at] = byte));
      const {problem, template} = await matcher.analyse(jpeg);
      assert.ok(problem ?? matcher.score(template, upright.template) >= 0);
    }),
    {seed: 1, numRuns: 25},
  );
  assert.deepEqual(await matcher.analyse(selfie), upright);
});

for (const [orientation, degrees] of [
  [3, 180],
  [6, 270],
  [8, 90],
]) {
  test(`a photo with EXIF orientation ${orientation} is scored and kept upright`, async () => {
    const turned = await sharp(selfie)
      .rotate(degrees)
      .withMetadata({orientation})
      .toBuffer();
    const {template, photo} = await matcher.analyse(turned);
    assert.ok(matcher.score(template, upright.template) > 0.999);

    const kept = await sharp(photo).metadata();
    assert.deepEqual(
      [kept.width, kept.height, kept.orientation],
      [480, 640, undefined],
    );
    const again = await matcher.analyse(photo);
    assert.ok(matcher.score(again.template, upright.template) > 0.999);
  });
}

test('the kept photo holds nothing of the upload but its pixels', async () => {
  const secret = '12 Harbour Road';
  const tagged = await sharp(selfie)
    .withExif({
      IFD0: {ImageDescription: secret},
      IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100'},
    })
    .withXmp(`<x:xmpmeta xmlns:x="adobe:ns:meta/">${secret}</x:xmpmeta>`)
    .withIccProfile('p3')
    .toBuffer();
  const extrasOf = async jpeg => {
    const metadata = await sharp(jpeg).metadata();
    return ['exif', 'xmp', 'icc'].filter(kind => metadata[kind]);
  };
  assert.deepEqual(await extrasOf(tagged), ['exif', 'xmp', 'icc']);

  const {photo} = await matcher.analyse(
    Buffer.concat([tagged, Buffer.from(secret)]),
  );
  assert.deepEqual(await extrasOf(photo), []);
  assert.equal(photo.includes(secret), false);
});

test('the kept photo is a JPEG of at most 640 pixels, never enlarged', async () => {
  for (const [sent, expected] of [
    [1200, ['jpeg', 480, 640]],
    [300, ['jpeg', 300, 400]],
  ]) {
    const {photo} = await matcher.analyse(
      await sharp(selfie).resize(sent).toBuffer(),
    );
    const {format, width, height} = await sharp(photo).metadata();
    assert.deepEqual([format, width, height], expected);
  }
});
