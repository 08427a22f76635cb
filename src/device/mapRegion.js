const METRES_PER_DEGREE = 111320;
const MIN_REACH_M = 100;
const PADDING = 1.5;
// As a share of a region's size. The padding leaves room for this much.
const SLACK = 0.1;

function extent(points, centreOf, reachOf) {
  const low = Math.min(...points.map(p => centreOf(p) - reachOf(p)));
  const high = Math.max(...points.map(p => centreOf(p) + reachOf(p)));
  return {centre: (low + high) / 2, span: (high - low) * PADDING};
}

const latReach = ({radiusM = 0}) =>
  Math.max(radiusM, MIN_REACH_M) / METRES_PER_DEGREE;
const lngReach = point =>
  latReach(point) / Math.max(Math.cos((point.lat * Math.PI) / 180), 0.01);

/** Whether `region` shows nearly what `other` does. */
export const isLike = (region, other) =>
  ['latitude', 'longitude'].every(axis =>
    [axis, `${axis}Delta`].every(
      key =>
        Math.abs(region[key] - other[key]) < region[`${axis}Delta`] * SLACK,
    ),
  );

/**
 * A map region that shows every `{lat, lng, radiusM?}` whole, or undefined if there
 * are none. Its size is capped, because Apple's map throws on one larger than the world.
 */
export function regionAround(points) {
  if (points.length === 0) return undefined;
  const lat = extent(points, point => point.lat, latReach);
  const lng = extent(points, point => point.lng, lngReach);
  return {
    latitude: lat.centre,
    longitude: lng.centre,
    latitudeDelta: Math.min(lat.span, 170),
    longitudeDelta: Math.min(lng.span, 350),
  };
}
