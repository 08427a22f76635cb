/**
 * What tells one address's accounts apart, in the order of their organisations' names. It is only
 * for someone who has proved that address: no employer may learn of another.
 */
export async function describeEmployers(db, users) {
  const orgs = await db.list('orgs', {id: users.map(({orgId}) => orgId)});
  const names = new Map(orgs.map(({id, name}) => [id, name]));
  return users
    .toSorted((a, b) => a.createdAt.localeCompare(b.createdAt))
    .map(({id, orgId, name}) => ({
      orgId,
      name: names.get(orgId),
      userId: id,
      userName: name,
    }))
    .sort((a, b) => a.name.localeCompare(b.name));
}
