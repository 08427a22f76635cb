import {eraseFaceRows} from '../faces/erasure.js';
import {removePhotos} from '../faces/photos.js';
import {cancelMails} from '../mail/outbox.js';
import {inheritPay} from '../record/heirs.js';
import {noteAccessChange} from './accessChanges.js';
import {withAlias} from './aliases.js';
import {cancelCodes} from './codes.js';
import {revokeCredentials} from './credentials.js';
import {refuseTakenEmail, updateUser} from './users.js';

/**
 * A new address that its owner hasn't `proved` could be anybody's, even the manager's. So it
 * ends every session and passkey, and erases their face data.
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
  return updateUser(w, person.id, withAlias(person, {email}, person, {proved}));
}

/** The one way in which an account's address changes. Either address may be null. */
export async function changeAddress(ctx, w, person, email, {proved} = {}) {
  await refuseTakenEmail(w.tx, w.orgId, email);
  const sealedEmail = ctx.cipher.seal(email);
  await noteAccessChange(w, person.id, 'address', {sealedEmail, proved});
  await inheritPay(ctx, w, [{...person, email}]);
  return moveAddress(ctx, w, person, email, {proved});
}
