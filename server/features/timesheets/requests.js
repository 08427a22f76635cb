import {LIMITS} from '@punchwell/rules/limits';
import {isProvisional} from '@punchwell/rules/provisional';
import {Refusal} from '@punchwell/rules/refusal';
import {requestWarnings} from '@punchwell/rules/requestWarnings';
import {find} from '../../access/scope.js';
import {withdraw} from '../../record/corrections.js';
import {saveEntry} from '../../record/saveEntry.js';

// What corrections and sick days have in common.

export function checkPending({status}) {
  if (status === 'withdrawn') throw new Refusal('request_withdrawn');
  if (status !== 'pending') throw new Refusal('already_decided');
}

/** The warnings about a request that is being approved. In `bulk`, it is refused if it has any. */
export async function checkedWarnings(w, table, request, {bulk}) {
  const {userId, date, workDate = date} = request;
  const warnings = requestWarnings(request, {
    entries: await w.tx.list('entries', {userId, workDate}),
    requests: await w.tx.list(table, {userId, ...(date ? {date} : {workDate})}),
    now: w.now,
  });
  if (bulk && warnings.length > 0)
    throw new Refusal('decide_singly', {warnings});
  return warnings;
}

/** The columns that record a manager's answer. */
export const decision = (w, actor, {status, reason}) => ({
  status,
  reason: reason || null,
  decidedBy: actor.id,
  decidedAt: w.now,
});

/** A write that stores a person's own words, unless their account was erased just before it. */
export const writeOwn = (ctx, caller, work) =>
  ctx.write(caller.orgId, async w => {
    const user = await w.tx.get('users', {id: caller.id});
    if (user.erasedAt) throw new Refusal('account_deleted');
    return work(w, user);
  });

export function requireNote({note}) {
  if (!note) throw new Refusal('note_required', {field: 'note'});
}

export const joinNotes = (...notes) =>
  [...[...new Set(notes)].filter(Boolean).join('\n')]
    .slice(0, LIMITS.note.max)
    .join('');

/** A provisional entry stands or falls with its request. `why` is for `saveEntry`. */
export async function voidIfProvisional(w, {entryId}, why) {
  const entry = entryId && (await w.tx.get('entries', {id: entryId}));
  if (isProvisional(entry)) await saveEntry(w, entry, {standing: 'void'}, why);
}

export const withdrawRequest = (ctx, caller, table, id) =>
  ctx.write(caller.orgId, async w => {
    const request = await find(w.tx, table, {id, userId: caller.id});
    if (request.status === 'withdrawn') return request;
    checkPending(request);
    const why = {actorId: caller.id, cause: 'withdrawal'};
    await voidIfProvisional(w, request, why);
    return withdraw(w, table, request);
  });
