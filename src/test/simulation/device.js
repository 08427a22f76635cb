import {createHeadlessPhone} from '../../../dev/device/headless';
import {mortal} from './mortal';
import {createFaultyNetwork} from './network';

// For a wrong face, or a state that a manager or a second phone has changed.
const FAIR_REFUSALS = [
  'face_no_match',
  'face_locked',
  'pin_wrong',
  'pin_locked',
  'already_clocked_in',
  'already_on_break',
  'not_on_break',
  'shift_ended',
  'nothing_to_switch',
];

/**
 * A phone or tablet with a faulty network, on which `launch(device)` starts the app's real
 * services, again after each crash. `taps()` is its users' own account of each tap that wasn't refused.
 */
export function createSimulatedDevice(
  world,
  {chance, clockErrorMs = 0, launch},
) {
  const {site, tally} = world;
  const network = createFaultyNetwork({...world, chance: chance.split()});
  const now = () => world.now() + clockErrorMs;
  const {device, controls} = createHeadlessPhone({
    clock: {now, uptime: world.now},
    fetch: watchedFetch,
    findSites: async () => [site],
  });
  const taps = new Map();
  let tapping = null;
  let life;
  let app;

  // A tap that a crash cuts off never answers, so its name is read from its first write.
  const {setItem} = device.storage;
  device.storage.setItem = (key, value) => {
    const clientId = key.match(/punches\/.+\/([\da-f-]{36})$/)?.[1];
    if (clientId && !taps.has(clientId))
      taps.set(clientId, Object.assign(tapping, {clientId}));
    return setItem(key, value);
  };

  // A crash may also come between the server's refusal and the screen that would have shown it.
  async function watchedFetch(address, init) {
    const {body = '{}'} = init;
    const fields =
      typeof body === 'string' ? JSON.parse(body) : Object.fromEntries(body);
    const tap = taps.get(fields.clientId);
    if (fields.queued) tap.wasQueued = true;
    const response = await network.fetch(address, init);
    if (tap && !fields.queued && response.status < 500) {
      const {code, faceResult, id} = await response.clone().json();
      if (code || (!id && faceResult === 'fail')) tap.refusedLive = true;
    }
    return response;
  }

  const unlessDead = work => Promise.race([work, life.death]);

  async function restart(steps = Infinity) {
    life?.dieAfter(-1);
    await network.settle();
    await Promise.allSettled([app?.close()]);
    life = mortal(device);
    life.dieAfter(steps);
    app = launch(life.device);
    await unlessDead(app.ready);
  }

  return {
    device,
    now,
    restart,
    unlessDead,
    isDead: () => life.isDead(),
    services: () => app.services,
    select: selector => selector(app.store.getState()),
    tapNamed: clientId => taps.get(clientId),
    taps: () =>
      [...taps.values()].filter(
        tap => !tap.shownRefused && (tap.wasQueued || !tap.refusedLive),
      ),
    settle: network.settle,
    sync: () => app.services.sync.now(),
    close: () => unlessDead(app.close()),

    /** Does the `work` of a tap, and answers with its outcome unless it is refused or cut off. */
    async follow(tap, work) {
      tapping = tap;
      try {
        return await unlessDead(work());
      } catch (error) {
        if (!FAIR_REFUSALS.includes(error.code)) throw error;
        tally(`refused live: ${error.code}`);
        tap.shownRefused = true;
        return null;
      }
    },

    /** Changes the signal, restarts after a crash, and may doom this run. Says whether the app is on screen. */
    async meetFate() {
      const {offline, background} = controls.get();
      if (chance.percent(offline ? 20 : 8)) controls.set({offline: !offline});
      if (background || chance.percent(5))
        controls.set({background: !background});
      if (chance.percent(10)) await network.repeatOld();
      while (life.isDead()) {
        tally('crashes');
        await restart(chance.percent(20) ? chance.between(0, 80) : Infinity);
      }
      if (chance.percent(15)) life.dieAfter(chance.between(0, 40));
      return !controls.get().background;
    },

    async comeHome() {
      controls.set({offline: false, background: false});
      await restart();
    },
  };
}
