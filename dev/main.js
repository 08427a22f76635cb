import {fork} from 'node:child_process';
import {once} from 'node:events';
import {join} from 'node:path';
import {startBundler} from './preview/bundler.js';
import {fetchBundle} from './preview/fetchBundle.js';
import {createProgress} from './preview/progress.js';
import {watchFolders} from './preview/watch.js';
import {databaseUrl, ensureDatabase} from './server/database.js';

const DEFAULT_PORT = 3000;
const SERVER_FOLDERS = ['server', 'rules', 'dev/server'];

const inProject = path => join(import.meta.dirname, '..', path);

function fail(message) {
  console.error(message);
  process.exit(1);
}

function welcome({url, logins}) {
  const width = Math.max(...logins.map(({email}) => email.length));
  const lines = logins.map(
    ({name, email, label}) => `  ${email.padEnd(width)}  ${name}: ${label}`,
  );
  console.log(`\nPunchwell is ready at ${url}\n`);
  console.log(
    logins.length > 0
      ? `Test logins (click one on the page; codes appear there and here):\n${lines.join('\n')}\n`
      : 'The database already had records, so no demo team was added.\n',
  );
}

let port = Number(process.env.PORT || DEFAULT_PORT);
if (!Number.isInteger(port) || port < 0 || port > 65535) {
  fail('PORT must be a whole number from 0 to 65535.');
}
const database = databaseUrl();
if (!/^postgres(ql)?:/.test(database) || !URL.canParse(database)) {
  fail(
    'DATABASE_URL must be like postgres://user:password@host:5432/punchwell.',
  );
}
await ensureDatabase(database).catch(error => fail(error.message));

console.log('Building the app. The first time takes about a minute.');
let showProgress = createProgress();
const bundler = await startBundler({
  dev: true,
  onProgress: (done, total) => showProgress?.(done, total),
});
// The phone shows a build error too, and recovers once the file is mended.
await fetchBundle(bundler.url).catch(error => console.error(error.message));
showProgress = null;

/** Starts the server's process, and gives the function that stops it. */
function startServer(onReady) {
  const child = fork(inProject('dev/preview/serve.js'), [
    JSON.stringify({
      port,
      databaseUrl: database,
      filesDir: inProject(`data/dev${new URL(database).pathname}`),
      bundleUrl: bundler.url,
    }),
  ]);
  const exited = once(child, 'exit').then(([code]) => {
    if (code) {
      console.error('The server failed. Saving a server file starts it again.');
    }
  });
  const started = once(child, 'message').then(([ready]) => {
    port = Number(new URL(ready.url).port);
    onReady(ready);
  });
  return async () => {
    await Promise.race([started, exited]);
    if (child.connected) {
      child.disconnect();
    }
    await exited;
  };
}

let announced;
function announce(ready) {
  if (ready.url === announced) {
    console.log('The server has restarted.');
  } else {
    welcome(ready);
  }
  announced = ready.url;
}

console.log('Starting the server.');
let running = Promise.resolve(startServer(announce));
watchFolders(SERVER_FOLDERS.map(inProject), () => {
  running = running.then(stop => stop()).then(() => startServer(announce));
});

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.on(signal, () => {
    running = running.then(stop => stop()).then(() => process.exit());
  });
}
