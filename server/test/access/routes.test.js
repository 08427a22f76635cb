import assert from 'node:assert/strict';
import {readdir} from 'node:fs/promises';
import {test} from 'node:test';
import {listRoutes} from '../../../dev/server/routeList.js';
import {ok, refused, useTestServer} from '../support/index.js';

// Each file in cases/ maps routes to `{arrange, own}` or `{public: true}`. `arrange(team, server)`
// gives a valid request, `{path, body, as}`. `own` marks one that names none of the team's records,
// so that an outsider may get an answer, as long as it is about themselves.

const FOLDER = new URL('cases/', import.meta.url);
const CASES = {};
for (const file of await readdir(FOLDER)) {
  Object.assign(CASES, (await import(new URL(file, FOLDER))).default);
}
const ROUTES = await listRoutes();

const server = useTestServer();

test('every route has an access case, and only the intended ones are public', () => {
  const hasCase = ({name, access}) =>
    name in CASES && Boolean(CASES[name].public) === (access === 'public');
  const namesOf = routes => routes.map(({name}) => name);
  assert.deepEqual(namesOf(ROUTES.filter(route => !hasCase(route))), []);

  const isStale = name => !namesOf(ROUTES).includes(name);
  assert.deepEqual(Object.keys(CASES).filter(isStale), []);
});

let ownedRowsSql;

/** One query for an organisation's rows in every table, found from the catalogue. */
async function buildOwnedRowsSql() {
  const columns = await server.sql(
    `select table_name, min(column_name::text) as owner from information_schema.columns
     where table_schema = 'public' and column_name in ('orgId', 'userId') group by 1`,
  );
  const ids = {orgId: '$1', userId: 'select id from users where "orgId" = $1'};
  return [
    'select to_jsonb(t) as row from orgs t where id = $1',
    ...columns.map(
      ({table_name: table, owner}) =>
        `select to_jsonb(t) from "${table}" t where "${owner}" in (${ids[owner]})`,
    ),
  ].join(' union all ');
}

async function rowsOf(org) {
  ownedRowsSql ??= await buildOwnedRowsSql();
  const found = await server.sql(`${ownedRowsSql} order by 1`, [org.id]);
  return found.map(({row}) => row);
}

async function assertKeptOut(send, protectedRows, own) {
  const before = await protectedRows();
  const {status, body} = await send();
  assert.ok(own ? status < 500 : status === 404, `${status} ${body.code}`);
  const answer = JSON.stringify(body);
  assert.deepEqual(
    before.filter(({id}) => id && answer.includes(id)),
    [],
  );
  assert.deepEqual(await protectedRows(), before);
}

for (const {name, method, url, access} of ROUTES) {
  if (access === 'public' || !CASES[name]) continue;

  test(`${name} keeps out the wrong role and the wrong organisation`, async () => {
    const {arrange, own} = CASES[name];
    const team = await server.createTeam();
    const usual = access !== 'user' ? team.manager : team.employee;
    const {
      path = url,
      body,
      as = usual,
    } = (await arrange?.(team, server)) ?? {};
    const send = client =>
      client[method.toLowerCase()](
        path,
        typeof body === 'function' ? body() : body,
      );

    await refused(send(server.anonymous), 'signed_out');
    if (access !== 'user') {
      await refused(send(team.employee), 'managers_only');
    } else {
      const coworker = await team.addPerson({name: 'Co-worker'});
      const isEmployees = row =>
        [row.id, row.userId].includes(team.employee.id);
      const rows = async () => (await rowsOf(team.org)).filter(isEmployees);
      await assertKeptOut(() => send(coworker), rows, own);
    }

    const {manager: outsider} = await server.createTeam();
    await assertKeptOut(
      () => send(outsider),
      () => rowsOf(team.org),
      own,
    );
    await ok(send(as));
  });
}
