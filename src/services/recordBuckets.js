// Android can't read back a value over about 1 MB, and the longest row is under 10 KB.
const ROWS_PER_BUCKET = 100;

/**
 * Shares one kind's rows among storage keys. A row stays under its first key for good, so a crash
 * between two writes can't lose one that was on its way from one key to another.
 */
export function createBuckets(prefix) {
  const rowsByKey = new Map();
  const keyById = new Map();
  const unsaved = new Set();
  let filling = 0;

  function put(key, row) {
    if (!rowsByKey.has(key)) rowsByKey.set(key, new Map());
    rowsByKey.get(key).set(row.id, row);
    keyById.set(row.id, key);
  }

  function keyWithRoom() {
    while (rowsByKey.get(prefix + filling)?.size >= ROWS_PER_BUCKET) filling++;
    return prefix + filling;
  }

  return {
    /** Takes note of what a key holds on the disk. */
    load: (key, rows) => rows.forEach(row => put(key, row)),

    /** Takes the rows as they are now, by id. */
    update(byId) {
      for (const [key, rows] of rowsByKey) {
        for (const id of rows.keys()) {
          if (byId[id] && keyById.get(id) === key) continue;
          rows.delete(id);
          if (!byId[id]) keyById.delete(id);
          unsaved.add(key);
        }
      }
      for (const row of Object.values(byId)) {
        const key = keyById.get(row.id) ?? keyWithRoom();
        if (rowsByKey.get(key)?.get(row.id) === row) continue;
        put(key, row);
        unsaved.add(key);
      }
    },

    /** Writes each key that has changed, one at a time so that the screens can draw in between. */
    async save(storage) {
      for (const key of unsaved) {
        const rows = [...rowsByKey.get(key).values()];
        await (rows.length > 0
          ? storage.setItem(key, JSON.stringify(rows))
          : storage.removeItem(key));
        unsaved.delete(key);
      }
    },
  };
}
