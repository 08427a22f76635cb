import {alternativesOf, orderOf} from './where.js';

const SIGNS = {lt: '<', lte: '<=', gt: '>', gte: '>='};

function addCondition(query, [column, operator, value]) {
  const isList = Array.isArray(value);
  if (operator === 'not') {
    const sql = isList ? '(?? = any(?)) is not true' : '?? is distinct from ?';
    return value === null
      ? query.whereNotNull(column)
      : query.whereRaw(sql, [column, value]);
  }
  if (operator !== 'is') return query.where(column, SIGNS[operator], value);
  return isList
    ? query.whereRaw('?? = any(?)', [column, value])
    : query.where(column, value);
}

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

const GIVEN_ROWS =
  'json_populate_recordset(cast(null as :table:), :rows) as given';

const COUNT_HIT = `
  insert into "rateLimits" as counted (key, hits, "resetAt") values (:key, 1, :resetAt)
  on conflict (key) do update set
    hits = case when counted."resetAt" > :now then counted.hits + 1 else 1 end,
    "resetAt" = case when counted."resetAt" > :now then counted."resetAt" else :resetAt end
  returning hits, "resetAt"`;

const FIND_SESSION = `
  select sessions.id as "sessionId", "endCode", "expiresAt", users.*
  from sessions left join users on users.id = "userId" where "tokenHash" = ?`;

/** The store's operations, on the pool or on one transaction. */
export function operationsOn(db) {
  function matching(table, where) {
    const alternatives = alternativesOf(where);
    const query = db(table);
    if (alternatives.length === 0) return query.whereRaw('false');
    for (const conditions of alternatives) {
      query.orWhere(group =>
        conditions.reduce(addCondition, group.whereRaw('true')),
      );
    }
    return query;
  }

  return {
    get: async (table, where) => (await matching(table, where).first()) ?? null,

    /** Like `get`, and others who lock or change the row wait until the transaction ends. */
    lock: async (table, where) =>
      (await matching(table, where).forNoKeyUpdate().first()) ?? null,

    async list(table, where, {columns = '*', orderBy, limit} = {}) {
      const query = matching(table, where).orderBy(orderOf(orderBy));
      if (limit !== undefined) query.limit(limit);
      return query.select(columns);
    },

    count: async (table, where) =>
      (await matching(table, where).count().first()).count,

    async insert(table, given) {
      const rows = [given].flat().map(encode);
      const saved = rows.length > 0 ? await db(table).insert(rows, '*') : [];
      return Array.isArray(given) ? saved : saved[0];
    },

    /** Inserts any number of whole rows in one statement, and reads none back. */
    async append(table, rows) {
      if (rows.length === 0) return;
      const sql = `insert into :table: select * from ${GIVEN_ROWS}`;
      await db.raw(sql, {table, rows: JSON.stringify(rows)});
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
    upsert: async (table, row, key = ['id']) =>
      (await db(table).insert(encode(row), '*').onConflict(key).merge())[0],

    update: async (table, where, changes) =>
      matching(table, where).update(encode(changes), '*'),

    increment: async (table, where, column, by = 1) =>
      matching(table, where).increment(column, by).returning('*'),

    remove: async (table, where) => matching(table, where).delete('*'),

    /** The `{session, user}` of a token's hash. Either may be null. */
    async findSession(tokenHash) {
      const [row] = (await db.raw(FIND_SESSION, [tokenHash])).rows;
      if (!row) return {session: null, user: null};
      const {sessionId: id, endCode, expiresAt, ...user} = row;
      const session = {id, userId: user.id, endCode, expiresAt};
      return {session, user: user.id && user};
    },

    /** Counts one hit on `key`, in a new window if the last one has ended. */
    countHit: async hit => (await db.raw(COUNT_HIT, hit)).rows[0],
  };
}
