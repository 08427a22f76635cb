import {proposedTimes} from '../corrections.js';
import {byClockIn} from '../overtime.js';
import {isSameArrival, wasPunched} from '../provisional.js';
import {earlier} from '../punches.js';
import {stateOf} from '../workedTime.js';
import {PROPOSED, newEntry, pendingFor, withStanding} from './effects.js';
import {endAtDeactivation, startTime} from './starting.js';

/** Whether `entry` is the very shift that someone asks, at `askedAt`, to have begun at `start`. */
function isSameShift(entry, start, askedAt) {
  const {standing, clockIn, clockOut} = entry;
  if (standing === 'void' || !isSameArrival(start, clockIn)) return false;
  if (!clockOut) return true;
  // An end that a manager gave after the request says nothing of when the person will leave.
  return start <= clockIn && (wasPunched(entry) || clockOut <= askedAt);
}

function askForEarlierStart(known, entry, start) {
  const {clockIn} = proposedTimes(entry, pendingFor(known, entry));
  return {
    entry,
    proposal: {clockIn: earlier(start, clockIn)},
    outcome: PROPOSED,
    recordedAt: start,
  };
}

function startProvisional(known, punch, entry, fields) {
  const {clockIn} = fields;
  const site = known.sites.find(({id}) => id === punch.siteId);
  return withStanding(
    known,
    entry,
    {
      changes: {...fields, siteId: site?.id ?? null},
      raise: ['provisional'],
      lower: ['no_clock_in'],
      proposal: {clockIn},
      recordedAt: clockIn,
    },
    endAtDeactivation(known, entry),
  );
}

/**
 * "Ask my manager" starts a provisional entry at `punch.startAt`, with any `punch.breaks`. If that
 * shift has an entry already, it asks for that one to start earlier instead. `begun` is the entry
 * that later punches of the shift have made, if they arrived first.
 */
export function askManager(known, punch, begun) {
  const {at, startAt = at, breaks = []} = punch;
  const start = startTime(known, startAt);
  if (begun) {
    const clockIn = earlier(start, begun.clockIn);
    return begun.standing === 'held' && !begun.editedBy
      ? startProvisional(known, punch, begun, {clockIn})
      : askForEarlierStart(known, begun, start);
  }

  const [same] = known.entries
    .filter(entry => breaks.length === 0 && isSameShift(entry, start, at))
    .sort(byClockIn);
  if (same) return askForEarlierStart(known, same, start);
  const entry = {
    ...newEntry(known.person, punch.clientId, start),
    breaks,
    state: stateOf({breaks}),
  };
  return startProvisional(known, punch, entry, entry);
}
