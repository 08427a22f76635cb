/**
 * Work that no request waits for. Every server runs every job, so each must be
 * safe to run twice at once.
 */
export function createJobs(log) {
  const jobs = new Map();
  const running = new Set();
  const timers = [];
  let isStopping = false;

  function background(name, work) {
    const task = Promise.resolve()
      .then(work)
      .catch(err => log.error({err, job: name}, 'A job failed'))
      .finally(() => running.delete(task));
    running.add(task);
    return task;
  }

  function repeat(name, {work, intervalMs}) {
    let current = null;
    const timer = setInterval(() => {
      current ??= background(name, work).then(() => (current = null));
    }, intervalMs);
    timers.push(timer);
  }

  async function idle() {
    while (running.size > 0) await Promise.all(running);
  }

  return {
    /** Runs before the server listens. A failure stops it from starting. */
    atStart: (name, work) => void jobs.set(name, {work}),

    every: (name, intervalMs, work) => void jobs.set(name, {work, intervalMs}),

    /** Starts work now. A failure is logged, and shutting down waits for it. */
    background: (name, work) => void background(name, work),

    /** Runs a registered job now, out of turn. */
    run: name => jobs.get(name).work(),

    idle,

    /** Whether the server is shutting down, so that work which can wait should. */
    isStopping: () => isStopping,

    async start() {
      for (const job of jobs.values()) {
        if (!job.intervalMs) await job.work();
      }
      jobs.forEach((job, name) => job.intervalMs && repeat(name, job));
    },

    async stop() {
      isStopping = true;
      timers.splice(0).forEach(timer => clearInterval(timer));
      await idle();
    },
  };
}
