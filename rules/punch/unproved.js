import {proposedTimes} from '../corrections.js';
import {seemsForgotten} from '../flags.js';
import {LIMITS} from '../limits.js';
import {
  BREAK_START,
  CLOCK_OUT,
  SWITCH,
  clampTime,
  earlier,
  endBreaks,
  punchChanges,
  wrongState,
} from '../punches.js';
import {wholeSecond} from '../wholeSeconds.js';
import {stateOf} from '../workedTime.js';
import {chosenJob} from './chosenJob.js';
import {NOT_APPLIED, PROPOSED, combine, pendingFor} from './effects.js';
import {punchOpenEntry} from './openEntry.js';
import {clockInPosition} from './positions.js';
import {switchPart} from './switching.js';

// At a kiosk anyone can tap anyone's name. So a break, Switch or clock-out that is `unproved`
// changes no entry: it goes into the entry's request. While that waits, the person's proved punches
// go into both, so that approving it loses none of them.

/** Whether a request holds such punches. */
export const holdsUnproved = request =>
  Boolean(
    request?.unproved &&
    (request.proposedOut || request.proposedBreaks || request.proposedSwitches),
  );

/** A running entry as it would be with the breaks that its request asks for. */
export function withAskedBreaks(entry, request) {
  const {breaks} = proposedTimes(entry, request);
  return {...entry, breaks, state: stateOf({breaks})};
}

/**
 * Whether a clock-out that was asked for still stands after another punch. A later one shows that
 * the person hadn't left, unless it comes so late that they must have been away.
 */
const endStands = (entry, askedEnd, kind, at) =>
  Boolean(askedEnd) &&
  (at < askedEnd
    ? kind !== CLOCK_OUT
    : seemsForgotten({...entry, clockOut: at}, at));

/** The `{clockOut, breaks}` to ask for once this punch is added to a request. */
function timesAfter(entry, request, {kind, at: tappedAt}, now) {
  const asked = withAskedBreaks(entry, request);
  const askedEnd = request?.proposedOut;
  const at = clampTime(entry, tappedAt, now);
  const clockOut = endStands(entry, askedEnd, kind, at) ? askedEnd : null;
  if (kind === SWITCH || (clockOut && clockOut <= at)) {
    return {clockOut, breaks: asked.breaks};
  }
  // A break's start replaces one that was asked for and never ended.
  const breaks = asked.breaks.filter(({end}) => end || kind !== BREAK_START);
  const before = {...asked, breaks};
  const after = punchChanges(before, kind, clampTime(before, at, now));
  return {clockOut: after.clockOut ?? clockOut, breaks: after.breaks};
}

/** The effect that adds a Switch to its entry's request. A `proved` one is made whatever the answer. */
export function askForSwitch(known, punch, entry) {
  const {changes} = combine(
    {changes: {jobId: null}},
    chosenJob(known, punch),
    clockInPosition(known, {...punch, siteId: punch.siteId ?? entry.siteId}),
  );
  const at = wholeSecond(earlier(punch.at, known.now));
  const {jobId, siteId} = changes;
  const asked = {at, jobId, siteId, proved: !punch.unproved};
  const before = pendingFor(known, entry)?.proposedSwitches ?? [];
  const switches = [...before, asked]
    .sort((a, b) => a.at.localeCompare(b.at))
    .slice(-LIMITS.breaks.max);
  return {proposal: {switches}, outcome: PROPOSED, recordedAt: at};
}

/** A proved Switch that leaves nothing to ask for is made as usual, and ends the request. */
function switchInstead(known, punch, entry) {
  const effect = switchPart(known, punch, entry);
  const {ended} = effect;
  const proposal = {clockOut: ended?.changes.clockOut};
  return {...effect, ended: ended && {...ended, proposal}};
}

/** A punch for a running entry, where it or an earlier one is unproved. */
export function punchWithRequest(known, punch, entry) {
  const {kind, unproved} = punch;
  const request = pendingFor(known, entry);
  const applies = !unproved && kind !== SWITCH && !wrongState(entry, kind);
  const recordedAt = clampTime(entry, punch.at, known.now);
  if (!applies && wrongState(withAskedBreaks(entry, request), kind)) {
    return {raise: ['out_of_order'], outcome: NOT_APPLIED, recordedAt};
  }
  const times = timesAfter(entry, request, punch, known.now);
  const asksMore =
    times.clockOut || request?.proposedBreaks || request?.proposedSwitches;
  if (kind === SWITCH && !unproved && !asksMore) {
    return switchInstead(known, punch, entry);
  }
  let effect = {outcome: PROPOSED, recordedAt};
  if (applies) effect = punchOpenEntry(known, punch, entry);
  if (kind === SWITCH) effect = askForSwitch(known, punch, entry);
  return {...effect, proposal: {...times, ...effect.proposal}};
}

/** Adds to a clock-out's `effect` a request for the earlier end, `leftAt`, that its person gave. */
export function withRealEnd(effect, {leftAt}) {
  const {entry, changes, proposal} = effect;
  const times = proposal ?? changes;
  if (!(entry?.clockIn < leftAt && leftAt < times.clockOut)) return effect;
  const begun = times.breaks
    .filter(({start}) => start < leftAt)
    .map(rest => (rest.end > leftAt ? {...rest, end: null} : rest));
  const breaks = endBreaks(begun, leftAt);
  return {...effect, proposal: {clockOut: leftAt, breaks}};
}
