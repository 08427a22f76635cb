import assert from 'node:assert/strict';
import {after, before, describe, test} from 'node:test';
import {createTestDatabase, query} from '../../../dev/server/database.js';
import {createMemoryStore} from '../../../dev/server/memoryStore.js';
import {readTables} from '../../../dev/server/readTables.js';
import TABLES from '../../../dev/server/tables.js';
import {createLog} from '../../log.js';
import {createPostgresStore} from '../../store/postgresStore.js';
import {and, inTable} from '../../store/where.js';

async function openPostgres() {
  const {url, drop} = await createTestDatabase();
  await query(
    url,
    `create table things (id text primary key, n bigint, at timestamptz, day date, data jsonb, bytes bytea);
     alter database ${new URL(url).pathname.slice(1)} set timezone = 'Europe/Berlin'`,
  );
  const log = createLog('silent');
  const store = createPostgresStore({url, connections: 4, log});
  await Promise.all([store.migrate(), store.migrate()]);
  return {...store, url, close: () => store.close().then(drop)};
}

const BLANK = {n: null, at: null, day: null, data: null, bytes: null};
const THINGS = [
  {...BLANK, id: 'a', n: 2, day: '2027-03-01'},
  {...BLANK, id: 'b', n: 1, day: '2027-03-02'},
  {...BLANK, id: 'c', day: '2027-03-02'},
];

const openInMemory = () =>
  createMemoryStore({...TABLES, things: {id: null, ...BLANK}});

const STORES = {PostgreSQL: openPostgres, 'in-memory': openInMemory};

test('the in-memory store has the tables and operations of the real one', async t => {
  const {url, migrate, ...real} = await openPostgres();
  t.after(real.close);
  const {things, ...tables} = await readTables(url);
  assert.deepEqual(TABLES, tables, 'Run `npm run tables`.');
  const namesIn = store => Object.keys(store).sort();
  assert.deepEqual(namesIn(openInMemory()), namesIn(real));
});

test('a query that comes after its transaction has failed is refused', async t => {
  const store = await openPostgres();
  t.after(store.close);
  let ended;
  const failing = store.transaction(async tx => {
    ended = tx;
    throw new Error('Undone');
  });
  await assert.rejects(failing, /Undone/);
  await assert.rejects(ended.insert('things', {id: 'a'}), /has ended/);
  assert.equal(await store.count('things'), 0);
});

for (const [name, open] of Object.entries(STORES)) {
  describe(`the ${name} store`, () => {
    let store;
    before(async () => (store = await open()));
    after(() => store.close());

    const check = (title, body) =>
      test(title, async () => {
        await store.remove('things', {});
        await store.insert('things', THINGS);
        await body();
      });

    const ids = async (where, options = {orderBy: ['id']}) =>
      (await store.list('things', where, options)).map(({id}) => id).join('');

    check('gives back each type as it was given', async () => {
      const row = {
        id: "'; ? :x",
        n: 2 ** 40,
        at: '2027-03-27T23:30:00.123Z',
        day: '2027-03-28',
        data: [{start: 'x', end: null}],
        bytes: Buffer.from([0, 255]),
      };
      assert.deepEqual(await store.insert('things', row), row);
      assert.deepEqual(await store.get('things', {id: row.id}), row);
      assert.equal(await store.get('things', {id: 'none'}), null);
      assert.deepEqual(await store.insert('things', []), []);
    });

    check(
      'gives back an instant with all three digits of its milliseconds',
      async () => {
        for (const ms of ['000', '005', '050', '500', '120', '999']) {
          const at = `2027-10-31T01:30:00.${ms}Z`;
          const [row] = await store.update('things', {id: 'a'}, {at});
          assert.equal(row.at, at);
        }
      },
    );

    check('filters', async () => {
      const cases = [
        [{}, 'abc'],
        [[], ''],
        [{n: null}, 'c'],
        [{n: {not: null}}, 'ab'],
        [{n: {not: 1}}, 'ac'],
        [{n: {not: [1, 2]}}, 'c'],
        [{n: {lt: 2}}, 'b'],
        [{id: ['a', 'c']}, 'ac'],
        [{id: []}, ''],
        [{day: {gt: '2027-03-01', lte: '2027-03-02'}, n: {gte: 1}}, 'b'],
        [[{id: 'a', n: 1}, {n: null}], 'c'],
        [[{id: 'a'}, {}], 'abc'],
        [and({id: ['a', 'b']}, {id: ['b', 'c']}), 'b'],
        [{...and({id: 'a'}), id: 'b'}, ''],
        [{...and({id: ['a', 'b']}), ...and([{id: 'b'}, {n: null}])}, 'b'],
        [and({}, []), ''],
        [{day: inTable('things', 'day', {n: 1})}, 'bc'],
      ];
      for (const [where, expected] of cases) {
        assert.equal(await ids(where), expected, JSON.stringify(where));
        assert.equal(await store.count('things', where), expected.length);
      }
      await assert.rejects(store.remove('things', {id: undefined}));
      await assert.rejects(store.remove('things', and({}, undefined)));
    });

    check('counts by several filters at once', async () => {
      const filters = {all: {}, numbered: {n: {not: null}}, none: []};
      assert.deepEqual(
        await store.countEach('things', {day: '2027-03-02'}, filters),
        {all: 2, numbered: 1, none: 0},
      );
    });

    check('refuses an unknown table or column', async () => {
      const calls = [
        () => store.list('thing', {}),
        () => store.insert('thing', {id: 'd'}),
        () => store.list('things', {colour: 'red'}),
        () => store.list('things', {}, {orderBy: ['colour']}),
        () => store.list('things', {}, {columns: ['colour']}),
        () => store.insert('things', {id: 'd', colour: 'red'}),
        () => store.append('things', [{id: 'd', colour: 'red'}]),
        () => store.update('things', {}, {colour: 'red'}),
      ];
      for (const call of calls) await assert.rejects(call, /does not exist/);
    });

    check('orders, limits and picks columns', async () => {
      assert.equal(await ids({}, {orderBy: ['n']}), 'bac');
      assert.equal(await ids({}, {orderBy: ['-day', 'id']}), 'bca');
      const after = ['2027-03-02', 'b'];
      assert.equal(await ids({}, {orderBy: ['day', 'id'], after}), 'c');
      const page = {orderBy: ['n'], limit: 1, columns: ['n']};
      assert.deepEqual(await store.list('things', {}, page), [{n: 1}]);
    });

    check('answers a change with the rows that it touched', async () => {
      const [a, b] = THINGS;
      const changes = {data: [], n: undefined};
      assert.deepEqual(await store.update('things', {id: 'a'}, changes), [
        {...a, data: []},
      ]);
      assert.deepEqual(await store.increment('things', {n: 1}, 'n', -1), [
        {...b, n: 0},
      ]);
      assert.deepEqual(await store.upsert('things', {id: 'b', n: 1}), b);
      assert.deepEqual(await store.remove('things', {id: 'b'}), [b]);
      assert.deepEqual(await store.upsert('things', b), b);
    });

    check('appends and changes many rows at once', async () => {
      const [a, b, c] = THINGS;
      const d = {...BLANK, id: "d'; ? :x", at: '2027-03-27T23:30:00.123Z'};
      await store.append('things', [d]);
      await store.updateEach('things', [
        {id: 'a', n: null, day: '2027-04-01'},
        {id: 'c', n: 7, day: '2027-04-02'},
      ]);
      await store.append('things', []);
      await store.updateEach('things', []);
      assert.deepEqual(await store.list('things', {}, {orderBy: ['id']}), [
        {...a, n: null, day: '2027-04-01'},
        b,
        {...c, n: 7, day: '2027-04-02'},
        d,
      ]);
    });

    check(
      'hides a transaction until it commits, and undoes one that fails',
      async () => {
        const failure = new Error('Undone');
        const failing = store.transaction(async tx => {
          await tx.remove('things', {id: 'a'});
          assert.equal(await tx.count('things'), 2);
          assert.equal(await ids(), 'abc');
          throw failure;
        });
        await assert.rejects(failing, failure);
        assert.equal(await ids(), 'abc');
      },
    );

    check('lets those who lock a row take turns', async () => {
      const addOne = async tx => {
        const {n} = await tx.lock('things', {id: 'a'});
        await tx.update('things', {id: 'a'}, {n: n + 1});
      };
      await Promise.all(
        Array.from({length: 8}, () => store.transaction(addOne)),
      );
      assert.equal(await ids({n: 10}), 'a');
    });

    check('keeps a snapshot still', () =>
      store.snapshot(async tx => {
        assert.equal(await tx.count('things'), 3);
        await store.remove('things', {});
        assert.equal(await tx.count('things'), 3);
      }),
    );

    check('counts hits within a window', async () => {
      const at = minute => `2027-03-01T09:0${minute}:00.000Z`;
      const counts = [];
      for (const minute of [0, 1, 2]) {
        const hit = {key: 'k', now: at(minute), resetAt: at(minute + 2)};
        const {hits, resetAt} = await store.countHit(hit);
        counts.push(`${hits} until ${resetAt[15]}`);
      }
      assert.deepEqual(counts, ['1 until 2', '2 until 2', '1 until 4']);
    });
  });
}
