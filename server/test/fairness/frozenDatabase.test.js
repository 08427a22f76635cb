import assert from 'node:assert/strict';
import {once} from 'node:events';
import {connect, createServer} from 'node:net';
import {describe, test} from 'node:test';
import {createTestDatabase, query} from '../../../dev/server/database.js';
import {eventually} from '../../../dev/world/eventually.js';
import {punch} from '../clock/support.js';
import {ok, refused, startTestServer} from '../support/index.js';

/** A way to the test database that can fall silent, with every connection left open. */
async function startLink(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = {host: url.hostname, port: url.port || 5432};
  const link = {isFrozen: false};
  const listener = createServer(near => {
    const far = connect(target);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      from.on('data', bytes => link.isFrozen || to.write(bytes));
      from.on('error', () => {}).on('close', () => to.destroy());
    }
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${listener.address().port}`;
  return Object.assign(link, {url: url.href, close: () => listener.close()});
}

async function setUp(t) {
  const database = await createTestDatabase();
  const link = await startLink(database.url);
  const server = await startTestServer({databaseUrl: link.url});
  t.after(() => server.close().then(link.close).then(database.drop));
  const team = await server.createTeam({employee: {faceCheck: false}});
  return {...team, server, link, sql: text => query(database.url, text)};
}

describe('the database', {concurrency: true}, () => {
  test('freezes: everyone is told so, no write is half made, and the server recovers', async t => {
    const {server, link, org, site, employee} = await setUp(t);
    const writing = server.ctx.write(org.id, async w => {
      await w.update('sites', site.id, {name: 'Half made'});
      link.isFrozen = true;
      await w.update('sites', site.id, {radiusM: 999});
    });
    await eventually(() => assert.ok(link.isFrozen));

    const clockIn = () => punch(employee, 'in', {clientId: 'one tap'});
    const calls = [
      server.anonymous.get('/health'),
      ...Array.from({length: 30}, clockIn),
    ];
    await Promise.all([
      assert.rejects(writing, {code: 'not_ready'}),
      ...calls.map(call => refused(call, 'not_ready')),
    ]);
    await refused(clockIn(), 'not_ready');

    link.isFrozen = false;
    await eventually(() => ok(clockIn()), {timeoutMs: 30_000});
    await ok(server.anonymous.get('/health'));
    assert.deepEqual(await server.store.list('sites', {}), [site]);
    assert.equal(await server.store.count('entries', {}), 1);
  });

  test('takes long over one query: it is left to finish, and the server stays healthy', async t => {
    const {server, employee, sql} = await setUp(t);
    await sql(`
      create function dawdle() returns trigger language plpgsql
        as 'begin perform pg_sleep(6); return new; end';
      create trigger dawdle before insert on entries for each row execute function dawdle()`);
    const punching = ok(punch(employee, 'in'));
    await ok(server.anonymous.get('/health'));
    await punching;
  });
});
