import {DAY_MS, addDays, addMs} from '@punchwell/rules/calendar';
import {weekOf, workDateOf} from '@punchwell/rules/payRules';
import {Refusal} from '@punchwell/rules/refusal';
import {readCursor, writeCursor} from './cursor.js';
import {ALL_DATES, EMPTY_PAGE, readPage} from './page.js';

const RECENT_WEEKS = 4;
/** A phone that stays away longer than this starts afresh. */
const CURSOR_LIFE_DAYS = 45;

async function latestRevision(tx, orgId) {
  const newest = {orderBy: ['-revision'], limit: 1};
  const [latest] = await tx.list('revisions', {orgId}, newest);
  if (!latest) throw new Refusal('account_deleted');
  return {upTo: latest.revision, stamp: latest.stamp};
}

/** False for a cursor from another role, from long ago, or from writes that a restore undid. */
const canGoOn = async (tx, {orgId, role}, last) =>
  last?.role === role &&
  (await tx.get('revisions', {orgId, revision: last.upTo}))?.stamp ===
    last.stamp;

async function firstDateFor(tx, {orgId, role}, now) {
  if (role !== 'manager') return ALL_DATES;
  const org = await tx.get('orgs', {id: orgId});
  return weekOf(org, addDays(workDateOf(org, now), -7 * RECENT_WEEKS)).from;
}

async function nextPage(tx, user, last, now) {
  const latest = {...(await latestRevision(tx, user.orgId)), role: user.role};
  const reset = !(await canGoOn(tx, user, last));
  let round = last;
  if (reset) {
    round = {...latest, since: 0, from: await firstDateFor(tx, user, now)};
  } else if (!last.after) {
    round = {...latest, since: last.upTo, from: ALL_DATES};
  }

  const {after, ...page} = await readPage(tx, user, round);
  return {
    cursor: writeCursor({...round, after}),
    // A row that changes while a round is being paged leaves it, and comes in the next.
    more: after !== null || round.upTo < latest.upTo,
    ...page,
    ...(reset && {reset, completeFrom: round.from}),
  };
}

export async function sync({store, clock}, user, cursor) {
  const latest = await latestRevision(store, user.orgId);
  if (cursor === writeCursor({...latest, role: user.role})) {
    return {cursor, more: false, ...EMPTY_PAGE};
  }
  const last = readCursor(cursor);
  return store.snapshot(tx => nextPage(tx, user, last, clock.now()));
}

/** Drops old revisions, and with them the deletions that only their cursors could ask for. */
export async function forgetOldRevisions({store, clock}) {
  const at = {lt: addMs(clock.now(), -CURSOR_LIFE_DAYS * DAY_MS)};
  const orgs = await store.list('orgs', {}, {columns: ['id']});
  for (const {id: orgId} of orgs) {
    const newest = {orderBy: ['-revision'], limit: 1};
    const [kept] = await store.list('revisions', {orgId, at}, newest);
    if (!kept) continue;
    await store.transaction(async tx => {
      const {revision} = kept;
      await tx.remove('revisions', {orgId, revision: {lt: revision}});
      await tx.remove('syncDeletions', {orgId, revision: {lte: revision}});
    });
  }
}
