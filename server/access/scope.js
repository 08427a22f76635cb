import {daysBetween} from '@punchwell/rules/calendar';
import {LIMITS} from '@punchwell/rules/limits';
import {Refusal} from '@punchwell/rules/refusal';

export const isManager = user => user.role === 'manager';

/** The `where` for an organisation's active managers. */
export const managersOf = orgId => ({orgId, role: 'manager', active: true});

/** The `where` for the records that `caller` may see. */
export const visibleTo = caller =>
  isManager(caller) ? {orgId: caller.orgId} : {userId: caller.id};

export async function find(db, table, where) {
  const row = await db.get(table, where);
  if (!row) throw new Refusal('not_found');
  return row;
}

/** The organisation's site, if one is named. A retired one passes: work may predate that. */
export async function checkSite(w, siteId) {
  if (!siteId) return null;
  const site = await w.tx.get('sites', {id: siteId, orgId: w.orgId});
  if (!site) throw new Refusal('site_unknown', {field: 'siteId'});
  return site;
}

/** Checks a query's range and person, and gives the `where` for whose records it asks for. */
export async function scopeOf(db, caller, {from, to, userId}) {
  const {max} = LIMITS.rangeDays;
  if (to < from) throw new Refusal('range_backwards', {field: 'to'});
  if (daysBetween(from, to) >= max) {
    throw new Refusal('range_too_long', {field: 'to', max});
  }
  if (!userId) return visibleTo(caller);
  if (userId !== caller.id) {
    if (!isManager(caller)) throw new Refusal('not_found');
    await find(db, 'users', {id: userId, orgId: caller.orgId});
  }
  return {userId};
}
