import {MINUTE_MS, msBetween} from '@punchwell/rules/calendar';
import {checkSites} from '@punchwell/rules/geofence';
import {REFUSALS, Refusal} from '@punchwell/rules/refusal';
import {selectMySites} from '@redux/punchSelectors';
import {selectSites} from '@redux/selectors';
import {distanceText} from '@utils/formats';

const FIX_TIMEOUT_MS = 12000;
// Earlier is a remembered position. Later, the app was put away and may have woken anywhere.
const FRESH_WITHIN_MS = 30000;

// A fix is within its accuracy only two times in three, and nearly always within this many times it.
const SURE_ACCURACIES = 3;

const CHECK_LIFE_MS = 2 * MINUTE_MS;

/** Whether a site check still holds, after the person's time at the camera or over a choice. */
export const isStillFresh = ({at}, now) =>
  Math.abs(msBetween(at, now)) <= CHECK_LIFE_MS;

const PERMISSION_REFUSALS = {
  approximate: 'location_approximate',
  unavailable: 'location_restricted',
};

/** Asks for precise location if need be, and refuses without it. */
export async function allowLocation(device) {
  const answer = await device.permissions.request('location');
  if (answer !== 'granted') {
    throw new Refusal(PERMISSION_REFUSALS[answer] ?? 'location_denied');
  }
}

/** Where the phone is now, as `{lat, lng, accuracyM, mocked}`. It waits a while for one that `isEnough`. */
export async function freshFix(device, isEnough) {
  const askedAt = device.clock.now();
  const {lat, lng, accuracyM, mocked, at} = await device.location
    .getFix({timeoutMs: FIX_TIMEOUT_MS, isEnough})
    .catch(({code}) => {
      throw new Refusal(code in REFUSALS ? code : 'location_timeout');
    });
  if (Math.abs(at - askedAt) > FRESH_WITHIN_MS)
    throw new Refusal('location_timeout');
  return {lat, lng, accuracyM, mocked};
}

/** A fix to check against these sites. A phone's first is rough, so a near miss waits for a better one. */
export const fixForSites = (device, sites) =>
  freshFix(device, fix => {
    const {passed, site, distanceM} = checkSites(fix, sites);
    return (
      passed ||
      !site ||
      distanceM > site.radiusM + SURE_ACCURACIES * fix.accuracyM
    );
  });

/** Finds the phone and checks it against the person's sites, as `{fix, site, distanceM, refusal}`. */
export async function checkMySites({store, device}) {
  await allowLocation(device);
  const fix = await fixForSites(device, selectMySites(store.getState()));
  const state = store.getState();
  const spell = metres => distanceText(metres, device.locale.country());
  const check = checkSites(fix, selectMySites(state), spell);
  if (check.refusal?.code !== 'outside_site') return {fix, ...check};

  const open = Object.values(selectSites(state)).filter(site => !site.retired);
  const {passed, site, distanceM} = checkSites(fix, open);
  if (!passed) return {fix, ...check};
  const refusal = {code: 'site_not_yours', details: {site: site.name}};
  return {fix, site, distanceM, refusal};
}
