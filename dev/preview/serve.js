// The server's process under `npm run dev`. dev/main.js starts a new one whenever its code changes.
import {join} from 'node:path';
import {seedDemo} from '../demo/index.js';
import {LOGINS} from '../demo/logins.js';
import {createConsoleMailer} from '../server/mailers.js';
import {fetchBundle} from './fetchBundle.js';
import {startStack} from './stack.js';
import {watchFolders} from './watch.js';

const APP_FOLDERS = ['../../src', '../device'].map(path =>
  join(import.meta.dirname, path),
);

const {bundleUrl, port, ...settings} = JSON.parse(process.argv[2]);

let version = Date.now();
watchFolders(APP_FOLDERS, () => (version = Date.now()));

const startOn = wanted =>
  startStack({
    ...settings,
    port: wanted,
    seed: seedDemo,
    testLogins: LOGINS,
    mailer: createConsoleMailer(),
    bundle: () => fetchBundle(bundleUrl),
    version: () => version,
  });

const starting = startOn(port).catch(error => {
  if (error.code !== 'EADDRINUSE') {
    throw error;
  }
  console.log(`Port ${port} is busy, so the preview takes another.`);
  return startOn(0);
});

// Ctrl+C reaches the parent too, which then lets go. So does its death, however sudden.
process.on('SIGINT', () => {});
process.on('disconnect', async () => {
  await (await starting).close();
  process.exit();
});

const stack = await starting;
const logins = await stack.logins();
if (process.connected) {
  process.send({url: stack.url, logins});
}
