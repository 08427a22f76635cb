import {JOINED_FIELDS, queriesOn} from './queries.js';
import {orderOf} from './where.js';
import {whereSql} from './whereSql.js';

const isJson = value =>
  typeof value === 'object' && value !== null && !ArrayBuffer.isView(value);

// The driver would write a list as a PostgreSQL array; ours are all jsonb.
const encode = row =>
  Object.fromEntries(
    Object.entries(row)
      .filter(([, value]) => value !== undefined)
      .map(([column, value]) => [
        column,
        isJson(value) ? JSON.stringify(value) : value,
      ]),
  );

function columnsOf(rows) {
  const columns = new Set();
  for (const row of rows) for (const column in row) columns.add(column);
  return [...columns];
}

const GIVEN_ROWS =
  'json_populate_recordset(cast(null as :table:), :rows) as given';

/** The store's operations, on the pool or on one transaction. */
export function operationsOn(db) {
  const matching = (table, where) => db(table).whereRaw(...whereSql(where));

  /** What to read of a row: these fields, or else all of them. */
  function fieldsOf(table, names) {
    const joined = JOINED_FIELDS[table] ?? {};
    return (names ?? ['*', ...Object.keys(joined)]).map(name =>
      joined[name] ? db.raw(`${joined[name]} as "${name}"`) : name,
    );
  }

  return {
    ...queriesOn(db),

    /** One row or null: of several, the first in `orderBy`. */
    get: async (table, where, {orderBy} = {}) =>
      (await matching(table, where)
        .orderBy(orderOf(orderBy))
        .first(fieldsOf(table))) ?? null,

    /** Like `get`, and others who lock or change the row wait until the transaction ends. */
    lock: async (table, where) =>
      (await matching(table, where).forNoKeyUpdate().first(fieldsOf(table))) ??
      null,

    /** `after` gives a row's values in the ascending `orderBy` columns, to list only later rows. */
    async list(table, where, {columns, orderBy, after, limit} = {}) {
      const query = matching(table, where).orderBy(orderOf(orderBy));
      if (after) {
        query.whereRaw(`(??) > (${after.map(() => '?')})`, [orderBy, ...after]);
      }
      if (limit !== undefined) query.limit(limit);
      return query.select(fieldsOf(table, columns));
    },

    count: async (table, where) =>
      (await matching(table, where).count().first()).count,

    /** For each name in `filters`, how many of the rows also meet its `where`. */
    countEach: async (table, where, filters) =>
      matching(table, where).first(
        Object.entries(filters).map(([name, filter]) => {
          const [sql, bindings] = whereSql(filter);
          const counted = `count(*) filter (where ${sql}) as ??`;
          return db.raw(counted, [...bindings, name]);
        }),
      ),

    async insert(table, given) {
      const rows = [given].flat().map(encode);
      const saved =
        rows.length > 0 ? await db(table).insert(rows, fieldsOf(table)) : [];
      return Array.isArray(given) ? saved : saved[0];
    },

    /** Inserts any number of rows in one statement, and reads none back. */
    async append(table, rows) {
      if (rows.length === 0) return;
      const columns = columnsOf(rows);
      const sql = `insert into :table: (:columns:) select :columns: from ${GIVEN_ROWS}`;
      await db.raw(sql, {table, columns, rows: JSON.stringify(rows)});
    },

    /** Gives each row, found by its `id`, its own values for the same columns. */
    async updateEach(table, rows) {
      if (rows.length === 0) return;
      const changes = Object.keys(rows[0])
        .filter(column => column !== 'id')
        .map(column => db.raw('?? = given.??', [column, column]));
      const sql = `update :table: set ${changes.join()} from ${GIVEN_ROWS} where :table:.id = given.id`;
      await db.raw(sql, {table, rows: JSON.stringify(rows)});
    },

    /** Inserts the row, or changes the one that has the same values in the `key` columns. */
    async upsert(table, row, key = ['id']) {
      const inserting = db(table).insert(encode(row), fieldsOf(table));
      return (await inserting.onConflict(key).merge())[0];
    },

    update: async (table, where, changes) =>
      matching(table, where).update(encode(changes), fieldsOf(table)),

    increment: async (table, where, column, by = 1) =>
      matching(table, where).increment(column, by).returning(fieldsOf(table)),

    remove: async (table, where) =>
      matching(table, where).delete(fieldsOf(table)),
  };
}
