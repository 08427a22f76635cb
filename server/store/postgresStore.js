import knex from 'knex';
import {connectionOptions} from './connection.js';
import {migrate} from './migrate.js';
import {operationsOn} from './operations.js';

const SNAPSHOT = {isolationLevel: 'repeatable read', readOnly: true};

/** All the server's data. Instants go in and come out as ISO strings, dates as YYYY-MM-DD. */
export function createPostgresStore({url, connections, log}) {
  const report = message => log.warn(String(message).split('\n')[0]);
  const db = knex({
    client: 'pg',
    connection: connectionOptions(url),
    pool: {min: 0, max: connections},
    acquireConnectionTimeout: 20_000,
    compileSqlOnError: false,
    log: {warn: report, error: report, deprecate: report},
  });

  return {
    ...operationsOn(db),

    transaction: work => db.transaction(async trx => work(operationsOn(trx))),

    /** Reads that all see one moment. It locks nothing, so it may last as long as a download. */
    snapshot: work =>
      db.transaction(async trx => {
        await trx.raw("set local idle_in_transaction_session_timeout = '5min'");
        return work(operationsOn(trx));
      }, SNAPSHOT),

    /** Whether a write failed because another row holds the same unique value. */
    isDuplicate: error => error.code === '23505',

    ping: async () => void (await db.raw('select 1')),
    migrate: () => migrate(db),
    close: () => db.destroy(),
  };
}
