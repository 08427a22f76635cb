import {workDateOf} from './payRules.js';

/** Whether an export is of everyone, or of this person. */
export const hasPerson = (made, {userId}) =>
  !made.userId || made.userId === userId;

/** Whether an export's range and people take in a `{userId, workDate}`. */
export const covers = (made, row) =>
  hasPerson(made, row) && made.from <= row.workDate && row.workDate <= made.to;

/**
 * Whether payroll would use `later` in place of `made`: the same dates again, or the whole of a
 * period that was still running. A year's file for the accountant replaces no finished period.
 */
export function replaces(org, later, made) {
  const isRedo = later.from === made.from && later.to === made.to;
  const wasEarly = workDateOf(org, made.createdAt) < made.to;
  const contains = later.from <= made.from && made.to <= later.to;
  return hasPerson(later, made) && (isRedo || (wasEarly && contains));
}
