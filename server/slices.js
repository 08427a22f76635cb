import {setImmediate as nextTurn} from 'node:timers/promises';

const ROWS_PER_SLICE = 2000;

/** A list cut into lists of `size`. */
export const slicesOf = (rows, size) =>
  Array.from({length: Math.ceil(rows.length / size)}, (_, i) =>
    rows.slice(i * size, (i + 1) * size),
  );

/** A long list in slices, with a pause between them in which the server answers other requests. */
export async function* inSlices(rows, size = ROWS_PER_SLICE) {
  for (const [i, slice] of slicesOf(rows, size).entries()) {
    if (i > 0) await nextTurn();
    yield slice;
  }
}

/** Each `[item, await read(item)]` in turn. The next is read meanwhile, so the database and the server both work. */
export async function* readingAhead(items, read) {
  const begin = at => {
    const reading = at < items.length ? read(items[at]) : undefined;
    // A failure is thrown in its turn, or not at all if nobody gets that far.
    reading?.catch(() => {});
    return reading;
  };
  let next = begin(0);
  for (const [at, item] of items.entries()) {
    const current = next;
    next = begin(at + 1);
    yield [item, await current];
  }
}
