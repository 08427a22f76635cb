import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {query} from '../../../dev/server/database.js';
import {createLog} from '../../log.js';
import {createPostgresStore} from '../../store/postgresStore.js';
import {SAVED, createSavedDatabase} from './saved.js';

const {url, drop} = await createSavedDatabase();
after(drop);

/** Stores a pending missed clock-in as version 1.0 did, for `before` ahead of an entry's start. */
const ask = (entryId, before) =>
  query(
    url,
    `insert into corrections (id, "orgId", "userId", kind, source, "workDate", "proposedIn",
       "clientId", note, status, "createdAt", revision)
     select gen_random_uuid(), "orgId", "userId", 'clock_in', 'person', "workDate",
       "clockIn" - $2::text::interval, $2, 'Added', 'pending', "clockIn", revision
     from entries where id = $1`,
    [entryId, before],
  );

test('a pending missed clock-in is tied to an entry only if that began within the hour', async () => {
  const {running, onBreak} = SAVED.entries;
  await ask(running, '20 minutes');
  await ask(running, '5 minutes');
  await ask(onBreak, '3 hours');

  const log = createLog('warn');
  const store = createPostgresStore({url, connections: 2, log});
  await store.migrate().finally(store.close);

  const rows = await query(
    url,
    "select * from corrections where note = 'Added'",
  );
  assert.deepEqual(
    Object.fromEntries(rows.map(row => [row.clientId, row.entryId])),
    {'20 minutes': running, '5 minutes': null, '3 hours': null},
  );
});
