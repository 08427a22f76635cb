import {
  needsClockOut,
  proposedTimes,
  shiftToExtend,
} from '@punchwell/rules/corrections';
import {withBreakEnded} from '@punchwell/rules/entryChecks';
import {Refusal} from '@punchwell/rules/refusal';
import {findFor} from '../../access/scope.js';
import {overlapping} from '../../record/entries.js';
import {translator} from '../../translations/index.js';
import {saveTyped} from './edits.js';
import {checkPending, checkedWarnings, decision} from './requests.js';

/** The shift that a missed clock-in belongs to, or null if it should open one. */
async function shiftOfClockIn(w, request) {
  const since = await w.tx.list(
    'entries',
    overlapping({userId: request.userId, clockIn: request.proposedIn}),
    {orderBy: ['clockIn'], limit: 1},
  );
  if (needsClockOut(request, since, w.now)) {
    throw new Refusal('clock_out_required', {field: 'clockOut'});
  }
  return shiftToExtend(request, since);
}

/** Makes the audited edit that a request asks for, and gives the entry. */
async function carryOut(w, actor, request, answer) {
  const save = (entry, changes) =>
    saveTyped(w, entry, changes, {
      actorId: actor.id,
      cause: 'correction',
      // Never the person's note: that goes with their account, while audit rows stay.
      reason:
        answer.reason || translator(actor.locale)('timesheets.requestApproved'),
    });

  if (request.entryId) {
    const entry = await w.tx.get('entries', {id: request.entryId});
    return save(entry, {...proposedTimes(entry, request), standing: 'counted'});
  }

  const times = proposedTimes(null, request);
  const clockOut = times.clockOut ?? answer.clockOut ?? null;
  const shift = !clockOut && (await shiftOfClockIn(w, request));
  if (shift) {
    const {clockIn} = times;
    const {breaks: asked} = withBreakEnded({...times, clockOut: shift.clockIn});
    const breaks = [...asked, ...shift.breaks];
    return clockIn < shift.clockIn ? save(shift, {clockIn, breaks}) : shift;
  }
  const siteId = answer.siteId ?? request.siteId;
  return save(null, {...times, clockOut, siteId, userId: request.userId});
}

/** Refuses an approval that the manager may have given without seeing what it would do. */
async function checkSeen(w, request, answer) {
  const warnings = await checkedWarnings(w, 'corrections', request, answer);
  const {entryId} = request;
  // Another manager's voiding is undone only by someone who says that they saw it.
  const mustMatch = answer.version || warnings.includes('voided_since');
  if (!entryId || !mustMatch) return;
  const {version} = await w.tx.get('entries', {id: entryId});
  if (version !== answer.version) throw new Refusal('entry_changed', {entryId});
}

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
    const entry = isApproval && (await carryOut(w, actor, request, answer));
    return w.update('corrections', id, {
      ...decision(w, actor, answer),
      ...(entry && {entryId: entry.id, workDate: entry.workDate}),
    });
  });
