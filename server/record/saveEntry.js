import {randomUUID} from 'node:crypto';
import {isDeepStrictEqual} from 'node:util';
import {auditChanges} from '@punchwell/rules/audit';
import {
  orderProblem,
  overlaps,
  plainBreaks,
  refuseProblem,
  withBreakEnded,
} from '@punchwell/rules/entryChecks';
import {withTimeFlags} from '@punchwell/rules/flags';
import {byClockIn} from '@punchwell/rules/overtime';
import {overtimeSpan, workDateOf} from '@punchwell/rules/payRules';
import {DECISIONS, EDITS, flagsAfter} from '@punchwell/rules/settling';
import {stateOf} from '@punchwell/rules/workedTime';
import {auditRows} from './audit.js';
import {redateRequests} from './corrections.js';
import {overlapRefusal, overlapping, within} from './entries.js';
import {expectedEndAfter} from './expectedEnd.js';
import {hoursIn, recomputed} from './hours.js';
import {dropPosition} from './livePosition.js';
import {flagsAfterOwnEdit} from './ownEdits.js';
import {entryPayChanges} from './payChanges.js';
import {followProvisional} from './provisional.js';
import {restatePerson} from './restate.js';

const isOnTheClock = entry => entry?.standing === 'counted' && !entry.clockOut;

const NO_PLACE_OUT = {
  outLat: null,
  outLng: null,
  outDistanceM: null,
  outOnSite: null,
};

/** An entry before its first punch. */
export const blankEntry = () => ({
  id: randomUUID(),
  userId: null,
  siteId: null,
  clientId: null,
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
  workDate: null,
  workedMin: 0,
  overtimeMin: 0,
  dailyOvertimeMin: 0,
  editedBy: null,
  editedAt: null,
  acceptedAt: null,
  version: 0,
});

function withChanges(org, before, changes) {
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
    workDate: workDateOf(org, entry.clockIn),
  };
}

/**
 * The person's other counted entries in the weeks that the entry leaves and joins.
 * Refuses if the entry would overlap one, in those weeks or any other.
 */
async function neighboursOf(w, org, before, entry) {
  const isCounted = entry.standing === 'counted';
  const dates = new Set([before.workDate ?? entry.workDate, entry.workDate]);
  const found = await w.tx.list('entries', [
    ...[...dates].map(date => ({
      userId: entry.userId,
      standing: 'counted',
      workDate: within(overtimeSpan(org, date)),
    })),
    ...(isCounted ? overlapping(entry) : []),
  ]);
  const others = found.filter(({id}) => id !== entry.id).sort(byClockIn);
  const inTheWay = isCounted && others.find(other => overlaps(other, entry));
  if (inTheWay) throw overlapRefusal(org, inTheWay);
  return others;
}

/** The `{raise, lower}` of a save, with `on_sick_day` looked up afresh if the entry is new to its date. */
async function flagChanges(w, before, entry, {raise = [], lower = []}) {
  const {userId, workDate: date, standing} = entry;
  const wasThere = before.workDate === date && before.standing === standing;
  if (standing !== 'counted' || wasThere) return {raise, lower};
  return (await w.tx.count('sickDays', {userId, date, status: 'approved'})) > 0
    ? {raise: [...raise, 'on_sick_day'], lower}
    : {raise, lower: [...lower, 'on_sick_day']};
}

/**
 * `stored`, once a backdated rule that is still on its way to this person has reached them. The
 * hours that it moves are then put down to the rule, and not to this save.
 */
async function afterRestating(w, stored, {userId}) {
  if (!(await w.org()).restating) return stored;
  await restatePerson(w, stored?.userId ?? userId);
  return stored && w.tx.get('entries', {id: stored.id});
}

/**
 * All entries are saved through this. Checks its times, derives its state and flags, recomputes
 * every week that it touches, audits the change, and answers with the saved row.
 *
 * `stored` is the row as read in this write, or null for a new entry. `raise` lists flags to
 * put up for review, and `lower` those that have turned out untrue. `cause` is `punch`, `edit`,
 * `correction`, `accept`, `withdrawal`, `sick_day`, `deactivation` or `deletion`. `user`, the
 * entry's owner as read in this write, saves a query.
 */
export async function saveEntry(w, stored, changes, options) {
  const {actorId, cause = 'punch', reason} = options;
  const org = await w.org();
  stored = await afterRestating(w, stored, changes);
  // A manager also sees the flags that an entry has earned by staying open.
  const isSeen = stored && DECISIONS.includes(cause);
  const before = isSeen
    ? withTimeFlags(stored, w.now)
    : (stored ?? blankEntry());
  const entry = withChanges(org, before, changes);
  const others = await neighboursOf(w, org, before, entry);
  Object.assign(entry, await expectedEndAfter(w, before, entry));

  const flags = await flagChanges(w, before, entry, options);
  Object.assign(
    entry,
    flagsAfter(before, entry, {...flags, cause, now: w.now}),
  );
  if (isDeepStrictEqual(entry, {...before})) return stored;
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

  const user = options.user ?? (await w.tx.get('users', {id: entry.userId}));
  const payChanges = [];
  for (const change of recomputed(org, user, [...others, entry])) {
    const hours = hoursIn(change.after);
    if (change.before === entry) {
      Object.assign(entry, hours);
    } else {
      const other = await w.update('entries', change.before.id, hours);
      payChanges.push(...entryPayChanges(w, change.before, other));
    }
  }

  const {id, orgId, revision, ...columns} = entry;
  const saved = stored
    ? await w.update('entries', id, columns)
    : await w.insert('entries', entry);
  payChanges.push(...entryPayChanges(w, before, saved));
  const audit = auditRows(w, before, saved, {actorId, cause, reason});
  await w.tx.append('auditLog', audit);
  await w.insertMany('payChanges', payChanges);
  if (stored) await redateRequests(w, [{before, after: saved}]);
  await followProvisional(w, before, saved, {actorId, cause, reason});
  if (isOnTheClock(stored) && !isOnTheClock(saved)) {
    await dropPosition(w, saved.userId);
  }
  return saved;
}
