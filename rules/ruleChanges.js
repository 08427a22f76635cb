import {addDays} from './calendar.js';
import {PAY_RULES, PERSON_RULES, pickRules, rulesOn} from './payRules.js';

// A timeline is a list of periods, oldest first. Each has an `until`, except the last.

function applyFrom(timeline, values, from, end) {
  const isReached = period => !end || period.until < end;
  const change = period =>
    isReached(period) ? {...period, ...values} : period;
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
 * `from`. Its other rules keep their dates. With `from` null, `values` have always governed. If they
 * govern the date `end` already, whatever was changed from then on stays.
 */
export function changeRules(owner, values, from, end) {
  const newest = pickRules(owner, [...PAY_RULES, ...PERSON_RULES]);
  const changed = applyFrom([...owner.pastRules, newest], values, from, end);
  const timeline = withoutRepeats(withoutEmpty(changed));
  return {...timeline.pop(), pastRules: timeline};
}

/** The organisation once its rule set on `start`, and the rules that began then, begin on `from`. */
export function withEarlierStart(org, start, from) {
  const [rules, before] = [start, addDays(start, -1)].map(date =>
    rulesOn(org, date),
  );
  const names = PAY_RULES.filter(
    name => name === 'ruleSet' || rules[name] !== before[name],
  );
  return {...org, ...changeRules(org, pickRules(rules, names), from, start)};
}
