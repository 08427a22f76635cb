import {firstOpenPeriod} from '@punchwell/rules/payPeriods';
import {workDateOf} from '@punchwell/rules/payRules';
import {Refusal} from '@punchwell/rules/refusal';
import {findPersonFor} from '../../access/scope.js';
import {requireReason} from '../../record/audit.js';
import {
  latestClosing,
  markClosed,
  markReopened,
  storeClosing,
} from '../../record/closings.js';
import {fileAfterwards} from '../../record/filedClosings.js';
import {completeOpeningBalance} from '../../record/openingBalance.js';
import {findPeriod} from '../../record/periods.js';
import {snapshotRestated} from '../../record/restatements.js';
import {readPeriod} from './reading.js';

const checkRole = (w, actor) =>
  findPersonFor(w.tx, actor, 'runPayroll', actor.id);

/**
 * Closes a period with the record as it stood at one moment, when its figures were `version`.
 * Whatever is saved after that moment is an adjustment, even if it arrives while this runs.
 */
export async function closePeriod(ctx, actor, from, asked) {
  const {id: closedBy, orgId} = actor;
  const readAt = ctx.clock.now();
  const present = await ctx.store.get('orgs', {id: orgId});
  await completeOpeningBalance(ctx, present, workDateOf(present, readAt));
  const {period, latest, lines, version, blockedBy, warnings, readRevision} =
    await snapshotRestated(ctx, orgId, async (db, org) => ({
      ...(await readPeriod(db, org, from, readAt)),
      readRevision: org.lastRevision,
    }));

  const {to, closing} = period;
  const isRetry = closing?.closedBy === closedBy && version === asked.version;
  if (isRetry) return;
  if (closing) throw new Refusal('period_closed');
  if (blockedBy) throw new Refusal(blockedBy);
  if (version !== asked.version) throw new Refusal('figures_changed');
  const warningCount = warnings.length;
  if (warningCount > 0 && !asked.despiteWarnings) {
    throw new Refusal('period_has_warnings');
  }

  const stored = await storeClosing(ctx, {
    fields: {
      orgId,
      from,
      to,
      version,
      readRevision,
      readAt,
      warningCount,
      closedBy,
    },
    batches: [lines],
    after: latest,
    isLong: true,
    async finish(w, made) {
      await checkRole(w, actor);
      // The schedule may have changed meanwhile.
      if (firstOpenPeriod(await w.org()).to !== to)
        throw new Refusal('figures_changed');
      await markClosed(w, made, lines);
      fileAfterwards(w);
      return made;
    },
  });
  if (!stored) await closePeriod(ctx, actor, from, asked);
}

/** Reopens the period that was closed last. With a `version`, only if that is still its closing. */
export const reopenPeriod = (ctx, actor, from, {reason, version}) =>
  ctx.write(actor.orgId, async w => {
    await checkRole(w, actor);
    const {closing} = await findPeriod(w.tx, await w.org(), from, w.now);
    requireReason(reason);
    const latest = await latestClosing(w.tx, w.orgId);
    const isRetry =
      latest.from === from &&
      latest.reopenedBy === actor.id &&
      latest.reason === reason;
    if (isRetry) return;
    if (!closing) throw new Refusal('period_not_closed');
    if (closing.id !== latest.id) throw new Refusal('period_not_latest');
    if (version && version !== closing.version)
      throw new Refusal('figures_changed');
    await markReopened(w, closing, {
      reopenedAt: w.now,
      reopenedBy: actor.id,
      reason,
    });
    fileAfterwards(w);
  });
