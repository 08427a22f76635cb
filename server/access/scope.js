import {
  EVERYONE,
  SITE_PEOPLE,
  can,
  canReview,
  reachOf,
} from '@punchwell/rules/access';
import {daysBetween} from '@punchwell/rules/calendar';
import {LIMITS} from '@punchwell/rules/limits';
import {RECORDS, ownerOf} from '@punchwell/rules/records';
import {Refusal} from '@punchwell/rules/refusal';
import {and, inTable} from '../store/where.js';

/** The `where` for an organisation's active managers. */
export const managersOf = orgId => ({orgId, role: 'manager', active: true});

/** Of the records of the people whom `actor` sees, the `where` that leaves out the drafts that they may not. */
function draftsVisibleTo(actor, kind, owner) {
  const {draftsWith} = RECORDS[kind];
  const reach = draftsWith && reachOf(actor, draftsWith);
  if (!draftsWith || reach === EVERYONE) return {};
  if (!reach) return {draft: false};
  const employees = {orgId: actor.orgId, role: 'employee'};
  return [{draft: false}, {[owner]: inTable('users', 'id', employees)}];
}

/**
 * The `where` for the records of a kind that `actor` may see. `owner` names the column with the
 * person, for a table that only points at such records.
 */
export function visibleTo(actor, kind, owner = RECORDS[kind].owner) {
  const {id, orgId, siteIds} = actor;
  const {seenWith, owner: isOwned} = RECORDS[kind];
  if (kind === 'orgs') return and({id: orgId});
  const reach = seenWith && reachOf(actor, seenWith);
  if (!isOwned || reach === EVERYONE) return and({orgId});
  const people =
    reach === SITE_PEOPLE && siteIds.length > 0
      ? inTable('userSites', 'userId', {siteId: siteIds})
      : id;
  return and({orgId, [owner]: people}, draftsVisibleTo(actor, kind, owner));
}

export async function find(db, table, where) {
  const row = await db.get(table, where);
  if (!row) throw new Refusal('not_found');
  return row;
}

/** A record by its id. One that `actor` may not see is refused as if it didn't exist. */
export const findVisible = (db, actor, kind, id) =>
  find(db, kind, {id, ...visibleTo(actor, kind)});

/**
 * The people to whose records `caller` is about to do `action`, each once. It reads them all afresh,
 * since a role or a site may have changed while the request waited for its write.
 */
export async function findPeopleFor(db, caller, action, userIds) {
  const {id, orgId, atKiosk} = caller;
  const found = await db.list('users', {orgId, id: [id, ...userIds]});
  const byId = new Map(found.map(user => [user.id, user]));
  const actor = Object.assign(byId.get(id), {atKiosk});
  const people = [...new Set(userIds)].map(userId => byId.get(userId));
  if (!people.every(person => person && can(actor, 'seePeople', person))) {
    throw new Refusal('not_found');
  }
  if (!actor.active || !people.every(person => can(actor, action, person))) {
    throw new Refusal('managers_only');
  }
  if (action === 'review' && people.includes(actor)) {
    const managers = await db.list('users', managersOf(orgId));
    if (!canReview(actor, actor, managers)) throw new Refusal('own_review');
  }
  return people;
}

export const findPersonFor = async (db, caller, action, userId) =>
  (await findPeopleFor(db, caller, action, [userId]))[0];

/** The record to which `caller` is about to do `action`. */
export async function findFor(db, caller, action, kind, id) {
  const row = await findVisible(db, caller, kind, id);
  await findPersonFor(db, caller, action, ownerOf(kind, row));
  return row;
}

/** The organisation's site, if one is named. A retired one passes: work may predate that. */
export async function checkSite(w, siteId) {
  if (!siteId) return null;
  const site = await w.tx.get('sites', {id: siteId, orgId: w.orgId});
  if (!site) throw new Refusal('site_unknown', {field: 'siteId'});
  return site;
}

/** Refuses a query whose range is backwards or too long, or whose person `actor` may not see. */
export async function checkRangeQuery(db, actor, {from, to, userId}) {
  const {max} = LIMITS.rangeDays;
  if (to < from) throw new Refusal('range_backwards', {field: 'to'});
  if (daysBetween(from, to) >= max) {
    throw new Refusal('range_too_long', {field: 'to', max});
  }
  if (userId && userId !== actor.id) {
    await findVisible(db, actor, 'users', userId);
  }
}

/** `visibleTo`, narrowed to the query's person if it names one. */
export const askedFor = (actor, kind, {userId}) => ({
  ...visibleTo(actor, kind),
  ...(userId && {[RECORDS[kind].owner]: userId}),
});
