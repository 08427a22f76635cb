import {MINUTE_MS, addMs} from '@punchwell/rules/calendar';
import {Refusal} from '@punchwell/rules/refusal';
import {lockCaller} from '../../accounts/sessions.js';
import {SHAPES, inShape} from '../../http/shapes.js';
import {openEntryOf} from '../../record/entries.js';

// Phones send one a minute, and may be suspended before they can withdraw it.
const POSITION_LIFE_MS = 2.5 * MINUTE_MS;

const staleAt = clock => addMs(clock.now(), -POSITION_LIFE_MS);

const present = row => inShape(SHAPES.livePositions, row);

const tell = (events, {orgId, userId}, position) =>
  events.emit({orgId, userId}, 'position:changed', {userId, position});

/** Replaces the position of someone who is clocked in. */
export async function sharePosition(ctx, session, fix) {
  const {store, events, clock} = ctx;
  const stored = await store.transaction(async tx => {
    const {id: userId, orgId} = await lockCaller(ctx, tx, session);
    if (!(await openEntryOf(tx, userId))) throw new Refusal('not_clocked_in');
    const from = {userId, orgId, sessionId: session.id, updatedAt: clock.now()};
    return tx.upsert('livePositions', {...fix, ...from}, ['userId']);
  });
  const position = present(stored);
  tell(events, stored, position);
  // A removal just after the commit may have been announced first.
  if (!(await store.get('livePositions', {userId: stored.userId}))) {
    tell(events, stored, null);
  }
  return position;
}

export async function removePositions({store, events}, where) {
  const removed = await store.remove('livePositions', where);
  removed.forEach(row => tell(events, row, null));
}

export const removeStalePositions = ctx =>
  removePositions(ctx, {updatedAt: {lte: staleAt(ctx.clock)}});

export async function listPositions({store, clock}, {orgId}) {
  const fresh = {orgId, updatedAt: {gt: staleAt(clock)}};
  return (await store.list('livePositions', fresh)).map(present);
}
