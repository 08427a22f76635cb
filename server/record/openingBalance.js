import {addDays} from '@punchwell/rules/calendar';
import {sumHours} from '@punchwell/rules/payCodes';
import {entryLines} from '@punchwell/rules/payLines';
import {addUp, negated} from '@punchwell/rules/periodPay';
import {earlier} from '@punchwell/rules/punches';
import {STANDING, latestClosing, storeClosing} from './closings.js';
import {SOURCE_LINE_FIELDS} from './periods.js';
import {readRecord} from './recordLines.js';
import {snapshotRestated} from './restatements.js';

// The hours before `payFrom` are stored as if a period had paid them. Moving `payFrom` adds a part
// for the dates between, so a change to any other date is still an adjustment.

// A whole history is read a few people at a time, so that other requests get their turn.
const PEOPLE_AT_ONCE = 5;

async function* forEachFew(ctx, orgId, read) {
  const people = await ctx.store.list('users', {orgId}, {columns: ['id']});
  while (people.length > 0) {
    const userId = people.splice(0, PEOPLE_AT_ONCE).map(({id}) => id);
    yield snapshotRestated(ctx, orgId, db => read(db, userId));
  }
}

const unpaidLines = async (db, where) =>
  (await db.list('unpaidChanges', where)).flatMap(change =>
    entryLines(change).map(line => ({sourceId: change.entryId, ...line})),
  );

/** The lines that take some people's opening balance from the organisation's `payFrom` to a new one. */
async function linesToMove(db, org, userId, payFrom) {
  const {id: orgId, payFrom: was} = org;
  if (was && payFrom < was) {
    const parts = await db.list('closings', {orgId, ...STANDING});
    const closingId = parts.map(({id}) => id);
    const paid = await db.list('payLines', {
      userId,
      closingId,
      date: {gte: payFrom},
    });
    return addUp(negated(paid), SOURCE_LINE_FIELDS);
  }
  const dates = {lt: payFrom, ...(was && {gte: was})};
  const {lines} = await readRecord(db, orgId, date => ({
    userId,
    [date]: dates,
  }));
  const unpaid = await unpaidLines(db, {orgId, userId, workDate: dates});
  return addUp([...lines, ...negated(unpaid)], SOURCE_LINE_FIELDS);
}

/** The earliest moment since which a change may be missing from the balance. */
async function completeUpTo(db, org, now) {
  const unpaid = await db.list(
    'unpaidChanges',
    {orgId: org.id},
    {orderBy: ['revision'], limit: 1},
  );
  const moments = [
    {readRevision: org.lastRevision, readAt: now},
    ...unpaid.map(({revision, at}) => ({
      readRevision: revision - 1,
      readAt: at,
    })),
    await latestClosing(db, org.id, STANDING),
  ].filter(Boolean);
  return {
    readRevision: Math.min(...moments.map(each => each.readRevision)),
    readAt: moments.map(each => each.readAt).reduce(earlier),
  };
}

/**
 * Stores the hours before `payFrom` as paid, and answers with what `save(w)` does in the same
 * write, or with null if a closing got there first.
 */
export async function storeOpeningBalance(ctx, actor, payFrom, save) {
  const {id: closedBy, orgId} = actor;
  const now = ctx.clock.now();
  const {org, after, read} = await snapshotRestated(
    ctx,
    orgId,
    async (db, found) => ({
      org: found,
      after: await latestClosing(db, orgId),
      read: await completeUpTo(db, found, now),
    }),
  );
  return storeClosing(ctx, {
    fields: {orgId, to: addDays(payFrom, -1), closedBy, ...read},
    batches: forEachFew(ctx, orgId, (db, userId) =>
      linesToMove(db, org, userId, payFrom),
    ),
    after,
    finish: save,
  });
}

/**
 * The hours on each side of `payFrom`: those that would count as `paid`, those still `unpaid` from
 * that day on, and the earlier ones that version 1.0 listed as unpaid, which are `carried` over.
 */
export async function previewOpeningBalance(ctx, orgId, payFrom) {
  const sides = {paid: [], unpaid: [], carried: []};
  const read = async (db, userId) => {
    const {lines} = await readRecord(db, orgId, () => ({userId}));
    const carried = await unpaidLines(db, {
      orgId,
      userId,
      workDate: {lt: payFrom},
    });
    return {
      paid: [...lines.filter(({date}) => date < payFrom), ...negated(carried)],
      unpaid: lines.filter(({date}) => date >= payFrom),
      carried,
    };
  };
  for await (const more of forEachFew(ctx, orgId, read)) {
    for (const side of Object.keys(sides)) {
      sides[side] = sumHours([...sides[side], ...more[side]]);
    }
  }
  return sides;
}
