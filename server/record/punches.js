import {applyPunch} from '@punchwell/rules/punch/apply';
import {combine} from '@punchwell/rules/punch/effects';
import {
  BREAK_END,
  BREAK_START,
  CLOCK_OUT,
  SWITCH,
  earlier,
  tappedBy,
} from '@punchwell/rules/punches';
import {Refusal} from '@punchwell/rules/refusal';
import {isOnTheClock} from '@punchwell/rules/standing';
import {partsFrom} from '@punchwell/rules/switches';
import {KINDS} from '../http/kinds.js';
import {pendingCorrection, proposeCorrection} from './corrections.js';
import {readJobsAt} from './entryJobs.js';
import {saveEntry} from './saveEntry.js';

// An `arrival` is `{person, punch, sentBy, arrivedAt}`: who punched, as read in this write, their
// punch as `applyPunch` takes it, the id of the caller who sent it, and when the request came in.

/** Someone who was deactivated may still deliver what they tapped before that. */
export function checkMayPunch(person, punch, now) {
  if (person.erasedAt) throw new Refusal('account_deleted');
  const isInTime = punch.queued && tappedBy(person.deactivatedAt, punch, now);
  if (!person.active && !isInTime) throw new Refusal('account_deactivated');
}

/** The person's sites, and others that may no longer be among them. */
export const sitesOf = (w, person, ...moreIds) =>
  w.tx.list('sites', {
    orgId: w.orgId,
    id: [...person.siteIds, ...moreIds].filter(Boolean),
  });

/** The log's row for a punch that has arrived before, or null. */
export async function findRepeat(w, {person, punch: {clientId, kind}}) {
  const logged = await w.tx.get('punches', {userId: person.id, clientId});
  if (logged && logged.kind !== kind) throw new Refusal('client_id_used');
  return logged;
}

/** The person's entry that a punch names, if there is one. */
export async function findEntry({tx}, {id: userId}, {entryName, clientId}) {
  const found = await tx.list('entries', [
    {userId, clientId: entryName},
    {id: [KINDS.id(entryName)].filter(Boolean)},
  ]);
  const own = found.find(entry => entry.userId === userId);
  if (found.length > 0 && !own) throw new Refusal('not_found');
  if (own || entryName === clientId) return own;
  // The punch of that name may have joined an entry that another one began.
  const joined = await tx.get('punches', {userId, clientId: entryName});
  return joined && tx.get('entries', {id: joined.entryId});
}

/** The `entries` around a punch, their pending `requests`, and the `log` of its own shift. */
async function readNearby({tx}, {person, punch, arrivedAt: now}, entry) {
  const userId = person.id;
  const since = [
    punch.at,
    punch.startAt,
    now,
    entry?.clockIn,
    person.deactivatedAt,
  ]
    .filter(Boolean)
    .reduce(earlier);
  const nearby = await tx.list('entries', [
    {userId, clockOut: null},
    {userId, clockOut: {gte: since}},
    ...(punch.kind === SWITCH ? [{userId, clientId: punch.clientId}] : []),
  ]);
  const parts = entry ? partsFrom(entry, nearby) : [];
  const pending = {entryId: nearby.map(({id}) => id), status: 'pending'};
  return {
    entries: nearby,
    requests: nearby.length > 0 ? await tx.list('corrections', pending) : [],
    log: entry
      ? await tx.list(
          'punches',
          {entryId: parts.map(({id}) => id)},
          {orderBy: ['revision']},
        )
      : [],
  };
}

/** Most punches are a break or clock-out of a running, counted entry, which no other entry affects. */
const needsOnly = (entry, {kind, entryName}) =>
  [BREAK_START, BREAK_END, CLOCK_OUT].includes(kind) &&
  [entry.id, entry.clientId].includes(entryName) &&
  entry.standing === 'counted' &&
  !entry.clockOut;

const readAlone = async ({tx}, entry) => ({
  entries: [entry],
  requests: [await pendingCorrection(tx, entry.id)].filter(Boolean),
  log: [],
});

/** A break has no place, except that a kiosk's tablet may have left its site. */
const needsSites = ({kind, source}) =>
  source === 'kiosk' || ![BREAK_START, BREAK_END].includes(kind);

/** What `applyPunch` needs to know. */
async function load(w, arrival) {
  const {person, punch, arrivedAt: now} = arrival;
  const entry = await findEntry(w, person, punch);
  const sitesOfAll = entries =>
    needsSites(punch)
      ? sitesOf(w, person, ...[punch, ...entries].map(({siteId}) => siteId))
      : [];
  const [nearby, firstSites, jobs] = await Promise.all([
    entry && needsOnly(entry, punch)
      ? readAlone(w, entry)
      : readNearby(w, arrival, entry),
    sitesOfAll(entry ? [entry] : []),
    punch.jobId && readJobsAt(w, person.id, punch.at),
  ]);
  const parts = entry ? partsFrom(entry, nearby.entries) : [];
  const sites = parts.length > 1 ? await sitesOfAll(parts) : firstSites;
  return {org: await w.org(), person, now, sites, ...nearby, ...jobs};
}

const logPunch = (w, {person, punch, sentBy, arrivedAt}, entry, effect) =>
  w.insertMany('punches', [
    {
      userId: person.id,
      clientId: punch.clientId,
      entryId: entry.id,
      kind: punch.kind,
      queued: punch.queued,
      source: punch.source ?? 'phone',
      tappedAt: punch.at,
      recordedAt: effect.recordedAt,
      outcome: effect.outcome,
      sentBy,
      arrivedAt,
    },
  ]);

/** Saves the entry that a Switch ends. */
function saveEnded(w, {ended, changes: next}, by) {
  const {entry, changes, raise, lower} = ended;
  const staysOnClock = isOnTheClock(next);
  return saveEntry(w, entry, changes, {...by, raise, lower, staysOnClock});
}

export const effectOfPunch = async (w, arrival) =>
  applyPunch(await load(w, arrival), arrival.punch);

/** Saves what an effect does to its entry, and to any that it ends. `by` is for `saveEntry`. */
export async function saveEffect(w, effect, by) {
  const {changes, raise, lower} = effect;
  const ended = effect.ended && (await saveEnded(w, effect, by));
  return saveEntry(
    w,
    effect.entry,
    {...changes, ...(ended && {continuesId: ended.id})},
    {...by, raise, lower},
  );
}

/**
 * Applies, saves and logs a new punch, and answers with its entry. `verify(effect)` may refuse it,
 * or add the effect of a check that only the server can make. `newRequest` has fields for any
 * request that it opens, and `logAs` any of the punch's that the log should have otherwise.
 */
export async function savePunch(w, arrival, {verify, newRequest, logAs}) {
  const {person, punch, arrivedAt} = arrival;
  const applied = await effectOfPunch(w, arrival);
  const effect = combine(applied, await verify?.(applied));
  const {ended, proposal} = effect;
  const entry = await saveEffect(w, effect, {actorId: person.id, user: person});
  if (ended?.proposal) {
    const last = await w.tx.get('entries', {id: entry.continuesId});
    await proposeCorrection(w, last, ended.proposal);
  }
  if (proposal) {
    const fields = {
      ...newRequest,
      ...(ended && {kind: 'clock_in', source: 'person', siteId: entry.siteId}),
      createdAt: arrivedAt,
    };
    await proposeCorrection(w, entry, proposal, fields);
  }
  await logPunch(w, {...arrival, punch: {...punch, ...logAs}}, entry, effect);
  return entry;
}
