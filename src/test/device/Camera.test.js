import {fireEvent, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import Camera from '../../device/Camera';

jest.mock('react-native-camera-kit', () => ({
  Camera: 'CameraKit',
  CameraType: {Front: 'front', Back: 'back'},
}));
jest.mock('../../device/takeSelfie', () => ({
  takeSelfie: capture => capture(),
}));

test('it captures from the front camera, and never starts ML Kit', async () => {
  const ref = createRef();
  const photo = {uri: 'file:///cache/ckcap1.jpg'};
  render(<Camera ref={ref} />, {
    createNodeMock: () => ({capture: async () => photo}),
  });
  expect(await ref.current.capture()).toBe(photo);
  expect(screen.root).toHaveProp('cameraType', 'front');
  expect(screen.root).not.toHaveProp('scanBarcode');
  expect(screen.root).not.toHaveProp('faceDetectionEnabled');
});

test("a camera that Android can't open is reported", () => {
  const onError = jest.fn();
  render(<Camera onError={onError} />);
  fireEvent(screen.root, 'error', {
    nativeEvent: {errorMessage: 'Camera in use'},
  });
  expect(onError.mock.calls[0][0]).toMatchObject({
    code: 'camera_failed',
    cause: 'Camera in use',
  });
});
