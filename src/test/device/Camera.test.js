import {startPhone} from './support/startPhone';

jest.mock('../../device/takeSelfie', () => ({
  takeSelfie: capture => capture(),
}));

const PHOTO = {uri: 'file:///cache/ckcap1.jpg'};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** The adapter on the library's own component for a platform. `native` is its native view's props. */
function open(os, props) {
  startPhone(os, {RNCameraKitModule: {capture: async () => PHOTO}});
  // The library's entry picks this file with an `import()`, which Jest can't run.
  jest.doMock('react-native-camera-kit', () => ({
    ...jest.requireActual('react-native-camera-kit/src/types'),
    Camera: jest.requireActual(`react-native-camera-kit/src/Camera.${os}`)
      .default,
  }));
  const {act, render} = require('@testing-library/react-native/pure');
  const Camera = require('../../device/Camera').default;
  const told = {ref: {current: null}, onReady: jest.fn(), onError: jest.fn()};
  const {root, unmount} = render(<Camera {...told} {...props} />);
  return {
    ...told,
    unmount,
    native: root.props,
    send: (event, nativeEvent) => act(() => root.props[event]({nativeEvent})),
    wait: ms => act(() => jest.advanceTimersByTime(ms)),
  };
}

describe.each(['ios', 'android'])('on %s', os => {
  test('it captures from the front camera, and never starts ML Kit', async () => {
    const {ref, native} = open(os);
    expect(await ref.current.capture()).toBe(PHOTO);
    expect(native.cameraType).toBe('front');
    expect(native).not.toHaveProperty('scanBarcode');
    expect(native).not.toHaveProperty('faceDetectionEnabled');
  });

  test('it scans with the back camera, still without ML Kit', () => {
    const {native} = open(os, {facing: 'back'});
    expect(native.cameraType).toBe('back');
    expect(native).not.toHaveProperty('scanBarcode');
  });

  test('it is ready once, a moment after a slow camera is bound', () => {
    const {onReady, send, wait} = open(os);
    wait(3000);
    send('onZoom', {zoom: 1});
    expect(onReady).not.toHaveBeenCalled();
    wait(400);
    expect(onReady).toHaveBeenCalledTimes(1);
    send('onZoom', {zoom: 1.2});
    wait(60_000);
    expect(onReady).toHaveBeenCalledTimes(1);
  });

  test('a camera that never reports is tried all the same', () => {
    const {onReady, wait} = open(os);
    wait(5000);
    expect(onReady).toHaveBeenCalledTimes(1);
  });

  test('one that has been closed tells nothing', () => {
    const {onReady, send, wait, unmount} = open(os);
    send('onZoom', {zoom: 1});
    unmount();
    wait(60_000);
    expect(onReady).not.toHaveBeenCalled();
  });
});

test("a camera that Android can't open is reported", () => {
  const {onError, send} = open('android');
  send('onError', {errorMessage: 'Camera in use'});
  expect(onError.mock.calls[0][0]).toMatchObject({
    code: 'camera_failed',
    cause: 'Camera in use',
  });
});
