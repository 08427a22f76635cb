import {addDays, daysBetween, localDate, weekdayOf} from './calendar.js';
import {RULE_SETS} from './ruleSets.js';

// An organisation and a person each have a timeline of rules. The top-level values are the newest,
// which may start only next week. `pastRules` holds the earlier ones, oldest first, each with
// `until`: the last date that it governs.

export const MIDNIGHT = '00:00';

/** What a new organisation starts with. A limit of 0 is off. */
export const DEFAULT_RULES = {
  ruleSet: 'standard',
  weekStartDay: 1,
  dayStartsAt: MIDNIGHT,
  fortnightFrom: null,
  overtimeDailyHours: 8,
  overtimeWeeklyHours: 40,
  doubleDailyHours: 0,
  paidBreakMaxMin: 0,
};

/** The rules on an organisation's timeline. */
export const PAY_RULES = ['timeZone', ...Object.keys(DEFAULT_RULES)];

/** The rules on a person's. A `ruleSet` of null is the organisation's. */
export const PERSON_RULES = ['hourly', 'ruleSet', 'mealWaiver'];

/** Just those of the rules `names` that `source` has. */
export const pickRules = (source, names = PAY_RULES) =>
  Object.fromEntries(
    names.filter(name => name in source).map(name => [name, source[name]]),
  );

/** An organisation's or a person's own rules on a work date. */
export const rulesOn = (owner, date) =>
  owner.pastRules.find(({until}) => date <= until) ?? owner;

const ANYONE = {hourly: true, ruleSet: null, mealWaiver: false};

const startOfFortnight = (date, fortnightFrom) =>
  addDays(
    fortnightFrom,
    14 * Math.floor(daysBetween(fortnightFrom, date) / 14),
  );

function fortnightFromOn(org, date) {
  const {fortnightFrom, timeZone, weekStartDay} = rulesOn(org, date);
  return (
    fortnightFrom ??
    startOfWeek(localDate(org.createdAt, timeZone), weekStartDay)
  );
}

const ruleSetOn = (org, person, date) =>
  (person && rulesOn(person, date).ruleSet) ?? rulesOn(org, date).ruleSet;

/** The first day of a date's fortnight, or null if the person's rules then count in weeks. */
export const fortnightOn = (org, person, date) =>
  RULE_SETS[ruleSetOn(org, person, date)].fortnightHours
    ? startOfFortnight(date, fortnightFromOn(org, date))
    : null;

/** Whether a change of rules cuts a date's fortnight short, so that each week has half of its limit. */
function isPartFortnight(org, person, date) {
  const changes = [...org.pastRules, ...(person?.pastRules ?? [])];
  if (changes.length === 0) return false;
  const start = fortnightOn(org, person, date);
  return changes
    .filter(({until}) => start <= until && until < addDays(start, 13))
    .flatMap(({until}) => [until, addDays(until, 1)])
    .some(each => fortnightOn(org, person, each) !== start);
}

/**
 * All that decides what a person's minutes are worth on a work date: their row of `RULE_SETS`,
 * filled in from the organisation's rules. With no person, it is that of any hourly employee. Rules
 * that have no past need no date.
 */
export function policyOn(org, person, date) {
  const rules = rulesOn(org, date);
  const own = person ? rulesOn(person, date) : ANYONE;
  const ruleSet = ruleSetOn(org, person, date);
  const set = RULE_SETS[ruleSet];
  // V8 builds this several times faster when a spread doesn't come first.
  return {
    ruleSet,
    ...set,
    ...(set.ownLimits && {
      dailyHours: rules.overtimeDailyHours,
      doubleDailyHours: rules.doubleDailyHours,
      weeklyHours: rules.overtimeWeeklyHours,
    }),
    ...(set.fortnightHours && {
      fortnightFrom: fortnightFromOn(org, date),
      isPartFortnight: isPartFortnight(org, person, date),
    }),
    hourly: own.hourly,
    mealWaiver: own.mealWaiver,
    timeZone: rules.timeZone,
    weekStartDay: set.weekStartDay ?? rules.weekStartDay,
    dayStartsAt: set.day === 'fixed' ? rules.dayStartsAt : MIDNIGHT,
    paidBreakMaxMin: Math.max(rules.paidBreakMaxMin, set.paidBreakMaxMin ?? 0),
  };
}

/** The date that work begun at `instant` belongs to. It never runs backwards, even when the zone changes. */
export function workDateOf(org, instant) {
  let since = '';
  for (const {timeZone, until} of [...org.pastRules, org]) {
    const date = localDate(instant, timeZone);
    if (!until || date <= until) return date < since ? since : date;
    since = addDays(until, 1);
  }
}

/** The latest date, up to `date`, that falls on `weekStartDay`. */
export const startOfWeek = (date, weekStartDay) =>
  addDays(date, -((weekdayOf(date) - weekStartDay + 7) % 7));

/** The week or fortnight `{from, to}` whose hours count toward a policy's limit on `date`. */
export function limitPeriod(policy, date) {
  const isFortnight = policy.fortnightFrom && !policy.isPartFortnight;
  const from = isFortnight
    ? startOfFortnight(date, policy.fortnightFrom)
    : startOfWeek(date, policy.weekStartDay);
  return {from, to: addDays(from, isFortnight ? 13 : 6)};
}

/**
 * The timesheet's week `{from, to}` around a date. Weeks never overlap, so there is a short one
 * where the week start moves: step between weeks with `weekBefore` and `weekAfter`.
 */
export function weekOf(org, date) {
  let from = startOfWeek(date, rulesOn(org, date).weekStartDay);
  let to = addDays(from, 6);
  org.pastRules.forEach(({weekStartDay, until}, i) => {
    if (weekStartDay === (org.pastRules[i + 1] ?? org).weekStartDay) return;
    if (from <= until && until < date) from = addDays(until, 1);
    if (date <= until && until < to) to = until;
  });
  return {from, to};
}

export const weekBefore = (org, {from}) => weekOf(org, addDays(from, -1));

export const weekAfter = (org, {to}) => weekOf(org, addDays(to, 1));

/** The date from which a change of rules made at `now` applies. */
export const nextWeekStart = (org, now) =>
  addDays(weekOf(org, workDateOf(org, now)).to, 1);
