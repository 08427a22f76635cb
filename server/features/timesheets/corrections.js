import {proposalFor, proposesNothing} from '@punchwell/rules/corrections';
import {
  refuseProblem,
  sameBreaks,
  timesProblem,
} from '@punchwell/rules/entryChecks';
import {workDateOf} from '@punchwell/rules/payRules';
import {clampTime, tappedBy} from '@punchwell/rules/punches';
import {Refusal} from '@punchwell/rules/refusal';
import {checkSite, find} from '../../access/scope.js';
import {insertCorrection, pendingCorrection} from '../../record/corrections.js';
import {findCollision, overlapRefusal, startOf} from '../../record/entries.js';
import {blankEntry} from '../../record/saveEntry.js';
import {writeOwn} from './requests.js';

/** What the request would change in `entry`. Refuses now whatever approving it would be refused for. */
async function checkedProposal(w, entry, body) {
  const wanted = {
    ...entry,
    clockIn: body.proposedIn ?? entry.clockIn,
    clockOut: body.proposedOut ?? entry.clockOut,
    breaks: body.proposedBreaks ?? entry.breaks,
  };
  refuseProblem(timesProblem(wanted, w.now));
  // A missed clock-in is meant to run into the shift that followed it.
  const mayCollide = !body.entryId && !wanted.clockOut;
  const inTheWay = !mayCollide && (await findCollision(w.tx, wanted));
  if (inTheWay) throw overlapRefusal(await w.org(), inTheWay);
  return proposalFor(entry, wanted);
}

async function changeOfEntry(w, user, body) {
  const entry = await find(w.tx, 'entries', {
    id: body.entryId,
    userId: user.id,
  });
  if (await pendingCorrection(w.tx, entry.id)) {
    throw new Refusal('request_pending');
  }
  const proposal = await checkedProposal(w, entry, body);
  // With a held or void entry, the same times ask for it to be counted.
  if (proposesNothing(proposal) && entry.standing === 'counted') {
    throw new Refusal('nothing_changed');
  }
  const {id: entryId, workDate} = entry;
  return {kind: 'change', entryId, workDate, ...proposal};
}

async function missedTime(w, user, body) {
  const blank = {...blankEntry(), userId: user.id};
  const proposal = await checkedProposal(w, blank, body);
  await checkSite(w, body.siteId);
  return {
    kind: proposal.proposedOut ? 'missed_shift' : 'clock_in',
    siteId: body.siteId ?? null,
    workDate: workDateOf(await w.org(), proposal.proposedIn),
    ...proposal,
  };
}

/** Nobody is there to mend a request that waited in a phone's queue, so it is made to fit. */
async function queuedClockIn(w, {siteId = null, ...body}) {
  const site = await w.tx.get('sites', {id: siteId, orgId: w.orgId});
  const proposedIn = clampTime(null, body.proposedIn, w.now);
  return {
    kind: 'clock_in',
    siteId: site?.id ?? null,
    workDate: workDateOf(await w.org(), proposedIn),
    proposedIn,
  };
}

function requestFields(w, user, body) {
  const {queued, entryId, proposedIn, proposedOut, note} = body;
  const isQueued = queued && proposedIn && !proposedOut && !entryId;
  const tap = {at: proposedIn, sentAt: body.sentAt ?? w.now};
  if (!user.active && !(isQueued && tappedBy(user.deactivatedAt, tap, w.now))) {
    throw new Refusal('account_deactivated');
  }
  if (isQueued) return queuedClockIn(w, body);
  if (!note) throw new Refusal('note_required', {field: 'note'});
  return entryId ? changeOfEntry(w, user, body) : missedTime(w, user, body);
}

/** The pending request for this very shift, or null. Refuses if one for other times overlaps it. */
async function sameShiftAsked(w, userId, fields) {
  if (fields.kind !== 'missed_shift') return null;
  const asked = await w.tx.get('corrections', {
    userId,
    kind: 'missed_shift',
    status: 'pending',
    proposedIn: {lt: fields.proposedOut},
    proposedOut: {gt: fields.proposedIn},
  });
  if (!asked) return null;
  const isSame =
    ['proposedIn', 'proposedOut', 'siteId'].every(
      name => asked[name] === fields[name],
    ) && sameBreaks(asked.proposedBreaks ?? [], fields.proposedBreaks ?? []);
  if (isSame) return asked;
  const start = startOf(await w.org(), asked.workDate, asked.proposedIn);
  throw new Refusal('request_overlap', start);
}

/** Asks for a change to an entry, a missed shift or a missed clock-in. Gives `{correction, isRepeat}`. */
export const askForCorrection = (ctx, caller, body) =>
  writeOwn(ctx, caller, async (w, user) => {
    const {clientId = null, refusal = null, note = ''} = body;
    const key = {userId: user.id, clientId};
    const first = clientId && (await w.tx.get('corrections', key));
    if (first) return {correction: first, isRepeat: true};

    const fields = await requestFields(w, user, body);
    const same = await sameShiftAsked(w, user.id, fields);
    if (same) return {correction: same, isRepeat: true};

    const correction = await insertCorrection(w, {
      ...fields,
      ...key,
      source: 'person',
      refusal,
      note,
    });
    return {correction, isRepeat: false};
  });
