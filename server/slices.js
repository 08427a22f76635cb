import {setImmediate as nextTurn} from 'node:timers/promises';

const ROWS_PER_SLICE = 2000;

/** A long list in slices, with a pause between them in which the server answers other requests. */
export async function* inSlices(rows, size = ROWS_PER_SLICE) {
  for (let at = 0; at < rows.length; at += size) {
    if (at > 0) await nextTurn();
    yield rows.slice(at, at + size);
  }
}
