import {Buffer} from 'node:buffer';

/** The files adapter's interface with no disk. */
export function createMemoryFiles(clock) {
  const files = new Map();
  return {
    async write(name, bytes) {
      files.set(name, {bytes: Buffer.from(bytes), modifiedAt: clock.now()});
    },
    read: async name =>
      files.has(name) ? Buffer.from(files.get(name).bytes) : null,
    remove: async name => void files.delete(name),
    list: async folder =>
      [...files.keys()]
        .filter(name => !folder || name.startsWith(`${folder}/`))
        .sort()
        .map(name => ({name, modifiedAt: files.get(name).modifiedAt})),
  };
}
