import {MINUTE_MS, toInstant} from '@punchwell/rules/calendar';
import useClock from './useClock';

/** The present instant. The caller is drawn again at each step. */
export default function useNow(stepMs = MINUTE_MS) {
  return useClock(toInstant, stepMs);
}
