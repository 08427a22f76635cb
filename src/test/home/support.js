import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {gone, press as tap} from '../kit/steps';
import {eventually} from '../support';

export {at} from '../support/time';
export {gone, tap};

export const ASK = 'Ask my manager to add this time';

export const see = async text => (await screen.findAllByText(text))[0];

/** Waits until a screen reader has been given these words. */
export const hear = words =>
  eventually(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringContaining(words),
    ),
  );

/** Lets time pass with the app in the background, as it does in a pocket. */
export async function later(world, phone, time) {
  await phone.set({background: true});
  await jest.advanceTimersByTimeAsync(50);
  await world.advance(time);
  await phone.set({background: false});
}

/** Taps a button that opens the camera, and waits out its stills. */
export async function takeSelfie(name = 'Clock In') {
  await tap(name);
  await see('Look at the camera');
  // Only the head turn, so that the message after it is still up.
  await jest.advanceTimersByTimeAsync(1800);
}

/** Taps a clock button once the last change of state has settled. */
export async function punch(name) {
  await screen.findByRole('button', {name});
  await jest.advanceTimersByTimeAsync(1000);
  await tap(name);
}

export const failWith500 = (phone, pattern) =>
  phone.intercept(({method, path}, send) =>
    method !== 'GET' && pattern.test(path)
      ? new Response('', {status: 500})
      : send(),
  );

/** Holds back requests to a path until the function that it gives is called. */
export function holdBack(phone, heldPath) {
  let release;
  const released = new Promise(resolve => (release = resolve));
  phone.intercept(({path}, send) =>
    path === heldPath ? released.then(send) : send(),
  );
  return release;
}

export const photosOn = async ({device: {photos}}) => [
  ...photos.cached(),
  ...(await photos.names()),
];
