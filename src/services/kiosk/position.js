import {MINUTE_MS} from '@punchwell/rules/calendar';
import {selectForeground} from '@redux/selectors';
import {freshFix} from '../position';

const EVERY_MS = 2 * MINUTE_MS;
const GOOD_FOR_MS = 5 * MINUTE_MS;

/** Where the tablet is, if it may say. It looks now and then, so that no punch waits for a position. */
export function createPosition({store, device}) {
  let latest = null;
  let timer = null;

  async function look() {
    if (!selectForeground(store.getState())) return;
    if ((await device.permissions.check('location')) !== 'granted') return;
    latest = {fix: await freshFix(device), at: device.clock.now()};
  }
  const refresh = () => look().catch(() => {});

  return {
    fix: () =>
      latest && Math.abs(device.clock.now() - latest.at) <= GOOD_FOR_MS
        ? latest.fix
        : null,
    start() {
      refresh();
      timer = setInterval(refresh, EVERY_MS);
    },
    stop: () => clearInterval(timer),
  };
}
