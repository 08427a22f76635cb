import {selectAwake, selectUserId, selectUsers} from '@redux/selectors';
import {connectionChanged} from '@redux/slices/connection';
import {recordsReceived} from '@redux/slices/records';
import {watch} from '@redux/watch';
import {createBatches} from '@utils/batches';
import {coalesce} from '@utils/coalesce';
import {createPager} from './syncPages';

const RETRY_MS = 10000;
// At a change of shift, punches come faster than a manager's phone can redraw for each.
const BATCH_GAP_MS = 100;
// While changes keep coming, as when a rule is backdated, a larger team's phone syncs less often.
const SYNC_GAP_MS = {perPerson: 1, most: 2000};

/** Keeps the phone's records level with the server's, by socket while the app is open. */
export function createSync({store, api, services}) {
  let fetchPage = null;
  let cleanups = [];

  const heard = createBatches(
    entries => store.dispatch(recordsReceived({entries})),
    () => BATCH_GAP_MS,
  );

  function hear(entry) {
    const state = store.getState();
    heard.add(entry);
    if (entry.userId === selectUserId(state)) heard.flush();
    // The store takes no record of someone whom it doesn't hold yet.
    if (!selectUsers(state)[entry.userId]) now();
  }

  async function pull(fetchNext) {
    store.dispatch(connectionChanged({syncing: true}));
    let syncError = null;
    try {
      // A stored row that was read after its deletion had come would stay for good.
      await services.cache.restored();
      while (await fetchNext());
    } catch (error) {
      syncError = fetchNext === fetchPage ? error : null;
    }
    store.dispatch(connectionChanged({syncing: false, syncError}));
  }

  /** Resolves after a sync that began after this call. A failure is left in `connection.syncError`. */
  const now = coalesce(async () => fetchPage && pull(fetchPage)).run;

  const announced = createBatches(now, () => {
    const people = Object.keys(selectUsers(store.getState())).length;
    return Math.min(people * SYNC_GAP_MS.perPerson, SYNC_GAP_MS.most);
  });

  function follow() {
    if (selectAwake(store.getState())) {
      api.socket.open();
      now();
    } else {
      api.socket.close();
    }
  }

  function recover() {
    const {syncError, reachable} = store.getState().connection;
    if (syncError || !reachable || !api.socket.isOpen()) {
      follow();
    }
  }

  return {
    now,
    start() {
      const request = api.pinRequest();
      fetchPage = createPager({
        store,
        request,
        beforeShowing: heard.flush,
        watchRequest: services.punches.watchRequest,
      });
      const timer = setInterval(recover, RETRY_MS);
      cleanups = [
        () => clearInterval(timer),
        watch(store, selectAwake, follow),
        api.socket.on('connect', now),
        api.socket.on('records:changed', announced.add),
        api.socket.on('entry:changed', hear),
        heard.flush,
        announced.flush,
      ];
      follow();
    },
    stop() {
      fetchPage = null;
      cleanups.splice(0).forEach(cleanup => cleanup());
      api.socket.close();
    },
  };
}
