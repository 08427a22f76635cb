import {holdTurn} from '../tabs';

const BASE = '/app';

const holds = new Set();

window.addEventListener('beforeunload', event => {
  if (holds.size > 0) event.preventDefault();
});

/** What a browser has and a phone doesn't: an address, and ways to leave that the app can't refuse. */
export const page = {
  base: BASE,
  path: () => location.pathname + location.search,

  /** Until the returned function is called, a reload, an update or another tab must ask or wait. */
  hold() {
    const release = holdTurn();
    holds.add(release);
    return () => {
      holds.delete(release);
      release();
    };
  },
  isHeld: () => holds.size > 0,

  /** Reloads without asking. */
  restart() {
    holds.clear();
    location.reload();
  },
};
