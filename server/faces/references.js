import {randomUUID} from 'node:crypto';
import {allowsLearning} from '@punchwell/rules/faceCheck';
import {Refusal} from '@punchwell/rules/refusal';
import {noteAccessChange} from '../accounts/accessChanges.js';
import {readPhoto, removePhotos, savePhoto} from './photos.js';

async function writeReference(w, caller, sealed, consentVersion) {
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
    consentVersion,
    consentAt: w.now,
    enrolledAt: w.now,
    learnedAt: [],
    misses: replaced?.misses ?? [],
  };
  await w.tx.upsert('faces', face, ['userId']);
  if (replaced)
    await noteAccessChange(w, user.id, 'faces', {ids: [replaced.id]});
  const enrolled = await w.update('users', user.id, {
    enrolledAt: w.now,
    everEnrolled: true,
    faceLearns: allowsLearning(consentVersion),
    reenrolledAt: user.everEnrolled ? w.now : null,
  });
  return {enrolled, replaced};
}

/**
 * Makes an analysed photo a person's reference, with nothing learned, and records their consent.
 * `caller` is their row as it was when they gave it. Answers with the row as it is now.
 */
export async function saveReference(
  ctx,
  caller,
  {photo, template, fingerprint},
  consentVersion,
) {
  const sealed = {
    // Whoever can reset a PIN or change an address could otherwise get at the photo.
    photoName: caller.atKiosk ? null : await savePhoto(ctx, photo),
    kioskId: caller.atKiosk ?? null,
    template: ctx.cipher.encrypt(template),
    fingerprint: ctx.cipher.encrypt(fingerprint),
  };
  const {enrolled, replaced} = await ctx
    .write(caller.orgId, w => writeReference(w, caller, sealed, consentVersion))
    .catch(async error => {
      if (error instanceof Refusal) await removePhotos(ctx, [sealed.photoName]);
      throw error;
    });
  if (replaced) await removePhotos(ctx, [replaced.photoName]);
  return enrolled;
}

/** Records that an enrolled person has agreed to a later consent text. Answers with their row. */
export const renewConsent = (ctx, {id: userId, orgId}, consentVersion) =>
  ctx.write(orgId, async w => {
    const face = await w.tx.lock('faces', {userId});
    if (!face) throw new Refusal('not_found');
    if (consentVersion <= face.consentVersion)
      return w.tx.get('users', {id: userId});
    await w.tx.update('faces', {userId}, {consentVersion, consentAt: w.now});
    return w.update('users', userId, {
      faceLearns: allowsLearning(consentVersion),
    });
  });

/** A person's reference JPEG, or null. */
export async function readReference(ctx, userId) {
  const face = await ctx.store.get('faces', {userId});
  return face?.photoName ? readPhoto(ctx, face.photoName) : null;
}
