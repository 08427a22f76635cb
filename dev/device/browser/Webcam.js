import {useEffect, useEffectEvent, useImperativeHandle, useRef} from 'react';
import {deviceError} from '../deviceError.js';

// Small enough that even a noisy frame stays under the selfie's size limit.
const LONG_SIDE = 640;
const QUALITY = 0.7;

/** The computer's own camera; `grab()` gives its present frame as a JPEG, or null. */
export default function Webcam({ref, onReady, onError}) {
  const video = useRef(null);
  const fail = useEffectEvent(() => onError?.(deviceError('camera_failed')));

  useEffect(() => {
    const element = video.current;
    const opening = navigator.mediaDevices
      .getUserMedia({video: {facingMode: 'user'}})
      .then(
        stream => (element.srcObject = stream),
        () => void fail(),
      );
    return () => {
      opening.then(stream =>
        stream?.getTracks().forEach(track => track.stop()),
      );
    };
  }, []);

  useImperativeHandle(ref, () => ({
    async grab() {
      const {videoWidth, videoHeight} = video.current;
      if (!videoWidth) {
        return null;
      }
      const scale = LONG_SIDE / Math.max(videoWidth, videoHeight);
      const canvas = new OffscreenCanvas(
        videoWidth * scale,
        videoHeight * scale,
      );
      canvas
        .getContext('2d')
        .drawImage(video.current, 0, 0, canvas.width, canvas.height);
      return canvas.convertToBlob({type: 'image/jpeg', quality: QUALITY});
    },
  }));

  return (
    <video
      ref={video}
      className="viewfinder"
      autoPlay
      muted
      playsInline
      onPlaying={onReady}
    />
  );
}
