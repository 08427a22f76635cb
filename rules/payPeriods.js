import moment from 'moment-timezone';
import {addDays, daysBetween} from './calendar.js';

// The calendar of pay periods, each `{from, to}`. It reads these fields of an organisation:
//
// - `payEvery`: the schedule, or null until a manager has chosen one.
// - `payFrom`: the first period's first day. Earlier hours were paid some other way.
// - `scheduleFrom`: any day on which the schedule starts a period. With none, weeks count from
//   `payFrom` and months start on the 1st. Half months always start on the 1st and the 16th.
// - `closedThrough`: the last closed period's last day, or null.
// - `reopenedThrough`: a reopened period's last day, which it keeps under a newer schedule.

const lastOfMonth = date =>
  moment.utc(date).endOf('month').format('YYYY-MM-DD');

const everyDays = length => (date, org) => {
  const days = daysBetween(org.scheduleFrom ?? org.payFrom, date);
  return addDays(date, length - 1 - (((days % length) + length) % length));
};

/** For each schedule, the last day of its period around a date. */
const LAST_DAY = {
  week: everyDays(7),
  two_weeks: everyDays(14),
  half_month: date =>
    date.slice(8) <= '15' ? `${date.slice(0, 8)}15` : lastOfMonth(date),
  month(date, {scheduleFrom}) {
    if (!scheduleFrom) return lastOfMonth(date);
    const start = moment.utc(scheduleFrom);
    const day = moment.utc(date);
    const months =
      (day.year() - start.year()) * 12 + day.month() - start.month();
    const next = [months, months + 1]
      .map(count => start.clone().add(count, 'months').format('YYYY-MM-DD'))
      .find(first => first > date);
    return addDays(next, -1);
  },
};

export const PAY_SCHEDULES = Object.keys(LAST_DAY);

/** The first day that hasn't been paid, or null with no schedule. */
export const firstOpenDay = ({closedThrough, payFrom = null}) =>
  closedThrough ? addDays(closedThrough, 1) : payFrom;

/** Whether a change to a date's hours will be paid as an adjustment. */
export const isClosedDate = (org, date) =>
  Boolean(org.payEvery) && date < firstOpenDay(org);

/** The next period to close, which takes every adjustment. Null with no schedule. */
export function firstOpenPeriod(org) {
  if (!org.payEvery) return null;
  const from = firstOpenDay(org);
  return {from, to: org.reopenedThrough ?? LAST_DAY[org.payEvery](from, org)};
}

/** The period that follows an open one. */
export function periodAfter(org, {to}) {
  const from = addDays(to, 1);
  return {from, to: LAST_DAY[org.payEvery](from, org)};
}

/** The open periods that have begun by `today`, oldest first, and always the first one. */
export function openPeriods(org, today) {
  if (!org.payEvery) return [];
  const periods = [firstOpenPeriod(org)];
  for (let [last] = periods; last.to < today; periods.push(last)) {
    last = periodAfter(org, last);
  }
  return periods;
}

export const isInPeriod = ({from, to}, date) => from <= date && date <= to;
