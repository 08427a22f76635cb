import {addDays} from './calendar.js';
import {PAY_RULES, PERSON_RULES, pickRules} from './payRules.js';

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

/**
 * An organisation's or a person's rules and `pastRules` once `values` govern every date from
 * `from`. Its other rules keep their dates. With `from` null, `values` have always governed.
 */
export function changeRules(owner, values, from) {
  const newest = pickRules(owner, [...PAY_RULES, ...PERSON_RULES]);
  const changed = applyFrom([...owner.pastRules, newest], values, from);
  const timeline = withoutRepeats(withoutEmpty(changed));
  return {...timeline.pop(), pastRules: timeline};
}
