import {byAuditOrder} from '@punchwell/rules/audit';
import {withTimeFlags} from '@punchwell/rules/flags';
import {Refusal} from '@punchwell/rules/refusal';
import {KINDS} from '../../http/kinds.js';
import {within} from '../../record/entries.js';
import {find, scopeOf, visibleTo} from './scope.js';

export const PAGE_SIZE = 1000;

const ORDERS = {
  entries: ['workDate', 'clockIn', 'id'],
  corrections: ['workDate', 'createdAt', 'id'],
  sickDays: ['date', 'createdAt', 'id'],
};

// A page is named by the row before it, so a punch that arrives between two pages repeats nothing.
function rowsAfter(page, [day, time]) {
  const parts = page.split('_');
  const [date, instant, id] = [KINDS.date, KINDS.instant, KINDS.id].map(
    (read, i) => read(parts[i] ?? ''),
  );
  if (!date || !instant || !id) {
    throw new Refusal('field_invalid', {field: 'page'});
  }
  return [
    {[day]: {gt: date}},
    {[day]: {is: date}, [time]: {gt: instant}},
    {[day]: {is: date}, [time]: instant, id: {gt: id}},
  ];
}

/** One page of a range's entries, corrections or sick days, earliest first: `{[table], next}`. */
export async function listPage({store}, caller, table, query) {
  const whose = await scopeOf(store, caller, query);
  const orderBy = ORDERS[table];
  const [day] = orderBy;
  const where = (query.page ? rowsAfter(query.page, orderBy) : [{}]).map(
    after => ({...whose, ...after, [day]: {...within(query), ...after[day]}}),
  );
  const found = await store.list(table, where, {orderBy, limit: PAGE_SIZE + 1});
  const rows = found.slice(0, PAGE_SIZE);
  const nextPage = () => orderBy.map(column => rows.at(-1)[column]).join('_');
  return {[table]: rows, next: found.length > PAGE_SIZE ? nextPage() : null};
}

export async function listEntries(ctx, caller, query) {
  const {entries, next} = await listPage(ctx, caller, 'entries', query);
  const now = ctx.clock.now();
  return {entries: entries.map(entry => withTimeFlags(entry, now)), next};
}

/** An entry with its history and requests. They carry names, since an employee can't list people. */
export const describeEntry = (ctx, caller, id) =>
  ctx.store.snapshot(async db => {
    const entry = await find(db, 'entries', {id, ...visibleTo(caller)});
    const audit = await db.list('auditLog', {entryId: id});
    const requests = await db.list(
      'corrections',
      {entryId: id},
      {orderBy: ['createdAt', 'revision']},
    );
    const people = await db.list('users', {
      id: [...audit.map(row => row.actorId), ...requests.map(r => r.decidedBy)],
    });
    const nameOf = userId => people.find(p => p.id === userId)?.name ?? null;
    return {
      ...withTimeFlags(entry, ctx.clock.now()),
      audit: audit
        .sort(byAuditOrder)
        .map(row => ({...row, actorName: nameOf(row.actorId)})),
      requests: requests.map(request => ({
        ...request,
        decidedByName: nameOf(request.decidedBy),
      })),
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
