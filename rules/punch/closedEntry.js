import {msBetween} from '../calendar.js';
import {proposedTimes, requestAfter} from '../corrections.js';
import {withBreakEnded} from '../entryChecks.js';
import {seemsForgotten} from '../flags.js';
import {OVERRUN_MS} from '../overrun.js';
import {
  BREAK_END,
  BREAK_START,
  CLOCK_OUT,
  earlier,
  later,
  queuedFlags,
} from '../punches.js';
import {
  CUT_SHORT,
  NOT_APPLIED,
  PROPOSED,
  combine,
  pendingFor,
  withStanding,
} from './effects.js';
import {hasTime, replay} from './replay.js';

// Queued punches can arrive for an entry that a manager, another phone or a deactivation has closed.

/** Whether the entry was ended at a deactivation only until its own clock-out should arrive. */
export const awaitsClockOut = (entry, log) =>
  !entry.editedBy &&
  log.some(({outcome}) => outcome === CUT_SHORT) &&
  !log.some(({kind}) => kind === CLOCK_OUT);

/** The time that a punch takes: never in the future nor, for a clock-out, before one of `times`. */
function timeOf(punch, times, now) {
  const at = earlier(punch.at, now);
  return punch.kind === CLOCK_OUT ? times.reduce(later, at) : at;
}

const timesOf = log => log.map(({recordedAt}) => recordedAt);

function applyBeforeDeactivation(known, punch, entry, log) {
  const {kind} = punch;
  const at = earlier(timeOf(punch, timesOf(log), known.now), entry.clockOut);
  const changes = replay(entry, [{kind, at}]);
  return withStanding(
    known,
    entry,
    {changes, raise: queuedFlags(punch, at, known.now), recordedAt: at},
    kind === CLOCK_OUT && {lower: ['account_ended']},
    !hasTime(changes, at) && {raise: ['out_of_order'], outcome: NOT_APPLIED},
  );
}

/**
 * The punches to replay over the `asked` times: the newest, after two kinds of earlier one. A
 * break's end needs its start. And `replay` takes a break that ends exactly at the clock-out for
 * one that is still running, so if the person really ended it then, that punch goes first.
 */
function punchesToReplay(newest, proposed, asked) {
  const before = proposed.map(({kind, recordedAt}) => ({kind, at: recordedAt}));
  const last = before.at(-1);
  const isPair = last?.kind === BREAK_START && newest.kind === BREAK_END;
  const punches = isPair ? [last, newest] : [newest];
  const realEnd = before.find(
    ({kind, at}) =>
      kind === BREAK_END && at === asked.clockOut && at <= punches[0].at,
  );
  return realEnd ? [realEnd, ...punches] : punches;
}

/** Builds on the pending request, so what the person or another phone asked for stays in it. */
function addToRequest(known, punch, entry, log) {
  const {now} = known;
  const pending = pendingFor(known, entry);
  const asked = withBreakEnded(proposedTimes(entry, pending));
  const proposed = log.filter(
    ({kind, outcome}) =>
      outcome === PROPOSED &&
      [BREAK_START, BREAK_END, CLOCK_OUT].includes(kind),
  );
  const undecided = timesOf(
    proposed.filter(each => pending && each.arrivedAt >= pending.createdAt),
  );
  const at = timeOf(punch, [asked.clockIn, ...undecided], now);
  const newest = {kind: punch.kind, at};
  const proposal = replay(asked, punchesToReplay(newest, proposed, asked));

  const isMoot = !requestAfter(entry, pending, proposal) && at === punch.at;
  const showsAll = [...undecided, at].every(time => hasTime(proposal, time));
  return combine(
    {proposal, outcome: PROPOSED, recordedAt: at},
    !isMoot && {raise: queuedFlags(punch, at, now)},
    !showsAll && {raise: ['out_of_order']},
  );
}

/**
 * Whether a punch was probably tapped only because a phone, unaware that the entry had been
 * closed, still showed it running.
 */
function isAfterthought(entry, {kind, at}, log) {
  const {clockOut, editedBy, editedAt} = entry;
  if (at > clockOut && seemsForgotten({...entry, clockOut: at})) return true;
  // A break that was taken after that end shows that the person worked on.
  const workedOn = log.some(
    each => each.outcome === PROPOSED && each.recordedAt > clockOut,
  );
  const followsFix = Boolean(editedBy) && at > (editedAt ?? clockOut);
  return (
    kind === CLOCK_OUT &&
    followsFix &&
    !workedOn &&
    msBetween(clockOut, at) > OVERRUN_MS
  );
}

export function punchClosedEntry(known, punch, entry) {
  const {kind} = punch;
  const at = earlier(punch.at, known.now);
  const log = known.log.filter(({entryId}) => entryId === entry.id);
  if (isAfterthought(entry, {kind, at}, log)) {
    // The entry stands. Its owner's Home asks whether to request the clock-out's time.
    const changes = kind === CLOCK_OUT ? {lateClockOut: at} : {};
    return {changes, outcome: NOT_APPLIED, recordedAt: at};
  }
  return !punch.unproved && at <= entry.clockOut && awaitsClockOut(entry, log)
    ? applyBeforeDeactivation(known, punch, entry, log)
    : addToRequest(known, punch, entry, log);
}
