import {
  PERSON_RULES,
  nextWeekStart,
  pickRules,
  weekOf,
  workDateOf,
} from '@punchwell/rules/payRules';
import {Refusal} from '@punchwell/rules/refusal';
import {changeRules} from '@punchwell/rules/ruleChanges';
import {rulesProblem} from '@punchwell/rules/ruleChecks';
import {RULE_SETS} from '@punchwell/rules/ruleSets';
import {findVisible} from '../../access/scope.js';
import {startOfChange} from '../../record/ruleStart.js';

// `orgChange` and `personChange` each give a function that plans a change, which can then be
// previewed or made. A plan has the `org` and the `people` to restate as the change would leave
// them, and the first date that it reaches, `from`, or null for all of them.

/** When a change starts: next week, or the earlier week that holds `fromWeek`. */
async function timing(db, {org, now, whose, fromWeek}) {
  const nextWeek = nextWeekStart(org, now);
  const start = fromWeek ? weekOf(org, fromWeek).from : nextWeek;
  if (start > nextWeek) throw new Refusal('week_too_late', {field: 'fromWeek'});
  return {
    from: await startOfChange(db, whose, start),
    isBackdated: start < nextWeek,
  };
}

/** The first answer applies to all hours so far, except those that version 1.0 has had paid. */
async function firstTiming(db, {org, now, whose, payFrom = org.payFrom}) {
  const unpaidFrom = payFrom ?? weekOf(org, workDateOf(org, now)).from;
  return {
    from: org.predatesRuleSets
      ? await startOfChange(db, whose, unpaidFrom)
      : null,
    isBackdated: true,
    isFirstAnswer: true,
  };
}

/** The rules that a request sets. A newly chosen set brings its own first day of the week. */
function rulesAsked(org, values) {
  const isNewSet = values.ruleSet && values.ruleSet !== org.ruleSet;
  return {
    ...(isNewSet && pickRules(RULE_SETS[values.ruleSet], ['weekStartDay'])),
    ...pickRules(values),
    ...(values.doubleDailyHours === null && {doubleDailyHours: 0}),
  };
}

/** A backdated limit must also fit the other limits as they were then. */
function refuseContradiction(changed, asked, from) {
  const reached = changed.pastRules.filter(({until}) => !from || until >= from);
  for (const rules of [changed, ...reached]) {
    const problem = rulesProblem(rules, Object.keys(asked));
    if (problem) throw new Refusal(problem.code, {field: problem.field});
  }
}

export const orgChange =
  ({name, headTurn, fromWeek, ...values}) =>
  async (db, org, now) => {
    const whose = {orgId: org.id};
    const confirms = Boolean(values.ruleSet) && !org.rulesConfirmedAt;
    const when =
      confirms && !fromWeek
        ? await firstTiming(db, {org, now, whose, payFrom: values.payFrom})
        : await timing(db, {org, now, whose, fromWeek});
    const asked = rulesAsked(org, values);
    const fields = {
      name: name ?? org.name,
      headTurn: headTurn ?? org.headTurn,
      ...changeRules(org, asked, when.from),
      ...(confirms && {rulesConfirmedAt: now}),
    };
    refuseContradiction(fields, asked, when.from);
    return {
      ...when,
      org: {...org, ...fields},
      people: when.isBackdated ? await db.list('users', whose) : [],
      save: w => w.update('orgs', org.id, fields),
    };
  };

export const personChange =
  (manager, userId, {fromWeek, ...values}) =>
  async (db, org, now) => {
    const user = await findVisible(db, manager, 'users', userId);
    const when = await timing(db, {org, now, whose: {userId}, fromWeek});
    const asked = pickRules(values, PERSON_RULES);
    const fields = changeRules(user, asked, when.from);
    return {
      ...when,
      org,
      people: when.isBackdated ? [{...user, ...fields}] : [],
      save: w => w.update('users', userId, fields),
    };
  };
