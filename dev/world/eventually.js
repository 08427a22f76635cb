import {performance} from 'node:perf_hooks';
import {setTimeout as pause} from 'node:timers/promises';

const TIMEOUT_MS = 15_000;
const INTERVAL_MS = 25;

/** Runs `check` until it stops throwing, and gives its result. Fake timers don't affect it. */
export async function eventually(check, {timeoutMs = TIMEOUT_MS} = {}) {
  const deadline = performance.now() + timeoutMs;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (performance.now() > deadline) {
        throw error;
      }
    }
    await pause(INTERVAL_MS);
  }
}
