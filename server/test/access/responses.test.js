import assert from 'node:assert/strict';
import {test} from 'node:test';
import {SYNCED_KINDS} from '@punchwell/rules/records';
import {Validator} from '@seriousme/openapi-schema-validator';
import Ajv2020 from 'ajv/dist/2020.js';
import {fetchOpenApi} from '../../../dev/server/reference.js';
import {listRoutes} from '../../../dev/server/routeList.js';
import {buildWithStandIns} from '../../../dev/server/standIns.js';
import {createHttp} from '../../http/createHttp.js';
import {decimal} from '../../http/responses.js';
import {object} from '../../http/schemas.js';
import {createLog} from '../../log.js';
import {ON_SITE} from '../clock/support.js';
import {ok, useTestServer} from '../support/index.js';

const server = useTestServer();
const log = createLog('silent');
const response = {200: object({lat: decimal})};
const bareServer = () =>
  createHttp({settings: {}, clock: server.clock, log, isSecure: () => true});

test('a route that doesn’t say what it answers can’t be added', () => {
  assert.throws(
    () => bareServer().get('/new', async () => ({})),
    /GET \/new needs a schema.response/,
  );
});

test('a status that a route doesn’t list carries none of its answer', async () => {
  const app = bareServer().get('/new', {schema: {response}}, ({query}, reply) =>
    reply.code(Number(query.status)).send({lat: 1, secret: 'hidden'}),
  );
  assert.equal((await app.inject('/new?status=200')).body, '{"lat":1}');
  const {statusCode, body} = await app.inject('/new?status=201');
  assert.equal(statusCode, 500);
  assert.doesNotMatch(body, /hidden/);
});

test('a test server fails an answer whose null would go out as 0', async t => {
  const app = buildWithStandIns({log});
  t.after(() => app.close());
  const route = {config: {access: 'public'}, schema: {response}};
  app.get('/right', route, async () => ({lat: 0}));
  app.get('/wrong', route, async () => ({lat: null}));
  assert.equal((await app.inject('/right')).statusCode, 200);
  assert.equal((await app.inject('/wrong')).statusCode, 500);
});

test('a new column reaches no answer, sync or live event', async t => {
  for (const table of [...SYNCED_KINDS, 'auditLog', 'livePositions']) {
    await server.sql(`alter table "${table}" add secret text default 'hidden'`);
  }
  const {manager, employee} = await server.createTeam({
    employee: {faceCheck: false},
  });
  const socket = await manager.connect();
  t.after(socket.close);

  const entry = await ok(
    employee.post('/entries', {clientId: 'a', ...ON_SITE}),
  );
  const range = {from: entry.workDate, to: entry.workDate};
  const seen = [
    entry,
    await ok(employee.put('/live-position', ON_SITE)),
    await ok(manager.get('/entries', range)),
    await socket.waitFor('entry:changed'),
    await socket.waitFor('position:changed'),
  ];
  const lists = [
    '/me',
    '/org',
    '/people',
    '/sites',
    '/live-positions',
    '/sync',
  ];
  for (const path of [...lists, `/entries/${entry.id}`]) {
    seen.push(await ok(manager.get(path)));
  }
  assert.doesNotMatch(JSON.stringify(seen), /secret|hidden/);
});

test('a person’s reminder lead and language go only to themselves', async () => {
  const {manager} = await server.createTeam();
  const {users} = await ok(manager.get('/people'));
  const {changes} = await ok(manager.get('/sync'));
  assert.equal(users.length + changes.users.length, 4);
  for (const person of [...users, ...changes.users]) {
    const isOwn = person.id === manager.id;
    assert.equal('locale' in person, isOwn);
    assert.equal('reminderLeadMin' in person, isOwn);
  }
});

test('the API’s description is valid OpenAPI, and has every route', async () => {
  const description = await fetchOpenApi();
  assert.deepEqual(await new Validator().validate(description), {valid: true});
  for (const {name, method, url, access} of await listRoutes()) {
    const path = url.replace(/:(\w+)/g, '{$1}').replace('*', '{*}');
    const {security} = description.paths[path][method.toLowerCase()];
    assert.deepEqual(security, access === 'public' ? [] : undefined, name);
  }
});

test('its schemas are standard JSON Schema, which real answers fit', async () => {
  const {paths} = new Validator().resolveRefs({
    specification: await fetchOpenApi(),
  });
  // Strict mode throws at any keyword that the standard lacks.
  const ajv = new Ajv2020({validateFormats: false, strictTypes: false});
  ajv.removeKeyword('nullable');
  JSON.stringify(paths, (key, value) =>
    key === 'schema' ? void ajv.compile(value) : value,
  );

  const {employee} = await server.createTeam({employee: {faceCheck: false}});
  await ok(employee.post('/entries', {clientId: 'a', ...ON_SITE}));
  const {content} = paths['/sync'].get.responses[200];
  const answer = await ok(employee.get('/sync'));
  assert.equal(answer.changes.entries[0].clockOut, null);
  const fits = ajv.validate(content['application/json'].schema, answer);
  assert.ok(fits, ajv.errorsText());
});
