import {exportOwing, holds, replaces} from '@punchwell/rules/exports';
import {Refusal} from '@punchwell/rules/refusal';
import {groupBy} from '@punchwell/rules/totals';
import {within} from '../../record/entries.js';

const RECENT_EXPORTS = 20;

/** An organisation's exports, oldest first, each with the id of the one that replaced it. */
async function exportsOf(db, org) {
  const orderBy = ['revision', 'createdAt', 'id'];
  const all = await db.list('exports', {orgId: org.id}, {orderBy});
  return all.map((made, i) => ({
    ...made,
    replacedBy:
      all.slice(i + 1).find(later => replaces(org, later, made))?.id ?? null,
  }));
}

const missingFrom = made => ({
  orgId: made.orgId,
  ...(made.userId && {userId: made.userId}),
  workDate: within(made),
  revision: {gt: made.revision},
});

/** Ledger rows by export id. So that it is paid once, each is under one export at most. */
async function ledgerByExport(db, org, all) {
  const standing = all.filter(made => !made.replacedBy);
  const rows = await db.list('payChanges', standing.map(missingFrom));
  return groupBy(rows, row => exportOwing(org, standing, row)?.id);
}

/** Ledger rows as one net change per person, date and payment. Changes that cancel out are left out. */
function netChanges(ledger = [], all) {
  const inOrder = [...ledger].sort((a, b) => a.revision - b.revision);
  const keyOf = row => [row.userId, row.workDate, row.settledAt].join();
  return [...groupBy(inOrder, keyOf).values()]
    .map(rows => {
      const total = field => rows.reduce((sum, row) => sum + row[field], 0);
      const last = rows.at(-1);
      return {
        userId: last.userId,
        workDate: last.workDate,
        entryIds: [...new Set(rows.map(row => row.entryId).filter(Boolean))],
        workedMin: total('workedMin'),
        regularMin: total('workedMin') - total('overtimeMin'),
        overtimeMin: total('overtimeMin'),
        sickDays: total('sickDays'),
        changedAt: last.at,
        settledAt: last.settledAt,
        settledBy: last.settledBy,
        alsoIn: all.find(made => holds(made, last))?.id ?? null,
      };
    })
    .filter(change => change.workedMin || change.overtimeMin || change.sickDays)
    .sort((a, b) => a.workDate.localeCompare(b.workDate));
}

/** The latest exports, and every older one with changes still to pay. Newest first. */
export const listExports = ({store}, {orgId}) =>
  store.snapshot(async db => {
    const org = await db.get('orgs', {id: orgId});
    const all = await exportsOf(db, org);
    const ledger = await ledgerByExport(db, org, all);
    const unpaidIn = ({id}) =>
      netChanges(ledger.get(id), all).filter(each => !each.settledAt).length;
    return {
      exports: all
        .map(made => ({...made, unpaid: unpaidIn(made)}))
        .reverse()
        .filter((made, i) => i < RECENT_EXPORTS || made.unpaid > 0),
    };
  });

/** For a replaced export, the ledger holds how its replacement differs from it. */
async function readExport(db, orgId, id) {
  const org = await db.get('orgs', {id: orgId});
  const all = await exportsOf(db, org);
  const made = all.find(each => each.id === id);
  if (!made) throw new Refusal('not_found');
  const next = all.find(each => each.id === made.replacedBy);
  const ledger = next
    ? await db.list('payChanges', {
        ...missingFrom(made),
        revision: {gt: made.revision, lte: next.revision},
      })
    : ((await ledgerByExport(db, org, all)).get(id) ?? []);
  return {made, all, ledger, asOf: org.lastRevision};
}

/** An export, and the later changes to its dates. */
export const describeExport = ({store}, {orgId}, id) =>
  store.snapshot(async db => {
    const {made, all, ledger, asOf} = await readExport(db, orgId, id);
    return {...made, asOf, changes: netChanges(ledger, all)};
  });

/** Marks as paid the changes that the manager saw, which are those up to revision `asOf`. */
export async function settleChanges(ctx, manager, id, {asOf}) {
  const {ledger} = await readExport(ctx.store, manager.orgId, id);
  const seen = ledger.filter(row => row.revision <= asOf).map(row => row.id);
  await ctx.store.update(
    'payChanges',
    {id: seen, settledAt: null},
    {settledAt: ctx.clock.now(), settledBy: manager.id},
  );
  return describeExport(ctx, manager, id);
}
