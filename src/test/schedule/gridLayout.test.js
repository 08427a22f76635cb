import moment from 'moment-timezone';
import {briefNames} from '@screens/manager/schedule/briefNames';
import {
  columnOf,
  gridDate,
  gridLayout,
} from '@screens/manager/schedule/gridLayout';

const org = {timeZone: 'America/New_York', pastRules: []};

const layoutOf = (start, end, from = '2026-03-02') =>
  gridLayout(org, from, [
    {start: new Date(start).toISOString(), end: new Date(end).toISOString()},
  ]);

const describePart = ({start, end, ends}) =>
  [
    columnOf(start),
    moment(start).format('HH:mm'),
    moment(end).format('HH:mm'),
    ...ends,
  ].join(' ');

test.each([
  [
    'after the clocks go forward',
    '2026-03-08T10:00Z',
    '2026-03-08T18:00Z',
    ['6 06:00 14:00 start end'],
  ],
  [
    'over the skipped hour',
    '2026-03-07T22:00-05:00',
    '2026-03-08T06:00-04:00',
    ['5 22:00 23:59 start', '6 00:00 06:00 end'],
  ],
  [
    'from midnight to midnight',
    '2026-03-03T00:00-05:00',
    '2026-03-04T00:00-05:00',
    ['1 00:00 23:59 start end'],
  ],
  [
    'from the week before',
    '2026-03-01T08:00-05:00',
    '2026-03-03T08:00-05:00',
    ['0 00:00 23:59', '1 00:00 08:00 end'],
  ],
  ['in another week', '2026-03-09T00:00-04:00', '2026-03-09T08:00-04:00', []],
])(
  'a shift %s is drawn at the organisation’s times',
  (_, start, end, parts) => {
    expect(layoutOf(start, end).events.map(describePart)).toEqual(parts);
  },
);

test.each([
  ['West Loop, Logan Square', 'West, Logan'],
  ['Café Sol Norte, Café Sol Sur', 'Norte, Sur'],
  ['Store 12 Main St, Store 14 Main St', '12, 14'],
  ['Server, Server assistant', 'Server, assistant'],
  ['North Gate, North Yard, South Gate, South Yard', 'NG, NY, SG, SY'],
  ['Dishwasher, Dishrunner', '1, 2'],
])('in a narrow cell, %s are told apart as %s', (names, briefs) => {
  expect([...briefNames(names.split(', ')).values()].join(', ')).toBe(briefs);
});

test('a shift within the repeated hour is still drawn', () => {
  const {events} = layoutOf(
    '2026-11-01T05:45Z',
    '2026-11-01T06:15Z',
    '2026-11-01',
  );
  expect(events.map(describePart)).toEqual(['0 01:45 01:46 start end']);
});

test('the hours on show widen to hold every shift', () => {
  expect(
    layoutOf('2026-03-03T09:00-05:00', '2026-03-03T21:00-05:00'),
  ).toMatchObject({minHour: 6, maxHour: 20});
  expect(
    layoutOf('2026-03-03T04:30-05:00', '2026-03-03T21:01-05:00'),
  ).toMatchObject({minHour: 3, maxHour: 23});
});

test('short shifts are tall enough to tap, and neither overlap nor leave the grid', () => {
  const at = time => new Date(`2026-03-03T${time}-05:00`).toISOString();
  const shifts = [
    ['06:00', '06:15'],
    ['06:30', '12:00'],
    ['20:00', '20:15'],
    ['20:45', '21:00'],
  ].map(([start, end]) => ({start: at(start), end: at(end)}));
  expect(
    gridLayout(org, '2026-03-02', shifts).events.map(({box}) => box),
  ).toEqual([
    {top: 0, height: 44},
    {top: 44, height: 100},
    {top: 272, height: 44},
    {top: 316, height: 44},
  ]);
});

test('no phone’s zone changes its clocks in the week that the calendar is given', () => {
  const [before, after] = [gridDate(-2), gridDate(9)];
  const changing = moment.tz
    .names()
    .filter(name =>
      moment.tz.zone(name).untils.some(at => before < at && at < after),
    );
  expect(changing).toEqual([]);
});
