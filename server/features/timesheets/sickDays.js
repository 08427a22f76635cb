import {daysBetween} from '@punchwell/rules/calendar';
import {LIMITS} from '@punchwell/rules/limits';
import {Refusal} from '@punchwell/rules/refusal';
import {find} from '../../access/scope.js';
import {requireReason} from '../../record/audit.js';
import {undecided} from '../../record/corrections.js';
import {openEntryOf} from '../../record/entries.js';
import {payChange} from '../../record/payChanges.js';
import {saveEntry} from '../../record/saveEntry.js';
import {checkPending, decision, writeOwn} from './requests.js';

const refuse = code => new Refusal(code, {field: 'date'});

async function checkNotWorked(w, {userId, date}) {
  const closed = {standing: 'counted', clockOut: {not: null}};
  if (await w.tx.get('entries', {userId, workDate: date, ...closed})) {
    throw refuse('sick_day_worked');
  }
}

const notePay = (w, day, sickDays) =>
  w.tx.insert('payChanges', payChange(w, day, {workDate: day.date, sickDays}));

/** A person has one row per date, so asking again after a "no" reopens it. */
export const askForSickDay = (ctx, caller, {date, note = ''}) =>
  writeOwn(ctx, caller, async w => {
    if (Math.abs(daysBetween(w.now, date)) > LIMITS.rangeDays.max) {
      throw refuse('date_too_far');
    }
    const key = {userId: caller.id, date};
    const asked = await w.tx.get('sickDays', key);
    if (['pending', 'approved'].includes(asked?.status)) {
      throw refuse('sick_day_exists');
    }
    await checkNotWorked(w, key);
    const fields = {...key, note, ...undecided(w)};
    return asked
      ? w.update('sickDays', asked.id, fields)
      : w.insert('sickDays', fields);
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

export const decideSickDay = (ctx, manager, id, answer) =>
  ctx.write(manager.orgId, async w => {
    checkPending(await find(w.tx, 'sickDays', {id, orgId: w.orgId}));
    const day = await w.update('sickDays', id, decision(w, manager, answer));
    if (day.status === 'approved') {
      await checkNotWorked(w, day);
      await flagOpenEntry(w, manager, day);
      await notePay(w, day, 1);
    }
    return day;
  });

/** Takes back an approval, such as when the person came to work after all. */
export const cancelSickDay = (ctx, manager, id, {reason}) =>
  ctx.write(manager.orgId, async w => {
    const {status} = await find(w.tx, 'sickDays', {id, orgId: w.orgId});
    requireReason(reason);
    if (status !== 'approved') throw new Refusal('sick_day_not_approved');
    const answer = decision(w, manager, {status: 'rejected', reason});
    const day = await w.update('sickDays', id, answer);
    await notePay(w, day, -1);
    return day;
  });
