import {mkdir, readFile, readdir, rm, stat, writeFile} from 'node:fs/promises';
import {dirname, join, posix, sep} from 'node:path';
import writeFileAtomic from 'write-file-atomic';

const NAME = /^\w[\w.-]*(\/\w[\w.-]*)*$/;

function nullIfMissing(error) {
  if (error.code === 'ENOENT') return null;
  throw error;
}

/** Files under one folder, by names such as `selfies/<id>`. Several servers may share it. */
export function createFiles(root) {
  function pathOf(name) {
    if (!NAME.test(name)) throw new Error('Not a file name');
    return join(root, name);
  }

  return {
    /**
     * The file is on disk, whole, when this resolves. Nobody ever reads a part of it. It is quicker
     * if it `isNew`: nobody knows its name yet, and a part that a crash leaves is swept away later.
     */
    async write(name, bytes, {isNew} = {}) {
      const path = pathOf(name);
      await mkdir(dirname(path), {recursive: true, mode: 0o700});
      if (isNew) await writeFile(path, bytes, {mode: 0o600, flush: true});
      else await writeFileAtomic(path, bytes, {mode: 0o600});
    },

    read: async name => readFile(pathOf(name)).catch(nullIfMissing),

    remove: async name => rm(pathOf(name), {force: true}),

    /** `{name, modifiedAt}` of every file under a folder, or of all. */
    async list(folder = '') {
      const start = folder ? pathOf(folder) : root;
      const paths = await readdir(start, {recursive: true}).catch(
        nullIfMissing,
      );
      const names = (paths ?? [])
        .map(path => posix.join(folder, ...path.split(sep)))
        .filter(name => NAME.test(name));
      const found = [];
      for (const name of names.sort()) {
        const info = await stat(pathOf(name)).catch(nullIfMissing);
        if (info?.isFile()) {
          found.push({name, modifiedAt: info.mtime.toISOString()});
        }
      }
      return found;
    },
  };
}
