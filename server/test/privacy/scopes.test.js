import assert from 'node:assert/strict';
import {test} from 'node:test';
import {DAY_MS} from '@punchwell/rules/calendar';
import {referenceOf} from '@punchwell/rules/privacy';
import {clockIn, enrol, punch} from '../clock/support.js';
import {ok, refused, useTestServer} from '../support/index.js';
import {createPhone} from '../support/phone.js';
import {findTraces} from './residue.js';
import {START, assertHas, createFullLife, erase} from './support.js';

const server = useTestServer();

test('the summary has real counts, the consent and past requests', async () => {
  const {employee} = await createFullLife(server);
  const counts = {
    profile: 1,
    references: 1,
    selfies: 2,
    learned: 1,
    fingerprints: 3,
    faceScores: 3,
    positions: 4,
    entries: 2,
    leave: 1,
    corrections: 1,
    shifts: 2,
    notes: 5,
    sessions: 1,
    passkeys: 1,
    pins: 1,
  };
  assert.deepEqual(await ok(employee.get('/me/data')), {
    counts,
    consent: {version: 2, at: START},
    requests: [],
  });

  const first = await ok(erase(employee, 'face'));
  server.clock.advance(1000);
  const second = await ok(erase(employee, 'location'));
  assert.deepEqual(await ok(employee.get('/me/data')), {
    counts: {
      ...counts,
      references: 0,
      learned: 0,
      selfies: 0,
      fingerprints: 0,
      faceScores: 0,
      positions: 0,
    },
    consent: null,
    requests: [second, first],
  });
});

test('the export has every table that is about a person, and nobody else’s data or any secret', async () => {
  const {employee, coworker, manager, traces} = await createFullLife(server);
  const copy = await ok(employee.get('/me/export'));

  const tables = await server.sql(
    `select table_name from information_schema.columns where column_name = 'userId'`,
  );
  const missing = tables.map(row => row.table_name).filter(name => !copy[name]);
  assert.deepEqual(missing.sort(), [
    'challenges',
    'syncDeletions',
    'userSites',
  ]);

  const text = JSON.stringify(copy, (key, value) =>
    value && key.endsWith('Base64')
      ? Buffer.from(value, 'base64').toString()
      : value,
  );
  assert.deepEqual(
    Object.keys(findTraces({text}, traces.account)),
    Object.keys(traces.account).filter(name => name !== 'pinHash'),
  );
  assert.equal(copy.selfies.length, 3);
  assert.match(atob(copy.faces[0].templateBase64), /reference/);
  const {tokenHash} = await server.store.get('sessions', {userId: employee.id});
  const others = {tokenHash, coworker: coworker.id, manager: manager.email};
  assert.deepEqual(findTraces({text}, others), {});
});

test('erasing face data keeps each result, and clocking in then needs a new enrolment', async () => {
  const {employee, manager, open} = await createFullLife(server);
  const now = server.clock.now();
  const receipt = await ok(erase(employee, 'face'));
  assertHas(receipt, {
    scope: 'face',
    status: 'completed',
    requestedAt: now,
    completedAt: now,
    counts: {
      references: 1,
      learned: 1,
      selfies: 2,
      fingerprints: 3,
      faceScores: 3,
    },
  });
  assertHas(await ok(manager.get(`/entries/${open.id}`)), {
    faceResult: 'pass',
    faceScore: null,
    state: 'open',
    version: open.version,
  });
  const {text} = await server.mailTo(employee.email, /receipt/);
  assert.match(text, new RegExp(`Reference: ${referenceOf(receipt)}`));
  assert.match(text, /2 March 2027, 11:00 \(New York\)[^]*Selfies: 2/);

  await refused(employee.get('/me/face'), 'not_found');
  await ok(punch(employee, 'out', {entry: open.id}));
  server.clock.advance(DAY_MS);
  await refused(punch(employee, 'in'), 'face_not_enrolled');
  await ok(enrol(employee));
  assert.deepEqual((await ok(clockIn(employee))).flags, ['face_reenrolled']);
});

test('erasing location keeps the site and the check, and takes the person off the map', async t => {
  const {employee, manager, site, closed} = await createFullLife(server);
  const live = await manager.connect();
  t.after(live.close);
  assert.deepEqual((await ok(erase(employee, 'location'))).counts, {
    positions: 4,
  });
  assertHas(await ok(manager.get(`/entries/${closed.id}`)), {
    siteId: site.id,
    inOnSite: true,
    outOnSite: true,
    inDistanceM: null,
    outDistanceM: null,
    workedMin: 570,
  });
  assert.deepEqual(await live.waitFor('position:changed'), {
    userId: employee.id,
    position: null,
  });
});

test('erased values leave a manager’s phone however old their entries are', async () => {
  const {employee, manager, traces} = await createFullLife(server);
  const phone = createPhone(manager);
  await phone.sync();
  server.clock.advance(400 * DAY_MS);
  await ok(erase(employee, 'location'));
  await ok(erase(employee, 'face'));

  assert.ok((await phone.sync()).every(page => !page.reset));
  const entries = phone.rows('entries');
  assert.deepEqual(
    entries.map(entry => entry.faceScore),
    [null, null, null],
  );
  const held = {entries: JSON.stringify(entries)};
  assert.deepEqual(findTraces(held, traces.location), {});
});

test('the receipt is mailed in the language of the request', async () => {
  const {employee} = await server.createTeam();
  const spanish = {'accept-language': 'es'};
  await ok(employee.post('/deletion-requests', {scope: 'location'}, spanish));
  const {text} = await server.mailTo(employee.email, /comprobante/);
  assert.match(text, /Posiciones: 0/);
});

test('an unknown scope is refused, and a flood of requests never blocks deleting the account', async () => {
  const {employee} = await server.createTeam();
  await refused(erase(employee, 'everything'), 'field_not_allowed');
  for (let i = 0; i < 20; i += 1) await ok(erase(employee, 'location'));
  await refused(erase(employee, 'face'), 'too_often');
  assert.equal((await ok(erase(employee, 'account'))).status, 'completed');
});
