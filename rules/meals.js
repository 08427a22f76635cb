import {
  HOUR_MS,
  MINUTE_MS,
  addMs,
  msBetween,
  toInstant,
  wholeMinutes,
} from './calendar.js';
import {LONGEST_GAP_MS} from './hours/pieces.js';
import {lastPunchAt} from './punches.js';
import {workedSpans} from './workedTime.js';

// The meal breaks of a rule set that has `meals`. Everything here takes one person's work as
// `{entry, workDate, policy}`, in clock-in order.

const MEAL_MIN = 30;
export const MEAL_PREMIUM = {code: 'meal_premium', minutes: 60};
export const MEAL_CHOICES = ['pay', 'waive'];
export const MEAL_PROBLEMS = ['missed', 'short', 'late'];

/** Each meal must start by `dueMin` of work. A standing waiver lifts it from days of up to `waivedMin`. */
const MEALS = [
  {meal: 1, dueMin: 5 * 60, waivedMin: 6 * 60},
  {meal: 2, dueMin: 10 * 60, waivedMin: 12 * 60},
];

// A short rest is work. Anything longer is time off duty, even where the employer pays for it.
const RESTS = {paidBreakMaxMin: 20};
/** After this long away, work on the same date is a new shift, with meals of its own. */
const BETWEEN_SHIFTS_MS = 8 * HOUR_MS;

const checksMeals = ({meals, hourly}) => Boolean(meals && hourly);

/** Work in the groups that are read together, across a Switch or a clock-out for a meal. */
function shiftsOf(work) {
  const shifts = [];
  work.forEach((each, i) => {
    const away =
      i > 0
        ? msBetween(work[i - 1].entry.clockOut, each.entry.clockIn)
        : Infinity;
    const goesOn =
      away <= LONGEST_GAP_MS ||
      (away < BETWEEN_SHIFTS_MS && each.workDate === shifts.at(-1)[0].workDate);
    if (goesOn) shifts.at(-1).push(each);
    else shifts.push([each]);
  });
  return shifts;
}

/** A shift's `spans` on duty, its `workedMin`, and the pauses between spans, of which some are `meals`. */
function readShift(shift) {
  const spans = shift.flatMap(({entry}) => workedSpans(entry, RESTS));
  const pauses = [];
  let workedMs = 0;
  spans.forEach(({start, end}, i) => {
    workedMs += end - start;
    const minutes = wholeMinutes((spans[i + 1]?.start ?? end) - end);
    if (minutes > RESTS.paidBreakMaxMin) {
      pauses.push({start: end, minutes, afterMin: wholeMinutes(workedMs)});
    }
  });
  const meals = pauses.filter(({minutes}) => minutes >= MEAL_MIN);
  return {spans, pauses, meals, workedMin: wholeMinutes(workedMs)};
}

/** When so many minutes had been worked, or will have been if the last span goes on. */
function whenWorked(spans, minutes) {
  let leftMs = minutes * MINUTE_MS;
  for (const {start, end} of spans.slice(0, -1)) {
    if (leftMs < end - start) return toInstant(start + leftMs);
    leftMs -= end - start;
  }
  return toInstant(spans.at(-1).start + leftMs);
}

/** `{meal, problem, dueAt}` for each meal that a shift lacks, with the `start` and `minutes` of a short or late one. */
function missedIn(shift) {
  const {spans, pauses, meals, workedMin} = readShift(shift);
  const {mealWaiver} = shift[0].policy;
  return MEALS.flatMap(({meal, dueMin, waivedMin}, i) => {
    if (workedMin <= (mealWaiver ? waivedMin : dueMin)) return [];
    if (meals[i]?.afterMin <= dueMin) return [];

    const sinceMin = meals[i - 1]?.afterMin ?? MEALS[i - 1]?.dueMin ?? 0;
    const short = pauses.find(
      ({minutes, afterMin}) =>
        minutes < MEAL_MIN && sinceMin < afterMin && afterMin <= dueMin,
    );
    const taken = meals[i] ?? short;
    return {
      meal,
      problem: (meals[i] && 'late') || (short && 'short') || 'missed',
      dueAt: whenWorked(spans, dueMin),
      ...(taken && {start: toInstant(taken.start), minutes: taken.minutes}),
    };
  });
}

/** The entry that carries a date's missed meals: one already decided, or else where a meal first fell due. */
function answerable(entries, [{dueAt}]) {
  const decided = MEAL_CHOICES.map(choice =>
    entries.find(({mealDecision}) => mealDecision?.choice === choice),
  );
  return (
    decided.find(Boolean) ?? entries.findLast(({clockIn}) => clockIn <= dueAt)
  );
}

/** Each date's missed meals, on just one of its entries, so that a date has at most one premium. */
export function missedMealsByEntry(work) {
  const found = new Map();
  if (!work.some(({policy}) => checksMeals(policy))) return found;
  const byDate = new Map();
  for (const shift of shiftsOf(work)) {
    const [{workDate: date, policy}] = shift;
    if (checksMeals(policy))
      byDate.set(date, [...(byDate.get(date) ?? []), shift]);
  }
  for (const [date, ofDate] of byDate) {
    const missed = ofDate.flatMap(missedIn);
    if (missed.length === 0) continue;
    const entries = ofDate
      .flat()
      .filter(({workDate}) => workDate === date)
      .map(({entry}) => entry);
    found.set(answerable(entries, missed), missed);
  }
  return found;
}

/**
 * The manager's choice about an entry's missed meals, or null if it has none or one is undecided.
 * The premium covers the whole day, but "waive" only the meals that it was said of.
 */
export function mealChoiceOf({missedMeals = [], mealDecision}) {
  if (missedMeals.length === 0 || !mealDecision) return null;
  const {choice, meals: decided} = mealDecision;
  const isCovered = ({meal}) =>
    missedMeals.filter(each => each.meal === meal).length <=
    decided.filter(each => each === meal).length;
  return choice === 'pay' || MEALS.every(isCovered) ? choice : null;
}

/**
 * The meals that a running shift hasn't had, as `{meal, dueAt, waivedUntil}`. Someone with a standing
 * waiver needs none if they leave by `waivedUntil`. The last of `work` is open, and not on a break.
 */
export function mealsToCome(work) {
  const running = work.at(-1);
  const clockOut = addMs(lastPunchAt(running.entry), MINUTE_MS);
  const soFar = {...running, entry: {...running.entry, clockOut}};
  const shift = shiftsOf([...work.slice(0, -1), soFar]).at(-1);
  const [{policy}] = shift;
  if (!checksMeals(policy)) return [];
  const {spans, meals} = readShift(shift);
  return MEALS.slice(meals.length).map(({meal, dueMin, waivedMin}) => ({
    meal,
    dueAt: whenWorked(spans, dueMin),
    waivedUntil: policy.mealWaiver ? whenWorked(spans, waivedMin) : null,
  }));
}
