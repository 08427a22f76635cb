import {paidBy} from './closings.js';

// Paid lines never change, so those of someone whom a restore has lost keep the old account's id.
// The account under which that person is added again is its heir.

/** Each line under the account that now stands for its person, or under null if none does. */
async function withPresentOwners(db, orgId, lines) {
  const people = await db.list('users', {orgId}, {columns: ['id']});
  const present = new Set(people.map(({id}) => id));
  const lost = lines.filter(({userId}) => !present.has(userId));
  if (lost.length === 0) return lines;

  const lostPeople = await db.list('lostPeople', {orgId});
  const heirs = new Map(lostPeople.map(({id, heirId}) => [id, heirId]));
  const returned = await db.list(
    'entries',
    {orgId, id: lost.map(({sourceId}) => sourceId)},
    {columns: ['id', 'userId']},
  );
  const owners = new Map(returned.map(({id, userId}) => [id, userId]));
  const ownerOf = ({userId, sourceId}) =>
    present.has(userId)
      ? userId
      : (owners.get(sourceId) ?? heirs.get(userId) ?? null);
  return lines.map(line => ({...line, userId: ownerOf(line)}));
}

/**
 * Paid lines, less those of people whom a restore has lost. Once such a person has an heir, or their
 * entries have returned from a phone, what was paid is the new account's.
 */
export const ofPresentPeople = async (db, orgId, lines) =>
  (await withPresentOwners(db, orgId, lines)).filter(({userId}) => userId);

/** What has been paid to the lost people who meet `where`. */
export async function paidToLost(db, orgId, where) {
  const lost = await db.list('lostPeople', {orgId, ...where});
  if (lost.length === 0) return [];
  return db.list('payLines', {
    userId: lost.map(({id}) => id),
    ...paidBy(orgId),
  });
}

/** What has been paid to lost people and counts for no present account. */
export async function paidToNobody(db, orgId) {
  const paid = await paidToLost(db, orgId, {heirId: null});
  if (paid.length === 0) return [];
  const lines = await withPresentOwners(db, orgId, paid);
  return lines.filter(({userId}) => !userId);
}

/** Notes which of the people on some paid lines the database lacks, and answers how many. */
export async function noteLostPeople({tx, orgId, now}, lines) {
  const ids = new Set(lines.map(({userId}) => userId));
  for (const table of ['users', 'lostPeople']) {
    const known = await tx.list(table, {orgId}, {columns: ['id']});
    for (const {id} of known) ids.delete(id);
  }
  for (const id of ids) {
    await tx.insert('lostPeople', {id, orgId, lostAt: now, heirId: null});
  }
  return ids.size;
}
