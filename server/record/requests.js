import {Refusal} from '@punchwell/rules/refusal';
import {requestWarnings} from '@punchwell/rules/requestWarnings';

// What requests for corrections and for leave have in common.

/** The columns of a request that nobody has decided yet. */
export const undecided = w => ({
  status: 'pending',
  decidedBy: null,
  decidedAt: null,
  reason: null,
  createdAt: w.now,
});

/** The columns that record a manager's answer. */
export const decision = (w, actor, {status, reason}) => ({
  status,
  reason: reason || null,
  decidedBy: actor.id,
  decidedAt: w.now,
});

export const withdrawal = w => ({status: 'withdrawn', decidedAt: w.now});

export function checkPending({status}) {
  if (status === 'withdrawn') throw new Refusal('request_withdrawn');
  if (status !== 'pending') throw new Refusal('already_decided');
}

/** The warnings about a request that is being approved. In `bulk`, it is refused if it has any. */
export function checkWarnings(request, around, {bulk}) {
  const warnings = requestWarnings(request, around);
  if (bulk && warnings.length > 0) {
    throw new Refusal('decide_singly', {warnings});
  }
  return warnings;
}

/** A write that stores a person's own words, unless their account was erased just before it. */
export const writeOwn = (ctx, caller, work, options) =>
  ctx.write(
    caller.orgId,
    async w => {
      const user = await w.tx.get('users', {id: caller.id});
      if (user.erasedAt) throw new Refusal('account_deleted');
      return work(w, {...user, atKiosk: caller.atKiosk});
    },
    options,
  );
