import {LIMITS} from '@punchwell/rules/limits';
import {pickRules} from '@punchwell/rules/payRules';
import {RULE_SETS} from '@punchwell/rules/ruleSets';
import {changedFields} from '@utils/changedFields';
import {numberIn, parseNumber} from '@utils/schemas';

/** Each limit by itself. The server checks them against each other, and names the field at fault. */
export const LIMIT_FIELDS = {
  overtimeDailyHours: numberIn(LIMITS.overtimeDailyHours),
  overtimeWeeklyHours: numberIn(LIMITS.overtimeWeeklyHours),
  doubleDailyHours: numberIn(LIMITS.doubleDailyHours),
  paidBreakMaxMin: numberIn(LIMITS.paidBreakMaxMin, {integer: true}),
};

export const LIMIT_NAMES = Object.keys(LIMIT_FIELDS);

/** A form's rules as far as they are typed. A limit that isn't yet a number is off. */
export const typedRules = values => ({
  ...pickRules(values),
  ...Object.fromEntries(
    LIMIT_NAMES.map(name => [name, parseNumber(values[name]) || 0]),
  ),
});

/** The rules that were changed since a form was `opened`. */
export function editedRules(opened, values) {
  const edited = changedFields(opened, pickRules(values));
  // Left out, the day shown would give way to the new set's own.
  const hasOwnWeek = RULE_SETS[edited.ruleSet]?.weekStartDay !== undefined;
  return hasOwnWeek ? {...edited, weekStartDay: values.weekStartDay} : edited;
}
