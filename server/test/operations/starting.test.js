import assert from 'node:assert/strict';
import {once} from 'node:events';
import {readFile, rm, writeFile} from 'node:fs/promises';
import http from 'node:http';
import https from 'node:https';
import {join} from 'node:path';
import {test} from 'node:test';
import pg from 'pg';
import {samplePhoto} from '../../../dev/face/samples.js';
import {eventually} from '../../../dev/world/eventually.js';
import {secureTest} from '../../http/https.js';
import {loadSettings} from '../../settings.js';
import {enrol} from '../clock/support.js';
import {ok, refused} from '../support/assertions.js';
import {createClient} from '../support/client.js';
import {VIA_PROXY, signUpTeam, useDeployment} from './deployment.js';

const MANUAL = new URL('../../../docs/deploying.md', import.meta.url);

const deployment = useDeployment();

function problemsWith(changes) {
  try {
    loadSettings({env: false, data: {...deployment.env, ...changes}});
    return [];
  } catch ({message}) {
    return message.match(/(?<=^ {2})\w+/gm);
  }
}

/** A WebSocket that opens, and then never answers. */
async function silentSocket(url) {
  const headers = {
    ...VIA_PROXY,
    connection: 'upgrade',
    upgrade: 'websocket',
    'sec-websocket-version': 13,
    'sec-websocket-key': Buffer.alloc(16).toString('base64'),
  };
  const path = '/socket.io/?EIO=4&transport=websocket';
  const [, socket] = await once(http.get(url + path, {headers}), 'upgrade');
  return socket.on('error', () => {});
}

test('each wrong setting is named', () => {
  assert.deepEqual(problemsWith({TRUST_PROXY: '10.0.0.0/8, ::1'}), []);
  const wrong = {
    SMTP_URL: undefined,
    PUBLIC_URL: 'http://clock.example.com',
    DATA_KEY: 'short',
    PORT: 'eighty',
    ALLOW_NEW_ORGS: 'nope',
    TLS_CERT_FILE: 'missing.pem',
    TRUST_PROXY: 'true',
  };
  assert.deepEqual(problemsWith(wrong), Object.keys(wrong));
  assert.deepEqual(problemsWith({TRUST_PROXY: '10.0.0.1/'}), ['TRUST_PROXY']);
});

test('the server reads .env, and won’t start without TLS or a proxy', async t => {
  const file = join(deployment.folder, '.env');
  await writeFile(file, 'DATA_KEY=half-a-secret\n');
  t.after(() => rm(file));
  const server = await deployment.run({TRUST_PROXY: '', DATA_KEY: undefined});
  assert.equal(await server.exited, 1);
  assert.match(server.output, /DATA_KEY must be 64 hex digits.*32`\.$/m);
  assert.match(server.output, /Set TLS_CERT_FILE and TLS_KEY_FILE, or TRUST/);
  assert.doesNotMatch(server.output, /half-a-secret/);
});

test('an empty server won’t start until it is told who may create the organisation', async () => {
  const server = await deployment.run({ALLOW_NEW_ORGS: undefined});
  assert.match(server.output, /^ {2}FIRST_MANAGER_EMAIL must be the address/m);
  assert.equal(await server.exited, 1);
});

test('with a certificate it migrates, serves TLS and nothing else', async () => {
  const tls = await deployment.makeCertificate();
  // While it is empty, it isn't held to this key.
  const server = await deployment.start({...tls, DATA_KEY: 'ef'.repeat(32)});

  const ca = await readFile(tls.TLS_CERT_FILE);
  const [response] = await once(
    https.get(`${server.url}/health`, {ca}),
    'response',
  );
  assert.equal(response.resume().statusCode, 200);
  assert.match(response.headers['strict-transport-security'], /max-age/);
  await assert.rejects(fetch(`${server.url.replace('https', 'http')}/health`));
  assert.deepEqual(await deployment.sql('select * from orgs'), []);
  assert.equal(await server.stop('SIGTERM'), 0);
});

test('it won’t start with another key, until the manual’s steps for a lost one are taken', async () => {
  const server = await deployment.start();
  const {addPerson} = await signUpTeam(deployment, server.url);
  await ok(enrol(await addPerson(), await samplePhoto('A1')));
  await server.stop('SIGTERM');

  const other = {DATA_KEY: 'cd'.repeat(32), ALLOW_NEW_ORGS: undefined};
  async function assertRefused() {
    const again = await deployment.run(other);
    assert.match(again.output, /DATA_KEY is not the key/);
    assert.equal(await again.exited, 1);
    assert.doesNotMatch(again.output, /^ +at /m);
  }
  // As an older version left it.
  await deployment.sql('truncate "dataKey"');
  await assertRefused();

  const manual = await readFile(MANUAL, 'utf8');
  const [, steps] = manual.match(/### A lost key.*?```sql(.*?)```/s);
  await deployment.sql(steps);
  await (await deployment.start()).stop('SIGTERM');
  // Now there is no face to try.
  await assertRefused();
});

test('only the trusted proxy can vouch for TLS', () => {
  const isSecure = secureTest({TRUST_PROXY: '10.0.0.0/24'});
  const from = (remoteAddress, protocol) =>
    isSecure({
      socket: {remoteAddress},
      headers: {'x-forwarded-proto': protocol},
    });
  assert.equal(from('::ffff:10.0.0.7', 'https'), true);
  assert.equal(from('10.0.1.7', 'https'), false);
  assert.equal(from('10.0.0.7', 'https, http'), false);
  assert.equal(from(undefined, 'https'), false);
});

test('behind a proxy', async t => {
  const server = await deployment.start();
  const {manager, site} = await signUpTeam(deployment, server.url);

  await t.test('mail goes out by SMTP, with the code in its subject', () => {
    const {raw} = deployment.smtp.received.find(({to}) => to === manager.email);
    assert.match(raw, /^From: Punchwell <clock@example\.com>/m);
    assert.match(raw, /^Subject: \d{6} is your Punchwell code/m);
    assert.match(raw, /text\/plain.*text\/html/s);
  });

  await t.test('plain HTTP is refused, on sockets too', async () => {
    const plain = createClient(server.url, manager.token);
    await refused(plain.get('/me'), 'https_required');
    await assert.rejects(plain.connect());
    await ok(plain.get('/health'));
  });

  await t.test('shutting down finishes the request in progress', async () => {
    const live = await manager.connect();
    const suspendedPhone = await silentSocket(server.url);
    t.after(() => suspendedPhone.destroy());
    const blocker = new pg.Client(deployment.env.DATABASE_URL);
    await blocker.connect();
    await blocker.query('begin; select from orgs for update');
    const renaming = manager.patch(`/sites/${site.id}`, {name: 'Depot'});
    await eventually(async () => {
      const waiting = await deployment.sql(
        `select from pg_stat_activity
         where datname = current_database() and wait_event_type = 'Lock'`,
      );
      assert.equal(waiting.length, 1);
    });

    const dropped = once(live.socket, 'disconnect');
    const stopping = server.stop('SIGTERM');
    const [reason] = await dropped;
    await blocker.end();
    assert.equal(reason, 'transport close', 'after which a phone reconnects');
    assert.equal((await ok(renaming)).name, 'Depot');
    assert.equal(await stopping, 0);
  });
});
