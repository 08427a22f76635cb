import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {PassThrough} from 'node:stream';
import {pipeline} from 'node:stream/promises';
import {can} from '@punchwell/rules/access';
import {Refusal} from '@punchwell/rules/refusal';
import {askedFor, checkRangeQuery} from '../../access/scope.js';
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

/** A CSV as `{body, revision}`: a stream, and the one moment that all of it shows. */
export async function downloadCsv(ctx, caller, query, language) {
  await checkRangeQuery(ctx.store, caller, query);
  const {from, to, layout, userId = null} = query;
  const whose = askedFor(caller, 'users', query);
  const body = new PassThrough();

  async function fill() {
    const revision = await ctx.store.snapshot(async db => {
      const org = await db.get('orgs', {id: caller.orgId});
      body.emit('begin', org.lastRevision);
      const csv = timesheetCsv(db, {org, from, to, whose, layout, language});
      await pipeline(csv, body, {end: false});
      return org.lastRevision;
    });
    if (can(caller, 'runPayroll') && query.remember !== false) {
      await remember(ctx, caller, {from, to, userId, revision});
    }
    body.end();
  }

  // A download that breaks off must fail, and not pass for a shorter file.
  fill().catch(error => body.destroy(error));
  const [revision] = await once(body, 'begin');
  return {body, revision};
}
