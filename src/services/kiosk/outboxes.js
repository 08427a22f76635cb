import {Semaphore} from 'async-mutex';
import {selectOffline} from '@redux/selectors';
import {outboxChanged, outboxClosed} from '@redux/slices/kiosk';
import {FAILED, WAITING} from '@redux/slices/punches';
import {createMutex} from '@utils/mutex';
import {createClockWatch} from '../punches/clockWatch';
import {isPunchKey, openDisk, ownersOn} from '../punches/disk';
import {createLiveSender} from '../punches/live';
import {openOutbox} from '../punches/outbox';
import {createQueue} from '../punches/queue';
import {createKioskCourier} from './courier';
import {openKioskRecovery} from './recovery';

/** The outbox that holds the tablet's own notes, and no punches. */
const TABLET = 'tablet';
// After a day with no signal, hundreds of uploads at once would all time out.
const SENDING_AT_ONCE = 3;
// A break or clock-out that goes ahead of its selfie only becomes a request, so it waits longer.
const SELFIE_FAULTS = 6;

/** Listing a busy tablet's disk is slow, and what an outbox finds on opening was there at the start. */
async function withOneListing({storage, photos}) {
  const keys = (await storage.getAllKeys()).filter(isPunchKey);
  const names = await photos.names();
  return {
    storage: {...storage, getAllKeys: async () => keys},
    photos: Object.assign(Object.create(photos), {names: async () => names}),
  };
}

/**
 * Gives each person at a kiosk what a phone has for one: an outbox, a queue and a courier. So one
 * person's stuck punch holds up nobody else's.
 */
export async function openOutboxes(shared) {
  const {store, device} = shared;
  const listed = {clock: device.clock, ...(await withOneListing(device))};
  const lanes = new Semaphore(SENDING_AT_ONCE);
  const opening = new Map();
  const open = new Map();
  let isClosed = false;

  // The check-ins find out when the server is back.
  const inTurn = round =>
    lanes.runExclusive(() => selectOffline(store.getState()) || round());

  const own = await openOutbox(listed, TABLET, () => {});
  const clockWatch = createClockWatch({
    device,
    outbox: {
      ...own,
      updateEach: (...change) =>
        open.forEach(({outbox}) => outbox.updateEach(...change)),
    },
  });

  const recovery = await openKioskRecovery(shared, async (userId, punch) => {
    const {outbox, queue} = await of(userId);
    if (!outbox.find(punch.clientId))
      await outbox.add({...punch, status: WAITING, selfie: false});
    queue.wake();
  });

  async function assemble(userId) {
    const parts = {...shared, clockWatch, recovery};
    parts.outbox = await openOutbox(listed, userId, changes =>
      store.dispatch(outboxChanged({userId, ...changes})),
    );
    // On a phone a failed clock-in waits for its person's choice. Here a restart would strand it.
    await parts.outbox.updateEach(({status}) => status === FAILED, {
      status: WAITING,
      error: null,
    });
    parts.courier = createKioskCourier(parts, userId);
    parts.queue = createQueue(parts, {inTurn, selfieFaults: SELFIE_FAULTS});
    parts.sendLive = createLiveSender(parts);
    parts.runExclusive = createMutex();
    open.set(userId, parts);
    if (isClosed) await closeOne(userId);
    return parts;
  }

  function of(userId) {
    if (!opening.has(userId)) opening.set(userId, assemble(userId));
    return opening.get(userId);
  }

  async function closeOne(userId) {
    const parts = open.get(userId);
    open.delete(userId);
    opening.delete(userId);
    parts?.queue.stop();
    await parts?.outbox.close();
  }

  for (const userId of await ownersOn(listed)) {
    if (userId !== TABLET) await of(userId);
  }

  return {
    of,
    clockWatch,
    recovery,
    all: () => [...open.values()],

    /** Those for whom the tablet holds a punch, a selfie or a note. */
    owners: () =>
      [...open]
        .filter(
          ([, {outbox}]) => outbox.items().length > 0 || outbox.notes().lock,
        )
        .map(([userId]) => userId),

    async forget(userId) {
      await closeOne(userId);
      await openDisk(device, userId).wipe();
      await recovery.forget(userId);
      store.dispatch(outboxClosed(userId));
    },

    async close() {
      isClosed = true;
      recovery.stop();
      await Promise.all([own.close(), ...[...open.keys()].map(closeOne)]);
    },
  };
}
