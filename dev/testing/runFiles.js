import {spawnSync} from 'node:child_process';
import {
  mkdirSync,
  mkdtempSync,
  readdirSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import {join, resolve} from 'node:path';
import {migrate} from '../../server/store/migrate.js';
import {createTestDatabase} from '../server/database.js';

const WORKER = new URL('worker.js', import.meta.url);

const args = process.argv.slice(2);
const isOption = arg => arg.startsWith('--');

/** The test files that the command line names, or else all under `folder`, longest first. */
export function chosenFiles(folder) {
  const named = args.filter(arg => !isOption(arg));
  if (named.length > 0) return named.map(file => resolve(file));
  return readdirSync(folder, {recursive: true})
    .filter(file => file.endsWith('.test.js'))
    .map(file => join(folder, file))
    .sort((a, b) => statSync(b).size - statSync(a).size);
}

/**
 * Runs `node --test` with the command line's options, and gives its exit code. Loading the server
 * takes longer than most files' tests, so the files share a few processes.
 */
export async function runFiles(files, {processes, options = [], env}) {
  const template = await createTestDatabase();
  await migrate(template.url, console);
  const folder = mkdtempSync(join(tmpdir(), 'punchwell-tests-'));
  const taken = join(folder, 'taken');
  mkdirSync(taken);

  const length = Math.min(processes, files.length);
  const workers = Array.from({length}, (_, i) => join(folder, `${i}.mjs`));
  for (const path of workers) {
    writeFileSync(
      path,
      `import {work} from ${JSON.stringify(WORKER)};
       await work(${JSON.stringify({files, taken})});`,
    );
  }

  const {status} = spawnSync(
    process.execPath,
    [
      '--test',
      // Short-lived objects then die young, and the collector has less to do.
      '--max-semi-space-size=64',
      '--test-reporter=spec',
      `--test-concurrency=${length}`,
      ...options,
      ...args.filter(isOption),
      ...workers,
    ],
    {
      stdio: 'inherit',
      env: {...process.env, ...env, TEST_TEMPLATE: template.name},
    },
  );
  rmSync(folder, {recursive: true});
  await template.drop();
  return status ?? 1;
}
