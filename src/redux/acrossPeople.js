import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {NO_ROWS, peopleChanged} from './rowsByPerson';

// Several screens may ask at once, each with its own `now`.
const FEW_CALLERS = {memoize: lruMemoize, memoizeOptions: {maxSize: 8}};

/** Makes `join(tables)`, which remembers what it picked for each person from the last tables. */
function createJoin(kinds, pick) {
  const picked = new Map();
  let last = kinds.map(() => new Map());
  let joined = [];

  return tables => {
    const changed = tables.flatMap((table, i) => peopleChanged(last[i], table));
    let isSame = true;
    for (const userId of new Set(changed)) {
      const person = {userId};
      kinds.forEach((kind, i) => {
        person[kind] = tables[i].get(userId) ?? NO_ROWS;
      });
      const list = pick(person);
      isSame &&= shallowEqual(list, picked.get(userId) ?? NO_ROWS);
      if (list.length > 0) picked.set(userId, list);
      else picked.delete(userId);
    }
    last = tables;
    if (!isSame) joined = [...picked.values()].flat();
    return joined;
  };
}

/**
 * Makes a selector that joins, in no order, the lists that `pick(person, ...values)` gives. `person`
 * has a `userId` and their rows of each of the dated `kinds`, and `values` are those of the selectors
 * in `inputs`. While the values stay the same, `pick` runs only for people whose rows have changed.
 */
export function acrossPeople(kinds, inputs, pick) {
  const selectJoin = createSelector(
    inputs,
    (...values) => createJoin(kinds, person => pick(person, ...values)),
    FEW_CALLERS,
  );
  return createSelector(
    [selectJoin, ...kinds.map(kind => state => state.records[kind])],
    (join, ...tables) => join(tables),
  );
}
