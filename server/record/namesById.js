/** A Map from the id of each of an organisation's sites or jobs to its name. */
export async function namesById(db, table, orgId) {
  const rows = await db.list(table, {orgId}, {columns: ['id', 'name']});
  return new Map(rows.map(({id, name}) => [id, name]));
}
