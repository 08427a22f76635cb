import pg from 'pg';

const {builtins, getTypeParser} = pg.types;
const parseTime = getTypeParser(builtins.TIMESTAMPTZ);

const PARSERS = {
  [builtins.TIMESTAMPTZ]: text => parseTime(text).toISOString(),
  [builtins.DATE]: text => text,
  [builtins.INT8]: Number,
  [builtins.NUMERIC]: Number,
};

/** What every connection to PostgreSQL is opened with. */
export const connectionOptions = url => ({
  connectionString: url,
  application_name: 'punchwell',
  connectionTimeoutMillis: 8000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
  // A server that vanishes in mid-write mustn't keep its organisation locked.
  idle_in_transaction_session_timeout: 30_000,
  // Whatever else holds a lock, the connections that wait for it must come free again.
  lock_timeout: 15_000,
  types: {
    getTypeParser: (oid, format) => PARSERS[oid] ?? getTypeParser(oid, format),
  },
});
