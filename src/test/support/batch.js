import {readdirSync} from 'node:fs';
import {dirname, join} from 'node:path';

const TESTS = join(__dirname, '..');
// Tests in the last two replace native modules or the screen before the app loads, so each runs alone.
const OTHERS = ['batches', 'device', 'desk'];

/**
 * Declares a share of the test files as suites of the file at `batch`. Jest loads the app and the
 * server afresh for each file, which takes longer than most files' tests.
 */
export function declareBatch(batch) {
  const batches = readdirSync(dirname(batch))
    .sort()
    .map(name => join(dirname(batch), name));
  readdirSync(TESTS, {recursive: true})
    .filter(file => file.endsWith('.test.js'))
    .filter(file => !OTHERS.includes(dirname(file)))
    .sort()
    .filter((file, i) => batches[i % batches.length] === batch)
    .forEach(file => describe(file, () => void require(join(TESTS, file))));
}
