// A watch speaks only when the position changes, so a still one is started again this often.
const QUIET_MS = 20000;

const listeners = new Set();
let watchId = null;
let quietTimer = null;

function onPosition({coords}) {
  const fix = {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    // A browser can't tell. The server notes where each punch came from instead.
    mocked: false,
    at: Date.now(),
  };
  [...listeners].forEach(listener => listener.onFix(fix));
}

// "Unavailable" may mean "not yet", and the watch carries on.
function onError(error) {
  if (error.code !== error.PERMISSION_DENIED) return;
  [...listeners].forEach(listener => listener.onRefusal?.('location_denied'));
}

function stop() {
  clearTimeout(quietTimer);
  if (watchId !== null) navigator.geolocation.clearWatch(watchId);
  watchId = null;
}

function start() {
  stop();
  watchId = navigator.geolocation.watchPosition(onPosition, onError, {
    enableHighAccuracy: true,
    maximumAge: 0,
  });
  quietTimer = setTimeout(start, QUIET_MS);
}

/**
 * Calls `onFix(fix)` with each fresh position until the returned function is called. Everyone
 * shares one watch, since a second would hear nothing until the device had moved.
 */
export function listenForPositions(listener) {
  listeners.add(listener);
  start();
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) stop();
  };
}
