import assert from 'node:assert/strict';
import {test} from 'node:test';
import {samplePhoto} from '../../../dev/face/samples.js';
import {sampleStill} from '../../../dev/face/stills.js';
import {sharedMatcher, templatesOf} from './support.js';

const matcher = sharedMatcher();
const [A1, A2, B, C] = await templatesOf(matcher, ['A1', 'A2', 'B', 'C']);
const selfie = await sampleStill('A1');
const whole = await matcher.analyse(selfie);
const short = await matcher.analyse(selfie, {reference: A1});

test('a plain match is settled by a short template, with the same result', () => {
  assert.ok(short.template.length < whole.template.length);
  assert.ok(matcher.score(short.template, A1) > 0.999);
  assert.deepEqual({...short, template: whole.template}, whole);
});

test("a short template passes against nobody else's reference", () => {
  for (const other of [B, C]) {
    assert.ok(matcher.score(short.template, other) < 0.8);
  }
});

test('it shows a look-alike, and teaches nothing', () => {
  assert.equal(matcher.isCloserToAnother(short.template, A1, [B, C]), false);
  assert.equal(matcher.isCloserToAnother(short.template, A2, [C, A1]), true);
  assert.equal(matcher.learn(A1, short.template), null);
});

test('anyone else is judged by the whole template, whatever the reference has learned', async () => {
  const learned = [A2, A1, A2, A1].reduce(matcher.learn, A1);
  for (const reference of [A1, learned, A1.subarray(0, 99)]) {
    for (const [name, expected] of Object.entries({B, C})) {
      const jpeg = await samplePhoto(name);
      const {template} = await matcher.analyse(jpeg, {reference});
      assert.deepEqual(template, expected);
    }
  }
});
