import {WAITING} from '@redux/slices/punches';
import {openDisk} from './disk';
import {isFinal} from './errors';
import {askMissing, isExpired, openReceipts} from './receipts';
import {createRecoveryRounds} from './recoveryRounds';

/** Keeps the receipts of a person's punches, and hands back those that a restore has lost. */
export function createRecovery(parts, userId) {
  const {store, device, api, services, request, outbox, now} = parts;
  const receipts = openReceipts(device);
  const post = (path, body) => request({method: 'POST', path, body});
  const isOwn = receipt => receipt.userId === userId;

  async function findLost() {
    const all = await receipts.list();
    if (all.length === 0) return [];
    const {missing, holder} = await askMissing(
      clientIds => post('/punches/missing', {clientIds}),
      all.filter(isOwn),
    );
    const lost = all.filter(receipt =>
      isOwn(receipt)
        ? missing.has(receipt.clientId)
        : receipt.holder === holder,
    );
    // Only now is the time known to be the server's.
    const old = all.filter(receipt => isExpired(receipt, now()));
    if (lost.length === 0 && old.length > 0) await receipts.remove(old);
    return lost;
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
  }

  const rounds = createRecoveryRounds(store, {
    findLost,
    handBack,
    onRecovered() {
      services.sync.now();
      parts.queue.wake();
    },
  });
  const stopListening = api.socket.on('connect', rounds.run);

  return {
    run: rounds.run,
    watchRequest: rounds.watchRequest,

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
      stopListening();
      rounds.stop();
      // Someone who has been deactivated can't sign in again to do this.
      if (store.getState().session.ended === 'account_deactivated')
        await rounds.run();
    },
  };
}
