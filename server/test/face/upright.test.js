import assert from 'node:assert/strict';
import {test} from 'node:test';
import sharp from 'sharp';
import {samplePhoto} from '../../../dev/face/samples.js';
import {sampleStills} from '../../../dev/face/stills.js';
import {sharedMatcher} from './support.js';

const matcher = sharedMatcher();
const rolled = (jpeg, degrees) => sharp(jpeg).rotate(degrees).toBuffer();

async function assertSameWayUp(...jpegs) {
  const [a, b] = await Promise.all(
    jpegs.map(jpeg => sharp(jpeg).resize(12).raw().toBuffer()),
  );
  assert.equal(a.length, b.length);
  assert.ok(a.every((level, i) => Math.abs(level - b[i]) < 10));
}

const PHOTOS = {
  A1: await samplePhoto('A1'),
  C: await samplePhoto('C'),
  D: await samplePhoto('D'),
  'a face far from the phone': await sharp(await samplePhoto('B'))
    .resize(120)
    .extend({left: 180, right: 180, top: 200, bottom: 280, background: 'grey'})
    .toBuffer(),
};

for (const [name, jpeg] of Object.entries(PHOTOS)) {
  test(`${name} is matched and kept upright however the phone was rolled`, async () => {
    const upright = await matcher.analyse(jpeg);
    for (const degrees of [0, 90, 180, 270]) {
      for (const enrolling of [false, true]) {
        const sent = await rolled(jpeg, degrees);
        const {template, photo} = await matcher.analyse(sent, {enrolling});
        assert.ok(matcher.score(template, upright.template) > 0.999);
        await assertSameWayUp(photo, jpeg);
      }
    }
  });
}

test('a head that leans by 45 degrees is kept as it was sent', async () => {
  const jpeg = await samplePhoto('A2');
  await assertSameWayUp((await matcher.analyse(jpeg)).photo, jpeg);
});

test('a group on its side is still a group', async () => {
  const jpeg = await rolled(await samplePhoto('group'), 90);
  assert.deepEqual(await matcher.analyse(jpeg), {problem: 'several_faces'});
});

test('a turn is judged the same when each still lies a different way up', async () => {
  for (const printed of [false, true]) {
    const {photo, turned} = await sampleStills('A1', {printed});
    const {hasTurned} = await matcher.analyse(await rolled(photo, 90), {
      turned: [await rolled(turned[0], 180), await rolled(turned[1], 270)],
    });
    assert.equal(hasTurned, !printed);
  }
});
