// A `where` is an object of conditions that must all hold, or a list of such alternatives. A
// condition on a column is a value, a list of values, or `{is, not, lt, lte, gt, gte}`.

/**
 * A `where` that holds when all of these do. Its key is unique, so spreading it beside other
 * conditions overwrites nothing, even on the same column.
 */
export const and = (...wheres) => ({[Symbol('and')]: wheres});

/** The condition that a value is in `column` of some row of `table` that meets `where`. */
export const inTable = (table, column, where) => ({
  inTable: {table, column, where},
});

const isComparison = condition =>
  typeof condition === 'object' &&
  condition !== null &&
  !Array.isArray(condition) &&
  !ArrayBuffer.isView(condition);

// Skipping an undefined value would widen the match, perhaps to other people's rows.
function defined(value, name) {
  if (value === undefined) throw new Error(`${name} is undefined`);
  return value;
}

/** Translates a `where` with a store's own `any(parts)`, `all(parts)` and `compare(column, operator, value)`. */
export function translate(where, words) {
  const comparisons = ([column, condition]) =>
    Object.entries(isComparison(condition) ? condition : {is: condition}).map(
      ([operator, value]) =>
        words.compare(column, operator, defined(value, column)),
    );
  const nested = conditions =>
    Object.getOwnPropertySymbols(conditions)
      .flatMap(key => conditions[key])
      .map(inner => translate(defined(inner, 'A part of and()'), words));

  return words.any(
    [where]
      .flat()
      .map(conditions =>
        words.all([
          ...Object.entries(conditions).flatMap(comparisons),
          ...nested(conditions),
        ]),
      ),
  );
}

/** `['a', '-b']` as columns with their directions. */
export const orderOf = (orderBy = []) =>
  orderBy.map(name =>
    name.startsWith('-')
      ? {column: name.slice(1), order: 'desc'}
      : {column: name, order: 'asc'},
  );
