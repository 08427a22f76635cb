import {unitFor} from '@utils/distance';

const METRES_PER_DEGREE = 111195;
const MIN_REACH_M = 50;
// Room for a pin above the places, a name under them, and the scale.
const MARGIN = {x: 56, y: 48};
const LONGEST_STEP = 72;

/** Degrees east, the short way round. */
const wrapped = degrees => ((((degrees + 180) % 360) + 360) % 360) - 180;

function extent(places, metresOf) {
  const ends = places.flatMap(place => {
    const reach = place.radiusM ?? MIN_REACH_M;
    return [metresOf(place) - reach, metresOf(place) + reach];
  });
  const [low, high] = [Math.min(...ends), Math.max(...ends)];
  return {middle: (low + high) / 2, span: high - low};
}

const metresPerLngAt = lat =>
  METRES_PER_DEGREE * Math.max(Math.cos((lat * Math.PI) / 180), 0.01);

/** The largest of 1, 2, 5, 10, 20… that is no more than `most`. */
function roundDown(most) {
  const power = 10 ** Math.floor(Math.log10(most));
  return power * ([5, 2].find(times => times * power <= most) ?? 1);
}

/**
 * A flat, north-up view of `width` by `height` that holds every `{lat, lng, radiusM?}` whole.
 * `stepM` is a distance for its grid and scale, which is round in a `country`'s units.
 */
export function viewAround(places, {width, height}, country) {
  const [origin] = places;
  const metresPerLng = metresPerLngAt(origin.lat);
  const eastOf = ({lng}) => wrapped(lng - origin.lng) * metresPerLng;
  const northOf = ({lat}) => (lat - origin.lat) * METRES_PER_DEGREE;
  const east = extent(places, eastOf);
  const north = extent(places, northOf);
  const metresPerPoint = Math.max(
    east.span / (width - 2 * MARGIN.x),
    north.span / (height - 2 * MARGIN.y),
  );
  const longestM = LONGEST_STEP * metresPerPoint;
  const unitM = unitFor(country, longestM).metres;

  return {
    width,
    height,
    stepM: roundDown(longestM / unitM) * unitM,
    lengthOf: metres => metres / metresPerPoint,
    pointOf: place => ({
      x: width / 2 + (eastOf(place) - east.middle) / metresPerPoint,
      y: height / 2 - (northOf(place) - north.middle) / metresPerPoint,
    }),
    placeAt({x, y}) {
      const eastM = east.middle + (x - width / 2) * metresPerPoint;
      const northM = north.middle - (y - height / 2) * metresPerPoint;
      return {
        lat: origin.lat + northM / METRES_PER_DEGREE,
        lng: wrapped(origin.lng + eastM / metresPerLng),
      };
    },
  };
}

/** Where places fall on a street map that is centred on `{lat, lng}`, and `latSpan` degrees high. */
export function viewAt({lat, lng, latSpan}, {width, height}) {
  const pointsPerLat = height / latSpan;
  const pointsPerLng = (pointsPerLat * metresPerLngAt(lat)) / METRES_PER_DEGREE;
  return {
    pointOf: place => ({
      x: width / 2 + wrapped(place.lng - lng) * pointsPerLng,
      y: height / 2 - (place.lat - lat) * pointsPerLat,
    }),
  };
}

/** Gathers places that would be drawn within `reach` of each other, as `{x, y, members}`. */
export function clustersOf(places, view, reach) {
  const clusters = [];
  for (const place of places) {
    const {x, y} = view.pointOf(place);
    const near = clusters.find(at => Math.hypot(at.x - x, at.y - y) < reach);
    if (near) near.members.push(place);
    else clusters.push({x, y, members: [place]});
  }
  return clusters;
}
