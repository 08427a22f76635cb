import {spawnSync} from 'node:child_process';
import {mkdtempSync, readdirSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {basename, dirname, join, resolve} from 'node:path';
import {buildBundle} from '../dev/preview/bundler.js';
import {createProgress} from '../dev/preview/progress.js';
import {buildWeb} from '../tools/web/build.mjs';

// Each file runs a browser, a server and a face matcher.
const FILES_AT_ONCE = 2;

const allTests = () =>
  readdirSync(import.meta.dirname, {recursive: true})
    .filter(file => file.endsWith('.test.js'))
    .map(file => join(import.meta.dirname, file));

const args = process.argv.slice(2);
const options = args.filter(arg => arg.startsWith('--'));
const named = args.filter(arg => !arg.startsWith('--'));

const files = named.length > 0 ? named : allTests();
const isOfWeb = file => basename(dirname(resolve(file))) === 'web';

const folder = mkdtempSync(join(tmpdir(), 'punchwell-bundle-'));
const bundle = join(folder, 'bundle.js');
const web = join(folder, 'web');

/** Builds the preview's phone and the app for browsers, each only if a test needs it. */
async function build() {
  if (!files.every(isOfWeb)) {
    writeFileSync(bundle, await buildBundle({onProgress: createProgress()}));
  }
  if (files.some(isOfWeb)) {
    const {sources} = await buildWeb(web);
    writeFileSync(`${web}.json`, JSON.stringify(sources));
  }
}

console.log('Building the app…');
await build().catch(error => {
  console.error(error.message);
  rmSync(folder, {recursive: true});
  process.exit(1);
});

const {status} = spawnSync(
  process.execPath,
  [
    '--test',
    // The app's route names are an ES module in a package that can't say so.
    '--disable-warning=MODULE_TYPELESS_PACKAGE_JSON',
    '--test-reporter=spec',
    `--test-concurrency=${FILES_AT_ONCE}`,
    ...options,
    ...files,
  ],
  {stdio: 'inherit', env: {...process.env, E2E_BUNDLE: bundle, E2E_WEB: web}},
);
rmSync(folder, {recursive: true});
process.exitCode = status ?? 1;
