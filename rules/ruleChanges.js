import {addDays} from './calendar.js';
import {pickRules, startOfWeek} from './payRules.js';

// A timeline is a list of periods, oldest first. Each has an `until`, except the last.

function applyFrom(timeline, values, from) {
  const change = period => ({...period, ...values});
  if (!from) return timeline.map(change);
  const until = addDays(from, -1);
  const split = timeline.findIndex(
    period => !period.until || period.until >= until,
  );
  return [
    ...timeline.slice(0, split),
    {...timeline[split], until},
    ...timeline.slice(split).map(change),
  ];
}

const withoutEmpty = timeline =>
  timeline.filter(
    ({until}, i) =>
      !until || timeline.slice(0, i).every(earlier => earlier.until < until),
  );

const withoutRepeats = timeline =>
  timeline.filter(
    ({until, ...values}, i) =>
      !until ||
      Object.keys(values).some(key => values[key] !== timeline[i + 1][key]),
  );

function endingWithItsWeek(period) {
  if (!period.until) return period;
  const start = startOfWeek(period.until, period.weekStartDay);
  return {...period, until: addDays(start, 6)};
}

/**
 * The organisation's pay rules and `pastRules` once `values` govern every date from `from`,
 * the first day of a week. With `from` null, they have always governed.
 */
export function changeRules(org, values, from) {
  const changed = applyFrom([...org.pastRules, pickRules(org)], values, from);
  // A backdated week start would leave later changes starting in mid-week.
  const aligned = withoutEmpty(changed).map(endingWithItsWeek);
  const timeline = withoutRepeats(withoutEmpty(aligned));
  return {...timeline.pop(), pastRules: timeline};
}

/** A person's `hourly` and `pastHourly` after the same kind of change. */
export function changeHourly(user, hourly, from) {
  const present = [...user.pastHourly, {hourly: user.hourly}];
  const timeline = withoutRepeats(
    withoutEmpty(applyFrom(present, {hourly}, from)),
  );
  return {...timeline.pop(), pastHourly: timeline};
}
