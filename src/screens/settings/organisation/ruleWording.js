import {PAY_RULES} from '@punchwell/rules/payRules';

/** A pay rule's value in words. */
function ruleText(t, f, name, value) {
  if (name === 'timeZone') {
    return value.split('/').at(-1).replace(/_/g, ' ');
  }
  if (name === 'weekStartDay') {
    return f.weekdayName(value);
  }
  const minutes = name === 'paidBreakMaxMin' ? value : Math.round(value * 60);
  return minutes > 0 ? f.duration(minutes) : t('timesheets.org.off');
}

/** `{label, value}` for each rule in which any of the `before` sets differs from `after`. */
export const ruleChanges = (t, f, before, after) =>
  PAY_RULES.flatMap(name => {
    const text = value => ruleText(t, f, name, value);
    const old = new Set(before.map(rules => rules[name]));
    old.delete(after[name]);
    return old.size > 0
      ? {
          label: t(`timesheets.org.rules.${name}`),
          value: `${[...old].map(text).join(', ')} → ${text(after[name])}`,
        }
      : [];
  });
