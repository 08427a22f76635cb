import {Refusal} from '@punchwell/rules/refusal';
import {find} from '../../access/scope.js';
import {noteAccountChanges} from '../../accounts/accessChanges.js';
import {holdersAfter} from '../../accounts/holders.js';
import {updateUsers} from '../../accounts/users.js';
import {checkUnchanged} from '../../record/conflicts.js';
import {saveOnce} from '../../saveOnce.js';

export const listSites = ({store}, {orgId}) =>
  store.list('sites', {orgId}, {orderBy: ['name', 'id']});

async function changeStaff(w, site, asked, actorId) {
  if (site.retired && asked.giveTo?.length > 0) {
    throw new Refusal('site_retired', {site: site.name});
  }
  const changes = await holdersAfter(w, 'siteIds', site.id, asked);
  await updateUsers(
    w,
    changes.map(({after: {id, siteIds}}) => ({id, siteIds})),
  );
  await noteAccountChanges(w, changes, actorId);
}

async function saveSite(w, actorId, before, {giveTo, takeFrom, ...fields}) {
  const site = before
    ? await w.update('sites', before.id, fields)
    : await w.insert('sites', {...fields, retired: false});
  await changeStaff(w, site, {giveTo, takeFrom}, actorId);
  return site;
}

export const addSite = (ctx, {id, orgId}, body) =>
  ctx.write(orgId, w =>
    saveOnce(w, 'sites', [id], body, async (fields, earlier) => {
      // A changed retry replaces the people whom the lost try chose.
      const staff = earlier
        ? await w.tx.list('userSites', {siteId: earlier.id})
        : [];
      const takeFrom = staff.map(({userId}) => userId);
      return saveSite(w, id, earlier, {...fields, takeFrom});
    }),
  );

/** People stay assigned to a retired site, so restoring it puts everything back. */
export const changeSite = (ctx, user, id, {was, ...changes}) =>
  ctx.write(user.orgId, async w => {
    const before = await find(w.tx, 'sites', {id, orgId: w.orgId});
    checkUnchanged(before, was, changes);
    return saveSite(w, user.id, before, changes);
  });

/** `siteIds` without repeats. Refuses a newly assigned site that is foreign or retired. */
export async function assignable(w, siteIds, assigned = []) {
  const wanted = [...new Set(siteIds)];
  const added = wanted.filter(id => !assigned.includes(id));
  const sites = await w.tx.list('sites', {id: added, orgId: w.orgId});
  if (sites.length < added.length) {
    throw new Refusal('site_unknown', {field: 'siteIds'});
  }
  const retired = sites.find(site => site.retired);
  if (retired) {
    throw new Refusal('site_retired', {field: 'siteIds', site: retired.name});
  }
  return wanted;
}
