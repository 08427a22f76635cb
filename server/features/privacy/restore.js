import {managersOf} from '../../access/scope.js';
import {shutOut} from './erasing/account.js';
import {listForgotten} from './erasureList.js';
import {
  eraseRows,
  insertRequest,
  listPending,
  writeUnlessGone,
} from './progress.js';

/** The backup may be from before a leaving manager handed over, so that is done again too. */
async function keepManaged({log}, w, managerIds) {
  if (await w.tx.get('users', managersOf(w.orgId))) return;
  const where = {orgId: w.orgId, active: true, id: managerIds};
  const heirs = await w.tx.list('users', where);
  for (const {id} of heirs) await w.update('users', id, {role: 'manager'});
  if (heirs.length === 0) {
    log.error({orgId: w.orgId}, 'A restored organisation has no manager');
  }
}

async function recordAgain(ctx, w, {managerIds, ...request}) {
  const {id, userId, scope, withOrg} = request;
  const recorded = await w.tx.get('deletionRequests', {id});
  const person = await w.tx.get('users', {id: userId, erasedAt: null});
  if (recorded || !person) return recorded;
  if (scope === 'account') {
    await shutOut(w, person, request);
    if (!withOrg) await keepManaged(ctx, w, managerIds);
  }
  ctx.log.warn({request: id}, 'Erasing again what a restore brought back');
  return insertRequest(w.tx, request);
}

/** Erases the rows that a restored backup brought back or a crash left. Throws unless all are gone. */
export async function eraseAgain(ctx) {
  // In this order, what another starting server records meanwhile is in one list or the other.
  const forgotten = await listForgotten(ctx);
  for (const request of await listPending(ctx)) await eraseRows(ctx, request);
  for (const line of forgotten) {
    const request = await writeUnlessGone(ctx, line.orgId, w =>
      recordAgain(ctx, w, line),
    );
    if (request) await eraseRows(ctx, request);
  }
}
