import {spawnSync} from 'node:child_process';
import {mkdtempSync, readdirSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {buildBundle} from '../dev/preview/bundler.js';
import {createProgress} from '../dev/preview/progress.js';

// Each file runs a browser, a server and a face matcher.
const FILES_AT_ONCE = 2;

const allTests = () =>
  readdirSync(import.meta.dirname, {recursive: true})
    .filter(file => file.endsWith('.test.js'))
    .map(file => join(import.meta.dirname, file));

const args = process.argv.slice(2);
const options = args.filter(arg => arg.startsWith('--'));
const named = args.filter(arg => !arg.startsWith('--'));

console.log('Building the app…');
const code = await buildBundle({onProgress: createProgress()}).catch(error => {
  console.error(error.message);
  process.exit(1);
});

const folder = mkdtempSync(join(tmpdir(), 'punchwell-bundle-'));
const bundle = join(folder, 'bundle.js');
writeFileSync(bundle, code);
const {status} = spawnSync(
  process.execPath,
  [
    '--test',
    // The app's route names are an ES module in a package that can't say so.
    '--disable-warning=MODULE_TYPELESS_PACKAGE_JSON',
    '--test-reporter=spec',
    `--test-concurrency=${FILES_AT_ONCE}`,
    ...options,
    ...(named.length > 0 ? named : allTests()),
  ],
  {stdio: 'inherit', env: {...process.env, E2E_BUNDLE: bundle}},
);
rmSync(folder, {recursive: true});
process.exitCode = status ?? 1;
