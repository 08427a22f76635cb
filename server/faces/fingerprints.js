import {faceResultOf} from '@punchwell/rules/lockout';
import {analysePhoto} from './analysis.js';
import {readPhoto} from './photos.js';

// A fingerprint tells a copy of a photo from a new one. Each is sealed in its photo's row.

// Several times what a month of shifts leaves.
const MOST_COMPARED = 200;

/** Whether a photo is a copy of the person's reference, or of a selfie that is still kept. */
export async function isCopy({cipher, faceMatcher}, db, face, fingerprint) {
  const selfies = await db.list(
    'selfies',
    {userId: face.userId, fingerprint: {not: null}},
    {columns: ['fingerprint'], orderBy: ['-checkedAt'], limit: MOST_COMPARED},
  );
  const earlier = [face, ...selfies]
    .filter(row => row.fingerprint)
    .map(row => cipher.decrypt(row.fingerprint));
  return faceMatcher.isReused(fingerprint, earlier);
}

async function analyseKeptPhoto(ctx, user, {photoName}) {
  const jpeg = await readPhoto(ctx, photoName);
  return jpeg && analysePhoto(ctx, user, jpeg);
}

async function reanalyse(ctx, user, face) {
  const {store, files, cipher, faceMatcher} = ctx;
  const found = await analyseKeptPhoto(ctx, user, face);
  if (!found) return face;
  const likeness = faceMatcher.score(
    found.template,
    cipher.decrypt(face.template),
  );
  const key = {userId: user.id, id: face.id};
  return store.transaction(async tx => {
    const [updated] = await tx.update(
      'faces',
      {...key, fingerprint: null},
      {
        template: cipher.encrypt(found.template),
        fingerprint: cipher.encrypt(found.fingerprint),
      },
    );
    // The row stays locked meanwhile, so an erasure can't miss the file.
    if (updated && faceResultOf(likeness) === 'fail')
      await files.write(face.photoName, cipher.encrypt(found.photo));
    return updated ?? (await tx.get('faces', key)) ?? face;
  });
}

/**
 * A reference from version 1.0 has no fingerprint, and may be of a photo that lay on its side.
 * Analysing that photo again mends both. If that fails, the reference serves as it is.
 */
export async function withFingerprint(ctx, user, face) {
  if (face.fingerprint) return face;
  return reanalyse(ctx, user, face).catch(error => {
    ctx.log.warn({err: error}, 'A reference photo could not be analysed again');
    return face;
  });
}
