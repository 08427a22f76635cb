import {useEffect, useImperativeHandle} from 'react';
import {fakePhoto} from '../../../dev/face/fakeMatcher';
import {eventually, setUpWorld, useFakeTimers} from '../support';
import {holdBack, later, photosOn, see, takeSelfie, tap} from './support';

const world = setUpWorld();
beforeEach(() => void useFakeTimers());

async function openCamera(options) {
  const {employee} = await world.createTeam();
  const phone = await world.renderApp({as: employee, ...options});
  await tap('Clock In');
  await see('Look at the camera');
  return phone;
}

test('going back during the face check sends nothing', async () => {
  const phone = await openCamera();
  await tap('Cancel');
  await jest.advanceTimersByTimeAsync(5000);

  await see('Clocked out');
  expect(phone.requests).not.toContain('POST /selfie');
});

test('a photo that a slow camera delivers after going back is deleted unsent', async () => {
  let deliver;
  function Camera({ref, onReady}) {
    useEffect(() => void onReady(), [onReady]);
    useImperativeHandle(ref, () => ({
      capture: () => new Promise(resolve => (deliver = resolve)),
    }));
  }
  const phone = await openCamera({device: {Camera}});
  await eventually(() => expect(deliver).toBeDefined());
  await tap('Cancel');
  await see('Clocked out');

  deliver(phone.device.photos.addToCache(fakePhoto()));
  await eventually(async () => expect(await photosOn(phone)).toEqual([]));
  expect(phone.requests).not.toContain('POST /selfie');
});

test('no photo is taken in the background, and the check starts again on return', async () => {
  const phone = await openCamera();
  await phone.set({background: true});
  await jest.advanceTimersByTimeAsync(5000);
  expect(phone.requests).not.toContain('POST /selfie');

  await phone.set({background: false});
  await see('Clocked in');
});

test('coming back to the camera much later starts no shift by itself', async () => {
  const phone = await openCamera();
  await later(world, phone, {hours: 2});

  await see(/You left the app before the photo was taken/);
  expect(phone.requests).not.toContain('POST /selfie');
  await takeSelfie('Try again');
  await see('Clocked in at 11:00 AM');
});

test.each([
  ['enrolled', 'Clocked in at 9:00 AM'],
  ['other', /doesn’t match your enrolled photo/],
])(
  'going back while the %s face is checked still tells the result',
  async (camera, result) => {
    const {employee} = await world.createTeam();
    const phone = await world.renderApp({as: employee, controls: {camera}});
    const release = holdBack(phone, '/selfie');
    await takeSelfie();
    await tap('Close');
    await see('Sending…');

    release();
    await see(result);
    await see('Good morning, Sam');
  },
);
