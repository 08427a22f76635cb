import {HOUR_MS, MINUTE_MS, addDays, addMs} from '@punchwell/rules/calendar';
import {figuresIn} from '@punchwell/rules/confirmations';
import {payLines} from '@punchwell/rules/payLines';
import {weekBefore, weekOf, workDateOf} from '@punchwell/rules/payRules';
import {makeChange} from '../../server/features/org/payRules.js';
import {changeSchedule} from '../../server/features/org/paySchedule.js';
import {orgChange} from '../../server/features/org/plans.js';
import {closePeriod} from '../../server/features/periods/closing.js';
import {confirmHours} from '../../server/features/periods/confirming.js';
import {describePeriod} from '../../server/features/periods/reading.js';
import {editEntry} from '../../server/features/timesheets/edits.js';

/** What some of the staff say about last week. No words confirm it. */
const ANSWERS = {
  marcus: '',
  tomas: '',
  aisha: '',
  supervisor: '',
  grace: 'I stayed half an hour later on Saturday to cover the door.',
};

async function answer(ctx, user, period, note) {
  const own = table => ctx.store.list(table, {userId: user.id});
  const lines = payLines({
    entries: await own('entries'),
    leave: await own('leave'),
  });
  await confirmHours(ctx, user, period.from, {
    figures: figuresIn(period, lines),
    note,
  });
}

/** Weekly pay, with two weeks closed. Last week is due, with an adjustment and some answers. */
export async function runPayroll({at, now, org, manager, staff}) {
  const due = weekBefore(org, weekOf(org, workDateOf(org, now)));
  const closed = [-14, -7].map(days => addDays(due.from, days));
  const on = date => at(`${date}T16:20:00.000Z`);
  const [payFrom] = closed;

  await makeChange(on(payFrom), manager, orgChange({ruleSet: 'standard'}));
  await changeSchedule(on(payFrom), manager, {payEvery: 'week', payFrom});
  for (const from of closed) {
    const payday = on(addDays(from, 8));
    const {version} = await describePeriod(payday, org.id, from);
    await closePeriod(payday, manager, from, {version, despiteWarnings: true});
  }

  const paid = staff.aisha.entries.findLast(
    ({workDate}) => workDate < due.from,
  );
  await editEntry(at(addMs(now, -2 * HOUR_MS)), manager, paid.id, {
    clockIn: addMs(paid.clockIn, -45 * MINUTE_MS),
    reason: 'Came in early to bake for a catering order.',
  });
  for (const [key, note] of Object.entries(ANSWERS)) {
    await answer(at(now), staff[key].user, due, note);
  }
}
