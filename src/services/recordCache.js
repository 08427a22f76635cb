import {can} from '@punchwell/rules/access';
import {toInstant} from '@punchwell/rules/calendar';
import {SYNCED_KINDS} from '@punchwell/rules/records';
import {allRows, isByPerson, peopleChanged} from '@redux/rowsByPerson';
import {selectForeground} from '@redux/selectors';
import {recordsRestored, restRestored} from '@redux/slices/records';
import {watch} from '@redux/watch';
import {createMutex} from '@utils/mutex';
import {withoutOldRows} from './recordAge';
import {createBuckets} from './recordBuckets';
import {keysThatCanWait, spansOf} from './recordSpans';
import {kindNow, upgraded} from './recordUpgrades';

const FORMAT_VERSION = 1;
const PREFIX = 'records/';
const POSITION_KEY = `${PREFIX}position`;
// Changes all over a large team would rewrite most keys each time, so a long save puts off the next.
const SAVE_DELAY_MS = {least: 500, perKey: 20, most: 10000};
// Long enough for the first screen to be on its way.
const REST_DELAY_MS = 250;
// Screens can draw and take taps between one read and the next.
const KEYS_PER_READ = 20;

const perKind = make =>
  Object.fromEntries(SYNCED_KINDS.map(kind => [kind, make(kind)]));

const emptyBuckets = () => perKind(kind => createBuckets(`${PREFIX}${kind}/`));

/** Keeps the synced records on the phone, so that the app opens with no connection. */
export function createRecordCache({store, device: {storage, clock}}) {
  let onDisk = null;
  // Each kind's rows as its buckets last took them.
  let taken = {};
  let buckets = emptyBuckets();
  let owner = null;
  let timer = null;
  let keysSaved = 0;
  let restoring = null;

  const storedKeys = async () =>
    (await storage.getAllKeys()).filter(key => key.startsWith(PREFIX));

  const runExclusive = createMutex();

  function take(kind, held) {
    const earlier = taken[kind];
    if (held === earlier) return;
    if (earlier && isByPerson(kind)) {
      const people = peopleChanged(earlier, held);
      const theirs = byPerson => people.flatMap(id => byPerson.get(id) ?? []);
      buckets[kind].update(theirs(held), theirs(earlier));
    } else {
      buckets[kind].update(allRows(held));
    }
    taken[kind] = held;
  }

  async function write() {
    const {records} = store.getState();
    const userId = owner;
    if (!userId || records === onDisk || records.restoring) {
      return;
    }
    let count = 0;
    for (const kind of SYNCED_KINDS) {
      take(kind, records[kind]);
      count += await buckets[kind].save(storage);
    }
    keysSaved = count;
    // The cursor goes last: after a crash, an older one only fetches some rows again.
    const {cursor, synced, loadingHistory, completeFrom, ranges} = records;
    const position = {cursor, synced, loadingHistory, completeFrom, ranges};
    const spans = spansOf(buckets, records, userId);
    await storage.setItem(
      POSITION_KEY,
      JSON.stringify({version: FORMAT_VERSION, userId, position, spans}),
    );
    onDisk = records;
  }

  function startAfresh() {
    [onDisk, taken, buckets] = [null, {}, emptyBuckets()];
  }

  async function clear() {
    await storage.removeItem(POSITION_KEY);
    await storage.removeMany(await storedKeys());
    startAfresh();
  }

  /** Adds the rows that these keys hold to `rows`, which is by kind. */
  async function read(keys, rows) {
    for (const [key, text] of Object.entries(await storage.getMany(keys))) {
      const kind = kindNow(key.split('/')[1]);
      const list = upgraded(kind, JSON.parse(text));
      rows[kind].push(...list);
      buckets[kind].load(key, list);
    }
    return rows;
  }

  /** Gives the function that restores the rest, if a large team's history has been left for later. */
  async function restore(userId) {
    const [head, keys] = await Promise.all([
      storage.getItem(POSITION_KEY),
      storedKeys(),
    ]);
    const {version, position, spans, ...stored} = JSON.parse(head ?? '{}');
    if (version !== FORMAT_VERSION || stored.userId !== userId) {
      return clear();
    }
    startAfresh();
    const now = toInstant(clock.now());
    const isWatched = selectForeground(store.getState());
    const later = isWatched ? keysThatCanWait(keys, spans, now) : [];
    const notFirst = new Set([POSITION_KEY, ...later]);
    const first = await read(
      keys.filter(key => !notFirst.has(key)),
      perKind(() => []),
    );
    const me = first.users.find(({id}) => id === userId);
    const kept = rows =>
      me && can(me, 'seeHours')
        ? withoutOldRows({position, rows}, userId, now.slice(0, 10))
        : {position, rows};
    store.dispatch(
      recordsRestored({...kept(first), restoring: later.length > 0}),
    );

    async function restoreRest() {
      await new Promise(resolve => setTimeout(resolve, REST_DELAY_MS));
      const rest = {entries: [], shifts: []};
      while (later.length > 0) await read(later.splice(0, KEYS_PER_READ), rest);
      const {entries, shifts} = kept({...first, ...rest}).rows;
      store.dispatch(restRestored({entries, shifts}));
    }
    return later.length > 0 && restoreRest;
  }

  /** A damaged copy is dropped whole, and the next sync brings another. */
  function discard() {
    store.dispatch(recordsRestored({rows: {}}));
    return clear();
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
      const {least, perKey, most} = SAVE_DELAY_MS;
      timer ??= setTimeout(save, Math.min(least + perKey * keysSaved, most));
    }
  };
  watch(store, state => state.records, saveSoon);
  // Without a first sync nobody can clock in offline, and in the background no timer may fire.
  watch(store, state => state.records.synced, save);
  watch(store, selectForeground, save);
  watch(store, state => state.records.loadingHistory, save);

  return {
    flush,
    /** Resolves once all that was stored is in the store. */
    restored: async () => restoring,
    async start(userId) {
      const restoreRest = await runExclusive(() =>
        restore(userId).catch(clear),
      );
      restoring =
        restoreRest &&
        runExclusive(() => restoreRest().catch(discard)).catch(() => {});
      owner = userId;
    },
    stop: () => flush().finally(() => (owner = null)),
    signOut: () => runExclusive(clear),
  };
}
