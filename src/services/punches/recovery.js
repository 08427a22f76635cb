import {msBetween} from '@punchwell/rules/calendar';
import {MOST_PUNCHES_CHECKED, RECEIPT_LIFE_MS} from '@punchwell/rules/restores';
import {groupBy} from '@punchwell/rules/totals';
import {WAITING} from '@redux/slices/punches';
import {watch} from '@redux/watch';
import {coalesce} from '@utils/coalesce';
import {openDisk} from './disk';
import {isFinal, isUnreached} from './errors';
import {openReceipts} from './receipts';

const RETRY_MS = 30000;
/** After this many fruitless rounds, the rest of the app stops waiting. The rounds go on. */
const MOST_FAILURES = 5;

const selectReachable = state => state.connection.reachable;

/** Keeps the receipts of a person's punches, and hands back those that a restore has lost. */
export function createRecovery(parts, userId) {
  const {store, device, api, services, request, outbox, now} = parts;
  const receipts = openReceipts(device);
  const post = (path, body) => request({method: 'POST', path, body});
  const isOwn = receipt => receipt.userId === userId;
  let recovered = 0;
  let failures = 0;
  let timer = null;

  async function findLost(all) {
    const unchecked = all.filter(isOwn).map(({clientId}) => clientId);
    const missing = [];
    let answer;
    do {
      const clientIds = unchecked.splice(0, MOST_PUNCHES_CHECKED);
      answer = await post('/punches/missing', {clientIds});
      missing.push(...answer.missing);
    } while (unchecked.length > 0);
    return all.filter(receipt =>
      isOwn(receipt)
        ? missing.includes(receipt.clientId)
        : receipt.holder === answer.holder,
    );
  }

  const enqueue = item =>
    outbox.find(item.clientId) ??
    outbox.add({...item, status: WAITING, selfie: false});

  /** The restore lost the account that this person had, so what it left here is now theirs. */
  async function inherit(theirs) {
    const disk = openDisk(device, theirs[0].userId);
    for (const item of (await disk.load()).items) await enqueue(item);
    await disk.wipe();
    for (const receipt of theirs) await receipts.keep({...receipt, userId});
    await receipts.remove(theirs);
  }

  /** A server that has lost its key too still takes one's own punch, on the phone's word. */
  async function doWithout(receipt) {
    if (!isOwn(receipt)) return receipts.keep({...receipt, holder: null});
    const {clientId, kind, entryName, siteId, jobId, recordedAt: at} = receipt;
    await enqueue({clientId, kind, entryId: entryName, siteId, jobId, at});
    return receipts.remove([receipt]);
  }

  /** An entry's last receipt brings back all of it, so nobody ever sees it half done. */
  async function handBack(ofOneEntry) {
    const last = ofOneEntry.at(-1);
    try {
      await post('/punches/recover', {sealed: last.sealed});
      if (!isOwn(last)) await inherit(ofOneEntry);
    } catch (error) {
      if (!isFinal(error)) throw error;
      for (const receipt of ofOneEntry) await doWithout(receipt);
    }
    recovered += 1;
    failures = 0;
  }

  /** Oldest first. An entry that the server fails on holds up no other. */
  async function handBackAll(lost) {
    let fault = null;
    for (const ofOneEntry of groupBy(lost, each => each.entryId).values()) {
      await handBack(ofOneEntry).catch(error => (fault = error));
      if (fault && isUnreached(fault)) break;
    }
    if (fault) throw fault;
    services.sync.now();
    parts.queue.wake();
  }

  async function recover(lostBefore = Infinity) {
    const all = await receipts.list();
    if (all.length === 0) return;
    const lost = await findLost(all);
    if (lost.length >= lostBefore) throw new Error('Punches are still lost');
    if (lost.length > 0) {
      await handBackAll(lost);
      await recover(lost.length);
      return;
    }
    // Only now is the time known to be the server's.
    const old = all.filter(
      ({arrivedAt}) => msBetween(arrivedAt, now()) > RECEIPT_LIFE_MS,
    );
    if (old.length > 0) await receipts.remove(old);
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
      if (outbox.isOpen()) timer = setTimeout(run, RETRY_MS);
      return error;
    }
  });

  // A restore cuts every connection, so each new one may be to a server that has lost something.
  const cleanups = [
    api.socket.on('connect', run),
    watch(store, selectReachable, isReachable => isReachable && run()),
  ];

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

    keep: ({clientId, kind, entryId: entryName, siteId, jobId}, receipt) =>
      receipts.keep({
        ...receipt,
        userId,
        clientId,
        kind,
        entryName,
        siteId,
        jobId,
      }),

    async stop() {
      cleanups.forEach(cleanup => cleanup());
      // Someone who has been deactivated can't sign in again to do this.
      if (store.getState().session.ended === 'account_deactivated') await run();
      clearTimeout(timer);
    },
  };
}
