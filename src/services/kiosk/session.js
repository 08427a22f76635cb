import {Refusal} from '@punchwell/rules/refusal';
import {selectKiosk, selectKioskUnsent} from '@redux/kioskSelectors';
import {kioskChanged, kioskCleared} from '@redux/slices/kiosk';
import {watch} from '@redux/watch';
import {createMutex} from '@utils/mutex';
import {wipeKiosk} from './pairing';

// Kept, so that a restart with no signal doesn't bring the names back.
const ENDING_KEY = 'ending';

const ENDED = 'kiosk_ended';
/** The server has no such kiosk, as after a restore. Paired again, it can deliver what it holds. */
const UNKNOWN = 'kiosk_unknown';

const selectIsSpent = ({kiosk}) =>
  kiosk.ending === ENDED &&
  Object.values(kiosk.outboxes).every(({items}) => items.length === 0);

/** The kiosk's token, from pairing to the end. It starts and stops the other services, in order. */
export function createKioskSession({store, api, device, services}) {
  const {keychain, storage} = device;
  const runExclusive = createMutex();
  let token = null;
  let unwatch = null;

  const others = () => Object.values(services).filter(each => each !== session);

  async function end(code) {
    await storage.setItem(ENDING_KEY, code).catch(() => {});
    store.dispatch(kioskChanged({ending: code}));
  }

  async function start() {
    token = (await keychain.read().catch(() => null))?.token ?? null;
    const ending = token ? await storage.getItem(ENDING_KEY) : UNKNOWN;
    store.dispatch(kioskChanged({ending}));
    // If one of them fails to start, those before it must still be stopped.
    unwatch = () => {};
    for (const service of others()) await service.start?.();
    unwatch = watch(store, selectIsSpent, isSpent => isSpent && clear());
    if (selectIsSpent(store.getState())) clear();
  }

  async function stop() {
    if (!unwatch) return;
    unwatch();
    unwatch = null;
    for (const service of others().reverse()) {
      await Promise.allSettled([service.stop?.()]);
    }
    token = null;
  }

  const clear = () =>
    runExclusive(async () => {
      await stop();
      await wipeKiosk(device);
      store.dispatch(kioskCleared());
    });

  const session = {
    token: () => token,
    resume: () => runExclusive(start),
    suspend: () => runExclusive(stop),

    /** Leaves nothing of the kiosk on the tablet, unsent punches included. */
    clear,

    refused: code =>
      runExclusive(async () => {
        const isNews = token && store.getState().kiosk.ending !== code;
        if (isNews && [ENDED, UNKNOWN].includes(code)) await end(code);
      }),

    /** Takes the place of a kiosk that the server has lost. */
    pairAgain: code =>
      runExclusive(async () => {
        const call = {method: 'POST', path: '/kiosks/pair', body: {code}};
        const {id, token: next} = await api.requestWith(null, call);
        const state = store.getState();
        if (selectKioskUnsent(state).length > 0) {
          const {org} = await api.requestWith(next, {path: '/kiosk'});
          if (org.id !== selectKiosk(state)?.org.id)
            throw new Refusal('kiosk_of_another');
        }
        await stop();
        await keychain.write({userId: id, token: next});
        await storage.removeItem(ENDING_KEY);
        await start();
      }),
  };
  return session;
}
