import {
  Suspense,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import {View} from 'react-native';
import {Camera as CameraKit, CameraType} from 'react-native-camera-kit';
import {failure} from './failure';
import {takeSelfie} from './takeSelfie';

// The library has no ready event, but both platforms report the zoom as they bind the camera.
// That is just before the first frame, and the exposure then needs a moment.
const WARM_UP_MS = 400;
// Android reports nothing for a camera with no zoom state.
const LONGEST_WAIT_MS = 5000;

/**
 * A camera's preview; after `onReady`, `ref.current.capture()` takes a small photo.
 * Mount it only once the camera is permitted. Face and barcode detection stay off: they
 * are Google's ML Kit, which reports to Google, and the manifest doesn't start it.
 */
export default function Camera({ref, style, facing, onReady, onError}) {
  const camera = useRef(null);
  const [isBound, setIsBound] = useState(false);

  const tellReady = useEffectEvent(() => onReady?.());
  useEffect(() => {
    const waitMs = isBound ? WARM_UP_MS : LONGEST_WAIT_MS;
    const timer = setTimeout(() => tellReady(), waitMs);
    return () => clearTimeout(timer);
  }, [isBound]);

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
        cameraType={facing === 'back' ? CameraType.Back : CameraType.Front}
        flashMode="off"
        zoomMode="off"
        resizeMode="cover"
        shutterPhotoSound={false}
        onZoom={() => setIsBound(true)}
        onError={({nativeEvent}) =>
          onError?.(failure('camera_failed', nativeEvent.errorMessage))
        }
      />
    </Suspense>
  );
}
