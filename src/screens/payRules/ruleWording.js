import {addDays} from '@punchwell/rules/calendar';
import {policyOn, rulesOn} from '@punchwell/rules/payRules';
import {describeZone} from '@utils/timeZones';

const length = (f, hours) => f.duration(Math.round(hours * 60));

/** A pay rule's value in words. */
export function ruleText(t, f, name, value) {
  const off = t('payRules.off');
  if (typeof value === 'boolean') return value ? t('payRules.on') : off;
  switch (name) {
    case 'ruleSet':
      return t(value ? `payRules.sets.${value}.name` : 'payRules.sameAsAll');
    case 'timeZone':
      return describeZone(value, t, f.language).city;
    case 'weekStartDay':
      return f.weekdayName(value);
    case 'dayStartsAt':
      return f.clockTime(value);
    case 'fortnightFrom':
      return value ? f.date(value) : t('payRules.notSet');
    case 'paidBreakMaxMin':
      return value > 0 ? f.duration(value) : off;
    default:
      return value > 0 ? length(f, value) : off;
  }
}

/** `{label, value}` for each of the rules in `after` that differs in any of the `before` sets. */
export const ruleChanges = (t, f, before, after) =>
  Object.keys(after).flatMap(name => {
    const text = value => ruleText(t, f, name, value);
    const old = new Set(before.map(rules => rules[name]));
    old.delete(after[name]);
    return old.size > 0
      ? {
          label: t(`payRules.labels.${name}`),
          value: `${[...old].map(text).join(', ')} → ${text(after[name])}`,
        }
      : [];
  });

/** A rule set as an option, which a search finds by the places that it covers. */
export const ruleSetOption = (t, ruleSet) => ({
  value: ruleSet,
  label: t(`payRules.sets.${ruleSet}.name`),
  detail: t(`payRules.sets.${ruleSet}.detail`),
  keywords: t([
    `payRules.sets.${ruleSet}.places`,
    `payRules.sets.${ruleSet}.detail`,
  ]),
});

/** What `rules` would mean for an hourly employee, in a few sentences made from the set's own data. */
export function ruleSentences(t, f, org, rules) {
  const policy = policyOn({...org, ...rules, pastRules: []});
  const {dailyHours, runHours, seventhDay, paidBreakMaxMin} = policy;
  const say = (key, values) => t(`payRules.sentence.${key}`, values);
  const past = (key, hours) =>
    hours > 0 && say(key, {length: length(f, hours)});
  const limits = [
    past(policy.day === 'rolling' ? 'in24Hours' : 'inDay', dailyHours),
    past('inRow', runHours),
    past('inWeek', policy.weeklyHours),
    past('inFortnight', policy.fortnightHours),
  ].filter(Boolean);
  const [first, last] = [limits.slice(0, -1).join(', '), limits.at(-1)];

  return [
    last
      ? say('overtime', {limits: first ? say('or', {first, last}) : last})
      : say('noOvertime'),
    past('double', policy.doubleDailyHours),
    past('seventhDouble', seventhDay?.doubleHours),
    past('seventhIfPasses', seventhDay?.ifWeekPassesHours),
    past('paidBreaks', paidBreakMaxMin / 60) || say('unpaidBreaks'),
    policy.meals && say('meals'),
    policy.day === 'rolling' && say('lowerPaidOnly'),
  ].filter(Boolean);
}

/** Says when the `rules` just saved will start, or gives null if they already govern `today`. */
export function startsLaterText(t, f, org, rules, today) {
  const present = rulesOn(org, today);
  return Object.keys(rules).some(name => present[name] !== org[name])
    ? t('payRules.savedFrom', {date: f.date(addDays(present.until, 1))})
    : null;
}
