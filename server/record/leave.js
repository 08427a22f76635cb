import {ABSENCES} from '@punchwell/rules/leave';
import {clashesWithWork} from '@punchwell/rules/leavePlan';
import {startsWithin} from '@punchwell/rules/shifts';
import {listPublishedShifts} from './publishedShifts.js';

/** The `where` for the days of leave that show in totals and files. */
export const TAKEN = {status: 'approved', portion: ['whole', 'part']};

/** The `where` for the days of leave that the API also shows as "sick days". */
export const SICK_DAYS = {type: 'sick', portion: 'whole'};

async function recordWith(w, entry) {
  const {id, userId, workDate} = entry;
  const org = await w.org();
  const start = startsWithin(org, {from: workDate, to: workDate});
  const others = await w.tx.list('entries', {userId, workDate, id: {not: id}});
  const shifts = await listPublishedShifts(w.tx, {userId, start});
  return {org, shifts, entries: [...others, entry]};
}

/** The `{raise}` or `{lower}` of `on_leave` that a save calls for, or null. */
export async function leaveFlagAfter(w, before, entry) {
  const {userId, workDate: date, standing, workedMin} = entry;
  const isNew = before.workDate !== date || before.standing !== standing;
  if (standing !== 'counted' || (!isNew && workedMin === before.workedMin)) {
    return null;
  }
  const day = await w.tx.get('leave', {userId, date, type: ABSENCES, ...TAKEN});
  if (!isNew && day?.portion !== 'part') return null;
  if (!day || !clashesWithWork(day, await recordWith(w, entry))) {
    return {lower: ['on_leave']};
  }
  return isNew || workedMin > before.workedMin ? {raise: ['on_leave']} : null;
}

/** How many requests have a pending day that meets `where`. */
export async function countPendingLeave(db, where) {
  const columns = ['requestId', 'userId'];
  const days = await db.list('leave', {...where, status: 'pending'}, {columns});
  return new Set(days.map(day => day.requestId + day.userId)).size;
}
