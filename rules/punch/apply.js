import {
  ASK_MANAGER,
  CLOCK_IN,
  SWITCH,
  earlier,
  wrongState,
} from '../punches.js';
import {Refusal} from '../refusal.js';
import {keptTime, withKeptTimes} from '../wholeSeconds.js';
import {partAt} from '../switches.js';
import {askManager} from './askManager.js';
import {clockIn} from './clockIn.js';
import {punchClosedEntry} from './closedEntry.js';
import {combine, newEntry, pendingFor} from './effects.js';
import {punchOpenEntry} from './openEntry.js';
import {tabletPosition} from './positions.js';
import {sourceEffect} from './source.js';
import {switchPart} from './switching.js';
import {
  askForSwitch,
  holdsUnproved,
  punchWithRequest,
  withAskedBreaks,
  withRealEnd,
} from './unproved.js';

/** The entry with this id, or that the punch with this `clientId` went to. */
export function entryNamed({entries, log}, name) {
  const id = log.find(({clientId}) => clientId === name)?.entryId ?? name;
  return entries.find(entry => entry.id === id || entry.clientId === name);
}

/** Its clock-in was lost or has yet to arrive, so it starts an entry that a manager will see. */
function punchWithoutClockIn(known, punch) {
  const {person, now} = known;
  const entry = {
    ...newEntry(
      person,
      punch.entryName,
      keptTime(earlier(punch.at, now), known.entries),
    ),
    siteId:
      (punch.source === 'kiosk' ? punch.siteId : person.siteIds[0]) ?? null,
  };
  const raise = ['no_clock_in'];
  const start = {changes: entry, raise};
  const begun = {...entry, openFlags: raise};
  if (punch.unproved) {
    const effect = punchWithRequest(known, punch, begun);
    return combine(start, effect);
  }
  if (punch.kind !== SWITCH) {
    return combine(start, punchOpenEntry(known, punch, begun));
  }
  const {ended, ...effect} = switchPart(known, punch, begun);
  return {...effect, ended: ended && combine(start, ended, {entry: null})};
}

/** `request` is one that holds unproved punches. The breaks that it asks for allow a punch too. */
function checkLive(entry, request, {kind}) {
  if (!entry) throw new Refusal('not_found');
  const code = wrongState(entry, kind);
  const isAllowed =
    request && !wrongState(withAskedBreaks(entry, request), kind);
  if (code && !isAllowed) throw new Refusal(code);
  if (entry.standing === 'void') throw new Refusal('shift_ended');
}

function effectOf(known, punch, named) {
  if (punch.kind === CLOCK_IN) return clockIn(known, punch, named);
  if (punch.kind === ASK_MANAGER) return askManager(known, punch, named);
  // A second phone may still name an entry that a Switch has ended.
  const at = punch.queued ? punch.at : undefined;
  const entry = named && partAt(named, known.entries, at);
  const isRunning = entry && !entry.clockOut;
  const pending = isRunning && pendingFor(known, entry);
  const request = holdsUnproved(pending) && pending;
  if (!punch.queued) checkLive(entry, request, punch);
  if (!entry) return punchWithoutClockIn(known, punch);
  if (isRunning && (punch.unproved || request)) {
    return {entry, ...punchWithRequest(known, punch, entry)};
  }
  if (punch.kind === SWITCH && punch.unproved) {
    return {...askForSwitch(known, punch, entry), entry};
  }
  if (punch.kind === SWITCH)
    return switchPart(known, punch, entry, entry !== named);
  const apply = entry.clockOut ? punchClosedEntry : punchOpenEntry;
  return {...apply(known, punch, entry), entry};
}

const inWholeSeconds = (effect, entries) => ({
  ...effect,
  changes: withKeptTimes(effect.changes, entries),
  ...(effect.proposal && {proposal: withKeptTimes(effect.proposal, entries)}),
  recordedAt: keptTime(effect.recordedAt, entries),
});

/**
 * What one punch does to a person's record. The server saves the answer, and a phone shows it
 * for the punches that it has yet to send. A live punch may be refused; a queued one never is.
 *
 * @param {object} known
 * @param {object} known.org
 * @param {object} known.person who punched, whoever sent it
 * @param {object[]} known.sites theirs, and any that the punch or its entry names
 * @param {object[]} known.jobs the organisation's, if the punch names one
 * @param {object[]} known.shifts theirs around the punch, if it names a job
 * @param {object[]} known.entries theirs: the punch's own, and all that end after it or that
 *   entry begins
 * @param {object[]} known.requests the pending corrections of those entries
 * @param {object[]} known.log the earlier punches of its entry's shift, in order of arrival
 * @param {string} known.now when the punch reached the server
 * @param {object} punch `{kind, clientId, entryName, queued, at, sentAt, clockChanged, fix,
 *   siteId, jobId, source}`. `entryName` is an entry's id or the `clientId` of the punch that began it.
 *   A kiosk's has its `siteId`, and may be `unproved` or have a `leftAt` (see unproved.js).
 * @returns `{entry, changes, raise, lower, proposal, outcome, recordedAt}`: the entry as it was
 *   (null for a new one), its changed fields, the flags to raise and lower, any times to ask a
 *   manager for, and what the punch log should say. A Switch also has `ended`, the same for
 *   the entry that it ends. That is saved first, and its id is the new entry's `continuesId`.
 */
export function applyPunch(known, punch) {
  const entry = entryNamed(known, punch.entryName) ?? null;
  const applied = combine({entry}, effectOf(known, punch, entry));
  const effect = combine(
    withRealEnd(applied, punch),
    sourceEffect(known.org, punch, applied.entry),
    tabletPosition(known, punch),
  );
  if (effect.proposal && punch.unproved) effect.proposal.unproved = true;
  // A new part begins exactly where the last one ends.
  const ended = effect.ended ? [effect.ended.changes] : [];
  return inWholeSeconds(effect, [...known.entries, ...ended]);
}
