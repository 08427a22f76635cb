import {
  assignedSites,
  checkSites,
  distanceM,
  isOnSite,
} from '@punchwell/rules/geofence';
import {tappedBy} from '@punchwell/rules/punches';
import {Refusal} from '@punchwell/rules/refusal';

// Each answers with the `{changes, raise}` that a punch's position brings to its entry.

const NO_PLACE = {changes: {}, raise: []};

const fixIn = ({lat, lng, accuracyM, mocked}) =>
  lat == null || lng == null
    ? null
    : {lat, lng, accuracyM: accuracyM ?? 0, mocked};

/** The person's sites, and one more that may no longer be among them. */
const sitesOf = ({w, user}, siteId) =>
  w.tx.list('sites', {
    orgId: w.orgId,
    id: [...user.siteIds, siteId].filter(Boolean),
  });

/** `side` is `in` or `out`. From before a location erasure, only the check's result is kept. */
function recorded({w, user, tap}, side, {fix, site, onSite}) {
  const isKept =
    fix && !(tap.queued && tappedBy(user.locationErasedAt, tap, w.now));
  const position = isKept && {
    [`${side}Lat`]: fix.lat,
    [`${side}Lng`]: fix.lng,
    [`${side}DistanceM`]: site ? Math.round(distanceM(fix, site)) : null,
  };
  return {
    changes: {...position, [`${side}OnSite`]: onSite},
    raise: [
      onSite === false && 'outside_site',
      fix?.mocked && 'mock_location',
    ].filter(Boolean),
  };
}

/** Refuses a live clock-in that is off site. A queued one keeps the site that the phone matched. */
export async function placeClockIn(punch) {
  const {user, tap, body} = punch;
  const fix = fixIn(body);
  const sites = await sitesOf(punch, body.siteId);
  const assigned = assignedSites(user, sites);
  const check = fix
    ? checkSites(fix, assigned)
    : {passed: false, site: assigned[0]};
  if (!check.passed && !tap.queued) {
    throw new Refusal(check.refusal.code, check.refusal.details);
  }
  const matched = !check.passed && sites.find(({id}) => id === body.siteId);
  const site = matched || check.site;
  const {changes, raise} = recorded(punch, 'in', {
    fix,
    site,
    onSite: check.passed,
  });
  return {changes: {...changes, siteId: site?.id ?? null}, raise};
}

/** Never refuses. Leaving from any of the person's sites counts as on site. */
export async function placeClockOut(punch, entry) {
  const fix = fixIn(punch.body);
  if (!fix) return NO_PLACE;
  const sites = await sitesOf(punch, entry.siteId);
  const site = sites.find(({id}) => id === entry.siteId);
  const allowed = [...assignedSites(punch.user, sites), site].filter(Boolean);
  return recorded(punch, 'out', {fix, site, onSite: isOnSite(fix, allowed)});
}
