import {LIMITS} from '@punchwell/rules/limits';
import {isProvisional} from '@punchwell/rules/provisional';
import {Refusal} from '@punchwell/rules/refusal';
import {find} from '../../access/scope.js';
import {makeProvedSwitches} from '../../record/approvedSwitches.js';
import {withdraw} from '../../record/corrections.js';
import {checkPending} from '../../record/requests.js';
import {saveEntry} from '../../record/saveEntry.js';

export function requireNote({note}) {
  if (!note) throw new Refusal('note_required', {field: 'note'});
}

export const joinNotes = (...notes) =>
  [...[...new Set(notes)].filter(Boolean).join('\n')]
    .slice(0, LIMITS.note.max)
    .join('');

/** Voids the provisional entry of a request that is rejected or withdrawn. `why` is for `saveEntry`. */
export async function voidIfProvisional(w, {entryId}, why) {
  const entry = entryId && (await w.tx.get('entries', {id: entryId}));
  if (isProvisional(entry)) await saveEntry(w, entry, {standing: 'void'}, why);
}

export const withdrawCorrection = (ctx, caller, id) =>
  ctx.write(caller.orgId, async w => {
    const request = await find(w.tx, 'corrections', {id, userId: caller.id});
    if (request.status === 'withdrawn') return request;
    checkPending(request);
    const why = {actorId: caller.id, cause: 'withdrawal'};
    await voidIfProvisional(w, request, why);
    const withdrawn = await withdraw(w, request);
    await makeProvedSwitches(w, request, why);
    return withdrawn;
  });
