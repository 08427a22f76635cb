import {selectKioskPeople} from '@redux/kioskSelectors';
import {createDoor} from '@services/kiosk/door';
import {savePairing} from '@services/kiosk/pairing';
import {cachedStills} from '../../../dev/face/fakeStills';
import {eventually} from '../support/world';

/** A site with a paired kiosk, and people with no email who have been through their first use. */
export async function createCrew(world, ...people) {
  const manager = await world.createOrg();
  const site = await world.addSite(manager);
  const kiosk = await world.pairKiosk(manager, site);
  const crew = [];
  for (const fields of people) {
    crew.push(await world.addKioskPerson(manager, kiosk, fields));
  }
  return {manager, site, kiosk, crew};
}

/** A tablet that is paired as `kiosk`. `launch(device, pairing)` starts something on it. */
export function startTablet(world, kiosk, launch) {
  const pairing = {url: world.url, language: 'en'};
  let pairingOnce = null;
  return world.startPhone({}, async ({device}) => {
    await (pairingOnce ??= savePairing(device, kiosk, pairing));
    return launch(device, pairing);
  });
}

/** A kiosk's services, with no screens. */
export const startDoor = (world, kiosk) =>
  startTablet(world, kiosk, async (device, pairing) => {
    const door = createDoor({device, pairing});
    const {store, services} = door;
    await door.ready;
    await services.sync.now();

    /** By a face that matches, unless `proof` is a `pin` or a fake photo's result. */
    const punch = ({id}, kind, {pin, ...photo} = {}) =>
      services.punches.punch(
        id,
        {kind, at: services.punches.tapTime()},
        pin ? {pin} : {stills: cachedStills(device, photo)},
      );
    const select = selector => selector(store.getState());
    return {
      services,
      select,
      punch,
      states: () =>
        Object.fromEntries(
          select(selectKioskPeople).map(({name, state}) => [name, state]),
        ),
      allSent: () =>
        eventually(() =>
          expect(
            Object.values(store.getState().kiosk.outboxes).flatMap(
              ({items}) => items,
            ),
          ).toEqual([]),
        ),
      close: () => door.close(),
    };
  });

/** All that a tablet stores, but for the stand-ins' own controls. */
export const storedOn = ({disk}) =>
  Object.fromEntries(
    Object.entries(disk).filter(([key]) => !key.startsWith('controls/')),
  );
