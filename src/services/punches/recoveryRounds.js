import {groupBy} from '@punchwell/rules/totals';
import {watch} from '@redux/watch';
import {coalesce} from '@utils/coalesce';
import {isUnreached} from './errors';

const RETRY_MS = 30000;
/** After this many fruitless rounds, the rest of the app stops waiting. The rounds go on. */
const MOST_FAILURES = 5;

const selectReachable = state => state.connection.reachable;

/**
 * Hands back the receipts that `findLost()` gives, one entry's at a time, until there are none,
 * and tries again after a failure.
 */
export function createRecoveryRounds(store, {findLost, handBack, onRecovered}) {
  let recovered = 0;
  let failures = 0;
  let timer = null;
  let isStopped = false;

  /** Oldest first. An entry that the server fails on holds up no other. */
  async function handBackAll(lost) {
    let fault = null;
    for (const ofOneEntry of groupBy(lost, each => each.entryId).values()) {
      try {
        await handBack(ofOneEntry);
        recovered += 1;
        failures = 0;
      } catch (error) {
        fault = error;
        if (isUnreached(fault)) break;
      }
    }
    if (fault) throw fault;
    onRecovered();
  }

  async function recover(lostBefore = Infinity) {
    const lost = await findLost();
    if (lost.length >= lostBefore) throw new Error('Punches are still lost');
    if (lost.length === 0) return;
    await handBackAll(lost);
    await recover(lost.length);
  }

  /** Resolves with the error of a round that failed. */
  const {run} = coalesce(async () => {
    clearTimeout(timer);
    try {
      await recover();
      failures = 0;
      return null;
    } catch (error) {
      if (!isUnreached(error)) failures += 1;
      if (!isStopped) timer = setTimeout(run, RETRY_MS);
      return error;
    }
  });

  // A restore cuts every connection, so each new one may be to a server that has lost something.
  const unwatch = watch(store, selectReachable, isSo => isSo && run());

  return {
    run,

    /**
     * Called as a request leaves. Gives a function that hands back whatever is lost, and says
     * whether the server lacked any punches when it answered. That rejects if it can't tell yet.
     */
    watchRequest() {
      const recoveredBefore = recovered;
      return async () => {
        const error = await run();
        if (recovered > recoveredBefore) return true;
        if (error && failures < MOST_FAILURES) throw error;
        return false;
      };
    },

    stop() {
      isStopped = true;
      unwatch();
      clearTimeout(timer);
    },
  };
}
