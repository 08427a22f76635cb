import {DATED_KINDS} from '@punchwell/rules/records';
import {groupByPerson} from '@punchwell/rules/totals';

// The store holds each dated kind as a Map from a person's id to their rows, and the other kinds by
// id. A change replaces only that person's list, so what was worked out from the others still holds.

export const NO_ROWS = [];

export const isByPerson = kind => DATED_KINDS.includes(kind);

/** All of a kind's rows, in no order. */
export const allRows = held =>
  held instanceof Map ? [...held.values()].flat() : Object.values(held);

export function findRow(byPerson, id) {
  for (const rows of byPerson.values()) {
    const row = rows.find(each => each.id === id);
    if (row) return row;
  }
  return undefined;
}

/** The ids of the people whose rows aren't the same in both. */
export function peopleChanged(before, after) {
  if (before === after) return [];
  const ids = [];
  after.forEach((rows, id) => before.get(id) === rows || ids.push(id));
  before.forEach((rows, id) => after.has(id) || ids.push(id));
  return ids;
}

export function withoutIds(byPerson, ids) {
  const gone = new Set(ids);
  const next = new Map(byPerson);
  for (const [userId, rows] of gone.size > 0 ? byPerson : []) {
    if (!rows.some(({id}) => gone.has(id))) continue;
    const left = rows.filter(({id}) => !gone.has(id));
    if (left.length > 0) next.set(userId, left);
    else next.delete(userId);
  }
  return next;
}

/** Answers and events arrive in any order, so a row never replaces a later revision of itself. */
export const replaces = (row, held) => !(held?.revision >= row.revision);

/** Adds rows, each in the place of the one that it replaces, which may have been someone else's. */
export function withRows(byPerson, rows) {
  const fresh = new Map();
  for (const row of rows) {
    if (replaces(row, fresh.get(row.id))) fresh.set(row.id, row);
  }
  const reassigned = [];
  for (const list of byPerson.values()) {
    for (const held of list) {
      const row = fresh.get(held.id);
      if (!row) continue;
      if (!replaces(row, held)) fresh.delete(row.id);
      else if (row.userId !== held.userId) reassigned.push(row.id);
    }
  }
  if (fresh.size === 0) return byPerson;

  const next = withoutIds(byPerson, reassigned);
  for (const [userId, added] of groupByPerson([...fresh.values()])) {
    const byId = new Map();
    next.get(userId)?.forEach(row => byId.set(row.id, row));
    added.forEach(row => byId.set(row.id, row));
    next.set(userId, [...byId.values()]);
  }
  return next;
}
