import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {regionAround} from '../../device/mapRegion';
import SiteMap from '../../device/SiteMap';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Circle: 'Circle',
  Marker: 'Marker',
}));

const SITE = {
  id: 'dock',
  name: 'Dock Street',
  lat: 41.9,
  lng: -87.6,
  radiusM: 500,
};
const ANA = {id: 'ana', name: 'Ana', lat: 41.901, lng: -87.6, color: 'blue'};

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

function show(props) {
  const animateToRegion = jest.fn();
  const map = more => (
    <SiteMap
      sites={[SITE]}
      colors={{stroke: 'blue', fill: 'azure'}}
      {...props}
      {...more}
    />
  );
  render(map(), {createNodeMock: () => ({animateToRegion})});
  fireEvent(screen.root, 'mapReady');
  animateToRegion.mockClear();
  return {animateToRegion, change: more => screen.rerender(map(more))};
}

test('the view moves for a new person, but not for each step, nor for one who is among the rest', () => {
  const {animateToRegion, change} = show();
  const bo = {id: 'bo', lat: 41.92, lng: -87.6};
  change({people: [ANA]});
  expect(animateToRegion).not.toHaveBeenCalled();
  change({people: [ANA, bo]});
  change({people: [ANA, {...bo, lat: 41.95}]});
  expect(animateToRegion).toHaveBeenCalledTimes(1);
});

test('marks are drawn in place of people, and a view at rest is told', () => {
  const onView = jest.fn();
  const mark = {key: 'a', lat: 41, lng: -87, title: 'Ana', picture: 'AL'};
  const {change} = show({
    sites: [],
    people: [ANA, {...ANA, id: 'bo'}],
    marks: [mark],
    onView,
  });
  expect(screen.UNSAFE_getByType('Marker').props).toMatchObject({
    coordinate: {latitude: 41, longitude: -87},
    title: 'Ana',
    children: 'AL',
  });
  const region = {latitude: 41, longitude: -87, latitudeDelta: 2};
  fireEvent(screen.root, 'regionChangeComplete', region);
  expect(onView).toHaveBeenCalledWith({lat: 41, lng: -87, latSpan: 2});
  change({people: [{...ANA, id: 'far', lat: 30}]});
  expect(onView).toHaveBeenLastCalledWith(null);
});

test('a tapped place stays under the finger, and a typed one is flown to', () => {
  const onPick = jest.fn();
  const {animateToRegion, change} = show({onPick});
  fireEvent.press(screen.root, {
    nativeEvent: {
      coordinate: {latitude: 41.912344, longitude: -87.61},
      position: {x: 9, y: 9},
    },
  });
  expect(onPick).toHaveBeenCalledWith({lat: 41.912344, lng: -87.61});
  change({sites: [{...SITE, lat: 41.91234, lng: -87.61}]});
  expect(animateToRegion).not.toHaveBeenCalled();

  change({sites: [{...SITE, lat: 40}]});
  expect(animateToRegion.mock.calls[0][0].latitude).toBeCloseTo(40);
});

test.each([
  ['android', false, 1],
  ['android', true, 0],
  ['ios', false, 0],
])(
  'on %s, with tiles reported %s, the map fails %i times',
  (os, loaded, failures) => {
    jest.replaceProperty(Platform, 'OS', os);
    const onFail = jest.fn();
    show({onFail});
    if (loaded) fireEvent(screen.root, 'mapLoaded');
    act(() => jest.advanceTimersByTime(60_000));
    expect(onFail).toHaveBeenCalledTimes(failures);
  },
);

test("a region holds a site's whole circle, which spans more degrees in the north", () => {
  const region = regionAround([{lat: 60, lng: 10, radiusM: 1113.2}]);
  expect(region.latitude).toBeCloseTo(60, 6);
  expect(region.latitudeDelta).toBeCloseTo(0.03, 6);
  expect(region.longitudeDelta).toBeCloseTo(0.06, 6);
});

test('a region is never larger than the world, and nothing has none', () => {
  const region = regionAround([
    {lat: 90, lng: -179},
    {lat: -89, lng: 179},
  ]);
  expect(region.latitudeDelta).toBeLessThan(180);
  expect(region.longitudeDelta).toBeLessThan(360);
  expect(regionAround([])).toBeUndefined();
});

test("a tap on a site's name tells which site it is", () => {
  const onSitePress = jest.fn();
  show({onSitePress});
  fireEvent(screen.UNSAFE_getByType('Marker'), 'calloutPress');
  expect(onSitePress).toHaveBeenCalledWith('dock');
});
