import {createAdapter} from '@socket.io/postgres-adapter';
import pg from 'pg';
import {connectionOptions} from '../store/connection.js';

// NOTIFY takes fewer than 8,000 bytes. The adapter's own threshold lets exactly 8,000 through.
const payloadThreshold = 7999;

/** Shares live events among the servers on one database. `adapter` is socket.io's. */
export function createPostgresRelay({url, log}) {
  const options = connectionOptions(url);
  const errorHandler = err => log.warn({err}, 'The event relay failed');
  // A single connection keeps events in the order they were sent.
  const sender = new pg.Pool({...options, max: 1}).on('error', errorHandler);
  let namespace;
  let listening;

  // The adapter holds this client for good and doesn't watch it for errors, so no pool may lend it.
  async function connectListener() {
    const client = new pg.Client(options).on('error', errorHandler);
    await client.connect();
    // Once it listens again, phones fetch whatever they missed meanwhile.
    client.once('drain', () => namespace?.local.emit('records:changed'));
    return Object.assign(client, {release() {}});
  }

  const connections = {
    query: (...query) => sender.query(...query),
    connect: () => (listening = connectListener()),
  };

  return {
    // socket.io calls this with `new`.
    adapter: function (nsp) {
      namespace = nsp;
      return createAdapter(connections, {errorHandler, payloadThreshold})(nsp);
    },

    async close() {
      const listener = await listening?.catch(() => null);
      await listener?.removeAllListeners('end').end();
      await sender.end();
    },
  };
}
