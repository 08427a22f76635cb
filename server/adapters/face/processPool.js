import {fileURLToPath} from 'node:url';
import workerpool from 'workerpool';
import {busyError, failedError} from './errors.js';

const WORKER = fileURLToPath(new URL('worker.js', import.meta.url));
const CLOSE_TIMEOUT_MS = 3000;

// workerpool learns that an idle process has died only when it hands it the next task.
const NEVER_STARTED = 'Worker is terminated';

/**
 * Runs the pipeline in child processes. Threads won't do: stopping one that is
 * inside onnxruntime aborts the whole server.
 */
export function createProcessPool({processes, maxQueue, timeoutMs, log}) {
  const pool = workerpool.pool(WORKER, {
    workerType: 'process',
    minWorkers: processes,
    maxWorkers: processes,
    forkOpts: {
      serialization: 'advanced',
      // The server's own settings, keys included, stay out of the process that parses uploads.
      env: {ORT_DISABLE_TELEMETRY: '1'},
    },
  });
  let isClosed = false;

  async function run(jpeg, options) {
    if (isClosed) {
      throw failedError(new Error('The face matcher is closed'));
    }
    let pid;
    try {
      return await pool
        .exec('analyse', [jpeg, options], {on: started => ({pid} = started)})
        .timeout(timeoutMs);
    } catch (error) {
      if (error.message === NEVER_STARTED) {
        return run(jpeg, options);
      }
      if (pid && error instanceof workerpool.Promise.TimeoutError) {
        process.kill(pid, 'SIGKILL');
      }
      log?.error({err: error}, 'A face check failed');
      throw failedError(error);
    }
  }

  return {
    /** Resolves once every process has loaded its models: each one holds a task until then. */
    async start() {
      const pids = await Promise.all(
        Array.from({length: processes}, () => pool.exec('pid')),
      );
      log?.info({pids}, 'The face matcher is ready');
    },

    async analyse(jpeg, options) {
      const {idleWorkers, pendingTasks} = pool.stats();
      if (pendingTasks >= maxQueue + idleWorkers) {
        throw busyError();
      }
      return run(jpeg, options);
    },

    async close() {
      isClosed = true;
      try {
        await pool.terminate(false, CLOSE_TIMEOUT_MS);
      } catch (error) {
        log?.warn({err: error}, 'A face process did not report its exit');
      }
    },
  };
}
