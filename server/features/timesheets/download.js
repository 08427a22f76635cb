import {askedFor, checkRangeQuery} from '../../access/scope.js';
import {sendDownload} from '../../http/downloads.js';
import {snapshotRestated} from '../../record/restatements.js';
import {CSV_TYPE} from '../../record/spreadsheetText.js';
import {timesheetCsv} from '../../record/timesheetCsv.js';

/** Answers with a CSV, all of which shows one moment. */
export async function sendCsv(ctx, {user, query, language}, reply) {
  await checkRangeQuery(ctx.store, user, query);
  const {from, to, layout} = query;
  const whose = askedFor(user, 'users', query);

  const make = send =>
    snapshotRestated(ctx, user.orgId, (db, org) => {
      const headers = {
        'content-type': CSV_TYPE,
        'content-disposition': `attachment; filename="punchwell-${layout}-${from}-${to}.csv"`,
        'punchwell-revision': org.lastRevision,
      };
      return send(
        headers,
        timesheetCsv(db, {org, from, to, whose, layout, language}),
      );
    });

  await sendDownload(ctx, reply, make);
  return reply;
}
