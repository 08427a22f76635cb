import {ABSENCES} from '@punchwell/rules/leave';

/** The `where` for the days of leave on which any work is flagged `on_leave`. */
export const ABSENT = {status: 'approved', portion: 'whole', type: ABSENCES};

/** The `where` for the days of leave that show in totals and files. */
export const TAKEN = {status: 'approved', portion: ['whole', 'part']};

/** How many requests have a pending day that meets `where`. */
export async function countPendingLeave(db, where) {
  const columns = ['requestId', 'userId'];
  const days = await db.list('leave', {...where, status: 'pending'}, {columns});
  return new Set(days.map(day => day.requestId + day.userId)).size;
}
