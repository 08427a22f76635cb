import {Refusal} from '@punchwell/rules/refusal';
import {saveEntry} from '../../record/saveEntry.js';
import {checkMayTap, tapOf} from './taps.js';

/** It changed a counted entry. */
const APPLIED = 'applied';
/** It went to an entry that counts nothing until a manager says so. */
const HELD = 'held';
/** A clock-in that came after the person's deactivation, where its entry ends. */
export const CUT_SHORT = 'cut_short';
/** Its entry was closed already, so it went into a correction request. */
export const PROPOSED = 'proposed';
/** Its entry was in no state to take it, and is flagged for that. */
export const NOT_APPLIED = 'not_applied';

export const outcomeFor = entry =>
  entry.standing === 'counted' ? APPLIED : HELD;

/** `saveEntry` as the person who punched. `flags` is `{raise, lower}`. */
export const savePunched = ({w, user}, entry, changes, flags) =>
  saveEntry(w, entry, changes, {actorId: user.id, user, ...flags});

/**
 * Takes each punch exactly once. `first(punch)` does a new one's work, and answers with its
 * `{entry, outcome, recordedAt}`. For a repeat, `again(punch, entry, logged)` answers with the
 * entry. A `punch` is `{w, user, tap, kind, body}`.
 */
export function takePunch(ctx, caller, {kind, body, first, again}) {
  return ctx.write(caller.orgId, async w => {
    const user = await w.tx.get('users', {id: caller.id});
    const tap = tapOf(body, w.now);
    const punch = {w, user, tap, kind, body};
    const key = {userId: user.id, clientId: tap.clientId};
    checkMayTap(user, tap, w.now);

    const logged = await w.tx.get('punches', key);
    if (logged) {
      if (logged.kind !== kind) throw new Refusal('client_id_used');
      const entry = await w.tx.get('entries', {id: logged.entryId});
      return {
        entry: (await again?.(punch, entry, logged)) ?? entry,
        isRepeat: true,
      };
    }

    const {entry, outcome, recordedAt} = await first(punch);
    await w.tx.insert('punches', {
      ...key,
      orgId: w.orgId,
      entryId: entry.id,
      kind,
      queued: tap.queued,
      tappedAt: tap.at,
      recordedAt,
      arrivedAt: w.now,
      outcome,
      revision: w.revision,
    });
    return {entry, isRepeat: false};
  });
}
