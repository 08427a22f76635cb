import {
  MINUTE_MS,
  SECOND_MS,
  addMs,
  localDate,
} from '@punchwell/rules/calendar';
import fc from 'fast-check';
import {
  blankTime,
  readTimes,
  typedTimes,
} from '@screens/timesheets/times/typedTimes';

const zone = 'America/Chicago';
const now = '2027-12-01T00:00:00.000Z';
const instant = text => new Date(text).toISOString();
const read = (typed, options) =>
  readTimes(typed, {zone, now, mayStayOpen: () => false, ...options});

/** Form values from "YYYY-MM-DD HH:mm" for each end, and "HH:mm-HH:mm" for each break. */
function typed(clockIn, clockOut, ...breaks) {
  const point = (date, time = '') => ({...blankTime(date), time});
  return {
    clockIn: point(...clockIn.split(' ')),
    clockOut: point(...clockOut.split(' ')),
    breaks: breaks.map(text => {
      const [start, end] = text.split('-').map(time => point(null, time));
      return {start, end};
    }),
  };
}

test('an untouched form gives back the entry to the millisecond, in any zone and across clock changes', () => {
  const nights = [
    ['America/Chicago', '2027-03-14T08:00Z'],
    ['America/Chicago', '2027-11-07T07:00Z'],
    ['Australia/Lord_Howe', '2027-04-03T15:00Z'],
    ['America/Havana', '2027-11-07T05:00Z'],
    ['Asia/Kathmandu', '2027-06-01T18:15Z'],
  ];
  const gap = fc.oneof(
    ...[1, 90, 1500].map(minutes =>
      fc.integer({min: SECOND_MS, max: minutes * MINUTE_MS}),
    ),
  );
  fc.assert(
    fc.property(
      fc.constantFrom(...nights),
      gap,
      fc.array(fc.tuple(gap, gap), {maxLength: 3}),
      gap,
      ([timeZone, change], lead, rests, tail) => {
        let time = addMs(change, -lead);
        const after = ms => (time = addMs(time, ms));
        const entry = {
          clockIn: time,
          breaks: rests.map(([work, rest]) => ({
            start: after(work),
            end: after(rest),
          })),
          clockOut: after(tail),
        };
        const values = typedTimes(
          entry,
          localDate(entry.clockIn, timeZone),
          timeZone,
        );
        expect(read(values, {zone: timeZone})).toMatchObject({
          times: entry,
          problem: null,
        });
      },
    ),
    {seed: 3, numRuns: 500},
  );
});

test('changing one time leaves the seconds of the others', () => {
  const entry = {
    clockIn: instant('2027-06-07T09:00:41-05:00'),
    clockOut: instant('2027-06-07T17:00:12-05:00'),
    breaks: [
      {
        start: instant('2027-06-07T12:00:05-05:00'),
        end: instant('2027-06-07T12:30:50-05:00'),
      },
    ],
  };
  const values = typedTimes(entry, '2027-06-07', zone);
  const endingAt = time =>
    read({...values, clockOut: {...values.clockOut, time}});

  expect(endingAt('17:30').times).toEqual({
    ...entry,
    clockOut: instant('2027-06-07T17:30-05:00'),
  });
  const {times, problem} = endingAt('12:30');
  expect(problem).toBeNull();
  expect(times.breaks[0].end).toBe(times.clockOut);
});

test('the breaks of a night shift find their own dates', () => {
  const {times} = read(
    typed('2027-06-07 22:00', '2027-06-08 06:00', '23:45-00:15', '03:00-03:10'),
  );
  expect(times.breaks).toEqual([
    {
      start: instant('2027-06-07T23:45-05:00'),
      end: instant('2027-06-08T00:15-05:00'),
    },
    {
      start: instant('2027-06-08T03:00-05:00'),
      end: instant('2027-06-08T03:10-05:00'),
    },
  ]);
});

test('a break can run from the first 01:45 to the second 01:15', () => {
  const values = typed('2027-11-06 22:00', '2027-11-07 06:00', '01:45-01:15');
  values.breaks[0].start.turn = 0;
  values.breaks[0].end.turn = 1;
  expect(read(values)).toMatchObject({
    problem: null,
    times: {
      breaks: [
        {
          start: instant('2027-11-07T06:45Z'),
          end: instant('2027-11-07T07:15Z'),
        },
      ],
    },
  });
});

const DAY = ['2027-06-07 09:00', '2027-06-07 17:00'];

test.each([
  ['clock_in_required', 'clockIn', ['2027-06-07', DAY[1], '12:00-12:30']],
  ['clock_out_required', 'clockOut', [DAY[0], '2027-06-07']],
  ['out_before_in', 'clockOut', [DAY[0], '2027-06-07 05:00', '12:00-12:30']],
  ['out_before_in', 'clockOut', [DAY[0], DAY[0]]],
  ['time_in_future', 'clockOut', [DAY[0], '2027-12-07 17:00']],
  ['date_too_far', 'clockIn', ['2007-06-07 09:00', DAY[1]]],
  ['time_skipped', 'clockIn', ['2027-03-14 02:30', '2027-03-14 09:00']],
  [
    'time_skipped',
    'breaks',
    ['2027-03-13 22:00', '2027-03-14 06:00', '02:15-03:15'],
  ],
  ['time_repeated', 'clockOut', ['2027-11-06 18:00', '2027-11-07 01:30']],
  [
    'time_repeated',
    'breaks',
    ['2027-11-06 22:00', '2027-11-07 06:00', '01:15-02:15'],
  ],
  ['break_incomplete', 'breaks', [...DAY, '12:00-']],
  ['break_incomplete', 'breaks', [...DAY, '-12:00']],
  ['break_ends_before_start', 'breaks', [...DAY, '12:30-12:00']],
  ['break_outside_entry', 'breaks', [...DAY, '08:00-08:30']],
  ['break_outside_entry', 'breaks', [...DAY, '16:45-17:15']],
  [
    'break_outside_entry',
    'breaks',
    [DAY[0], '2027-06-07 23:50', '23:45-00:15'],
  ],
  ['breaks_overlap', 'breaks', [...DAY, '12:00-12:30', '12:15-12:45']],
])('%s is reported on %s for %j', (code, field, input) => {
  expect(read(typed(...input)).problem).toMatchObject({code, field});
});
