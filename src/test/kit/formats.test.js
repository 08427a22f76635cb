import moment from 'moment';
import {createFormats} from '@utils/formats';

// New Year's Eve 2027 in Chicago, when UTC is in 2028 already.
const place = {
  timeZone: 'America/Chicago',
  clock: {now: () => Date.parse('2028-01-01T03:00:00Z')},
};
const en = createFormats({...place, language: 'en', uses24Hour: false});
const es = createFormats({...place, language: 'es', uses24Hour: true});

const plain = text => text.replace(/\s/g, ' ');

const NINE_AM = '2027-01-08T15:05:59.000Z';
const TEN_PM = '2027-01-09T04:00:00.000Z';

test.each([
  ['time', [NINE_AM], '9:05 AM', '09:05'],
  ['time', ['2027-07-08T15:05:00.000Z'], '10:05 AM', '10:05'],
  ['clockTime', ['00:00'], '12:00 AM', '00:00'],
  ['clockTime', ['12:30'], '12:30 PM', '12:30'],
  ['timeRange', [NINE_AM, TEN_PM], '9:05 AM – 10:00 PM', '09:05 – 22:00'],
  ['timeRange', [NINE_AM, null], '9:05 AM – now', '09:05 – ahora'],
  [
    'timeRange',
    [TEN_PM, '2027-01-09T12:00:00.000Z'],
    '10:00 PM – 6:00 AM (+1)',
    '22:00 – 06:00 (+1)',
  ],
  ['dateTime', [TEN_PM], '8 Jan 2027, 10:00 PM', '8 ene 2027, 22:00'],
  ['date', ['2027-01-08'], '8 Jan 2027', '8 ene 2027'],
  ['day', [TEN_PM], 'Fri 8 Jan', 'Vie 8 ene'],
  ['longDay', ['2027-01-08'], 'Friday 8 January', 'Viernes 8 de enero'],
  ['day', ['2026-01-08'], 'Thu 8 Jan 2026', 'Jue 8 ene 2026'],
  ['dayMonth', ['2027-12-31'], '31 Dec', '31 dic'],
  ['dayMonth', ['2028-01-01'], '1 Jan 2028', '1 ene 2028'],
  [
    'longDay',
    ['2028-01-08'],
    'Saturday 8 January 2028',
    'Sábado 8 de enero de 2028',
  ],
  [
    'relativeDay',
    ['2028-01-08', '2027-12-31'],
    'Sat 8 Jan 2028',
    'Sáb 8 ene 2028',
  ],
  ['shortDay', ['2026-01-08'], '8 Jan 2026', '8 ene 2026'],
  ['weekdayName', [0], 'Sunday', 'Domingo'],
  ['relativeDay', [TEN_PM, '2027-01-08'], 'Today', 'Hoy'],
  ['relativeDay', [TEN_PM, '2027-01-09'], 'Yesterday', 'Ayer'],
  ['relativeDay', [TEN_PM, '2027-01-07'], 'Tomorrow', 'Mañana'],
  ['relativeDay', [TEN_PM, '2027-01-06'], 'Fri 8 Jan', 'Vie 8 ene'],
  ['dateRange', ['2027-01-04', '2027-01-04'], '4 Jan 2027', '4 ene 2027'],
  [
    'dateRange',
    ['2027-01-04', '2027-01-10'],
    '4 – 10 Jan 2027',
    '4 – 10 ene 2027',
  ],
  [
    'dateRange',
    ['2027-03-29', '2027-04-04'],
    '29 Mar – 4 Apr 2027',
    '29 mar – 4 abr 2027',
  ],
  [
    'dateRange',
    ['2026-12-28', '2027-01-03'],
    '28 Dec 2026 – 3 Jan 2027',
    '28 dic 2026 – 3 ene 2027',
  ],
  ['number', [7.5], '7.5', '7,5'],
  ['distance', [799.6], '800 m', '800 m'],
  ['distance', [999.6], '1 km', '1 km'],
  ['distance', [1240], '1.2 km', '1,2 km'],
  ['name', [{name: 'Sam Rivera'}], 'Sam Rivera', 'Sam Rivera'],
  [
    'name',
    [{erasedAt: NINE_AM, formerNumber: 2}],
    'Former employee 2',
    'Exempleado 2',
  ],
])('%s%j is "%s"', (format, args, english, spanish) => {
  expect([en[format](...args), es[format](...args)].map(plain)).toEqual([
    english,
    spanish,
  ]);
});

test.each([
  [0, '0 min'],
  [59.9, '59 min'],
  [450, '7 h 30 min'],
  [2400, '40 h'],
  [-65, '−1 h 5 min'],
  [-0.5, '0 min'],
])('%d minutes are "%s"', (minutes, text) => {
  expect(plain(en.duration(minutes))).toBe(text);
});

test('a line never breaks between a figure and its unit', () => {
  const line = [en.time(NINE_AM), en.duration(450), en.distance(80)].join(' ');
  expect(line.split(' ').map(plain)).toEqual([
    '9:05 AM',
    '7 h',
    '30 min',
    '80 m',
  ]);
});

test('a timer counts whole seconds, past a day and never below zero', () => {
  expect([-500, 3723999, 90000000].map(en.timer)).toEqual([
    '0:00:00',
    '1:02:03',
    '25:00:00',
  ]);
});

test('Spanish dates leave moment in English for everyone else', () => {
  expect(moment.locale()).toBe('en');
});

test('a US phone has the month first in English, and feet and miles in both languages', () => {
  const inUs = language => createFormats({...place, language, country: 'US'});
  const us = inUs('en');
  const texts = [
    us.date('2027-06-09'),
    us.fullDate('2027-06-09'),
    us.dateRange('2027-06-07', '2027-06-13'),
    us.dateRange('2027-05-31', '2027-06-06'),
    us.distance(100),
    us.distance(800),
    inUs('es').date('2027-06-09'),
    inUs('es').distance(2400),
  ];
  expect(texts.map(text => text.replace(/\s/g, ' '))).toEqual([
    'Jun 9, 2027',
    'Wed, Jun 9, 2027',
    'Jun 7 – 13, 2027',
    'May 31 – Jun 6, 2027',
    '330 ft',
    '0.5 mi',
    '9 jun 2027',
    '1.5 mi',
  ]);
});
