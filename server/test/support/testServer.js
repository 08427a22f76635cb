import {after, before} from 'node:test';
import {Refusal} from '@punchwell/rules/refusal';
import {createTestDatabase, query} from '../../../dev/server/database.js';
import {startPostgresServer} from '../../../dev/server/postgresServer.js';
import {waitForCode, waitForMail} from '../../../dev/world/mailbox.js';
import {createLog} from '../../log.js';
import {createBuilders} from './builders.js';
import {createClient} from './client.js';

// No organisation's zone, so that a date which is worked out in the server's own comes out wrong.
process.env.TZ = 'Asia/Tokyo';

/**
 * A listening server on a throw-away database, or on `databaseUrl`. Takes any part
 * or setting that `startPostgresServer` does.
 */
export async function startTestServer({databaseUrl, settings, ...parts} = {}) {
  const database = databaseUrl
    ? {url: databaseUrl, async drop() {}}
    : await createTestDatabase({mayHaveTables: true});
  const logs = [];
  const started = await startPostgresServer({
    databaseUrl: database.url,
    settings: {DATABASE_CONNECTIONS: 5, ...settings},
    log: createLog('info', {write: line => logs.push(line)}),
    onError: showFault,
    ...parts,
  }).catch(async error => {
    await database.drop();
    throw error;
  });

  const {store, clock, files, mailer} = started.ctx;
  const server = {
    ...started,
    store,
    clock,
    files,
    mailer,
    logs,
    databaseUrl: database.url,
    sql: (sql, values) => query(database.url, sql, values),
    client: (token, headers) => createClient(started.url, token, headers),
    anonymous: createClient(started.url),
    mailTo: (email, subject) => waitForMail(started.mail, email, subject),
    codeFor: email => waitForCode(started.mail, email),
    close: () => started.close().finally(database.drop),
  };
  return Object.assign(server, createBuilders(server));
}

// The log withholds the messages of database errors, which a failing test needs.
function showFault(error) {
  if (!(error instanceof Refusal || error.statusCode < 500)) {
    console.error(`Server error: ${error.stack}`);
  }
}

/** One server for all the tests of a file. The object is filled in before the first. */
export function useTestServer(options) {
  const server = {};
  before(async () => Object.assign(server, await startTestServer(options)));
  after(() => server.close?.());
  return server;
}
