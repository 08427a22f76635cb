import {setImmediate as nextTurn} from 'node:timers/promises';

const ROWS_PER_SLICE = 2000;

/** A long list in slices, with a pause between them in which the server answers other requests. */
export async function* inSlices(rows, size = ROWS_PER_SLICE) {
  for (let at = 0; at < rows.length; at += size) {
    if (at > 0) await nextTurn();
    yield rows.slice(at, at + size);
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
