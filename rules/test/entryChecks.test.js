import assert from 'node:assert/strict';
import {test} from 'node:test';
import {findTimeZone} from '../calendar.js';
import {proposalFor, proposedTimes} from '../corrections.js';
import {overlaps, timesProblem} from '../entryChecks.js';
import {timeFlags, withTimeFlags} from '../flags.js';
import {clockChangeMin, instantsAt} from '../localTime.js';
import {MONDAY, ZONE, at, day, entry, times} from './support/hours.js';

const NOW = at(day(1), '12:00');
const on = text => times(MONDAY, text);
const rest = (start, end) => ({start: at(MONDAY, start), end: at(MONDAY, end)});
const shift = on('09:00-17:00');

const PROBLEMS = [
  ['clock_in_required', {...shift, clockIn: null}],
  ['out_before_in', {...shift, clockOut: at(MONDAY, '08:59')}],
  ['out_before_in', on('09:00-09:00')],
  ['time_in_future', times(day(1), '09:00-12:01')],
  ['date_too_far', times('2006-04-13', '09:00-17:00')],
  ['break_ends_before_start', {...shift, breaks: [rest('13:00', '12:00')]}],
  ['break_outside_entry', {...shift, breaks: [rest('08:50', '09:10')]}],
  ['break_outside_entry', on('09:00-17:00 16:50-17:10')],
  ['breaks_overlap', on('09:00-17:00 12:00-12:30 12:29-12:45')],
  ['breaks_overlap', on('09:00- 12:00- 13:00-13:10')],
];

for (const [code, given] of PROBLEMS) {
  test(`typed times are refused with ${code}`, () => {
    assert.equal(timesProblem(given, NOW).code, code);
  });
}

test('a problem points to the break as it was listed', () => {
  assert.deepEqual(
    timesProblem(on('09:00-17:00 15:00-15:10 16:55-17:05'), NOW),
    {code: 'break_outside_entry', field: 'breaks', index: 1},
  );
});

test('breaks may touch each other and the ends of the shift', () => {
  const touching = on('09:00-17:00 09:00-09:10 09:10-09:20 16:50-17:00');
  assert.equal(timesProblem(touching, NOW), null);
});

test('touching entries do not overlap, and an open one overlaps all that follows', () => {
  assert.equal(overlaps(on('09:00-13:00'), on('13:00-17:00')), false);
  assert.equal(overlaps(on('09:00-13:00:01'), on('13:00-17:00')), true);
  assert.equal(overlaps(on('09:00-'), times(day(30), '09:00-10:00')), true);
});

test('a skipped local time has no instant, and a repeated one has two', () => {
  assert.deepEqual(instantsAt('2026-03-08', '02:30', ZONE), []);
  const repeated = instantsAt('2026-11-01', '01:30', ZONE);
  assert.deepEqual(repeated, [
    '2026-11-01T06:30:00.000Z',
    '2026-11-01T07:30:00.000Z',
  ]);
  assert.equal(clockChangeMin(...repeated, ZONE), -60);
});

test('a zone is found however it is typed', () => {
  assert.equal(findTimeZone(' america/new york '), 'America/New_York');
  assert.equal(findTimeZone('Mars/Olympus'), null);
});

test('a forgotten shift needs review once it passes sixteen hours', () => {
  const forgotten = entry(MONDAY, '09:00-');
  assert.equal(
    Boolean(withTimeFlags(forgotten, at(day(1), '01:00')).inReview),
    false,
  );
  assert.equal(
    Boolean(withTimeFlags(forgotten, at(day(1), '01:00:01')).inReview),
    true,
  );
});

test('a break is long once it passes ninety minutes', () => {
  assert.deepEqual(timeFlags(on('09:00-17:00 12:00-13:30')), []);
  assert.deepEqual(timeFlags(on('09:00-17:00 12:00-13:31')), ['long_break']);
});

test('a request holds only what it changes, so a later edit survives its approval', () => {
  const request = proposalFor(shift, on('09:00-18:00'));
  const edited = on('08:30-17:00 12:00-12:30');
  assert.deepEqual(
    proposedTimes(edited, request),
    on('08:30-18:00 12:00-12:30'),
  );
});
