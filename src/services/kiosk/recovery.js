import {MINUTE_MS, addMs} from '@punchwell/rules/calendar';
import {groupBy} from '@punchwell/rules/totals';
import {isFinal} from '../punches/errors';
import {askMissing, isExpired, openReceipts} from '../punches/receipts';
import {createRecoveryRounds} from '../punches/recoveryRounds';

const SET_ASIDE_MS = 5 * MINUTE_MS;

/** What is kept in memory of a receipt. A busy door has thousands, and most of each is its sealed text. */
const labelOf = ({userId, clientId, entryId, arrivedAt}) => ({
  userId,
  clientId,
  entryId,
  arrivedAt,
});

/**
 * Keeps the receipts of everyone's punches, and hands back those that a restore has lost.
 * `enqueue(userId, punch)` queues one that the server can no longer read.
 */
export async function openKioskRecovery(parts, enqueue) {
  const {store, device, services, request, now} = parts;
  const receipts = openReceipts(device);
  const post = (path, body) => request({method: 'POST', path, body});
  const ask = clientIds => post('/kiosk/punches/missing', {clientIds});

  let held = (await receipts.list().catch(() => [])).map(labelOf);
  // A restore loses the latest punches, so the last one found vouches for all before it.
  let unconfirmed = held;
  // Their person must be added again first, so they are tried only now and then.
  const setAside = new Set();
  let retryAt = null;

  async function drop(isUnwanted) {
    const unwanted = held.filter(isUnwanted);
    if (unwanted.length === 0) return;
    const gone = new Set(unwanted);
    held = held.filter(each => !gone.has(each));
    // The one that vouched may be among them.
    unconfirmed = unconfirmed.some(each => gone.has(each)) ? held : unconfirmed;
    await receipts.remove(unwanted);
  }

  /** An entry's last receipt brings back all of it, so the others can go once that is known to have arrived. */
  function confirm(checked) {
    const found = new Set(checked);
    const isNew = each => !found.has(each);
    const [newest] = checked
      .filter(each => !setAside.has(each.clientId))
      .slice(-1);
    unconfirmed = unconfirmed.filter(each => each === newest || isNew(each));
    const waiting = new Set(unconfirmed.filter(isNew));
    const known = held.filter(each => !waiting.has(each));
    const superseded = new Set(
      [...groupBy(known, each => each.entryId).values()].flatMap(ofOneEntry =>
        ofOneEntry.slice(0, -1),
      ),
    );
    const time = now();
    return drop(each => superseded.has(each) || isExpired(each, time));
  }

  async function missingOf(labels) {
    const {missing} = await askMissing(ask, labels);
    setAside.forEach(clientId => missing.delete(clientId));
    return missing;
  }

  async function findLost() {
    if (setAside.size > 0 && retryAt <= now()) {
      setAside.clear();
      unconfirmed = held;
    }
    const checked = unconfirmed;
    if (checked.length === 0) return [];
    if ((await missingOf(checked)).size === 0) {
      await confirm(checked);
      return [];
    }
    unconfirmed = held;
    const missing = await missingOf(held);
    return (await receipts.list()).filter(each => missing.has(each.clientId));
  }

  async function handBack(ofOneEntry) {
    const {clientId: lastId, sealed} = ofOneEntry.at(-1);
    const ids = ofOneEntry.map(each => each.clientId);
    try {
      await post('/kiosk/punches/recover', {sealed});
      // It is now the server's latest punch, and the first that another restore would lose.
      const last = held.filter(each => each.clientId === lastId);
      held = [...held.filter(each => each.clientId !== lastId), ...last];
      unconfirmed = held;
    } catch (error) {
      if (!isFinal(error) || error.status === 401) throw error;
      if (error.code === 'not_found') {
        retryAt = addMs(now(), SET_ASIDE_MS);
        return ids.forEach(id => setAside.add(id));
      }
      // A server that has lost its key too takes them on the tablet's word, for a manager to judge.
      for (const {
        userId,
        clientId,
        kind,
        entryName,
        jobId,
        recordedAt,
      } of ofOneEntry) {
        await enqueue(userId, {
          clientId,
          kind,
          entryId: entryName,
          jobId,
          at: recordedAt,
        });
      }
      await drop(each => ids.includes(each.clientId));
    }
  }

  return {
    ...createRecoveryRounds(store, {
      findLost,
      handBack,
      onRecovered: () => services.sync.now(),
    }),

    async keep({userId, clientId, kind, entryId: entryName, jobId}, receipt) {
      const kept = {...receipt, userId, clientId, kind, entryName, jobId};
      await receipts.keep(kept);
      if (held.some(each => each.clientId === clientId)) return;
      const label = labelOf(kept);
      held = [...held, label];
      unconfirmed = [...unconfirmed, label];
    },

    owners: () => held.map(({userId}) => userId),
    forget: userId => drop(each => each.userId === userId),
  };
}
