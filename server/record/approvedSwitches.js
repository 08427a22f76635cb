import {randomUUID} from 'node:crypto';
import {SWITCH, later} from '@punchwell/rules/punches';
import {effectOfPunch, saveEffect} from './punches.js';

// These would say only that the Switch was made after its time, which the manager has just decided.
const OF_BEING_LATE = ['sent_late', 'clock_skew', 'out_of_order'];

/**
 * Makes the Switches that an approved request asked for. One that now falls after its shift's end
 * has nothing to divide. `why` is for `saveEntry`.
 */
export async function makeSwitches(w, entry, switches, why) {
  const person = await w.lockUser(entry.userId);
  for (const {at, jobId, siteId} of switches) {
    const punch = {
      kind: SWITCH,
      clientId: randomUUID(),
      entryName: entry.id,
      source: 'kiosk',
      queued: true,
      approved: true,
      at: later(at, entry.clockIn),
      sentAt: w.now,
      jobId,
      siteId,
    };
    const effect = await effectOfPunch(w, {person, punch, arrivedAt: w.now});
    if (!effect.ended) continue;
    const raise = effect.raise.filter(flag => !OF_BEING_LATE.includes(flag));
    // A late Switch would wait for a manager if its entry had been edited.
    const changes = {...effect.changes, standing: 'counted'};
    await saveEffect(w, {...effect, changes, raise}, {...why, user: person});
  }
}

/** A request that is rejected or withdrawn still owes its entry the Switches that their person proved. */
export async function makeProvedSwitches(w, {entryId, proposedSwitches}, why) {
  const proved = proposedSwitches?.filter(each => each.proved) ?? [];
  const entry =
    proved.length > 0 &&
    (await w.tx.get('entries', {id: entryId, standing: 'counted'}));
  if (entry) await makeSwitches(w, entry, proved, why);
}
