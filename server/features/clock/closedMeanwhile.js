import {proposedTimes} from '@punchwell/rules/corrections';
import {withBreakEnded} from '@punchwell/rules/entryChecks';
import {
  BREAK_END,
  BREAK_START,
  CLOCK_IN,
  CLOCK_OUT,
  earlier,
  hasTime,
  later,
  queuedFlags,
  retell,
} from '@punchwell/rules/punches';
import {
  pendingCorrection,
  proposeCorrection,
} from '../../record/corrections.js';
import {fitsNow} from './held.js';
import {
  CUT_SHORT,
  NOT_APPLIED,
  PROPOSED,
  outcomeFor,
  savePunched,
} from './punchLog.js';

/** Whether the entry's end only stands in for a clock-out that its phone is about to deliver. */
const awaitsItsPunches = (entry, logged) =>
  !entry.editedBy &&
  logged.some(
    ({kind, outcome}) => kind === CLOCK_IN && outcome === CUT_SHORT,
  ) &&
  !logged.some(({kind}) => kind === CLOCK_OUT);

/** The time that a punch takes: never in the future nor, for a clock-out, before one of `times`. */
function timeOf({w, tap, kind}, times) {
  const at = earlier(tap.at, w.now);
  return kind === CLOCK_OUT ? times.reduce(later, at) : at;
}

const timesOf = punches => punches.map(({recordedAt}) => recordedAt);

async function fillIn(punch, entry, logged) {
  const {w, tap, kind} = punch;
  const at = earlier(timeOf(punch, timesOf(logged)), entry.clockOut);
  const changes = retell(entry, [{kind, at}]);
  const flags = {raise: queuedFlags(tap, at, w.now)};
  if (!hasTime(changes, at)) flags.raise.push('out_of_order');
  if (kind === CLOCK_OUT) flags.lower = ['account_ended'];
  if (kind === CLOCK_OUT && (await fitsNow(w, {...entry, ...changes}))) {
    changes.standing = 'counted';
    flags.lower.push('overlap');
  }
  const saved = await savePunched(punch, entry, changes, flags);
  const outcome = hasTime(saved, at) ? outcomeFor(saved) : NOT_APPLIED;
  return {entry: saved, outcome, recordedAt: at};
}

/** The latest punch, after those of the `proposed` ones that it can't be told without. */
function withLeadUp(latest, proposed, {clockOut}) {
  const before = proposed.map(({kind, recordedAt}) => ({kind, at: recordedAt}));
  const last = before.at(-1);
  const isPair = last?.kind === BREAK_START && latest.kind === BREAK_END;
  const told = isPair ? [last, latest] : [latest];
  // Without its own end, a break that ends where the times do would seem to run on.
  const ended = before.find(
    ({kind, at}) => kind === BREAK_END && at === clockOut && at <= told[0].at,
  );
  return ended ? [ended, ...told] : told;
}

/** Builds on the pending request, so what the person or another phone asked for stays in it. */
async function propose(punch, entry, logged) {
  const {w, tap, kind} = punch;
  const pending = await pendingCorrection(w.tx, entry.id);
  const asked = withBreakEnded(proposedTimes(entry, pending));
  const proposed = logged.filter(
    each => each.outcome === PROPOSED && each.kind !== CLOCK_IN,
  );
  const waiting = timesOf(
    proposed.filter(each => pending && each.arrivedAt >= pending.createdAt),
  );
  const at = timeOf(punch, [asked.clockIn, ...waiting]);
  const times = retell(asked, withLeadUp({kind, at}, proposed, asked));
  const request = await proposeCorrection(w, entry, times);

  const showsAll = [...waiting, at].every(time => hasTime(times, time));
  const raise = [
    ...(request || at !== tap.at ? queuedFlags(tap, at, w.now) : []),
    ...(showsAll ? [] : ['out_of_order']),
  ];
  const saved = await savePunched(punch, entry, {}, {raise});
  return {entry: saved, outcome: PROPOSED, recordedAt: at};
}

/** Takes a queued punch for a closed entry, by merging it into the entry's correction request. */
export async function punchClosedEntry(punch, entry) {
  const {w, tap} = punch;
  const logged = await w.tx.list(
    'punches',
    {entryId: entry.id},
    {orderBy: ['revision']},
  );
  const isAwaited =
    awaitsItsPunches(entry, logged) && earlier(tap.at, w.now) <= entry.clockOut;
  return (isAwaited ? fillIn : propose)(punch, entry, logged);
}
