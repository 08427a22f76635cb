/** Makes `runExclusive(task)`, which starts each task once the one before it has succeeded or failed. */
export function createMutex() {
  let last = Promise.resolve();
  return task => {
    const done = last.then(() => task());
    last = done.catch(() => {});
    return done;
  };
}
