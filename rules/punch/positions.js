import {
  assignedSites,
  checkSites,
  distanceM,
  isNearSite,
  isOnSite,
} from '../geofence.js';
import {isAway} from '../kiosks.js';
import {tappedBy} from '../punches.js';
import {Refusal} from '../refusal.js';
import {combine} from './effects.js';

export const NO_PLACE_OUT = {
  outLat: null,
  outLng: null,
  outDistanceM: null,
  outOnSite: null,
};

// Each answers with the `{changes, raise}` that a punch's position brings to its entry.

const predatesErasure = ({person: {locationErasedAt}, now}, punch) =>
  punch.queued
    ? tappedBy(locationErasedAt, punch, now)
    : punch.at < locationErasedAt;

/** `side` is `in` or `out`. From before a location erasure, only the check's result is kept. */
function recorded(known, punch, side, {site, onSite}) {
  const {fix} = punch;
  const position = fix &&
    !predatesErasure(known, punch) && {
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

/** A kiosk is at its site, unless its tablet says otherwise. Only then is a position kept. */
function atKiosk(known, punch, side) {
  const {person, sites} = known;
  const site = sites.find(({id}) => id === punch.siteId);
  const isAllowed =
    side === 'out' || assignedSites(person, sites).includes(site);
  const hasMoved = isAway(punch.fix, site);
  const {changes} = recorded(
    known,
    {...punch, fix: hasMoved ? punch.fix : null},
    side,
    {site, onSite: isAllowed && !hasMoved},
  );
  return {changes, raise: isAllowed ? [] : ['outside_site']};
}

/** The flags that a kiosk's position brings to any of its punches. */
export function tabletPosition({sites}, {source, siteId, fix}) {
  if (source !== 'kiosk' || !fix) return null;
  const site = sites.find(({id}) => id === siteId);
  const raise = [
    isAway(fix, site) && 'kiosk_moved',
    fix.mocked && 'mock_location',
  ];
  return {raise: raise.filter(Boolean)};
}

/** Refuses a live clock-in that is off site. A queued one keeps the site that the phone matched. */
export function clockInPosition(known, punch) {
  if (punch.source === 'kiosk') {
    const site = known.sites.find(({id}) => id === punch.siteId);
    const changes = {siteId: site?.id ?? null};
    return combine(atKiosk(known, punch, 'in'), {changes});
  }
  const {person, sites} = known;
  const assigned = assignedSites(person, sites);
  const check = punch.fix
    ? checkSites(punch.fix, assigned)
    : {passed: false, site: assigned[0]};
  if (!check.passed && !punch.queued) {
    throw new Refusal(check.refusal.code, check.refusal.details);
  }
  const matched = !check.passed && sites.find(({id}) => id === punch.siteId);
  const site = matched || check.site;
  const {changes, raise} = recorded(known, punch, 'in', {
    site,
    onSite: check.passed,
  });
  return {changes: {...changes, siteId: site?.id ?? null}, raise};
}

/** Never refuses. Leaving from any of the person's sites counts as on site. */
export function clockOutPosition(known, punch, entry) {
  if (punch.source === 'kiosk') return atKiosk(known, punch, 'out');
  const {person, sites} = known;
  if (!punch.fix) return {changes: {}, raise: ['no_position']};
  const site = sites.find(({id}) => id === entry.siteId);
  const allowed = [...assignedSites(person, sites), site].filter(Boolean);
  const onSite = isOnSite(punch.fix, allowed);
  const isUsable = onSite !== null || isNearSite(punch.fix, allowed);
  return combine(recorded(known, punch, 'out', {site, onSite}), {
    [isUsable ? 'lower' : 'raise']: ['no_position'],
  });
}
