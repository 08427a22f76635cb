import {MINUTE_MS} from '@punchwell/rules/calendar';
import {MAX_ACCURACY_M, distanceM} from '@punchwell/rules/geofence';
import {selectCurrentEntry} from '@redux/punchSelectors';
import {selectForeground, selectOffline} from '@redux/selectors';
import {sharingChanged} from '@redux/slices/liveLocation';
import {watch} from '@redux/watch';
import {createMutex} from '@utils/mutex';
import {freshFix} from './position';

const EVERY_MS = MINUTE_MS;
const EVERY_M = 50;

function selectMayShare(state) {
  const entry = selectCurrentEntry(state);
  return (
    entry?.standing === 'counted' &&
    !entry.onPhoneOnly &&
    selectForeground(state) &&
    !selectOffline(state) &&
    !state.session.ended
  );
}

// A vaguer one would draw someone streets away from where they are.
const isPrecise = fix => fix !== null && fix.accuracyM <= MAX_ACCURACY_M;

/** Calls `report` with a position each minute and each 50 m, or with null when the phone has none. */
function followPosition(device, report) {
  let following = true;
  let last = null;
  let timer = setTimeout(refresh, EVERY_MS);

  function take(fix) {
    if (!following) return;
    last = fix;
    clearTimeout(timer);
    timer = setTimeout(refresh, EVERY_MS);
    report(fix);
  }

  async function refresh() {
    const fix = await freshFix(device).catch(() => null);
    take(isPrecise(fix) ? fix : null);
  }

  const unwatch = device.location.watch(fix => {
    if (isPrecise(fix) && (!last || distanceM(last, fix) >= EVERY_M)) take(fix);
  });

  return {
    refresh,
    stop() {
      following = false;
      clearTimeout(timer);
      unwatch();
    },
  };
}

/** Sends a position, or withdraws it for null. One request at a time, so the newest word arrives last. */
function createPublisher(store, request) {
  let newest = null;
  const runExclusive = createMutex();

  function send(fix) {
    if (fix !== newest || selectOffline(store.getState())) return undefined;
    const {lat, lng, accuracyM, mocked} = fix ?? {};
    const body = {lat, lng, accuracyM, mocked};
    const call = fix ? {method: 'PUT', body} : {method: 'DELETE'};
    // Nothing is retried: another position follows, and the server lets an old one lapse.
    return request({path: '/live-position', ...call}).catch(() => {});
  }

  return fix => {
    if (fix === newest) return;
    newest = fix;
    store.dispatch(sharingChanged(fix !== null));
    runExclusive(() => send(fix));
  };
}

/** Shows the managers where this phone is, only while its owner is clocked in with the app open. */
export function createLiveLocation({store, api, device}) {
  let follower = null;
  let cleanups = [];

  function unfollow() {
    follower?.stop();
    follower = null;
  }

  return {
    start() {
      const publish = createPublisher(store, api.pinRequest());
      function follow(mayShare) {
        unfollow();
        if (mayShare) follower = followPosition(device, publish);
        else publish(null);
      }
      cleanups = [
        unfollow,
        watch(store, selectMayShare, follow),
        // The server drops a position along with its socket.
        api.socket.on('connect', () => follower?.refresh()),
      ];
      follow(selectMayShare(store.getState()));
    },
    stop: () => cleanups.splice(0).forEach(cleanup => cleanup()),
  };
}
