import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {after, before} from 'node:test';
import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';
import {createTestDatabase, query} from '../../../dev/server/database.js';
import {createBuilders} from '../../../dev/world/builders.js';
import {waitForCode} from '../../../dev/world/mailbox.js';
import {newEmail} from '../support/builders.js';
import {createClient} from '../support/client.js';
import {startSmtp} from './smtp.js';

const MAIN = fileURLToPath(new URL('../../main.js', import.meta.url));

export const VIA_PROXY = {'x-forwarded-proto': 'https'};

const SELF_SIGN =
  'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -keyout key.pem -out cert.pem -subj /CN=test -addext subjectAltName=IP:127.0.0.1,DNS:localhost';

function launch(cwd, env, nodeOptions) {
  const child = spawn(process.execPath, [...nodeOptions, MAIN], {cwd, env});
  const server = {
    pid: child.pid,
    output: '',
    exited: once(child, 'close').then(([code]) => code),
    stop(signal) {
      child.kill(signal);
      return server.exited;
    },
  };
  const listening = new Promise(resolve => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', chunk => {
        server.output += chunk;
        server.url ??= server.output.match(/listening at ([^"]+)"/)?.[1];
        if (server.url) resolve();
      });
    }
  });
  return Object.assign(server, {
    settled: Promise.race([listening, server.exited]),
  });
}

/** What an operator provides (a database, SMTP and a folder), to run the production entry on. */
export async function createDeployment({nodeOptions = []} = {}) {
  const launched = [];
  const database = await createTestDatabase();
  const folder = await mkdtemp(join(tmpdir(), 'punchwell-'));
  const smtp = await startSmtp();
  const env = {
    DATABASE_URL: database.url,
    SMTP_URL: smtp.url,
    MAIL_FROM: 'Punchwell <clock@example.com>',
    PUBLIC_URL: 'https://clock.example.com',
    DATA_KEY: 'ab'.repeat(32),
    FILES_DIR: join(folder, 'files'),
    HOST: '127.0.0.1',
    PORT: 0,
    TRUST_PROXY: '127.0.0.1',
    ALLOW_NEW_ORGS: true,
    FACE_PROCESSES: 1,
    DATABASE_CONNECTIONS: 4,
  };

  /** Resolves once the process listens, at `url`, or has given up. */
  async function run(settings) {
    const server = launch(folder, {...env, ...settings}, nodeOptions);
    launched.push(server);
    await server.settled;
    return server;
  }

  return {
    folder,
    smtp,
    env,
    run,
    sql: (sql, values) => query(database.url, sql, values),

    /** Signs a certificate for loopback, and gives the settings that serve TLS with it. */
    async makeCertificate() {
      await promisify(execFile)('openssl', SELF_SIGN.split(' '), {cwd: folder});
      return {
        TRUST_PROXY: undefined,
        TLS_CERT_FILE: join(folder, 'cert.pem'),
        TLS_KEY_FILE: join(folder, 'key.pem'),
      };
    },

    async start(settings) {
      const server = await run(settings);
      if (!server.url) throw new Error(server.output);
      return server;
    },

    async close() {
      await Promise.all(launched.map(server => server.stop('SIGKILL')));
      await smtp.stop();
      await rm(folder, {recursive: true});
      await database.drop();
    },
  };
}

/** One deployment for all the tests of a file. The object is filled in before the first. */
export function useDeployment() {
  const deployment = {};
  before(async () => Object.assign(deployment, await createDeployment()));
  after(() => deployment.close?.());
  return deployment;
}

/** An organisation made through the API and the mailbox, as its people would. */
export async function signUpTeam({smtp}, url) {
  const builders = createBuilders({
    url,
    headers: VIA_PROXY,
    codeFor: email => waitForCode(smtp.received, email),
  });
  const client = token => createClient(url, token, VIA_PROXY);
  const withClient = person => ({...person, ...client(person.token)});

  const manager = await builders.createOrg({
    managerName: 'Maya Okafor',
    email: newEmail(),
    timeZone: 'UTC',
  });
  const place = {name: 'Main Street', lat: 40, lng: -75};
  const site = await builders.addSite(manager, place);
  const hired = {name: 'Sam Rivera', siteIds: [site.id], enrolled: false};
  const addPerson = fields =>
    builders
      .addPerson(manager, {...hired, email: newEmail(), ...fields})
      .then(withClient);

  return {anonymous: client(), manager: withClient(manager), site, addPerson};
}
