import {daysBetween} from '@punchwell/rules/calendar';
import {LIMITS} from '@punchwell/rules/limits';
import {Refusal} from '@punchwell/rules/refusal';
import {find} from '../../access/scope.js';
import {requireReason} from '../../record/audit.js';
import {undecided} from '../../record/corrections.js';
import {openEntryOf} from '../../record/entries.js';
import {payChange} from '../../record/payChanges.js';
import {saveEntry} from '../../record/saveEntry.js';
import {checkPending, checkedWarnings, decision, writeOwn} from './requests.js';

const refuse = code => new Refusal(code, {field: 'date'});

async function checkNotWorked(w, {userId, date}) {
  const closed = {standing: 'counted', clockOut: {not: null}};
  if (await w.tx.get('entries', {userId, workDate: date, ...closed})) {
    throw refuse('sick_day_worked');
  }
}

const notePay = (w, day, sickDays) =>
  w.tx.insert('payChanges', payChange(w, day, {workDate: day.date, sickDays}));

/** Asking again after a "no" makes a new request, and the old one stays with its answer. */
export const askForSickDay = (ctx, caller, {date, note = ''}) =>
  writeOwn(ctx, caller, async w => {
    if (Math.abs(daysBetween(w.now, date)) > LIMITS.rangeDays.max) {
      throw refuse('date_too_far');
    }
    const key = {userId: caller.id, date};
    if (await w.tx.get('sickDays', {...key, status: ['pending', 'approved']})) {
      throw refuse('sick_day_exists');
    }
    await checkNotWorked(w, key);
    return w.insert('sickDays', {
      ...key,
      note,
      ...undecided(w),
      approvedBy: null,
      approvedAt: null,
    });
  });

async function flagOpenEntry(w, manager, {userId, date}) {
  const entry = await openEntryOf(w.tx, userId);
  if (entry?.workDate !== date) return;
  const options = {
    actorId: manager.id,
    cause: 'sick_day',
    raise: ['on_sick_day'],
  };
  await saveEntry(w, entry, {}, options);
}

/** Does what follows from an approval, and gives the columns that keep it on record. */
async function approve(w, manager, day, answer) {
  await checkNotWorked(w, day);
  await checkedWarnings(w, 'sickDays', day, answer);
  await flagOpenEntry(w, manager, day);
  await notePay(w, day, 1);
  return {approvedBy: manager.id, approvedAt: w.now};
}

export const decideSickDay = (ctx, manager, id, answer) =>
  ctx.write(manager.orgId, async w => {
    const asked = await find(w.tx, 'sickDays', {id, orgId: w.orgId});
    checkPending(asked);
    return w.update('sickDays', id, {
      ...decision(w, manager, answer),
      ...(answer.status === 'approved' &&
        (await approve(w, manager, asked, answer))),
    });
  });

async function unflagEntries(w, manager, {userId, date}) {
  const options = {
    actorId: manager.id,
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
export const cancelSickDay = (ctx, manager, id, {reason}) =>
  ctx.write(manager.orgId, async w => {
    const {status} = await find(w.tx, 'sickDays', {id, orgId: w.orgId});
    requireReason(reason);
    if (status !== 'approved') throw new Refusal('sick_day_not_approved');
    const answer = decision(w, manager, {status: 'rejected', reason});
    const day = await w.update('sickDays', id, answer);
    await unflagEntries(w, manager, day);
    await notePay(w, day, -1);
    return day;
  });
