import {forgetAccessChanges} from '../../accounts/accessChanges.js';
import {removePhotos} from '../../faces/photos.js';
import {holdMails, releaseMails, startSending} from '../../mail/outbox.js';
import {forgetClosings} from '../../record/filedClosings.js';
import {forgetPaidPerson} from '../../record/heirs.js';
import {eraseAccount} from './erasing/account.js';
import {eraseFace} from './erasing/face.js';
import {eraseLocation} from './erasing/location.js';
import {addToErasureList} from './erasureList.js';
import {prepareErasureMails} from './erasureMails.js';

// A request is recorded, then its rows are erased in one transaction, then its files. Each step
// can be repeated, by any server, so whichever finds a request pending simply carries on.

const TABLE = 'deletionRequests';

export const ERASERS = {
  face: eraseFace,
  location: eraseLocation,
  account: eraseAccount,
};

/** A request with no `mailLanguage` is carried out without any mail. */
export const insertRequest = (tx, fields) =>
  tx.insert(TABLE, {
    requestedBy: null,
    mailLanguage: null,
    formerNumber: null,
    ...fields,
    status: 'pending',
    rowsErasedAt: null,
    completedAt: null,
    counts: null,
    photoNames: [],
  });

async function eraseRowsOnce(ctx, w, id) {
  const request = await w.tx.get(TABLE, {id});
  if (request.rowsErasedAt) return request;

  const {userId, scope, withOrg} = request;
  const person = await w.tx.get('users', {id: userId});
  const mailsFor = await prepareErasureMails(ctx, w, person, request);
  const outcome = await ERASERS[scope](ctx, w, person, request);

  const done = {rowsErasedAt: w.now, mailLanguage: null};
  const [erased] = await w.tx.update(TABLE, {id}, {...outcome, ...done});
  await holdMails(ctx, w, id, mailsFor(erased));
  if (scope === 'account') {
    // Any narrower request of theirs has nothing left to erase.
    await w.tx.update(TABLE, {userId, rowsErasedAt: null}, done);
  }
  if (withOrg) await w.tx.remove('orgs', {id: w.orgId});
  return erased;
}

/** Runs a write, unless another server has just removed the whole organisation. */
export const writeUnlessGone = (ctx, orgId, work) =>
  ctx.write(orgId, work).catch(async error => {
    if (await ctx.store.get('orgs', {id: orgId})) throw error;
    return null;
  });

/** The request once its rows are gone, or null if that took the organisation, on another server. */
export const eraseRows = async (ctx, request) =>
  request.rowsErasedAt
    ? request
    : writeUnlessGone(ctx, request.orgId, w =>
        eraseRowsOnce(ctx, w, request.id),
      );

async function complete(ctx, request) {
  const {id, orgId, userId, scope} = request;
  await removePhotos(ctx, request.photoNames);
  await addToErasureList(ctx, request);
  if (scope === 'account') {
    await forgetAccessChanges(ctx, {userId});
    await forgetPaidPerson(ctx, orgId, userId);
  }
  if (request.withOrg) {
    await forgetAccessChanges(ctx, {orgId});
    await forgetClosings(ctx, orgId);
  }

  const completedAt = ctx.clock.now();
  const done = {status: 'completed', completedAt, photoNames: []};
  const stored = await ctx.store.transaction(async tx => {
    await tx.update(TABLE, {id, status: 'pending'}, done);
    const row = await tx.get(TABLE, {id});
    await releaseMails(tx, id, completedAt);
    if (!(await tx.get('orgs', {id: orgId}))) {
      await tx.remove(TABLE, {orgId, status: 'completed'});
    }
    return row;
  });
  startSending(ctx, id);
  return stored ?? {...request, ...done};
}

/** Takes a recorded request as far as it will go. What fails is logged and left pending. */
export async function carryOut(ctx, recorded) {
  if (recorded.status === 'completed') return recorded;
  let erased;
  try {
    erased = await eraseRows(ctx, recorded);
    if (erased) return await complete(ctx, erased);
  } catch (err) {
    ctx.log.error({err, request: recorded.id}, 'An erasure is still pending');
  }
  return erased ?? recorded;
}

export const listPending = ({store}) =>
  store.list(TABLE, {status: 'pending'}, {orderBy: ['requestedAt']});

export async function resumeRequests(ctx) {
  for (const request of await listPending(ctx)) await carryOut(ctx, request);
}
