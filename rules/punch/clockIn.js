import {msBetween} from '../calendar.js';
import {overlaps} from '../entryChecks.js';
import {
  SKEW_LIMIT_MS,
  clampTime,
  earlier,
  later,
  queuedFlags,
} from '../punches.js';
import {Refusal} from '../refusal.js';
import {
  CUT_SHORT,
  PROPOSED,
  combine,
  countedAmong,
  newEntry,
  withStanding,
} from './effects.js';
import {clockInPosition} from './positions.js';

/** Phone and server clocks differ a little, so a start just inside the last entry moves to its end. */
function startTime({person, entries, now}, punch) {
  const at = earlier(punch.at, person.active ? now : person.deactivatedAt);
  return countedAmong(entries)
    .map(({clockOut}) => clockOut)
    .filter(end => end && msBetween(at, end) <= SKEW_LIMIT_MS)
    .reduce(later, at);
}

const checksOf = (known, punch, recordedAt) =>
  combine(clockInPosition(known, punch), {
    recordedAt,
    raise: queuedFlags(punch, recordedAt, known.now),
  });

/** Someone who has been deactivated can't be left on the clock. */
const endAtDeactivation = ({person, now}, entry) =>
  !person.active &&
  !entry.clockOut && {
    changes: {clockOut: clampTime(entry, person.deactivatedAt, now)},
    raise: ['account_ended'],
    outcome: CUT_SHORT,
  };

function startEntry(known, punch) {
  const entry = newEntry(known.person, punch.clientId, startTime(known, punch));
  const others = countedAmong(known.entries);
  if (!punch.queued && others.some(other => overlaps(other, entry))) {
    throw new Refusal('already_clocked_in');
  }
  return withStanding(
    known,
    entry,
    {changes: entry},
    checksOf(known, punch, entry.clockIn),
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
    endAtDeactivation(known, entry),
  );
}

export const clockIn = (known, punch, entry) =>
  entry ? arriveLast(known, punch, entry) : startEntry(known, punch);
