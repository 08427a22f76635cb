import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {DAY_MS} from '@punchwell/rules/calendar';
import sharp from 'sharp';
import {samplePhoto} from '../../../dev/face/samples.js';
import {sampleStills} from '../../../dev/face/stills.js';
import {createFaceMatcher} from '../../adapters/face/matcher.js';
import {ok, refused, useTestServer} from '../support/index.js';
import {clockIn, enrol, flagsOfShift, selfie} from './support.js';

const faceMatcher = createFaceMatcher({processes: 1});
const server = useTestServer({faceMatcher});
after(() => faceMatcher.close());

async function enrolled(photo) {
  await faceMatcher.ready();
  const {employee} = await server.createTeam();
  await ok(enrol(employee, photo ?? (await samplePhoto('A1'))));
  return employee;
}

test('another photo of the same person clocks in, and someone who looks like her doesn’t', async () => {
  const person = await enrolled();
  await refused(
    clockIn(person, {photo: await sampleStills('B')}),
    'face_check_needed',
  );
  const entry = await ok(clockIn(person, {photo: await sampleStills('A2')}));
  assert.ok(entry.faceScore > 0.9);
  assert.deepEqual(entry.flags, []);
});

test('a printed photo that is tilted is refused', async () => {
  const print = await sampleStills('A2', {printed: true});
  await refused(selfie(await enrolled(), print), 'no_turn');
});

test('the reference photo, or a selfie from the data copy, is flagged as reused', async () => {
  const person = await enrolled();
  const reference = {photo: await ok(person.get('/me/face'))};
  const copied = ['face_reused', 'face_not_live'];
  assert.deepEqual(await flagsOfShift(person, reference), copied);
  assert.deepEqual(await flagsOfShift(person, reference), copied);

  const stills = await sampleStills('A2');
  assert.deepEqual(await flagsOfShift(person, stills), []);
  const {selfies} = await ok(person.get('/me/export'));
  const {photoJpegBase64} = selfies.find(({reused}) => !reused);
  const replay = {...stills, photo: Buffer.from(photoJpegBase64, 'base64')};
  assert.deepEqual(await flagsOfShift(person, replay), ['face_reused']);
  assert.deepEqual(await flagsOfShift(person, await sampleStills('A2')), []);
});

test('a reference that has learned four selfies still takes its owner, and not her look-alike', async () => {
  const person = await enrolled();
  for (let day = 0; day < 5; day += 1) {
    server.clock.advance(DAY_MS);
    assert.deepEqual(await flagsOfShift(person, await sampleStills('A2')), []);
  }
  assert.equal((await ok(person.get('/me/data'))).counts.learned, 4);
  const {faceResult} = await ok(selfie(person, await sampleStills('B')));
  assert.equal(faceResult, 'fail');
});

const rolled = (jpeg, degrees) => sharp(jpeg).rotate(degrees).toBuffer();

async function isUpright(person) {
  const photo = sharp(await ok(person.get('/me/face')));
  const {width, height} = await photo.metadata();
  return height > width;
}

test('a phone that is held on its side or upside down enrols and clocks in', async () => {
  const person = await enrolled(await rolled(await samplePhoto('A1'), 90));
  assert.ok(await isUpright(person));
  for (const degrees of [0, 90, 180, 270]) {
    const taken = await sampleStills('A2');
    const [photo, ...turned] = await Promise.all(
      [taken.photo, ...taken.turned].map(still => rolled(still, degrees)),
    );
    assert.deepEqual(await flagsOfShift(person, {photo, turned}), []);
  }
});

test('a reference that version 1.0 kept on its side is mended by the next clock-in', async () => {
  const person = await enrolled();
  const {cipher} = server.ctx;
  // Its template was as good as a stranger's.
  const {template} = await faceMatcher.analyse(await samplePhoto('D'));
  const [{photoName}] = await server.store.update(
    'faces',
    {userId: person.id},
    {template: cipher.encrypt(template), fingerprint: null, consentVersion: 1},
  );
  const photo = await rolled(await samplePhoto('A1'), 270);
  await server.files.write(photoName, cipher.encrypt(photo));

  assert.deepEqual(await flagsOfShift(person, await sampleStills('A2')), []);
  assert.ok(await isUpright(person));
  assert.ok((await flagsOfShift(person, {photo})).includes('face_reused'));
});

test('a bad upload gets a clear refusal, spends no try, and leaves the server working', async () => {
  const person = await enrolled();
  const good = await samplePhoto('A2');
  const paddedTo = bytes => Buffer.concat([good], bytes);
  const uploads = [
    [paddedTo(204_801), 'photo_too_large'],
    [paddedTo(3_000_000), 'photo_too_large'],
    [Buffer.alloc(0), 'photo_unreadable'],
    [good.subarray(0, good.length / 2), 'photo_unreadable'],
    [await sharp(good).resize(200).png().toBuffer(), 'photo_unreadable'],
    [Buffer.from('not a photo'), 'photo_unreadable'],
    [await samplePhoto('empty'), 'photo_no_face'],
    [await samplePhoto('group'), 'photo_several_faces'],
    [await samplePhoto('dark'), 'photo_too_dark'],
    [await samplePhoto('blurred'), 'photo_blurred'],
  ];
  for (const [photo, code] of uploads) {
    await refused(selfie(person, photo), code);
    await refused(enrol(person, photo), code);
  }
  const {faceResult, attemptsLeft} = await ok(
    selfie(person, {photo: paddedTo(204_800)}),
  );
  assert.deepEqual([faceResult, attemptsLeft], ['pass', 3]);
});

test('the stored reference has lost its metadata', async () => {
  const tagged = await sharp(await samplePhoto('A1'))
    .withExif({IFD0: {ImageDescription: 'taken at home'}})
    .toBuffer();
  const stored = await ok((await enrolled(tagged)).get('/me/face'));
  assert.deepEqual(
    [tagged.includes('taken at home'), stored.includes('taken at home')],
    [true, false],
  );
  assert.equal((await sharp(stored).metadata()).format, 'jpeg');
});
