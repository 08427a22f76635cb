import {MINUTE_MS, toInstant} from '@punchwell/rules/calendar';
import {useCallback} from 'react';
import useClock from './useClock';
import useFormats from './useFormats';

/** Today's date in the organisation's zone. The caller is drawn again only at midnight. */
export default function useToday() {
  const {dateOf} = useFormats();
  const read = useCallback(ms => dateOf(toInstant(ms)), [dateOf]);
  return useClock(read, MINUTE_MS);
}
