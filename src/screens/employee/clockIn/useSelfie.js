import {MINUTE_MS} from '@punchwell/rules/calendar';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useSelector} from 'react-redux';
import {useDevice, useServices} from '@providers/RuntimeProvider';
import {selectForeground} from '@redux/selectors';
import {refusedStep, stepAfter} from './steps';

const BEATS = 3;

/** Whoever comes back to the app later than this may no longer mean to clock in. */
const AWAY_LIMIT_MS = MINUTE_MS;

/**
 * Counts down, takes the photo and clocks in with it. Leaving the screen or the app before the
 * photo has gone sends nothing and keeps nothing.
 */
export default function useSelfie({attempt, countdownMs, onStep}) {
  const {clock, photos} = useDevice();
  const {punches} = useServices();
  const foreground = useSelector(selectForeground);
  const camera = useRef(null);
  const [openedAt] = useState(() => clock.now());
  const [count, setCount] = useState(BEATS);
  const [sent, setSent] = useState(false);

  function onCameraError(error) {
    punches.noteRefusal(error);
    onStep({attempt, ...refusedStep(error)});
  }

  const shoot = useEffectEvent(async isWanted => {
    try {
      const photo = await camera.current.capture();
      if (!isWanted()) return await photos.remove(photo);
      setSent(true);
      onStep({attempt, ...(await stepAfter(punches.clockIn(attempt, photo)))});
    } catch (error) {
      if (isWanted()) onCameraError(error);
    }
  });
  const giveUp = useEffectEvent(() => onStep({refusal: {code: 'interrupted'}}));

  useEffect(() => {
    if (sent || !foreground) return;
    if (clock.now() - openedAt > AWAY_LIMIT_MS) return void giveUp();
    let wanted = true;
    const timers = Array.from({length: BEATS + 1}, (_, beat) =>
      setTimeout(
        () => (beat < BEATS ? setCount(BEATS - beat) : shoot(() => wanted)),
        (beat * countdownMs) / BEATS,
      ),
    );
    return () => {
      wanted = false;
      timers.forEach(timer => clearTimeout(timer));
    };
  }, [clock, countdownMs, foreground, openedAt, sent]);

  return {camera, count, sent, running: foreground || sent, onCameraError};
}
