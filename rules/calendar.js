import moment from 'moment-timezone';

// An instant is an ISO string in UTC and a date is YYYY-MM-DD, so both sort as text.

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Every date that the API takes lies between these. */
export const FIRST_DATE = '1900-01-01';
export const LAST_DATE = '2999-12-31';

export const wholeMinutes = ms => Math.floor(ms / MINUTE_MS);

/** The instant for epoch milliseconds, or for an ISO time with any offset. */
export const toInstant = time => new Date(time).toISOString();

export const addMs = (instant, ms) => toInstant(Date.parse(instant) + ms);

export const msBetween = (from, to) => Date.parse(to) - Date.parse(from);

export const addDays = (date, days) => addMs(date, days * DAY_MS).slice(0, 10);

export const daysBetween = (from, to) => msBetween(from, to) / DAY_MS;

/** 0 for Sunday to 6 for Saturday. */
export const weekdayOf = date => new Date(date).getUTCDay();

/** Every date from `from` to `to`, both included. */
export const datesIn = ({from, to}) =>
  Array.from({length: daysBetween(from, to) + 1}, (_, i) => addDays(from, i));

/** What a wall clock in `timeZone` shows at an instant, as YYYY-MM-DDTHH:mm:ss. */
export function wallClock(instant, timeZone) {
  const ms = Date.parse(instant);
  const minutesBehind = moment.tz.zone(timeZone).utcOffset(ms);
  return toInstant(ms - minutesBehind * MINUTE_MS).slice(0, 19);
}

/**
 * Epoch milliseconds when a zone's clocks first show `time` (HH:mm) on a date. A time that a clock
 * change skips moves forward by that change.
 */
export function msAtLocal(date, time, timeZone) {
  const shown = Date.parse(`${date}T${time}:00Z`);
  return shown + moment.tz.zone(timeZone).parse(shown) * MINUTE_MS;
}

export const localDate = (instant, timeZone) =>
  wallClock(instant, timeZone).slice(0, 10);

/** A zone's proper name for one typed in any case or with spaces, or null if unknown. */
export const findTimeZone = typed =>
  moment.tz.zone(typed.trim().replace(/\s+/g, '_'))?.name ?? null;
