import assert from 'node:assert/strict';
import {test} from 'node:test';
import sharp from 'sharp';
import {samplePhoto} from '../../../dev/face/samples.js';
import {sampleStill} from '../../../dev/face/stills.js';
import {sharedMatcher} from './support.js';

const matcher = sharedMatcher();
const fingerprintOf = async jpeg => (await matcher.analyse(jpeg)).fingerprint;
const earlier = await Promise.all(
  ['A1', 'A2', 'D'].map(async name => matcher.analyse(await samplePhoto(name))),
);

for (const [how, change] of Object.entries({
  'as it was kept': image => image.jpeg({quality: 100}),
  'much compressed': image => image.jpeg({quality: 30}),
  'at half the size': image => image.resize(240),
  'at an odd size': image => image.resize(371),
  enlarged: image => image.resize(1500),
  mirrored: image => image.flop(),
  'on its side': image => image.rotate(270),
})) {
  test(`an earlier photo is reused ${how}`, async () => {
    for (const {photo, fingerprint} of earlier) {
      const copy = await fingerprintOf(await change(sharp(photo)).toBuffer());
      assert.equal(matcher.isReused(copy, [fingerprint]), true);
    }
  });
}

for (const [light, gain] of Object.entries({good: 1, dim: 0.25})) {
  test(`no new take of one pose in one place is reused, in ${light} light`, async () => {
    const seen = [];
    for (let take = 1; take <= 20; take++) {
      const still = sharp(await sampleStill('A2', {take})).linear(gain, 0);
      const fingerprint = await fingerprintOf(await still.toBuffer());
      assert.equal(matcher.isReused(fingerprint, seen), false, `take ${take}`);
      seen.push(fingerprint);
    }
  });
}

test('before a fixed camera, a head that has moved by two pixels is a new picture', async () => {
  const head = await sharp(await samplePhoto('A1'))
    .resize(240)
    .toBuffer();
  const wall = await samplePhoto('empty');
  const [monday, tuesday] = await Promise.all(
    [120, 122].map(async left =>
      fingerprintOf(
        await sharp(wall)
          .composite([{input: head, left, top: 160}])
          .toBuffer(),
      ),
    ),
  );
  assert.equal(matcher.isReused(tuesday, [monday]), false);
});
