import {clearPersonal} from '../record/personalData.js';

/** A selfie's score is copied to the entry that it starts, if it starts one. That is one score. */
function distinctScores(selfies, entries) {
  const copied = new Set(entries.map(({clientId}) => clientId));
  return (
    entries.length + selfies.filter(row => !copied.has(row.clientId)).length
  );
}

// A kiosk's photos are never kept, only what was measured in them.
const isOwnPhoto = row => !row.kioskId;

const countsOf = (references, selfies, entries) => ({
  references: references.filter(isOwnPhoto).length,
  ...(!references.every(isOwnPhoto) && {measurements: 1}),
  learned: references.flatMap(face => face.learnedAt).length,
  selfies: selfies.filter(isOwnPhoto).length,
  fingerprints: [...references, ...selfies].filter(row => row.fingerprint)
    .length,
  faceScores: distinctScores(selfies, entries),
});

/** How much of each sort of face data is held about a person. */
export const countFaceData = async (db, userId) =>
  countsOf(
    await db.list(
      'faces',
      {userId},
      {columns: ['learnedAt', 'fingerprint', 'kioskId']},
    ),
    await db.list(
      'selfies',
      {userId},
      {columns: ['clientId', 'fingerprint', 'kioskId']},
    ),
    await db.list(
      'entries',
      {userId, faceScore: {not: null}},
      {columns: ['clientId']},
    ),
  );

/**
 * Removes a person's reference with all that it has learned, their selfies and their scores, and
 * withdraws their consent. The caller removes the files in `photoNames` after the commit.
 */
export async function eraseFaceRows(w, userId) {
  // The reference goes first: a selfie that is being stored holds its lock, so that selfie is
  // in place before the next statement looks, and any later one finds no consent.
  const references = await w.tx.remove('faces', {userId});
  const selfies = await w.tx.remove('selfies', {userId});
  const scored = await clearPersonal(w, userId, 'face');
  await w.update('users', userId, {
    enrolledAt: null,
    reenrolledAt: null,
    faceLearns: false,
    faceErasedAt: w.now,
  });
  return {
    ...countsOf(references, selfies, scored),
    photoNames: [...references, ...selfies]
      .map(row => row.photoName)
      .filter(Boolean),
  };
}
