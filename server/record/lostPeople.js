/**
 * Paid lines, less those of people whom a restore has lost. Once such a person is added again and
 * their entries return, what was paid for those entries is the new account's.
 */
export async function ofPresentPeople(db, orgId, lines) {
  const people = await db.list('users', {orgId}, {columns: ['id']});
  const present = new Set(people.map(({id}) => id));
  const lost = lines.filter(({userId}) => !present.has(userId));
  if (lost.length === 0) return lines;

  const returned = await db.list(
    'entries',
    {orgId, id: lost.map(({sourceId}) => sourceId)},
    {columns: ['id', 'userId']},
  );
  const owners = new Map(returned.map(({id, userId}) => [id, userId]));
  return lines
    .map(line => ({...line, userId: owners.get(line.sourceId) ?? line.userId}))
    .filter(({userId}) => present.has(userId));
}
