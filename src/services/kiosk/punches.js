import {MINUTE_MS, toInstant} from '@punchwell/rules/calendar';
import {CLOCK_IN} from '@punchwell/rules/punches';
import {Refusal} from '@punchwell/rules/refusal';
import {SEAL_RANDOM_BYTES, sealPin} from '@punchwell/rules/sealedPin';
import uuid from 'react-native-uuid';
import {selectKiosk, selectKioskPerson} from '@redux/kioskSelectors';
import {selectForeground, selectOffline} from '@redux/selectors';
import {FAILED, REFUSED, SENDING, SENT, WAITING} from '@redux/slices/punches';
import {watch} from '@redux/watch';
import {writePunch} from '../punches/write';
import {openOutboxes} from './outboxes';

/** Once one person has waited for a server that didn't answer, those behind them don't. */
const QUEUE_AFTER_FAILURE_MS = MINUTE_MS;

/** Everyone's punches at a kiosk. They travel as a phone's do: see docs/offline.md. */
export function createKioskPunches(runtime) {
  const {store, api, device, services} = runtime;
  const phoneNow = () => toInstant(device.clock.now());
  let outboxes = null;
  let cleanups = [];
  let failedAt = -Infinity;

  const mustQueue = outbox =>
    selectOffline(store.getState()) ||
    Math.abs(device.clock.now() - failedAt) < QUEUE_AFTER_FAILURE_MS ||
    outbox.items().some(({status}) => status === WAITING);

  /** Only the server can open it, and only for this punch. */
  const seal = (pin, punch) =>
    sealPin(
      {
        pin,
        publicKey: selectKiosk(store.getState()).publicKey,
        random: crypto.getRandomValues(new Uint8Array(SEAL_RANDOM_BYTES)),
      },
      punch,
    );

  async function take(parts, userId, punch, {stills, pin}) {
    const {outbox, queue, courier, clockWatch} = parts;
    const {kind, at} = punch;
    const clientId = uuid.v4();
    const {name, entryId} = selectKioskPerson(store.getState(), userId) ?? {};
    const item = await writePunch(
      parts,
      {
        ...punch,
        clientId,
        // For a punch that is refused, after its person has left the list.
        name,
        ...(kind !== CLOCK_IN && entryId && {entryId}),
        ...(pin && {sealedPin: seal(pin, {userId, clientId, kind, at})}),
        fix: services.position.fix(),
        status: mustQueue(outbox) ? WAITING : SENDING,
      },
      stills,
    );

    const status =
      item.status === SENDING ? await parts.sendLive(clientId) : WAITING;
    if (status === SENT) {
      clockWatch.reset();
      return courier.lastAnswer();
    }
    // Nobody stands at a door to decide about a failed punch, so it is kept and sent later.
    if (status === FAILED) {
      failedAt = device.clock.now();
      await outbox.update(clientId, {status: WAITING, error: null});
    }
    queue.wake();
    return {result: 'saved', recordedAt: at};
  }

  const wakeAll = () => outboxes?.all().forEach(({queue}) => queue.wake());

  async function sendNow({outbox, queue}) {
    await outbox.updateEach(({status}) => status === REFUSED, {
      status: WAITING,
      error: null,
    });
    await queue.send();
  }

  return {
    /** The time to give a punch that is tapped now. */
    tapTime: phoneNow,

    /**
     * Takes `{kind, at}`, with any of `{jobId, leftAt, ask, startAt, refusal}`, proved by `stills`
     * or by a `pin`. Answers `{result, recordedAt, todayMin}`, or rejects with a refusal.
     */
    async punch(userId, punch, proof = {}) {
      try {
        if (!outboxes) throw new Refusal('punch_not_saved');
        const parts = await outboxes.of(userId);
        return await parts.runExclusive(() =>
          take(parts, userId, punch, proof),
        );
      } catch (error) {
        await Promise.allSettled(
          (proof.stills ?? []).map(still => device.photos.remove(still)),
        );
        throw error;
      }
    },

    /** Sends one person's punches, or everyone's, and tries again any that were refused. */
    async sendNow(userId) {
      const wanted = userId
        ? [await outboxes.of(userId)]
        : (outboxes?.all() ?? []);
      await Promise.all(wanted.map(sendNow));
    },

    /** Drops these punches, if they are still refused. One that is queued can't be dropped. */
    async discard(items) {
      for (const {userId, clientId} of items) {
        const {outbox} = await outboxes.of(userId);
        if (outbox.find(clientId)?.status === REFUSED)
          await outbox.remove(clientId);
      }
    },

    /** Drops what an erasure made `at` covers. Punches outlast all but that of the account. */
    async erase({userId, scope, at}) {
      if (scope === 'account') {
        await outboxes.forget(userId);
        return services.list.put(userId, null);
      }
      const {outbox} = await outboxes.of(userId);
      const [held, changes] =
        scope === 'face' ? ['selfie', {selfie: false}] : ['fix', {fix: null}];
      await outbox.updateEach(item => item[held] && item.at <= at, changes);
    },

    /** Those whose erasure would leave something behind here. The list sees to the names. */
    owners() {
      const {people} = store.getState().kiosk;
      const gone = outboxes.recovery.owners().filter(id => !people[id]);
      return [...new Set([...outboxes.owners(), ...gone])];
    },

    /** Hands back what a restore has lost. Rejects while the list might still be without it. */
    async recover() {
      // A round that handed some back may have failed on others.
      while (await outboxes.recovery.watchRequest()());
    },

    async start() {
      await device.photos.clearCache().catch(() => {});
      outboxes = await openOutboxes({
        ...runtime,
        request: api.pinRequest(),
        now: services.time.now,
        phoneNow,
      });
      const {clockWatch} = outboxes;
      cleanups = [
        watch(store, selectOffline, offline => offline || wakeAll()),
        watch(store, selectForeground, isSo => isSo && clockWatch.check()),
      ];
      clockWatch.check();
      wakeAll();
    },

    async stop() {
      const closing = outboxes;
      outboxes = null;
      cleanups.splice(0).forEach(cleanup => cleanup());
      await closing?.close();
    },
  };
}
