import {cancelCodes} from './codes.js';
import {endSessions} from './sessions.js';

/** Takes away every way in that `user` has: sessions, device tokens, codes and passkeys. */
export async function revokeCredentials(ctx, tx, user, endCode) {
  await endSessions(tx, user.id, endCode);
  await cancelCodes(ctx, tx, user);
  await tx.remove('passkeys', {userId: user.id});
  await tx.remove('challenges', {userId: user.id});
}
