import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {cp} from 'node:fs/promises';
import {test} from 'node:test';
import {DAY_MS} from '@punchwell/rules/calendar';
import {
  createTestDatabase,
  dropDatabase,
  query,
} from '../../../dev/server/database.js';
import {createTestClock} from '../../../dev/server/testClock.js';
import {enrol} from '../clock/support.js';
import {ok, refused, startTestServer} from '../support/index.js';
import {findTraces, readServer} from './residue.js';
import {createFullLife, erase, temporaryFolder} from './support.js';

/** Runs `before`, backs up, runs `after`, and puts the backup back. Gives a way to start on it. */
async function restoreAround(t, {before, after}) {
  const clock = createTestClock();
  const [FILES_DIR, savedFiles] = [temporaryFolder(), temporaryFolder()];
  const live = await createTestDatabase();
  const name = new URL(live.url).pathname.slice(1);
  const backupUrl = live.url.replace(name, `${name}_backup`);
  const servers = [];
  t.after(async () => {
    for (const server of servers) await server.close();
    await Promise.all([live.drop(), dropDatabase(backupUrl)]);
  });
  async function startOn(databaseUrl) {
    const settings = {FILES_DIR};
    const server = await startTestServer({databaseUrl, settings, clock});
    servers.push(server);
    await server.ctx.jobs.idle();
    return server;
  }

  const made = await before(await startOn(live.url));
  await servers.pop().close();
  await query(live.url, `create database ${name}_backup template ${name}`);
  await cp(FILES_DIR, savedFiles, {recursive: true});

  await after(await startOn(live.url), made);
  await servers.pop().close();
  await cp(savedFiles, FILES_DIR, {recursive: true});
  clock.advance(DAY_MS);
  return {made, start: () => startOn(backupUrl)};
}

test('after a restore, whatever was erased in any scope is erased again before anyone is served', async t => {
  let deletedAt;
  const {made, start} = await restoreAround(t, {
    before: async server => ({
      face: await createFullLife(server),
      location: await createFullLife(server),
      account: await createFullLife(server),
    }),
    async after(server, lives) {
      const boss = server.client(lives.account.manager.token);
      const fields = {name: 'Newer', email: 'newer@example.com', siteIds: []};
      const newer = await server.signIn(await ok(boss.post('/people', fields)));
      await ok(newer.delete('/me'));
      deletedAt = server.clock.now();
      for (const [scope, {employee}] of Object.entries(lives)) {
        await ok(erase(server.client(employee.token), scope));
      }
    },
  });

  const [server, second] = await Promise.all([start(), start()]);
  const places = await readServer(server.ctx);
  for (const [scope, {traces, manager}] of Object.entries(made)) {
    assert.deepEqual(findTraces(places, traces[scope]), {});
    const register = server.client(manager.token).get('/deletion-requests');
    const {requests} = await ok(register);
    assert.deepEqual(
      requests.map(line => [line.scope, line.status, line.requestedAt]),
      [[scope, 'completed', deletedAt]],
    );
  }
  assert.ok(findTraces(places, made.location.traces.face).reference);
  assert.deepEqual([...server.mail, ...second.mail], []);

  const {employee, open} = made.account;
  await refused(server.client(employee.token).get('/me'), 'account_deleted');
  const {name} = await server.store.get('users', {id: employee.id});
  const {clockOut} = await server.store.get('entries', {id: open.id});
  assert.deepEqual([name, clockOut], ['Former employee 2', deletedAt]);

  const {token} = made.face.employee;
  await ok(enrol(server.client(token), {tag: 'since'}));
  const photo = await ok((await start()).client(token).get('/me/face'));
  assert.match(String(photo), /since/);
});

test('a restore brings back neither a deleted organisation nor a manager who had handed over', async t => {
  const {made, start} = await restoreAround(t, {
    before: async server => ({
      closing: await createFullLife(server),
      handedOver: await server.createTeam(),
    }),
    async after(server, {closing, handedOver}) {
      const {manager, employee} = handedOver;
      const boss = server.client(manager.token);
      await ok(boss.patch(`/people/${employee.id}`, {role: 'manager'}));
      const leavers = [closing.employee, closing.coworker, closing.manager];
      for (const {token} of [manager, ...leavers]) {
        await ok(server.client(token).delete('/me'));
      }
    },
  });

  const [server] = await Promise.all([start(), start()]);
  const {org, traces} = made.closing;
  assert.deepEqual(
    findTraces(await readServer(server.ctx), {...traces.account, id: org.id}),
    {id: ['erasures/']},
  );
  const heir = server.client(made.handedOver.employee.token);
  assert.equal((await ok(heir.get('/me'))).role, 'manager');

  await server.files.write(`erasures/${randomUUID()}`, '{"id":');
  await assert.rejects(start(), /in FILES_DIR is damaged/);
});
