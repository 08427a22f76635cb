import {createFiles} from '../../server/adapters/files.js';
import {readStaffListInThread} from '../../server/adapters/staffList/thread.js';
import {createPostgresRelay} from '../../server/events/postgresRelay.js';
import {createLog} from '../../server/log.js';
import {fonts} from '../../server/features/privacy/web/pages/fonts.js';
import {createPostgresStore} from '../../server/store/postgresStore.js';
import {databaseUrl as defaultUrl, ensureDatabase} from './database.js';
import {startMemoryServer} from './memoryServer.js';
import {DEV_SETTINGS} from './standIns.js';

/**
 * Like `startMemoryServer`, on a PostgreSQL database that it creates if missing and migrates.
 * Files go to disk if the settings have a FILES_DIR. `shared` relays events between servers.
 */
export async function startPostgresServer({
  databaseUrl: url = defaultUrl(),
  shared = false,
  ...parts
} = {}) {
  const settings = {...DEV_SETTINGS, ...parts.settings, DATABASE_URL: url};
  const {FILES_DIR, DATABASE_CONNECTIONS: connections} = settings;
  const log = parts.log ?? createLog(settings.LOG_LEVEL);

  await ensureDatabase(url);
  const store = createPostgresStore({url, connections, log});
  const relay = shared ? createPostgresRelay({url, log}) : undefined;
  const disconnect = () => Promise.all([store.close(), relay?.close()]);
  try {
    await store.migrate();
    const server = await startMemoryServer({
      files: FILES_DIR && createFiles(FILES_DIR),
      fonts,
      readStaffList: readStaffListInThread,
      socketAdapter: relay?.adapter,
      ...parts,
      settings,
      store,
      log,
    });
    return {...server, close: () => server.close().finally(disconnect)};
  } catch (error) {
    await disconnect();
    throw error;
  }
}
