import {HOUR_MS, MINUTE_MS, addMs, msBetween} from './calendar.js';
import {addsUp, withHours} from './overtime.js';
import {overlap} from './planning.js';

const LONG_MS = 6 * HOUR_MS;
const STEP_MS = 15 * MINUTE_MS;

const lengthOf = ({start, end}) => msBetween(start, end);
const spanOf = ({clockIn, clockOut}) => ({start: clockIn, end: clockOut});

/** The middle one of a person's longest breaks on long days, to the nearest quarter of an hour. */
function usualBreakMs(worked) {
  const lengths = worked
    .filter(entry => lengthOf(spanOf(entry)) > LONG_MS)
    .map(({breaks}) => Math.max(0, ...breaks.map(lengthOf)))
    .sort((a, b) => a - b);
  const middle = lengths[Math.floor(lengths.length / 2)] ?? 0;
  return Math.round(middle / STEP_MS) * STEP_MS;
}

/** The entry that working the rest of a shift would leave. */
function asEntry(shift, worked, breakMs) {
  const begun = worked.filter(entry => overlap(spanOf(entry), shift));
  const start = [shift.start, ...begun.map(({clockOut}) => clockOut)]
    .sort()
    .at(-1);
  const length = lengthOf({...shift, start});
  const pause = addMs(
    start,
    Math.floor((length - breakMs) / 2 / STEP_MS) * STEP_MS,
  );
  const hasBreak = length > LONG_MS && breakMs > 0 && breakMs < length;
  return {
    id: shift.id,
    standing: 'counted',
    clockIn: start,
    clockOut: shift.end,
    breaks: hasBreak ? [{start: pause, end: addMs(pause, breakMs)}] : [],
  };
}

/**
 * The minutes above the regular rate that each of a person's shifts to come would earn, by its id.
 * They are taken to be worked as planned, on top of the person's `entries` and, if they are long,
 * with the break that the person usually takes.
 */
export function plannedOvertime({org, person, shifts, entries}, now) {
  const worked = entries.filter(addsUp);
  const breakMs = usualBreakMs(worked);
  const planned = shifts
    .filter(({end}) => end > now)
    .map(shift => asEntry(shift, worked, breakMs))
    .filter(({clockIn, clockOut}) => clockIn < clockOut);
  if (planned.length === 0) return new Map();
  const figures = withHours(org, person, [...worked, ...planned]);
  return new Map(figures.map(({id, overtimeMin}) => [id, overtimeMin]));
}
