import {DAY_MS, MINUTE_MS, addMs, msBetween, wallClock} from './calendar.js';

/** How far a zone's clocks are ahead of UTC at an instant, in minutes. */
const utcOffsetMin = (instant, timeZone) =>
  msBetween(`${instant.slice(0, 19)}Z`, `${wallClock(instant, timeZone)}Z`) /
  MINUTE_MS;

/**
 * The instants at which a zone's clocks show `time` (HH:mm) on `date`, earliest first: one on
 * most days, none in the hour that a clock change skips, and two in the hour that it repeats.
 */
export function instantsAt(date, time, timeZone) {
  const shown = `${date}T${time}:00`;
  const asUtc = `${shown}Z`;
  const offsets = [-DAY_MS, DAY_MS].map(ms =>
    utcOffsetMin(addMs(asUtc, ms), timeZone),
  );
  return [...new Set(offsets)]
    .map(offset => addMs(asUtc, -offset * MINUTE_MS))
    .filter(instant => wallClock(instant, timeZone) === shown)
    .sort();
}

/** Minutes that the clocks went forward (or back, if negative) between two instants. */
export const clockChangeMin = (from, to, timeZone) =>
  utcOffsetMin(to, timeZone) - utcOffsetMin(from, timeZone);
