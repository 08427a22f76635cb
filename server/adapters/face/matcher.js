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
  const pool = createProcessPool({processes, maxQueue, timeoutMs, log});
  const started = pool.start();
  let hasStarted = false;
  started.then(
    () => (hasStarted = true),
    error => log?.error({err: error}, 'The face matcher did not start'),
  );

  return {
    ready: () => started,
    isReady: () => hasStarted,
    analyse: (jpeg, {enrolling = false} = {}) =>
      pool.analyse(jpeg, {enrolling}),
    score,
    isCloserToAnother,
    close: pool.close,
  };
}
