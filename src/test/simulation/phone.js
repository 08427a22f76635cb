import {toInstant} from '@punchwell/rules/calendar';
import {canBeVerified} from '@punchwell/rules/provisional';
import {selectCurrentEntry, selectFailedPunch} from '@redux/punchSelectors';
import {createRuntime} from '@services/runtime';
import {createHeadlessPhone} from '../../../dev/device/headless';
import {cachedStills} from '../../../dev/face/fakeStills';
import {mortal} from './mortal';
import {createFaultyNetwork} from './network';

// For a wrong face, or a state that a manager or a second phone has changed.
const FAIR_REFUSALS = [
  'face_no_match',
  'face_locked',
  'already_clocked_in',
  'already_on_break',
  'not_on_break',
  'shift_ended',
  'nothing_to_switch',
];

const CLOCK_INS = Array(4).fill('clock_in');
const BUTTONS = {
  closed: [...CLOCK_INS, 'ask_manager'],
  open: ['break_start', 'switch', 'clock_out', 'clock_out'],
  onBreak: ['break_end', 'break_end', 'break_end', 'clock_out'],
};

/**
 * A phone that runs the app's real services, and the person who taps it. `taps()` is their own
 * account of each tap that wasn't refused.
 */
export async function createSimulatedPhone(world, {person, clockErrorMs = 0}) {
  const {url, site, tally} = world;
  const chance = world.chance.split();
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
    const clientId = key.match(/^punches\/.+\/([\da-f-]{36})$/)?.[1];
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

  const select = selector => selector(app.store.getState());
  const unlessDead = work => Promise.race([work, life.death]);

  async function restart(steps = Infinity) {
    life?.dieAfter(-1);
    await network.settle();
    await Promise.allSettled([app?.close()]);
    life = mortal(device);
    life.dieAfter(steps);
    app = createRuntime({device: life.device, apiUrl: url});
    await unlessDead(app.ready);
  }

  async function press(kind) {
    const {punches} = app.services;
    if (kind === 'break_start') return punches.startBreak();
    if (kind === 'break_end') return punches.endBreak();
    if (kind === 'clock_out') return punches.clockOut();
    if (kind === 'switch') {
      const {jobId} = select(selectCurrentEntry);
      const other = world.jobs.find(({id}) => id !== jobId);
      tapping.jobId = other.id;
      return punches.switchTo(await punches.checkSwitch(), other.id);
    }
    if (kind === 'ask_manager')
      return punches.askManager({startAt: tapping.at});
    const stills = cachedStills(device, {
      score: chance.percent(4) ? 0.1 : 0.97,
    });
    return punches.clockIn(await punches.checkSite(), stills);
  }

  async function follow(tap, work) {
    try {
      const outcome = await unlessDead(work);
      if (outcome) expect(outcome.clientId).toBe(tap.clientId);
      if (outcome?.status === 'failed') tally('shown as failed');
    } catch (error) {
      if (!FAIR_REFUSALS.includes(error.code)) throw error;
      tally(`refused live: ${error.code}`);
      tap.shownRefused = true;
    }
  }

  async function act() {
    const failed = select(selectFailedPunch);
    if (failed) {
      const choice = chance.pick(['saveForLater', 'tryAgain']);
      return follow(taps.get(failed.clientId), app.services.punches[choice]());
    }
    const entry = select(selectCurrentEntry);
    const kind = chance.pick([
      ...BUTTONS[entry?.state ?? 'closed'],
      ...(canBeVerified(entry, toInstant(now())) ? CLOCK_INS : []),
    ]);
    tapping = {kind, at: toInstant(now()), userId: person.id};
    await follow(tapping, press(kind));
    if (!life.isDead() && select(selectFailedPunch) && chance.percent(70))
      await act();
  }

  await device.keychain.write({userId: person.id, token: person.token});
  await restart();
  await app.services.sync.now();
  await app.services.cache.flush();

  return {
    person,
    device,
    taps: () =>
      [...taps.values()].filter(
        tap => !tap.shownRefused && (tap.wasQueued || !tap.refusedLive),
      ),
    select,
    settle: network.settle,
    sync: () => app.services.sync.now(),
    close: () => unlessDead(app.close()),

    async takeTurn() {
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
      if (!controls.get().background) await act();
      if (chance.percent(30)) await unlessDead(app.services.punches.sendNow());
    },

    async sendEverything() {
      controls.set({offline: false, background: false});
      await restart();
      return app.services.punches.sendEverything();
    },
  };
}
