import {SECOND_MS, toInstant} from '@punchwell/rules/calendar';
import {selectClockOffsetMs} from '@redux/punchSelectors';
import {connectionChanged} from '@redux/slices/connection';

const KEY = 'time.offsetMs';
// A clock that is this close is left alone, so that timers don't stutter with the network.
const CLOSE_ENOUGH_MS = SECOND_MS;

/** The server's time on this phone: its own clock, plus how far off the last answers showed it to be. */
export function createTime({store, device: {clock, storage}}) {
  let isSignedIn = false;

  const offsetMs = () => store.getState().connection.clockOffsetMs;

  function setOffset(clockOffsetMs) {
    store.dispatch(connectionChanged({clockOffsetMs}));
    if (isSignedIn) storage.setItem(KEY, String(clockOffsetMs)).catch(() => {});
  }

  return {
    now: () => toInstant(clock.now() + selectClockOffsetMs(store.getState())),

    /** Call as a request leaves. Gives the function that takes the `Server-Time` of its answer. */
    measure() {
      const askedAt = clock.now();
      return serverTime => {
        // The server read its clock at some moment between the question and the answer.
        const least = Date.parse(serverTime) - clock.now();
        const most = Date.parse(serverTime) - askedAt;
        const nearest = Math.min(Math.max(offsetMs(), least), most);
        if (least <= most && Math.abs(nearest - offsetMs()) > CLOSE_ENOUGH_MS) {
          setOffset(nearest);
        }
      };
    },

    async start() {
      const stored = Number(await storage.getItem(KEY).catch(() => 0));
      const known = offsetMs() || stored;
      isSignedIn = true;
      if (known) setOffset(known);
    },
    stop: () => void (isSignedIn = false),
    signOut: () => storage.removeItem(KEY),
  };
}
