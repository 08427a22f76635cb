import {SECOND_MS} from '@punchwell/rules/calendar';
import {useEffect, useReducer} from 'react';
import {useSelector} from 'react-redux';
import {useServices} from '@providers/RuntimeProvider';
import {selectClockInLock} from '@redux/homeSelectors';

/** When the face lock ends, or null without one. The caller is drawn again as it runs out. */
export default function useClockInLock(selectLock = selectClockInLock) {
  const {time} = useServices();
  const [, recheck] = useReducer(checks => checks + 1, 0);
  const lockedUntil = useSelector(state => selectLock(state, time.now()));

  useEffect(() => {
    if (!lockedUntil) return;
    const timer = setInterval(recheck, SECOND_MS);
    return () => clearInterval(timer);
  }, [lockedUntil]);

  return lockedUntil;
}
