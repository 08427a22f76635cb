import {eraseFaceRows} from '../../../faces/erasure.js';

/** Erases a person's reference, selfies and scores. Each entry keeps its pass or fail. */
export async function eraseFace(ctx, w, {id: userId}) {
  const {photoNames, ...counts} = await eraseFaceRows(w, userId);
  // With a new revision, each entry replaces its copy on every phone, however old it is.
  const scored = await w.tx.update(
    'entries',
    {userId, faceScore: {not: null}},
    {faceScore: null, revision: w.revision},
  );
  return {photoNames, counts: {...counts, faceScores: scored.length}};
}
