import {once} from 'node:events';
import {Worker} from 'node:worker_threads';
import {Refusal} from '@punchwell/rules/refusal';

const WORKER = new URL('worker.js', import.meta.url);
const MOST_MEMORY_MB = 256;
const MOST_MS = 20_000;

/** `readStaffList` in a thread of its own, so that no file can stall the server or use up its memory. */
export async function readStaffListInThread(asked) {
  const worker = new Worker(WORKER, {
    workerData: asked,
    resourceLimits: {maxOldGenerationSizeMb: MOST_MEMORY_MB},
  });
  try {
    const signal = AbortSignal.timeout(MOST_MS);
    const [{list, code, details}] = await once(worker, 'message', {signal});
    if (code) throw new Refusal(code, details);
    return list;
  } catch (error) {
    const isTooMuch = ['ERR_WORKER_OUT_OF_MEMORY', 'ABORT_ERR'].includes(
      error.code,
    );
    throw isTooMuch ? new Refusal('import_too_much') : error;
  } finally {
    await worker.terminate();
  }
}
