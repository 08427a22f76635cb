import {toInstant} from '@punchwell/rules/calendar';

/** The real time, until it is set. */
export function createTestClock() {
  let isRunning = true;
  let offsetMs = 0;
  const elapsed = () => (isRunning ? Date.now() : 0);

  const setter = keepsRunning => time => {
    isRunning = keepsRunning;
    offsetMs = new Date(time) - elapsed();
  };

  return {
    now: () => toInstant(elapsed() + offsetMs),
    /** Stops the clock at a time. */
    set: setter(false),
    /** Lets the clock run on from a time. */
    runFrom: setter(true),
    advance: ms => void (offsetMs += ms),
  };
}
