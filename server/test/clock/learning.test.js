import assert from 'node:assert/strict';
import {test} from 'node:test';
import {fakePhoto} from '../../../dev/face/fakeMatcher.js';
import {fakeStills} from '../../../dev/face/fakeStills.js';
import {ok, refused, useTestServer} from '../support/index.js';
import {at, createCrew, enrol, flagsOfShift, selfie} from './support.js';

const server = useTestServer();
const UTC = {org: {timeZone: 'UTC'}};

async function learned({id}) {
  const {cipher, faceMatcher} = server.ctx;
  const {template, learnedAt} = await server.store.get('faces', {userId: id});
  assert.equal(
    faceMatcher.learnedCount(cipher.decrypt(template)),
    learnedAt.length,
  );
  return learnedAt.length;
}

async function learnedAfter(person, instant, photo) {
  server.clock.set(instant);
  await flagsOfShift(person, photo);
  return learned(person);
}

test('a reference learns from one clean clock-in on each of four other days', async () => {
  const {employee} = await createCrew(server, UTC);
  const counts = [];
  for (const [time, day] of [
    ['20:00', 1],
    ['23:55', 2],
    ['00:05', 3],
    ['09:00', 3],
    ['22:00', 3],
    ['09:00', 4],
    ['09:00', 5],
    ['09:00', 6],
  ])
    counts.push(await learnedAfter(employee, at(time, day)));
  assert.deepEqual(counts, [0, 1, 1, 2, 2, 3, 4, 4]);
});

test('two phones at once teach it once', async () => {
  const {employee} = await createCrew(server);
  server.clock.set(at('09:00', 2));
  await Promise.all([ok(selfie(employee)), ok(selfie(employee))]);
  assert.equal(await learned(employee), 1);
});

test('it learns nothing from a selfie that is flagged, wrong or shows no turn', async () => {
  const {employee, manager, addPerson} = await createCrew(server);
  await ok(enrol(await addPerson()));
  await flagsOfShift(employee, {picture: 'Monday'});
  server.clock.set(at('09:00', 2));
  const still = fakeStills({turned: false});

  await flagsOfShift(employee, {picture: 'Monday'});
  await flagsOfShift(employee, {lookalike: true});
  await flagsOfShift(employee, {photo: fakePhoto()});
  await ok(selfie(employee, still, {queued: true}));
  await ok(selfie(employee, {score: 0.2}));
  await refused(selfie(employee, still), 'no_turn');
  await refused(selfie(employee, still), 'no_turn');
  assert.deepEqual(await flagsOfShift(employee), ['face_retried']);
  await ok(manager.patch(`/people/${employee.id}`, {headTurn: false}));
  assert.deepEqual(await flagsOfShift(employee, still), []);
  assert.equal(await learned(employee), 0);
});

test('a new enrolment drops what was learned, and its flagged first clock-in teaches nothing', async () => {
  const {employee} = await createCrew(server);
  assert.equal(await learnedAfter(employee, at('09:00', 2)), 1);
  await ok(enrol(employee));
  assert.equal(await learnedAfter(employee, at('09:00', 3)), 0);
  assert.equal(await learnedAfter(employee, at('09:00', 4)), 1);
});

test('under the first consent a person clocks in, and nothing is learned until they agree again', async () => {
  const {addPerson, queued} = await createCrew(server);
  const person = await addPerson();
  const agree = consentVersion =>
    person.put('/me/face/consent', {consentVersion});
  await refused(agree(2), 'not_found');
  assert.equal((await ok(enrol(person, {}, 1))).faceLearns, false);
  server.clock.set(at('09:00', 2));
  assert.deepEqual(await flagsOfShift(person), []);

  await refused(agree(3), 'face_consent_outdated');
  await ok(agree(2));
  assert.equal((await ok(agree(1))).faceLearns, true);
  const {consent} = await ok(person.get('/me/data'));
  assert.deepEqual(consent, {version: 2, at: at('09:00', 2)});
  await ok(selfie(person, {}, queued('08:00', 2)));
  assert.equal(await learned(person), 0);

  assert.deepEqual(await flagsOfShift(person), []);
  assert.equal(await learned(person), 1);
});

test('what was learned, and each fingerprint, is sealed, in the data copy, and erased', async () => {
  const {employee, rows} = await createCrew(server);
  await learnedAfter(employee, at('09:00', 2), {picture: 'Tuesday'});
  const [[face], [kept]] = [await rows('faces'), await rows('selfies')];
  assert.ok(!face.template.includes('learned'));
  assert.ok(!kept.fingerprint.includes('Tuesday'));

  const {faces, selfies} = await ok(employee.get('/me/export'));
  assert.match(atob(faces[0].templateBase64), /"learned":1/);
  assert.match(atob(selfies[0].fingerprintBase64), /Tuesday/);

  const {counts} = await ok(
    employee.post('/deletion-requests', {scope: 'face'}),
  );
  assert.deepEqual([counts.learned, counts.fingerprints], [1, 2]);
  assert.deepEqual([await rows('faces'), await rows('selfies')], [[], []]);
  assert.equal((await ok(employee.get('/me'))).faceLearns, false);
});
