import {useImperativeHandle, useRef, useSyncExternalStore} from 'react';
import {View} from 'react-native';
import {deviceError} from '../deviceError.js';
import Webcam from './Webcam.js';

// The demo's employees enrol with A1, which is another photo of the person in A2.
const SAMPLES = {enrolled: 'A2', other: 'C', noFace: 'empty'};

function Sample({ref, name}) {
  const src = `/preview/faces/${name}`;
  useImperativeHandle(ref, () => ({
    grab: async () => (await fetch(src)).blob(),
  }));
  return <img className="viewfinder" src={src} alt="" />;
}

/** A camera that sees the webcam or a sample photo. `camera: {sample}` picks any sample. */
export function createCamera({controls, photos}) {
  return function Camera({ref, style, onError}) {
    const {camera} = useSyncExternalStore(controls.subscribe, controls.get);
    const sample = camera.sample ?? SAMPLES[camera];
    const lens = useRef(null);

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
        {camera === 'webcam' && <Webcam ref={lens} onError={onError} />}
        {sample && <Sample ref={lens} name={sample} />}
      </View>
    );
  };
}
