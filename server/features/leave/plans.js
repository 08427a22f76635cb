import {leaveProblem} from '@punchwell/rules/leavePlan';
import {Refusal} from '@punchwell/rules/refusal';
import {startsWithin} from '@punchwell/rules/shifts';
import {groupByPerson} from '@punchwell/rules/totals';
import {within} from '../../record/entries.js';
import {PUBLISHED} from '../../record/publishedShifts.js';

/** Reads what some people's leave on a range is planned from, and gives `recordOf(userId)`. */
export async function readRecords(w, userId, range) {
  const org = await w.org();
  const read = async (kind, where) =>
    groupByPerson(await w.tx.list(kind, {userId, ...where}));
  const shifts = await read('shifts', {
    start: startsWithin(org, range),
    ...PUBLISHED,
  });
  const entries = await read('entries', {workDate: within(range)});
  const leave = await read('leave', {date: within(range)});
  return id => ({
    org,
    now: w.now,
    shifts: shifts.get(id) ?? [],
    entries: entries.get(id) ?? [],
    leave: leave.get(id) ?? [],
  });
}

export function checkStatedDates({days = []}, dates) {
  const stray = days.find(({date}) => !dates.includes(date));
  if (stray) throw new Refusal('leave_date_outside', {date: stray.date});
}

export function checkPlan(days, record, {id: userId, name}) {
  const problem = leaveProblem(days, record);
  if (problem) {
    throw new Refusal(problem.code, {userId, name, date: problem.date});
  }
}
