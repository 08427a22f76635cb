import {
  formatCoordinates,
  parseCoordinates,
} from '@screens/manager/team/sites/coordinates';

const read = text => {
  const {place, problem} = parseCoordinates(text);
  return problem ?? formatCoordinates(place);
};

test.each([
  '40.7125, -74.005',
  '  40.7125,-74.005\n',
  '40.7125 -74.005',
  '40.7125\t−74.005',
  '+40.7125; - 74.005',
  '(40.7125, -74.005)',
  '40.7125 / -74.005',
  '40.7125, -74.005.',
  '40,7125 -74,005',
  '40,7125, -74,005',
  '40,7125,-74,005',
  '40,7125; –74,005',
  '40.7125° N, 74.005° W',
  '40,7125° N, 74,005° O',
  '40.7125n 74.005w',
  'N 40.7125 W 74.005',
  '74.005 W, 40.7125 N',
  '40.7125 N, -74.005 W',
  '40.7125° north · 74.005° west',
  '40,7125 norte, 74,005 oeste',
  'Lat: 40.7125, Long: -74.005',
  'longitud=-74.005 latitud=40.7125',
  'Latitude: 40.7125 N Longitude: 74.005 W',
  `40°42'45.0"N 74°00'18.0"W`,
  '40° 42′ 45″ N, 74° 0′ 18″ W',
  '40º42’45”N 74º00’18”O',
  `40°42'45,0''N 74°0'18,0''W`,
  '40 42 45 N 74 0 18 W',
  `N40°42.75' W74°0.3'`,
  '40 42.75, -74 0.3',
  'geo:40.7125,-74.005?z=17',
  'geo:0,0?q=40.7125,-74.005(Depot)',
  'https://www.google.com/maps/@40.7125,-74.005,17z',
  'https://www.google.com/maps/place/Caf%C3%A9/@40.7,-74.1,17z/data=!4m6!8m2!3d40.7125!4d-74.005!16s',
  'https://www.google.com/maps/search/?api=1&query=40.7125%2C-74.005',
  'https://www.google.com/maps/search/40.7125,+-74.005?entry=tts',
  'maps.google.com/?q=40.7125,-74.005',
  'Dropped pin https://maps.apple.com/?ll=40.7125,-74.005&q=100%25%20Pizza',
  'https://maps.apple.com/place?coordinate=40.7125%2C-74.005&name=Pin',
  'https://www.openstreetmap.org/#map=17/40.7125/-74.005',
  'https://www.openstreetmap.org/?mlat=40.7125&mlon=-74.005#map=12/40.6/-74.2',
  'https://www.bing.com/maps?cp=40.7125%7E-74.005&lvl=16',
  'https://waze.com/ul?ll=40.7125%2C-74.005&navigate=yes',
])('%j is the same place as clean input', text => {
  expect(read(text)).toBe('40.7125, -74.005');
});

test.each([
  ['40.7, -74.0', '40.7, -74'],
  ['40,-75', '40, -75'],
  ['48,8566,2,3522', '48.8566, 2.3522'],
  ['33.87 S 151.21 E', '-33.87, 151.21'],
  [`-0°30' -78°30'`, '-0.5, -78.5'],
  ['0.0000001, 0', '0, 0'],
])('%j is %s', (text, place) => {
  expect(read(text)).toBe(place);
});

test.each([
  [' ', 'blank'],
  ['40.7125', 'unreadable'],
  ['40,7', 'unreadable'],
  ['48,85,2', 'unreadable'],
  ['40.7 S 74.0', 'unreadable'],
  ['40.7 N, 74.0 S', 'unreadable'],
  ['-40.7 N, 74.0 W', 'unreadable'],
  [`40°72'N 74°00'W`, 'unreadable'],
  [`40°42'45"N`, 'unreadable'],
  ['40° 42', 'unreadable'],
  ['40.7, -74.0, 12', 'unreadable'],
  ['350 Fifth Avenue, 10118', 'unreadable'],
  ['1 '.repeat(100), 'unreadable'],
  ['151.21, -33.87', 'lat'],
  ['40.7, -740', 'lng'],
  ['https://maps.app.goo.gl/Xy12AbC34', 'link'],
  ['geo:0,0?q=350+Fifth+Avenue', 'link'],
])('%j is refused as %s', (text, problem) => {
  expect(read(text)).toBe(problem);
});
