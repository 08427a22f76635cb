import {Refusal} from '@punchwell/rules/refusal';
import {findPeriod} from '../../record/periods.js';
import {snapshotRestated} from '../../record/restatements.js';
import {run, workforceNow} from './formats/adp.js';
import {gusto} from './formats/gusto.js';
import {csv, xlsx} from './formats/own.js';
import {paychex} from './formats/paychex.js';
import {quickbooks} from './formats/quickbooks.js';
import {missingFrom, refuseIfIncomplete} from './missing.js';
import {readSheet} from './sheet.js';

const WRITERS = {
  csv,
  xlsx,
  gusto,
  'adp-wfn': workforceNow,
  'adp-run': run,
  paychex,
  quickbooks,
};

/** Calls `use(sheet)` for the period and format that a request names. */
const withSheet = (ctx, {user, params, query: {format}, language}, use) =>
  ctx.queues.reports(user.id, async () =>
    use(
      await snapshotRestated(ctx, user.orgId, async (db, org) => {
        const period = await findPeriod(db, org, params.from, ctx.clock.now());
        return readSheet(db, org, period, {format, language});
      }),
    ),
  );

export const checkFile = (ctx, request) =>
  withSheet(ctx, request, sheet => ({
    missing: missingFrom(sheet),
    byHand: sheet.byHand,
  }));

/** A period's file as `{name, type, content, byHand}`, made afresh from its lines. */
export const makeFile = (ctx, request) =>
  withSheet(ctx, request, async sheet => {
    const {format, vendor, period, byHand} = sheet;
    if (vendor && period.status === 'open')
      throw new Refusal('file_needs_closing', {vendor});
    refuseIfIncomplete(sheet);
    return {...(await WRITERS[format](sheet)), byHand};
  });
