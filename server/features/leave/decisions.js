import {canReview} from '@punchwell/rules/access';
import {
  leaveRequest,
  leaveRequests,
  planLeave,
} from '@punchwell/rules/leavePlan';
import {Refusal} from '@punchwell/rules/refusal';
import {find, findFor} from '../../access/scope.js';
import {noteAnswers} from '../../mail/notices.js';
import {requireReason} from '../../record/audit.js';
import {
  checkPending,
  checkWarnings,
  decision,
  withdrawal,
} from '../../record/requests.js';
import {afterApproval, approval, cancelDays} from './effects.js';
import {checkPlan, checkStatedDates, readRecords} from './plans.js';

// A `target` is `{id, from, to}`. The id of any day names one person's whole request, and the
// dates, if given, narrow it. Each function answers with the days that it changed, in order.

const isTargeted =
  ({from, to}) =>
  ({date}) =>
    (from ?? date) <= date && date <= (to ?? date);

async function daysOf(w, {requestId, userId}, target) {
  const days = await w.tx.list(
    'leave',
    {requestId, userId},
    {orderBy: ['date']},
  );
  return days.filter(isTargeted(target));
}

/** The days of all who were given this leave together, and whose requests the caller decides. */
async function daysOfEveryone(w, caller, {requestId}, target) {
  const people = await w.tx.list('users', {orgId: w.orgId});
  const actor = people.find(({id}) => id === caller.id);
  const userId = people
    .filter(person => canReview(actor, person, people))
    .map(({id}) => id);
  return daysOf(w, {requestId, userId}, target);
}

function pendingOf(days) {
  const pending = days.filter(({status}) => status === 'pending');
  if (pending.length === 0) checkPending(days[0]);
  return pending;
}

const inOrder = days => leaveRequest(days).days;

const updateAll = async (w, days, fields) =>
  inOrder(await w.updateWhere('leave', {id: days.map(({id}) => id)}, fields));

async function approve(w, actor, asked, answer) {
  const request = leaveRequest(asked);
  const {userId} = request;
  checkStatedDates(
    answer,
    asked.map(({date}) => date),
  );
  const record = (await readRecords(w, [userId], request))(userId);
  const leave = record.leave.filter(day => day.requestId !== request.requestId);
  const days = planLeave(asked, answer, record);
  checkPlan(days, {...record, leave}, await w.tx.get('users', {id: userId}));
  const around = {...record, requests: leaveRequests(leave)};
  // A whole day that has since been worked keeps its warning, though it now becomes part of one.
  const asSeen = days.map((day, i) =>
    day.portion === 'part' ? {...day, portion: asked[i].portion} : day,
  );
  checkWarnings(leaveRequest(asSeen), around, answer);

  await w.updateEach(
    'leave',
    days.map(({id, minutes, portion}) => ({id, userId, minutes, portion})),
  );
  const approved = await updateAll(w, days, approval(w, actor, answer.reason));
  await afterApproval(w, actor, approved, () => record);
  return approved;
}

export const decideLeave = (ctx, actor, target, answer) =>
  ctx.write(actor.orgId, async w => {
    const day = await findFor(w.tx, actor, 'review', 'leave', target.id);
    const asked = pendingOf(await daysOf(w, day, target));
    const decided = await (answer.status === 'approved'
      ? approve(w, actor, asked, answer)
      : updateAll(w, asked, decision(w, actor, answer)));
    await noteAnswers(w, 'leave', decided);
    return decided;
  });

export const withdrawLeave = (ctx, {id: userId, orgId}, target) =>
  ctx.write(orgId, async w => {
    const day = await find(w.tx, 'leave', {id: target.id, userId});
    const days = await daysOf(w, day, target);
    return day.status === 'withdrawn'
      ? days.filter(({status}) => status === 'withdrawn')
      : updateAll(w, pendingOf(days), withdrawal(w));
  });

/** Takes back an approval, such as when the person came to work after all. */
export const cancelLeave = (ctx, actor, target, reason) =>
  ctx.write(actor.orgId, async w => {
    const day = await findFor(w.tx, actor, 'review', 'leave', target.id);
    requireReason(reason);
    const days = target.forEveryone
      ? await daysOfEveryone(w, actor, day, target)
      : await daysOf(w, day, target);
    const approved = days.filter(({status}) => status === 'approved');
    if (approved.length === 0) throw new Refusal('leave_not_approved');
    const cancelled = await cancelDays(w, actor, approved, reason);
    await noteAnswers(w, 'leave', cancelled);
    return inOrder(cancelled);
  });
