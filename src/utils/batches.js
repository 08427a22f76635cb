/** Hands items to `take` at once after a lull, and together every `gapMs()` while they keep coming. */
export function createBatches(take, gapMs) {
  const waiting = [];
  let timer = null;

  function flush() {
    clearTimeout(timer);
    timer = null;
    if (waiting.length > 0) take(waiting.splice(0));
  }

  function next() {
    const isLull = waiting.length === 0;
    flush();
    if (!isLull) timer = setTimeout(next, gapMs());
  }

  return {
    add(item) {
      waiting.push(item);
      if (timer === null) next();
    },
    flush,
  };
}
