import {DATED_KINDS, SYNCED_KINDS} from '@punchwell/rules/records';
import {selectUserId} from '@redux/selectors';
import {pageSynced} from '@redux/slices/records';

/** Several answers of `/sync`, in order, as one. */
function merge(pages) {
  const [changes, deleted] = [{}, {}];
  for (const kind of SYNCED_KINDS) {
    const gone = new Set();
    for (const page of pages) {
      page.changes[kind]?.forEach(({id}) => gone.delete(id));
      page.deleted[kind]?.forEach(id => gone.add(id));
    }
    changes[kind] = pages.flatMap(page => page.changes[kind] ?? []);
    deleted[kind] = [...gone];
  }
  const {reset, completeFrom} = pages[0];
  return {...pages.at(-1), reset, completeFrom, changes, deleted};
}

/** A person's own rows that are in `records` and weren't in `earlier`, as a page. */
const ownRowsSince = (earlier, records, userId) => ({
  deleted: {},
  changes: Object.fromEntries(
    DATED_KINDS.map(kind => [
      kind,
      (records[kind].get(userId) ?? []).filter(
        row => !earlier[kind].get(userId)?.includes(row),
      ),
    ]),
  ),
});

/**
 * Fetches the pages of a sync, and hands them to the store several at a time. Starting afresh, the
 * screens keep the old records until the current ones have all come.
 */
export function createPager({store, request, beforeShowing, watchRequest}) {
  let waiting = [];
  let shownCount = 0;
  let beforeReset = null;

  const records = () => store.getState().records;

  function show() {
    beforeShowing();
    let page = merge(waiting);
    if (page.reset) {
      // A punch that was made meanwhile is newer than these pages.
      const userId = selectUserId(store.getState());
      page = merge([
        page,
        {...page, ...ownRowsSince(beforeReset, records(), userId)},
      ]);
    }
    store.dispatch(pageSynced(page));
    shownCount = page.more ? shownCount + waiting.length : 0;
    waiting = [];
    beforeReset = null;
  }

  /** Fetches one page, and says whether there are more. */
  return async function fetchPage() {
    const before = records();
    const since = (waiting.at(-1) ?? before).cursor;
    const lackedPunches = watchRequest();
    const page = await request({path: '/sync', params: {since, drafts: true}});
    // After a restore, the phone shows the server's records only once they have its punches again.
    if (page.reset && (await lackedPunches?.())) return true;
    if (page.reset) [waiting, shownCount, beforeReset] = [[], 0, before];
    waiting.push(page);

    // Each update copies all the rows held, so the pages between updates double.
    const isDue = page.loading !== 'current' && waiting.length >= shownCount;
    if (isDue || !page.more) show();
    return page.more;
  };
}
