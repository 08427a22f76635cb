import {SITE_PEOPLE, can, reachOf} from '@punchwell/rules/access';
import {DAY_MS, FIRST_DATE, addDays, addMs} from '@punchwell/rules/calendar';
import {weeksSynced} from '@punchwell/rules/history';
import {weekOf, workDateOf} from '@punchwell/rules/payRules';
import {SYNCED_KINDS} from '@punchwell/rules/records';
import {Refusal} from '@punchwell/rules/refusal';
import {visibleTo} from '../../access/scope.js';
import {readCursor, writeCursor} from './cursor.js';
import {EMPTY_PAGE, readPage} from './page.js';
import {stepsOf} from './steps.js';

/** A phone that stays away longer than this starts afresh. */
const CURSOR_LIFE_DAYS = 45;

const NEWEST = {orderBy: ['-revision']};

async function latestRevision(tx, orgId) {
  const latest = await tx.get('revisions', {orgId}, NEWEST);
  if (!latest) throw new Refusal('account_deleted');
  return {upTo: latest.revision, stamp: latest.stamp};
}

/**
 * A digest of what `actor` sees. When it changes, their phone starts afresh, and so drops whatever
 * they no longer may.
 */
async function viewOf({cipher}, tx, actor, drafts) {
  const listing = {columns: ['id', 'role'], orderBy: ['id']};
  const people =
    reachOf(actor, 'seePeople') === SITE_PEOPLE &&
    (await tx.list('users', visibleTo(actor, 'users'), listing));
  const seen = JSON.stringify([SYNCED_KINDS, actor.role, people]);
  return cipher.digest(`view ${seen}${drafts ? ' drafts' : ''}`).slice(0, 16);
}

/** False for a cursor from long ago, or from writes that a restore undid. */
const isOnRecord = async (tx, orgId, {upTo, stamp}) =>
  (await tx.get('revisions', {orgId, revision: upTo}))?.stamp === stamp;

async function firstRound(tx, actor, org, now) {
  const today = workDateOf(org, now);
  if (!can(actor, 'seeHours')) return {from: FIRST_DATE, today};
  const team = {active: true, ...visibleTo(actor, 'users')};
  const weeks = weeksSynced(await tx.count('users', team));
  return {from: weekOf(org, addDays(today, -7 * weeks)).from, today};
}

async function nextPage(ctx, tx, actor, last, drafts) {
  const {id: userId, orgId} = actor;
  const view = await viewOf(ctx, tx, actor, drafts);
  const latest = {userId, view, drafts, ...(await latestRevision(tx, orgId))};
  const org = await tx.get('orgs', {id: orgId});
  const reset = last?.view !== view || !(await isOnRecord(tx, orgId, last));

  let round = last;
  if (reset) {
    round = {...latest, ...(await firstRound(tx, actor, org, ctx.clock.now()))};
  } else if (!last.next) {
    round = {...latest, since: last.upTo};
  }

  const steps = stepsOf(actor, org, round);
  const {next, ...page} = await readPage(tx, actor, steps, round.next);
  return {
    cursor: writeCursor(ctx, {...round, next, userRevision: actor.revision}),
    // A row that changes while a round is being paged comes in the next round.
    more: Boolean(next) || round.upTo < latest.upTo,
    loading: steps[next?.step]?.loading,
    ...page,
    ...(reset && {reset, completeFrom: round.from}),
  };
}

async function isUpToDate({store}, user, last) {
  if (!last || last.next || last.userRevision !== user.revision) return false;
  const {upTo, stamp} = await latestRevision(store, user.orgId);
  return last.upTo === upTo && last.stamp === stamp;
}

export async function sync(ctx, user, {since: cursor, ...asked}) {
  const last = readCursor(ctx, user, cursor);
  // A program that doesn't know of drafts would take them for planned work.
  const drafts = Boolean(asked.drafts) && can(user, 'editSchedule');
  if (Boolean(last?.drafts) === drafts && (await isUpToDate(ctx, user, last))) {
    return {cursor, more: false, ...EMPTY_PAGE};
  }
  return ctx.store.snapshot(tx => nextPage(ctx, tx, user, last, drafts));
}

/** Drops old revisions, and with them the deletions that only their cursors could ask for. */
export async function forgetOldRevisions({store, clock}) {
  const at = {lt: addMs(clock.now(), -CURSOR_LIFE_DAYS * DAY_MS)};
  const orgs = await store.list('orgs', {}, {columns: ['id']});
  for (const {id: orgId} of orgs) {
    const kept = await store.get('revisions', {orgId, at}, NEWEST);
    if (!kept) continue;
    await store.transaction(async tx => {
      const {revision} = kept;
      await tx.remove('revisions', {orgId, revision: {lt: revision}});
      await tx.remove('syncDeletions', {orgId, revision: {lte: revision}});
    });
  }
}
