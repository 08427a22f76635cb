import pg from 'pg';
import {connectionOptions} from './connection.js';
import {migrate} from './migrate.js';
import {operationsOn} from './operations.js';
import {createWatchdog} from './watchdog.js';

const BEGIN_SNAPSHOT = 'begin isolation level repeatable read, read only';

/** All the server's data. Instants go in and come out as ISO strings, dates as YYYY-MM-DD. */
export function createPostgresStore({url, connections, log}) {
  const isWaiting = () => pool.totalCount > pool.idleCount;
  const watchdog = createWatchdog({url, isWaiting, log});
  const pool = new pg.Pool({
    ...connectionOptions(url),
    stream: watchdog.openSocket,
    max: connections,
    // This includes the wait for a free one.
    connectionTimeoutMillis: 20_000,
    idleTimeoutMillis: 30_000,
    // A transaction's queries that are asked for together take one round trip.
    pipeline: true,
  });
  pool.on('error', err => log.warn({err}, 'A database connection was lost'));
  // Whoever holds a lost connection learns of it from their next query.
  pool.on('connect', client => client.on('error', () => {}));

  // The driver's own promise would keep every result in memory until the next full collection.
  const rowsFrom = (db, sql, values) =>
    new Promise((resolve, reject) => {
      db.query(sql, values, (error, result) => {
        if (error) return reject(error);
        watchdog.noteAnswer();
        return resolve(result.rows);
      });
    });

  async function transact(begin, work) {
    const client = await pool.connect();
    let isOver = false;
    let lost;
    async function query(sql, values) {
      // By then the connection may be in someone else's transaction.
      if (isOver) throw new Error('The transaction has ended');
      return rowsFrom(client, sql, values);
    }
    try {
      await query(begin);
      const result = await work(operationsOn(query));
      isOver = true;
      // After a failed statement, PostgreSQL answers a commit by rolling back, with no error.
      const {command} = await client.query('commit');
      if (command !== 'COMMIT') throw new Error('The write was rolled back');
      return result;
    } catch (error) {
      isOver = true;
      await client.query('rollback').catch(failure => (lost = failure));
      // Otherwise the error might only say that the connection is gone.
      watchdog.refuseIfFrozen();
      throw error;
    } finally {
      client.release(lost);
    }
  }

  return {
    ...operationsOn((sql, values) => rowsFrom(pool, sql, values)),

    transaction: work => transact('begin', work),

    /** Reads that all see one moment. It locks nothing. */
    snapshot: work => transact(BEGIN_SNAPSHOT, work),

    /** Whether a write failed because another row holds the same unique value. */
    isDuplicate: error => error.code === '23505',

    ping: watchdog.ping,
    migrate: () => migrate(url, log),
    close: () => Promise.all([watchdog.close(), pool.ending || pool.end()]),
  };
}
