import {randomUUID} from 'node:crypto';
import {PassThrough} from 'node:stream';
import {pipeline} from 'node:stream/promises';
import {isManager, scopeOf} from '../../access/scope.js';
import {timesheetCsv} from '../../record/timesheetCsv.js';

/** Both layouts of the same figures are one export. */
async function remember({store, clock}, {id, orgId}, contents) {
  const row = {orgId, createdBy: id, ...contents};
  if (await store.get('exports', row)) return;
  await store.insert('exports', {
    id: randomUUID(),
    ...row,
    createdAt: clock.now(),
  });
}

/** A CSV as a stream. All of it shows one moment, which a manager's export remembers. */
export async function downloadCsv(ctx, caller, query, language) {
  const {userId = null} = await scopeOf(ctx.store, caller, query);
  const {from, to, layout} = query;
  const body = new PassThrough();

  async function fill() {
    const revision = await ctx.store.snapshot(async db => {
      const org = await db.get('orgs', {id: caller.orgId});
      const csv = timesheetCsv(db, {org, from, to, userId, layout, language});
      await pipeline(csv, body, {end: false});
      return org.lastRevision;
    });
    if (isManager(caller)) {
      await remember(ctx, caller, {from, to, userId, revision});
    }
    body.end();
  }

  // A download that breaks off must fail, and not pass for a shorter file.
  fill().catch(error => body.destroy(error));
  return body;
}
