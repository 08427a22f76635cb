import {mkdirSync} from 'node:fs';
import {join, relative} from 'node:path';
import {after, describe} from 'node:test';
import {pathToFileURL} from 'node:url';

const runAsSuite = file =>
  new Promise(finished =>
    describe(relative('.', file), () => {
      after(() => finished());
      return import(pathToFileURL(file));
    }),
  );

/** Runs, one after another, each of `files` that no other process has marked in the folder `taken`. */
export async function work({files, taken}) {
  for (const [index, file] of files.entries()) {
    // Only the call that makes the folder gets its path back.
    if (mkdirSync(join(taken, String(index)), {recursive: true})) {
      await runAsSuite(file);
    }
  }
}
