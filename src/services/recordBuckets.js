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
  const summaries = new Map();
  let filling = 0;

  function touch(key) {
    unsaved.add(key);
    summaries.delete(key);
  }

  function put(key, row) {
    if (!rowsByKey.has(key)) rowsByKey.set(key, new Map());
    rowsByKey.get(key).set(row.id, row);
    keyById.set(row.id, key);
  }

  function remove(id) {
    const key = keyById.get(id);
    if (!key) return;
    rowsByKey.get(key).delete(id);
    keyById.delete(id);
    touch(key);
  }

  function keyWithRoom() {
    while (rowsByKey.get(prefix + filling)?.size >= ROWS_PER_BUCKET) filling++;
    return prefix + filling;
  }

  return {
    /** Takes note of what a key holds on the disk. A crash may have left a row under two. */
    load(key, rows) {
      for (const row of rows) {
        remove(row.id);
        put(key, row);
      }
    },

    /** Takes `rows` as they are now, in place of the `earlier` ones, or of all. */
    update(rows, earlier) {
      const ids = new Set(rows.map(({id}) => id));
      for (const id of earlier?.map(row => row.id) ?? keyById.keys()) {
        if (!ids.has(id)) remove(id);
      }
      for (const row of rows) {
        const key = keyById.get(row.id) ?? keyWithRoom();
        if (rowsByKey.get(key)?.get(row.id) === row) continue;
        put(key, row);
        touch(key);
      }
    },

    keyOf: id => keyById.get(id),

    /** A Map from each key to `summarise(rows)`, which is asked again only once they have changed. */
    summaries(summarise) {
      for (const [key, rows] of rowsByKey) {
        if (!summaries.has(key))
          summaries.set(key, summarise([...rows.values()]));
      }
      return summaries;
    },

    /** Writes each key that has changed, one at a time so that the screens can draw in between. Gives their number. */
    async save(storage) {
      const count = unsaved.size;
      for (const key of unsaved) {
        const rows = [...rowsByKey.get(key).values()];
        await (rows.length > 0
          ? storage.setItem(key, JSON.stringify(rows))
          : storage.removeItem(key));
        unsaved.delete(key);
      }
      return count;
    },
  };
}
