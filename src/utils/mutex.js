import {Mutex} from 'async-mutex';

/** Makes `runExclusive(task)`, which starts each task once the one before it has succeeded or failed. */
export function createMutex() {
  const mutex = new Mutex();
  return task => mutex.runExclusive(() => task());
}
