import {JOINED_FIELDS, queriesOn} from './queries.js';
import {orderOf} from './where.js';
import {quoted, whereSql} from './whereSql.js';

const isJson = value =>
  typeof value === 'object' && value !== null && !ArrayBuffer.isView(value);

// The driver would write a list as a PostgreSQL array; ours are all jsonb.
const encode = value => (isJson(value) ? JSON.stringify(value) : value);

/** The columns to which any of these rows gives a value. */
function columnsOf(rows) {
  const columns = new Set();
  for (const row of rows) {
    for (const column in row) {
      if (row[column] !== undefined) columns.add(column);
    }
  }
  return [...columns];
}

/** What to read of a row: these fields, or else all of them. */
function fieldsOf(table, names) {
  const joined = JOINED_FIELDS[table] ?? {};
  const sqlOf = name =>
    joined[name] ? `${joined[name]} as ${quoted(name)}` : quoted(name);
  return names ? names.map(sqlOf) : ['*', ...Object.keys(joined).map(sqlOf)];
}

const matching = (table, where, bind) =>
  `${quoted(table)} where ${whereSql(where, bind)}`;

function selecting(table, where, {columns, orderBy, after, limit}, bind) {
  const order = orderOf(orderBy).map(
    each => `${quoted(each.column)} ${each.order}`,
  );
  return [
    `select ${fieldsOf(table, columns)} from ${matching(table, where, bind)}`,
    after && `and (${orderBy.map(quoted)}) > (${after.map(bind)})`,
    order.length > 0 && `order by ${order}`,
    limit !== undefined && `limit ${bind(limit)}`,
  ]
    .filter(Boolean)
    .join(' ');
}

function inserting(table, rows, bind) {
  const columns = columnsOf(rows);
  const valueOf = value =>
    value === undefined ? 'default' : bind(encode(value));
  const tuples = rows.map(
    row => `(${columns.map(name => valueOf(row[name]))})`,
  );
  return `insert into ${quoted(table)} (${columns.map(quoted)}) values ${tuples}`;
}

const givenRows = (table, rows, bind) =>
  `json_populate_recordset(cast(null as ${quoted(table)}), ${bind(JSON.stringify(rows))}) as given`;

/** Sets each of these columns to `valueOf(column)`. */
const assigning = (columns, valueOf) =>
  columns.map(column => `${quoted(column)} = ${valueOf(column)}`);

/** The store's operations. `query(sql, values)` gives a statement's rows, from the pool or in one transaction. */
export function operationsOn(query) {
  /** Runs what `sqlOf(bind)` gives. Values only ever reach PostgreSQL through `bind`. */
  async function run(sqlOf) {
    const values = [];
    const sql = sqlOf(value => `$${values.push(value)}`);
    return query(sql, values);
  }

  const firstOf = async sqlOf => (await run(sqlOf))[0] ?? null;

  const change = (table, sqlOf) =>
    run(bind => `${sqlOf(bind)} returning ${fieldsOf(table)}`);

  const setWhere = (table, where, columns, valueOf) =>
    change(table, bind => {
      const values = assigning(columns, column => valueOf(column, bind));
      return `update ${quoted(table)} set ${values} where ${whereSql(where, bind)}`;
    });

  /** For each name in `filters`, how many of the rows also meet its `where`. */
  const countEach = (table, where, filters) =>
    firstOf(bind => {
      const counts = Object.entries(filters).map(
        ([name, filter]) =>
          `count(*) filter (where ${whereSql(filter, bind)}) as ${quoted(name)}`,
      );
      return `select ${counts} from ${matching(table, where, bind)}`;
    });

  return {
    ...queriesOn(query),

    /** One row or null: of several, the first in `orderBy`. */
    get: (table, where, {orderBy} = {}) =>
      firstOf(bind => selecting(table, where, {orderBy, limit: 1}, bind)),

    /** Like `get`, and others who lock or change the row wait until the transaction ends. */
    lock: (table, where) =>
      firstOf(
        bind =>
          `${selecting(table, where, {limit: 1}, bind)} for no key update`,
      ),

    /** `after` gives a row's values in the ascending `orderBy` columns, to list only later rows. */
    list: (table, where, options = {}) =>
      run(bind => selecting(table, where, options, bind)),

    count: async (table, where) =>
      (await countEach(table, where, {all: {}})).all,

    countEach,

    async insert(table, given) {
      const rows = [given].flat();
      if (rows.length === 0) return [];
      const saved = await change(table, bind => inserting(table, rows, bind));
      return Array.isArray(given) ? saved : saved[0];
    },

    /** Inserts any number of rows in one statement, and reads none back. */
    async append(table, rows) {
      if (rows.length === 0) return;
      const columns = columnsOf(rows).map(quoted);
      await run(
        bind =>
          `insert into ${quoted(table)} (${columns}) select ${columns} from ${givenRows(table, rows, bind)}`,
      );
    },

    /** Gives each row, found by its `id`, its own values for the same columns. */
    async updateEach(table, rows) {
      if (rows.length === 0) return;
      const columns = Object.keys(rows[0]).filter(column => column !== 'id');
      const values = assigning(columns, column => `given.${quoted(column)}`);
      await run(
        bind =>
          `update ${quoted(table)} set ${values} from ${givenRows(table, rows, bind)} where ${quoted(table)}.id = given.id`,
      );
    },

    /** Inserts the row, or changes the one that has the same values in the `key` columns. */
    async upsert(table, row, key = ['id']) {
      const values = assigning(
        columnsOf([row]),
        column => `excluded.${quoted(column)}`,
      );
      const merging = `on conflict (${[key].flat().map(quoted)}) do update set ${values}`;
      const [saved] = await change(
        table,
        bind => `${inserting(table, [row], bind)} ${merging}`,
      );
      return saved;
    },

    update: (table, where, changes) =>
      setWhere(table, where, columnsOf([changes]), (column, bind) =>
        bind(encode(changes[column])),
      ),

    increment: (table, where, column, by = 1) =>
      setWhere(
        table,
        where,
        [column],
        (name, bind) => `${quoted(name)} + ${bind(by)}`,
      ),

    remove: (table, where) =>
      change(table, bind => `delete from ${matching(table, where, bind)}`),
  };
}
