import {Refusal} from '@punchwell/rules/refusal';
import {listPage} from '../../record/lists.js';
import {withDeciders} from '../../record/names.js';
import {find} from '../../access/scope.js';
import {withdraw} from '../../record/corrections.js';

// What corrections and sick days have in common.

export async function listRequests(ctx, caller, table, query) {
  const page = await listPage(ctx, caller, table, query);
  return {...page, [table]: await withDeciders(ctx.store, page[table])};
}

export function checkPending({status}) {
  if (status === 'withdrawn') throw new Refusal('request_withdrawn');
  if (status !== 'pending') throw new Refusal('already_decided');
}

/** The columns that record a manager's answer. */
export const decision = (w, manager, {status, reason}) => ({
  status,
  reason: reason || null,
  decidedBy: manager.id,
  decidedAt: w.now,
});

/** A write that stores a person's own words, unless their account was erased just before it. */
export const writeOwn = (ctx, caller, work) =>
  ctx.write(caller.orgId, async w => {
    const user = await w.tx.get('users', {id: caller.id});
    if (user.erasedAt) throw new Refusal('account_deleted');
    return work(w, user);
  });

export const withdrawRequest = (ctx, caller, table, id) =>
  ctx.write(caller.orgId, async w => {
    const request = await find(w.tx, table, {id, userId: caller.id});
    if (request.status === 'withdrawn') return request;
    checkPending(request);
    return withdraw(w, table, request);
  });
