import {randomUUID} from 'node:crypto';
import {departureOf} from '@punchwell/rules/privacy';
import {Refusal} from '@punchwell/rules/refusal';
import {lockPermitted} from '../../access/guard.js';
import {RATES, checkRateLimit} from '../../rateLimits.js';
import {find} from '../../access/scope.js';
import {lockCaller} from '../../accounts/sessions.js';
import {shutOut} from './erasing/account.js';
import {carryOut, insertRequest} from './progress.js';

/** Whether the organisation goes with this account. Refuses if the account can't go at all. */
export async function takesOrgAlong(db, person, {keepOrganisation}) {
  const everyone = await db.list('users', {orgId: person.orgId});
  const departure = departureOf(person, everyone);
  if (departure === 'lastManager') throw new Refusal('last_manager');
  if (departure === 'organisation' && keepOrganisation) {
    throw new Refusal('organisation_would_go');
  }
  return departure === 'organisation';
}

/**
 * Puts a request on record, after which it is certain to be carried out. Someone who is leaving
 * is shut out in the same write, so two managers can't each count on the other staying.
 */
export async function recordRequest(w, person, asked) {
  const {keepOrganisation, ...fields} = asked;
  const same = {userId: person.id, scope: asked.scope, rowsErasedAt: null};
  const underWay = await w.tx.get('deletionRequests', same);
  if (underWay) return underWay;

  const isLeaving = asked.scope === 'account';
  const withOrg =
    isLeaving && (await takesOrgAlong(w.tx, person, {keepOrganisation}));
  const request = await insertRequest(w.tx, {
    id: randomUUID(),
    orgId: w.orgId,
    userId: person.id,
    requestedAt: w.now,
    withOrg,
    ...fields,
  });
  if (isLeaving) await shutOut(w, person, request);
  return request;
}

/** A person's own request. `identify(tx)` gives their row as it is once the write has its turn. */
export async function eraseOwn(ctx, {id, orgId}, asked, identify) {
  if (asked.scope !== 'account') await checkRateLimit(ctx, RATES.erasures, id);
  const request = await ctx.write(orgId, async w =>
    recordRequest(w, await identify(w.tx), {...asked, requestedBy: id}),
  );
  return carryOut(ctx, request);
}

export const eraseFromApp = (ctx, {user, session, language}, asked) =>
  eraseOwn(ctx, user, {...asked, source: 'app', mailLanguage: language}, tx =>
    lockCaller(ctx, tx, session),
  );

/** A manager deletes the account of someone who can no longer sign in. */
export async function eraseDeactivated(ctx, {user, session}, id) {
  const request = await ctx.write(user.orgId, async w => {
    const manager = await lockPermitted(ctx, w.tx, session, 'managePeople');
    const person = await find(w.tx, 'users', {id, orgId: w.orgId});
    if (person.erasedAt) throw new Refusal('person_erased');
    if (person.active) throw new Refusal('person_active');
    return recordRequest(w, person, {
      scope: 'account',
      source: 'manager',
      requestedBy: manager.id,
      mailLanguage: person.locale,
    });
  });
  return carryOut(ctx, request);
}
