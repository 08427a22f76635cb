import {
  CLOCK_OUT,
  clampTime,
  earlier,
  punchChanges,
  queuedFlags,
  wrongState,
} from '@punchwell/rules/punches';
import {Refusal} from '@punchwell/rules/refusal';
import {KINDS} from '../../http/kinds.js';
import {punchClosedEntry} from './closedMeanwhile.js';
import {fitsNow} from './held.js';
import {holdOrphans} from './orphans.js';
import {placeClockOut} from './places.js';
import {
  NOT_APPLIED,
  PROPOSED,
  outcomeFor,
  savePunched,
  takePunch,
} from './punchLog.js';

/** The person's entry with this id, or whose clock-in had this `clientId`. */
async function entryFor(punch, name) {
  const {w, user, tap} = punch;
  const found = await w.tx.list('entries', [
    {userId: user.id, clientId: name},
    {id: [KINDS.id(name)].filter(Boolean)},
  ]);
  const own = found.find(entry => entry.userId === user.id);
  if (own) return own;
  if (found.length > 0 || !tap.queued) throw new Refusal('not_found');
  return holdOrphans(punch, name);
}

async function punchOpenEntry(punch, entry) {
  const {w, tap, kind} = punch;
  const recordedAt = clampTime(entry, tap.at, w.now);
  const changes = punchChanges(entry, kind, recordedAt);
  const flags = {raise: queuedFlags(tap, recordedAt, w.now)};
  if (kind === CLOCK_OUT) {
    const place = await placeClockOut(punch, entry);
    Object.assign(changes, place.changes);
    flags.raise.push(...place.raise);
    if (entry.standing === 'void') {
      // It was voided while the person worked on, unaware, so the manager should look again.
      changes.standing = 'held';
      flags.raise.push('voided_while_open');
    } else if (
      entry.standing === 'held' &&
      (await fitsNow(w, {...entry, ...changes}))
    ) {
      changes.standing = 'counted';
      flags.lower = ['overlap'];
    }
  }
  const saved = await savePunched(punch, entry, changes, flags);
  return {entry: saved, outcome: outcomeFor(saved), recordedAt};
}

async function applyPunch(punch, entry) {
  const {w, tap, kind} = punch;
  const code = wrongState(entry, kind);
  if (!tap.queued && (code || entry.standing === 'void')) {
    throw new Refusal(code ?? 'shift_ended');
  }
  if (entry.clockOut) return punchClosedEntry(punch, entry);
  if (!code) return punchOpenEntry(punch, entry);
  return {
    entry: await savePunched(punch, entry, {}, {raise: ['out_of_order']}),
    outcome: NOT_APPLIED,
    recordedAt: earlier(tap.at, w.now),
  };
}

/** A clock-out doesn't wait for its position, so a repeat of it may bring one. */
async function addPosition(punch, entry, logged) {
  const lacksPlace =
    entry.clockOut && entry.outLat === null && entry.outOnSite === null;
  if (punch.kind !== CLOCK_OUT || logged.outcome === PROPOSED || !lacksPlace)
    return entry;
  // The position dates from the tap, and an erasure may have come since.
  const at = earlier(logged.tappedAt, logged.arrivedAt);
  const tap = {...punch.tap, queued: true, at};
  const {changes, raise} = await placeClockOut({...punch, tap}, entry);
  return savePunched(punch, entry, changes, {raise});
}

/** Starts or ends a break, or clocks out. Answers with the entry. */
export async function punchShift(ctx, caller, {entryName, kind, body}) {
  const {entry} = await takePunch(ctx, caller, {
    kind,
    body,
    first: async punch => applyPunch(punch, await entryFor(punch, entryName)),
    again: addPosition,
  });
  return entry;
}
