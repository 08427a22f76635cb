import assert from 'node:assert/strict';
import {test} from 'node:test';
import {fakePhoto} from '../../../dev/face/fakeMatcher.js';
import {fakeStills} from '../../../dev/face/fakeStills.js';
import {form, ok, refused, useTestServer} from '../support/index.js';
import {at, createCrew, enrol, flagsOfShift, punch, selfie} from './support.js';

const server = useTestServer();
const WRONG = {score: 0.2};
const STILL = fakeStills({turned: false});
const SINGLE = {photo: fakePhoto()};

async function repeat(times, step) {
  for (let i = 0; i < times; i += 1) await step();
}

test('the right face with no turn is a retake: no strike, no photo kept, and no clock-in', async () => {
  const {employee, rows} = await createCrew(server);
  const clientId = 'one tap';
  await repeat(5, () =>
    refused(selfie(employee, STILL, {clientId}), 'no_turn'),
  );
  await refused(punch(employee, 'in', {clientId}), 'face_check_needed');
  assert.deepEqual(await rows('selfies'), []);
  assert.equal((await ok(selfie(employee, {}, {clientId}))).attemptsLeft, 3);
});

test('a wrong face is a strike, whether or not it turns', async () => {
  const {employee} = await createCrew(server);
  await ok(selfie(employee, fakeStills({...WRONG, turned: false})));
  await ok(selfie(employee, {photo: fakePhoto(WRONG)}));
  assert.equal((await ok(selfie(employee, WRONG))).lockedUntil, at('09:10'));
});

test('a single photo, or a queued selfie with no turn, starts a flagged shift', async () => {
  const {employee, deliver} = await createCrew(server);
  assert.deepEqual(await flagsOfShift(employee, SINGLE), ['face_not_live']);
  const {faceResult, flags} = await deliver('in', '09:00', {photo: STILL});
  assert.deepEqual([faceResult, flags], ['pass', ['face_not_live']]);
});

for (const whom of ['a person', 'everyone']) {
  test(`a manager can excuse ${whom} from turning, and the face is still checked`, async () => {
    const {employee, manager} = await createCrew(server);
    const path = whom === 'everyone' ? '/org' : `/people/${employee.id}`;
    await refused(employee.patch(path, {headTurn: false}), 'managers_only');
    await ok(manager.patch(path, {headTurn: false}));
    await ok(manager.patch(path, {name: 'Renamed'}));
    assert.deepEqual(await flagsOfShift(employee, SINGLE), []);
    assert.deepEqual(await flagsOfShift(employee, STILL), []);
    assert.equal((await ok(selfie(employee, WRONG))).faceResult, 'fail');

    await ok(manager.patch(path, {headTurn: true}));
    await refused(selfie(employee, STILL), 'no_turn');
  });
}

test('a pass after three misses of either kind is flagged, once', async () => {
  const {employee} = await createCrew(server);
  const miss = () => refused(selfie(employee, STILL), 'no_turn');
  await repeat(2, miss);
  assert.deepEqual(await flagsOfShift(employee), []);

  await Promise.all([miss(), miss(), ok(selfie(employee, WRONG))]);
  await ok(selfie(employee, {}, {clientId: 'a pass that starts no shift'}));
  assert.deepEqual(await flagsOfShift(employee), ['face_retried']);
  assert.deepEqual(await flagsOfShift(employee), []);

  await repeat(3, miss);
  server.clock.set(at('09:00', 2));
  assert.deepEqual(await flagsOfShift(employee), []);
});

test('25 wrong faces marked as queued reach the manager, even days later or after a new photo', async () => {
  const {employee, deliver} = await createCrew(server);
  const miss = () => ok(selfie(employee, WRONG, {queued: true}));
  await repeat(25, miss);
  const {id, flags, inReview} = await deliver('in', '09:00');
  assert.deepEqual([flags, inReview], [['face_retried'], true]);
  await ok(punch(employee, 'out', {entry: id}));

  await repeat(3, miss);
  server.clock.set(at('09:00', 9));
  await ok(enrol(employee));
  assert.ok((await flagsOfShift(employee)).includes('face_retried'));
});

test('a copy of the reference or of an earlier selfie is flagged, also when two arrive at once', async () => {
  const {addPerson} = await createCrew(server);
  const person = await addPerson();
  await ok(enrol(person, {picture: 'enrolled'}));
  const flags = picture => flagsOfShift(person, {picture});
  assert.deepEqual(await flags('enrolled'), ['face_reused']);
  assert.deepEqual(await flags('Monday'), []);
  server.clock.set(at('09:00', 29));
  assert.deepEqual(await flags('Monday'), ['face_reused']);

  await Promise.all(
    ['a', 'b'].map(clientId => ok(selfie(person, {picture: 'x'}, {clientId}))),
  );
  const copies = {userId: person.id, clientId: ['a', 'b'], reused: true};
  assert.equal(await server.store.count('selfies', copies), 1);
});

test('a selfie that is sent again because its answer was lost is no copy', async () => {
  const {employee} = await createCrew(server);
  const clientId = 'one tap';
  await repeat(2, () => ok(selfie(employee, {picture: 'x'}, {clientId})));
  assert.deepEqual((await ok(punch(employee, 'in', {clientId}))).flags, []);
});

test('a queued pass vouches for a clock-in that was tapped before it, and not for a later one', async () => {
  const {employee, queued} = await createCrew(server);
  for (const clientId of ['tapped then', 'tapped later'])
    await ok(selfie(employee, {}, {clientId, queued: true}));
  server.clock.set(at('09:00', 30));

  const send = (kind, fields) => ok(punch(employee, kind, fields));
  const honest = await send('in', {
    clientId: 'tapped then',
    ...queued('09:00'),
  });
  assert.equal(honest.faceResult, 'pass');
  await send('out', {entry: honest.id, ...queued('10:00')});
  const saved = await send('in', {
    clientId: 'tapped later',
    ...queued('09:00', 30),
  });
  assert.deepEqual(saved.flags, ['face_missing']);
});

test('a selfie that comes long after its clock-in doesn’t leave the entry clean', async () => {
  const {employee, queued, rows} = await createCrew(server);
  const clientId = 'one tap';
  await ok(punch(employee, 'in', {clientId, ...queued('09:00')}));
  server.clock.set(at('11:00'));
  await ok(selfie(employee, {}, {clientId, ...queued('09:00')}));
  assert.deepEqual((await rows('entries'))[0].openFlags, ['sent_late']);
});

test('a later still has the photo’s limit, and there are two at most', async () => {
  const {employee} = await createCrew(server);
  const {photo, turned} = fakeStills();
  const send = fields =>
    employee.post('/selfie', form({clientId: 'one', photo, ...fields}));
  await refused(send({turned: Buffer.alloc(204_801)}), 'photo_too_large');
  await refused(send({turned: [...turned, photo]}), 'body_unreadable');
  await refused(send({photo: [photo, photo]}), 'body_unreadable');
  assert.equal((await send({turned: 'text'})).body.details.field, 'turned.0');
  await ok(send({turned: turned[0]}));
});
