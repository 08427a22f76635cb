import {ABSENCES, isDayOff} from '@punchwell/rules/leave';
import {clashesWithWork} from '@punchwell/rules/leavePlan';
import {attendanceAfterLeave} from '../../record/attendance.js';
import {decision} from '../../record/requests.js';
import {saveEntry} from '../../record/saveEntry.js';

// What follows from approving days of leave, and from taking that back.

/** Saves, with `options`, each entry that meets `where` on a day of absence. */
async function reflagEntries(w, days, where, options) {
  const absent = days.filter(
    day => !isDayOff(day) && ABSENCES.includes(day.type),
  );
  const keys = new Set(absent.map(day => day.userId + day.date));
  const entries = await w.tx.list('entries', {
    userId: [...new Set(absent.map(day => day.userId))],
    workDate: [...new Set(absent.map(day => day.date))],
    ...where,
  });
  for (const entry of entries) {
    if (keys.has(entry.userId + entry.workDate)) {
      await saveEntry(w, entry, {}, options);
    }
  }
}

/** The columns of an approved day. `approvedBy` and `approvedAt` outlast a cancellation. */
export const approval = (w, actor, reason) => ({
  ...decision(w, actor, {status: 'approved', reason}),
  approvedBy: actor.id,
  approvedAt: w.now,
});

export async function afterApproval(w, actor, days, recordOf) {
  const why = {actorId: actor.id, cause: 'leave', raise: ['on_leave']};
  const clashing = days.filter(day =>
    clashesWithWork(day, recordOf(day.userId)),
  );
  await reflagEntries(w, clashing, {standing: 'counted'}, why);
  await attendanceAfterLeave(w, days);
}

/** Cancelled days are `rejected`, and their `approvedAt` tells them from those never approved. */
export async function cancelDays(w, actor, days, reason) {
  const cancelled = await w.updateWhere(
    'leave',
    {id: days.map(({id}) => id)},
    decision(w, actor, {status: 'rejected', reason}),
  );
  const cause = 'leave_cancelled';
  const why = {actorId: actor.id, cause, lower: ['on_leave']};
  await reflagEntries(w, days, {}, why);
  await attendanceAfterLeave(w, days);
  return cancelled;
}
