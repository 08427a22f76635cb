import {useImperativeHandle, useRef} from 'react';
import {View} from 'react-native';
import {failure} from '../../src/device/failure';
import {photoOf} from './photos';
import Webcam from './Webcam';

/** The front camera's preview; after `onReady`, `ref.current.capture()` takes a selfie. */
export default function Camera({ref, style, onReady, onError}) {
  const webcam = useRef(null);

  useImperativeHandle(ref, () => ({
    async capture() {
      const jpeg = await webcam.current?.grab().catch(() => null);
      if (!jpeg) throw failure('camera_failed');
      return photoOf(jpeg);
    },
  }));

  return (
    <View style={style}>
      <Webcam ref={webcam} onReady={onReady} onError={onError} />
    </View>
  );
}
