import {randomUUID} from 'node:crypto';
import {DAY_MS, MINUTE_MS, addMs} from '@punchwell/rules/calendar';
import {later} from '@punchwell/rules/punches';
import {Refusal} from '@punchwell/rules/refusal';
import {visitorOf} from '../kiosks/visits.js';
import {removeForGood} from './accessChanges.js';
import {hashOfToken, newToken} from './tokens.js';

/** A session ends after this long without use. */
export const SESSION_LIFE_MS = 90 * DAY_MS;

/** A session notes its last two uses that were more than this far apart. */
export const SEEN_STEP_MS = 3 * MINUTE_MS;

function endCodeOf(session, user, now) {
  if (!session) return 'signed_out';
  if (!user || user.erasedAt) return 'account_deleted';
  if (session.expiresAt <= now) return 'signed_out';
  return session.endCode ?? (user.active ? null : 'account_deactivated');
}

/** Starts a session and gives its token, of which only a hash is kept. */
export async function startSession(tx, userId, now, device = null) {
  const token = newToken();
  await tx.insert('sessions', {
    id: randomUUID(),
    userId,
    tokenHash: hashOfToken(token),
    device,
    endCode: null,
    createdAt: now,
    expiresAt: addMs(now, SESSION_LIFE_MS),
  });
  return token;
}

async function noteUse(store, {id, seenAt = null, expiresAt}, now) {
  if (seenAt >= addMs(now, -SEEN_STEP_MS)) return;
  await store.update(
    'sessions',
    {id},
    {
      seenAt: now,
      seenBefore: seenAt,
      expiresAt: later(expiresAt, addMs(now, SESSION_LIFE_MS)),
    },
  );
}

/** The `{user, session}` behind a token. Refuses with the reason why there is none. */
export async function authenticate({store, clock}, token, options = {}) {
  if (typeof token !== 'string') throw new Refusal('signed_out');
  const {session, user} = (await store.findSession(hashOfToken(token))) ?? {};
  const now = clock.now();
  const code = endCodeOf(session, user, now);
  if (code === 'account_deactivated' && options.allowDeactivated) {
    return {user, session};
  }
  if (code) throw new Refusal(code);

  await noteUse(store, session, now);
  return {user, session};
}

/**
 * The caller as they are now, locked until `tx` ends. For changes that must not slip in
 * behind a deactivation or an erasure that committed since the request arrived.
 */
export async function lockCaller(ctx, tx, session) {
  const {id, userId, visitId} = session;
  const user = await tx.lock('users', {id: userId});
  if (visitId) return visitorOf(ctx, tx, session, user);
  const now = ctx.clock.now();
  const code = endCodeOf(await tx.get('sessions', {id}), user, now);
  if (code) throw new Refusal(code);
  return user;
}

/** For each session id, `{user, endCode}`. The code is null while the session lasts. */
export async function sessionStates({store, clock}, ids) {
  const found = await store.listSessions(ids);
  const byId = new Map(found.map(each => [each.session.id, each]));
  return ids.map(id => {
    const {session, user} = byId.get(id) ?? {};
    return {user, endCode: endCodeOf(session, user, clock.now())};
  });
}

/** Where a person is signed in, the newest first. */
export async function liveSessionsOf({store, clock}, userId) {
  const live = {userId, endCode: null, expiresAt: {gt: clock.now()}};
  const sessions = await store.list('sessions', live, {
    orderBy: ['-createdAt', 'id'],
  });
  return sessions.map(session => ({
    ...session,
    lastUsedAt: session.seenAt ?? addMs(session.expiresAt, -SESSION_LIFE_MS),
  }));
}

/** Ends the person's session with this `id`, or those that it matches as a condition, and gives them. */
export async function signOut(ctx, userId, id) {
  const ended = await removeForGood(ctx, 'sessions', {userId, id});
  await ctx.events.recheck([userId]);
  return ended;
}

/**
 * Ends a person's sessions for good, with the refusal that their phones will get.
 * Their sockets go when the write that changes their user row commits.
 */
export async function endSessions(tx, userId, endCode) {
  await tx.update('sessions', {userId, endCode: null}, {endCode});
  await tx.remove('deviceTokens', {userId});
}
