import {randomUUID} from 'node:crypto';
import {isDeepStrictEqual} from 'node:util';
import {auditChanges} from '@punchwell/rules/audit';
import {
  orderProblem,
  plainBreaks,
  refuseProblem,
  withBreakEnded,
} from '@punchwell/rules/entryChecks';
import {withTimeFlags} from '@punchwell/rules/flags';
import {figuresOf} from '@punchwell/rules/overtime';
import {combine} from '@punchwell/rules/punch/effects';
import {NO_PLACE_OUT} from '@punchwell/rules/punch/positions';
import {DECISIONS, EDITS, flagsAfter} from '@punchwell/rules/settling';
import {isOnTheClock} from '@punchwell/rules/standing';
import {stateOf} from '@punchwell/rules/workedTime';
import {attendanceAfterEntry} from './attendance.js';
import {auditRows} from './audit.js';
import {redateRequests} from './corrections.js';
import {jobOfNewEntry} from './entryJobs.js';
import {expectedEndAfter} from './expectedEnd.js';
import {hoursOfSave, knockOnIn} from './hours.js';
import {leaveFlagAfter} from './leave.js';
import {dropPosition} from './livePosition.js';
import {flagsAfterOwnEdit} from './ownEdits.js';
import {followProvisional} from './provisional.js';
import {restateWaiting} from './restate.js';
import {cutAgain, effectOnNextPart} from './switches.js';

/** An entry before its first punch. */
export const blankEntry = () => ({
  id: randomUUID(),
  userId: null,
  siteId: null,
  clientId: null,
  source: null,
  jobId: null,
  continuesId: null,
  firstClockIn: null,
  clockIn: null,
  clockOut: null,
  scheduledEnd: null,
  overrunsAt: null,
  lateClockOut: null,
  breaks: [],
  state: 'open',
  standing: 'counted',
  flags: [],
  openFlags: [],
  inReview: false,
  inLat: null,
  inLng: null,
  inDistanceM: null,
  inOnSite: null,
  ...NO_PLACE_OUT,
  faceScore: null,
  faceResult: null,
  mealDecision: null,
  workDate: null,
  ...figuresOf(0),
  editedBy: null,
  editedAt: null,
  acceptedAt: null,
  version: 0,
});

function withChanges(before, changes) {
  const entry = withBreakEnded({...before, ...changes});
  refuseProblem(orderProblem(entry));
  const ids = new Map(before.breaks.map(({start, id}) => [start, id]));
  const breaks = plainBreaks(entry.breaks).map(rest => {
    const id = ids.get(rest.start) ?? randomUUID();
    ids.delete(rest.start);
    return {id, entryId: entry.id, ...rest};
  });
  return {
    ...entry,
    // A reopened entry's next clock-out has a position of its own.
    ...(!entry.clockOut && NO_PLACE_OUT),
    breaks,
    state: stateOf(entry),
  };
}

/**
 * `stored`, once a backdated rule that is still on its way to this person has reached them. The
 * hours that it moves are then put down to the rule, and not to this save.
 */
async function afterRestating(w, stored, {userId}) {
  if (!(await w.org()).restating) return stored;
  await restateWaiting(w, stored?.userId ?? userId);
  return stored && w.tx.get('entries', {id: stored.id});
}

/**
 * All entries are saved through this. Checks its times, derives its state and flags, recomputes
 * every week that it touches, audits the change, and answers with the saved row.
 *
 * `stored` is the row as read in this write, or null for a new entry. `raise` lists flags to
 * put up for review, and `lower` those that have turned out untrue. `cause` is `punch`, `edit`,
 * `correction`, `accept`, `meal`, `withdrawal`, `leave`, `switch`, `deactivation` or `deletion`. `user`, the
 * entry's owner as read in this write, saves a query. `staysOnClock` says that a Switch ends it.
 */
export async function saveEntry(w, stored, changes, options) {
  const {actorId, cause = 'punch', reason} = options;
  stored = await afterRestating(w, stored, changes);
  // A manager also sees the flags that an entry has earned by staying open.
  const isSeen = stored && DECISIONS.includes(cause);
  const before = isSeen
    ? withTimeFlags(stored, w.now)
    : (stored ?? blankEntry());
  const asked = withChanges(before, changes);
  const cut = await cutAgain(w, before, asked, cause);
  const entry = {...asked, ...cut?.changes};
  if (!stored && changes.jobId === undefined) {
    entry.jobId = await jobOfNewEntry(w, entry, options.user);
  }
  const [{figures, knockOn}, expectedEnd] = await Promise.all([
    hoursOfSave(w, stored, entry, options.user),
    expectedEndAfter(w, before, entry),
  ]);
  Object.assign(entry, figures, expectedEnd);

  const {raise, lower} = combine(
    options,
    await leaveFlagAfter(w, before, entry),
  );
  // Nobody chose the end that a new cut gives, so it settles no flag.
  const decided = {...entry, clockOut: asked.clockOut};
  Object.assign(
    entry,
    flagsAfter(before, decided, {raise, lower, cause, now: w.now}),
  );
  // A cut that leaves this entry as it was still moves the next.
  if (!cut && isDeepStrictEqual(entry, {...before})) return stored;
  if (EDITS.includes(cause)) {
    entry.editedBy = actorId;
    if (actorId === entry.userId)
      Object.assign(entry, await flagsAfterOwnEdit(w, entry));
  }
  // Only a change that the person didn't ask for, since their Home tells them of it.
  if (stored && cause === 'edit') entry.editedAt = w.now;
  if (cause === 'accept') entry.acceptedAt = w.now;
  // A position that arrives after its clock-out mustn't make a manager's open form stale.
  if (auditChanges(before, entry, cause).length > 0) entry.version += 1;

  for (const change of knockOn) {
    await w.update('entries', change.after.id, knockOnIn(change.after));
  }

  const {id, orgId, revision, ...columns} = entry;
  const saved = stored
    ? await w.update('entries', id, columns)
    : await w.insert('entries', entry);
  const audit = auditRows(w, before, saved, {actorId, cause, reason});
  const leavesClock =
    isOnTheClock(stored) && !isOnTheClock(saved) && !options.staysOnClock;
  await Promise.all([
    w.tx.append('auditLog', audit),
    attendanceAfterEntry(w, stored, saved),
    leavesClock && dropPosition(w, saved.userId),
  ]);
  if (stored) await redateRequests(w, [{before, after: saved}, ...knockOn]);
  await followProvisional(w, before, saved, {actorId, cause, reason});
  const next = await effectOnNextPart(w, before, saved, {cause, cut});
  if (next) {
    const {raise, lower} = next;
    await saveEntry(w, next.entry, next.changes, {
      actorId,
      cause: 'switch',
      raise,
      lower,
    });
  }
  return saved;
}
