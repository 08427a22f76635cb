import {kioskChanged} from '@redux/slices/kiosk';
import {isSame} from '@utils/changedFields';
import {createMutex} from '@utils/mutex';
import {createBuckets} from '../recordBuckets';

const FORMAT_VERSION = 1;
const ABOUT_KEY = 'list/about';
const PEOPLE_PREFIX = 'list/people/';

/** The site's people, fetched and kept on disk so that the door opens with no signal. */
export function createList({store, api, device: {storage}}) {
  const runExclusive = createMutex();
  let buckets = null;
  let version = null;
  // Those whom a punch's answer has changed since the latest fetch left.
  let answered = new Set();

  const held = () => store.getState().kiosk;

  // The server holds all of this, so a failed write waits for the next change.
  const save = () =>
    runExclusive(async () => {
      const {about, people} = held();
      if (!buckets || !about) return;
      buckets.update(Object.values(people));
      await buckets.save(storage);
      const text = JSON.stringify({version: FORMAT_VERSION, about});
      await storage.setItem(ABOUT_KEY, text);
    }).catch(() => {});

  async function load() {
    const keys = (await storage.getAllKeys()).filter(key =>
      key.startsWith(PEOPLE_PREFIX),
    );
    const {[ABOUT_KEY]: head, ...texts} = await storage.getMany([
      ABOUT_KEY,
      ...keys,
    ]);
    const people = {};
    for (const [key, text] of Object.entries(texts)) {
      const rows = JSON.parse(text);
      buckets.load(key, rows);
      rows.forEach(row => (people[row.id] = row));
    }
    if (head)
      store.dispatch(kioskChanged({about: JSON.parse(head).about, people}));
  }

  /** A row that hasn't changed stays the same object, so that it is neither drawn nor written again. */
  function merged(rows) {
    const {people} = held();
    const keeps = row =>
      people[row.id] && (answered.has(row.id) || isSame(people[row.id], row));
    return Object.fromEntries(
      rows.map(row => [row.id, keeps(row) ? people[row.id] : row]),
    );
  }

  return {
    /** Call one at a time. */
    async fetch() {
      answered = new Set();
      const answer = await api.request({path: '/kiosk', params: {version}});
      const {people, version: latest, ...about} = answer;
      if (!about.publicKey) throw new Error('The answer is not the server’s');
      version = answered.size > 0 ? null : latest;
      if (!people && isSame(about, held().about)) return;
      store.dispatch(
        kioskChanged({about, ...(people && {people: merged(people)})}),
      );
      await save();
    },

    /** Takes a person's row from a punch's answer, or null for someone who has been erased. */
    put(userId, row) {
      answered.add(userId);
      const {[userId]: before, ...others} = held().people;
      const people = row ? {...others, [userId]: row} : others;
      store.dispatch(kioskChanged({people}));
      return save();
    },

    async start() {
      buckets = createBuckets(PEOPLE_PREFIX);
      version = null;
      await load().catch(() => {});
    },
    stop: () => runExclusive(() => (buckets = null)),
  };
}
