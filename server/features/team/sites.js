import {Refusal} from '@punchwell/rules/refusal';
import {saveOnce} from '../../saveOnce.js';

export const listSites = ({store}, {orgId}) =>
  store.list('sites', {orgId}, {orderBy: ['name', 'id']});

export const addSite = (ctx, {id, orgId}, body) =>
  ctx.write(orgId, w =>
    saveOnce(w, 'sites', [id], body, (fields, earlier) =>
      earlier
        ? w.update('sites', earlier.id, fields)
        : w.insert('sites', {...fields, retired: false}),
    ),
  );

/** People stay assigned to a retired site, so restoring it puts everything back. */
export const changeSite = (ctx, {orgId}, id, changes) =>
  ctx.write(orgId, w => w.update('sites', id, changes));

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
