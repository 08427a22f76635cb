import {isSickDay} from '@punchwell/rules/leave';
import {SYNCED_KINDS, neededRecords} from '@punchwell/rules/records';
import {groupBy} from '@punchwell/rules/totals';
import {visibleTo} from '../../access/scope.js';

export const PAGE_ROWS = 500;

const listPerKind = () =>
  Object.fromEntries(SYNCED_KINDS.map(kind => [kind, []]));

/** Adds the view of leave that has only its whole sick days. */
function withSickDays({changes, deleted}) {
  const sick = changes.leave.filter(({type}) => type === 'sick');
  // An approver may turn a whole day into part of one, which takes it out of the view.
  const gone = sick.filter(day => !isSickDay(day)).map(({id}) => id);
  return {
    changes: {...changes, sickDays: sick.filter(isSickDay)},
    deleted: {...deleted, sickDays: gone},
  };
}

export const EMPTY_PAGE = withSickDays({
  changes: listPerKind(),
  deleted: listPerKind(),
});

/** Up to a page of rows by table, and where the `next` page starts if this one is full. */
async function readRows(tx, steps, start = {step: 0}) {
  const rows = {...listPerKind(), syncDeletions: []};
  let room = PAGE_ROWS;
  for (let step = start.step; step < steps.length; step += 1) {
    const {table, where, orderBy} = steps[step];
    const after = step === start.step ? start.after : undefined;
    const found = await tx.list(table, where, {orderBy, after, limit: room});
    rows[table].push(...found);
    room -= found.length;
    if (room === 0) {
      const last = orderBy.map(column => found.at(-1)[column]);
      return {rows, next: {step, after: last}};
    }
  }
  return {rows};
}

/** Of a list of `{kind, id}`, those that `actor` sees, as `[kind, rows]`. */
async function lookUp(tx, actor, records) {
  const found = [];
  for (const [kind, some] of groupBy(records, record => record.kind)) {
    const where = {id: some.map(({id}) => id), ...visibleTo(actor, kind)};
    found.push([kind, await tx.list(kind, where)]);
  }
  return found;
}

/** A request may be about an entry far older than a phone keeps, so that entry comes along. */
async function addNeeded(tx, actor, changes) {
  const missing = neededRecords(changes).filter(
    ({kind, id}) => !changes[kind].some(row => row.id === id),
  );
  for (const [kind, rows] of await lookUp(tx, actor, missing)) {
    changes[kind].push(...rows);
  }
}

/** Ids by kind. A record that changed hands is deleted only for those who no longer see it. */
async function deletedFor(tx, actor, deletions) {
  const seen = (await lookUp(tx, actor, deletions)).flatMap(([, rows]) => rows);
  const kept = new Set(seen.map(({id}) => id));
  const deleted = listPerKind();
  for (const {kind, id} of deletions) {
    if (!kept.has(id)) deleted[kind].push(id);
  }
  return deleted;
}

/** One page of a round's steps: `{changes, deleted, next}`. */
export async function readPage(tx, actor, steps, start) {
  const {rows, next} = await readRows(tx, steps, start);
  const {syncDeletions, ...changes} = rows;
  await addNeeded(tx, actor, changes);
  const deleted = await deletedFor(tx, actor, syncDeletions);
  return {...withSickDays({changes, deleted}), next};
}
