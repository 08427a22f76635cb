import {
  HOUR_MS,
  MINUTE_MS,
  addMs,
  datesIn,
  msBetween,
  toInstant,
  weekdayOf,
} from '@punchwell/rules/calendar';
import {instantsAt} from '@punchwell/rules/localTime';

/** Numbers from 0 up to 1, the same ones on every run. */
export function createRandom(seed = 20260413) {
  const modulus = 2 ** 31 - 1;
  return () => (seed = (seed * 48271) % modulus) / modulus;
}

/** An instant as a person would type it. */
export function roundTime(instant, stepMin = 5) {
  const step = stepMin * MINUTE_MS;
  return toInstant(Math.round(Date.parse(instant) / step) * step);
}

export const shiftFrom = (start, hours) => ({
  start,
  end: addMs(start, hours * HOUR_MS),
});

/** The `{start, end}` of each shift that a weekly rota has in a range of dates. */
export const plannedShifts = ({weekdays, start, hours}, range, timeZone) =>
  datesIn(range).flatMap(date => {
    const turn = weekdays.indexOf(weekdayOf(date));
    if (turn < 0) return [];
    const [instant] = instantsAt(date, start, timeZone);
    return [shiftFrom(instant, hours[turn % hours.length])];
  });

/** A planned shift as someone would have punched it by `now`: a few minutes out, with a meal if it is long. */
export function punched({start, end}, now, random) {
  const near = (at, min, max) =>
    addMs(at, (min + random() * (max - min)) * MINUTE_MS);
  const ifPast = at => (at <= now ? at : null);
  const meal = near(start, 240, 250);
  const hasMeal = msBetween(start, end) > 6 * HOUR_MS && meal <= now;
  return {
    clockIn: near(start, -5, 0),
    breaks: hasMeal ? [{start: meal, end: ifPast(near(meal, 29, 35))}] : [],
    clockOut: ifPast(near(end, -6, 6)),
  };
}
