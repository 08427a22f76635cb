import fc from 'fast-check';
import {SECOND_MS, addMs} from '../../calendar.js';
import {RULE_SET_NAMES} from '../../ruleSets.js';

const HOUR_S = 3600;

/** An organisation's rules, with one of these sets. */
export const rulesUnder = (...ruleSets) =>
  fc.record({
    ruleSet: fc.noBias(fc.constantFrom(...ruleSets)),
    timeZone: fc.constantFrom(
      'America/Los_Angeles',
      'Europe/Berlin',
      'Asia/Kathmandu',
      'Australia/Lord_Howe',
      'Pacific/Kiritimati',
      'Pacific/Pago_Pago',
    ),
    weekStartDay: fc.integer({min: 0, max: 6}),
    overtimeDailyHours: fc.constantFrom(0, 7.5, 8, 10),
    overtimeWeeklyHours: fc.constantFrom(0, 20, 37.5, 40),
    doubleDailyHours: fc.constantFrom(0, 12),
    paidBreakMaxMin: fc.constantFrom(0, 30),
    dayStartsAt: fc.constantFrom('00:00', '04:00', '12:30'),
    fortnightFrom: fc.constantFrom('2025-01-05', '2026-06-08'),
  });

export const payRules = rulesUnder(...RULE_SET_NAMES);

const seconds = (min, max) => fc.noBias(fc.integer({min, max}));

const stretch = fc.record({
  off: fc.oneof(
    {arbitrary: seconds(0, 22 * HOUR_S), weight: 8},
    {arbitrary: seconds(0, 2 * HOUR_S), weight: 2},
    seconds(22 * HOUR_S, 70 * HOUR_S),
  ),
  work: seconds(1, 9 * HOUR_S),
  rests: fc.array(fc.tuple(seconds(1, 2 * HOUR_S), seconds(1, 4 * HOUR_S)), {
    maxLength: 2,
  }),
});

// Each is a few days before a clock change in one of the zones.
const firstInstant = fc.constantFrom(
  '2025-03-05T00:00:00.000Z',
  '2025-03-27T00:00:00.000Z',
  '2025-10-01T00:00:00.000Z',
  '2025-10-24T00:00:00.000Z',
);

/** One person's closed shifts, to the second, in order and never overlapping. */
export const shifts = (minLength, maxLength) =>
  fc
    .tuple(firstInstant, fc.array(stretch, {minLength, maxLength, size: 'max'}))
    .map(([first, stretches]) => {
      let cursor = first;
      const after = length => (cursor = addMs(cursor, length * SECOND_MS));
      return stretches.map(({off, work, rests}) => {
        const clockIn = after(off);
        const breaks = rests.map(([length, before]) => ({
          start: after(before),
          end: after(length),
        }));
        return {clockIn, breaks, clockOut: after(work)};
      });
    });

/** The list, and the same list in another order. */
export const withShuffle = lists =>
  lists.chain(list =>
    fc.tuple(
      fc.constant(list),
      fc.shuffledSubarray(list, {minLength: list.length}),
    ),
  );
