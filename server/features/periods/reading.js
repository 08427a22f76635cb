import {createHash} from 'node:crypto';
import {firstOpenDay} from '@punchwell/rules/payPeriods';
import {workDateOf} from '@punchwell/rules/payRules';
import {
  LINE_FIELDS,
  addUp,
  negated,
  periodTotals,
} from '@punchwell/rules/periodPay';
import {latestClosing} from '../../record/closings.js';
import {findPeriod, sourceLines} from '../../record/periods.js';
import {snapshotRestated} from '../../record/restatements.js';
import {adjustmentsIn, withCauses} from './adjustments.js';
import {confirmationsOf} from './confirming.js';
import {quietKiosks} from './quietKiosks.js';
import {warningsOf} from './warnings.js';

/** It also changes with each reopening, so that a late copy of an old request closes nothing. */
const versionOf = ({from, to}, latest, lines) =>
  createHash('sha256')
    .update(
      JSON.stringify([from, to, latest?.reopenedAt ? latest.id : null, lines]),
    )
    .digest('hex')
    .slice(0, 24);

/** The refusal that closing an open period would meet whatever its figures, or null. */
function obstacleTo(org, {from}, now) {
  if (!org.rulesConfirmedAt) return 'rules_unconfirmed';
  if (from !== firstOpenDay(org)) return 'earlier_period_open';
  return from > workDateOf(org, now) ? 'period_not_begun' : null;
}

/** All that closing a period depends on: `{period, latest, lines, version, blockedBy, warnings}`. */
export async function readPeriod(db, org, from, now) {
  const period = await findPeriod(db, org, from, now);
  const latest = await latestClosing(db, org.id);
  const lines = await sourceLines(db, org, period);
  if (period.closing) {
    const {version} = period.closing;
    return {period, latest, lines, version, blockedBy: null, warnings: []};
  }
  const explained = await withCauses(db, org, period, lines);
  return {
    period,
    latest,
    lines: explained,
    version: versionOf(period, latest, addUp(lines, LINE_FIELDS)),
    blockedBy: obstacleTo(org, period, now),
    warnings: await warningsOf(db, {org, period, lines: explained, now}),
  };
}

/** The reopened closings of a period's dates, and how its lines differ from the last of those. */
async function supersededIn(db, org, {from, to}, lines) {
  const superseded = await db.list(
    'closings',
    {orgId: org.id, from: {lte: to}, to: {gte: from}, reopenedAt: {not: null}},
    {orderBy: ['revision']},
  );
  const closing = superseded.findLast(each => each.from === from);
  if (!closing) return {superseded, difference: []};
  const before = await sourceLines(db, org, {closing});
  const difference = addUp(
    [...lines, ...negated(before)],
    ['userId', 'code', 'jobId'],
  );
  return {superseded, difference};
}

/** A period as it is listed. */
export const summaryOf = ({closing, ...period}) => ({
  ...period,
  closedAt: closing?.closedAt ?? null,
  closedBy: closing?.closedBy ?? null,
  closedByName: closing?.closedByName ?? null,
});

/** A period with everything that the API says of it. */
export const describePeriod = (ctx, orgId, from) =>
  snapshotRestated(ctx, orgId, async (db, org) => {
    const {period, latest, lines, ...state} = await readPeriod(
      db,
      org,
      from,
      ctx.clock.now(),
    );
    const {closing} = period;
    const totals = periodTotals(period, lines);
    return {
      ...summaryOf(period),
      ...state,
      warningCount: closing?.warningCount ?? state.warnings.length,
      canReopen: Boolean(closing) && closing.id === latest.id,
      totals,
      negativeTotals: totals.filter(({minutes}) => minutes < 0),
      adjustments: await adjustmentsIn(db, period, lines),
      quietKiosks: await quietKiosks(db, org, period, ctx.clock.now()),
      confirmations: await confirmationsOf(db, org, period),
      ...(await supersededIn(db, org, period, lines)),
    };
  });
