import {requestAfter} from '@punchwell/rules/corrections';
import {workDateOf} from '@punchwell/rules/payRules';
import {undecided, withdrawal} from './requests.js';

export const withdraw = (w, {id}) => w.update('corrections', id, withdrawal(w));

/** The entry's one pending request, or null. */
export const pendingCorrection = (tx, entryId) =>
  tx.get('corrections', {entryId, status: 'pending'});

/** Stores a new pending request. */
export const insertCorrection = (w, fields) =>
  w.insert('corrections', {
    entryId: null,
    siteId: null,
    clientId: null,
    refusal: null,
    tries: null,
    note: '',
    proposedIn: null,
    proposedOut: null,
    proposedBreaks: null,
    ...undecided(w),
    ...fields,
  });

/** Saves what `requestAfter` makes of these `times`. `fields` are for a request that is new. */
export async function proposeCorrection(w, entry, times, fields) {
  const pending = await pendingCorrection(w.tx, entry.id);
  const request = requestAfter(entry, pending, times);
  if (!request) return pending && withdraw(w, pending);
  if (request === pending) return pending;
  const {decidedByName, ...columns} = request;
  if (pending) return w.update('corrections', pending.id, columns);
  return insertCorrection(w, {
    kind: 'change',
    source: 'punches',
    userId: entry.userId,
    entryId: entry.id,
    workDate: entry.workDate,
    ...request,
    ...fields,
  });
}

/** Requests are listed and counted by date, so they follow each `{before, after}` entry to its new one. */
export async function redateRequests(w, changes) {
  const dates = new Map(
    changes
      .filter(({before, after}) => before.workDate !== after.workDate)
      .map(({after}) => [after.id, after.workDate]),
  );
  if (dates.size === 0) return;
  const requests = await w.tx.list('corrections', {entryId: [...dates.keys()]});
  await w.updateEach(
    'corrections',
    requests.map(({id, userId, entryId}) => ({
      id,
      userId,
      workDate: dates.get(entryId),
    })),
  );
}

/** Requests with no entry to follow take the dates that `org`'s time zones now give them. */
export async function redateMissedTime(w, org) {
  const requests = await w.tx.list('corrections', {
    orgId: org.id,
    entryId: null,
  });
  const moved = requests.flatMap(({id, userId, proposedIn, workDate: was}) => {
    const workDate = workDateOf(org, proposedIn);
    return workDate === was ? [] : [{id, userId, workDate}];
  });
  await w.updateEach('corrections', moved);
}
