import {byAuditOrder} from '@punchwell/rules/audit';
import {withTimeFlags} from '@punchwell/rules/flags';
import {RECORDS} from '@punchwell/rules/records';
import {SICK_DAYS, countPendingLeave} from '../../record/leave.js';
import {listPage} from '../../record/lists.js';
import {askedFor, checkRangeQuery, findVisible} from '../../access/scope.js';
import {within} from '../../record/entries.js';

export async function listEntries(ctx, caller, query) {
  const {entries, next} = await listPage(ctx, caller, 'entries', query);
  const now = ctx.clock.now();
  return {entries: entries.map(entry => withTimeFlags(entry, now)), next};
}

/** An entry with its history, punches and requests. */
export const describeEntry = (ctx, caller, id) =>
  ctx.store.snapshot(async db => {
    const entry = await findVisible(db, caller, 'entries', id);
    const audit = (await db.list('auditLog', {entryId: id})).sort(byAuditOrder);
    const requests = await db.list(
      'corrections',
      {entryId: id},
      {orderBy: ['createdAt', 'revision']},
    );
    return {
      ...withTimeFlags(entry, ctx.clock.now()),
      audit,
      punches: await db.list('punches', {entryId: id}, {orderBy: ['revision']}),
      requests,
    };
  });

/** How many entries a range has, and how much in it may still change. */
export async function outstandingIn({store, clock}, caller, query) {
  await checkRangeQuery(store, caller, query);
  const inRange = kind => ({
    ...askedFor(caller, kind, query),
    [RECORDS[kind].date]: within(query),
  });
  const entries = {...inRange('entries'), standing: {not: 'void'}};
  return store.snapshot(async db => {
    const {closedAndFlagged, ...counts} = await db.countEach(
      'entries',
      entries,
      {
        entries: {},
        held: {standing: 'held'},
        closedAndFlagged: {inReview: true, clockOut: {not: null}},
      },
    );
    // An open entry earns flags as time passes, with no write to store them.
    const open = await db.list('entries', {...entries, clockOut: null});
    const isFlagged = entry => withTimeFlags(entry, clock.now()).inReview;
    return {
      ...counts,
      open: open.length,
      flagged: closedAndFlagged + open.filter(isFlagged).length,
      corrections: await db.count('corrections', {
        ...inRange('corrections'),
        status: 'pending',
      }),
      leave: await countPendingLeave(db, inRange('leave')),
      sickDays: await db.count('leave', {
        ...inRange('leave'),
        ...SICK_DAYS,
        status: 'pending',
      }),
    };
  });
}
