import {CLOCK_IN, SWITCH} from '@punchwell/rules/punches';
import {FAILED, REFUSED, SENT, WAITING} from '@redux/slices/punches';
import {coalesce} from '@utils/coalesce';
import {isFinal, plainError} from './errors';

const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 120000;
// Long enough to read that a punch has failed.
const FAILURE_SHOWN_MS = 10000;

// After this many faults a punch goes ahead of its selfie, other shifts go ahead of a punch,
// and a selfie or position that was left behind is given up. A punch is never given up.
const SELFIE_FAULTS = 2;
const PUNCH_FAULTS = 6;
const LEFTOVER_FAULTS = 10;

/** Doubles with each failure, and is spread out so that a whole crew doesn't come back at once. */
const backoffMs = failures =>
  Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS) *
  (0.5 + Math.random() / 2);

/** The names of an item's entry and, back through each Switch among `items`, of those before it. */
function entryNamesOf({entryId, clientId}, items) {
  const begun = items.find(
    each => each.kind === SWITCH && each.clientId === entryId,
  );
  return [entryId ?? clientId, ...(begun ? entryNamesOf(begun, items) : [])];
}

// A failed clock-in would start a shift, so it waits for the person's choice.
const isToSend = ({status, kind}) =>
  status === WAITING || (status === FAILED && kind !== CLOCK_IN);

/**
 * Sends what waits in the outbox, in order, until it has all gone. Where several queues share one
 * connection, `inTurn(round)` says when each may use it.
 */
export function createQueue(
  {store, outbox, courier, recovery},
  {inTurn = round => round(), selfieFaults = SELFIE_FAULTS} = {},
) {
  let failures = 0;
  let timer = null;

  const connection = () => store.getState().connection;
  const namesOf = item => entryNamesOf(item, outbox.items());
  const shiftOf = item => namesOf(item).at(-1);

  async function count(item, name) {
    const total = (item[name] ?? 0) + 1;
    await outbox.update(item.clientId, {[name]: total});
    return total;
  }

  /** Rejects while the photo is worth waiting for. */
  async function sendSelfieFirst(item) {
    // An unreadable file fails as a dead network does, so only tries on a live one count.
    const wasReachable = connection().reachable;
    try {
      await courier.sendSelfie(item, {queued: true});
    } catch (error) {
      if (isFinal(error)) return outbox.update(item.clientId, {selfie: false});
      if (!wasReachable || (await count(item, 'selfieFaults')) < selfieFaults) {
        throw error;
      }
    }
  }

  /** A clock-in or Switch takes the rest of its shift with it, so that they can be sent together later. */
  function setAside({clientId}, error) {
    const isAffected = item =>
      [item.clientId, ...namesOf(item)].includes(clientId);
    return outbox.updateEach(isAffected, {
      status: REFUSED,
      error: plainError(error),
    });
  }

  /** Says whether the rest of its shift may follow. Rejects if the whole queue should wait. */
  async function sendWaiting(item) {
    const {clientId} = item;
    if (item.selfie) await sendSelfieFirst(item);
    try {
      await courier.sendPunch(outbox.find(clientId), {queued: true});
    } catch (error) {
      if (!isFinal(error)) {
        const isStuck =
          error.status >= 500 && (await count(item, 'faults')) >= PUNCH_FAULTS;
        if (isStuck) return false;
        throw error;
      }
      await setAside(item, error);
    }
    return true;
  }

  /** Rejects while a punch's selfie or position is worth another try. */
  async function tryUntilHopeless(item, counter, send) {
    const wasReachable = connection().reachable;
    try {
      await send(item, {queued: true});
    } catch (error) {
      const isHopeless =
        isFinal(error) ||
        (wasReachable && (await count(item, counter)) >= LEFTOVER_FAULTS);
      if (!isHopeless) throw error;
    }
  }

  async function sendLeftover(item) {
    const send = item.selfie ? courier.sendSelfie : courier.sendPunch;
    await tryUntilHopeless(item, 'faults', send);
    await outbox.remove(item.clientId);
    return true;
  }

  /** Those that aren't to be sent yet are opened too, so that an erasure can reach what they hold. */
  async function unsealAll() {
    for (const item of outbox.items().filter(({sealed}) => sealed)) {
      await tryUntilHopeless(item, 'sealFaults', courier.unseal);
      await outbox.update(item.clientId, {sealed: null});
    }
  }

  function nextItem(stuckShifts = []) {
    const items = outbox
      .items()
      .filter(item => !stuckShifts.includes(shiftOf(item)));
    return items.find(isToSend) ?? items.find(({status}) => status === SENT);
  }

  async function sendInOrder() {
    // These punches may follow on from some that a restore has lost.
    if (nextItem()) await recovery.run();
    await unsealAll();
    const stuckShifts = [];
    let item;
    while (outbox.isOpen() && (item = nextItem(stuckShifts))) {
      const send = item.status === SENT ? sendLeftover : sendWaiting;
      if (!(await send(item))) stuckShifts.push(shiftOf(item));
    }
  }

  async function run() {
    clearTimeout(timer);
    // Whatever went wrong, the punch is still in the outbox for the next round.
    await inTurn(sendInOrder).catch(() => {});
    if (!nextItem()) {
      failures = 0;
    } else if (outbox.isOpen()) {
      timer = setTimeout(wake, backoffMs(failures++));
    }
  }

  const rounds = coalesce(run);

  /** Starts a round, unless one is under way or the phone has no network. */
  function wake() {
    if (!rounds.isRunning() && connection().online && nextItem()) rounds.run();
  }

  function wakeAfterFailure() {
    clearTimeout(timer);
    if (outbox.isOpen()) timer = setTimeout(wake, FAILURE_SHOWN_MS);
  }

  return {
    send: rounds.run,
    wake,
    wakeAfterFailure,
    stop: () => clearTimeout(timer),
  };
}
