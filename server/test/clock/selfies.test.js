import assert from 'node:assert/strict';
import {test} from 'node:test';
import {fakePhoto} from '../../../dev/face/fakeMatcher.js';
import {
  form,
  ok,
  refused,
  startTestServer,
  useTestServer,
} from '../support/index.js';
import {
  at,
  clockIn,
  createCrew,
  enrol,
  flagsOfShift,
  punch,
  selfie,
} from './support.js';

const server = useTestServer();
const WRONG = {score: 0.2};

test('acceptance 4: three wrong faces lock clock-in for ten minutes, on every server', async t => {
  const {employee} = await createCrew(server);
  await ok(selfie(employee, {}, {clientId: 'earlier pass'}));
  const answers = [];
  for (let i = 0; i < 3; i += 1)
    answers.push(await ok(selfie(employee, WRONG)));
  assert.deepEqual(
    answers.map(({faceResult, attemptsLeft, lockedUntil}) => [
      faceResult,
      attemptsLeft,
      lockedUntil,
    ]),
    [
      ['fail', 2, null],
      ['fail', 1, null],
      ['fail', 0, at('09:10')],
    ],
  );
  assert.equal((await ok(employee.get('/me'))).lockedUntil, at('09:10'));
  await refused(
    punch(employee, 'in', {clientId: 'earlier pass'}),
    'face_locked',
  );

  server.clock.set(at('09:09:59'));
  const {databaseUrl, files, clock} = server;
  const restarted = await startTestServer({databaseUrl, files, clock});
  t.after(restarted.close);
  const {details} = await refused(
    selfie(await restarted.signIn(employee)),
    'face_locked',
  );
  assert.equal(details.remainingMs, 1000);

  server.clock.set(at('09:10'));
  assert.equal((await ok(selfie(employee, WRONG))).attemptsLeft, 2);
  await ok(clockIn(employee));
});

test('ten wrong faces at once get three tries', async () => {
  const {employee, rows} = await createCrew(server);
  const filesBefore = (await server.files.list()).length;
  const answers = await Promise.all(
    Array.from({length: 10}, () => selfie(employee, WRONG)),
  );
  assert.deepEqual(answers.map(({status}) => status).sort(), [
    200,
    200,
    200,
    ...Array(7).fill(423),
  ]);
  assert.equal((await rows('selfies')).length, 3);
  assert.equal((await server.files.list()).length, filesBefore + 3);
});

test('a resend replays its result, even with a better photo, and spends no second try', async () => {
  const {employee} = await createCrew(server);
  const first = await ok(selfie(employee, WRONG, {clientId: 'one'}));
  assert.deepEqual(await ok(selfie(employee, {}, {clientId: 'one'})), first);
  assert.equal((await ok(selfie(employee, WRONG))).attemptsLeft, 1);
});

test('the pass mark is 0.80 before rounding', async () => {
  const {employee} = await createCrew(server);
  const under = await ok(selfie(employee, {score: 0.79999}));
  const exactly = await ok(selfie(employee, {score: 0.8}));
  assert.deepEqual([under.faceResult, under.faceScore], ['fail', 0.799]);
  assert.deepEqual([exactly.faceResult, exactly.faceScore], ['pass', 0.8]);
});

test('retakes, a full face queue and queued selfies spend no try', async () => {
  const {employee} = await createCrew(server);
  for (const problem of ['no_face', 'several_faces', 'too_dark', 'blurred']) {
    await refused(selfie(employee, {problem}), `photo_${problem}`);
    await refused(selfie(employee, {busy: true}), 'face_busy');
    await ok(selfie(employee, WRONG, {queued: true}));
  }
  assert.equal((await ok(selfie(employee, WRONG))).attemptsLeft, 2);
});

test('a full disk costs the selfie’s photo and not the clock-in', async t => {
  const {employee, rows} = await createCrew(server);
  t.mock.method(server.files, 'write', () =>
    Promise.reject(new Error('No space left')),
  );
  assert.equal((await ok(clockIn(employee))).faceResult, 'pass');
  assert.equal((await rows('selfies'))[0].photoName, null);
});

test('enrolment needs a consent, records it, and shows the photo to its owner alone', async () => {
  const {manager, addPerson} = await createCrew(server);
  const person = await addPerson();
  const photo = fakePhoto({tag: 'a recognisable face'});
  await refused(selfie(person), 'face_not_enrolled');
  await refused(person.put('/me/face', form({photo})), 'field_required');
  await refused(
    person.put('/me/face', form({consentVersion: 0, photo})),
    'face_consent_outdated',
  );
  await refused(enrol(person, {problem: 'unclear'}), 'photo_unclear');
  await refused(person.get('/me/face'), 'not_found');

  assert.equal((await ok(enrol(person, photo))).enrolledAt, at('09:00'));
  assert.deepEqual(await ok(person.get('/me/face')), photo);
  await refused(manager.get('/me/face', {userId: person.id}), 'not_found');
  const face = await server.store.get('faces', {userId: person.id});
  assert.deepEqual([face.consentVersion, face.consentAt], [2, at('09:00')]);
  for (const stored of [
    face.template,
    face.fingerprint,
    await server.files.read(face.photoName),
  ]) {
    assert.equal(stored.includes('recognisable'), false);
  }
});

test('enrolling again replaces the photo and flags the next entry only', async () => {
  const {employee, rows} = await createCrew(server);
  const [first] = await rows('faces');
  assert.deepEqual(await flagsOfShift(employee), []);
  await ok(enrol(employee));
  assert.equal(await server.files.read(first.photoName), null);
  assert.deepEqual(await flagsOfShift(employee), ['face_reenrolled']);
  assert.deepEqual(await flagsOfShift(employee), []);
});

test('a look-alike is flagged only while they are enrolled, active and share a site', async () => {
  const {employee, manager, site, addSite, addPerson} =
    await createCrew(server);
  const twin = await addPerson({siteIds: [(await addSite()).id]});
  const change = fields => ok(manager.patch(`/people/${twin.id}`, fields));
  const flags = () => flagsOfShift(employee, {lookalike: true});
  await ok(enrol(twin));
  assert.deepEqual(await flags(), []);
  await change({siteIds: [site.id]});
  assert.deepEqual(await flags(), ['face_lookalike']);
  await change({active: false});
  assert.deepEqual(await flags(), []);
});

test('a clock-in decrypts no co-worker’s template a second time', async t => {
  const {employee, addPerson} = await createCrew(server);
  for (let i = 0; i < 5; i += 1) await ok(enrol(await addPerson()));
  await flagsOfShift(employee);
  const decrypt = t.mock.method(server.ctx.cipher, 'decrypt');
  await flagsOfShift(employee);
  // Their own template, and the fingerprints of their reference and first selfie.
  assert.equal(decrypt.mock.callCount(), 3);
});
