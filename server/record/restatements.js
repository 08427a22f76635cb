import {randomUUID} from 'node:crypto';
import {slicesOf} from '../slices.js';
import {peopleAtOnce, restateWaiting} from './restate.js';

// Restating a large team takes seconds, which is too long to keep its punches waiting. So the write
// that backdates a rule leaves a row in `restatements` for each person, and short writes then work
// through them, on any server and after any crash. `orgs.restating` is true until none is left.
// Whatever needs the whole team's figures at once uses `writeRestated` or `snapshotRestated`.

/** One write's share of the waiting restatements. */
async function restateSome(w) {
  const {orgId, tx, now} = w;
  const next = await tx.get('restatements', {orgId});
  const size = next ? await peopleAtOnce(tx, orgId, next.from, now) : 1;
  // Two groups, so that one's hours are worked out while the other's are stored.
  const waiting = await tx.list('restatements', {orgId}, {limit: 2 * size});
  const groups = slicesOf(
    waiting.map(({userId}) => userId),
    size,
  );
  await Promise.all(groups.map(userIds => restateWaiting(w, userIds)));
  const restating = Boolean(await tx.get('restatements', {orgId}));
  await tx.update('orgs', {id: orgId}, {restating});
}

/** Begins to restate `people` from a date. Call it in `writeRestated`, once the rule is saved. */
export async function startRestating(w, people, {from, actorId, reason}) {
  const shared = {orgId: w.orgId, from, actorId, reason};
  await w.tx.append(
    'restatements',
    people.map(({id: userId}) => ({id: randomUUID(), userId, ...shared})),
  );
  await restateSome(w);
}

/** Resolves once all of an organisation's hours follow its rules. */
export async function finishRestating(ctx, orgId) {
  while (await ctx.store.count('orgs', {id: orgId, restating: true})) {
    await ctx.write(orgId, restateSome);
  }
}

/** Finishes what a server left when it stopped or failed. */
export async function resumeRestating(ctx) {
  for (const {id} of await ctx.store.list('orgs', {restating: true})) {
    await finishRestating(ctx, id).catch(err =>
      ctx.log.error({err}, 'A backdated rule is not yet fully applied'),
    );
  }
}

const TOO_EARLY = Symbol('too early');

async function onceRestated(ctx, orgId, attempt) {
  const result = await attempt();
  if (result !== TOO_EARLY) return result;
  await finishRestating(ctx, orgId);
  return onceRestated(ctx, orgId, attempt);
}

/** `ctx.write`, at a moment when no backdated rule is half applied. */
export const writeRestated = (ctx, orgId, work) =>
  onceRestated(ctx, orgId, () =>
    ctx.write(orgId, async w =>
      (await w.org()).restating ? TOO_EARLY : work(w),
    ),
  );

/** Calls `work(db, org)` in a snapshot of such a moment. */
export const snapshotRestated = (ctx, orgId, work) =>
  onceRestated(ctx, orgId, () =>
    ctx.store.snapshot(async db => {
      const org = await db.get('orgs', {id: orgId});
      return org.restating ? TOO_EARLY : work(db, org);
    }),
  );
