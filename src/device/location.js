import {MAX_ACCURACY_M} from '@punchwell/rules/geofence';
import {failure} from './failure';
import {permissions} from './permissions';
import {listenForPositions} from './positionFeed';

function bestFixWithin(timeoutMs) {
  let timer;
  let stop;
  return new Promise((resolve, reject) => {
    let best = null;
    timer = setTimeout(
      () => (best ? resolve(best) : reject(failure('location_timeout'))),
      timeoutMs,
    );
    stop = listenForPositions({
      onFix(fix) {
        if (fix.accuracyM <= MAX_ACCURACY_M) resolve(fix);
        else if (!best || fix.accuracyM <= best.accuracyM) best = fix;
      },
      onRefusal: code => reject(failure(code)),
    });
  }).finally(() => {
    clearTimeout(timer);
    stop();
  });
}

/** Fresh positions, as `{lat, lng, accuracyM, mocked, at}`. Never prompts. */
export const location = {
  /** The first fix that is precise enough for the site check, or else the best in time. */
  async getFix({timeoutMs}) {
    // Android reports a missing permission and "location is off" as the same error.
    if ((await permissions.check('location')) !== 'granted') {
      throw failure('location_denied');
    }
    return bestFixWithin(timeoutMs);
  },

  watch: onFix => listenForPositions({onFix}),
};
