import {addDays, toInstant} from '@punchwell/rules/calendar';
import {SYNCED_KINDS} from '@punchwell/rules/limits';
import {withDeciders} from '../../record/names.js';
import {presentUser} from '../../access/present.js';

export const PAGE_ROWS = 500;

/** The `from` of a round that leaves no date out. */
export const ALL_DATES = '1900-01-01';

const SOURCES = [...SYNCED_KINDS, 'syncDeletions'];

function visibleTo({id, orgId, role}, table) {
  if (table === 'orgs') return [{id: orgId}];
  if (table === 'sites' || role === 'manager') return [{orgId}];
  if (table === 'users') return [{id}];
  const shared = table === 'syncDeletions' ? [{orgId, userId: null}] : [];
  return [{orgId, userId: id}, ...shared];
}

/** What a first round takes of each dated kind: the recent, and whatever still needs a manager. */
const WANTED = {
  entries: from => [
    {workDate: {gte: from}},
    {inReview: true},
    {standing: 'held'},
    {clockOut: null},
  ],
  corrections: from => [{workDate: {gte: from}}, {status: 'pending'}],
  sickDays: from => [{date: {gte: from}}, {status: 'pending'}],
  // A day early, since the organisation's midnight may come before UTC's.
  shifts: from => [{end: {gte: toInstant(addDays(from, -1))}}],
};

/** The alternatives that meet one alternative of each list. */
const allOf = (...lists) =>
  lists.reduce((found, list) =>
    found.flatMap(some => list.map(more => ({...some, ...more}))),
  );

function revisionsLeft({since, upTo, after}, source) {
  if (after?.source !== source) return [{revision: {gt: since, lte: upTo}}];
  // Only with bounds that the alternatives share does PostgreSQL start in mid-index.
  const left = {gte: after.revision, lte: upTo};
  return [
    {revision: left, id: {gt: after.id}},
    {revision: {...left, gt: after.revision}},
  ];
}

/** Up to a page of rows by table, and where they stopped if the page is full. */
async function readRows(tx, user, round) {
  const rows = Object.fromEntries(SOURCES.map(table => [table, []]));
  let room = PAGE_ROWS;
  for (const [source, table] of SOURCES.entries()) {
    const isPast = source < round.after?.source;
    if (isPast || (table === 'syncDeletions' && round.since === 0)) continue;
    const where = allOf(
      (round.from !== ALL_DATES && WANTED[table]?.(round.from)) || [{}],
      revisionsLeft(round, source),
      // Last, so that nothing in a cursor can override it.
      visibleTo(user, table),
    );
    const orderBy = ['revision', 'id'];
    rows[table] = await tx.list(table, where, {orderBy, limit: room});
    room -= rows[table].length;
    if (room === 0) {
      const {revision, id} = rows[table].at(-1);
      return {rows, after: {source, revision, id}};
    }
  }
  return {rows, after: null};
}

/** A request may be about an entry far older than a phone keeps, so its entry comes along. */
async function disputedEntries(tx, {entries, corrections}) {
  const present = new Set(entries.map(({id}) => id));
  const id = corrections
    .filter(({status, entryId}) => status === 'pending' && entryId)
    .map(({entryId}) => entryId)
    .filter(entryId => !present.has(entryId));
  return id.length > 0 ? tx.list('entries', {id}) : [];
}

/** A shift that changed hands is deleted only for those who no longer see it. */
async function deletionsFor(tx, user, deletions) {
  const id = deletions.filter(({kind}) => kind === 'shifts').map(row => row.id);
  if (id.length === 0) return deletions;
  const where = allOf([{id}], visibleTo(user, 'shifts'));
  const kept = new Set((await tx.list('shifts', where)).map(row => row.id));
  return deletions.filter(row => !kept.has(row.id));
}

const byKind = rowsOf =>
  Object.fromEntries(SYNCED_KINDS.map(kind => [kind, rowsOf(kind)]));

export const EMPTY_PAGE = {
  changes: byKind(() => []),
  deleted: byKind(() => []),
};

/** The next page of a round: `{changes, deleted, after}`. */
export async function readPage(tx, user, round) {
  const {rows, after} = await readRows(tx, user, round);
  const changes = {
    ...byKind(kind => rows[kind]),
    users: rows.users.map(person => presentUser(person, user)),
    entries: [...rows.entries, ...(await disputedEntries(tx, rows))],
    corrections: await withDeciders(tx, rows.corrections),
    sickDays: await withDeciders(tx, rows.sickDays),
  };
  const deletions = await deletionsFor(tx, user, rows.syncDeletions);
  const deleted = byKind(kind =>
    deletions.filter(row => row.kind === kind).map(({id}) => id),
  );
  return {changes, deleted, after};
}
