import {SECOND_MS} from '@punchwell/rules/calendar';
import {useEffect, useEffectEvent, useRef} from 'react';

const WARNING_MS = 10 * SECOND_MS;

/**
 * Calls `onIdle` once nobody has touched or typed for `ms`, and `onWarning` shortly before. A new
 * `subject` starts the count again. Gives the props of the view to watch, sheets included.
 */
export default function useIdle({ms, subject, onWarning, onIdle}) {
  const restart = useRef(null);
  const warn = useEffectEvent(onWarning);
  const finish = useEffectEvent(onIdle);

  useEffect(() => {
    let timers = [];
    const stop = () => timers.forEach(timer => clearTimeout(timer));
    restart.current = () => {
      stop();
      timers = [
        setTimeout(() => warn(), ms - WARNING_MS),
        setTimeout(() => finish(), ms),
      ];
    };
    restart.current();
    return stop;
  }, [ms, subject]);

  const note = () => restart.current?.();
  // Typing is `onChange` on a phone's own keyboard, and `onKeyUp` in a browser.
  return {
    onTouchStart: note,
    onPointerDown: note,
    onWheel: note,
    onChange: note,
    onKeyUp: note,
  };
}
