/** Makes `inTurn(task)`, which starts each task once the one before it has ended, however it did. */
export function createTurns() {
  let last = Promise.resolve();
  return task => {
    const done = last.then(() => task());
    last = done.catch(() => {});
    return done;
  };
}

/** Runs one round at a time. All who ask during a round share the next, so it begins after they asked. */
export function createRounds(round) {
  let running = null;
  let following = null;

  function run() {
    if (!running) {
      running = round().finally(() => (running = null));
      return running;
    }
    following ??= running.then(() => {
      following = null;
      return run();
    });
    return following;
  }

  return {run, isRunning: () => running !== null};
}
