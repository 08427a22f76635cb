import {
  ASK_MANAGER,
  BREAK_END,
  BREAK_START,
  CLOCK_IN,
  CLOCK_OUT,
  SWITCH,
} from '@punchwell/rules/punches';
import {selectMySyncedEntries} from '@redux/punchSelectors';
import {isPunchOf} from '@redux/queuedEntries';
import {ASK_END, SENT} from '@redux/slices/punches';
import {recordsReceived, recordsRemoved} from '@redux/slices/records';
import {QUEUED_UPLOAD_MS, createCarrier} from './carrier';
import {isFinal} from './errors';

const breakCall = action => item => ({
  path: `/entries/${item.entryId}/break`,
  body: {action},
});

const CALLS = {
  // A queued one keeps the job that the phone has been showing, whatever the schedule says by now.
  [CLOCK_IN]: ({fix, siteId, jobId}, queued) => ({
    path: '/entries',
    body: {...fix, siteId, ...(queued && {jobId})},
  }),
  // Version 1.0 stored the start as `at`.
  [ASK_MANAGER]: ({at, startAt = at, siteId, tries, refusal, note}) => ({
    path: '/corrections',
    body: {proposedIn: startAt, siteId, tries, refusal, note},
  }),
  [BREAK_START]: breakCall('start'),
  [BREAK_END]: breakCall('end'),
  [SWITCH]: ({entryId, fix, siteId, jobId}) => ({
    path: `/entries/${entryId}/switch`,
    body: {...fix, siteId, jobId},
  }),
  [CLOCK_OUT]: ({entryId, fix}) => ({
    path: `/entries/${entryId}/clock-out`,
    body: fix,
  }),
};

/** The `{path, body}` that sends a stored punch. `queued` is its `{queued, sentAt}`, if it is. */
export function callFor(item, queued) {
  const {kind, clientId, at, clockChanged} = item;
  const {path, body} = CALLS[kind](item, queued);
  return {
    path,
    body: {clientId, ...body, ...(queued && {...queued, at, clockChanged})},
  };
}

/** Carries one punch or selfie to the server, live or queued, as the person who tapped it. */
export function createCourier(parts) {
  const {store, services, request, outbox, recovery} = parts;
  const delivered = new Set();
  const {post, stamp, sendSelfie} = createCarrier(parts, '/selfie');

  async function sendRealEnd(item) {
    const {clientId, at: proposedOut, proposedBreaks, note} = item;
    // Its punches went first, so the server has named the entry by now.
    const entry = selectMySyncedEntries(store.getState()).find(each =>
      isPunchOf(each, item),
    );
    const entryId = entry?.id ?? item.entryId;
    const body = {
      clientId,
      entryId,
      proposedOut,
      proposedBreaks,
      note,
      ...stamp(true),
    };
    try {
      const correction = await post({path: '/corrections', body}, 'id');
      store.dispatch(recordsReceived({corrections: [correction]}));
    } catch (error) {
      // A manager who has given the entry that very end has left nothing to ask for.
      if (error.code !== 'nothing_changed') throw error;
    }
    await outbox.remove(clientId);
  }

  /** The rows to store for "Ask my manager". Without its entry, the shift would leave Home. */
  async function withItsEntry({clientId}, correction) {
    const story = await request({path: `/entries/${correction.entryId}`}).catch(
      error => {
        // Someone who has been deactivated may deliver, but not read.
        if (!isFinal(error)) throw error;
      },
    );
    if (!story?.id) return {corrections: [correction]};
    const {audit, requests, punches, ...entry} = story;
    if (entry.clientId !== clientId) {
      // It joined an entry that the shift had already.
      await outbox.updateEach(item => item.entryId === clientId, {
        entryId: entry.id,
      });
    }
    return {corrections: [correction], entries: [entry]};
  }

  /** A punch for an entry that a restore has lost begins it again, under a new id. */
  function dropLostCopy(item, entry) {
    const lost = selectMySyncedEntries(store.getState()).find(
      each => isPunchOf(each, item) && each.id !== entry.id,
    );
    if (lost) store.dispatch(recordsRemoved({entries: [lost.id]}));
  }

  /** Stores what the server answered. The punch leaves the disk only once that is on it. */
  async function sendPunch(item, {queued}) {
    const {clientId, kind} = item;
    if (kind === ASK_END) return sendRealEnd(item);
    const {path, body} = callFor(item, stamp(queued));
    const call = {path, body: {...body, withReceipt: true}};
    const {receipt, previous, ...record} = await post(call, 'id');
    // The server has the punch, so a full disk mustn't make it seem to have failed.
    if (receipt) await recovery.keep(item, receipt).catch(() => {});
    delivered.add(clientId);
    const rows =
      kind === ASK_MANAGER
        ? await withItsEntry(item, record)
        : {entries: [previous, record].filter(Boolean)};
    store.dispatch(recordsReceived(rows));
    if (kind !== ASK_MANAGER) {
      const named = rows.entries.find(entry => isPunchOf(entry, item));
      if (named) dropLostCopy(item, named);
      // It went to a part of the shift that this phone hadn't heard of.
      else if (record.continuesId) services.sync.now();
    }
    await services.cache.flush().catch(() => {});

    const latest = outbox.find(clientId);
    const hasMore = latest?.selfie || (latest?.fix && !item.fix);
    await (hasMore
      ? outbox.update(clientId, {status: SENT, faults: 0})
      : outbox.remove(clientId));
  }

  /** Gives a punch back what a browser sealed before its owner's address changed. */
  async function unseal({clientId, sealed}) {
    const call = {
      path: '/me/unseal',
      body: {sealed},
      timeoutMs: QUEUED_UPLOAD_MS,
    };
    const {stills = [], ...secrets} = (await post(call, 'secrets')).secrets;
    await outbox.keepSelfie(clientId, stills);
    await outbox.update(clientId, {
      ...secrets,
      selfie: stills.length > 0,
      sealed: null,
    });
  }

  /** Gives a clock-out the position that came after it. Says whether that needs a send of its own. */
  async function attachPosition(item, fix) {
    if (outbox.find(item.clientId)) {
      await outbox.update(item.clientId, {fix});
      return false;
    }
    if (!delivered.has(item.clientId)) return false;
    await outbox.add({...item, fix, status: SENT});
    return true;
  }

  return {sendSelfie, sendPunch, unseal, attachPosition};
}
