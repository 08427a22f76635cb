import {
  HOUR_MS,
  MINUTE_MS,
  addDays,
  addMs,
  daysBetween,
  msAtLocal,
  msBetween,
  toInstant,
} from './calendar.js';
import {LIMITS} from './limits.js';
import {MIDNIGHT, rulesOn, workDateOf} from './payRules.js';
import {groupBy} from './totals.js';

/** The instant at which a work date begins. The day before runs out in its own zone. */
const startOfWorkDate = (org, date) =>
  toInstant(
    msAtLocal(date, MIDNIGHT, rulesOn(org, addDays(date, -1)).timeZone),
  );

/** The starts `{gte, lt}` of a range's shifts. Like an entry, a shift belongs to the day it starts. */
export const startsWithin = (org, {from, to}) => ({
  gte: startOfWorkDate(org, from),
  lt: startOfWorkDate(org, addDays(to, 1)),
});

/** The shifts that end after an instant. Their bounded `start` lets an index skip the years before. */
export const endingAfter = instant => ({
  start: {gt: addMs(instant, -LIMITS.shiftHours.max * HOUR_MS)},
  end: {gt: instant},
});

export const shiftsByDate = (org, shifts) =>
  groupBy(shifts, ({start}) => workDateOf(org, start));

/** The zone that a shift's times are shown in: the organisation's on the day that it starts. */
export const zoneOfShift = (org, {start}) =>
  rulesOn(org, workDateOf(org, start)).timeZone;

export const scheduledMinutes = shifts =>
  shifts.reduce((ms, {start, end}) => ms + msBetween(start, end), 0) /
  MINUTE_MS;

/** What is wrong with a shift's times, as a refusal's `code` and its details, or null. */
export function shiftProblem({start, end}, now) {
  const {max} = LIMITS.shiftHours;
  if (Math.abs(daysBetween(now, start)) > LIMITS.rangeDays.max) {
    return {code: 'date_too_far', field: 'start'};
  }
  if (end <= start) return {code: 'shift_ends_before_start', field: 'end'};
  if (msBetween(start, end) > max * HOUR_MS) {
    return {code: 'shift_too_long', field: 'end', max};
  }
  return null;
}
