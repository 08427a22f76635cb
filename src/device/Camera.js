import {Suspense, useImperativeHandle, useRef} from 'react';
import {View} from 'react-native';
import {Camera as CameraKit, CameraType} from 'react-native-camera-kit';
import {failure} from './failure';
import {takeSelfie} from './takeSelfie';

/**
 * The front camera's preview; `ref.current.capture()` takes a selfie. Mount it only
 * once the camera is permitted. Face and barcode detection stay off: they are
 * Google's ML Kit, which reports to Google, and the manifest doesn't start it.
 */
export default function Camera({ref, style, onError}) {
  const camera = useRef(null);

  useImperativeHandle(
    ref,
    () => ({capture: () => takeSelfie(() => camera.current.capture())}),
    [],
  );

  return (
    <Suspense fallback={<View style={style} />}>
      <CameraKit
        ref={camera}
        style={style}
        cameraType={CameraType.Front}
        flashMode="off"
        zoomMode="off"
        resizeMode="cover"
        onError={({nativeEvent}) =>
          onError?.(failure('camera_failed', nativeEvent.errorMessage))
        }
      />
    </Suspense>
  );
}
