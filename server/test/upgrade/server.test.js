import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {parse} from 'csv-parse/sync';
import sharp from 'sharp';
import {sampleStills} from '../../../dev/face/stills.js';
import {clockIn, punch} from '../clock/support.js';
import {ok, refused} from '../support/index.js';
import {ANSWER_BECOMES, LINE_BECOMES} from './changes.js';
import {limitedTo} from './compare.js';
import {SAVED, readSaved, startUpgradedServer} from './saved.js';

const AT_DEPOT = {lat: 41.9, lng: -87.65};

const unchanged = saved => saved;

let server;
before(async () => (server = await startUpgradedServer()));
after(() => server?.close());

test('the API still says all that it said of entries, their history, requests and people', async () => {
  for (const {as, path, body} of JSON.parse(await readSaved('answers.json'))) {
    const route = path.split('?')[0].replace(/[\da-f-]{36}/, ':id');
    const wanted = (ANSWER_BECOMES[route] ?? unchanged)(body);
    if (!wanted) continue;
    const answer = limitedTo(wanted, await ok(server.as(as).get(path)));
    assert.deepEqual({[path]: answer}, {[path]: wanted});
  }
});

for (const layout of ['entries', 'totals']) {
  test(`the CSV of ${layout} has the same figures`, async () => {
    const linesOf = text => parse(text, {bom: true, columns: true});
    const wanted = linesOf(await readSaved(`${layout}.csv`)).map(
      LINE_BECOMES[layout] ?? unchanged,
    );
    const query = {...SAVED.range, layout};
    const csv = await ok(server.as('maya').get('/timesheets.csv', query));
    assert.deepEqual(limitedTo(wanted, linesOf(csv)), wanted);
  });
}

test('sessions that had ended still say why', async () => {
  await refused(server.as('tom').get('/me'), 'account_deactivated');
  await refused(server.as('zoe').get('/me'), 'account_deleted');
  await refused(server.as('wangAtOldAddress').get('/me'), 'email_changed');
});

test('a passkey, and a code that was mailed just before, sign in', async () => {
  const signIn = async (path, body) =>
    (await ok(server.anonymous.post(path, body))).user.id;
  const {people, unusedCode, unusedPasskeyResponse: response} = SAVED;
  assert.equal(
    await signIn('/auth/passkey/verify', {response}),
    people.maya.id,
  );
  assert.equal(await signIn('/auth/code/verify', unusedCode), people.diego.id);
});

test('the sealed reference photo and selfie open', async () => {
  const {faces, selfies} = await ok(server.as('sam').get('/me/export'));
  const sizes = [...faces, ...selfies].map(async ({photoJpegBase64}) => {
    const photo = sharp(Buffer.from(photoJpegBase64, 'base64'));
    const {width, height} = await photo.metadata();
    return `${width}x${height}`;
  });
  assert.deepEqual(await Promise.all(sizes), ['300x400', '300x400']);
});

test('a running shift ends, and the old enrolment verifies a clock-in at a second site', async () => {
  const sam = server.as('sam');
  const ended = await ok(punch(sam, 'out', {entry: SAVED.entries.running}));
  assert.equal(ended.workedMin, 240);

  const arrive = async name =>
    clockIn(sam, {...AT_DEPOT, photo: await sampleStills(name)});
  await refused(arrive('B'), 'face_check_needed');
  const {siteId, faceResult} = await ok(arrive('A2'));
  assert.deepEqual([siteId, faceResult], [SAVED.sites.depot, 'pass']);
});

test('an invitation that was waiting is sent', async () => {
  server.clock.set('2027-06-09T15:00:00.000Z');
  await server.ctx.jobs.run('send mail');
  const {text} = await server.mailTo('ben@example.com');
  assert.match(text, /Juniper Kitchen/);
});
