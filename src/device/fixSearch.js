import {MAX_ACCURACY_M} from '@punchwell/rules/geofence';
import {failure} from './failure';

const WARM_UP_MS = 60000;

const isUsable = fix => fix.accuracyM <= MAX_ACCURACY_M;

/** Fresh positions, as `{lat, lng, accuracyM, mocked, at}`, from a phone's feed or a browser's. Never prompts. */
export function createLocation({permissions, listenForPositions}) {
  /** The first fix that `isEnough`, or else the best in time, or null. */
  function search(timeoutMs, isEnough) {
    let timer;
    let stop;
    return new Promise((resolve, reject) => {
      let best = null;
      timer = setTimeout(() => resolve(best), timeoutMs);
      stop = listenForPositions({
        onFix(fix) {
          if (isUsable(fix) && isEnough(fix)) resolve(fix);
          else if (!best || fix.accuracyM <= best.accuracyM) best = fix;
        },
        onRefusal: code => reject(failure(code)),
      });
    }).finally(() => {
      clearTimeout(timer);
      stop();
    });
  }

  return {
    /** The first fix that is precise enough for the site check and `isEnough`, or else the best in time. */
    async getFix({timeoutMs, isEnough = isUsable}) {
      // Android reports a missing permission and "location is off" as the same error.
      if ((await permissions.check('location')) !== 'granted') {
        throw failure('location_denied');
      }
      const fix = await search(timeoutMs, isEnough);
      // With no network, finding satellites takes an unbroken half minute, which no single try lasts.
      if (!fix || !isUsable(fix)) search(WARM_UP_MS, isUsable).catch(() => {});
      if (!fix) throw failure('location_timeout');
      return fix;
    },

    watch: onFix => listenForPositions({onFix}),
  };
}
