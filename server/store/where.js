/** Whether a condition is `{lt, lte, gt, gte, not}`, as opposed to a value or a list. */
const isComparison = condition =>
  typeof condition === 'object' &&
  condition !== null &&
  !Array.isArray(condition) &&
  !ArrayBuffer.isView(condition);

/** A `where` as alternatives, each a list of `[column, operator, value]` that must all hold. */
export const alternativesOf = (where = {}) =>
  [where].flat().map(conditions =>
    Object.entries(conditions).flatMap(([column, condition]) =>
      Object.entries(isComparison(condition) ? condition : {is: condition}).map(
        ([operator, value]) => {
          // Skipping it would widen the match, perhaps to other people's rows.
          if (value === undefined) throw new Error(`${column} is undefined`);
          return [column, operator, value];
        },
      ),
    ),
  );

/** `['a', '-b']` as columns with their directions. */
export const orderOf = (orderBy = []) =>
  orderBy.map(name =>
    name.startsWith('-')
      ? {column: name.slice(1), order: 'desc'}
      : {column: name, order: 'asc'},
  );
