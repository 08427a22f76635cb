const EARTH_RADIUS_M = 6371000;
const MAX_ALLOWANCE_M = 100;

/** A fix that is less accurate than this decides nothing. */
export const MAX_ACCURACY_M = 200;

/** Indoors, a rough fix still falls within about this of where the phone is. */
const INDOOR_ERROR_M = 500;

const radians = degrees => (degrees * Math.PI) / 180;
const haversine = degrees => Math.sin(radians(degrees) / 2) ** 2;

/** The great-circle distance between two `{lat, lng}` points, in metres. */
export function distanceM(a, b) {
  const h =
    haversine(b.lat - a.lat) +
    Math.cos(radians(a.lat)) *
      Math.cos(radians(b.lat)) *
      haversine(b.lng - a.lng);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(h, 1)));
}

/** Of these sites, the ones where a person may clock in. */
export const assignedSites = (user, sites) =>
  sites.filter(site => !site.retired && user.siteIds.includes(site.id));

const measure = (fix, sites) =>
  sites.map(site => {
    const metres = distanceM(fix, site);
    return {site, metres, beyondEdgeM: metres - site.radiusM};
  });

const least = (measured, key) =>
  [...measured].sort((a, b) => a[key] - b[key])[0];

const inMetres = metres =>
  metres < 10000
    ? `${Math.round(metres)} m`
    : `${Math.round(metres / 1000)} km`;

function refusalFor(fix, closest, spell) {
  if (!closest) {
    return {code: 'no_site', details: {}};
  }
  if (fix.accuracyM > MAX_ACCURACY_M) {
    return {code: 'weak_fix', details: {accuracy: spell(fix.accuracyM)}};
  }
  const details = {
    site: closest.site.name,
    radiusM: closest.site.radiusM,
    distanceM: Math.round(closest.metres),
    radius: spell(closest.site.radiusM),
    distance: spell(closest.metres),
  };
  return {code: 'outside_site', details};
}

/**
 * The clock-in's location check, as `{passed, site, distanceM, refusal}`. `site`
 * is the nearest that passes or, when none does, the one whose edge is closest. `spell` words a distance.
 */
export function checkSites(fix, sites, spell = inMetres) {
  const measured = measure(fix, sites);
  const allowanceM = Math.min(fix.accuracyM, MAX_ALLOWANCE_M);
  const passing = measured.filter(
    ({beyondEdgeM}) =>
      fix.accuracyM <= MAX_ACCURACY_M && beyondEdgeM <= allowanceM,
  );
  const passed = passing.length > 0;
  const best = least(passing, 'metres') ?? least(measured, 'beyondEdgeM');
  return {
    passed,
    site: best?.site ?? null,
    distanceM: best ? Math.round(best.metres) : null,
    refusal: passed ? null : refusalFor(fix, best, spell),
  };
}

/** Whether a clock-out was at one of the sites, or null when the fix is too weak to tell. */
export function isOnSite(fix, sites) {
  if (fix.accuracyM <= MAX_ACCURACY_M) {
    return checkSites(fix, sites).passed;
  }
  const mayBeThere = measure(fix, sites).some(
    ({beyondEdgeM}) => beyondEdgeM <= fix.accuracyM,
  );
  return mayBeThere ? null : false;
}

/** Whether a fix, however rough, is what a phone inside one of the sites might give. */
export const isNearSite = (fix, sites) =>
  measure(fix, sites).some(({beyondEdgeM}) => beyondEdgeM <= INDOOR_ERROR_M);
