import {act} from '@testing-library/react-native';
import {useImperativeHandle} from 'react';
import {AccessibilityInfo} from 'react-native';
import {eventually, setUpWorld, useFakeTimers} from '../support';
import {ASK, hear, photosOn, see, takeSelfie, tap} from './support';

const world = setUpWorld();
beforeEach(() => void useFakeTimers());
afterEach(
  () => void AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(false),
);

const TURN = 'Turn your head to one side';

async function open(options, fields) {
  const {employee} = await world.createTeam(fields);
  const phone = await world.renderApp({as: employee, ...options});
  const entry = () => world.store.get('entries', {userId: employee.id});
  return {phone, entry};
}

test('a face that doesn’t turn gets a hint, a way to the manager, and another go', async () => {
  const {phone, entry} = await open({controls: {camera: 'printed'}});
  await takeSelfie();
  await see('We didn’t see your head turn');
  await see(ASK);
  await eventually(async () => expect(await photosOn(phone)).toEqual([]));

  await phone.set({camera: 'enrolled'});
  await takeSelfie('Try again');
  await see('Clocked in');
  expect((await entry()).flags).toEqual([]);
});

test('a screen reader speaks each prompt, and is given time to', async () => {
  const {phone} = await open();
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true);
  const {photos} = phone.device;
  const {addToCache} = photos;
  const takenAt = [];
  photos.addToCache = bytes => takenAt.push(Date.now()) && addToCache(bytes);

  await takeSelfie();
  await hear('Look at the camera');
  await hear(TURN);
  await jest.advanceTimersByTimeAsync(3000);
  await see('Clocked in');
  expect(takenAt[1] - takenAt[0]).toBeGreaterThan(2000);
});

test('someone who is excused is never asked to turn', async () => {
  const {entry} = await open({}, {employee: {headTurn: false}});
  AccessibilityInfo.announceForAccessibility.mockClear();
  await takeSelfie();
  await see('Clocked in');
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith(
    TURN,
  );
  expect((await entry()).flags).toEqual([]);
});

test('nothing is taken until a slow camera is ready', async () => {
  const capture = jest.fn(() => new Promise(() => {}));
  const Camera = jest.fn(function SlowCamera({ref}) {
    useImperativeHandle(ref, () => ({capture}));
  });
  await open({device: {Camera}});
  await takeSelfie();
  await jest.advanceTimersByTimeAsync(2000);
  expect(capture).not.toHaveBeenCalled();

  await act(async () => Camera.mock.lastCall[0].onReady());
  await eventually(() => expect(capture).toHaveBeenCalledTimes(1));
});

test('leaving the app in mid-turn keeps no still, and the check starts again', async () => {
  const {phone, entry} = await open();
  await tap('Clock In');
  await see(TURN);
  await phone.set({background: true});
  await jest.advanceTimersByTimeAsync(5000);
  expect(await photosOn(phone)).toEqual([]);

  await phone.set({background: false});
  await see('Look at the camera');
  await jest.advanceTimersByTimeAsync(4000);
  await see('Clocked in');
  expect((await entry()).flags).toEqual([]);
});
