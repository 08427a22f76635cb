import {selectUserId} from '@redux/selectors';
import {connectionChanged} from '@redux/slices/connection';
import {pageSynced, recordsReceived} from '@redux/slices/records';
import {watch} from '@redux/watch';
import {createBatches} from '@utils/batches';
import {coalesce} from '@utils/coalesce';

const RETRY_MS = 10000;
// At a change of shift, punches come faster than a manager's phone can redraw for each.
const BATCH_GAP_MS = 100;

const selectAwake = ({connection}) =>
  connection.online && connection.foreground;

/** Keeps the phone's records level with the server's, by socket while the app is open. */
export function createSync({store, api}) {
  let request = null;
  let cleanups = [];

  const heard = createBatches(
    entries => store.dispatch(recordsReceived({entries})),
    BATCH_GAP_MS,
  );

  function hear(entry) {
    heard.add(entry);
    if (entry.userId === selectUserId(store.getState())) heard.flush();
  }

  async function pull(send) {
    store.dispatch(connectionChanged({syncing: true}));
    let syncError = null;
    try {
      let page;
      do {
        const since = store.getState().records.cursor;
        page = await send({path: '/sync', params: {since}});
        // The page may say to drop everything, and then nothing older may follow it.
        heard.flush();
        store.dispatch(pageSynced(page));
      } while (page.more);
    } catch (error) {
      syncError = send === request ? error : null;
    }
    store.dispatch(connectionChanged({syncing: false, syncError}));
  }

  /** Resolves after a sync that began after this call. A failure is left in `connection.syncError`. */
  const now = coalesce(async () => request && pull(request)).run;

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
      request = api.pinRequest();
      const timer = setInterval(recover, RETRY_MS);
      cleanups = [
        () => clearInterval(timer),
        watch(store, selectAwake, follow),
        api.socket.on('connect', now),
        api.socket.on('records:changed', now),
        api.socket.on('entry:changed', hear),
        heard.flush,
      ];
      follow();
    },
    stop() {
      request = null;
      cleanups.splice(0).forEach(cleanup => cleanup());
      api.socket.close();
    },
  };
}
