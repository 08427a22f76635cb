import {readdir} from 'node:fs/promises';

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

/** Runs the pending migrations, all or none. */
export const migrate = db =>
  db.transaction(async trx => {
    await trx.raw('set local lock_timeout = 0');
    // Knex's own lock fails a second server that starts meanwhile. This one makes it wait.
    await trx.raw("select pg_advisory_xact_lock(hashtext('migrations'))");
    await trx.migrate.latest({migrationSource, tableName: 'migrations'});
  });
