import assert from 'node:assert/strict';
import {test} from 'node:test';
import {listRoutes} from '../../../dev/server/routeList.js';
import {addTablet, createKioskCrew, issuePin} from '../kiosks/support.js';
import {ok, refused, useTestServer} from '../support/index.js';
import {VISITOR_ROUTES, useOwnedRows} from './support.js';

// Every route is found by itself, so a new one is closed to kiosks until it is named here.

const ROUTES = (await listRoutes()).filter(({access}) => access !== 'public');
const server = useTestServer();
const rowsOf = useOwnedRows(server);

const isForTablets = ({access}) => access === 'kiosk';
const allBut = names => ROUTES.filter(({name}) => !names.includes(name));

/** Each of the routes refuses `client`, and nothing in the organisation changes. */
async function assertShutOut({org, noor}, client, routes, code) {
  const before = await rowsOf(org);
  for (const {name, method, url} of routes) {
    const call = client[method.toLowerCase()](url.replace(/:\w+/g, noor.id));
    await refused(call, code).catch(cause => {
      throw new Error(`${name}: ${cause.message}`, {cause});
    });
  }
  assert.deepEqual(await rowsOf(org), before);
}

const assertNoSocket = client => assert.rejects(client.connect(), /signed_out/);

test('a kiosk’s token opens only the tablet’s routes, and only a kiosk’s opens those', async () => {
  const crew = await createKioskCrew(server);
  const {tablet, manager} = crew;
  const others = ROUTES.filter(route => !isForTablets(route));
  await assertShutOut(crew, tablet, others, 'not_for_kiosks');
  await assertNoSocket(tablet);

  const own = ROUTES.filter(isForTablets);
  await assertShutOut(crew, manager, own, 'kiosks_only');
  await assertShutOut(crew, server.anonymous, own, 'signed_out');
  await assertShutOut(crew, server.client('kiosk.x'), ROUTES, 'kiosk_unknown');
});

test('an ended kiosk’s token opens no route but for its queue, and nor does its last visit', async () => {
  const crew = await createKioskCrew(server);
  const {tablet, manager, noor} = crew;
  const visit = await tablet.visit(noor);
  await ok(manager.delete(`/kiosks/${tablet.id}`));
  const routes = allBut(['POST /kiosk/punches']);
  await assertShutOut(crew, tablet, routes, 'kiosk_ended');
  await assertShutOut(crew, visit, ROUTES, 'visit_ended');
  await assertNoSocket(tablet);
});

test('a visit opens only its few routes: fewer with a one-time PIN, or after leaving', async () => {
  const crew = await createKioskCrew(server);
  const {tablet, manager, noor} = crew;
  const shutOut = (visit, names) =>
    assertShutOut(crew, visit, allBut(names), 'not_for_kiosks');
  const visit = await tablet.visit(noor);
  await shutOut(visit, VISITOR_ROUTES);
  await assertNoSocket(visit);

  await ok(manager.patch(`/people/${noor.id}`, {active: false}));
  await shutOut(visit, VISITOR_ROUTES.slice(0, 7));

  const {employee} = crew;
  const first = await tablet.visit(employee, await issuePin(manager, employee));
  await shutOut(first, VISITOR_ROUTES.slice(0, 3));
});

test('a kiosk can neither see nor act for anyone in another organisation', async () => {
  const crew = await createKioskCrew(server);
  const {org, noor} = crew;
  const {receipt} = await ok(crew.tablet.punch(noor, 'clock_in', {face: {}}));
  const [{clientId}] = await server.store.list('punches', {userId: noor.id});
  await ok(
    (await crew.tablet.visit(noor)).post('/deletion-requests', {
      scope: 'location',
    }),
  );
  const foreign = await addTablet(server, await server.createTeam());
  const before = await rowsOf(org);

  assert.equal(await foreign.rowOf(noor), undefined);
  for (const queued of [false, true]) {
    const fields = {queued, clientId, face: {}, pin: '482913'};
    await refused(foreign.punch(noor, 'clock_in', fields), 'not_at_kiosk');
  }
  const visit = who => foreign.post('/kiosk/visits', {...who, pin: '482913'});
  await refused(visit({userId: noor.id}), 'not_at_kiosk');
  await refused(visit({name: noor.name}), 'name_or_pin_wrong');
  await refused(foreign.post('/kiosk/punches/recover', receipt), 'not_found');
  assert.deepEqual(
    [
      await ok(foreign.post('/kiosk/punches/missing', {clientIds: [clientId]})),
      await ok(foreign.put('/kiosk/status', {unsent: 0, userIds: [noor.id]})),
    ],
    [{missing: [clientId]}, {erased: []}],
  );
  assert.deepEqual(await rowsOf(org), before);
});
