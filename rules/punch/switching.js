import {SHIFT_FLAGS} from '../flags.js';
import {distanceM} from '../geofence.js';
import {policyOn, workDateOf} from '../payRules.js';
import {
  clampTime,
  earlier,
  endBreaks,
  lastPunchAt,
  queuedFlags,
} from '../punches.js';
import {Refusal} from '../refusal.js';
import {partAfter, shiftStart} from '../switches.js';
import {stateOf} from '../workedTime.js';
import {chosenJob} from './chosenJob.js';
import {awaitsClockOut} from './closedEntry.js';
import {cutOf} from './cut.js';
import {
  CUT_SHORT,
  NOT_APPLIED,
  combine,
  newEntry,
  pendingFor,
  withStanding,
} from './effects.js';
import {BACK_TO_REVIEW} from './openEntry.js';
import {NO_PLACE_OUT, clockInPosition} from './positions.js';
import {endAtDeactivation} from './starting.js';

/** The flags that doubt an entry's clock-out, and so go where it goes. */
const END_FLAGS = ['no_position', 'account_ended'];

function jobEffect(known, punch, {jobId, openFlags}) {
  const isNew = punch.jobId && punch.jobId !== jobId;
  return combine(
    // An entry whose clock-in was lost has yet to be given its job.
    jobId !== undefined && {changes: {jobId}},
    isNew
      ? chosenJob(known, punch)
      : {raise: openFlags.filter(flag => flag === 'job_unassigned')},
  );
}

/** Ends `entry` at or just before `at`, and gives the rest of it to a new part. */
function divide({org, person, now}, punch, entry, at) {
  const firstClockIn = shiftStart(entry);
  const policy = policyOn(org, person, workDateOf(org, firstClockIn));
  const {at: cut, kept, moved} = cutOf(entry, at, policy);
  const rest = {clockOut: entry.clockOut, breaks: moved};
  const doubts = entry.openFlags.filter(flag => SHIFT_FLAGS.includes(flag));
  return {
    ended: {changes: {state: 'closed', clockOut: cut, breaks: kept}},
    changes: {
      ...newEntry(person, punch.clientId, cut),
      ...rest,
      state: stateOf(rest),
      firstClockIn,
      faceResult: entry.faceResult ?? null,
    },
    raise: [...doubts, ...queuedFlags(punch, at, now)],
    // Each part of a provisional shift waits for an approval of its own.
    proposal: doubts.includes('provisional') ? {clockIn: cut} : null,
    recordedAt: cut,
  };
}

const alsoEnded = ({ended}, ...effects) => ({
  ended: combine(ended, ...effects),
});

function switchRunning(known, punch, entry) {
  // One that waited for a manager's approval may have been followed by breaks.
  const at = punch.approved ? punch.at : clampTime(entry, punch.at, known.now);
  const effect = divide(known, punch, entry, at);
  return combine(
    effect,
    entry.standing === 'void' && {
      raise: BACK_TO_REVIEW.raise,
      ...alsoEnded(effect, BACK_TO_REVIEW),
    },
    endAtDeactivation(known, effect.changes),
  );
}

/** The punches that followed it got here first, and made the entry `begun`. */
function arriveLast(known, punch, entry, begun) {
  const at = clampTime(entry, earlier(punch.at, begun.clockIn), known.now);
  const effect = divide(known, punch, entry, at);
  const {clockOut, state, breaks} = begun;
  const moved = endBreaks(effect.changes.breaks, begun.clockIn);
  return combine(effect, {
    changes: {clockOut, state, breaks: [...moved, ...breaks]},
    raise: ['out_of_order'],
    lower: effect.raise.includes('no_clock_in') ? [] : ['no_clock_in'],
  });
}

/** It arrived after its shift had ended, so the new part takes that end. */
function switchEnded(known, punch, entry, siteId) {
  const effect = divide(known, punch, entry, earlier(punch.at, known.now));
  const {
    outLat,
    outLng,
    outOnSite,
    lateClockOut,
    overrunsAt,
    editedBy,
    editedAt,
  } = entry;
  const site = known.sites.find(({id}) => id === siteId);
  const outDistanceM =
    site && outLat != null
      ? Math.round(distanceM({lat: outLat, lng: outLng}, site))
      : null;
  const log = known.log.filter(({entryId}) => entryId === entry.id);
  return combine(
    effect,
    alsoEnded(effect, {
      changes: {...NO_PLACE_OUT, lateClockOut: null},
      lower: END_FLAGS,
    }),
    {
      changes: {
        outLat,
        outLng,
        outOnSite,
        outDistanceM,
        lateClockOut,
        overrunsAt,
        editedBy,
        editedAt,
      },
      raise: entry.openFlags.filter(flag => END_FLAGS.includes(flag)),
    },
    awaitsClockOut(entry, log)
      ? {outcome: CUT_SHORT}
      : {raise: ['out_of_order']},
  );
}

/** The effect, or null if the entry can't be divided, such as while a request for its times is pending. */
function divided(known, punch, entry, {begun, siteId}) {
  if (begun) {
    const fits =
      !entry.clockOut &&
      entry.standing !== 'void' &&
      begun.standing === 'held' &&
      !begun.editedBy &&
      lastPunchAt(entry) < begun.clockIn;
    return fits ? arriveLast(known, punch, entry, begun) : null;
  }
  if (!entry.clockOut) return switchRunning(known, punch, entry);
  const at = earlier(punch.at, known.now);
  const fits =
    entry.clockIn <= at &&
    at < entry.clockOut &&
    entry.standing !== 'void' &&
    !pendingFor(known, entry) &&
    !partAfter(entry, known.entries);
  return fits ? switchEnded(known, punch, entry, siteId) : null;
}

/**
 * A Switch of job or site. Its effect is that on the new part, with `ended` for `entry`.
 * `isBehind` says that its phone named an earlier part, unaware of another Switch.
 */
export function switchPart(known, punch, entry, isBehind) {
  if (punch.clientId === entry.clientId) throw new Refusal('client_id_used');
  const target = combine(
    jobEffect(known, punch, entry),
    clockInPosition(known, {...punch, siteId: punch.siteId ?? entry.siteId}),
  );
  const {jobId, siteId} = target.changes;
  const unchanged = {
    entry,
    outcome: NOT_APPLIED,
    recordedAt: earlier(punch.at, known.now),
  };
  const other = partAfter(entry, known.entries) ?? (isBehind && entry);
  if (other && other.jobId === jobId && other.siteId === siteId)
    return unchanged;

  const begun = known.entries.find(({clientId}) => clientId === punch.clientId);
  const effect = divided(known, punch, entry, {begun, siteId});
  if (!effect)
    return {...unchanged, entry: begun ?? entry, raise: ['out_of_order']};

  const ended = withStanding(known, entry, {entry}, effect.ended);
  const entries = known.entries.map(each =>
    each === entry ? {...entry, ...ended.changes} : each,
  );
  return withStanding({entries}, begun ?? effect.changes, effect, target, {
    entry: begun ?? null,
    ended,
  });
}
