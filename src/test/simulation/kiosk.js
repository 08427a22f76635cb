import {toInstant} from '@punchwell/rules/calendar';
import {selectKioskPerson} from '@redux/kioskSelectors';
import {createDoor} from '@services/kiosk/door';
import {savePairing} from '@services/kiosk/pairing';
import {cachedStills} from '../../../dev/face/fakeStills';
import {createApiClient} from '../../../dev/world/apiClient';
import {OWN_PIN} from '../../../dev/world/kiosks';
import {createSimulatedDevice} from './device';

const BUTTONS = {
  out: ['clock_in'],
  in: ['break_start', 'switch', 'clock_out', 'clock_out'],
  onBreak: ['break_end', 'break_end', 'break_end', 'clock_out'],
};

const byFace = device => ({stills: cachedStills(device)});
const byPin = () => ({pin: OWN_PIN});
const HONEST = [byFace, byFace, byPin];
const ANY = [
  ...HONEST,
  device => ({stills: cachedStills(device, {score: 0.1})}),
  () => ({pin: '905137'}),
  () => ({ask: true}),
];

/**
 * A tablet that runs a kiosk's real services. The `honest` use nothing else and always prove who
 * they are. The `others` also have phones, a manager who meddles, and colleagues who tap their names.
 */
export async function createSimulatedKiosk(world, {honest, others}) {
  const chance = world.chance.split();
  const pairing = {url: world.url, language: 'en'};
  const tablet = createSimulatedDevice(world, {
    chance,
    launch: device => createDoor({device, pairing}),
  });
  const {device, select, services} = tablet;

  function act({id: userId}, proofs) {
    const person = select(state => selectKioskPerson(state, userId));
    const kind = chance.pick(BUTTONS[person.state]);
    const {ask, ...proof} = chance.pick(proofs)(device);
    const other = world.jobs.find(({id}) => id !== person.jobId);
    const punch = {
      kind,
      at: toInstant(tablet.now()),
      ...(kind === 'switch' && {jobId: other.id}),
      ...(ask && {ask}),
    };
    const logged = ask && kind === 'clock_in' ? 'ask_manager' : kind;
    return tablet.follow({...punch, kind: logged, userId}, () =>
      services().punches.punch(userId, punch, proof),
    );
  }

  await savePairing(device, world.kiosk, pairing);
  await tablet.restart();
  await tablet.sync();

  return {
    ...tablet,
    listOnServer: async () =>
      (await createApiClient(world.url, world.kiosk.token).get('/kiosk'))
        .people,

    async takeTurn() {
      const isOpen = await tablet.meetFate();
      // Time has jumped, over many of its check-ins.
      await tablet.unlessDead(tablet.sync());
      for (const person of isOpen ? [...honest, ...others] : []) {
        if (tablet.isDead()) return;
        const isHonest = honest.includes(person);
        if (isHonest || chance.percent(50))
          await act(person, isHonest ? HONEST : ANY);
      }
      if (chance.percent(30))
        await tablet.unlessDead(services().punches.sendNow());
    },

    async sendEverything() {
      await tablet.comeHome();
      await tablet.sync();
      await services().punches.sendNow();
    },
  };
}
