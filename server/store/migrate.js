import {readdir} from 'node:fs/promises';
import knex from 'knex';
import {connectionOptions} from './connection.js';

const FOLDER = new URL('migrations/', import.meta.url);

function down() {
  throw new Error('Migrations only run forward. Restore a backup instead.');
}

const migrationSource = {
  getMigrations: async () =>
    (await readdir(FOLDER)).filter(name => name.endsWith('.js')).sort(),
  getMigrationName: name => name,
  getMigration: async name => ({
    ...(await import(new URL(name, FOLDER))),
    down,
  }),
};

const runPending = db =>
  db.transaction(async trx => {
    await trx.raw('set local lock_timeout = 0');
    // Knex's own lock fails a second server that starts meanwhile. This one makes it wait.
    await trx.raw("select pg_advisory_xact_lock(hashtext('migrations'))");
    await trx.migrate.latest({migrationSource, tableName: 'migrations'});
  });

/** Runs the pending migrations, all or none. */
export async function migrate(url, log) {
  const report = message => log.warn(String(message).split('\n')[0]);
  const db = knex({
    client: 'pg',
    connection: connectionOptions(url),
    pool: {min: 0},
    compileSqlOnError: false,
    log: {warn: report, error: report, deprecate: report},
  });
  await runPending(db).finally(() => db.destroy());
}
