import {PROPOSED} from '@punchwell/rules/punch/effects';
import {Refusal} from '@punchwell/rules/refusal';
import {DECISIONS} from '@punchwell/rules/settling';
import {
  insertCorrection,
  pendingCorrection,
  proposeCorrection,
} from '../../record/corrections.js';
import {savePunch} from '../../record/punches.js';
import {holderOf, openReceipt} from '../../record/receipts.js';
import {noteLostMoment} from './lostSpans.js';
import {FOLLOWING, recoverEntry} from './recoverEntry.js';
import {recoverSwitch} from './recoverSwitch.js';

/** Which of these punches of the person's the database doesn't have. */
export async function missingPunches(db, person, clientIds) {
  const found = await db.list(
    'punches',
    {userId: person.id, clientId: clientIds},
    {columns: ['clientId']},
  );
  const known = new Set(found.map(({clientId}) => clientId));
  return clientIds.filter(clientId => !known.has(clientId));
}

/** Refuses someone else's receipt, unless the restore lost that account and the caller has its address. */
async function asHolder(ctx, w, {id}, {holder, entry: {userId}}) {
  const person = await w.tx.get('users', {id});
  if (userId === id || person.erasedAt) return person;
  const isHeir =
    holder === holderOf(ctx, person) &&
    !(await w.tx.get('users', {id: userId}));
  if (!isHeir) throw new Refusal('not_found');
  return person;
}

/** A receipt's person or, if the restore lost them, the one account that has taken their place since. */
async function findHolder(ctx, {tx, orgId}, {holder, entry, asOf}) {
  const own = await tx.get('users', {id: entry.userId, orgId});
  if (own) return own;
  const added = await tx.list('users', {orgId, createdAt: {gte: asOf}});
  const heirs = added.filter(person => holderOf(ctx, person) === holder);
  if (heirs.length !== 1) throw new Refusal('not_found');
  return heirs[0];
}

/** A site or a job that was added after the backup is gone too. */
async function withKnownIds({tx}, row) {
  const known = {...row};
  for (const [column, table] of Object.entries({
    siteId: 'sites',
    jobId: 'jobs',
  })) {
    if (row[column] && !(await tx.get(table, {id: row[column]})))
      known[column] = null;
  }
  return known;
}

async function recoverRequest(w, entry, request) {
  const {id, orgId, revision, ...fields} = {
    ...(await withKnownIds(w, request)),
    userId: entry.userId,
    entryId: entry.id,
    workDate: entry.workDate,
  };
  const pending = await pendingCorrection(w.tx, entry.id);
  if (pending?.id === id) return w.update('corrections', id, fields);
  const isOvertaken =
    (pending && request.status === 'pending') ||
    (await w.tx.get('corrections', {id}));
  return isOvertaken ? null : insertCorrection(w, {id, ...fields});
}

/** The row keeps its revision, and so its place among the entry's punches. */
const logAgain = (w, {id: entryId, userId}, logged) =>
  w.tx.insert('punches', {
    ...logged,
    ...(logged.sentBy === logged.userId && {sentBy: userId}),
    userId,
    entryId,
  });

/** A manager has dealt with the entry since the restore, so the punch becomes a request. */
async function takeAsLate(w, person, stored, logged) {
  const {kind, clientId, queued, source, tappedAt, recordedAt: at} = logged;
  if (!FOLLOWING.includes(kind)) {
    if (at < stored.clockIn) await proposeCorrection(w, stored, {clockIn: at});
    return logAgain(w, stored, logged);
  }
  const unproved = source === 'kiosk' && logged.outcome === PROPOSED;
  const sending = {queued: true, sentAt: w.now, unproved};
  const punch = {kind, clientId, entryName: stored.id, at, ...sending};
  const arrival = {person, punch, sentBy: person.id, arrivedAt: w.now};
  return savePunch(w, arrival, {logAs: {queued, source, at: tappedAt}});
}

async function recoverLost(w, person, receipt, lost) {
  const entry = await withKnownIds(w, receipt.entry);
  // A punch made since the restore may have begun the entry again, under the name that it gave.
  const names = [entry.id, ...receipt.punches.map(({clientId}) => clientId)];
  const stored =
    (await w.tx.get('entries', {
      userId: person.id,
      clientId: [entry.clientId].filter(Boolean),
    })) ??
    (await w.tx.get('entries', [
      {userId: person.id, id: entry.id},
      {userId: person.id, clientId: names},
    ]));
  const since = stored
    ? await w.tx.list('auditLog', {entryId: stored.id, at: {gt: receipt.asOf}})
    : [];
  const causedBy = causes => since.find(({cause}) => causes.includes(cause));
  if (causedBy(DECISIONS)) {
    for (const logged of lost) await takeAsLate(w, person, stored, logged);
    return;
  }

  const endedAt = causedBy(['deactivation'])?.at ?? person.deactivatedAt;
  const saved = await recoverEntry(
    w,
    person,
    stored,
    {
      ...receipt,
      ...(await recoverSwitch(w, person, stored, {...receipt, entry})),
    },
    endedAt,
  );
  for (const asked of receipt.requests) await recoverRequest(w, saved, asked);
  for (const logged of lost) await logAgain(w, saved, logged);
}

/** Puts back those punches on a receipt that the database doesn't have. */
async function recover(ctx, orgId, sealed, findPerson) {
  const receipt = openReceipt(ctx, sealed);
  await ctx.write(orgId, async w => {
    const person = await findPerson(w, receipt);
    if (person.erasedAt) throw new Refusal('account_deleted');
    const clientIds = receipt.punches.map(({clientId}) => clientId);
    const missing = await missingPunches(w.tx, person, clientIds);
    const lost = receipt.punches.filter(({clientId}) =>
      missing.includes(clientId),
    );
    if (lost.length === 0) return;
    await noteLostMoment(w, lost[0].arrivedAt);
    await recoverLost(w, person, receipt, lost);
  });
}

export const recoverPunches = (ctx, caller, sealed) =>
  recover(ctx, caller.orgId, sealed, (w, receipt) =>
    asHolder(ctx, w, caller, receipt),
  );

export const recoverForKiosk = (ctx, {orgId}, sealed) =>
  recover(ctx, orgId, sealed, (w, receipt) => findHolder(ctx, w, receipt));
