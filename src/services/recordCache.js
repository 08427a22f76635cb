import {can} from '@punchwell/rules/access';
import {toInstant} from '@punchwell/rules/calendar';
import {SYNCED_KINDS} from '@punchwell/rules/records';
import {selectForeground} from '@redux/selectors';
import {recordsRestored} from '@redux/slices/records';
import {watch} from '@redux/watch';
import {createMutex} from '@utils/mutex';
import {withoutOldRows} from './recordAge';
import {createBuckets} from './recordBuckets';
import {kindNow, upgraded} from './recordUpgrades';

const FORMAT_VERSION = 1;
const PREFIX = 'records/';
const POSITION_KEY = `${PREFIX}position`;
const SAVE_DELAY_MS = 500;

const perKind = make =>
  Object.fromEntries(SYNCED_KINDS.map(kind => [kind, make(kind)]));

const emptyBuckets = () => perKind(kind => createBuckets(`${PREFIX}${kind}/`));

/** Keeps the synced records on the phone, so that the app opens with no connection. */
export function createRecordCache({store, device: {storage, clock}}) {
  let onDisk = {};
  let buckets = emptyBuckets();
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
    for (const kind of SYNCED_KINDS) {
      if (records[kind] !== onDisk[kind]) buckets[kind].update(records[kind]);
      await buckets[kind].save(storage);
    }
    // The cursor goes last: after a crash, an older one only fetches some rows again.
    const {cursor, synced, loadingHistory, completeFrom, ranges} = records;
    const position = {cursor, synced, loadingHistory, completeFrom, ranges};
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
    buckets = emptyBuckets();
  }

  async function restore(userId) {
    const {[POSITION_KEY]: head, ...texts} = await storage.getMany(
      await storedKeys(),
    );
    const stored = JSON.parse(head ?? '{}');
    if (stored.version !== FORMAT_VERSION || stored.userId !== userId) {
      return clear();
    }
    const rows = perKind(() => []);
    buckets = emptyBuckets();
    for (const [key, text] of Object.entries(texts)) {
      const kind = kindNow(key.split('/')[1]);
      const list = upgraded(kind, JSON.parse(text));
      rows[kind].push(...list);
      buckets[kind].load(key, list);
    }
    const me = rows.users.find(({id}) => id === userId);
    const held = {position: stored.position, rows};
    const today = toInstant(clock.now()).slice(0, 10);
    store.dispatch(
      recordsRestored(
        me && can(me, 'seeHours') ? withoutOldRows(held, userId, today) : held,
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
