import {useEffect, useState} from 'react';
import {useSelector} from 'react-redux';
import {useDevice} from '@providers/RuntimeProvider';
import {selectForeground} from '@redux/selectors';

/** `read(ms)` of the phone's clock, taken again at each whole step while the app is on screen. */
export default function useClock(read, stepMs) {
  const {clock} = useDevice();
  const foreground = useSelector(selectForeground);
  const [value, setValue] = useState(() => read(clock.now()));

  useEffect(() => {
    let timer;
    function tick() {
      const now = clock.now();
      setValue(read(now));
      timer = setTimeout(tick, stepMs - (now % stepMs));
    }
    if (foreground) {
      tick();
    }
    return () => clearTimeout(timer);
  }, [clock, foreground, read, stepMs]);

  return value;
}
