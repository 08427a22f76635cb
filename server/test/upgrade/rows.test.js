import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {isDeepStrictEqual} from 'node:util';
import {query} from '../../../dev/server/database.js';
import {createLog} from '../../log.js';
import {createPostgresStore} from '../../store/postgresStore.js';
import {ROW_BECOMES} from './changes.js';
import {limitedTo} from './compare.js';
import {createSavedDatabase} from './saved.js';

const {url, drop} = await createSavedDatabase();
after(drop);

async function readAllTables() {
  const tables = {};
  for (const {tablename} of await query(
    url,
    "select tablename from pg_tables where schemaname = 'public' order by 1",
  )) {
    const sql = `select to_jsonb(t) as row from "${tablename}" t`;
    tables[tablename] = (await query(url, sql)).map(({row}) => row);
  }
  return tables;
}

const likeness = (wanted, row) =>
  Object.keys(wanted).filter(key => isDeepStrictEqual(wanted[key], row[key]))
    .length;

/** Takes out the row that is most like `wanted`, so that a failure shows just what differs. */
function takeClosest(rows, wanted) {
  rows.sort((a, b) => likeness(wanted, a) - likeness(wanted, b));
  return rows.pop();
}

const saved = await readAllTables();
const store = createPostgresStore({
  url,
  connections: 2,
  log: createLog('warn'),
});
const migrating = store.migrate().finally(store.close).then(readAllTables);

for (const [table, rows] of Object.entries(saved)) {
  test(`the migrations keep every row and column of ${table}`, async () => {
    const unmatched = structuredClone(await migrating);
    for (const row of rows) {
      const become = ROW_BECOMES[table]?.(row) ?? {[table]: [row]};
      for (const [name, wantedRows] of Object.entries(become)) {
        assert.ok(unmatched[name], `The table ${name} is gone`);
        for (const wanted of wantedRows) {
          const found = takeClosest(unmatched[name], wanted);
          assert.deepEqual(limitedTo(wanted, found), wanted);
        }
      }
    }
  });
}

test('a sick day that was cancelled is told from one that was rejected', async () => {
  const rejected = (await migrating).leave.filter(
    ({status}) => status === 'rejected',
  );
  assert.deepEqual(
    Object.fromEntries(
      rejected.map(day => [day.reason, Boolean(day.approvedAt)]),
    ),
    {'It was moved': true, 'Not a working day': false},
  );
});
