import {randomUUID} from 'node:crypto';
import {departureOf} from '@punchwell/rules/privacy';
import {Refusal} from '@punchwell/rules/refusal';
import {lockPermitted} from '../../access/guard.js';
import {RATES, checkRateLimit} from '../../rateLimits.js';
import {findVisible} from '../../access/scope.js';
import {lockCaller} from '../../accounts/sessions.js';
import {issueDataCode} from './dataCodes.js';
import {shutOut} from './erasing/account.js';
import {holdsAnyOf} from './holdings.js';
import {ERASERS, carryOut, insertRequest} from './progress.js';
import {latestRequest} from './register.js';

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

/** The person's last request of this scope, if nothing of its kind has been recorded since. */
async function repeatedRequest(ctx, w, person, scope) {
  const {id} = person;
  const last = await latestRequest(w.tx, {userId: id, scope, requestedBy: id});
  if (!last || (await holdsAnyOf(w.tx, id, scope))) return null;
  // This still takes a live position, and whatever waits in a phone's queue.
  await ERASERS[scope](ctx, w, person);
  return last;
}

/** A person's own request. `identify(tx)` gives their row as it is once the write has its turn. */
export async function eraseOwn(ctx, {id, orgId}, asked, identify) {
  const canRepeat = asked.scope !== 'account';
  if (canRepeat) await checkRateLimit(ctx, RATES.erasures, id);
  const request = await ctx.write(orgId, async w => {
    const person = await identify(w.tx);
    const repeated =
      canRepeat && (await repeatedRequest(ctx, w, person, asked.scope));
    return repeated || recordRequest(w, person, {...asked, requestedBy: id});
  });
  return carryOut(ctx, request);
}

/** Someone who can't be mailed their receipt gets a code that opens it. A kiosk never deletes the organisation. */
export async function eraseFromApp(ctx, {user, session, language}, asked) {
  const request = await eraseOwn(
    ctx,
    user,
    {
      ...asked,
      ...(user.atKiosk && {keepOrganisation: true}),
      source: 'app',
      mailLanguage: language,
    },
    tx => lockCaller(ctx, tx, session),
  );
  return asked.scope === 'account' && !user.email
    ? {...request, dataCode: await issueDataCode(ctx, user)}
    : request;
}

/** A manager deletes the account of someone who can no longer sign in. */
export async function eraseDeactivated(ctx, {user, session}, id) {
  const request = await ctx.write(user.orgId, async w => {
    const manager = await lockPermitted(ctx, w.tx, session, 'managePeople');
    const person = await findVisible(w.tx, manager, 'users', id);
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
