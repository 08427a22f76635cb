import {daysBetween} from '@punchwell/rules/calendar';
import {addUp, negated} from '@punchwell/rules/periodPay';
import {RETENTION_DAYS} from '@punchwell/rules/privacy';
import {IN_FORCE} from '../../record/closings.js';
import {readPayLines} from '../../record/recordLines.js';
import {inTable} from '../../store/where.js';

/** When the last of a deleted person's hours were closed, or null while any are still owed. */
async function paidOffAt(db, {id: userId, orgId, erasedAt}) {
  const closings = await db.list(
    'closings',
    {orgId, ...IN_FORCE, id: inTable('payLines', 'closingId', {userId})},
    {orderBy: ['closedAt']},
  );
  const paid = await db.list('payLines', {
    userId,
    closingId: closings.map(({id}) => id),
  });
  const {lines} = await readPayLines(db, orgId, () => ({userId}));
  const owed = addUp([...lines, ...negated(paid)], ['date', 'code']);
  return owed.length > 0 ? null : (closings.at(-1)?.closedAt ?? erasedAt);
}

/** A deleted account's payroll id is kept only so that its final wage can be paid. */
export async function eraseFormerPayrollIds({store, clock}) {
  const isPast = (at, days) => at && daysBetween(at, clock.now()) >= days;
  const {payrollIdOncePaid, payrollIdAtMost} = RETENTION_DAYS;
  for (const person of await store.list('users', {
    formerPayrollId: {not: null},
  })) {
    const isDue =
      isPast(person.erasedAt, payrollIdAtMost) ||
      isPast(
        await store.snapshot(db => paidOffAt(db, person)),
        payrollIdOncePaid,
      );
    // No phone holds this column, so the change needs no revision.
    if (isDue)
      await store.update('users', {id: person.id}, {formerPayrollId: null});
  }
}
