import {RECORDS, SYNCED_KINDS, kindsWith} from '@punchwell/rules/records';

/** A kind's facts of one sort of personal data, each as its columns. */
const factsIn = (kind, sort) =>
  (RECORDS[kind].personal?.[sort] ?? []).map(fact => [fact].flat());

const ownedBy = (kind, userId) => ({[RECORDS[kind].owner]: userId});

const anyFilled = columns => columns.map(column => ({[column]: {not: null}}));

/** Adds up, over a person's records, how many meet each of `filtersFor(kind)`. */
async function countOver(db, userId, kinds, filtersFor) {
  let total = 0;
  for (const kind of kinds.filter(each => filtersFor(each).length > 0)) {
    const filters = {...filtersFor(kind)};
    const counts = await db.countEach(kind, ownedBy(kind, userId), filters);
    total += Object.values(counts).reduce((sum, count) => sum + count);
  }
  return total;
}

/** How many facts of one sort, such as positions, a person's lasting records hold. */
export const countPersonal = (db, userId, sort) =>
  countOver(db, userId, SYNCED_KINDS, kind =>
    factsIn(kind, sort).map(anyFilled),
  );

export const countNotes = (db, userId) =>
  countOver(db, userId, kindsWith('notes'), kind =>
    Object.keys(RECORDS[kind].notes).map(column => ({[column]: {gt: ''}})),
  );

/**
 * Empties one sort of personal data in a person's lasting records, and answers with those that
 * changed. Each replaces its copy on every phone, however old it is.
 */
export async function clearPersonal(w, userId, sort) {
  const changed = [];
  for (const kind of SYNCED_KINDS) {
    const columns = factsIn(kind, sort).flat();
    if (columns.length === 0) continue;
    const where = anyFilled(columns).map(filled => ({
      ...filled,
      ...ownedBy(kind, userId),
    }));
    const emptied = Object.fromEntries(columns.map(column => [column, null]));
    changed.push(await w.updateWhere(kind, where, emptied));
  }
  return changed.flat();
}
