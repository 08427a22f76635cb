import {mustTurn} from '@punchwell/rules/faceCheck';
import {faceResultOf, isLocked, lockRefusal} from '@punchwell/rules/lockout';
import {clampTime, tappedBy} from '@punchwell/rules/punches';
import {Refusal} from '@punchwell/rules/refusal';
import {analysePhoto} from '../../faces/analysis.js';
import {withFingerprint} from '../../faces/fingerprints.js';
import {createGallery} from '../../faces/gallery.js';
import {isReadyToLearn} from '../../faces/learning.js';
import {removePhotos, savePhoto} from '../../faces/photos.js';
import {checkMayPunch} from '../../record/punches.js';
import {readPunch} from './readPunch.js';
import {keepMissedTurn, keepResult} from './selfieResults.js';

// Rounded down, so that a score that failed never reads as the pass mark.
const shown = score => Math.floor(score * 1000 + 1e-9) / 1000;

function checkMayMatch(user, face, tap, now) {
  if (!tap.queued && !user.atKiosk && isLocked(user.lockedUntil, now))
    throw lockRefusal(user.lockedUntil, now);
  if (tap.queued && tappedBy(user.faceErasedAt, tap, now))
    throw new Refusal('face_erased');
  if (!face) throw new Refusal('face_not_enrolled');
  // `user` was read before the upload, and an erasure and a new enrolment fit into a slow one.
  if (face.enrolledAt > user.enrolledAt) throw new Refusal('face_erased');
}

/** Makes the face check of a clock-in: one result for each person and `clientId`. */
export function createSelfieCheck(ctx) {
  const {store, cipher, faceMatcher, clock, log} = ctx;
  const gallery = createGallery(ctx);

  async function match(user, own, template) {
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

  async function keep(check) {
    // A kiosk's photo may show a colleague, and whoever can reset a PIN could get at it.
    const keepsPhoto = check.mayKeep && !check.user.atKiosk;
    const photoName = keepsPhoto ? await keepPhoto(check.found.photo) : null;
    let stored;
    try {
      const selfie = {...check.selfie, photoName};
      stored = await keepResult(ctx, {...check, selfie});
      return stored;
    } finally {
      if (photoName && stored?.photoName !== photoName)
        await removePhotos(ctx, [photoName]);
    }
  }

  async function checkNew(check, body) {
    const {org, user, face, takenAt} = check;
    const {clientId, photo, turned = [], queued = false} = body;
    // One that doesn't say when it was taken may be from before the erasure.
    const mayKeep = !(queued && !body.at && user.faceErasedAt);
    const own = cipher.decrypt(face.template);
    const mayTeach =
      mayKeep &&
      turned.length > 0 &&
      faceMatcher.canLearn(own) &&
      isReadyToLearn(org, face, takenAt);
    const reference = mayTeach ? undefined : own;
    const found = await analysePhoto(ctx, user, photo, {turned, reference});
    const result = await match(user, own, found.template);

    const lacksTurn = mustTurn(org, user) && !found.hasTurned;
    const canRetake = !queued && turned.length > 0;
    if (result.faceResult === 'pass' && lacksTurn && canRetake) {
      await keepMissedTurn(ctx, face);
      throw new Refusal('no_turn');
    }
    const sent = {userId: user.id, kioskId: user.atKiosk ?? null, clientId};
    const selfie = {...sent, queued, lacksTurn, ...result};
    return keep({...check, found, mayKeep, mayTeach, selfie});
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
    const [earlier, enrolled, org] = await Promise.all([
      store.get('selfies', {userId: user.id, clientId: tap.clientId}),
      store.get('faces', {userId: user.id}),
      store.get('orgs', {id: user.orgId}),
    ]);
    if (earlier) return earlier;
    checkMayMatch(user, enrolled, tap, now);
    const face = await withFingerprint(ctx, user, enrolled);
    const takenAt = clampTime(null, tap.at, now);
    return checkNew({org, user, face, takenAt}, body);
  };
}
