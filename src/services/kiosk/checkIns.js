import {SECOND_MS} from '@punchwell/rules/calendar';
import {selectKioskEnding, selectKioskUnsent} from '@redux/kioskSelectors';
import {selectAwake} from '@redux/selectors';
import {connectionChanged} from '@redux/slices/connection';
import {watch} from '@redux/watch';
import {coalesce} from '@utils/coalesce';

const EVERY_MS = 30 * SECOND_MS;
const AFTER_FAILURE_MS = 10 * SECOND_MS;

const selectAllSent = state => selectKioskUnsent(state).length === 0;

/**
 * A kiosk has no socket, so it checks in with the server: it hands back what a restore has lost,
 * fetches the list, says what it has unsent, and hears whose data has been erased.
 */
export function createCheckIns({store, api, services}) {
  let isRunning = false;
  let timer = null;
  let cleanups = [];

  async function tellStatus() {
    const {punches, position} = services;
    const unsent = selectKioskUnsent(store.getState());
    const {mocked, ...fix} = position.fix() ?? {};
    const {erased} = await api.request({
      method: 'PUT',
      path: '/kiosk/status',
      body: {
        unsent: unsent.length,
        oldestUnsentAt: unsent[0]?.at,
        userIds: punches.owners(),
        ...fix,
      },
    });
    for (const erasure of erased) await punches.erase(erasure);
  }

  async function checkIn() {
    await services.punches.recover();
    await services.list.fetch();
    await tellStatus();
  }

  /** Resolves after a check-in that began after this call. A failure is left in `connection.syncError`. */
  const {run: now} = coalesce(async () => {
    clearTimeout(timer);
    if (!isRunning) return;
    store.dispatch(connectionChanged({syncing: true}));
    const syncError = await checkIn().then(
      () => null,
      error => error,
    );
    store.dispatch(connectionChanged({syncing: false, syncError}));
    const isBrief = syncError && !selectKioskEnding(store.getState());
    if (isRunning)
      timer = setTimeout(now, isBrief ? AFTER_FAILURE_MS : EVERY_MS);
  });

  return {
    now,
    start() {
      isRunning = true;
      cleanups = [selectAwake, selectAllSent].map(selector =>
        watch(store, selector, isSo => isSo && now()),
      );
      now();
    },
    stop() {
      isRunning = false;
      clearTimeout(timer);
      cleanups.splice(0).forEach(cleanup => cleanup());
    },
  };
}
