import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useSyncExternalStore,
} from 'react';
import {View} from 'react-native';
import Webcam from '../../../web/device/Webcam.js';
import {deviceError} from '../deviceError.js';
import Sample from './Sample.js';

// The demo's employees enrol with A1, which is another photo of the person in A2.
const SAMPLES = {enrolled: 'A2', other: 'C', printed: 'A2', noFace: 'empty'};

/** A camera that sees the webcam or a sample photo. `camera: {sample}` picks any sample. */
export function createCamera({controls, photos}) {
  return function Camera({ref, style, onReady, onError}) {
    const {camera} = useSyncExternalStore(controls.subscribe, controls.get);
    const sample = camera.sample ?? SAMPLES[camera];
    const lens = useRef(null);

    const fail = useEffectEvent(() => onError?.(deviceError('camera_failed')));
    useEffect(() => {
      if (camera === 'broken') fail();
    }, [camera]);

    useImperativeHandle(ref, () => ({
      async capture() {
        const jpeg = await lens.current?.grab().catch(() => null);
        if (!jpeg) {
          throw deviceError('camera_failed');
        }
        return photos.addToCache(new Uint8Array(await jpeg.arrayBuffer()));
      },
    }));

    return (
      <View style={style}>
        {camera === 'webcam' && (
          <Webcam ref={lens} onReady={onReady} onError={onError} />
        )}
        {sample && (
          <Sample
            ref={lens}
            name={sample}
            printed={camera === 'printed'}
            onReady={onReady}
          />
        )}
      </View>
    );
  };
}
