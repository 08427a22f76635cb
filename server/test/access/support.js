import {after} from 'node:test';
import pg from 'pg';

/** Values for a person's private fields, which nobody else's records or ids contain. */
export function privateValuesOf({id}) {
  const digits = `${parseInt(id.slice(0, 8), 16)}7`;
  return {
    position: Number(`40.${digits}`),
    faceScore: Number(`0.9${digits}`),
    leaveNote: `Migraine ${digits}`,
  };
}

/** What a PIN opens at a kiosk. A one-time PIN opens the first three, and a leaver's the first seven. */
export const VISITOR_ROUTES = [
  'GET /me',
  'PATCH /me',
  'PUT /me/pin',
  'GET /me/data',
  'POST /me/data-code',
  'POST /deletion-requests',
  'DELETE /me',
  'PUT /me/face',
  'PUT /me/face/consent',
  'GET /sync',
  'GET /org',
  'GET /entries',
  'GET /entries/:id',
  'GET /shifts',
  'GET /corrections',
  'POST /corrections',
  'POST /corrections/:id/withdraw',
  'GET /leave',
  'POST /leave',
  'POST /leave/:id/withdraw',
  'POST /pay-periods/:from/confirm',
];

/** One query for an organisation's rows in every table, found from the catalogue. */
async function ownedRowsQuery(pool) {
  const {rows: columns} = await pool.query(
    `select table_name, min(column_name::text) as owner from information_schema.columns
     where table_schema = 'public' and table_name <> 'revisions'
       and column_name in ('orgId', 'userId') group by 1`,
  );
  const ids = {orgId: '$1', userId: 'select id from users where "orgId" = $1'};
  const selects = [
    'select to_jsonb(t) as row from orgs t where id = $1',
    ...columns.map(
      ({table_name: table, owner}) =>
        `select to_jsonb(t) from "${table}" t where "${owner}" in (${ids[owner]})`,
    ),
  ];
  // Even a refused request notes when its session was seen, and may use up a revision's number.
  const text = `select owned.row - 'seenAt' - 'seenBefore' - 'lastRevision' as row
    from (${selects.join(' union all ')}) as owned order by 1`;
  return {name: 'owned', text};
}

/** Gives a test file `rowsOf(org)`: everything that is stored for an organisation. */
export function useOwnedRows(server) {
  let pool;
  let query;
  after(() => pool?.end());
  return async org => {
    const options = {connectionString: server.databaseUrl, max: 1};
    pool ??= new pg.Pool(options).on('error', () => {});
    query ??= ownedRowsQuery(pool);
    const {rows} = await pool.query({...(await query), values: [org.id]});
    return rows.map(({row}) => row);
  };
}
