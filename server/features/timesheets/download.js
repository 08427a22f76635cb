import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {PassThrough} from 'node:stream';
import {pipeline} from 'node:stream/promises';
import {Refusal} from '@punchwell/rules/refusal';
import {isManager, scopeOf} from '../../access/scope.js';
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
export async function rememberExport(ctx, manager, file) {
  const {from, to, revision} = file;
  const {userId = null} = await scopeOf(ctx.store, manager, file);
  const org = await ctx.store.get('orgs', {id: manager.orgId});
  const limit = org.lastRevision;
  if (revision > limit) {
    throw new Refusal('field_too_large', {field: 'revision', limit});
  }
  return remember(ctx, manager, {from, to, userId, revision});
}

/** A CSV as `{body, revision}`: a stream, and the one moment that all of it shows. */
export async function downloadCsv(ctx, caller, query, language) {
  const {userId = null} = await scopeOf(ctx.store, caller, query);
  const {from, to, layout} = query;
  const body = new PassThrough();

  async function fill() {
    const revision = await ctx.store.snapshot(async db => {
      const org = await db.get('orgs', {id: caller.orgId});
      body.emit('begin', org.lastRevision);
      const csv = timesheetCsv(db, {org, from, to, userId, layout, language});
      await pipeline(csv, body, {end: false});
      return org.lastRevision;
    });
    if (isManager(caller) && query.remember !== false) {
      await remember(ctx, caller, {from, to, userId, revision});
    }
    body.end();
  }

  // A download that breaks off must fail, and not pass for a shorter file.
  fill().catch(error => body.destroy(error));
  const [revision] = await once(body, 'begin');
  return {body, revision};
}
