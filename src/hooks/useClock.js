import {useEffect, useRef, useState} from 'react';
import {useSelector} from 'react-redux';
import {useServices} from '@providers/RuntimeProvider';
import {selectClockOffsetMs} from '@redux/punchSelectors';
import {selectForeground} from '@redux/selectors';

/** `read(ms)` of the server's time, taken again at each whole step while the app is on screen. */
export default function useClock(read, stepMs) {
  const {time} = useServices();
  const offsetMs = useSelector(selectClockOffsetMs);
  const foreground = useSelector(selectForeground);
  const [first] = useState(() => Date.parse(time.now()));
  const [value, setValue] = useState(() => read(first));
  const isFresh = useRef(true);

  useEffect(() => {
    const stepOf = ms => Math.floor(ms / stepMs);
    let timer;
    function tick() {
      const now = Date.parse(time.now());
      // A screen that has only just been drawn isn't drawn again for a few milliseconds.
      if (!isFresh.current || stepOf(now) !== stepOf(first))
        setValue(read(now));
      timer = setTimeout(tick, stepMs - (now % stepMs));
    }
    if (foreground) {
      tick();
    }
    isFresh.current = false;
    return () => clearTimeout(timer);
  }, [time, offsetMs, foreground, read, stepMs, first]);

  return value;
}
