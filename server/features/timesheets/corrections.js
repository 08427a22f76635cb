import {
  proposalFor,
  proposedTimes,
  proposesNothing,
} from '@punchwell/rules/corrections';
import {
  refuseProblem,
  sameBreaks,
  timesProblem,
} from '@punchwell/rules/entryChecks';
import {workDateOf} from '@punchwell/rules/payRules';
import {Refusal} from '@punchwell/rules/refusal';
import {checkSite, find} from '../../access/scope.js';
import {insertCorrection, pendingCorrection} from '../../record/corrections.js';
import {
  findCollision,
  inWholeSeconds,
  overlapRefusal,
  startOf,
} from '../../record/entries.js';
import {writeOwn} from '../../record/requests.js';
import {blankEntry} from '../../record/saveEntry.js';
import {findMovedSwitches} from '../../record/switches.js';
import {askForClockIn} from './missedClockIn.js';
import {joinNotes, requireNote} from './requests.js';

/** What the request would change in `entry`. Refuses now whatever approving it would be refused for. */
async function checkedProposal(w, entry, body, pending) {
  const asked = proposedTimes(entry, pending);
  const times = await inWholeSeconds(w.tx, entry, {
    clockIn: body.proposedIn ?? asked.clockIn,
    clockOut: body.proposedOut ?? asked.clockOut,
    breaks: body.proposedBreaks ?? asked.breaks,
  });
  const wanted = {...entry, ...times};
  refuseProblem(timesProblem(wanted, w.now));
  const {neighbours} = await findMovedSwitches(w, entry, wanted);
  const givingWay = neighbours.map(each => each.entry.id);
  const inTheWay = await findCollision(w.tx, wanted, givingWay);
  if (inTheWay) throw overlapRefusal(await w.org(), inTheWay);
  return proposalFor(entry, wanted);
}

async function changeOfEntry(w, user, body) {
  const entry = await find(w.tx, 'entries', {
    id: body.entryId,
    userId: user.id,
  });
  const pending = await pendingCorrection(w.tx, entry.id);
  // A missed clock-in may wait all shift, and a phone's queue can't withdraw an earlier request.
  if (pending && pending.kind !== 'clock_in' && !body.queued) {
    throw new Refusal('request_pending');
  }
  const proposal = await checkedProposal(w, entry, body, pending);
  // With a held or void entry, the same times ask for it to be counted.
  if (proposesNothing(proposal) && entry.standing === 'counted') {
    throw new Refusal('nothing_changed');
  }
  const {id: entryId, workDate} = entry;
  return {kind: 'change', entryId, workDate, ...proposal};
}

async function missedShift(w, user, body) {
  const blank = {...blankEntry(), userId: user.id};
  const proposal = await checkedProposal(w, blank, body);
  await checkSite(w, body.siteId);
  return {
    kind: 'missed_shift',
    siteId: body.siteId ?? null,
    workDate: workDateOf(await w.org(), proposal.proposedIn),
    ...proposal,
  };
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

const addTo = (w, pending, fields, note) =>
  w.update('corrections', pending.id, {
    proposedIn: fields.proposedIn ?? pending.proposedIn,
    proposedOut: fields.proposedOut,
    proposedBreaks: fields.proposedBreaks,
    source: 'person',
    note: joinNotes(pending.note, note),
  });

/** Asks for a change to an entry, a missed shift or a missed clock-in. Gives `{correction, isRepeat}`. */
export const askForCorrection = (ctx, caller, body, arrivedAt) =>
  writeOwn(ctx, caller, async (w, user) => {
    const {clientId = null, refusal = null, note = ''} = body;
    const key = {userId: user.id, clientId};
    const first = clientId && (await w.tx.get('corrections', key));
    if (first) return {correction: first, isRepeat: true};

    if (body.proposedIn && !body.proposedOut && !body.entryId) {
      return askForClockIn(w, {
        person: user,
        sentBy: caller.id,
        arrivedAt,
        body,
      });
    }

    if (!user.active) throw new Refusal('account_deactivated');
    requireNote(body);
    const fields = await (body.entryId ? changeOfEntry : missedShift)(
      w,
      user,
      body,
    );
    const pending =
      body.entryId && (await pendingCorrection(w.tx, body.entryId));
    if (pending) {
      return {
        correction: await addTo(w, pending, fields, note),
        isRepeat: false,
      };
    }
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
