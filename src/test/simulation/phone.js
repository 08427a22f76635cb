import {toInstant} from '@punchwell/rules/calendar';
import {canBeVerified} from '@punchwell/rules/provisional';
import {selectCurrentEntry, selectFailedPunch} from '@redux/punchSelectors';
import {createRuntime} from '@services/runtime';
import {cachedStills} from '../../../dev/face/fakeStills';
import {createSimulatedDevice} from './device';

const CLOCK_INS = Array(4).fill('clock_in');
const BUTTONS = {
  closed: [...CLOCK_INS, 'ask_manager'],
  open: ['break_start', 'switch', 'clock_out', 'clock_out'],
  onBreak: ['break_end', 'break_end', 'break_end', 'clock_out'],
};

/** A phone that runs the app's real services, and the person who taps it. */
export async function createSimulatedPhone(world, {person, clockErrorMs}) {
  const chance = world.chance.split();
  const phone = createSimulatedDevice(world, {
    chance,
    clockErrorMs,
    launch: device => createRuntime({device, apiUrl: world.url}),
  });
  const {device, now, select, services} = phone;

  async function press(tap) {
    const {punches} = services();
    const {kind, at} = tap;
    if (kind === 'break_start') return punches.startBreak();
    if (kind === 'break_end') return punches.endBreak();
    if (kind === 'clock_out') return punches.clockOut();
    if (kind === 'switch') {
      const {jobId} = select(selectCurrentEntry);
      tap.jobId = world.jobs.find(({id}) => id !== jobId).id;
      return punches.switchTo(await punches.checkSwitch(), tap.jobId);
    }
    if (kind === 'ask_manager') return punches.askManager({startAt: at});
    const stills = cachedStills(device, {
      score: chance.percent(4) ? 0.1 : 0.97,
    });
    return punches.clockIn(await punches.checkSite(), stills);
  }

  async function follow(tap, work) {
    const outcome = await phone.follow(tap, work);
    if (outcome) expect(outcome.clientId).toBe(tap.clientId);
    if (outcome?.status === 'failed') world.tally('shown as failed');
  }

  async function act() {
    const failed = select(selectFailedPunch);
    if (failed) {
      const choice = chance.pick(['saveForLater', 'tryAgain']);
      return follow(
        phone.tapNamed(failed.clientId),
        services().punches[choice],
      );
    }
    const entry = select(selectCurrentEntry);
    const kind = chance.pick([
      ...BUTTONS[entry?.state ?? 'closed'],
      ...(canBeVerified(entry, toInstant(now())) ? CLOCK_INS : []),
    ]);
    const tap = {kind, at: toInstant(now()), userId: person.id};
    await follow(tap, () => press(tap));
    if (!phone.isDead() && select(selectFailedPunch) && chance.percent(70))
      await act();
  }

  await device.keychain.write({userId: person.id, token: person.token});
  await phone.restart();
  await phone.sync();
  await services().cache.flush();

  return {
    ...phone,
    person,

    async takeTurn() {
      if (await phone.meetFate()) await act();
      if (chance.percent(30))
        await phone.unlessDead(services().punches.sendNow());
    },

    async sendEverything() {
      await phone.comeHome();
      return services().punches.sendEverything();
    },
  };
}
