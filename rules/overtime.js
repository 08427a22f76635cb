import {inTimeOrder} from './calendar.js';
import {OVERTIME_RULES, reasonsByEntry} from './hours/limits.js';
import {followsOn, piecesOf} from './hours/pieces.js';
import {MEAL_PREMIUM, mealChoiceOf, missedMealsByEntry} from './meals.js';
import {minutesOf, sumHours} from './payCodes.js';
import {policyOn, workDateOf} from './payRules.js';
import {workedMinutes} from './workedTime.js';

/** The fields of an entry that its hours, and its neighbours', depend on. */
export const HOURS_INPUTS = [
  'clockIn',
  'clockOut',
  'breaks',
  'standing',
  'continuesId',
  'mealDecision',
];

/** An entry's figures, from its worked minutes, the reasons that some are above regular, and its `meals`. */
export const figuresOf = (
  workedMin,
  reasons = [],
  meals = {missedMeals: []},
) => ({
  workedMin,
  overtimeMin: minutesOf(reasons),
  dailyOvertimeMin: minutesOf(
    reasons.filter(({rule}) => OVERTIME_RULES[rule].isDaily),
  ),
  hours: sumHours([
    {code: 'regular', minutes: workedMin - minutesOf(reasons)},
    ...reasons,
    ...(mealChoiceOf(meals) === 'pay' ? [MEAL_PREMIUM] : []),
  ]),
  overtimeReasons: reasons,
  missedMeals: meals.missedMeals,
});

/** The fields of an entry that `withHours` works out. */
export const HOURS_FIELDS = ['workDate', ...Object.keys(figuresOf(0))];

/** Only a closed, counted entry has minutes. */
export const addsUp = entry =>
  entry.standing === 'counted' && Boolean(entry.clockOut);

export const byClockIn = (a, b) => inTimeOrder(a.clockIn, b.clockIn);

// An entry with no length goes before the one that starts with it.
const byTimes = (a, b) =>
  byClockIn(a, b) || (b.clockOut === b.clockIn) - (a.clockOut === a.clockIn);

/** The entry that a Switch ended to begin this one, unless an edit has since parted them. */
function switchedFrom(entry, entriesById) {
  const last = entriesById.get(entry.continuesId);
  return last && addsUp(last) && followsOn(last, entry) ? last : null;
}

function dateOf(org, entry, entriesById) {
  const last = entry.continuesId && switchedFrom(entry, entriesById);
  return last ? dateOf(org, last, entriesById) : workDateOf(org, entry.clockIn);
}

/**
 * One person's entries in clock-in order, each with its `HOURS_FIELDS`. An entry's figures are
 * right if `entries` holds those around it (hours/context.js).
 */
export function withHours(org, person, entries) {
  const entriesById = new Map(entries.map(entry => [entry.id, entry]));
  const all = [...entries].sort(byTimes).map(entry => {
    const workDate = dateOf(org, entry, entriesById);
    const policy = policyOn(org, person, workDate);
    const workedMin = addsUp(entry) ? workedMinutes(entry, policy) : 0;
    return {entry, workDate, policy, workedMin};
  });
  const worked = all.filter(({entry}) => addsUp(entry));
  const reasons = reasonsByEntry(piecesOf(worked));
  const missed = missedMealsByEntry(worked);
  return all.map(({entry, workDate, workedMin}) => {
    const figures = figuresOf(workedMin, reasons.get(entry), {
      missedMeals: missed.get(entry) ?? [],
      mealDecision: entry.mealDecision,
    });
    return Object.assign({}, entry, {workDate}, figures);
  });
}
