import {holdTurn} from '../tabs';

const BASE = '/app';

const holds = new Set();

window.addEventListener('beforeunload', event => {
  if (holds.size > 0) event.preventDefault();
});

let isGoingBack = false;
window.addEventListener('popstate', () => {
  isGoingBack = true;
  setTimeout(() => (isGoingBack = false));
});

/** What a browser has and a phone doesn't: an address, and ways to leave that the app can't refuse. */
export const page = {
  base: BASE,
  path: () => location.pathname + location.search,
  forgetAddress: () => history.replaceState(null, '', BASE),
  /** Whether what is happening now was set off by the browser's Back or Forward. */
  isGoingBack: () => isGoingBack,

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
