import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {availableParallelism, tmpdir} from 'node:os';
import {basename, dirname, join} from 'node:path';
import {buildBundle} from '../dev/preview/bundler.js';
import {createProgress} from '../dev/preview/progress.js';
import {chosenFiles, runFiles} from '../dev/testing/runFiles.js';
import {buildWeb} from '../tools/web/build.mjs';

// Each runs a browser, a server and a face matcher, and spends part of its time waiting.
const PROCESSES = Math.min(availableParallelism() + 1, 3);

const files = chosenFiles(import.meta.dirname);
const isOfWeb = file => basename(dirname(file)) === 'web';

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

process.exitCode = await runFiles(files, {
  processes: PROCESSES,
  // The app's route names are an ES module in a package that can't say so.
  options: ['--disable-warning=MODULE_TYPELESS_PACKAGE_JSON'],
  env: {E2E_BUNDLE: bundle, E2E_WEB: web},
});
rmSync(folder, {recursive: true});
