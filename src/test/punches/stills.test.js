import {setUpWorld} from '../support/world';
import {startShiftPhone} from './support';

const world = setUpWorld();

async function queueClockIn(result) {
  const {phone, rows} = await startShiftPhone(world);
  await phone.goOffline();
  await phone.clockIn(result);
  await phone.restart();
  expect(await phone.device.photos.names()).toHaveLength(3);
  return {phone, rows};
}

test.each([
  [true, []],
  [false, ['face_not_live']],
])(
  'queued stills outlast a restart, and are judged on arrival (turned: %s)',
  async (turned, flags) => {
    const {phone, rows} = await queueClockIn({turned});
    await phone.goOnline();
    await phone.emptied();
    expect(await rows('entries')).toMatchObject([{faceResult: 'pass', flags}]);
  },
);

test('erasing face data removes every queued still, and keeps the punch', async () => {
  const {phone} = await queueClockIn();
  await phone.punches().eraseSelfies();
  expect(await phone.device.photos.names()).toEqual([]);
  expect(phone.waiting()).toHaveLength(1);
});
