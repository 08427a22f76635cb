import {selectWaitingPunches} from '@redux/punchSelectors';
import {cachedStills} from '../../../dev/face/fakeStills';
import {setUpWorld} from '../support/world';

const world = setUpWorld();

const POSITION = {lat: 41.88281234, lng: -87.62335678, accuracyM: 10};

const storedOn = ({disk}) => JSON.stringify({...disk, 'controls/values': null});

/** An offline phone with a clock-in in its queue, selfie and position included. */
async function phoneWithQueue() {
  const {employee} = await world.createTeam();
  const phone = await world.startRuntime({
    as: employee,
    controls: {position: POSITION},
  });
  const {punches, sync} = phone.services;
  await sync.now();
  await phone.goOffline();
  const stills = cachedStills(phone.device);
  await punches.clockIn(await punches.checkSite(), stills);
  return {employee, phone};
}

test('offline, no deletion changes anything', async () => {
  const {phone} = await phoneWithQueue();
  const {privacy, cache} = phone.services;
  await cache.flush();
  const before = {...phone.disk};
  const refusal = {code: 'deletion_offline'};
  await expect(privacy.erase('face')).rejects.toMatchObject(refusal);
  await expect(privacy.erase('location')).rejects.toMatchObject(refusal);
  await expect(privacy.deleteAccount({})).rejects.toMatchObject(refusal);
  expect(phone.disk).toEqual(before);
});

test.each([
  ['face', 'photos/', {faceScore: null, inLat: POSITION.lat}],
  ['location', String(POSITION.lat), {faceScore: 0.97, inLat: null}],
])(
  'erasing %s data reaches a punch that is stuck in the queue, and keeps its hours',
  async (scope, trace, entry) => {
    const {employee, phone} = await phoneWithQueue();
    const {privacy, punches, sync} = phone.services;
    phone.intercept(({path}, send) =>
      ['/selfie', '/entries'].includes(path)
        ? new Response('', {status: 503})
        : send(),
    );
    await phone.goOnline();
    await sync.now();
    expect(storedOn(phone)).toContain(trace);

    const clearShared = jest.spyOn(phone.device.share, 'clear');
    await privacy.erase(scope);
    expect(storedOn(phone)).not.toContain(trace);
    expect(clearShared).toHaveBeenCalled();
    expect(selectWaitingPunches(phone.store.getState())).toHaveLength(1);

    phone.intercept(null);
    expect(await punches.sendNow()).toEqual({left: 0});
    const own = {userId: employee.id};
    expect(await world.store.list('entries', own)).toMatchObject([entry]);
  },
);
