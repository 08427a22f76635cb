import fastq from 'fastq';
import {busyError, failedError} from './errors.js';
import {createProcessPool} from './processPool.js';
import {isCloserToAnother, score} from './scoring.js';

// About two seconds of work for each process.
const QUEUE_PER_PROCESS = 50;
const TIMEOUT_MS = 15_000;

/**
 * The server's face matcher. docs/face-check.md describes its interface.
 *
 * @param {object} [options]
 * @param {number} [options.processes] how many photos are analysed at once
 * @param {number} [options.maxQueue] how many more may wait
 * @param {number} [options.timeoutMs] how long a process may take over one photo
 * @param {object} [options.log] a pino logger
 */
export function createFaceMatcher({
  processes = 2,
  maxQueue = processes * QUEUE_PER_PROCESS,
  timeoutMs = TIMEOUT_MS,
  log,
} = {}) {
  const pool = createProcessPool({processes, timeoutMs, log});
  const queue = fastq.promise(run, processes);
  let hasStarted = false;
  let isClosed = false;

  const started = pool.start().then(pids => {
    hasStarted = true;
    log?.info({pids}, 'The face matcher is ready');
  });
  started.catch(error => {
    if (!isClosed) {
      log?.error({err: error}, 'The face matcher did not start');
    }
  });

  async function run({jpeg, enrolling}) {
    try {
      return await pool.analyse(jpeg, {enrolling});
    } catch (error) {
      throw failedError(error);
    }
  }

  return {
    ready: () => started,
    isReady: () => hasStarted && !isClosed,

    async analyse(jpeg, {enrolling = false} = {}) {
      if (isClosed) {
        throw failedError(new Error('The face matcher is closed'));
      }
      if (queue.running() + queue.length() >= processes + maxQueue) {
        throw busyError();
      }
      return queue.push({jpeg, enrolling});
    },

    score,
    isCloserToAnother,

    async close() {
      isClosed = true;
      await queue.drained();
      pool.stop();
    },
  };
}
