import moment from 'moment-timezone';
import {remembered} from './remembered.js';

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

/** Orders instants, or dates, earliest first. */
export const inTimeOrder = (a, b) => (a > b) - (a < b);

export const msBetween = (from, to) => Date.parse(to) - Date.parse(from);

// Reading and writing dates is most of what counting hours costs, and the same few recur.
const midnightOf = remembered(Date.parse);
const dateOfDay = remembered(day => toInstant(day * DAY_MS).slice(0, 10));
const zoneNamed = remembered(name => moment.tz.zone(name));

const dateAt = ms => dateOfDay(Math.floor(ms / DAY_MS));

export const addDays = (date, days) => dateAt(midnightOf(date) + days * DAY_MS);

export const daysBetween = (from, to) => msBetween(from, to) / DAY_MS;

/** 0 for Sunday to 6 for Saturday. */
export const weekdayOf = date => new Date(midnightOf(date)).getUTCDay();

/** Every date from `from` to `to`, both included. */
export const datesIn = ({from, to}) =>
  Array.from({length: daysBetween(from, to) + 1}, (_, i) => addDays(from, i));

/** A zone's time at an instant, as the epoch milliseconds at which UTC shows the same. */
function shownMs(instant, timeZone) {
  const ms = Date.parse(instant);
  return ms - zoneNamed(timeZone).utcOffset(ms) * MINUTE_MS;
}

const twoDigits = number => (number < 10 ? `0${number}` : number);

/** What a wall clock in `timeZone` shows at an instant, as YYYY-MM-DDTHH:mm:ss. */
export function wallClock(instant, timeZone) {
  const ms = shownMs(instant, timeZone);
  const shown = new Date(ms);
  const hours = twoDigits(shown.getUTCHours());
  const minutes = twoDigits(shown.getUTCMinutes());
  return `${dateAt(ms)}T${hours}:${minutes}:${twoDigits(shown.getUTCSeconds())}`;
}

const msAtLocalText = remembered(text => {
  const [local, timeZone] = text.split(' ');
  const shown = Date.parse(`${local}:00Z`);
  return shown + zoneNamed(timeZone).parse(shown) * MINUTE_MS;
});

/**
 * Epoch milliseconds when a zone's clocks first show `time` (HH:mm) on a date. A time that a clock
 * change skips moves forward by that change.
 */
export const msAtLocal = (date, time, timeZone) =>
  msAtLocalText(`${date}T${time} ${timeZone}`);

export const localDate = (instant, timeZone) =>
  dateAt(shownMs(instant, timeZone));

/** A zone's proper name for one typed in any case or with spaces, or null if unknown. */
export const findTimeZone = typed =>
  moment.tz.zone(typed.trim().replace(/\s+/g, '_'))?.name ?? null;
