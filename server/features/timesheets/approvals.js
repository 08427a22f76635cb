import {needsClockOut, proposedTimes} from '@punchwell/rules/corrections';
import {isProvisional} from '@punchwell/rules/provisional';
import {Refusal} from '@punchwell/rules/refusal';
import {findFor} from '../../access/scope.js';
import {noteAnswers} from '../../mail/notices.js';
import {
  makeProvedSwitches,
  makeSwitches,
} from '../../record/approvedSwitches.js';
import {checkPending, checkWarnings, decision} from '../../record/requests.js';
import {translator} from '../../translations/index.js';
import {saveTyped} from './edits.js';
import {voidIfProvisional} from './requests.js';

async function checkHasEnd(w, request) {
  const {userId, entryId, proposedIn} = request;
  const entries = await w.tx.list('entries', [
    {id: [entryId].filter(Boolean)},
    {userId, clockIn: {gte: proposedIn}},
  ]);
  if (needsClockOut(request, entries, w.now)) {
    throw new Refusal('clock_out_required', {field: 'clockOut'});
  }
}

const approval = (actor, {reason}) => ({
  actorId: actor.id,
  cause: 'correction',
  // Never the person's note: that goes with their account, while audit rows stay.
  reason: reason || translator(actor.locale)('timesheets.requestApproved'),
});

/** Makes the audited edit that a request asks for, and gives the entry. */
async function carryOut(w, actor, request, answer) {
  const save = (entry, changes) =>
    saveTyped(w, entry, changes, approval(actor, answer));

  const {userId, entryId, kind} = request;
  const stored = entryId && (await w.tx.get('entries', {id: entryId}));
  const clockOut = kind === 'clock_in' && answer.clockOut;
  if (kind === 'clock_in' && !clockOut) await checkHasEnd(w, request);

  // Given an end, a request for an earlier start becomes a shift of its own.
  const entry = clockOut && stored?.standing === 'counted' ? null : stored;
  const takesSite = !entry || isProvisional(entry);
  return save(entry, {
    ...proposedTimes(entry, request),
    ...(clockOut && {clockOut}),
    ...(takesSite && {siteId: answer.siteId ?? (entry ?? request).siteId}),
    userId,
    standing: 'counted',
  });
}

/** Refuses an approval that the manager may have given without seeing what it would do. */
async function checkSeen(w, request, answer) {
  const onDate = {userId: request.userId, workDate: request.workDate};
  const around = {
    entries: await w.tx.list('entries', onDate),
    requests: await w.tx.list('corrections', onDate),
    now: w.now,
  };
  const warnings = checkWarnings(request, around, answer);
  const {entryId} = request;
  // Another manager's voiding is undone only by someone who says that they saw it.
  const mustMatch = answer.version || warnings.includes('voided_since');
  if (!entryId || !mustMatch) return;
  const {version} = await w.tx.get('entries', {id: entryId});
  if (version !== answer.version) throw new Refusal('entry_changed', {entryId});
}

const rejection = (actor, {reason}) => ({
  actorId: actor.id,
  cause: 'correction',
  reason: reason || null,
});

export const decideCorrection = (ctx, actor, id, answer) =>
  ctx.write(actor.orgId, async w => {
    const request = await findFor(w.tx, actor, 'review', 'corrections', id);
    checkPending(request);
    // Late punches may have been merged into it since the manager read it.
    if (answer.revision < request.revision) {
      throw new Refusal('request_changed');
    }
    const isApproval = answer.status === 'approved';
    if (isApproval) await checkSeen(w, request, answer);
    else await voidIfProvisional(w, request, rejection(actor, answer));
    const entry = isApproval && (await carryOut(w, actor, request, answer));
    const decided = await w.update('corrections', id, {
      ...decision(w, actor, answer),
      ...(entry && {entryId: entry.id, workDate: entry.workDate}),
    });
    // Only now, since an entry with a pending request can't be divided.
    const switches = request.proposedSwitches;
    if (switches) {
      await (isApproval
        ? makeSwitches(w, entry, switches, approval(actor, answer))
        : makeProvedSwitches(w, request, rejection(actor, answer)));
    }
    await noteAnswers(w, 'corrections', [decided]);
    return decided;
  });
