import {distanceM} from '@punchwell/rules/geofence';
import {marksInSight} from '@components/map/Streets';
import {clustersOf, viewAround} from '@components/map/projection';

const SIZE = {width: 320, height: 220};

test.each([
  ['Chicago', 41.88, -87.62],
  ['Quito', -0.18, -78.47],
  ['Tromsø', 69.65, 18.96],
  ['the date line', -16.8, 179.9999],
])(
  'the scale is true, and a tap lands where it was made, at %s',
  (_, lat, lng) => {
    const site = {lat, lng, radiusM: 200};
    const view = viewAround([site], SIZE);
    expect(view.pointOf(site)).toEqual({x: 160, y: 110});
    expect(view.stepM).toBe(200);

    const tapped = view.placeAt({x: 190, y: 70});
    expect(view.lengthOf(distanceM(site, tapped))).toBeCloseTo(50, 1);
    expect(tapped.lat).toBeGreaterThan(lat);
    expect(Math.abs(tapped.lng)).toBeLessThanOrEqual(180);
    expect(view.pointOf(tapped).x).toBeCloseTo(190);
  },
);

test('a street map gathers 5,000 people into a few marks, which part as it zooms in', () => {
  const people = Array.from({length: 5000}, (_, id) => ({
    id,
    lat: 41 + Math.floor(id / 100) / 100,
    lng: -87 + (id % 100) / 100,
    warning: id === 4321 ? 'Simulated' : undefined,
  }));
  const at = latSpan =>
    marksInSight({people}, {lat: 41.25, lng: -86.5, latSpan}, SIZE);

  const far = at(1);
  expect(far.length).toBeLessThan(20);
  expect(far.reduce((sum, {count}) => sum + count, 0)).toBe(5000);
  expect(far.filter(({warning}) => warning)).toHaveLength(1);
  expect(at(0.1).length).toBeLessThan(100);
  expect(at(0.005)).toMatchObject([{id: 2550, count: 1}]);
});

test('far-flung places all fit, and neighbours among them gather', () => {
  const places = [
    {lat: 41.88, lng: -87.62},
    {lat: 41.89, lng: -87.63},
    {lat: 34.05, lng: -118.24},
  ];
  const clusters = clustersOf(places, viewAround(places, SIZE), 30);
  expect(clusters.map(({members}) => members.length)).toEqual([2, 1]);
  expect(
    clusters.filter(({x, y}) => x < 0 || x > 320 || y < 0 || y > 220),
  ).toEqual([]);
});
