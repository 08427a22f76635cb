import assert from 'node:assert/strict';
import {test} from 'node:test';
import sharp from 'sharp';
import {samplePhoto} from '../../../dev/face/samples.js';
import {sampleStill, sampleStills} from '../../../dev/face/stills.js';
import {sharedMatcher} from './support.js';

const matcher = sharedMatcher();
const hers = await sampleStills('A2');

async function hasTurned({photo, turned}) {
  return (await matcher.analyse(photo, {turned})).hasTurned;
}

for (const name of ['A1', 'A2', 'B', 'C', 'D']) {
  test(`${name}'s head turns, and a tilted print of it doesn't`, async () => {
    assert.equal(await hasTurned(await sampleStills(name)), true);
    const print = await sampleStills(name, {printed: true});
    assert.equal(await hasTurned(print), false);
  });
}

for (const [what, make] of Object.entries({
  'the first still again': () => hers.photo,
  'the first still mirrored': () => sharp(hers.photo).flop().toBuffer(),
  'a head that kept still while the phone moved': () => sampleStill('A2'),
  "someone else's turned head": () => sampleStill('C', {degrees: -30}),
  'a turn in the dark': () => sharp(hers.turned[1]).linear(0.1, 0).toBuffer(),
  'a bare wall': () => samplePhoto('empty'),
  'a file that is cut off': () => hers.turned[1].subarray(0, 2000),
})) {
  test(`${what} is no turn, and doesn't spoil one`, async () => {
    const [still, good] = [await make(), hers.turned[1]];
    assert.equal(await hasTurned({...hers, turned: [still]}), false);
    assert.equal(await hasTurned({...hers, turned: [still, good]}), true);
    assert.equal(await hasTurned({...hers, turned: [good, still]}), true);
  });
}

test('only the first still is scored and kept', async () => {
  assert.deepEqual(await matcher.analyse(hers.photo, {turned: hers.turned}), {
    ...(await matcher.analyse(hers.photo)),
    hasTurned: true,
  });
  assert.deepEqual(
    await matcher.analyse(await samplePhoto('dark'), {turned: hers.turned}),
    {problem: 'too_dark'},
  );
});
