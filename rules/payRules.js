import {addDays, localDate, weekdayOf} from './calendar.js';

// An organisation's top-level values are its newest, which may start only next week.
// `pastRules` holds the earlier ones, oldest first, each with `until`: the last date that it
// governs, always the end of a week. A person's `hourly` and `pastHourly` work the same way.

export const PAY_RULES = [
  'timeZone',
  'weekStartDay',
  'overtimeDailyHours',
  'overtimeWeeklyHours',
  'paidBreakMaxMin',
];

const inForce = (past, newest, date) =>
  past.find(({until}) => date <= until) ?? newest;

/** Just the pay rules that `source` has. */
export const pickRules = source =>
  Object.fromEntries(
    PAY_RULES.filter(name => name in source).map(name => [name, source[name]]),
  );

/** The pay rules that govern a work date. */
export const rulesOn = (org, date) => inForce(org.pastRules, org, date);

/** Whether a person earns overtime on a work date. */
export const isHourlyOn = (user, date) =>
  inForce(user.pastHourly, user, date).hourly;

/** The date that work begun at `instant` belongs to. It never runs backwards, even when the zone changes. */
export function workDateOf(org, instant) {
  let since = '';
  for (const {timeZone, until} of [...org.pastRules, org]) {
    const date = localDate(instant, timeZone);
    if (!until || date <= until) return date < since ? since : date;
    since = addDays(until, 1);
  }
}

/** The latest date, up to `date`, that falls on `weekStartDay`. */
export const startOfWeek = (date, weekStartDay) =>
  addDays(date, -((weekdayOf(date) - weekStartDay + 7) % 7));

/** The first of the seven days whose hours count toward the weekly limit on `date`. */
export const weeklyLimitStart = (org, date) =>
  startOfWeek(date, rulesOn(org, date).weekStartDay);

/**
 * The pay week `{from, to}` around a date. Weeks never overlap, so the first one after the
 * week start moves is short: step between weeks with `weekBefore` and `weekAfter`.
 */
export function weekOf(org, date) {
  const start = weeklyLimitStart(org, date);
  const ended = org.pastRules.filter(({until}) => until < date).pop()?.until;
  return {
    from: ended && ended >= start ? addDays(ended, 1) : start,
    to: addDays(start, 6),
  };
}

export const weekBefore = (org, {from}) => weekOf(org, addDays(from, -1));

export const weekAfter = (org, {to}) => weekOf(org, addDays(to, 1));

/** The date from which a change of rules made at `now` applies. */
export const nextWeekStart = (org, now) =>
  addDays(weekOf(org, workDateOf(org, now)).to, 1);

/**
 * The dates whose overtime must be worked out together with `date`'s: its week, and any
 * neighbours that a moved week start ties to it.
 */
export function overtimeSpan(org, date) {
  const looksBack = week => weeklyLimitStart(org, week.from) < week.from;
  let first = weekOf(org, date);
  let last = first;
  while (looksBack(first)) first = weekBefore(org, first);
  while (looksBack(weekAfter(org, last))) last = weekAfter(org, last);
  return {from: first.from, to: last.to};
}
