import {randomUUID} from 'node:crypto';
import {can} from '@punchwell/rules/access';
import {Refusal} from '@punchwell/rules/refusal';
import {askedFor, checkRangeQuery} from '../../access/scope.js';
import {sendDownload} from '../../http/downloads.js';
import {snapshotRestated} from '../../record/restatements.js';
import {timesheetCsv} from '../../record/timesheetCsv.js';

/** Both layouts of the same figures are one export. */
async function remember({store, clock}, {id, orgId}, contents) {
  const row = {orgId, createdBy: id, ...contents};
  return (
    (await store.get('exports', row)) ??
    store.insert('exports', {id: randomUUID(), ...row, createdAt: clock.now()})
  );
}

/** Remembers a download afterwards, once its file has been handed on. */
export async function rememberExport(ctx, actor, file) {
  const {from, to, revision, userId = null} = file;
  await checkRangeQuery(ctx.store, actor, file);
  const org = await ctx.store.get('orgs', {id: actor.orgId});
  const limit = org.lastRevision;
  if (revision > limit) {
    throw new Refusal('field_too_large', {field: 'revision', limit});
  }
  return remember(ctx, actor, {from, to, userId, revision});
}

/** Answers with a CSV, all of which shows one moment. */
export async function sendCsv(ctx, {user, query, language}, reply) {
  await checkRangeQuery(ctx.store, user, query);
  const {from, to, layout, userId = null} = query;
  const whose = askedFor(user, 'users', query);
  let revision;

  const make = send =>
    snapshotRestated(ctx, user.orgId, (db, org) => {
      revision = org.lastRevision;
      const headers = {
        'content-type': 'text/csv; charset=utf-8',
        'content-disposition': `attachment; filename="punchwell-${layout}-${from}-${to}.csv"`,
        'punchwell-revision': revision,
      };
      return send(
        headers,
        timesheetCsv(db, {org, from, to, whose, layout, language}),
      );
    });

  await sendDownload(ctx, reply, make, async () => {
    if (can(user, 'runPayroll') && query.remember !== false) {
      await remember(ctx, user, {from, to, userId, revision});
    }
  });
  return reply;
}
