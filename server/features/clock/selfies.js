import {
  CONSENT_VERSION,
  faceResultOf,
  isLocked,
  lockRefusal,
} from '@punchwell/rules/lockout';
import {tappedBy} from '@punchwell/rules/punches';
import {Refusal} from '@punchwell/rules/refusal';
import {analysePhoto} from '../../faces/analysis.js';
import {createGallery} from '../../faces/gallery.js';
import {removePhotos, savePhoto} from '../../faces/photos.js';
import {checkMayPunch} from '../../record/punches.js';
import {readPunch} from './readPunch.js';
import {keepResult} from './selfieResults.js';

// Rounded down, so that a score that failed never reads as the pass mark.
const shown = score => Math.floor(score * 1000 + 1e-9) / 1000;

function checkMayMatch(user, face, tap, now) {
  if (!tap.queued && isLocked(user.lockedUntil, now))
    throw lockRefusal(user.lockedUntil, now);
  if (tap.queued && tappedBy(user.faceErasedAt, tap, now))
    throw new Refusal('face_erased');
  if (face?.consentVersion !== CONSENT_VERSION)
    throw new Refusal('face_not_enrolled');
  // `user` was read before the upload, and an erasure and a new enrolment fit into a slow one.
  if (face.consentAt > user.enrolledAt) throw new Refusal('face_erased');
}

/** Makes the face check of a clock-in: one result for each person and `clientId`. */
export function createSelfieCheck(ctx) {
  const {store, cipher, faceMatcher, clock, log} = ctx;
  const gallery = createGallery(ctx);

  async function match(user, face, template) {
    const own = cipher.decrypt(face.template);
    const score = faceMatcher.score(template, own);
    const faceResult = faceResultOf(score);
    const lookalike =
      faceResult === 'pass' &&
      faceMatcher.isCloserToAnother(
        template,
        own,
        await gallery.coworkersOf(user),
      );
    return {faceScore: shown(score), faceResult, lookalike};
  }

  // A full disk costs the photo, and not the clock-in.
  const keepPhoto = photo =>
    savePhoto(ctx, photo).catch(error => {
      log.error({err: error}, 'A selfie could not be saved');
      return null;
    });

  async function checkNew(user, face, body) {
    const {clientId, queued = false} = body;
    const {photo, template} = await analysePhoto(ctx, user, body.photo);
    const result = await match(user, face, template);
    const mayPredateErasure = queued && !body.at && user.faceErasedAt;
    const photoName = mayPredateErasure ? null : await keepPhoto(photo);
    let stored;
    try {
      const selfie = {userId: user.id, clientId, queued, photoName, ...result};
      stored = await keepResult(ctx, face, selfie);
      return stored;
    } finally {
      if (photoName && stored?.photoName !== photoName)
        await removePhotos(ctx, [photoName]);
    }
  }

  return async function checkSelfie(user, body) {
    const now = clock.now();
    const tap = readPunch(body, now);
    // A queued selfie needn't say when it was taken: its clock-in does.
    checkMayPunch(
      user,
      {...tap, at: body.at ?? user.deactivatedAt ?? now},
      now,
    );
    const [earlier, face] = await Promise.all([
      store.get('selfies', {userId: user.id, clientId: tap.clientId}),
      store.get('faces', {userId: user.id}),
    ]);
    if (earlier) return earlier;
    checkMayMatch(user, face, tap, now);
    return checkNew(user, face, body);
  };
}
