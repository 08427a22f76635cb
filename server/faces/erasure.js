import {clearPersonal} from '../record/personalData.js';

/** A selfie's score is copied to the entry that it starts, if it starts one. That is one score. */
function distinctScores(selfies, entries) {
  const copied = new Set(entries.map(({clientId}) => clientId));
  return (
    entries.length + selfies.filter(row => !copied.has(row.clientId)).length
  );
}

export const countScores = async (db, userId) =>
  distinctScores(
    await db.list('selfies', {userId}, {columns: ['clientId']}),
    await db.list(
      'entries',
      {userId, faceScore: {not: null}},
      {columns: ['clientId']},
    ),
  );

/**
 * Removes a person's reference, template, selfies and scores from the database, and withdraws
 * their consent. The caller removes the files in `photoNames` once the write has committed.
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
    references: references.length,
    selfies: selfies.length,
    faceScores: distinctScores(selfies, scored),
    photoNames: [...references, ...selfies]
      .map(row => row.photoName)
      .filter(Boolean),
  };
}
