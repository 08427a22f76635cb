import {openDB} from 'idb';

const NAME = 'punchwell';
const SHELVES = ['storage', 'keychain', 'photos'];
const TURN = 'turn';

/**
 * This browser's IndexedDB database, as a key-value shelf for each of `SHELVES`. Opening it takes
 * it from whichever tab had it: each write checks, in its own transaction, that no tab has done
 * so since. So a tab that wakes up late can't write over what the next one has stored.
 */
export async function openDatabase() {
  const db = await openDB(NAME, 1, {
    upgrade: fresh =>
      [...SHELVES, TURN].forEach(name => fresh.createObjectStore(name)),
  });
  const turn = crypto.randomUUID();
  await db.put(TURN, turn, TURN);

  async function write(name, change) {
    // A punch that is said to be saved must outlast a power cut.
    const tx = db.transaction([name, TURN], 'readwrite', {
      durability: 'strict',
    });
    async function run() {
      if ((await tx.objectStore(TURN).get(TURN)) !== turn) {
        throw new Error('Another tab has the database');
      }
      await change(tx.objectStore(name));
    }
    await Promise.all([run(), tx.done]);
  }

  const shelf = name => ({
    getItem: async key => (await db.get(name, key)) ?? null,
    setItem: (key, value) => write(name, store => store.put(value, key)),
    removeItem: key => write(name, store => store.delete(key)),
    getAllKeys: () => db.getAllKeys(name),
    async getMany(keys) {
      const {store} = db.transaction(name);
      const values = await Promise.all(keys.map(key => store.get(key)));
      return Object.fromEntries(keys.map((key, i) => [key, values[i] ?? null]));
    },
    removeMany: keys =>
      write(name, store => Promise.all(keys.map(key => store.delete(key)))),
  });
  return Object.fromEntries(SHELVES.map(name => [name, shelf(name)]));
}
