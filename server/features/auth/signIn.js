import {Refusal} from '@punchwell/rules/refusal';
import {foundOrg, refuseTakenEmail} from '../../accounts/users.js';
import {redeemCode, sendCode} from '../../accounts/codes.js';
import {RATES, checkRateLimit} from '../../rateLimits.js';
import {presentUser} from '../../access/present.js';
import {startSession} from '../../accounts/sessions.js';

const purpose = 'sign_in';

function refuseUnlessActive(user) {
  if (!user) throw new Refusal('unknown_email', {field: 'email'});
  if (!user.active) throw new Refusal('sign_in_deactivated');
}

function refuseIfClosed({ALLOW_NEW_ORGS}) {
  if (!ALLOW_NEW_ORGS) throw new Refusal('new_orgs_closed');
}

export async function requestOrg(ctx, fields, {language, ip}) {
  const {name, timeZone, managerName, email} = fields;
  refuseIfClosed(ctx.settings);
  await refuseTakenEmail(ctx.store, email);
  await checkRateLimit(ctx, RATES.newOrgs, ip);
  await sendCode(ctx, {
    email,
    purpose,
    payload: {
      org: {name, timeZone},
      manager: {name: managerName, email, locale: language},
    },
    language,
    texts: 'auth.newOrg',
    values: {org: name},
  });
}

export async function requestCode(ctx, email, language) {
  refuseUnlessActive(await ctx.store.get('users', {email}));
  await sendCode(ctx, {email, purpose, language, texts: 'auth.signIn'});
}

/**
 * Starts a session for the user that `where` finds. Their row stays locked meanwhile,
 * so a deactivation or a changed address either stops the session or ends it.
 */
export async function admit({clock}, tx, where) {
  const user = await tx.lock('users', where);
  refuseUnlessActive(user);
  const token = await startSession(tx, user.id, clock.now());
  return {token, user: presentUser(user)};
}

export async function verifyCode(ctx, {email, code}) {
  const founding = await redeemCode(ctx, {email, purpose, code});
  if (founding) {
    refuseIfClosed(ctx.settings);
    await foundOrg(ctx, founding.org, founding.manager);
  }
  return ctx.store.transaction(tx => admit(ctx, tx, {email}));
}

export async function signOut({store, events}, session) {
  await store.remove('sessions', {id: session.id});
  await events.recheck([session.userId]);
}

export async function removeExpired({store, clock}) {
  const past = {lte: clock.now()};
  for (const table of ['sessions', 'codes', 'challenges']) {
    await store.remove(table, {expiresAt: past});
  }
  await store.remove('rateLimits', {resetAt: past});
}
