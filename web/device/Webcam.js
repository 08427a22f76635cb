import {LIMITS} from '@punchwell/rules/limits';
import {useEffect, useEffectEvent, useImperativeHandle, useRef} from 'react';
import {failure} from '../../src/device/failure';

const LONG_SIDE = 640;
const QUALITIES = [0.8, 0.6, 0.4];
// The exposure needs a moment after the first frame.
const WARM_UP_MS = 400;

const FRONT = {video: {facingMode: 'user', width: {ideal: 1280}}};

/** The present frame as a JPEG that is small enough to upload, or null. */
async function jpegOf(video) {
  // The viewfinder shows only the middle of a wide frame, where a passer-by shouldn't count.
  const height = video.videoHeight;
  const width = Math.min(video.videoWidth, height);
  if (!width) return null;
  const scale = Math.min(1, LONG_SIDE / height);
  const canvas = new OffscreenCanvas(width * scale, height * scale);
  const left = (video.videoWidth - width) / 2;
  canvas
    .getContext('2d')
    .drawImage(
      video,
      left,
      0,
      width,
      height,
      0,
      0,
      canvas.width,
      canvas.height,
    );
  for (const quality of QUALITIES) {
    const jpeg = await canvas.convertToBlob({type: 'image/jpeg', quality});
    if (jpeg.size <= LIMITS.photoBytes.max) return jpeg;
  }
  return null;
}

/** The device's own camera; `grab()` gives its present frame as a JPEG, or null. */
export default function Webcam({ref, onReady, onError}) {
  const video = useRef(null);
  const fail = useEffectEvent(cause =>
    onError?.(failure('camera_failed', cause)),
  );
  const tellReady = useEffectEvent(() => onReady?.());

  useEffect(() => {
    let isWanted = true;
    let timer;
    const element = video.current;
    const opening = navigator.mediaDevices.getUserMedia(FRONT);
    opening
      .then(async stream => {
        if (!isWanted) return;
        // It was unplugged, or taken by another program.
        stream.getVideoTracks()[0].onended = () => fail();
        element.srcObject = stream;
        await element.play();
        timer = setTimeout(() => isWanted && tellReady(), WARM_UP_MS);
      })
      .catch(error => isWanted && fail(error));
    return () => {
      isWanted = false;
      clearTimeout(timer);
      opening.then(
        stream => stream.getTracks().forEach(track => track.stop()),
        () => {},
      );
    };
  }, []);

  useImperativeHandle(ref, () => ({grab: () => jpegOf(video.current)}));

  return (
    <video ref={video} className="viewfinder" aria-hidden muted playsInline />
  );
}
