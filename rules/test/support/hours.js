import {addDays} from '../../calendar.js';
import {instantsAt} from '../../localTime.js';
import {DEFAULT_RULES} from '../../payRules.js';

export const ZONE = 'America/Chicago';
export const MONDAY = '2026-04-13';
export const HOURLY = {hourly: true, ruleSet: null, pastRules: []};

export const orgWith = rules => ({
  ...DEFAULT_RULES,
  timeZone: ZONE,
  createdAt: '2025-01-06T12:00:00.000Z',
  pastRules: [],
  ...rules,
});

/** The date so many days after `MONDAY`. */
export const day = offset => addDays(MONDAY, offset);

/** The instant of a local HH:mm or HH:mm:ss. */
export function at(date, time, timeZone = ZONE) {
  const [instant] = instantsAt(date, time.slice(0, 5), timeZone);
  return `${instant.slice(0, 17)}${time.slice(6) || '00'}.000Z`;
}

/**
 * `{clockIn, clockOut, breaks}` from text such as '22:00-06:00 02:00-02:30': the shift, then its
 * breaks. A time before the clock-in is on the next day, and a missing end hasn't come yet.
 */
export function times(date, text, timeZone) {
  const spans = text.split(' ').map(span => span.split('-'));
  const instant = time =>
    time
      ? at(time < spans[0][0] ? addDays(date, 1) : date, time, timeZone)
      : null;
  const [[clockIn, clockOut], ...breaks] = spans.map(span => span.map(instant));
  return {
    clockIn,
    clockOut,
    breaks: breaks.map(([start, end]) => ({start, end})),
  };
}

export const entryOf = (shift, fields) => ({
  id: shift.clockIn,
  userId: 'ana',
  standing: 'counted',
  flags: [],
  openFlags: [],
  ...shift,
  ...fields,
});

export const entry = (date, text, fields) => entryOf(times(date, text), fields);

export const sum = (rows, field) =>
  rows.reduce((total, row) => total + Number(row[field]), 0);
