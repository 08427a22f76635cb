import {useEffect, useState} from 'react';
import {useSelector} from 'react-redux';
import {useServices} from '@providers/RuntimeProvider';
import {selectClockOffsetMs} from '@redux/punchSelectors';
import {selectForeground} from '@redux/selectors';

/** `read(ms)` of the server's time, taken again at each whole step while the app is on screen. */
export default function useClock(read, stepMs) {
  const {time} = useServices();
  const offsetMs = useSelector(selectClockOffsetMs);
  const foreground = useSelector(selectForeground);
  const [value, setValue] = useState(() => read(Date.parse(time.now())));

  useEffect(() => {
    let timer;
    function tick() {
      const now = Date.parse(time.now());
      setValue(read(now));
      timer = setTimeout(tick, stepMs - (now % stepMs));
    }
    if (foreground) {
      tick();
    }
    return () => clearTimeout(timer);
  }, [time, offsetMs, foreground, read, stepMs]);

  return value;
}
