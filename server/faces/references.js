import {randomUUID} from 'node:crypto';
import {CONSENT_VERSION} from '@punchwell/rules/lockout';
import {Refusal} from '@punchwell/rules/refusal';
import {noteAccessChange} from '../accounts/accessChanges.js';
import {readPhoto, removePhotos, savePhoto} from './photos.js';

async function writeReference(w, caller, sealed) {
  const user = await w.tx.get('users', {id: caller.id});
  if (user.erasedAt) throw new Refusal('account_deleted');
  // The consent that came with this photo has been withdrawn since.
  if (user.faceErasedAt !== caller.faceErasedAt)
    throw new Refusal('face_erased');

  const replaced = await w.tx.lock('faces', {userId: user.id});
  const face = {
    userId: user.id,
    id: randomUUID(),
    orgId: user.orgId,
    ...sealed,
    consentVersion: CONSENT_VERSION,
    consentAt: w.now,
  };
  await w.tx.upsert('faces', face, ['userId']);
  if (replaced)
    await noteAccessChange(w, user.id, 'faces', {ids: [replaced.id]});
  const enrolled = await w.update('users', user.id, {
    enrolledAt: w.now,
    everEnrolled: true,
    reenrolledAt: user.everEnrolled ? w.now : null,
  });
  return {enrolled, replaced};
}

/**
 * Makes a photo and its template a person's reference, and records their consent. `caller` is
 * their row as it was when they gave it. Answers with the row as it is now.
 */
export async function saveReference(ctx, caller, {photo, template}) {
  const sealed = {
    photoName: await savePhoto(ctx, photo),
    template: ctx.cipher.encrypt(template),
  };
  const {enrolled, replaced} = await ctx
    .write(caller.orgId, w => writeReference(w, caller, sealed))
    .catch(async error => {
      if (error instanceof Refusal) await removePhotos(ctx, [sealed.photoName]);
      throw error;
    });
  if (replaced) await removePhotos(ctx, [replaced.photoName]);
  return enrolled;
}

/** A person's reference JPEG, or null. */
export async function readReference(ctx, userId) {
  const face = await ctx.store.get('faces', {userId});
  return face && readPhoto(ctx, face.photoName);
}
