import {useImperativeHandle, useState} from 'react';

const TURN_DEGREES = -30;
const TAKES = 1_000_000;

/**
 * A sample face, framed anew each time that the camera opens. It turns once its first photo has
 * been taken, or is tilted flat if it is `printed`. `grab()` gives the present picture as a JPEG.
 */
export default function Sample({ref, name, printed, onReady}) {
  const [take] = useState(() => Math.ceil(Math.random() * TAKES));
  const [degrees, setDegrees] = useState(0);
  const query = new URLSearchParams({take, degrees, printed});
  const src = `/preview/faces/${name}?${query}`;

  useImperativeHandle(ref, () => ({
    async grab() {
      const jpeg = await (await fetch(src)).blob();
      setDegrees(TURN_DEGREES);
      return jpeg;
    },
  }));
  return <img className="viewfinder" src={src} alt="" onLoad={onReady} />;
}
