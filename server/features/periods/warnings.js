import {isDayOff} from '@punchwell/rules/leave';
import {leaveLines} from '@punchwell/rules/payLines';
import {firstOpenDay} from '@punchwell/rules/payPeriods';
import {workDateOf} from '@punchwell/rules/payRules';
import {addUp} from '@punchwell/rules/periodPay';
import {RECORDS} from '@punchwell/rules/records';
import {startsWithin} from '@punchwell/rules/shifts';
import {groupBy} from '@punchwell/rules/totals';
import {withAttendance} from '../../record/attendance.js';
import {within} from '../../record/entries.js';
import {listPublishedShifts} from '../../record/publishedShifts.js';
import {unsettled} from '../../record/lists.js';
import {paidToNobody} from '../../record/lostPeople.js';
import {and} from '../../store/where.js';

// What is still doubtful about a period, each as `{kind, userId, id, date}`. `id` is the record to
// open: an entry, a request, a shift or the person.

export const WARNING_KINDS = [
  'open_entry',
  'entry_in_review',
  'pending_correction',
  'pending_leave',
  'leave_after_leaving',
  'unworked_shift',
  'lost_in_restore',
  'maybe_paid',
  'old_sick_day',
  'no_payroll_id',
];

/** By table, the kind of warning that an unsettled row is, if any. */
const UNSETTLED = {
  entries({standing, clockOut, inReview}) {
    if (standing === 'counted' && !clockOut) return 'open_entry';
    return (inReview || standing === 'held') && 'entry_in_review';
  },
  corrections: () => 'pending_correction',
  leave: day => !isDayOff(day) && 'pending_leave',
};

/** The first open period would also pay for whatever still waits on earlier dates. */
async function unsettledRecords(db, {org, period}) {
  const dates =
    period.from === firstOpenDay(org) ? {lte: period.to} : within(period);
  const warnings = [];
  for (const [table, kindOf] of Object.entries(UNSETTLED)) {
    const {date, order: orderBy} = RECORDS[table];
    const where = and({orgId: org.id, [date]: dates}, unsettled(table));
    for (const row of await db.list(table, where, {orderBy})) {
      const kind = kindOf(row);
      if (kind)
        warnings.push({kind, userId: row.userId, id: row.id, date: row[date]});
    }
  }
  return warnings;
}

/** Leave that was approved before someone left may or may not still be owed. */
async function leaveAfterLeaving(db, {org, period}) {
  const leavers = await db.list(
    'users',
    {orgId: org.id, deactivatedAt: {not: null}},
    {columns: ['id', 'deactivatedAt']},
  );
  const lastDays = new Map(
    leavers.map(({id, deactivatedAt}) => [id, workDateOf(org, deactivatedAt)]),
  );
  const days = await db.list(
    'leave',
    {userId: [...lastDays.keys()], date: within(period)},
    {orderBy: ['date', 'id']},
  );
  return days
    .filter(
      day => day.date > lastDays.get(day.userId) && leaveLines(day).length > 0,
    )
    .map(({id, userId, date}) => ({
      kind: 'leave_after_leaving',
      userId,
      id,
      date,
    }));
}

/** The missed shifts of Review, and any that have ended too lately to be there yet. */
async function unworkedShifts(db, {org, period, now}) {
  const shifts = await listPublishedShifts(
    db,
    and({orgId: org.id, start: startsWithin(org, period), end: {lte: now}}, [
      {attendance: 'missed'},
      {attendance: null},
    ]),
    {orderBy: ['start', 'id']},
  );
  return (await withAttendance(db, {org, now}, shifts))
    .filter(({attendance}) => attendance === 'missed')
    .map(({id, userId, start}) => ({
      kind: 'unworked_shift',
      userId,
      id,
      date: workDateOf(org, start),
    }));
}

/** Paid hours that a restored backup lacks would be taken back, unless someone enters them again. */
function lostInRestore(db, {lines}) {
  const dayOf = ({userId, date}) => userId + date;
  const lost = new Set(
    lines.filter(({cause}) => cause === 'restore').map(dayOf),
  );
  const net = addUp(
    lines.filter(line => lost.has(dayOf(line))),
    ['date', 'userId', 'code'],
  );
  return [...groupBy(net, dayOf).values()].map(([{userId, date}]) => ({
    kind: 'lost_in_restore',
    userId,
    id: userId,
    date,
  }));
}

/** Someone added since a restore may be a person whom it lost, at another address. */
async function maybePaid(db, {org: {id: orgId}, lines}) {
  const paid = addUp(await paidToNobody(db, orgId), ['date']);
  if (paid.length === 0) return [];
  const dates = new Set(paid.map(({date}) => date));
  const {lostAt} = await db.get(
    'lostPeople',
    {orgId, heirId: null},
    {orderBy: ['lostAt']},
  );
  const added = await db.list(
    'users',
    {orgId, createdAt: {gte: lostAt}},
    {columns: ['id']},
  );
  const newcomers = new Set(added.map(({id}) => id));
  return addUp(lines, ['date', 'userId'])
    .filter(
      ({userId, date, minutes}) =>
        minutes > 0 && dates.has(date) && newcomers.has(userId),
    )
    .map(({userId, date}) => ({kind: 'maybe_paid', userId, id: userId, date}));
}

/** Version 1.0 counted sick days without hours, so those that it listed as unpaid make no lines. */
async function oldSickDays(db, {org, period}) {
  if (period.from !== org.payFrom) return [];
  const changes = await db.list('unpaidChanges', {
    orgId: org.id,
    workDate: {lt: period.from},
  });
  return addUp(changes, ['workDate', 'userId'], ['sickDays']).map(
    ({userId, workDate: date}) => ({
      kind: 'old_sick_day',
      userId,
      id: userId,
      date,
    }),
  );
}

/** Only once somebody has one. A deleted account can't be given one. */
async function missingPayrollIds(db, {org, lines}) {
  const orgId = org.id;
  if (!(await db.get('users', {orgId, payrollId: {not: null}}))) return [];
  const people = await db.list(
    'users',
    {orgId, payrollId: null, erasedAt: null},
    {columns: ['id'], orderBy: ['name', 'id']},
  );
  if (people.length === 0) return [];
  const paid = new Set(
    addUp(lines, ['userId', 'code']).map(({userId}) => userId),
  );
  return people
    .filter(({id}) => paid.has(id))
    .map(({id}) => ({kind: 'no_payroll_id', userId: id, id, date: null}));
}

/** `about` is `{org, period, lines, now}`. */
export async function warningsOf(db, about) {
  const warnings = [];
  for (const find of [
    unsettledRecords,
    leaveAfterLeaving,
    unworkedShifts,
    lostInRestore,
    maybePaid,
    oldSickDays,
    missingPayrollIds,
  ]) {
    warnings.push(await find(db, about));
  }
  return warnings.flat();
}
