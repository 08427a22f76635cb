import {setMaxListeners} from 'node:events';
import {fileURLToPath} from 'node:url';
import workerpool from 'workerpool';

const WORKER = fileURLToPath(new URL('worker.js', import.meta.url));

// The server's own settings, keys included, stay out of the process that parses uploads.
const ENVIRONMENT = {
  ORT_DISABLE_TELEMETRY: '1',
  // Without these two, glibc keeps about 80 MB that loading the models has freed.
  // The threshold lies just above a decoded selfie, whose memory is better reused.
  MALLOC_MMAP_THRESHOLD_: '1000000',
  MALLOC_ARENA_MAX: '1',
};

/**
 * Runs the pipeline in child processes. Threads won't do: stopping one that is
 * inside onnxruntime aborts the whole server.
 *
 * Give it no more than `processes` photos at once: workerpool's own queue stalls
 * when a process dies.
 */
export function createProcessPool({processes, timeoutMs, log}) {
  const stopping = new AbortController();
  setMaxListeners(Infinity, stopping.signal);
  const pool = workerpool.pool(WORKER, {
    workerType: 'process',
    maxWorkers: processes,
    forkOpts: {
      serialization: 'advanced',
      signal: stopping.signal,
      killSignal: 'SIGKILL',
      env: ENVIRONMENT,
    },
  });

  // A dead process is replaced only once a photo has been handed to it, and all may be dead.
  async function analyse(jpeg, options, retries = processes) {
    try {
      return await pool.exec('analyse', [jpeg, options]).timeout(timeoutMs);
    } catch (error) {
      if (retries === 0 || !(error instanceof workerpool.TerminateError)) {
        throw error;
      }
      log?.warn({err: error}, 'A face process died');
      return analyse(jpeg, options, retries - 1);
    }
  }

  return {
    /** Resolves to the processes' ids once all have loaded their models. */
    start: () =>
      Promise.all(Array.from({length: processes}, () => pool.exec('pid'))),
    analyse,
    stop: () => stopping.abort(),
  };
}
