import {eraseFaceRows} from '../../../faces/erasure.js';

/** Erases a person's reference, selfies and scores. Each entry keeps its pass or fail. */
export async function eraseFace(ctx, w, {id}) {
  const {photoNames, ...counts} = await eraseFaceRows(w, id);
  return {photoNames, counts};
}
