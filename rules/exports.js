import {daysBetween} from './calendar.js';
import {workDateOf} from './payRules.js';

const LONGEST_PAY_PERIOD_DAYS = 35;

/** Whether an export is of everyone, or of this person. */
export const hasPerson = (made, {userId}) =>
  !made.userId || made.userId === userId;

/** Whether an export's range and people take in a `{userId, workDate}`. */
const covers = (made, row) =>
  hasPerson(made, row) && made.from <= row.workDate && row.workDate <= made.to;

/** Whether an export's figures include a change to pay. */
export const holds = (made, change) =>
  change.revision <= made.revision && covers(made, change);

const wasEarly = (org, made) => workDateOf(org, made.createdAt) < made.to;

const couldBePayroll = ({from, to}) =>
  daysBetween(from, to) < LONGEST_PAY_PERIOD_DAYS;

/**
 * Whether payroll would use `later` in place of `made`: the same dates again, or the whole of a
 * period that was still running. A year's file for the accountant replaces no pay period.
 */
export function replaces(org, later, made) {
  const isRedo = later.from === made.from && later.to === made.to;
  const contains = later.from <= made.from && made.to <= later.to;
  const finishesIt = contains && wasEarly(org, made) && couldBePayroll(later);
  return hasPerson(later, made) && (isRedo || finishesIt);
}

/**
 * Of `exports`, oldest first, the one under which a change is listed for payment, if any: the latest
 * that lacks it. Work done after a look at a running period is paid by the export that takes it in.
 */
export function exportOwing(org, exports, change) {
  const isPaidLater = made =>
    !change.settledAt &&
    change.workDate >= workDateOf(org, made.createdAt) &&
    wasEarly(org, made) &&
    exports
      .filter(couldBePayroll)
      .some(later => holds(later, change) && hasPerson(later, made));
  return exports.findLast(
    made => covers(made, change) && !holds(made, change) && !isPaidLater(made),
  );
}
