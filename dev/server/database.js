import {randomBytes} from 'node:crypto';
import envSchema from 'env-schema';
import pg from 'pg';

const DEFAULT_URL = 'postgres://punchwell:punchwell@localhost:5432/punchwell';
const NO_SUCH_DATABASE = '3D000';

/** DATABASE_URL from the environment or `.env`, or else the conventional local one. */
export const databaseUrl = () =>
  envSchema({
    dotenv: true,
    schema: {type: 'object', properties: {DATABASE_URL: {type: 'string'}}},
  }).DATABASE_URL || DEFAULT_URL;

const nameOf = url => decodeURIComponent(new URL(url).pathname.slice(1));

const withName = (url, name) =>
  Object.assign(new URL(url), {pathname: `/${name}`}).href;

/** Its message says what to start or set, and is all that needs printing. */
export class DatabaseUnavailable extends Error {
  constructor(url, cause) {
    super(
      [
        `Can't use PostgreSQL at ${new URL(url).host}: ${cause.message || cause.code}`,
        'Start PostgreSQL, and give it a role that can create databases:',
        `  sudo -u postgres psql -c "CREATE ROLE punchwell LOGIN CREATEDB PASSWORD 'punchwell'"`,
        'Or set DATABASE_URL, in the environment or in .env, to one of your own.',
      ].join('\n'),
    );
  }
}

/** Runs one statement on a connection of its own, and gives its rows. */
export async function query(url, sql, values) {
  const client = new pg.Client({connectionString: url});
  await client.connect();
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}

async function administer(url, statementFor) {
  const sql = statementFor(pg.escapeIdentifier(nameOf(url)));
  try {
    await query(withName(url, 'postgres'), sql);
  } catch (error) {
    throw new DatabaseUnavailable(url, error);
  }
}

const createDatabase = (url, template = 'template1') =>
  administer(
    url,
    name => `create database ${name} template ${pg.escapeIdentifier(template)}`,
  );

/** Creates the database if it is missing. */
export async function ensureDatabase(url = databaseUrl()) {
  try {
    await query(url, 'select 1');
  } catch (error) {
    if (error.code !== NO_SUCH_DATABASE) {
      throw new DatabaseUnavailable(url, error);
    }
    await createDatabase(url);
  }
}

/** Cuts this role's connections to one database. */
export const cutConnections = url =>
  query(
    withName(url, 'postgres'),
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = $1 and usename = current_user`,
    [nameOf(url)],
  );

export async function dropDatabase(url) {
  // WITH (FORCE) would fail whenever autovacuum, which isn't ours to stop, is at work.
  await cutConnections(url);
  await administer(url, name => `drop database if exists ${name}`);
}

/**
 * A throw-away database on the same PostgreSQL server. It is empty, but one that `mayHaveTables` is
 * copied from the database that a run of many test files has migrated for them.
 */
export async function createTestDatabase({mayHaveTables} = {}) {
  const unique = `punchwell_test_${randomBytes(6).toString('hex')}`;
  const url = withName(databaseUrl(), unique);
  const template = mayHaveTables ? process.env.TEST_TEMPLATE : undefined;
  await createDatabase(url, template);
  return {name: unique, url, drop: () => dropDatabase(url)};
}
