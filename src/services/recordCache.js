import {toInstant} from '@punchwell/rules/calendar';
import {SYNCED_KINDS} from '@punchwell/rules/records';
import {groupBy} from '@punchwell/rules/totals';
import {selectForeground} from '@redux/selectors';
import {recordsRestored} from '@redux/slices/records';
import {watch} from '@redux/watch';
import {createMutex} from '@utils/mutex';
import {dateOf, withoutOldRows} from './recordAge';

const FORMAT_VERSION = 1;
const PREFIX = 'records/';
const POSITION_KEY = `${PREFIX}position`;
const SAVE_DELAY_MS = 500;

// Android can't read back a value over about 1 MB, so rows are stored in small
// buckets: by date where they have one, else by the first digit of their id.
const bucketOf = row => dateOf(row) ?? row.id[0];

const areSame = (a = [], b = []) =>
  a.length === b.length && a.every((row, i) => row === b[i]);

/** The key and new contents of each bucket of one kind in which a row came, went or changed. */
function changedBuckets(kind, before, after) {
  const [was, is] = [before, after].map(rows =>
    groupBy(Object.values(rows), bucketOf),
  );
  return [...new Set([...was.keys(), ...is.keys()])]
    .filter(name => !areSame(was.get(name), is.get(name)))
    .map(name => [`${PREFIX}${kind}/${name}`, is.get(name) ?? []]);
}

const byId = rows => Object.fromEntries(rows.map(row => [row.id, row]));

/** Keeps the synced records on the phone, so that the app opens with no connection. */
export function createRecordCache({store, device: {storage, clock}}) {
  let onDisk = {};
  let owner = null;
  let timer = null;

  const storedKeys = async () =>
    (await storage.getAllKeys()).filter(key => key.startsWith(PREFIX));

  const runExclusive = createMutex();

  async function write() {
    const {records} = store.getState();
    const userId = owner;
    if (!userId || records === onDisk) {
      return;
    }
    const buckets = SYNCED_KINDS.filter(
      kind => records[kind] !== onDisk[kind],
    ).flatMap(kind => changedBuckets(kind, onDisk[kind] ?? {}, records[kind]));
    await Promise.all(
      buckets.map(([key, rows]) =>
        rows.length
          ? storage.setItem(key, JSON.stringify(rows))
          : storage.removeItem(key),
      ),
    );
    // The cursor goes last: after a crash, an older one only fetches some rows again.
    const {cursor, synced, completeFrom, ranges} = records;
    const position = {cursor, synced, completeFrom, ranges};
    await storage.setItem(
      POSITION_KEY,
      JSON.stringify({version: FORMAT_VERSION, userId, position}),
    );
    onDisk = records;
  }

  async function clear() {
    await storage.removeItem(POSITION_KEY);
    await storage.removeMany(await storedKeys());
    onDisk = {};
  }

  async function restore(userId) {
    const {[POSITION_KEY]: head, ...buckets} = await storage.getMany(
      await storedKeys(),
    );
    const stored = JSON.parse(head ?? '{}');
    if (stored.version !== FORMAT_VERSION || stored.userId !== userId) {
      return clear();
    }
    const rows = Object.fromEntries(SYNCED_KINDS.map(kind => [kind, []]));
    for (const [key, text] of Object.entries(buckets)) {
      rows[key.split('/')[1]].push(...JSON.parse(text));
    }
    onDisk = Object.fromEntries(
      SYNCED_KINDS.map(kind => [kind, byId(rows[kind])]),
    );
    const held = {position: stored.position, rows};
    const today = toInstant(clock.now()).slice(0, 10);
    store.dispatch(
      recordsRestored(
        onDisk.users[userId]?.role === 'manager'
          ? withoutOldRows(held, userId, today)
          : held,
      ),
    );
  }

  /** Resolves once the records as they are now have reached the disk. */
  function flush() {
    clearTimeout(timer);
    timer = null;
    return runExclusive(write);
  }

  // The server holds all of this, so a failed write waits for the next change.
  const save = () => flush().catch(() => {});
  const saveSoon = () => {
    if (owner) {
      timer ??= setTimeout(save, SAVE_DELAY_MS);
    }
  };
  watch(store, state => state.records, saveSoon);
  // Without a first sync nobody can clock in offline, and in the background no timer may fire.
  watch(store, state => state.records.synced, save);
  watch(store, selectForeground, save);

  return {
    flush,
    async start(userId) {
      await runExclusive(() => restore(userId).catch(clear));
      owner = userId;
    },
    stop: () => flush().finally(() => (owner = null)),
    signOut: () => runExclusive(clear),
  };
}
