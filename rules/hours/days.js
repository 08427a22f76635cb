import {DAY_MS, addDays} from '../calendar.js';

// Which day a minute counts in, for the daily limits. Each kind of day is a function of the day
// that the last minute was in, and of this minute: `{at, date, dateStart, shift, policy}`.
// Times here are epoch milliseconds, and a day is at least `{start, end}`.

const dayFrom = (start, date) => ({start, end: start + DAY_MS, date});

// Work is cut wherever its date changes, so this needs no end of its own.
const fixed = (last, {dateStart}) => ({start: dateStart, end: Infinity});

const rolling = (last, {at}) => (last && at < last.end ? last : dayFrom(at));

const stretched = (day, {date, shift, policy}) =>
  policy.nightsStretchDay && day.date === shift.date && date > shift.date
    ? {...day, end: shift.start + DAY_MS, isStretched: true}
    : day;

function byShift(last, minute) {
  const {at, shift} = minute;
  const day = stretched(last ?? dayFrom(at, shift.date), minute);
  const takesShift = day.date >= shift.date || day.isStretched;
  if (takesShift && at < day.end) return day;
  const date = day.date < shift.date ? shift.date : addDays(day.date, 1);
  return byShift(dayFrom(at, date), minute);
}

const DAYS = {fixed, rolling, shift: byShift};

export const dayOf = (last, minute) =>
  DAYS[minute.policy.day ?? 'fixed'](last, minute);
