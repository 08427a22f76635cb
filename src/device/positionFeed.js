import Geolocation from '@react-native-community/geolocation';
import {Platform} from 'react-native';

const PERMISSION_DENIED = 1;
const POSITION_UNAVAILABLE = 2;

const MAX_AGE_MS = 15000;
const QUIET_MS = 20000;

Geolocation.setRNConfiguration({
  skipPermissionRequests: true,
  authorizationLevel: 'whenInUse',
  locationProvider: 'android',
  enableBackgroundLocationUpdates: false,
});

// The library's watch ids collide and its watches share one set of options, so
// everyone who wants positions listens to a single watch.
const listeners = new Set();
let watchId = null;
let quietTimer = null;
let refused = false;

function onPosition({coords, timestamp, mocked}) {
  if (listeners.size === 0) return;
  const now = Date.now();
  // iOS starts with its last position, however old. Android sends only new ones,
  // and stamps them with satellite time, which the phone's clock may not match.
  const at = Platform.OS === 'ios' ? Math.round(timestamp) : now;
  if (Math.abs(now - at) > MAX_AGE_MS || coords.accuracy < 0) return;

  const fix = {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    mocked: Boolean(mocked),
    at,
  };
  expectAnother();
  [...listeners].forEach(listener => listener.onFix(fix));
}

function onError({code}) {
  // On iOS "unavailable" means "not yet", and the watch carries on.
  const off = code === POSITION_UNAVAILABLE && Platform.OS === 'android';
  if (!off && code !== PERMISSION_DENIED) return;
  refused = true;
  const refusal = off ? 'location_off' : 'location_denied';
  [...listeners].forEach(listener => listener.onRefusal?.(refusal));
}

// Android's precise watch is satellites alone, and hears nothing indoors.
// iOS blends its sources, and a single request there would kill the watch.
function askWifiAndCells() {
  if (Platform.OS !== 'android') return;
  Geolocation.getCurrentPosition(onPosition, onError, {
    enableHighAccuracy: false,
    timeout: QUIET_MS,
    // With 0, setting the phone's clock back would make yesterday's position pass as new.
    maximumAge: Number.MIN_SAFE_INTEGER,
  });
}

function expectAnother() {
  clearTimeout(quietTimer);
  quietTimer = setTimeout(() => {
    // A watch that began while location was off stays dead after it is turned on.
    if (refused) return start();
    askWifiAndCells();
    expectAnother();
  }, QUIET_MS);
}

function stop() {
  clearTimeout(quietTimer);
  if (watchId !== null) Geolocation.clearWatch(watchId);
  watchId = null;
}

function start() {
  stop();
  refused = false;
  watchId = Geolocation.watchPosition(onPosition, onError, {
    enableHighAccuracy: true,
    distanceFilter: 0,
  });
  askWifiAndCells();
  expectAnother();
}

/**
 * Calls `onFix(fix)` with each fresh position, and `onRefusal(code)` when the
 * phone will give none, until the returned function is called.
 */
export function listenForPositions(listener) {
  listeners.add(listener);
  // Starting again gets a newcomer a prompt answer from a phone that is lying still.
  start();
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) stop();
  };
}
