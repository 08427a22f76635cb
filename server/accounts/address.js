import {eraseFaceRows} from '../faces/erasure.js';
import {removePhotos} from '../faces/photos.js';
import {cancelMails} from '../mail/outbox.js';
import {noteAccessChange} from './accessChanges.js';
import {withAlias} from './aliases.js';
import {cancelCodes} from './codes.js';
import {revokeCredentials} from './credentials.js';
import {refuseTakenEmail, updateUser} from './users.js';

/**
 * Unless its owner has `proved` a new address, it may be anybody's, a manager's included, so
 * every way in and all face data go with the old.
 */
export async function moveAddress(ctx, w, person, email, {proved}) {
  await cancelMails(w.tx, person.id);
  if (proved) {
    await cancelCodes(ctx, w.tx, person);
  } else {
    await revokeCredentials(ctx, w.tx, person, 'email_changed');
    const {photoNames} = await eraseFaceRows(w, person.id);
    w.afterCommit(() => removePhotos(ctx, photoNames));
  }
  return updateUser(w, person.id, withAlias(person, {email}, person));
}

/** The one way in which an account's address changes. */
export async function changeAddress(ctx, w, person, email, {proved} = {}) {
  await refuseTakenEmail(w.tx, w.orgId, email);
  const sealedEmail = ctx.cipher.seal(email);
  await noteAccessChange(w, person.id, 'address', {sealedEmail, proved});
  return moveAddress(ctx, w, person, email, {proved});
}
