import {addDays, daysBetween, toInstant} from '@punchwell/rules/calendar';
import {
  firstDateReached,
  hoursAfterRules,
} from '@punchwell/rules/hours/changes';
import {DAYS_READ_BEFORE} from '@punchwell/rules/hours/context';
import {HOURS_FIELDS, HOURS_INPUTS} from '@punchwell/rules/overtime';
import {cutsAfterRules} from '@punchwell/rules/punch/cut';
import {earlier} from '@punchwell/rules/punches';
import {flagsAfter} from '@punchwell/rules/settling';
import {groupBy, groupByPerson} from '@punchwell/rules/totals';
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

// Enough to spread the cost of a query, and little enough not to keep a punch waiting.
const PERSON_DAYS_AT_ONCE = 240;
// About this many are read for anyone, however late the rule starts.
const FEWEST_DAYS = 28;

/** How many people to restate together from a date, or from null for always. */
export async function peopleAtOnce(db, orgId, from, now) {
  const first = from
    ? {workDate: from}
    : await db.get('entries', {orgId}, {orderBy: ['workDate']});
  const days = Math.max(FEWEST_DAYS, daysBetween(first?.workDate ?? now, now));
  return Math.ceil(PERSON_DAYS_AT_ONCE / days);
}

/** By person, the `entries` that reach the date `since` or later. With no `start`, all of them. */
async function readEntries(db, org, people, start) {
  const userId = people.map(({id}) => id);
  const read = async where =>
    groupByPerson(await db.list('entries', where, {columns}));
  if (!start) return {entries: await read({userId})};
  const from = people
    .map(user => firstDateReached(org, user, start))
    .reduce(earlier);
  const since = addDays(from, -1 - DAYS_READ_BEFORE);
  const entries = await read([
    {userId, clockOut: null},
    {userId, clockOut: {gte: toInstant(since)}},
  ]);
  return {since, entries};
}

/** A person's entries from a date, or all of them for null, and the earlier ones that they depend on. */
async function entriesFrom(db, org, user, from, atHand) {
  if (!from) return atHand.entries;
  const later = atHand.entries.filter(({workDate}) => workDate >= from);
  if (later.length === 0) return later;
  const dates = {from: addDays(from, -1), to: from};
  const around = await readEntriesAround(db, org, user, dates, {
    columns,
    atHand,
  });
  return [...around.filter(({workDate}) => workDate < from), ...later];
}

/**
 * What rules from a date do to each of `people`: the `user`, and two lists of `{before, after}`:
 * the `cuts` that their Switches need, and then the `changes` to their figures.
 */
export async function changesFrom(db, org, people, start) {
  const {since, entries} = await readEntries(db, org, people, start);
  async function changesOf(user) {
    const from = firstDateReached(org, user, start);
    const atHand = {since, entries: entries.get(user.id) ?? []};
    const stored = await entriesFrom(db, org, user, from, atHand);
    const cuts = cutsAfterRules(org, user, stored, start);
    const cut = new Map(
      cuts.map(({before, after}) => [
        before,
        {...after, version: before.version + 1},
      ]),
    );
    const recut = stored.map(entry => cut.get(entry) ?? entry);
    return {user, cuts, changes: hoursAfterRules(org, user, recut, start)};
  }
  return Promise.all(people.map(changesOf));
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

/** Restates these people's hours from a date, with audit rows. */
export async function restate(w, people, {from, actorId, reason}) {
  const all = await changesFrom(w.tx, await w.org(), people, from);
  const changes = all.flatMap(each => each.changes);
  await saveCuts(
    w,
    all.flatMap(each => each.cuts),
    {actorId},
  );
  await saveFigures(w, changes, {
    actorId,
    reason: reason || null,
    cause: 'rules',
  });
  await redateRequests(w, changes);
  await flagLeave(w, changes, actorId);
}

/** Carries out whatever restatement waits for a person, or for each of a list. */
export async function restateWaiting(w, userId) {
  const waiting = await w.tx.remove('restatements', {userId});
  // All are from one change, though an erasure may have reworded its reason for some.
  for (const alike of groupBy(waiting, ({reason}) => reason).values()) {
    const id = alike.map(row => row.userId);
    await restate(w, await w.tx.list('users', {id}), alike[0]);
  }
}
