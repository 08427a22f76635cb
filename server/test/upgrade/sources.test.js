import assert from 'node:assert/strict';
import {test} from 'node:test';
import {startTestServer} from '../support/index.js';
import {createSavedDatabase} from './saved.js';

test('version 1.0’s punched entries came from phones, and its organisations take none from a browser', async t => {
  const {url, drop} = await createSavedDatabase();
  const server = await startTestServer({databaseUrl: url});
  t.after(() => server.close().finally(drop));

  const kinds = await server.sql(`
    select distinct source, exists (
      select from "auditLog" where "entryId" = entries.id and version = 1 and cause = 'punch'
    ) as "wasPunched"
    from entries order by source
  `);
  assert.deepEqual(kinds, [
    {source: 'phone', wasPunched: true},
    {source: null, wasPunched: false},
  ]);
  assert.equal(await server.store.count('orgs', {browserClockIn: true}), 0);
});
