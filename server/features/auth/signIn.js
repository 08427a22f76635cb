import {Refusal} from '@punchwell/rules/refusal';
import {checkCode, sendCode} from '../../accounts/codes.js';
import {describeEmployers} from '../../accounts/employers.js';
import {startSession} from '../../accounts/sessions.js';
import {FOUNDING, createOrg} from './founding.js';
import {storageKeyOf} from './storageKeys.js';

const purpose = 'sign_in';

/** Those of `users` who may sign in. Refuses if there are none. */
function activeAmong(users) {
  if (users.length === 0) throw new Refusal('unknown_email', {field: 'email'});
  const active = users.filter(user => user.active);
  if (active.length === 0) throw new Refusal('sign_in_deactivated');
  return active;
}

export async function requestCode(ctx, email, language) {
  activeAmong(await ctx.store.list('users', {email}));
  await sendCode(ctx, {email, purpose, language, texts: 'auth.signIn'});
}

/**
 * Starts a session for the user that `where` finds. Their row stays locked meanwhile,
 * so a deactivation or a changed address either stops the session or ends it.
 */
export async function admit({clock, cipher}, tx, where, device) {
  const user = await tx.lock('users', where);
  activeAmong(user ? [user] : []);
  const token = await startSession(tx, user.id, clock.now(), device);
  const storageKey = storageKeyOf(cipher, user);
  return {token, storageKey, user, firstSignIn: false};
}

/** A first sign-in is a write, so that managers' lists show it. */
const admitNewcomer = (ctx, {id, orgId, email}, device) =>
  ctx.write(orgId, async w => {
    const {user, ...keys} = await admit(ctx, w.tx, {id, email}, device);
    return {
      ...keys,
      firstSignIn: user.neverSignedIn,
      user: await w.update('users', id, {neverSignedIn: false}),
    };
  });

async function chosenAccount({store}, {email, orgId, userId}) {
  const where = {email, ...(orgId && {orgId}), ...(userId && {id: userId})};
  const users = activeAmong(await store.list('users', where));
  if (users.length === 1) return users[0];
  const choices = await describeEmployers(store, users);
  throw new Refusal('choose_employer', {choices});
}

/** The code is used up only once it is clear which account it opens. */
export async function verifyCode(
  ctx,
  {code, device, signInOnly, ...account},
  ip,
) {
  const {email} = account;
  const guess = {email, purpose: [purpose, FOUNDING], code, ip};
  const {payload, use} = await checkCode(ctx, guess);
  // Anyone can have a founding code mailed to an address. It still proves that address.
  const founding = signInOnly ? null : payload;
  const existing = founding ? null : await chosenAccount(ctx, account);
  await use();
  if (existing?.neverSignedIn) return admitNewcomer(ctx, existing, device);
  const {id} = existing ?? (await createOrg(ctx, founding));
  return ctx.store.transaction(tx => admit(ctx, tx, {id, email}, device));
}

export async function removeExpired({store, clock}) {
  const past = {lte: clock.now()};
  for (const table of ['sessions', 'codes', 'challenges', 'saves']) {
    await store.remove(table, {expiresAt: past});
  }
  await store.remove('rateLimits', {resetAt: past});
}
