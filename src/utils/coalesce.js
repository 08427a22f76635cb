/**
 * Runs `task` once at a time. Calls of `run` that arrive meanwhile share one more run, which
 * starts when the current one ends.
 */
export function coalesce(task) {
  let running = null;
  let following = null;

  function runAgain() {
    following = null;
    return run();
  }

  function run() {
    if (!running) {
      running = task().finally(() => (running = null));
      return running;
    }
    following ??= running.then(runAgain, runAgain);
    return following;
  }

  return {run, isRunning: () => running !== null};
}
