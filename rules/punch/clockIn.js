import {proposedTimes} from '../corrections.js';
import {overlaps} from '../entryChecks.js';
import {canBeVerified, runningEntry} from '../provisional.js';
import {earlier, queuedFlags} from '../punches.js';
import {Refusal} from '../refusal.js';
import {countedAmong} from '../standing.js';
import {chosenJob} from './chosenJob.js';
import {
  PROPOSED,
  combine,
  newEntry,
  pendingFor,
  withStanding,
} from './effects.js';
import {clockInPosition} from './positions.js';
import {endAtDeactivation, startTime} from './starting.js';

const checksOf = (known, punch, recordedAt) =>
  combine(clockInPosition(known, punch), {
    recordedAt,
    raise: queuedFlags(punch, recordedAt, known.now),
  });

/** The provisional entry becomes this clock-in's, and its request asks only for the time before. */
function takeOverProvisional(known, start) {
  // A later shift may have overtaken this clock-in on its way to the server.
  const begunBefore = known.entries.filter(each => each.clockIn <= start);
  const entry = [begunBefore, known.entries]
    .map(runningEntry)
    .find(running => canBeVerified(running, start));
  if (!entry) return null;
  const asked = proposedTimes(entry, pendingFor(known, entry));
  const proposal = {clockIn: earlier(asked.clockIn, start)};
  return asked.clockOut ? null : {entry, lower: ['provisional'], proposal};
}

function startEntry(known, punch) {
  const start = startTime(known, punch.at);
  const entry = newEntry(known.person, punch.clientId, start);
  const others = countedAmong(known.entries);
  if (!punch.queued && others.some(other => overlaps(other, entry))) {
    throw new Refusal('already_clocked_in');
  }
  const takeover = takeOverProvisional(known, start);
  return withStanding(
    known,
    entry,
    {changes: entry},
    takeover,
    checksOf(known, punch, start),
    // A job that the person switched to outweighs their phone's guess.
    takeover?.entry.continuesId ? null : chosenJob(known, punch),
    endAtDeactivation(known, entry),
  );
}

/** Other punches of its entry got here first. If a manager has dealt with them, it is a request. */
function arriveLast(known, punch, entry) {
  const start = earlier(punch.at, entry.clockIn);
  const checks = checksOf(known, punch, start);
  if (entry.editedBy || entry.standing !== 'held') {
    return combine(checks, {
      changes: {siteId: entry.siteId},
      proposal: start < entry.clockIn ? {clockIn: start} : null,
      outcome: PROPOSED,
    });
  }
  return withStanding(
    known,
    entry,
    {
      changes: {clockIn: start},
      raise: ['out_of_order'],
      lower: ['no_clock_in'],
    },
    checks,
    chosenJob(known, punch),
    endAtDeactivation(known, entry),
  );
}

export const clockIn = (known, punch, entry) =>
  entry ? arriveLast(known, punch, entry) : startEntry(known, punch);
