import fastq from 'fastq';
import {busyError, failedError} from './errors.js';
import {isReused} from './fingerprint.js';
import {checkPlatform} from './platform.js';
import {createProcessPool} from './processPool.js';
import {learnedCount} from './reference.js';
import {canLearn, isCloserToAnother, learn, score} from './scoring.js';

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
  checkPlatform();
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

  async function run({jpeg, options}) {
    try {
      return await pool.analyse(jpeg, options);
    } catch (error) {
      throw failedError(error);
    }
  }

  return {
    ready: () => started,
    isReady: () => hasStarted && !isClosed,

    /**
     * Resolves to `{problem}` if the photo needs retaking, and otherwise to:
     * - `template`, for `score`, `isCloserToAnother` and `learn`. An enrolled one is a reference.
     * - `photo`, the JPEG to keep: upright, and with no metadata.
     * - `fingerprint`, for `isReused`. It is face data, like the other two buffers.
     * - `hasTurned`, whether one of `turned` shows the same head from another side.
     *
     * @param {Buffer} jpeg a still that faces the camera
     * @param {object} [options]
     * @param {boolean} [options.enrolling] refuse a photo too unclear to be a reference
     * @param {Buffer[]} [options.turned] later stills. One that can't be used shows no turn
     * @param {Buffer} [options.reference] the one it will be scored against. A plain match then
     *   takes half the time, but can't be learned from: leave this out while learning
     */
    async analyse(jpeg, {enrolling, turned, reference} = {}) {
      if (isClosed) {
        throw failedError(new Error('The face matcher is closed'));
      }
      if (queue.running() + queue.length() >= processes + maxQueue) {
        throw busyError();
      }
      return queue.push({jpeg, options: {enrolling, turned, reference}});
    },

    score,
    isCloserToAnother,
    isReused,
    canLearn,
    learn,
    learnedCount,

    async close() {
      isClosed = true;
      await queue.drained();
      pool.stop();
    },
  };
}
