import {addDays, daysBetween} from '@punchwell/rules/calendar';
import {LIMITS} from '@punchwell/rules/limits';
import {firstOpenDay} from '@punchwell/rules/payPeriods';
import {weekOf} from '@punchwell/rules/payRules';
import {Refusal} from '@punchwell/rules/refusal';
import {storeOpeningBalance} from '../../record/openingBalance.js';

const isByWeek = payEvery => ['week', 'two_weeks'].includes(payEvery);

/** After closed weeks, new weeks follow at once. After closed months, with the next work week. */
function usualStart(org, payEvery) {
  if (!org.closedThrough || !isByWeek(payEvery)) return null;
  return isByWeek(org.payEvery)
    ? firstOpenDay(org)
    : addDays(weekOf(org, org.closedThrough).to, 1);
}

/** The organisation's fields for the schedule that a request asks for, or null if it is no change. */
export function planSchedule(org, asked, now) {
  const {payEvery = org.payEvery, payFrom = org.payFrom} = asked;
  const isSame = payEvery === org.payEvery && payFrom === org.payFrom;
  const {scheduleFrom = isSame ? org.scheduleFrom : usualStart(org, payEvery)} =
    asked;
  if (isSame && scheduleFrom === org.scheduleFrom) return null;

  if (!payEvery) throw new Refusal('field_required', {field: 'payEvery'});
  if (!payFrom) throw new Refusal('field_required', {field: 'payFrom'});
  if (payFrom !== org.payFrom) {
    if (org.closedThrough)
      throw new Refusal('pay_from_fixed', {field: 'payFrom'});
    if (Math.abs(daysBetween(now, payFrom)) > LIMITS.rangeDays.max) {
      throw new Refusal('date_too_far', {field: 'payFrom'});
    }
  }
  return {payEvery, payFrom, scheduleFrom, reopenedThrough: null};
}

/** Saves a schedule, with the opening balance if `payFrom` is new, and answers with the organisation. */
export async function changeSchedule(ctx, manager, asked) {
  const org = await ctx.store.get('orgs', {id: manager.orgId});
  const plan = planSchedule(org, asked, ctx.clock.now());
  if (!plan) return org;

  async function save(w) {
    const present = await w.org();
    if (present.payFrom !== org.payFrom) return null;
    return w.update('orgs', org.id, planSchedule(present, asked, w.now));
  }
  const saved = await (plan.payFrom === org.payFrom
    ? ctx.write(org.id, save)
    : ctx.queues.reports(manager.id, () =>
        storeOpeningBalance(ctx, manager, plan.payFrom, save),
      ));
  // Someone else may have moved `payFrom` or closed a period meanwhile.
  return saved ?? changeSchedule(ctx, manager, asked);
}
