// An employee can't list people, so their records carry the names of the managers in them.

/** The rows, each with the name of the person in its `idField` as `nameField`, or null. */
export async function withNames(db, rows, idField, nameField) {
  const id = [...new Set(rows.map(row => row[idField]))].filter(Boolean);
  const columns = ['id', 'name'];
  const people = id.length > 0 ? await db.list('users', {id}, {columns}) : [];
  const names = new Map(people.map(person => [person.id, person.name]));
  return rows.map(row => ({
    ...row,
    [nameField]: names.get(row[idField]) ?? null,
  }));
}

/** Corrections or sick days with their `decidedByName`. */
export const withDeciders = (db, requests) =>
  withNames(db, requests, 'decidedBy', 'decidedByName');

/** Phones hold a manager's name with each request that they decided, until it comes again. */
export async function resendDecisions({tx, orgId, revision}, decidedBy) {
  for (const table of ['corrections', 'sickDays']) {
    await tx.update(table, {orgId, decidedBy}, {revision});
  }
}
