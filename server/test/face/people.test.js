import assert from 'node:assert/strict';
import {test} from 'node:test';
import {PASS_SCORE} from '@punchwell/rules/lockout';
import sharp from 'sharp';
import {samplePhoto} from '../../../dev/face/samples.js';
import {sharedMatcher, templatesOf} from './support.js';

const matcher = sharedMatcher();
const [A1, A2, B, C, D] = await templatesOf(matcher, [
  'A1',
  'A2',
  'B',
  'C',
  'D',
]);

// If these move, check in the benchmark that stored templates still match new ones as well.
for (const [who, template, expected] of [
  ['the same person in another photo', A2, 0.97],
  ['someone who looks much like her', B, 0.618],
  ['a stranger', C, 0.098],
  ['another stranger', D, 0.019],
]) {
  test(`${who} scores ${expected} against the reference`, () => {
    const score = matcher.score(template, A1);
    assert.ok(Math.abs(score - expected) < 0.01, `scored ${score}`);
    assert.equal(matcher.score(A1, template), score);
  });
}

for (const [how, change] of Object.entries({
  mirrored: image => image.flop(),
  'tilted by 20 degrees': image => image.rotate(20),
  'in dim light': image => image.linear(0.4, 0),
  'in black and white': image => image.toColourspace('b-w'),
  'in CMYK': image => image.toColourspace('cmyk'),
  'in Display P3': image => image.withIccProfile('p3'),
  'as a progressive JPEG': image => image.jpeg({progressive: true}),
  'small and much compressed': image => image.resize(240).jpeg({quality: 40}),
  'at 12 megapixels': image => image.resize(3000, 4000, {kernel: 'linear'}),
})) {
  test(`her selfie passes ${how}`, async () => {
    const selfie = await change(sharp(await samplePhoto('A2'))).toBuffer();
    const {template, problem} = await matcher.analyse(selfie);
    assert.equal(problem, undefined);
    const score = matcher.score(template, A1);
    assert.ok(score >= PASS_SCORE, `scored ${score}`);
  });
}

test('the largest face is scored, never the one that matches best', async () => {
  const behind = await sharp(await samplePhoto('A2'))
    .resize(240)
    .toBuffer();
  const withHerBehind = async name =>
    matcher.analyse(
      await sharp(await samplePhoto(name))
        .extend({right: 160})
        .composite([{input: behind, gravity: 'northeast'}])
        .toBuffer(),
    );

  const alone = await withHerBehind('empty');
  assert.ok(matcher.score(alone.template, A1) >= PASS_SCORE);
  const {template} = await withHerBehind('D');
  assert.ok(matcher.score(template, D) >= PASS_SCORE);
  assert.ok(matcher.score(template, A1) < PASS_SCORE);
});

test('a photo gives the same template whatever came before it', async () => {
  const [, again] = await templatesOf(matcher, ['D', 'A1']);
  assert.deepEqual(again, A1);
});

test('a selfie that is closer to a colleague is a look-alike', () => {
  assert.equal(matcher.isCloserToAnother(A2, B, [C, A1]), true);
});

test('a selfie is no look-alike when its own reference is as close as any', () => {
  assert.equal(matcher.isCloserToAnother(A2, A1, [B, C, D]), false);
  assert.equal(matcher.isCloserToAnother(A2, A1, [A1]), false);
  assert.equal(matcher.isCloserToAnother(A2, A1, []), false);
});

test('a template scores the same from any place in a buffer', () => {
  const unaligned = Buffer.concat([Buffer.alloc(1), A1]).subarray(1);
  assert.equal(matcher.score(A2, unaligned), matcher.score(A2, A1));
});

test('a damaged template, or one of another version, matches nothing', () => {
  const otherVersion = Buffer.from(A1);
  otherVersion[0] += 1;
  for (const template of [otherVersion, A1.subarray(0, 99), Buffer.alloc(0)]) {
    assert.equal(matcher.score(A1, template), 0);
    assert.equal(matcher.score(template, template), 0);
    assert.equal(matcher.isCloserToAnother(A2, B, [template]), false);
  }
});
