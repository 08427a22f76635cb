import {daysBetween} from '@punchwell/rules/calendar';
import {LIMITS} from '@punchwell/rules/limits';
import {Refusal} from '@punchwell/rules/refusal';
import {findFor} from '../../access/scope.js';
import {requireReason} from '../../record/audit.js';
import {undecided} from '../../record/corrections.js';
import {openEntryOf} from '../../record/entries.js';
import {payChange} from '../../record/payChanges.js';
import {saveEntry} from '../../record/saveEntry.js';
import {saveOnce} from '../../saveOnce.js';
import {checkPending, checkedWarnings, decision, writeOwn} from './requests.js';

const refuse = code => new Refusal(code, {field: 'date'});

async function checkNotWorked(w, {userId, date}) {
  const closed = {standing: 'counted', clockOut: {not: null}};
  if (await w.tx.get('entries', {userId, workDate: date, ...closed})) {
    throw refuse('sick_day_worked');
  }
}

const notePay = (w, day, sickDays) =>
  w.insertMany('payChanges', [
    payChange(w, day, {workDate: day.date, sickDays}),
  ]);

async function saveRequest(w, userId, {date, note = ''}, earlier) {
  if (Math.abs(daysBetween(w.now, date)) > LIMITS.rangeDays.max) {
    throw refuse('date_too_far');
  }
  const key = {userId, date};
  const amendedId = earlier?.status === 'pending' ? earlier.id : null;
  const others = {
    ...key,
    status: ['pending', 'approved'],
    id: {not: amendedId},
  };
  if (await w.tx.get('sickDays', others)) throw refuse('sick_day_exists');
  await checkNotWorked(w, key);
  if (amendedId) return w.update('sickDays', amendedId, {date, note});
  return w.insert('sickDays', {
    ...key,
    note,
    ...undecided(w),
    approvedBy: null,
    approvedAt: null,
  });
}

/** Asking again after a "no" makes a new request, and the old one stays with its answer. */
export const askForSickDay = (ctx, caller, body) =>
  writeOwn(ctx, caller, w =>
    saveOnce(w, 'sickDays', [caller.id], body, (fields, earlier) =>
      saveRequest(w, caller.id, fields, earlier),
    ),
  );

async function flagOpenEntry(w, actor, {userId, date}) {
  const entry = await openEntryOf(w.tx, userId);
  if (entry?.workDate !== date) return;
  const options = {
    actorId: actor.id,
    cause: 'sick_day',
    raise: ['on_sick_day'],
  };
  await saveEntry(w, entry, {}, options);
}

/** Does what follows from an approval, and gives the columns that keep it on record. */
async function approve(w, actor, day, answer) {
  await checkNotWorked(w, day);
  await checkedWarnings(w, 'sickDays', day, answer);
  await flagOpenEntry(w, actor, day);
  await notePay(w, day, 1);
  return {approvedBy: actor.id, approvedAt: w.now};
}

export const decideSickDay = (ctx, actor, id, answer) =>
  ctx.write(actor.orgId, async w => {
    const asked = await findFor(w.tx, actor, 'review', 'sickDays', id);
    checkPending(asked);
    return w.update('sickDays', id, {
      ...decision(w, actor, answer),
      ...(answer.status === 'approved' &&
        (await approve(w, actor, asked, answer))),
    });
  });

async function unflagEntries(w, actor, {userId, date}) {
  const options = {
    actorId: actor.id,
    cause: 'sick_day_cancelled',
    lower: ['on_sick_day'],
  };
  for (const entry of await w.tx.list('entries', {userId, workDate: date})) {
    await saveEntry(w, entry, {}, options);
  }
}

/**
 * Takes back an approval, such as when the person came to work after all. The day is then
 * `rejected`, and its `approvedAt` shows that it was cancelled.
 */
export const cancelSickDay = (ctx, actor, id, {reason}) =>
  ctx.write(actor.orgId, async w => {
    const {status} = await findFor(w.tx, actor, 'review', 'sickDays', id);
    requireReason(reason);
    if (status !== 'approved') throw new Refusal('sick_day_not_approved');
    const answer = decision(w, actor, {status: 'rejected', reason});
    const day = await w.update('sickDays', id, answer);
    await unflagEntries(w, actor, day);
    await notePay(w, day, -1);
    return day;
  });
