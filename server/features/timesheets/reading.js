import {byAuditOrder} from '@punchwell/rules/audit';
import {withTimeFlags} from '@punchwell/rules/flags';
import {listPage} from '../../record/lists.js';
import {withDeciders, withNames} from '../../record/names.js';
import {find, scopeOf, visibleTo} from '../../access/scope.js';
import {within} from '../../record/entries.js';

export async function listEntries(ctx, caller, query) {
  const {entries, next} = await listPage(ctx, caller, 'entries', query);
  const now = ctx.clock.now();
  return {entries: entries.map(entry => withTimeFlags(entry, now)), next};
}

/** An entry with its history, punches and requests. */
export const describeEntry = (ctx, caller, id) =>
  ctx.store.snapshot(async db => {
    const entry = await find(db, 'entries', {id, ...visibleTo(caller)});
    const audit = (await db.list('auditLog', {entryId: id})).sort(byAuditOrder);
    const requests = await db.list(
      'corrections',
      {entryId: id},
      {orderBy: ['createdAt', 'revision']},
    );
    return {
      ...withTimeFlags(entry, ctx.clock.now()),
      audit: await withNames(db, audit, 'actorId', 'actorName'),
      punches: await db.list('punches', {entryId: id}, {orderBy: ['revision']}),
      requests: await withDeciders(db, requests),
    };
  });

/** How many entries a range has, and how much in it may still change. */
export async function outstandingIn({store, clock}, caller, query) {
  const whose = await scopeOf(store, caller, query);
  const dated = {...whose, workDate: within(query)};
  const standing = ['counted', 'held'];
  return store.snapshot(async db => {
    const unsettled = await db.list('entries', [
      {...dated, inReview: true},
      {...dated, clockOut: null, standing},
    ]);
    const count = test => unsettled.filter(test).length;
    return {
      entries: await db.count('entries', {...dated, standing}),
      open: count(entry => !entry.clockOut),
      flagged: count(entry => withTimeFlags(entry, clock.now()).inReview),
      held: count(entry => entry.standing === 'held'),
      corrections: await db.count('corrections', {...dated, status: 'pending'}),
      sickDays: await db.count('sickDays', {
        ...whose,
        date: within(query),
        status: 'pending',
      }),
    };
  });
}
