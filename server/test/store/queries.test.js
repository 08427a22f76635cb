import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {HOUR_MS, addMs} from '@punchwell/rules/calendar';
import {query} from '../../../dev/server/database.js';
import {createMemoryStore} from '../../../dev/server/memoryStore.js';
import TABLES from '../../../dev/server/tables.js';
import {JOINED_FIELDS, queriesOn} from '../../store/queries.js';
import {enrol} from '../clock/support.js';
import {addEntry} from '../support/entries.js';
import {ok, useTestServer} from '../support/index.js';

const server = useTestServer();

/** A team with something for every join to find. */
async function arrange() {
  const team = await server.createTeam();
  const {manager, employee, site} = team;
  const siteIds = [(await team.addSite()).id, site.id];
  await ok(manager.patch(`/people/${employee.id}`, {siteIds}));
  await ok(enrol(employee));

  const entry = await addEntry(server, employee, {clockIn: server.clock.now()});
  for (const standing of ['void', 'counted']) {
    const edit = {standing, reason: `Now ${standing}`};
    await ok(manager.patch(`/entries/${entry.id}`, edit));
  }
  const day = await ok(employee.post('/sick-days', {date: '2027-06-01'}));
  await ok(manager.patch(`/sick-days/${day.id}`, {status: 'rejected'}));
  return {...team, siteIds, entry};
}

async function copyToMemory(store) {
  const memory = createMemoryStore();
  for (const [table, presets] of Object.entries(TABLES)) {
    const columns = Object.keys(presets);
    await memory.insert(table, await store.list(table, {}, {columns}));
  }
  return memory;
}

test('joins give the right rows, and the same in PostgreSQL and in memory', async () => {
  const {store} = server;
  const {org, manager, employee, siteIds, entry} = await arrange();
  const own = {userId: employee.id};
  const person = await store.get('users', {id: employee.id});
  assert.deepEqual(person.siteIds, siteIds);
  assert.equal((await store.get('leave', own)).decidedByName, manager.name);
  assert.deepEqual(await store.editReasons([entry.id]), [
    {entryId: entry.id, reason: 'Now counted'},
  ]);

  const worked = await addEntry(server, employee, {
    clockIn: addMs(entry.clockIn, -49 * HOUR_MS),
    clockOut: addMs(entry.clockIn, -48 * HOUR_MS),
  });
  await ok(manager.patch('/org', {payEvery: 'week', payFrom: entry.workDate}));
  const paid = await store.payLinesOf([entry.id, worked.id]);
  assert.deepEqual(
    paid.map(({minutes}) => minutes),
    [60],
  );

  const session = await store.get('sessions', own);
  const calls = {
    findSession: [session.tokenHash],
    listSessions: [[session.id]],
    facesChanged: [org.id, 0],
    editReasons: [[entry.id]],
    payLinesOf: [[worked.id]],
  };
  const {countHit, takeTurn, nextRevision, databaseId, ...reads} =
    queriesOn(null);
  assert.deepEqual(Object.keys(calls).sort(), Object.keys(reads).sort());

  const memory = await copyToMemory(store);
  const lists = Object.keys(JOINED_FIELDS).map(table => ['list', [table]]);
  for (const [name, input] of [...Object.entries(calls), ...lists]) {
    const rowsIn = async each => new Set([await each[name](...input)].flat());
    assert.deepEqual(await rowsIn(memory), await rowsIn(store));
  }
});

test('one person’s open or pending rows are never looked for among everyone’s', async () => {
  const {org, employee, entry} = await arrange();
  const [settled] = await server.store.update(
    'entries',
    {id: entry.id},
    {clockOut: entry.clockIn, standing: 'void', inReview: false},
  );
  const history = Array.from({length: 500}, () => ({
    ...settled,
    id: randomUUID(),
    clientId: null,
  }));
  await server.store.append('entries', history);
  await server.sql('vacuum analyze entries, corrections, leave');
  const asIfLarge = new URL(server.databaseUrl);
  asIfLarge.searchParams.set('options', '-c enable_seqscan=off');
  for (const [table, waiting, index] of [
    ['entries', '"clockOut" is null', /entries_unsettled/],
    ['corrections', "status = 'pending'", /corrections_pending/],
    ['leave', "status = 'pending'", /leave_pending/],
  ]) {
    const planFor = async (column, id) =>
      JSON.stringify(
        await query(
          asIfLarge.href,
          `explain select * from ${table} where ${waiting} and "${column}" = '${id}'`,
        ),
      );
    assert.doesNotMatch(await planFor('userId', employee.id), index);
    assert.match(await planFor('orgId', org.id), index);
  }
});

test('a transaction in which a statement has failed is never taken for saved', async () => {
  const {site} = await server.createTeam();
  const saving = server.store.transaction(async tx => {
    await tx.update('sites', {id: site.id}, {name: 'Lost'});
    await tx.get('sites', {id: 'not an id'}).catch(() => {});
  });
  await assert.rejects(saving, /rolled back/);
});
