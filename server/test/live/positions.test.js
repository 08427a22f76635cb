import assert from 'node:assert/strict';
import {test} from 'node:test';
import {MINUTE_MS} from '@punchwell/rules/calendar';
import {AWAY, ON_SITE, at, punch} from '../clock/support.js';
import {eventually, ok, refused, useTestServer} from '../support/index.js';
import {atWork, isGone, share} from './support.js';

const server = useTestServer();

test('only the latest position is kept, and it takes no revision', async () => {
  const {org, employee, stored, listed} = await atWork(server);
  const before = await server.store.get('orgs', {id: org.id});
  await ok(share(employee));
  server.clock.advance(MINUTE_MS);
  const position = await ok(share(employee, AWAY));

  assert.deepEqual(position, {
    ...AWAY,
    mocked: false,
    userId: employee.id,
    orgId: org.id,
    updatedAt: at('09:01'),
  });
  assert.deepEqual(await listed(), [position]);
  assert.equal((await stored()).length, 1);
  assert.deepEqual(await server.store.get('orgs', {id: org.id}), before);
});

test('a position is taken on a break, and refused off the clock', async () => {
  const {manager, employee, entry, stored} = await atWork(server);
  await refused(share(manager), 'not_clocked_in');
  await ok(punch(employee, 'start', {entry: entry.id}));
  await ok(share(employee));
  await ok(punch(employee, 'end', {entry: entry.id}));
  assert.equal((await stored()).length, 1);

  await ok(punch(employee, 'out', {entry: entry.id}));
  assert.equal((await share(employee)).status, 409);
  assert.deepEqual(await stored(), []);
});

test('a position that is not on the globe is refused', async () => {
  const {employee, stored} = await atWork(server);
  for (const wrong of [{lat: 91}, {lng: 'west'}, {accuracyM: -1}]) {
    const {status, body} = await share(employee, wrong);
    assert.deepEqual(
      [status, body.details.field],
      [422, ...Object.keys(wrong)],
    );
  }
  assert.deepEqual(await stored(), []);
});

test('managers hear of a position, and co-workers and strangers never do', async () => {
  const {manager, employee, addPerson} = await atWork(server);
  const others = [await addPerson(), (await server.createTeam()).manager];
  const [dashboard, ...phones] = await Promise.all(
    [manager, ...others].map(person => person.connect()),
  );

  const position = await ok(share(employee));
  await ok(employee.delete('/live-position'));
  await dashboard.waitFor('position:changed', isGone);
  assert.deepEqual(dashboard.received('position:changed'), [
    {userId: employee.id, position},
    {userId: employee.id, position: null},
  ]);

  others.forEach(({orgId}) => server.ctx.events.emitToAll(orgId, 'last'));
  for (const phone of phones) {
    await phone.waitFor('last');
    assert.deepEqual(phone.received('position:changed'), []);
  }
});

const ENDINGS = {
  'a clock-out': ({employee, entry}) =>
    ok(punch(employee, 'out', {entry: entry.id})),
  'a queued clock-out': ({deliver, entry}) =>
    deliver('out', '09:01', {entry: entry.id}),
  'a manager closing the entry': ({edit, entry}) =>
    edit(entry, {clockOut: at('09:01')}),
  'a manager voiding the entry': ({edit, entry}) =>
    edit(entry, {standing: 'void'}),
  deactivation: ({manager, employee}) =>
    ok(manager.patch(`/people/${employee.id}`, {active: false})),
  'signing out': ({employee}) => ok(employee.post('/auth/sign-out')),
  'a dropped socket': (crew, phone) => phone.socket.io.engine.close(),
};

for (const [name, end] of Object.entries(ENDINGS)) {
  test(`${name} takes the position off the map`, async () => {
    const crew = await atWork(server);
    const dashboard = await crew.manager.connect();
    const phone = await crew.employee.connect();
    await ok(share(crew.employee));
    server.clock.advance(MINUTE_MS);

    await end(crew, phone);
    await dashboard.waitFor('position:changed', isGone);
    assert.deepEqual(await crew.stored(), []);
  });
}

test('a position lasts 2.5 minutes', async () => {
  const {manager, employee, stored, listed} = await atWork(server);
  const sweep = () => server.ctx.jobs.run('remove stale positions');
  const dashboard = await manager.connect();
  await ok(share(employee));

  server.clock.advance(2.5 * MINUTE_MS - 1);
  await sweep();
  assert.equal((await listed()).length, 1);

  server.clock.advance(1);
  assert.deepEqual(await listed(), []);
  await sweep();
  await dashboard.waitFor('position:changed', isGone);
  assert.deepEqual(await stored(), []);
});

test('closing the app on a second phone leaves the first one’s position', async () => {
  const {employee, listed} = await atWork(server);
  const dropped = [];
  server.ctx.events.onSocketDrop(({userId}) => dropped.push(userId));
  const tablet = await (await server.signIn(employee)).connect();
  await ok(share(employee));

  tablet.close();
  await eventually(() => assert.ok(dropped.includes(employee.id)));
  await server.ctx.jobs.idle();
  assert.equal((await listed())[0].lat, ON_SITE.lat);
});
