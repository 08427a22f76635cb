import {selectFirstTryAt, selectLockedUntil} from '@redux/punchSelectors';
import {setUpWorld} from '../support/world';
// What phones hold. Never edit it: a new format gets a file of its own, and both must open.
import storedVersion1 from './storedVersion1.json';
import {startShiftPhone} from './support';

const world = setUpWorld();

test('a queue stored in version 1 opens, and is delivered in order', async () => {
  const {phone, employee, site, rows} = await startShiftPhone(world);
  await phone.close();
  for (const [key, value] of Object.entries(storedVersion1)) {
    await phone.device.storage.setItem(
      key.replace('USER', employee.id),
      JSON.stringify(value).replace('SITE', site.id),
    );
  }
  await phone.device.photos.keep(phone.photo(), `${employee.id}_in`);
  await phone.restart();

  expect(phone.select(selectLockedUntil, world.now())).toBe(
    '2027-06-09T14:05:00.000Z',
  );
  expect(phone.select(selectFirstTryAt)).toBe('2027-06-09T13:54:00.000Z');
  expect(await phone.punches().sendNow()).toEqual({left: 0});
  expect(await rows('entries')).toMatchObject([
    {workedMin: 480, faceResult: 'pass', outDistanceM: 0},
  ]);
  expect(await rows('corrections')).toMatchObject([{note: 'In the cellar'}]);
});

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
  await photos.keep(phone.photo(), `${employee.id}_left by a crash`);
  await phone.restart();
  await phone.goOnline();

  expect(await phone.punches().sendNow()).toEqual({left: 0});
  expect(await rows('entries')).toMatchObject([{faceResult: 'pass'}]);
  expect(await storage.getMany(await phone.stored())).toEqual(unreadable);
});
