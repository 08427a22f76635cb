import {Buffer} from 'node:buffer';
import {alternativesOf, orderOf} from '../../server/store/where.js';

const is = (value, wanted) => [wanted].flat().includes(value);

const TESTS = {
  is,
  not: (value, wanted) => !is(value, wanted),
  lt: (value, bound) => value !== null && value < bound,
  lte: (value, bound) => value !== null && value <= bound,
  gt: (value, bound) => value !== null && value > bound,
  gte: (value, bound) => value !== null && value >= bound,
};

function matcher(where) {
  const alternatives = alternativesOf(where);
  return row =>
    alternatives.some(conditions =>
      conditions.every(([column, operator, value]) =>
        TESTS[operator](row[column] ?? null, value),
      ),
    );
}

// Null sorts as the largest value, as in PostgreSQL.
const comparer = orderBy => (first, second) => {
  for (const {column, order} of orderOf(orderBy)) {
    const [a, b] = [first[column] ?? null, second[column] ?? null];
    if (a === b) continue;
    const isBefore = b === null || (a !== null && a < b);
    return isBefore === (order === 'asc') ? -1 : 1;
  }
  return 0;
};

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
function operationsOn(tables) {
  const rowsOf = table => tables[table] ?? [];

  function change(table, where, changesFor) {
    const isMatch = matcher(where);
    const changed = [];
    tables[table] = rowsOf(table).map(row => {
      if (!isMatch(row)) return row;
      changed.push({...row, ...copyOf(changesFor(row))});
      return changed.at(-1);
    });
    return changed.map(row => copyOf(row));
  }

  const tx = {
    list: async (table, where, options = {}) => {
      const {columns, orderBy, limit = Infinity} = options;
      return rowsOf(table)
        .filter(matcher(where))
        .sort(comparer(orderBy))
        .slice(0, limit)
        .map(row => copyOf(row, columns));
    },
    get: async (table, where) =>
      (await tx.list(table, where, {limit: 1}))[0] ?? null,
    lock: (table, where) => tx.get(table, where),
    count: async (table, where) => rowsOf(table).filter(matcher(where)).length,
    update: async (table, where, changes) =>
      change(table, where, () => changes),
    increment: async (table, where, column, by = 1) =>
      change(table, where, row => ({[column]: row[column] + by})),

    async insert(table, given) {
      const copies = () => [given].flat().map(row => copyOf(row));
      tables[table] = rowsOf(table).concat(copies());
      return Array.isArray(given) ? copies() : copies()[0];
    },
    append: async (table, rows) => void (await tx.insert(table, rows)),
    updateEach: async (table, rows) =>
      rows.forEach(row => change(table, {id: row.id}, () => row)),
    async upsert(table, row, key = ['id']) {
      const [changed] = change(table, copyOf(row, [key].flat()), () => row);
      return changed ?? tx.insert(table, row);
    },
    async remove(table, where) {
      const removed = await tx.list(table, where);
      const isMatch = matcher(where);
      tables[table] = rowsOf(table).filter(row => !isMatch(row));
      return removed;
    },
    async findSession(tokenHash) {
      const columns = ['id', 'userId', 'endCode', 'expiresAt'];
      const [session = null] = await tx.list(
        'sessions',
        {tokenHash},
        {columns},
      );
      const user = session && (await tx.get('users', {id: session.userId}));
      return {session, user};
    },
    async countHit({key, now, resetAt}) {
      const current = {key, resetAt: {gt: now}};
      const [counted] = await tx.increment('rateLimits', current, 'hits');
      return counted ?? tx.upsert('rateLimits', {key, hits: 1, resetAt}, 'key');
    },
  };
  return tx;
}

const READS = ['get', 'list', 'count', 'findSession'];

/** The store's interface with no database: no constraints, cascades or column defaults. */
export function createMemoryStore() {
  let committed = {};
  let lastWrite = Promise.resolve();

  function transaction(work) {
    const run = async () => {
      const draft = {...committed};
      const result = await work(operationsOn(draft));
      committed = draft;
      return result;
    };
    lastWrite = lastWrite.then(run, run);
    return lastWrite;
  }

  const snapshot = async work => work(operationsOn({...committed}));

  const alone = name => {
    const within = READS.includes(name) ? snapshot : transaction;
    return [name, (...args) => within(tx => tx[name](...args))];
  };

  return {
    ...Object.fromEntries(Object.keys(operationsOn({})).map(alone)),
    transaction,
    snapshot,
    isDuplicate: () => false,
    async ping() {},
    async close() {},
  };
}
