import pg from 'pg';

const {builtins, getTypeParser} = pg.types;
const parseTime = getTypeParser(builtins.TIMESTAMPTZ);

/** `2027-03-01 14:05:09.12+00` needs only rearranging, which is many times quicker than parsing. */
function parseInstant(text) {
  if (text[10] !== ' ' || !text.endsWith('+00')) {
    return parseTime(text).toISOString();
  }
  const ms = text.slice(20, -3).padEnd(3, '0').slice(0, 3);
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${ms}Z`;
}

const PARSERS = {
  [builtins.TIMESTAMPTZ]: parseInstant,
  [builtins.DATE]: text => text,
  [builtins.INT8]: Number,
  [builtins.NUMERIC]: Number,
};

/** What every connection to PostgreSQL is opened with. */
export const connectionOptions = url => ({
  connectionString: url,
  application_name: 'punchwell',
  // Compiling a query takes longer than any of ours gains by it.
  options: '-c TimeZone=UTC -c jit=off',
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
