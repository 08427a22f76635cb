import {firstDateReached} from '@punchwell/rules/hours/changes';
import {
  PERSON_RULES,
  nextWeekStart,
  pickRules,
  weekOf,
  workDateOf,
} from '@punchwell/rules/payRules';
import {earlier} from '@punchwell/rules/punches';
import {Refusal} from '@punchwell/rules/refusal';
import {changeRules, withEarlierStart} from '@punchwell/rules/ruleChanges';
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

const unpaidFrom = (org, payFrom, answeredAt) =>
  payFrom ?? weekOf(org, workDateOf(org, answeredAt)).from;

/** The first answer applies to all hours so far, except those that version 1.0 has had paid. */
async function firstTiming(db, {org, now, whose, payFrom = org.payFrom}) {
  return {
    from: org.predatesRuleSets
      ? await startOfChange(db, whose, unpaidFrom(org, payFrom, now))
      : null,
    isBackdated: true,
    isFirstAnswer: true,
  };
}

/** The organisation with its first answer taken back to an earlier `payFrom`, or null if it reaches that already. */
function reachingBack(org, payFrom) {
  if (!payFrom || !org.predatesRuleSets || !org.rulesConfirmedAt) return null;
  const start = unpaidFrom(org, org.payFrom, org.rulesConfirmedAt);
  return payFrom < start ? withEarlierStart(org, start, payFrom) : null;
}

/** Those of `people` whose recorded hours a change can move. */
const reachedBy = ({from, isBackdated}, org, people) =>
  people.filter(
    person => isBackdated || firstDateReached(org, person, from) !== from,
  );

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
  ({name, headTurn, browserClockIn, fromWeek, ...values}) =>
  async (db, org, now) => {
    const whose = {orgId: org.id};
    const confirms = Boolean(values.ruleSet) && !org.rulesConfirmedAt;
    const when =
      confirms && !fromWeek
        ? await firstTiming(db, {org, now, whose, payFrom: values.payFrom})
        : await timing(db, {org, now, whose, fromWeek});
    const asked = rulesAsked(org, values);
    const extended = reachingBack(org, values.payFrom);
    const fields = {
      name: name ?? org.name,
      headTurn: headTurn ?? org.headTurn,
      browserClockIn: browserClockIn ?? org.browserClockIn,
      ...changeRules(extended ?? org, asked, when.from),
      ...(confirms && {rulesConfirmedAt: now}),
    };
    refuseContradiction(fields, asked, when.from);
    const setsRules = extended || Object.keys(asked).length > 0;
    const people = setsRules ? await db.list('users', whose) : [];
    const reach = extended
      ? {
          from: when.from && earlier(when.from, values.payFrom),
          isBackdated: true,
          isFirstAnswer: !when.isBackdated,
        }
      : when;
    return {
      ...reach,
      org: {...org, ...fields},
      people: reachedBy(reach, org, people),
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
      people: reachedBy(when, org, [{...user, ...fields}]),
      save: w => w.update('users', userId, fields),
    };
  };
