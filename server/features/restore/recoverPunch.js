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

/** Which of these punches of the person's the database doesn't have. */
export async function missingPunches(ctx, person, clientIds) {
  const found = await ctx.store.list(
    'punches',
    {userId: person.id, clientId: clientIds},
    {columns: ['clientId']},
  );
  const known = new Set(found.map(({clientId}) => clientId));
  return {
    missing: clientIds.filter(clientId => !known.has(clientId)),
    holder: holderOf(ctx, person),
  };
}

/** A receipt is its puncher's or, if the restore lost that account, the same address's new one's. */
async function checkHolder(ctx, w, person, {holder, punch: {userId}}) {
  if (person.erasedAt) throw new Refusal('account_deleted');
  if (userId === person.id) return;
  const isHeir =
    holder === holderOf(ctx, person) &&
    !(await w.tx.get('users', {id: userId}));
  if (!isHeir) throw new Refusal('not_found');
}

/** A site that was added after the backup is gone too. */
const withKnownSite = async (w, row) =>
  row.siteId && !(await w.tx.get('sites', {id: row.siteId}))
    ? {...row, siteId: null}
    : row;

async function recoverRequest(w, entry, request) {
  const {id, orgId, revision, ...fields} = {
    ...(await withKnownSite(w, request)),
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

const logAgain = (w, {id: entryId, userId}, punch) =>
  w.insertMany('punches', [
    {
      ...punch,
      ...(punch.sentBy === punch.userId && {sentBy: userId}),
      userId,
      entryId,
    },
  ]);

/** A manager has dealt with the entry since the restore, so the punch asks as any late one does. */
async function takeAsLate(w, person, stored, logged) {
  const {kind, clientId, recordedAt: at} = logged;
  if (!FOLLOWING.includes(kind)) {
    if (at < stored.clockIn) await proposeCorrection(w, stored, {clockIn: at});
    return logAgain(w, stored, logged);
  }
  const sending = {queued: true, sentAt: w.now};
  const punch = {kind, clientId, entryName: stored.id, at, ...sending};
  return savePunch(w, {person, punch, sentBy: person.id, arrivedAt: w.now}, {});
}

async function recoverLost(w, person, receipt) {
  const {punch, asOf} = receipt;
  const entry = await withKnownSite(w, receipt.entry);
  // A punch made since the restore may have begun the entry again, under the name that it gave.
  const stored = await w.tx.get('entries', [
    {userId: person.id, id: entry.id},
    {userId: person.id, clientId: [entry.clientId, entry.id].filter(Boolean)},
  ]);
  const since = stored
    ? await w.tx.list('auditLog', {entryId: stored.id, at: {gt: asOf}})
    : [];
  const causedBy = causes => since.find(({cause}) => causes.includes(cause));

  // Another phone has brought a later receipt, whose entry already shows this punch.
  if (causedBy(['restore'])) return logAgain(w, stored, punch);
  if (causedBy(DECISIONS)) return takeAsLate(w, person, stored, punch);

  const endedAt = causedBy(['deactivation'])?.at ?? person.deactivatedAt;
  const saved = await recoverEntry(w, person, stored, {entry, asOf}, endedAt);
  for (const request of receipt.requests)
    await recoverRequest(w, saved, request);
  return logAgain(w, saved, punch);
}

/** Puts back the punch on a receipt, unless the database has it. */
export async function recoverPunch(ctx, caller, sealed) {
  const receipt = openReceipt(ctx, sealed);
  const {clientId, arrivedAt} = receipt.punch;
  await ctx.write(caller.orgId, async w => {
    const person = await w.tx.get('users', {id: caller.id});
    await checkHolder(ctx, w, person, receipt);
    if (await w.tx.get('punches', {userId: person.id, clientId})) return;
    await noteLostMoment(w, arrivedAt);
    await recoverLost(w, person, receipt);
  });
}
