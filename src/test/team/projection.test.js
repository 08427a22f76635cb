import {distanceM} from '@punchwell/rules/geofence';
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
