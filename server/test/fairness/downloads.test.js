import assert from 'node:assert/strict';
import {randomBytes, randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {get} from 'node:http';
import {buffer, text} from 'node:stream/consumers';
import {pipeline} from 'node:stream/promises';
import {test} from 'node:test';
import {HOUR_MS, addMs} from '@punchwell/rules/calendar';
import {cutConnections} from '../../../dev/server/database.js';
import {eventually} from '../../../dev/world/eventually.js';
import {createSpool} from '../../http/spool.js';
import {MOST_PER_ACCOUNT} from '../../queues.js';
import {punch} from '../clock/support.js';
import {addEntry} from '../support/entries.js';
import {ok, refused, useTestServer} from '../support/index.js';
import {busyConnections, createGate} from './support.js';

const server = useTestServer();

// With these names, the file is larger than the buffers of a connection.
const ENTRIES = 8000;
const name = '🍞'.repeat(100);
const PATH = '/timesheets.csv?from=2020-01-01&to=2026-12-31';

async function createLargeRecord() {
  const team = await server.createTeam({site: {name}, employee: {name}});
  const clockIn = '2020-01-02T12:00:00.000Z';
  const times = {clockIn, clockOut: addMs(clockIn, HOUR_MS)};
  const first = await addEntry(server, team.employee, times);
  const copies = Array.from({length: ENTRIES - 1}, (_, i) => {
    const start = addMs(clockIn, (i + 1) * 6 * HOUR_MS);
    return {
      ...first,
      id: randomUUID(),
      clockIn: start,
      clockOut: addMs(start, HOUR_MS),
      workDate: start.slice(0, 10),
    };
  });
  await server.store.append('entries', copies);
  return team;
}

const request = ({token}) =>
  get(server.url + PATH, {
    agent: false,
    headers: {authorization: `Bearer ${token}`},
  }).on('error', () => {});

/** Gives the response as soon as it begins, and reads none of it. */
const startDownload = async person =>
  (await once(request(person), 'response'))[0];

test('slow readers hold no connection, and each file still shows one moment', async t => {
  const {manager, employee} = await createLargeRecord();
  const downloads = await Promise.all(
    Array.from({length: 6}, () => startDownload(manager)),
  );
  t.after(() => downloads.forEach(download => download.destroy()));
  await eventually(async () => assert.equal(await busyConnections(server), 0));

  const other = await server.createTeam({employee: {faceCheck: false}});
  await ok(punch(other.employee, 'in'));
  const [finishing, ...givenUp] = downloads;
  givenUp.forEach(download => download.destroy());
  await server.store.update(
    'entries',
    {userId: employee.id},
    {standing: 'void'},
  );

  const lines = (await text(finishing)).trim().split('\r\n');
  assert.equal(lines.length, 1 + ENTRIES);
});

test('a download whose database goes midway breaks off, and the next one is whole', async t => {
  const {manager} = await server.createTeam();
  const {snapshot} = server.store;
  const gate = createGate();
  t.after(gate.open);
  const slowed = db => ({
    ...db,
    async list(table, ...query) {
      if (table === 'entries') await gate.pass();
      return db.list(table, ...query);
    },
  });
  t.mock.method(server.store, 'snapshot', work =>
    snapshot(db => work(slowed(db))),
  );

  const download = await startDownload(manager);
  await cutConnections(server.databaseUrl);
  gate.open();
  await assert.rejects(text(download), {code: 'ECONNRESET'});
  await ok(manager.get(PATH));
});

test('one account’s downloads wait behind each other, and not in front of someone else’s', async t => {
  const {manager, employee} = await server.createTeam();
  const {queues} = server.ctx;
  const gate = createGate();
  t.after(gate.open);
  const slowReport = queues.reports(manager.id, gate.pass);
  const {mock} = t.mock.method(queues, 'downloads');
  const waiting = Array.from({length: MOST_PER_ACCOUNT - 1}, () =>
    request(manager),
  );
  await eventually(() => assert.equal(mock.callCount(), waiting.length));

  await refused(manager.get(PATH), 'too_many_at_once');
  await ok(employee.get(PATH));
  assert.equal(await busyConnections(server), 0);

  waiting.forEach(each => each.destroy());
  gate.open();
  await Promise.allSettled([
    slowReport,
    ...mock.calls.map(call => call.result),
  ]);
  await ok(manager.get(PATH));
});

test('a spool takes any amount with no reader, keeps it out of memory, and gives it back whole', async () => {
  const pieces = Array.from({length: 50}, () => randomBytes(100_001));
  const spool = createSpool();
  await pipeline(pieces, spool);
  assert.equal(spool.readableLength + spool.writableLength, 0);
  assert.ok((await buffer(spool)).equals(Buffer.concat(pieces)));
});
