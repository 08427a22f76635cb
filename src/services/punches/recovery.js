import {msBetween} from '@punchwell/rules/calendar';
import {MOST_PUNCHES_CHECKED, RECEIPT_LIFE_MS} from '@punchwell/rules/restores';
import {selectOrg} from '@redux/selectors';
import {WAITING} from '@redux/slices/punches';
import {watch} from '@redux/watch';
import {coalesce} from '@utils/coalesce';
import {openDisk} from './disk';
import {isFinal} from './errors';
import {openReceipts} from './receipts';

const RETRY_MS = 30000;

const STATE_REFUSALS = [
  'not_found',
  'already_clocked_in',
  'already_on_break',
  'not_on_break',
];

const selectReachable = state => state.connection.reachable;
const selectLastRestore = state => selectOrg(state)?.restores?.at(-1)?.to;

/** Keeps the receipts of a person's punches, and hands back those that a restore has lost. */
export function createRecovery(parts, userId) {
  const {store, device, api, services, request, outbox, now} = parts;
  const receipts = openReceipts(device);
  const post = (path, body) => request({method: 'POST', path, body});
  let recovered = 0;
  let timer = null;

  async function findLost(all) {
    const own = all.filter(receipt => receipt.userId === userId);
    const unchecked = own.map(({clientId}) => clientId);
    const missing = [];
    let answer;
    do {
      const clientIds = unchecked.splice(0, MOST_PUNCHES_CHECKED);
      answer = await post('/punches/missing', {clientIds});
      missing.push(...answer.missing);
    } while (unchecked.length > 0);
    return all.filter(receipt =>
      receipt.userId === userId
        ? missing.includes(receipt.clientId)
        : receipt.holder === answer.holder,
    );
  }

  const enqueue = item =>
    outbox.find(item.clientId) ??
    outbox.add({...item, status: WAITING, selfie: false});

  /** The restore lost the account that this person had, so what it left here is now theirs. */
  async function inherit(receipt) {
    const disk = openDisk(device, receipt.userId);
    for (const item of (await disk.load()).items) await enqueue(item);
    await disk.wipe();
    await receipts.keep({...receipt, userId});
    await receipts.remove([receipt]);
  }

  async function handBack(receipt) {
    const {sealed, clientId, kind, entryId, siteId, recordedAt} = receipt;
    const isOwn = receipt.userId === userId;
    try {
      await post('/punches/recover', {sealed});
      if (!isOwn) await inherit(receipt);
    } catch (error) {
      if (!isFinal(error)) throw error;
      if (!isOwn) return receipts.keep({...receipt, holder: null});
      // The server has lost its key too. It still takes the punch, on the phone's word.
      await enqueue({clientId, kind, entryId, siteId, at: recordedAt});
    }
    recovered += 1;
  }

  async function recover() {
    const all = await receipts.list();
    if (all.length === 0) return;
    const lost = await findLost(all);
    for (const receipt of lost) await handBack(receipt);
    // Only now is the time known to be the server's.
    const old = all.filter(
      ({arrivedAt}) => msBetween(arrivedAt, now()) > RECEIPT_LIFE_MS,
    );
    if (old.length > 0) await receipts.remove(old);
    if (lost.length > 0) {
      await services.sync.now();
      parts.queue.wake();
    }
  }

  const {run} = coalesce(async () => {
    clearTimeout(timer);
    await recover().catch(() => {
      if (outbox.isOpen()) timer = setTimeout(run, RETRY_MS);
    });
  });

  // A restore cuts every connection, so each new one may be to a server that has lost something.
  const cleanups = [
    api.socket.on('connect', run),
    watch(store, selectReachable, isReachable => isReachable && run()),
    watch(store, selectLastRestore, restoredAt => restoredAt && run()),
  ];

  return {
    /** Called as a live punch leaves. Gives the test of whether only a restore got it refused. */
    watchRefusal() {
      const recoveredBefore = recovered;
      return async ({code}) => {
        if (!STATE_REFUSALS.includes(code)) return false;
        await run();
        if (recovered > recoveredBefore) return true;
        // Entries are never deleted, so another phone has the receipts of this one.
        if (code === 'not_found') await services.sync.now();
        return code === 'not_found';
      };
    },

    keep: ({clientId, kind, entryId, siteId}, receipt) =>
      receipts.keep({...receipt, userId, clientId, kind, entryId, siteId}),

    async stop() {
      cleanups.forEach(cleanup => cleanup());
      // Someone who has been deactivated can't sign in again to do this.
      if (store.getState().session.ended === 'account_deactivated') await run();
      clearTimeout(timer);
    },
  };
}
