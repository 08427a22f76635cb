import assert from 'node:assert/strict';
import {test} from 'node:test';
import {PASS_SCORE} from '@punchwell/rules/lockout';
import {sampleStill} from '../../../dev/face/stills.js';
import {packTemplate, unpackTemplate} from '../../adapters/face/template.js';
import {sharedMatcher, templatesOf} from './support.js';

const matcher = sharedMatcher();
const {score, learn, canLearn, learnedCount, isCloserToAnother} = matcher;
const [A1, A2, B, C] = await templatesOf(matcher, ['A1', 'A2', 'B', 'C']);
const learned = [A2, A2, A2, A2].reduce(learn, A1);

/** A face that is `share` of the way from one to another. */
function blend(from, to, share) {
  const [a, b] = [from, to].map(unpackTemplate);
  const half = name => a[name].map((x, i) => x + (b[name][i] - x) * share);
  return packTemplate({dlib: half('dlib'), faceres: half('faceres')});
}

test('a reference that has learned knows a new selfie better, and still refuses others', async () => {
  const {template} = await matcher.analyse(await sampleStill('A2'));
  for (const reference of [learn(A1, A2), learned]) {
    assert.ok(score(template, reference) > score(template, A1));
    assert.ok(score(B, reference) < PASS_SCORE, `${score(B, reference)}`);
    assert.ok(score(C, reference) < PASS_SCORE);
  }
});

test('it learns from four selfies and no more', () => {
  assert.deepEqual([A1, learn(A1, A2), learned].map(learnedCount), [0, 1, 4]);
  assert.deepEqual([A1, learned].map(canLearn), [true, false]);
  assert.equal(learn(learned, A2), null);
});

test('each selfie learned tightens the pass distance', () => {
  for (let reference = A1; canLearn(reference);) {
    const before = score(B, reference);
    reference = learn(reference, A1);
    assert.ok(score(B, reference) < before);
  }
});

test('every photo weighs the same, whatever their order', () => {
  const [early, late] = [
    [A2, A1, A1],
    [A1, A1, A2],
  ].map(selfies => score(B, selfies.reduce(learn, A1)));
  assert.ok(Math.abs(early - late) < 1e-5);
});

test('a face that passes only against what was learned teaches it nothing', () => {
  const near = blend(A1, C, 0.7);
  const drifted = [near, near, near].reduce(learn, A1);
  assert.ok(score(C, drifted) >= PASS_SCORE);
  assert.equal(learn(drifted, C), null);
});

test('look-alikes are told apart whichever reference has learned', () => {
  assert.equal(isCloserToAnother(A2, B, [learned]), true);
  assert.equal(isCloserToAnother(A2, learned, [B, C]), false);
  assert.equal(isCloserToAnother(B, learned, [B, C]), true);
});

test('nothing is learned by, or from, a damaged template', () => {
  assert.equal(learn(A1.subarray(0, 99), A2), null);
  assert.equal(learn(A1, A2.subarray(0, 99)), null);
});
