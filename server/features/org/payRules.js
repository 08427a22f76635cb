import {movesPay} from '@punchwell/rules/hours/changes';
import {
  ABOVE_REGULAR_CODES,
  WORKED_CODES,
  hoursDifference,
  minutesOf,
} from '@punchwell/rules/payCodes';
import {requireReason} from '../../record/audit.js';
import {redateMissedTime} from '../../record/corrections.js';
import {changesFrom, peopleAtOnce} from '../../record/restate.js';
import {
  finishRestating,
  snapshotRestated,
  startRestating,
  writeRestated,
} from '../../record/restatements.js';
import {readingAhead, slicesOf} from '../../slices.js';
import {translator} from '../../translations/index.js';
import {keepShiftHours} from './shiftHours.js';

// A `change` is one of the functions in plans.js.

const missesMeal = ({missedMeals}) => missedMeals.length > 0;

/** What `changesFrom` gives for each of a plan's people, who are read a few at a time. */
async function* changesOfPlan(db, {org, people, from}, now) {
  const groups = slicesOf(people, await peopleAtOnce(db, org.id, from, now));
  const read = group => changesFrom(db, org, group, from);
  for await (const [, changes] of readingAhead(groups, read)) yield* changes;
}

/**
 * The `people` whose figures a plan would move, each with the entries touched and the net minutes,
 * and the number of days, if any, on which it would find a missed meal.
 */
async function effectsOf(db, plan, now) {
  const effects = [];
  let mealDays = 0;
  for await (const {user, changes: all} of changesOfPlan(db, plan, now)) {
    mealDays += all.filter(
      ({before, after}) => missesMeal(after) && !missesMeal(before),
    ).length;
    const changes = all.filter(movesPay);
    if (changes.length === 0) continue;
    const hours = hoursDifference(
      changes.flatMap(({before}) => before.hours),
      changes.flatMap(({after}) => after.hours),
    );
    effects.push({
      userId: user.id,
      entries: changes.length,
      hours,
      workedMin: minutesOf(hours, WORKED_CODES),
      overtimeMin: minutesOf(hours, ABOVE_REGULAR_CODES),
    });
  }
  return {people: effects, ...(mealDays > 0 && {mealDays})};
}

export const previewChange = (ctx, manager, change) =>
  ctx.queues.reports(manager.id, () =>
    snapshotRestated(ctx, manager.orgId, async (db, org) => {
      const now = ctx.clock.now();
      const plan = await change(db, org, now);
      return {from: plan.from, ...(await effectsOf(db, plan, now))};
    }),
  );

/** Saves a change, and answers once past entries have the figures that it gives them. */
export async function makeChange(ctx, manager, change, givenReason) {
  const {id: actorId, orgId, locale} = manager;
  const saved = await writeRestated(ctx, orgId, async w => {
    const before = await w.org();
    const plan = await change(w.tx, before, w.now);
    const {org, people, from, isBackdated, isFirstAnswer, save} = plan;
    const reason = isFirstAnswer
      ? givenReason || translator(locale)('timesheets.rulesConfirmed')
      : givenReason;
    if (isBackdated) requireReason(reason);
    const row = await save(w);
    await redateMissedTime(w, org);
    await keepShiftHours(w, before);
    await startRestating(w, people, {from, actorId, reason: reason ?? ''});
    return row;
  });
  await finishRestating(ctx, orgId);
  return saved;
}
