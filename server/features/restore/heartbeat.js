import {noteLostSpan} from './lostSpans.js';

// A running server keeps writing the time to the database, and then to a file. So a database has
// been restored if it is behind that file, or if its tables have been made anew from a dump.

const FILE = 'heartbeat';
const ROW = {id: 1};

export async function beat({store, files, clock}) {
  const at = clock.now();
  await store.update('heartbeat', {...ROW, at: {lt: at}}, {at});
  await files.write(FILE, at);
}

async function announceRestore(ctx, from) {
  ctx.log.warn({backedUpAt: from}, 'The database has been restored');
  // Any of these may have been used since.
  for (const table of ['codes', 'challenges'])
    await ctx.store.remove(table, {});
  for (const {id} of await ctx.store.list('orgs', {}, {columns: ['id']})) {
    await ctx.write(id, w => noteLostSpan(w, {from, to: w.now}));
  }
}

export async function noticeRestore(ctx) {
  const {store, files, clock} = ctx;
  // In this order, another server's beat can't make the file seem ahead.
  const filedAt = (await files.read(FILE))?.toString();
  const last = await store.get('heartbeat', ROW);
  const databaseId = await store.databaseId();
  const isRestored =
    last && (last.databaseId !== databaseId || last.at < filedAt);
  if (isRestored) await announceRestore(ctx, last.at);
  if (isRestored || !last) {
    await store.upsert('heartbeat', {...ROW, databaseId, at: clock.now()});
  }
  await beat(ctx);
}
