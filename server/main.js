import {randomUUID} from 'node:crypto';
import closeWithGrace from 'close-with-grace';
import {createFaceMatcher} from './adapters/face/matcher.js';
import {PlatformError} from './adapters/face/platform.js';
import {createFiles} from './adapters/files.js';
import {createMailer} from './adapters/mail.js';
import {readStaffListInThread} from './adapters/staffList/thread.js';
import {buildServer} from './app.js';
import {acceptDataKey} from './dataKey.js';
import {createPostgresRelay} from './events/postgresRelay.js';
import {lacksFounder} from './features/auth/founding.js';
import {createLog} from './log.js';
import {fonts} from './features/privacy/web/pages/fonts.js';
import {SettingsError, loadSettings, readTls} from './settings.js';
import {createPostgresStore} from './store/postgresStore.js';

const SHUTDOWN_MS = 20_000;

const blame = problem => error => {
  throw new SettingsError([`${problem}: ${error.message || error.code}`]);
};

async function checkWritable(files) {
  const probe = `probe-${randomUUID()}`;
  await files.write(probe, '');
  await files.remove(probe);
}

async function start() {
  const settings = loadSettings();
  const log = createLog(settings.LOG_LEVEL);
  const {DATABASE_URL: url, DATABASE_CONNECTIONS: connections} = settings;

  const files = createFiles(settings.FILES_DIR);
  await checkWritable(files).catch(blame('FILES_DIR cannot be written to'));
  const store = createPostgresStore({url, connections, log});
  await store.ping().catch(blame('DATABASE_URL cannot be connected to'));
  await store.migrate();
  if (await lacksFounder({settings, store})) {
    throw new SettingsError([
      'FIRST_MANAGER_EMAIL must be the address of whoever will create the organisation, since the database has none yet.',
    ]);
  }

  const mailer = createMailer(settings);
  const relay = createPostgresRelay({url, log});
  const processes = settings.FACE_PROCESSES;
  const faceMatcher = createFaceMatcher({processes, log});
  const app = buildServer({
    settings,
    store,
    mailer,
    faceMatcher,
    files,
    fonts,
    readStaffList: readStaffListInThread,
    socketAdapter: relay.adapter,
    clock: {now: () => new Date().toISOString()},
    tls: settings.TLS_CERT_FILE ? readTls(settings) : undefined,
    log,
  });

  await faceMatcher.ready();
  if (!(await acceptDataKey(app.ctx))) {
    throw new SettingsError([
      'DATA_KEY is not the key that this database has been using. If that one is lost, see "A lost key" in docs/deploying.md.',
    ]);
  }
  await app.ready();
  closeWithGrace({delay: SHUTDOWN_MS, logger: false}, async ({err, signal}) => {
    log[err ? 'error' : 'info'](err ? {err} : {signal}, 'Shutting down');
    await app.close();
    const parts = [faceMatcher, mailer, relay, store];
    await Promise.all(parts.map(part => part.close()));
  });
  await app
    .listen({host: settings.HOST, port: settings.PORT})
    .catch(blame('HOST and PORT cannot be listened on'));
}

try {
  await start();
} catch (error) {
  const isPlain =
    error instanceof SettingsError || error instanceof PlatformError;
  console.error(isPlain ? error.message : error);
  process.exit(1);
}
