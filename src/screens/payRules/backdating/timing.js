import {pickRules, weekOf} from '@punchwell/rules/payRules';
import {string} from 'yup';
import {reasonText} from '@utils/schemas';

// An `owner` of rules is the organisation or a person, and `names` are the rules that it has.

/** The form values of `StartFields`. */
export const startValues = today => ({
  backdated: false,
  fromWeek: today,
  alsoBack: [],
  reason: '',
});

export const withoutStart = ({
  backdated,
  fromWeek,
  alsoBack,
  reason,
  ...rest
}) => rest;

export const START_FIELDS = {
  reason: string().when('backdated', {is: true, then: reasonText}),
};

/** Each set of rules that an owner has had, or will have, from the week that holds `fromWeek`. */
export function rulesSince(org, owner, fromWeek) {
  const {from} = weekOf(org, fromWeek);
  return [...owner.pastRules.filter(({until}) => until >= from), owner];
}

/** The rules whose saved values started, or will start, after that week began. */
export const newerRules = (org, owner, names, fromWeek) =>
  names.filter(name =>
    rulesSince(org, owner, fromWeek).some(past => past[name] !== owner[name]),
  );

/**
 * The rules that a form backdates: those `edited`, and those ticked. Where there is only one rule
 * that could go back, it needs no tick.
 */
export function rulesToBackdate(org, owner, names, edited, values) {
  const newer = newerRules(org, owner, names, values.fromWeek);
  const isOnlyChoice = Object.keys(edited).length === 0 && newer.length === 1;
  const ticked = newer.filter(
    name => isOnlyChoice || values.alsoBack.includes(name),
  );
  return {...pickRules(owner, ticked), ...edited};
}
