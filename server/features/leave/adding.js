import {randomUUID} from 'node:crypto';
import {canReview} from '@punchwell/rules/access';
import {datesIn} from '@punchwell/rules/calendar';
import {refuseProblem} from '@punchwell/rules/entryChecks';
import {ABSENCES, rangeProblem} from '@punchwell/rules/leave';
import {planLeave, statedMinutes} from '@punchwell/rules/leavePlan';
import {LIMITS} from '@punchwell/rules/limits';
import {workDateOf} from '@punchwell/rules/payRules';
import {Refusal} from '@punchwell/rules/refusal';
import {requirePermission} from '../../access/guard.js';
import {findPeopleFor, managersOf, visibleTo} from '../../access/scope.js';
import {undecided, withdrawal, writeOwn} from '../../record/requests.js';
import {saveOnce} from '../../saveOnce.js';
import {afterApproval, approval, cancelDays} from './effects.js';
import {checkPlan, checkStatedDates, readRecords} from './plans.js';

/** Each `person` whom the leave is for, and whether entering it also approves it. */
async function takersOf(w, actor, {userIds, to}) {
  if (!userIds) return [{person: actor, isApproved: false}];
  requirePermission(actor, 'review');
  const org = await w.org();
  const otherIds = userIds.filter(id => id !== actor.id);
  const others = await findPeopleFor(w.tx, actor, 'review', otherIds);
  const gone = others.find(
    ({active, erasedAt, deactivatedAt}) =>
      erasedAt || (!active && to > workDateOf(org, deactivatedAt)),
  );
  if (gone) throw new Refusal('leave_person_inactive', {name: gone.name});

  const takers = others.map(person => ({person, isApproved: true}));
  if (!userIds.includes(actor.id)) return takers;
  const managers = await w.tx.list('users', managersOf(w.orgId));
  const isApproved = canReview(actor, actor, managers);
  return [...takers, {person: actor, isApproved}];
}

/** A form that is changed and sent again replaces its earlier try, unless someone has answered that. */
async function undoEarlierTry(w, actor, {requestId}) {
  await w.holdPunches();
  await w.updateWhere('leave', {requestId, status: 'pending'}, withdrawal(w));
  const entered = await w.tx.list('leave', {
    requestId,
    status: 'approved',
    approvedBy: actor.id,
  });
  const userIds = entered.map(({userId}) => userId);
  await findPeopleFor(w.tx, actor, 'review', userIds);
  await cancelDays(w, actor, entered);
}

function daysFor(w, actor, {person, isApproved}, fields, record) {
  const {type, note = '', partDay} = fields;
  const portion = partDay ? 'part' : 'whole';
  const blank = datesIn(fields).map(date => ({type, date, portion}));
  const days = planLeave(blank, fields, record);
  checkPlan(days, record, person);
  const hasWholeDay = days.some(day => day.portion === 'whole');
  if (partDay && hasWholeDay && ABSENCES.includes(type)) {
    throw new Refusal('leave_not_part');
  }

  return days.map(day => {
    // Null leaves a date's hours to whatever is scheduled by the time it is approved.
    const isOpen = !partDay && statedMinutes(fields, day.date) === undefined;
    const asked = isOpen ? day.minutes || null : day.minutes;
    return {
      ...day,
      ...undecided(w),
      userId: person.id,
      note,
      ...(isApproved
        ? {...approval(w, actor), enteredBy: actor.id}
        : {minutes: asked, askedMinutes: asked}),
    };
  });
}

/** `recordOf`, with the punches that have passed this write since it was read. */
async function withPunches(w, range, recordOf) {
  const punched = await w.holdPunches();
  if (punched.length === 0) return recordOf;
  const freshOf = await readRecords(w, punched, range);
  return id => ({
    ...recordOf(id),
    ...(punched.includes(id) && {entries: freshOf(id).entries}),
  });
}

async function saveDays(w, actor, fields, earlier) {
  refuseProblem(rangeProblem(fields, w.now));
  const dates = datesIn(fields);
  checkStatedDates(fields, dates);
  const takers = await takersOf(w, actor, fields);
  const {max} = LIMITS.leaveRows;
  if (takers.length * dates.length > max) {
    throw new Refusal('leave_too_much', {max});
  }
  if (earlier) await undoEarlierTry(w, actor, earlier);

  const userIds = takers.map(({person}) => person.id);
  const recordOf = await readRecords(w, userIds, fields);
  // The first day has the request's id, which is how `saveOnce` finds the request again.
  const requestId = randomUUID();
  const days = takers
    .flatMap(each => daysFor(w, actor, each, fields, recordOf(each.person.id)))
    .map((day, i) => ({...day, requestId, id: i ? randomUUID() : requestId}));
  await w.insertMany('leave', days);
  const approved = days.filter(({status}) => status === 'approved');
  if (approved.length > 0) {
    await afterApproval(
      w,
      actor,
      approved,
      await withPunches(w, fields, recordOf),
    );
  }
  return days[0];
}

/** Asks for the caller's own leave or, with `userIds`, enters those people's. Answers with its days. */
export const addLeave = (ctx, caller, {to, ...body}) =>
  writeOwn(
    ctx,
    caller,
    async (w, actor) => {
      const {requestId} = await saveOnce(
        w,
        'leave',
        [caller.id],
        {...body, to: to ?? body.from},
        (fields, earlier) => saveDays(w, actor, fields, earlier),
      );
      const saved = {requestId, ...visibleTo(actor, 'leave')};
      return w.tx.list('leave', saved, {orderBy: ['date', 'userId']});
    },
    {isLong: body.userIds?.length > 1},
  );
