import {MINUTE_MS, addMs} from '@punchwell/rules/calendar';
import {Refusal} from '@punchwell/rules/refusal';
import {visibleTo} from '../../access/scope.js';
import {lockCaller} from '../../accounts/sessions.js';
import {announcePosition} from '../../events/announce.js';
import {openEntryOf} from '../../record/entries.js';

// Phones send one a minute, and may be suspended before they can remove it.
const POSITION_LIFE_MS = 2.5 * MINUTE_MS;

const staleAt = clock => addMs(clock.now(), -POSITION_LIFE_MS);

/** Replaces the position of someone who is clocked in. */
export async function sharePosition(ctx, session, fix) {
  const {store, clock} = ctx;
  const stored = await store.transaction(async tx => {
    const {id: userId, orgId} = await lockCaller(ctx, tx, session);
    if (!(await openEntryOf(tx, userId))) throw new Refusal('not_clocked_in');
    const from = {userId, orgId, sessionId: session.id, updatedAt: clock.now()};
    return tx.upsert('livePositions', {mocked: false, ...fix, ...from}, [
      'userId',
    ]);
  });
  await announcePosition(ctx, stored, stored);
  // A removal just after the commit may have been announced first.
  if (!(await store.get('livePositions', {userId: stored.userId}))) {
    await announcePosition(ctx, stored, null);
  }
  return stored;
}

export async function removePositions(ctx, where) {
  for (const row of await ctx.store.remove('livePositions', where)) {
    await announcePosition(ctx, row, null);
  }
}

export const removeStalePositions = ctx =>
  removePositions(ctx, {updatedAt: {lte: staleAt(ctx.clock)}});

export const listPositions = ({store, clock}, caller) =>
  store.list('livePositions', {
    ...visibleTo(caller, 'livePositions'),
    updatedAt: {gt: staleAt(clock)},
  });
