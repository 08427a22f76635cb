import assert from 'node:assert/strict';
import {test} from 'node:test';
import {PASS_SCORE} from '@punchwell/rules/lockout';
import {createFakeMatcher, fakePhoto} from '../../../dev/face/fakeMatcher.js';
import {samplePhoto} from '../../../dev/face/samples.js';
import {sharedMatcher} from './support.js';

const FAKE_RESULTS = {
  A1: {},
  A2: {score: 0.97},
  C: {score: 0.11},
  dark: {problem: 'too_dark'},
};
const real = sharedMatcher();
const fake = createFakeMatcher();

test('the fake matcher has the methods of the real one', () => {
  assert.deepEqual(Object.keys(fake).sort(), Object.keys(real).sort());
});

for (const [kind, matcher, photoOf] of [
  ['real', real, samplePhoto],
  ['fake', fake, name => fakePhoto(FAKE_RESULTS[name])],
]) {
  test(`the ${kind} matcher answers in the agreed shapes`, async () => {
    const analyse = async name => matcher.analyse(await photoOf(name));
    assert.equal(await matcher.ready(), undefined);
    assert.equal(matcher.isReady(), true);

    const [reference, own, other] = await Promise.all(
      ['A1', 'A2', 'C'].map(analyse),
    );
    const {hasTurned, ...buffers} = own;
    assert.equal(hasTurned, false);
    assert.deepEqual(Object.keys(buffers), [
      'template',
      'photo',
      'fingerprint',
    ]);
    assert.ok(Object.values(buffers).every(Buffer.isBuffer));
    assert.equal(
      matcher.isReused(own.fingerprint, [reference.fingerprint]),
      false,
    );
    assert.equal(matcher.canLearn(reference.template), true);
    assert.equal(
      matcher.learnedCount(matcher.learn(reference.template, own.template)),
      1,
    );
    assert.equal(matcher.learn(reference.template, other.template), null);
    assert.ok(matcher.score(own.template, reference.template) >= PASS_SCORE);
    assert.ok(matcher.score(other.template, reference.template) < PASS_SCORE);
    assert.equal(
      matcher.isCloserToAnother(own.template, reference.template, [
        other.template,
      ]),
      false,
    );

    assert.deepEqual(await analyse('dark'), {problem: 'too_dark'});
    for (const bytes of [Buffer.alloc(0), own.photo.subarray(0, 20)]) {
      assert.deepEqual(await matcher.analyse(bytes), {problem: 'unreadable'});
    }
  });
}

test('the fake matcher acts out a full queue and a look-alike', async () => {
  await assert.rejects(fake.analyse(fakePhoto({busy: true})), {
    code: 'FACE_BUSY',
  });
  const {template} = await fake.analyse(fakePhoto({lookalike: true}));
  assert.equal(fake.isCloserToAnother(template, template, [template]), true);
  assert.equal(fake.isCloserToAnother(template, template, []), false);
});

test('the fake matcher acts out a turn and a reused picture', async () => {
  const analyse = (first, later) =>
    fake.analyse(fakePhoto(first), {turned: [fakePhoto(), fakePhoto(later)]});
  const live = await analyse({picture: 'monday'}, {turned: true});
  const copy = await analyse({picture: 'monday'});
  const fresh = await analyse();
  assert.deepEqual([live.hasTurned, copy.hasTurned], [true, false]);
  assert.equal(fake.isReused(copy.fingerprint, [live.fingerprint]), true);
  assert.equal(fake.isReused(fresh.fingerprint, [fresh.fingerprint]), false);
});
