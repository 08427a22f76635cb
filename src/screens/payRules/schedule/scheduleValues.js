import {
  firstOpenDay,
  firstOpenPeriod,
  periodAfter,
} from '@punchwell/rules/payPeriods';
import {startOfWeek} from '@punchwell/rules/payRules';

// A form has `payEvery`, and `payFrom`: a day on which a period starts. Until a period is closed,
// that is also the first day to be paid.

export const scheduleValues = org => ({
  payEvery: org.payEvery ?? null,
  payFrom: org.closedThrough
    ? periodAfter(org, firstOpenPeriod(org)).from
    : firstOpenDay(org),
});

/** The organisation's fields for a form's schedule. */
export const scheduleOf = (org, {payEvery, payFrom}) =>
  org.closedThrough
    ? {payEvery, scheduleFrom: payFrom}
    : {payEvery, payFrom, scheduleFrom: payEvery === 'month' ? payFrom : null};

/** The day on which the period that holds `date` most likely began. */
export function likelyStart({payEvery, weekStartDay}, date) {
  const [month, day] = [date.slice(0, 8), date.slice(8)];
  if (payEvery === 'month') return `${month}01`;
  if (payEvery === 'half_month') return month + (day < '16' ? '01' : '16');
  return startOfWeek(date, weekStartDay);
}
