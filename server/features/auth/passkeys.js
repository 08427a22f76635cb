import {Buffer} from 'node:buffer';
import {randomUUID} from 'node:crypto';
import {MINUTE_MS, addMs} from '@punchwell/rules/calendar';
import {Refusal} from '@punchwell/rules/refusal';
import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
} from '@simplewebauthn/server';
import {removeForGood} from '../../accounts/accessChanges.js';
import {lockCaller} from '../../accounts/sessions.js';
import {relyingParty} from './relyingParty.js';
import {admit} from './signIn.js';

const CHALLENGE_LIFE_MS = 5 * MINUTE_MS;
const MAX_PASSKEYS = 20;
// ES256 and RS256, which every phone has.
const ALGORITHMS = [-7, -257];

async function withChallengeKept({store, cipher, clock}, userId, options) {
  await store.insert('challenges', {
    challengeHash: cipher.digest(options.challenge),
    userId,
    expiresAt: addMs(clock.now(), CHALLENGE_LIFE_MS),
  });
  return options;
}

/** Runs one of the library's checks, and uses up the challenge that the response signed. */
async function verified(ctx, userId, verify, input) {
  const {id, origins} = relyingParty(ctx.settings);
  let challenge;
  const result = await verify({
    ...input,
    expectedRPID: id,
    expectedOrigin: origins,
    expectedChallenge: signed => Boolean((challenge = String(signed))),
  }).catch(() => null);
  if (!result?.verified) throw new Refusal('passkey_refused');

  const [issued] = await ctx.store.remove('challenges', {
    challengeHash: ctx.cipher.digest(challenge),
    userId,
    expiresAt: {gt: ctx.clock.now()},
  });
  if (!issued) throw new Refusal('passkey_refused');
  return result;
}

const passkeysOf = (tx, userId) =>
  tx.list('passkeys', {userId}, {orderBy: ['createdAt', 'id']});

function refuseIfFull(passkeys) {
  if (passkeys.length >= MAX_PASSKEYS) {
    throw new Refusal('too_many_passkeys', {limit: MAX_PASSKEYS});
  }
}

export const listPasskeys = ({store}, user) => passkeysOf(store, user.id);

export async function registrationOptions(ctx, user) {
  const existing = await passkeysOf(ctx.store, user.id);
  refuseIfFull(existing);
  const org = await ctx.store.get('orgs', {id: user.orgId});
  const options = await generateRegistrationOptions({
    rpName: 'Punchwell',
    rpID: relyingParty(ctx.settings).id,
    userID: Buffer.from(user.id),
    // A phone lists passkeys under one of these, and the person may have another employer.
    userName: `${user.email} (${org.name})`,
    userDisplayName: `${user.name} (${org.name})`,
    excludeCredentials: existing.map(({credentialId}) => ({id: credentialId})),
    authenticatorSelection: {
      residentKey: 'required',
      userVerification: 'required',
    },
    supportedAlgorithmIDs: ALGORITHMS,
  });
  return withChallengeKept(ctx, user.id, options);
}

export async function addPasskey(ctx, session, {response, name = null}) {
  const {userId} = session;
  const {registrationInfo} = await verified(
    ctx,
    userId,
    verifyRegistrationResponse,
    {response, supportedAlgorithmIDs: ALGORITHMS},
  );
  const {id: credentialId, publicKey, counter} = registrationInfo.credential;
  return ctx.store.transaction(async tx => {
    await lockCaller(ctx, tx, session);
    refuseIfFull(await passkeysOf(tx, userId));
    if (await tx.get('passkeys', {credentialId})) {
      throw new Refusal('passkey_exists');
    }
    return tx.insert('passkeys', {
      id: randomUUID(),
      userId,
      name,
      credentialId,
      publicKey: Buffer.from(publicKey),
      counter,
      createdAt: ctx.clock.now(),
      lastUsedAt: null,
    });
  });
}

export async function removePasskey(ctx, user, id) {
  const [removed] = await removeForGood(ctx, 'passkeys', {id, userId: user.id});
  if (!removed) throw new Refusal('not_found');
  return removed;
}

export async function signInOptions(ctx) {
  const options = await generateAuthenticationOptions({
    rpID: relyingParty(ctx.settings).id,
    userVerification: 'required',
  });
  return withChallengeKept(ctx, null, options);
}

export async function signInWithPasskey(ctx, {response, device}) {
  const passkey = await ctx.store.get('passkeys', {credentialId: response.id});
  if (!passkey) throw new Refusal('passkey_unknown');
  const {id, userId, publicKey, counter} = passkey;
  const {authenticationInfo} = await verified(
    ctx,
    null,
    verifyAuthenticationResponse,
    {response, credential: {id: response.id, publicKey, counter}},
  );
  return ctx.store.transaction(async tx => {
    const answer = await admit(ctx, tx, {id: userId}, device);
    const [stillThere] = await tx.update(
      'passkeys',
      {id},
      {counter: authenticationInfo.newCounter, lastUsedAt: ctx.clock.now()},
    );
    if (!stillThere) throw new Refusal('passkey_unknown');
    return answer;
  });
}
