import assert from 'node:assert/strict';
import {test} from 'node:test';
import {HOUR_MS, msBetween} from '../calendar.js';
import {clockOutReminderAt, expectedEnd, hasOverrun} from '../overrun.js';
import {MONDAY, at, day, entry, times} from './support/hours.js';

const shiftsOn = (date, text) =>
  text
    .split(' ')
    .map(span => times(date, span))
    .map(({clockIn, clockOut}) => ({start: clockIn, end: clockOut}));

const overran = (worked, shifts, entries = []) =>
  hasOverrun({...worked, ...expectedEnd(worked, shifts, entries)});

for (const [name, scheduled, worked, end] of [
  ['on time', '09:00-13:00', '09:00-', '13:00'],
  ['late', '09:00-13:00', '12:45-', '13:00'],
  ['called in early', '17:00-22:00', '13:30-', '22:00'],
  ['an extra morning', '17:00-22:00', '08:00-', null],
  ['after the shift', '09:00-13:00', '13:00-', null],
  ['back to back', '13:00-17:00 09:00-13:00 17:15-19:00', '09:00-', '19:00'],
  [
    'the first half of a split',
    '09:00-13:00 17:00-21:00',
    '09:00- 11:00-11:15',
    '13:00',
  ],
  [
    'on an ordinary break in it',
    '09:00-13:00 17:00-21:00',
    '09:00- 11:00-',
    '13:00',
  ],
  ['the second half', '09:00-13:00 17:00-21:00', '16:55-', '21:00'],
  ['early for the second half', '09:00-13:00 14:00-18:00', '12:50-', '18:00'],
  [
    'resting through the gap',
    '09:00-13:00 17:00-21:00',
    '09:00- 12:55-',
    '21:00',
  ],
  [
    'having rested through it',
    '09:00-13:00 17:00-21:00',
    '09:00- 13:10-16:50',
    '21:00',
  ],
]) {
  test(`the scheduled end: ${name}`, () => {
    const {scheduledEnd} = expectedEnd(
      entry(MONDAY, worked),
      shiftsOn(MONDAY, scheduled),
      [],
    );
    assert.equal(scheduledEnd, end && at(MONDAY, end));
  });
}

test('a scheduled entry is reminded of after 15 minutes, and overruns after 2 hours', () => {
  const shifts = shiftsOn(MONDAY, '17:00-22:00');
  assert.equal(overran(entry(MONDAY, '17:00-23:59'), shifts), false);
  assert.equal(overran(entry(MONDAY, '17:00-00:00'), shifts), true);
  assert.equal(
    clockOutReminderAt(expectedEnd(entry(MONDAY, '17:00-'), shifts, [])),
    at(MONDAY, '22:15'),
  );
});

test('a new hire with no schedule overruns after 12 hours', () => {
  assert.equal(overran(entry(MONDAY, '07:00-19:00'), []), false);
  assert.equal(overran(entry(MONDAY, '07:00-19:01'), []), true);
});

test('someone who works 13 hours overruns at 15, going only by settled entries of the last four weeks', () => {
  const usual = (date, fields) => [entry(date, '07:00-20:00', fields)];
  const long = entry(MONDAY, '07:00-21:59');
  assert.equal(overran(long, [], usual(day(-28))), false);
  assert.equal(overran(entry(MONDAY, '07:00-22:00'), [], usual(day(-1))), true);
  for (const others of [
    usual(day(-29)),
    usual(day(1)),
    usual(day(-1), {inReview: true}),
    usual(day(-1), {standing: 'void'}),
  ]) {
    assert.equal(overran(long, [], others), true);
  }
});

test('the two hours are real ones on the nights that the clocks change', () => {
  for (const date of ['2026-03-07', '2026-10-31']) {
    const shifts = shiftsOn(date, '18:00-00:45');
    const {overrunsAt} = expectedEnd(entry(date, '18:00-'), shifts, []);
    assert.equal(msBetween(shifts[0].end, overrunsAt), 2 * HOUR_MS);
  }
});
