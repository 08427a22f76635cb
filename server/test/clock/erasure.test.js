import assert from 'node:assert/strict';
import {test} from 'node:test';
import {eraseFaceRows} from '../../faces/erasure.js';
import {removePhotos} from '../../faces/photos.js';
import {ok, refused, useTestServer} from '../support/index.js';
import {
  NOWHERE,
  ON_SITE,
  at,
  clockIn,
  createCrew,
  enrol,
  punch,
  selfie,
} from './support.js';

const server = useTestServer();

async function eraseFace({id, orgId}) {
  const {photoNames} = await server.ctx.write(orgId, w => eraseFaceRows(w, id));
  await removePhotos(server.ctx, photoNames);
}

const eraseLocation = ({id, orgId}) =>
  server.ctx.write(orgId, w =>
    w.update('users', id, {locationErasedAt: w.now}),
  );

/** A crew, and a check that nothing of its employee's face is left. */
async function watchedCrew() {
  const filesBefore = await server.files.list('faces');
  const crew = await createCrew(server);
  async function assertErased() {
    assert.deepEqual(
      [await crew.rows('faces'), await crew.rows('selfies')],
      [[], []],
    );
    assert.deepEqual(await server.files.list('faces'), filesBefore);
  }
  return {...crew, assertErased};
}

for (const [name, send] of Object.entries({
  'a selfie': selfie,
  'an enrolment': enrol,
})) {
  test(`${name} that is being analysed during an erasure isn’t kept`, async t => {
    const {employee, assertErased} = await watchedCrew();
    const {faceMatcher} = server.ctx;
    const {analyse} = faceMatcher;
    t.mock.method(faceMatcher, 'analyse', photo =>
      eraseFace(employee).then(() => analyse(photo)),
    );
    await refused(send(employee), 'face_erased');
    await assertErased();
  });
}

test('selfies that race an erasure leave no row and no file', async () => {
  for (let round = 0; round < 8; round += 1) {
    const {employee, assertErased} = await watchedCrew();
    const selfies = Array.from({length: 8}, (_, i) =>
      selfie(employee, {}, {queued: i % 2 === 0}),
    );
    await selfies[round % 4].then(() => eraseFace(employee));
    for (const {status} of await Promise.all(selfies)) assert.ok(status < 500);
    await assertErased();
  }
});

test('a clock-in from before a face erasure brings no photo or score back, even once enrolled again', async () => {
  const {employee, queued, deliver, rows} = await createCrew(server);
  await eraseFace(employee);
  server.clock.set(at('09:01'));
  await ok(enrol(employee));
  const filesBefore = await server.files.list('faces');

  await refused(selfie(employee, {}, queued('08:55')), 'face_erased');
  const entry = await deliver('in', '08:55');
  assert.deepEqual(
    [entry.faceResult, entry.faceScore, await rows('selfies')],
    ['pass', null, []],
  );
  assert.deepEqual(await server.files.list('faces'), filesBefore);

  await deliver('out', '08:59', {entry: entry.id});
  assert.deepEqual((await ok(clockIn(employee))).flags, ['face_reenrolled']);
});

test('punches from before a location erasure keep the site and the check, and no position', async () => {
  const {employee, site, deliver} = await createCrew(server);
  await eraseLocation(employee);
  server.clock.set(at('09:01'));
  const {id} = await deliver('in', '08:50');
  // This phone's clock is an hour ahead, so the tap was at 08:55.
  const entry = await deliver('out', '09:55', {
    entry: id,
    sentAt: at('10:01'),
    ...ON_SITE,
  });
  assert.deepEqual(
    [entry.siteId, entry.inOnSite, entry.outOnSite],
    [site.id, true, true],
  );
  for (const field of ['Lat', 'Lng', 'DistanceM']) {
    assert.deepEqual([entry[`in${field}`], entry[`out${field}`]], [null, null]);
  }
  assert.equal((await deliver('in', '09:01')).inLat, ON_SITE.lat);
});

test('repeating a live clock-out doesn’t bring its position back', async () => {
  const {employee} = await createCrew(server);
  const out = {entry: (await ok(clockIn(employee))).id, clientId: 'out'};
  await ok(punch(employee, 'out', {...out, ...NOWHERE}));
  server.clock.set(at('09:01'));
  await eraseLocation(employee);
  server.clock.set(at('09:02'));
  assert.equal(
    (await ok(punch(employee, 'out', {...out, ...ON_SITE}))).outLat,
    null,
  );
});
