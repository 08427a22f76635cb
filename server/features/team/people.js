import {isActiveManager} from '@punchwell/rules/access';
import {Refusal} from '@punchwell/rules/refusal';
import {lockPermitted} from '../../access/guard.js';
import {
  insertUser,
  refuseTakenEmail,
  updateUser,
} from '../../accounts/users.js';
import {withAlias} from '../../accounts/aliases.js';
import {revokeCredentials} from '../../accounts/credentials.js';
import {resendName} from '../../record/names.js';
import {findVisible, managersOf, visibleTo} from '../../access/scope.js';
import {endSessions} from '../../accounts/sessions.js';
import {eraseFaceRows} from '../../faces/erasure.js';
import {removePhotos} from '../../faces/photos.js';
import {cancelMails} from '../../mail/outbox.js';
import {closeOpenEntry} from '../../record/closeOpenEntry.js';
import {hourlyChange} from '../../record/hourly.js';
import {mailPerson} from './mails.js';
import {assignable} from './sites.js';

/** A write of one person, by someone who is still a manager when its turn comes. */
function writePerson(ctx, {user, session}, work) {
  return ctx.write(user.orgId, async w => {
    const manager = await lockPermitted(ctx, w.tx, session, 'managePeople');
    return work(w, manager);
  });
}

export const listPeople = ({store}, caller) =>
  store.list('users', visibleTo(caller, 'users'), {orderBy: ['name', 'id']});

export const addPerson = (ctx, caller, fields) =>
  writePerson(ctx, caller, async (w, {locale}) => {
    const siteIds = await assignable(w, fields.siteIds);
    const person = await insertUser(w, {...fields, siteIds, locale});
    if (person.active) await mailPerson(ctx, w, 'invitation', person);
    return person;
  });

async function refuseLastManager(w) {
  if ((await w.tx.count('users', managersOf(w.orgId))) === 1) {
    throw new Refusal('last_manager');
  }
}

/** The columns to store for what a manager asked. */
async function checkedChanges(w, before, asked) {
  const after = {...before, ...asked};
  const changes = {...asked};
  if (isActiveManager(before) && !isActiveManager(after)) {
    await refuseLastManager(w);
  }
  if (after.email !== before.email) {
    await refuseTakenEmail(w.tx, w.orgId, after.email);
  }
  if (asked.siteIds) {
    changes.siteIds = await assignable(w, asked.siteIds, before.siteIds);
  }
  if (after.hourly !== before.hourly) {
    Object.assign(changes, await hourlyChange(w, before, after.hourly));
  }
  if (after.active !== before.active) {
    changes.deactivatedAt = after.active ? null : w.now;
  }
  return changes;
}

async function deactivate(w, userId, actorId) {
  await closeOpenEntry(w, userId, {actorId, cause: 'deactivation'});
  await endSessions(w.tx, userId, 'account_deactivated');
}

async function leaveAddress(ctx, w, person) {
  await revokeCredentials(ctx, w.tx, person, 'email_changed');
  // The new address may be the manager's own, and no manager may see a photo.
  const {photoNames} = await eraseFaceRows(w, person.id);
  w.afterCommit(() => removePhotos(ctx, photoNames));
  await mailPerson(ctx, w, 'addressChanged', person);
}

export const changePerson = (ctx, caller, id, asked) =>
  writePerson(ctx, caller, async (w, manager) => {
    const before = await findVisible(w.tx, manager, 'users', id);
    if (before.erasedAt) throw new Refusal('person_erased');
    const changes = await checkedChanges(w, before, asked);
    const moves = asked.email && asked.email !== before.email;
    const leaves = before.active && asked.active === false;
    if (moves || leaves) await cancelMails(w.tx, id);
    if (moves) await leaveAddress(ctx, w, before);
    const person = await updateUser(w, id, withAlias(before, changes, manager));

    if (person.name !== before.name) await resendName(w, id);
    if (moves && person.active) {
      await mailPerson(ctx, w, 'invitation', person);
    }
    if (leaves) await deactivate(w, id, manager.id);
    if (!before.active && person.active) {
      const stale = {userId: id, endCode: 'account_deactivated'};
      await w.tx.remove('sessions', stale);
    }
    return person;
  });
