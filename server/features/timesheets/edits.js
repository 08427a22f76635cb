import {proposalFor, proposesNothing} from '@punchwell/rules/corrections';
import {refuseProblem, timesProblem} from '@punchwell/rules/entryChecks';
import {
  SINGLY,
  acceptableFlags,
  howToAccept,
  withTimeFlags,
} from '@punchwell/rules/flags';
import {isProvisional} from '@punchwell/rules/provisional';
import {combine} from '@punchwell/rules/punch/effects';
import {Refusal} from '@punchwell/rules/refusal';
import {checkSite, findFor, findPersonFor} from '../../access/scope.js';
import {requireReason} from '../../record/audit.js';
import {inWholeSeconds} from '../../record/entries.js';
import {checkJobs} from '../../record/entryJobs.js';
import {provisionalMeantBy} from '../../record/provisional.js';
import {blankEntry, saveEntry} from '../../record/saveEntry.js';
import {
  effectOfEditedPart,
  findMovedSwitches,
  withTypedCuts,
} from '../../record/switches.js';
import {saveOnce} from '../../saveOnce.js';

export function checkVersion(entry, version) {
  if ((version ?? entry.version) !== entry.version) {
    throw new Refusal('entry_changed', {entryId: entry.id});
  }
}

/** A later part, once the Switch that began it has been cut again, if its new start needs that. */
async function afterCutOfStart(w, {id, continuesId}, {actorId}) {
  const last = await w.tx.get('entries', {id: continuesId});
  await saveEntry(w, last, {}, {actorId, cause: 'switch'});
  return w.tx.get('entries', {id});
}

/** `saveEntry` for values that a person typed, which get stricter checks than punches do. */
export async function saveTyped(w, stored, typed, options) {
  const before = stored ?? blankEntry();
  const changes = await withTypedCuts(
    w,
    before,
    await inWholeSeconds(w.tx, before, typed),
  );
  const after = {...before, ...changes};
  if (!proposesNothing(proposalFor(before, after))) {
    refuseProblem(timesProblem(after, w.now));
  }
  await checkSite(w, changes.siteId);
  await checkJobs(w, 'jobId', [changes.jobId], [before.jobId]);

  const user = await w.tx.get('users', {id: after.userId});
  // Someone who has left could never clock out.
  if (!user.active && !after.clockOut && after.standing !== 'void') {
    throw new Refusal('clock_out_required', {field: 'clockOut'});
  }

  const {neighbours, breaks} = await findMovedSwitches(w, before, after);
  for (const each of neighbours) {
    await saveEntry(w, each.entry, each.changes, {...options, user});
  }
  const {changes: all, ...flags} = combine(
    {changes: {...changes, breaks: [...after.breaks, ...breaks]}},
    await effectOfEditedPart(w, before, after),
  );
  // Shortening a neighbour may have moved this entry's overtime.
  const latest =
    neighbours.length > 0 ? await w.tx.get('entries', {id: stored.id}) : stored;
  const saved = await saveEntry(w, latest, all, {...options, ...flags, user});
  const hasNewStart = saved.clockIn !== before.clockIn || isProvisional(before);
  return saved.firstClockIn && hasNewStart
    ? afterCutOfStart(w, saved, options)
    : saved;
}

/** Clocking in by hand someone who has asked their manager counts the shift that they are on. */
async function saveNew(w, fields, options) {
  const asked = await provisionalMeantBy(w, fields);
  const counted = asked && {standing: 'counted', breaks: asked.breaks};
  return saveTyped(w, asked, {...fields, ...counted}, options);
}

/** Saves an entry's form once. `stored` is null for a new entry. */
function saveForm(w, actor, stored, body) {
  const scope = [actor.id, stored?.id ?? body.userId];
  return saveOnce(w, 'entries', scope, body, (fields, earlier, ownVersion) => {
    const {reason, version, ...changes} = fields;
    const entry = earlier ?? stored;
    requireReason(reason);
    if (entry) checkVersion(entry, ownVersion ?? version);
    const options = {actorId: actor.id, cause: 'edit', reason};
    return entry
      ? saveTyped(w, entry, changes, options)
      : saveNew(w, changes, options);
  });
}

/** Changes, closes, voids or restores an entry. */
export const editEntry = (ctx, actor, id, body) =>
  ctx.write(actor.orgId, async w => {
    const entry = await findFor(w.tx, actor, 'editHours', 'entries', id);
    return saveForm(w, actor, entry, body);
  });

export const addEntry = (ctx, actor, userId, body) =>
  ctx.write(actor.orgId, async w => {
    await findPersonFor(w.tx, actor, 'editHours', userId);
    return saveForm(w, actor, null, {...body, userId});
  });

function checkMayJoinOthers(entry, now) {
  if (howToAccept(withTimeFlags(entry, now)) === SINGLY) {
    throw new Refusal('decide_singly', {entryId: entry.id});
  }
}

/** Accepting an entry that waits only for a meal's decision would do nothing, and seem to have. */
function checkHasAnythingToAccept(entry) {
  if (entry.openFlags.length > 0 && acceptableFlags(entry).length === 0) {
    throw new Refusal('meal_undecided', {entryId: entry.id});
  }
}

/**
 * Takes entries off the review list, all or none. Accepting a held entry makes it count, so
 * that is refused for as long as it overlaps another.
 */
export const acceptEntries = (ctx, actor, {ids, versions = [], bulk, reason}) =>
  ctx.write(actor.orgId, async w => {
    const options = {
      actorId: actor.id,
      cause: 'accept',
      reason: reason || null,
    };
    const distinct = new Set(ids);
    for (const id of distinct) {
      const entry = await findFor(w.tx, actor, 'review', 'entries', id);
      checkVersion(entry, versions[ids.indexOf(id)]);
      if (bulk || distinct.size > 1) checkMayJoinOthers(entry, w.now);
      checkHasAnythingToAccept(entry);
      const changes = entry.standing === 'held' ? {standing: 'counted'} : {};
      await saveTyped(w, entry, changes, options);
    }
    // Read afresh, since counting one entry can move another's overtime.
    const orderBy = ['clockIn'];
    return {entries: await w.tx.list('entries', {id: ids}, {orderBy})};
  });
