import {namesAfter} from '@punchwell/rules/names';
import {requirePermission} from '../../access/guard.js';
import {noteMailChange} from '../../accounts/accessChanges.js';
import {withAlias} from '../../accounts/aliases.js';
import {resendName} from '../../record/names.js';
import {lockCaller} from '../../accounts/sessions.js';

export const changeProfile = (ctx, {user, session}, changes) =>
  ctx.write(user.orgId, async w => {
    const before = await lockCaller(ctx, w.tx, session);
    const renames = 'name' in changes && changes.name !== before.name;
    if (renames) requirePermission(before, 'managePeople');
    const after = await w.update(
      'users',
      user.id,
      withAlias(before, {...changes, ...namesAfter(before, changes)}, before),
    );
    if (renames) await resendName(w, user.id);
    await noteMailChange(w, before, after);
    return after;
  });

export const removeDeviceToken = (tx, session) =>
  tx.remove('deviceTokens', {sessionId: session.id});

/** A session has one token, and a token one owner: whoever signed in on that phone last. */
export const saveDeviceToken = (ctx, session, {token, platform}) =>
  ctx.store.transaction(async tx => {
    const {id: userId} = await lockCaller(ctx, tx, session);
    await removeDeviceToken(tx, session);
    const row = {token, platform, userId, sessionId: session.id};
    await tx.upsert('deviceTokens', row, ['token']);
  });
