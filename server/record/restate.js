import {addDays, toInstant} from '@punchwell/rules/calendar';
import {
  firstDateReached,
  hoursAfterRules,
} from '@punchwell/rules/hours/changes';
import {DAYS_READ_BEFORE} from '@punchwell/rules/hours/context';
import {HOURS_FIELDS, HOURS_INPUTS} from '@punchwell/rules/overtime';
import {cutsAfterRules} from '@punchwell/rules/punch/cut';
import {flagsAfter} from '@punchwell/rules/settling';
import {auditRows} from './audit.js';
import {redateRequests} from './corrections.js';
import {knockOnIn, readEntriesAround} from './hours.js';
import {leaveFlagAfter} from './leave.js';

// To restate a person's hours is to work them out afresh after a rule has been backdated.

const columns = [
  ...HOURS_INPUTS,
  ...HOURS_FIELDS,
  ...['id', 'userId', 'version', 'flags', 'openFlags'],
];

/** A person's entries from a date, or all of them for null, and the earlier ones that they depend on. */
async function entriesFrom(db, org, user, from) {
  const userId = user.id;
  if (!from) return db.list('entries', {userId}, {columns});
  const dates = {from: addDays(from, -1), to: from};
  const since = addDays(dates.from, -DAYS_READ_BEFORE);
  const entries = await db.list(
    'entries',
    [
      {userId, clockOut: null},
      {userId, clockOut: {gte: toInstant(since)}},
    ],
    {columns},
  );
  const later = entries.filter(({workDate}) => workDate >= from);
  if (later.length === 0) return later;
  const around = await readEntriesAround(db, org, user, dates, {
    columns,
    atHand: {since, entries},
  });
  return [...around.filter(({workDate}) => workDate < from), ...later];
}

/**
 * The `entries` that rules from a date reach, and two lists of `{before, after}`: the `cuts` that
 * their Switches need, and then the `changes` to their figures.
 */
export async function changesFrom(db, org, user, start) {
  const from = firstDateReached(org, user, start);
  const stored = await entriesFrom(db, org, user, from);
  const cuts = cutsAfterRules(org, user, stored, start);
  const cut = new Map(
    cuts.map(({before, after}) => [
      before,
      {...after, version: before.version + 1},
    ]),
  );
  const entries = stored.map(entry => cut.get(entry) ?? entry);
  return {entries, cuts, changes: hoursAfterRules(org, user, entries, start)};
}

/** One by one, since each part may only grow once the one before has shrunk. */
async function saveCuts(w, cuts, {actorId}) {
  for (const {before, after} of cuts) {
    const {id, clockIn, clockOut, breaks} = after;
    const version = before.version + 1;
    await w.update('entries', id, {clockIn, clockOut, breaks, version});
    const why = {actorId, cause: 'switch'};
    await w.tx.append(
      'auditLog',
      auditRows(w, before, {...after, version}, why),
    );
  }
}

async function saveFigures(w, changes, why) {
  const [figures, audit] = [[], []];
  for (const {before, after} of changes) {
    const next = Object.assign({}, after, {version: before.version + 1});
    const rows = auditRows(w, before, next, why);
    const {id, userId, version} = rows.length > 0 ? next : before;
    figures.push({id, userId, version, ...knockOnIn(after)});
    audit.push(...rows);
  }
  await Promise.all([
    w.updateEach('entries', figures),
    w.tx.append('auditLog', audit),
  ]);
}

/** A new time zone may move an entry onto a day of leave, or off one. */
async function flagLeave(w, changes, actorId) {
  for (const change of changes) {
    if (change.before.workDate === change.after.workDate) continue;
    const flag = await leaveFlagAfter(w, change.before, change.after);
    if (!flag?.raise && !(flag && change.after.flags.includes('on_leave')))
      continue;
    const why = {actorId, cause: 'leave', now: w.now, ...flag};
    const before = await w.tx.get('entries', {id: change.after.id});
    const after = await w.update('entries', before.id, {
      ...flagsAfter(before, before, why),
      version: before.version + 1,
    });
    await w.tx.append('auditLog', auditRows(w, before, after, why));
  }
}

/** Restates a person's hours from a date, with audit rows. Answers with the number of entries read. */
export async function restate(w, user, {from, actorId, reason}) {
  const {entries, cuts, changes} = await changesFrom(
    w.tx,
    await w.org(),
    user,
    from,
  );
  await saveCuts(w, cuts, {actorId});
  await saveFigures(w, changes, {
    actorId,
    reason: reason || null,
    cause: 'rules',
  });
  await redateRequests(w, changes);
  await flagLeave(w, changes, actorId);
  return entries.length;
}

/** Carries out a person's waiting restatement, if they have one. */
export async function restatePerson(w, userId) {
  const [waiting] = await w.tx.remove('restatements', {userId});
  if (!waiting) return 0;
  return restate(w, await w.tx.get('users', {id: userId}), waiting);
}
