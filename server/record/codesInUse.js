import {LAST_DATE} from '@punchwell/rules/calendar';
import {CODES, codesThatAre} from '@punchwell/rules/payCodes';
import {PERSON_RULES, policyOn} from '@punchwell/rules/payRules';
import {TAKEN} from './leave.js';

const policiesOf = (org, person) =>
  [...org.pastRules, ...person.pastRules, {until: LAST_DATE}].map(({until}) =>
    policyOn(org, person, until),
  );

const codesUnder = ({doubleDailyHours, meals}) => [
  ...codesThatAre('basic'),
  doubleDailyHours > 0 && 'double',
  meals && 'meal_premium',
];

/**
 * The pay codes of any rules that the people who meet `whose` have been under, and of any leave
 * that the organisation has given. They don't depend on dates, so a file keeps its columns.
 */
export async function codesInUse(db, org, whose) {
  const people = await db.list('users', whose, {
    columns: [...PERSON_RULES, 'pastRules'],
  });
  const ruled = new Set(
    people.flatMap(person => policiesOf(org, person).flatMap(codesUnder)),
  );
  const days = await db.countEach(
    'leave',
    {orgId: org.id, ...TAKEN},
    Object.fromEntries(codesThatAre('leave').map(type => [type, {type}])),
  );
  return CODES.filter(code => ruled.has(code) || days[code] > 0);
}
