import {addDays} from '@punchwell/rules/calendar';
import {sumHours} from '@punchwell/rules/payCodes';
import {entryLines} from '@punchwell/rules/payLines';
import {workDateOf} from '@punchwell/rules/payRules';
import {addUp, negated} from '@punchwell/rules/periodPay';
import {earlier} from '@punchwell/rules/punches';
import {readingAhead, slicesOf} from '../slices.js';
import {IN_FORCE, latestClosing, paidBy, storeClosing} from './closings.js';
import {fileAfterwards} from './filedClosings.js';
import {SOURCE_LINE_FIELDS} from './periods.js';
import {readPayLines} from './recordLines.js';
import {snapshotRestated} from './restatements.js';

// The hours before `payFrom` are stored as if a period had paid them. Moving `payFrom` adds a part
// for the dates between, so a change to any other date is still an adjustment. A day that is still
// to come joins the balance once it is over. The upgrade from 1.0 adds the days that it had exported.

// A whole history is read a few people at a time, so that other requests get their turn.
const PEOPLE_AT_ONCE = 5;

/** `whichLost` picks those of the people whom a restore has lost who are read too. */
async function* forEachFew(ctx, orgId, read, whichLost = {}) {
  const people = [
    ...(await ctx.store.list('users', {orgId}, {columns: ['id']})),
    ...(await ctx.store.list('lostPeople', {orgId, ...whichLost})),
  ];
  const groups = slicesOf(
    people.map(({id}) => id),
    PEOPLE_AT_ONCE,
  );
  const readGroup = userId =>
    snapshotRestated(ctx, orgId, db => read(db, userId));
  for await (const [, found] of readingAhead(groups, readGroup)) yield found;
}

const unpaidLines = async (db, where) =>
  (await db.list('unpaidChanges', where)).flatMap(change =>
    entryLines(change).map(line => ({sourceId: change.entryId, ...line})),
  );

/** The first day that the balance doesn't hold, or null if it has no part yet. */
async function endOfBalance(db, orgId) {
  const last = await latestClosing(db, orgId, IN_FORCE);
  return last && addDays(last.to, 1);
}

const storedLines = (db, orgId, where) =>
  db.list('payLines', {...where, ...paidBy(orgId)});

/** The lines that make some people's opening balance stop short of the date `end`. */
async function linesToMove(db, orgId, userId, end) {
  const was = await endOfBalance(db, orgId);
  if (was && end < was) {
    const paid = await storedLines(db, orgId, {userId, date: {gte: end}});
    return addUp(negated(paid), SOURCE_LINE_FIELDS);
  }
  const dates = {lt: end, ...(was && {gte: was})};
  const {lines} = await readPayLines(db, orgId, date => ({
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
    await latestClosing(db, org.id, IN_FORCE),
  ].filter(Boolean);
  const revisions = moments.map(each => each.readRevision);
  return {
    readRevision: revisions.includes(null) ? null : Math.min(...revisions),
    readAt: moments.map(each => each.readAt).reduce(earlier),
  };
}

/** A payroll that runs past today hasn't been paid yet, so today's hours may still grow. */
const endOfPaidDays = (payFrom, today) =>
  payFrom > addDays(today, 1) ? today : payFrom;

/**
 * Stores the hours so far before `payFrom` as paid; with null, before the organisation's own. Answers
 * with what `save(w)` does in the same write, or with null if a closing got there first.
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
  if (org.closedThrough) return null;
  const end = endOfPaidDays(payFrom ?? org.payFrom, workDateOf(org, now));
  return storeClosing(ctx, {
    fields: {orgId, to: addDays(end, -1), closedBy, ...read},
    batches: forEachFew(ctx, orgId, (db, userId) =>
      linesToMove(db, orgId, userId, end),
    ),
    after,
    finish(w) {
      fileAfterwards(w);
      return save(w);
    },
  });
}

/** Adds the days that were still to come when `payFrom` was chosen, if it has come by `today`. */
export async function completeOpeningBalance(ctx, org, today) {
  const {id: orgId, payFrom, closedThrough} = org;
  if (!payFrom || closedThrough || today < payFrom) return;
  const last = await latestClosing(ctx.store, orgId, IN_FORCE);
  if (!last || addDays(last.to, 1) >= payFrom) return;
  await storeOpeningBalance(ctx, {id: last.closedBy, orgId}, null, w =>
    w.org(),
  );
}

/** The same for every organisation, a day late so that the last night shift has ended. */
export async function completeOpeningBalances(ctx) {
  const waiting = {payFrom: {not: null}, closedThrough: null};
  for (const org of await ctx.store.list('orgs', waiting)) {
    const yesterday = addDays(workDateOf(org, ctx.clock.now()), -1);
    await completeOpeningBalance(ctx, org, yesterday);
  }
}

/**
 * The hours on each side of `payFrom`: those that would count as `paid`, those still `unpaid` from
 * that day on, and the changes to earlier ones since they were paid, which are `carried` over.
 */
export async function previewOpeningBalance(ctx, orgId, payFrom) {
  const sides = {paid: [], unpaid: [], carried: []};
  const read = async (db, userId) => {
    const {lines} = await readPayLines(db, orgId, () => ({userId}));
    const paid = [
      ...(await storedLines(db, orgId, {userId})),
      ...(await linesToMove(db, orgId, userId, payFrom)),
    ];
    return {
      paid,
      unpaid: lines.filter(({date}) => date >= payFrom),
      carried: [...lines.filter(({date}) => date < payFrom), ...negated(paid)],
    };
  };
  for await (const more of forEachFew(ctx, orgId, read, {
    heirId: {not: null},
  })) {
    for (const side of Object.keys(sides)) {
      sides[side] = sumHours([...sides[side], ...more[side]]);
    }
  }
  return sides;
}
