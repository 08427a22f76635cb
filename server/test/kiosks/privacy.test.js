import assert from 'node:assert/strict';
import {test} from 'node:test';
import {DAY_MS} from '@punchwell/rules/calendar';
import {referenceOf} from '@punchwell/rules/privacy';
import {enrol} from '../clock/support.js';
import {findTraces, readServer} from '../privacy/residue.js';
import {deactivate, erase, temporaryFolder} from '../privacy/support.js';
import {newEmail, ok, refused, useTestServer} from '../support/index.js';
import {OWN_PIN, WRONG_PIN, createKioskCrew, setUpAt} from './support.js';

const server = useTestServer({settings: {FILES_DIR: temporaryFolder()}});

const submit = (step, fields) =>
  server.anonymous.post(`/delete-my-data/${step}`, new URLSearchParams(fields));
const open = ({code}) => submit('kiosk', {dataCode: code.toLowerCase()});
const ticketIn = page => page.match(/name="ticket" value="([\w-]+)"/)[1];

async function copyWith(dataCode) {
  const ticket = ticketIn(await ok(open(dataCode)));
  return ok(submit('download', {ticket}));
}

test('a code from the kiosk opens one person’s copy, until it is old or their PIN changes', async () => {
  const crew = await createKioskCrew(server);
  const {tablet, noor} = crew;
  const other = await crew.addPerson({name: 'Tomás Ibarra', email: null});
  await ok(tablet.punch(noor, 'clock_in', {face: {}}));
  const newCode = async () =>
    ok((await tablet.visit(noor)).post('/me/data-code'));
  const assertDead = async code => {
    const {status, body} = await open(code);
    assert.deepEqual([status, /wrong or too old/.test(body)], [422, true]);
  };

  const [replaced, code] = [await newCode(), await newCode()];
  await assertDead(replaced);
  assert.match(
    await ok(server.anonymous.get(new URL(code.url).pathname)),
    /dataCode/,
  );
  assert.ok(!(await ok(open(code))).includes(other.name));
  const copy = await copyWith(code);
  assert.deepEqual([copy.user.id, copy.entries.length], [noor.id, 1]);
  server.clock.advance(7 * DAY_MS);
  await assertDead(code);

  const overheard = await newCode();
  await ok((await tablet.visit(noor)).put('/me/pin', {pin: WRONG_PIN}));
  await assertDead(overheard);
});

test('neither a reset PIN nor the manager’s own mailbox gets at a face that a kiosk has seen', async () => {
  const {tablet, manager, noor} = await createKioskCrew(server);
  const face = {tag: 'the-face-of-noor'};
  const seeFace = async () => {
    await ok(enrol(await tablet.visit(noor), face));
    await tablet.punch(noor, 'clock_in', {face});
  };
  const assertNoFace = ({faces, selfies}) => {
    assert.equal(faces.length + selfies.length, 2);
    for (const row of [...faces, ...selfies]) {
      const {photoJpegBase64, templateBase64, fingerprintBase64} = row;
      assert.ok(!photoJpegBase64 && !templateBase64 && !fingerprintBase64);
    }
  };
  await seeFace();
  const {counts} = await ok((await tablet.visit(noor)).get('/me/data'));
  assert.deepEqual(
    [counts.references, counts.measurements, counts.selfies, counts.faceScores],
    [0, 1, 0, 1],
  );
  const asNoor = await setUpAt(tablet, manager, {...noor, faceCheck: false});
  assertNoFace(await copyWith(await ok(asNoor.post('/me/data-code'))));

  await ok(manager.patch(`/people/${noor.id}`, {email: newEmail()}));
  await seeFace();
  const mailbox = await server.signIn(noor);
  await refused(mailbox.get('/me/face'), 'not_found');
  assertNoFace(await ok(mailbox.get('/me/export')));
  assert.deepEqual(await server.files.list('faces'), []);
});

test('a leaver with no email gives their name and PIN, deletes their account, and takes the receipt away', async () => {
  const traces = {first: 'Zoëlie', last: 'Quiñonero', face: 'her-own-face'};
  const name = `${traces.first} ${traces.last}`;
  const {tablet, manager, noor} = await createKioskCrew(server, {name});
  await ok(enrol(await tablet.visit(noor), {tag: traces.face}));
  await ok(tablet.punch(noor, 'clock_in', {face: {tag: traces.face}}));
  traces.pinHash = (await server.store.get('pins', {userId: noor.id})).hash;
  await deactivate(manager, noor);
  assert.equal(await tablet.rowOf(noor), undefined);

  const begin = (typed, pin) =>
    tablet.post('/kiosk/visits', {name: typed, pin});
  await refused(begin(name, WRONG_PIN), 'name_or_pin_wrong');
  await refused(begin('Nobody Here', OWN_PIN), 'name_or_pin_wrong');
  const {token, allows} = await ok(begin(' zoelie  QUINONERO', OWN_PIN));
  assert.equal(allows, 'privacy');
  const found = async () => findTraces(await readServer(server.ctx), traces);
  assert.deepEqual(Object.keys(await found()), Object.keys(traces));

  const receipt = await ok(erase(server.client(token), 'account'));
  await server.ctx.jobs.idle();
  assert.deepEqual(await found(), {});
  const page = await ok(open(receipt.dataCode));
  assert.ok(page.includes(referenceOf(receipt)));
  assert.doesNotMatch(page, /mailed/);
  const download = await submit('download', {ticket: ticketIn(page)});
  assert.ok(download.status >= 400);

  const status = {unsent: 1, userIds: [noor.id]};
  const {erased} = await ok(tablet.put('/kiosk/status', status));
  assert.deepEqual(
    erased.map(({scope}) => scope),
    ['account', 'face', 'location'],
  );
  await refused(tablet.punch(noor, 'clock_in', {queued: true}), 'not_at_kiosk');
});
