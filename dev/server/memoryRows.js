import {orderOf, translate} from '../../server/store/where.js';

const is = (value, wanted) => [wanted].flat().includes(value);

const TESTS = {
  is,
  not: (value, wanted) => !is(value, wanted),
  lt: (value, bound) => value !== null && value < bound,
  lte: (value, bound) => value !== null && value <= bound,
  gt: (value, bound) => value !== null && value > bound,
  gte: (value, bound) => value !== null && value >= bound,
};

// Null sorts as the largest value, as in PostgreSQL.
export const comparer = orderBy => (first, second) => {
  for (const {column, order} of orderOf(orderBy)) {
    const [a, b] = [first[column], second[column]];
    if (a === b) continue;
    const isBefore = b === null || (a !== null && a < b);
    return isBefore === (order === 'asc') ? -1 : 1;
  }
  return 0;
};

/** Finds rows in `tables`, and refuses a table or column that `schema` lacks. */
export function createFinder(tables, schema) {
  function checkColumns(table, columns) {
    if (!schema[table]) throw new Error(`Table ${table} does not exist`);
    const unknown = columns.find(column => !(column in schema[table]));
    if (unknown) throw new Error(`Column ${table}.${unknown} does not exist`);
  }

  const matcher = (table, where) =>
    translate(where, {
      any: tests => row => tests.some(test => test(row)),
      all: tests => row => tests.every(test => test(row)),
      compare(column, operator, value) {
        checkColumns(table, [column]);
        if (operator !== 'inTable') {
          return row => TESTS[operator](row[column], value);
        }
        const others = rowsOf(value.table, value.where);
        const wanted = new Set(others.map(other => other[value.column]));
        return row => wanted.has(row[column]);
      },
    });

  function rowsOf(table, where = {}, orderBy) {
    checkColumns(
      table,
      orderOf(orderBy).map(({column}) => column),
    );
    return (tables[table] ?? [])
      .filter(matcher(table, where))
      .sort(comparer(orderBy));
  }

  return {checkColumns, rowsOf};
}
