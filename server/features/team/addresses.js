import {changeAddress} from '../../accounts/address.js';
import {newEmailPurpose, redeemCode, sendCode} from '../../accounts/codes.js';
import {lockCaller} from '../../accounts/sessions.js';
import {RATES, checkRateLimit} from '../../rateLimits.js';
import {invitePerson} from './invitations.js';
import {mailPerson} from './mails.js';

/** Moves an account for someone else, tells any old address with `notice`, and invites any new one. */
export async function moveAccount(ctx, w, before, email, notice) {
  const person = await changeAddress(ctx, w, before, email);
  await mailPerson(ctx, w, email ? notice : 'addressRemoved', before);
  return invitePerson(ctx, w, person);
}

/** Mails the code that `confirmOwnAddress` needs, so that a slip of the thumb locks nobody out. */
export async function askToProveAddress(ctx, user, email) {
  await checkRateLimit(ctx, RATES.newEmails, user.id);
  const org = await ctx.store.get('orgs', {id: user.orgId});
  await sendCode(ctx, {
    email,
    purpose: newEmailPurpose(user),
    language: user.locale,
    texts: 'auth.newEmail',
    values: {org: org.name},
  });
}

/** It takes a session as well as the code: a mistyped address may be a stranger's. */
export async function confirmOwnAddress(
  ctx,
  {user, session, ip},
  {email, code},
) {
  // A retry, after an answer that was lost.
  if (user.email === email) return user;
  await redeemCode(ctx, {email, purpose: newEmailPurpose(user), code, ip});
  return ctx.write(user.orgId, async w => {
    const before = await lockCaller(ctx, w.tx, session);
    const person = await changeAddress(ctx, w, before, email, {proved: true});
    await mailPerson(ctx, w, 'ownAddressChanged', before);
    return person;
  });
}
