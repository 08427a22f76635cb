import {
  selectCurrentEntry,
  selectMyEntries,
  selectWaitingPunches,
} from '@redux/punchSelectors';
import {selectHasSynced} from '@redux/selectors';
import {cachedStills} from '../../../dev/face/fakeStills';
import {eventually} from '../support/world';

/** Adds the steps that a person takes, and what their phone then shows and holds. */
export function withSteps(phone) {
  const select = (selector, ...more) =>
    selector(phone.store.getState(), ...more);
  const stills = result => cachedStills(phone.device, result);
  const punches = () => phone.services.punches;
  const items = () => select(state => state.punches.items);
  const stored = async () => [
    ...(await phone.device.storage.getAllKeys()).filter(
      key => key.startsWith('punches/') && !key.endsWith('/notes'),
    ),
    ...(await phone.device.photos.names()),
    ...phone.device.photos.cached(),
  ];
  return Object.assign(phone, {
    select,
    stills,
    punches,
    items,
    stored,
    state: () => select(selectCurrentEntry)?.state ?? 'out',
    entries: () => select(selectMyEntries),
    waiting: () => select(selectWaitingPunches),
    clockIn: async result =>
      punches().clockIn(await punches().checkSite(), stills(result)),
    emptied: () =>
      eventually(async () =>
        expect([...items(), ...(await stored())]).toEqual([]),
      ),
    async signIn(person) {
      await phone.services.session.signIn({user: person, token: person.token});
      await eventually(() => expect(select(selectHasSynced)).toBe(true));
    },
    /** Hands the posts whose path ends like this to `fault`. */
    fail: (ending, fault) =>
      phone.intercept((call, send) =>
        call.method === 'POST' && call.path.endsWith(ending)
          ? fault(call, send)
          : send(),
      ),
  });
}

/** A team, its employee's phone, and that employee's rows on the server. */
export async function startShiftPhone(world, options) {
  const team = await world.createTeam();
  const phone = await world.startRuntime({as: team.employee, ...options});
  const rows = table =>
    world.store.list(
      table,
      {userId: team.employee.id},
      {orderBy: table === 'selfies' ? [] : ['revision']},
    );
  return {...team, phone: withSteps(phone), rows};
}

export const serverFault = async () => new Response('', {status: 500});

export const noSignal = () =>
  Promise.reject(new TypeError('Network request failed'));

/** The server does the work, and the phone gets `fault` instead of its answer. */
export const afterArriving = fault => (call, send) =>
  send().then(() => fault(call));

export const refusedWith = (step, code, details = {}) =>
  expect(step).rejects.toMatchObject({code, details});
