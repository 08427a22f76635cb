import {can} from '@punchwell/rules/access';
import {awayDays} from '@punchwell/rules/planning';
import {Refusal} from '@punchwell/rules/refusal';
import {checkSite, findPersonFor} from '../../access/scope.js';
import {within} from '../../record/entries.js';

const byId = rows => Object.fromEntries(rows.map(row => [row.id, row]));

/**
 * The shifts that meet `where` and that `caller` may change, at a `siteId` and of a `userId` if
 * those are given. With them come their people, as `users` by id. `fields` picks the shifts' columns.
 */
export async function selectShifts(w, caller, {siteId, userId}, where, fields) {
  const {tx, orgId} = w;
  if (userId) await findPersonFor(tx, caller, 'editSchedule', userId);
  await checkSite(w, siteId);
  const found = await tx.list(
    'shifts',
    {orgId, ...(siteId && {siteId}), ...(userId && {userId}), ...where},
    {columns: fields, orderBy: ['start', 'id']},
  );
  const ids = new Set([caller.id, ...found.map(shift => shift.userId)]);
  const columns = ['id', 'role', 'active', 'siteIds'];
  const users = byId(await tx.list('users', {id: [...ids]}, {columns}));
  // Their role or sites may have changed while the request waited for its write.
  const actor = users[caller.id];
  if (!actor.active || !can(actor, 'editSchedule')) {
    throw new Refusal('managers_only');
  }
  const shifts = found.filter(shift =>
    can(actor, 'editSchedule', users[shift.userId]),
  );
  return {shifts, users};
}

/** What `obstacleTo` needs to judge shifts of `users` on a range of dates. */
export async function readTeam(w, users, range) {
  const {tx, orgId} = w;
  return {
    users,
    org: await w.org(),
    sites: byId(await tx.list('sites', {orgId})),
    jobs: byId(await tx.list('jobs', {orgId})),
    away: awayDays(await tx.list('leave', {orgId, date: within(range)})),
  };
}

/** One line of an answer's `skipped`: the shift `shiftId`, as it would have been, and why it isn't. */
export const skipping = (shiftId, {userId, siteId, start, end}, reason) => ({
  shiftId,
  userId,
  siteId,
  start,
  end,
  reason,
});
