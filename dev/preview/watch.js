import {readdirSync, watch} from 'node:fs';
import {join} from 'node:path';

const SETTLE_MS = 200;
const SKIPPED = ['node_modules', 'test'];

const withSubfolders = folder => [
  folder,
  ...readdirSync(folder, {withFileTypes: true})
    .filter(entry => entry.isDirectory() && !SKIPPED.includes(entry.name))
    .flatMap(({name}) => withSubfolders(join(folder, name))),
];

const isEditorsOwn = file => /^\.|~$/.test(file);

/**
 * Calls `onChange` once after each burst of changes under `roots`. It watches
 * folders, because on Linux a watch on a file ends when an editor replaces it.
 */
export function watchFolders(roots, onChange) {
  let timer;
  const watchers = roots.flatMap(withSubfolders).map(folder =>
    watch(folder, {persistent: false}, (event, file) => {
      if (!isEditorsOwn(file)) {
        clearTimeout(timer);
        timer = setTimeout(report, SETTLE_MS);
      }
    }),
  );

  function report() {
    // Starting again takes in any new folders.
    watchers.forEach(watcher => watcher.close());
    watchFolders(roots, onChange);
    onChange();
  }
}
