import {setUpWorld} from '../support/world';
import {startShiftPhone} from './support';

const world = setUpWorld();

test('a damaged punch, or one from a later version, is left alone and costs no other', async () => {
  const {phone, employee, rows} = await startShiftPhone(world);
  const {storage, photos} = phone.device;
  const unreadable = {
    [`punches/${employee.id}/damaged`]: '{"version":1,"kind":"clo',
    [`punches/${employee.id}/later`]: '{"version":2}',
  };
  await phone.goOffline();
  await phone.clockIn();
  for (const item of Object.entries(unreadable)) await storage.setItem(...item);
  await photos.keep(phone.stills()[0], `${employee.id}_left by a crash`);
  await phone.restart();
  await phone.goOnline();

  expect(await phone.punches().sendNow()).toEqual({left: 0});
  expect(await rows('entries')).toMatchObject([{faceResult: 'pass'}]);
  expect(await storage.getMany(await phone.stored())).toEqual(unreadable);
});
