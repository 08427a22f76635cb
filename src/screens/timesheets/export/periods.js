import {addDays} from '@punchwell/rules/calendar';
import {weekBefore, weekOf} from '@punchwell/rules/payRules';

const firstOfMonth = date => `${date.slice(0, 7)}-01`;

function monthOf(date) {
  const from = firstOfMonth(date);
  return {from, to: addDays(firstOfMonth(addDays(from, 31)), -1)};
}

/** The usual pay periods around a date, by name. */
export function periodsAround(org, today) {
  const thisWeek = weekOf(org, today);
  const lastWeek = weekBefore(org, thisWeek);
  const thisMonth = monthOf(today);
  return {
    thisWeek,
    lastWeek,
    lastTwoWeeks: {from: weekBefore(org, lastWeek).from, to: lastWeek.to},
    thisMonth,
    lastMonth: monthOf(addDays(thisMonth.from, -1)),
  };
}
