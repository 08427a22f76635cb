import {Buffer} from 'node:buffer';
import {and} from '../../server/store/where.js';
import {JOINED_FIELDS, queriesOn} from './memoryQueries.js';
import {comparer, createFinder} from './memoryRows.js';
import TABLES from './tables.js';

const copyValue = value =>
  ArrayBuffer.isView(value)
    ? Buffer.from(value)
    : JSON.parse(JSON.stringify(value));

const copyOf = (row, columns = Object.keys(row)) =>
  Object.fromEntries(
    columns
      .filter(column => row[column] !== undefined)
      .map(column => [column, copyValue(row[column])]),
  );

/** Operations on `tables`, which never change a stored row or list in place. */
function operationsOn(tables, schema) {
  const {checkColumns, rowsOf} = createFinder(tables, schema);

  function written(table, fields) {
    const copy = copyOf(fields);
    checkColumns(table, Object.keys(copy));
    return copy;
  }

  function read(table, rows, columns) {
    const joined = JOINED_FIELDS[table] ?? {};
    checkColumns(table, columns?.filter(name => !joined[name]) ?? []);
    return rows.map(row => {
      const whole = {...row};
      for (const [field, join] of Object.entries(joined)) {
        whole[field] = join(row, rowsOf);
      }
      return copyOf(whole, columns);
    });
  }

  function change(table, where, changesFor) {
    const changed = new Map(
      rowsOf(table, where).map(row => [
        row,
        {...row, ...written(table, changesFor(row))},
      ]),
    );
    tables[table] = rowsOf(table).map(row => changed.get(row) ?? row);
    return read(table, [...changed.values()]);
  }

  const tx = {
    async list(table, where, {columns, orderBy, after, limit} = {}) {
      let rows = rowsOf(table, where, orderBy);
      if (after) {
        const last = Object.fromEntries(orderBy.map((c, i) => [c, after[i]]));
        rows = rows.filter(row => comparer(orderBy)(row, last) > 0);
      }
      return read(table, rows.slice(0, limit), columns);
    },
    get: async (table, where, {orderBy} = {}) =>
      (await tx.list(table, where, {orderBy, limit: 1}))[0] ?? null,
    lock: (table, where) => tx.get(table, where),
    count: async (table, where) => rowsOf(table, where).length,
    countEach: async (table, where, filters) =>
      Object.fromEntries(
        Object.entries(filters).map(([name, filter]) => [
          name,
          rowsOf(table, and(where, filter)).length,
        ]),
      ),
    update: async (table, where, changes) =>
      change(table, where, () => changes),
    increment: async (table, where, column, by = 1) =>
      change(table, where, row => ({[column]: row[column] + by})),

    async insert(table, given) {
      const rows = [given]
        .flat()
        .map(row => ({...schema[table], ...written(table, row)}));
      tables[table] = rowsOf(table).concat(rows);
      const saved = read(table, rows);
      return Array.isArray(given) ? saved : saved[0];
    },
    append: async (table, rows) => void (await tx.insert(table, rows)),
    updateEach: async (table, rows) =>
      rows.forEach(row => change(table, {id: row.id}, () => row)),
    async upsert(table, row, key = ['id']) {
      const [changed] = change(table, copyOf(row, [key].flat()), () => row);
      return changed ?? tx.insert(table, row);
    },
    async remove(table, where) {
      const removed = new Set(rowsOf(table, where));
      const answer = read(table, [...removed]);
      tables[table] = rowsOf(table).filter(row => !removed.has(row));
      return answer;
    },
  };
  return {...tx, ...queriesOn(tx)};
}

const WRITES = [
  'lock',
  'insert',
  'append',
  'upsert',
  'update',
  'updateEach',
  'increment',
  'remove',
  'nextRevision',
  'countHit',
];

/**
 * The store's interface with no database. It knows the tables, columns and defaults in `schema`,
 * and has no constraints or cascades.
 */
export function createMemoryStore(schema = TABLES) {
  let committed = {};
  let lastWrite = Promise.resolve();

  function transaction(work) {
    const run = async () => {
      const draft = {...committed};
      const result = await work(operationsOn(draft, schema));
      committed = draft;
      return result;
    };
    lastWrite = lastWrite.then(run, run);
    return lastWrite;
  }

  const snapshot = async work => work(operationsOn({...committed}, schema));

  const alone = name => {
    const within = WRITES.includes(name) ? transaction : snapshot;
    return [name, (...args) => within(tx => tx[name](...args))];
  };

  return {
    ...Object.fromEntries(Object.keys(operationsOn({}, schema)).map(alone)),
    transaction,
    snapshot,
    isDuplicate: () => false,
    async ping() {},
    async close() {},
  };
}
