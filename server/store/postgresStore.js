import knex from 'knex';
import {connectionOptions} from './connection.js';
import {migrate} from './migrate.js';
import {operationsOn} from './operations.js';
import {createWatchdog} from './watchdog.js';

const SNAPSHOT = {isolationLevel: 'repeatable read', readOnly: true};

/** All the server's data. Instants go in and come out as ISO strings, dates as YYYY-MM-DD. */
export function createPostgresStore({url, connections, log}) {
  const report = message => log.warn(String(message).split('\n')[0]);
  const isWaiting = () =>
    db.client.pool.numUsed() + db.client.pool.numPendingAcquires() > 0;
  const watchdog = createWatchdog({url, isWaiting, log});
  const db = knex({
    client: 'pg',
    connection: {...connectionOptions(url), stream: watchdog.openSocket},
    // Each failure to connect fails one waiting query, so a long pause after it would keep the rest.
    pool: {min: 0, max: connections, createRetryIntervalMillis: 10},
    acquireConnectionTimeout: 20_000,
    compileSqlOnError: false,
    log: {warn: report, error: report, deprecate: report},
  });
  db.on('query-response', watchdog.noteAnswer);

  const transact = (work, options) =>
    db
      .transaction(async trx => work(operationsOn(trx)), options)
      .catch(error => {
        // Otherwise the error would only say that rolling back failed too.
        watchdog.refuseIfFrozen();
        throw error;
      });

  return {
    ...operationsOn(db),

    transaction: work => transact(work),

    /** Reads that all see one moment. It locks nothing. */
    snapshot: work => transact(work, SNAPSHOT),

    /** Whether a write failed because another row holds the same unique value. */
    isDuplicate: error => error.code === '23505',

    ping: watchdog.ping,
    migrate: () => migrate(db),
    close: () => Promise.all([watchdog.close(), db.destroy()]),
  };
}
