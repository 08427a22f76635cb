import {rm} from 'node:fs/promises';
import {createTestDatabase, query} from '../../../dev/server/database.js';
import {createTestClock} from '../../../dev/server/testClock.js';
import {temporaryFolder} from '../privacy/support.js';
import {backUp} from '../support/backups.js';
import {startTestServer} from '../support/index.js';

const SAME_TABLES = `update heartbeat set "databaseId" = 'heartbeat'::regclass::oid`;

/** A test server that can be backed up with `pg_dump`, and restored at the same address. */
export async function startRestorableServer(startAt) {
  const database = await createTestDatabase({mayHaveTables: true});
  const settings = {DATABASE_URL: database.url, FILES_DIR: temporaryFolder()};
  const folder = temporaryFolder();
  const clock = createTestClock();
  clock.set(startAt);
  const backups = [];
  const logs = [];
  const server = {allLogs: () => logs.flat()};
  let running;

  async function start() {
    const port = running && Number(new URL(running.url).port);
    const parts = {databaseUrl: database.url, settings, clock, port};
    running = await startTestServer(parts);
    logs.push(running.logs);
    const close = () => running.close().finally(database.drop);
    return Object.assign(server, running, {close});
  }

  /** Gives the backup's number. */
  server.backUp = async () => {
    await server.ctx.jobs.run('heartbeat');
    return backups.push(await backUp(settings, folder)) - 1;
  };

  /**
   * With `filesToo`, the folder goes back to the backup's as well. With `sameTables`, the database
   * bears no sign of having been restored, as after a snapshot of its disk.
   */
  server.restore = async ({
    backup = -1,
    filesToo,
    sameTables,
    newSettings,
  } = {}) => {
    await server.ctx.jobs.run('heartbeat');
    await running.close();
    if (filesToo) await rm(settings.FILES_DIR, {recursive: true});
    await backups.at(backup)();
    if (sameTables) await query(database.url, SAME_TABLES);
    Object.assign(settings, newSettings);
    await start();
  };

  server.restart = () => running.close().then(start);

  return start();
}
