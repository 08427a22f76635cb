import {rm} from 'node:fs/promises';
import {createFaceMatcher} from '../../server/adapters/face/matcher.js';
import {dropDatabase} from '../server/database.js';
import {startPostgresServer} from '../server/postgresServer.js';
import {startPreview} from './server.js';

/**
 * The real server, on PostgreSQL with the real face matcher, behind the preview's
 * pages. `seed(ctx)` fills an empty database, and adds the people in `testLogins`.
 */
export async function startStack({
  databaseUrl,
  filesDir,
  clock,
  mailer,
  seed,
  testLogins = [],
  ...page
}) {
  let api;
  let resetting;

  async function logins() {
    const users = await api.ctx.store.list('users', {
      email: testLogins.map(({email}) => email),
    });
    return testLogins.filter(({email}) =>
      users.some(user => user.email === email),
    );
  }

  async function startApi() {
    api = await startPostgresServer({
      databaseUrl,
      settings: {PUBLIC_URL: preview.url, FILES_DIR: filesDir},
      faceMatcher,
      clock,
      mailer,
    });
    await faceMatcher.ready();
    await seed?.(api.ctx);
  }

  async function reset() {
    if (
      (await logins()).length === 0 &&
      (await api.ctx.store.count('orgs', {})) > 0
    ) {
      throw new Error(
        'This database has no demo team and may hold real records, so it was left alone. Drop it yourself to start again.',
      );
    }
    await api.close();
    await dropDatabase(databaseUrl);
    await rm(filesDir, {recursive: true, force: true});
    api.mail.length = 0;
    await startApi();
  }

  const preview = await startPreview({
    ...page,
    api: () => api,
    logins,
    reset: () => (resetting ??= reset().finally(() => (resetting = null))),
  });
  const faceMatcher = createFaceMatcher({processes: 1});

  async function close() {
    // The API goes first, since the preview waits for the sockets that it relays.
    await api?.close();
    await Promise.all([preview.close(), faceMatcher.close()]);
  }

  try {
    await startApi();
  } catch (error) {
    await close();
    throw error;
  }
  return {url: preview.url, api: () => api, logins, close};
}
