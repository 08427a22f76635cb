import {setMaxListeners} from 'node:events';
import {fileURLToPath} from 'node:url';
import workerpool from 'workerpool';

const WORKER = fileURLToPath(new URL('worker.js', import.meta.url));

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
      // The server's own settings, keys included, stay out of the process that parses uploads.
      env: {ORT_DISABLE_TELEMETRY: '1'},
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
