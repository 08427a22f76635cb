import {deviceError} from './deviceError.js';

const METRES_PER_DEGREE = 111195;

// Where the phone is until its owner's organisation has a site.
const SOMEWHERE = {lat: 41.8827, lng: -87.6233};

const PLACES = {
  onSite: {northM: 30, accuracyM: 10},
  away: {northM: 800, accuracyM: 10},
  weak: {northM: 30, accuracyM: 350},
  approximate: {northM: 1200, accuracyM: 3000},
};

const FAILURES = {
  noFix: 'location_timeout',
  off: 'location_off',
  denied: 'location_denied',
};

/** Reports the position that the controls name, measured from one of `findSites()`. */
export function createLocation({controls, clock, findSites}) {
  async function locate({position, site}) {
    if (FAILURES[position]) {
      throw deviceError(FAILURES[position]);
    }
    if (!PLACES[position]) {
      return position;
    }
    const sites = await findSites();
    const {lat, lng} =
      sites.find(({name}) => name === site) ?? sites[0] ?? SOMEWHERE;
    const {northM, accuracyM} = PLACES[position];
    return {lat: lat + northM / METRES_PER_DEGREE, lng, accuracyM};
  }

  async function getFix({isEnough = () => true} = {}) {
    const fixes = [await locate(controls.get())].flat().map(place => ({
      accuracyM: 10,
      mocked: false,
      ...place,
      at: clock.now(),
    }));
    return fixes.find(isEnough) ?? fixes.at(-1);
  }

  function watch(onFix) {
    let watching = true;
    // A phone's watcher stays quiet while there is no fix.
    const report = () =>
      getFix().then(
        fix => watching && onFix(fix),
        () => {},
      );
    report();
    const unsubscribe = controls.subscribe((after, before) => {
      if (after.position !== before.position || after.site !== before.site) {
        report();
      }
    });
    return () => {
      watching = false;
      unsubscribe();
    };
  }

  return {getFix, watch};
}
