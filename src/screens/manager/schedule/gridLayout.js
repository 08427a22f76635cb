import {daysBetween, wallClock} from '@punchwell/rules/calendar';
import {zoneOfShift} from '@punchwell/rules/shifts';

const DAY_MIN = 24 * 60;
const COLUMNS = [0, 1, 2, 3, 4, 5, 6];
const USUAL_HOURS = {first: 6, last: 21};
export const LABEL_EVERY_HOURS = 3;
export const GRID_HEIGHT = 360;
export const BLOCK_HEIGHT = 44;

/**
 * The calendar lays dates out in the phone's zone. So it is always given the same week, from a
 * Sunday, in which no zone changed its clocks, and the organisation's times are copied onto that.
 */
export const gridDate = (column, minutes = 0) =>
  new Date(2023, 0, 8 + column, 0, minutes);

export const columnOf = date => date.getDay();

/** A shift cut at each midnight, with each part's minutes in its day and the `ends` that it holds. */
function partsOf(shift, org, from) {
  const timeZone = zoneOfShift(org, shift);
  const [start, end] = [shift.start, shift.end].map(instant =>
    Math.round(daysBetween(from, `${wallClock(instant, timeZone)}Z`) * DAY_MIN),
  );
  return COLUMNS.map(column => {
    const top = start - column * DAY_MIN;
    // In an hour that the clocks repeat, an end can read earlier than its start.
    const bottom = Math.max(end, start + 1) - column * DAY_MIN;
    return {
      shift,
      column,
      top: Math.max(top, 0),
      bottom: Math.min(bottom, DAY_MIN),
      ends: [top >= 0 && 'start', bottom <= DAY_MIN && 'end'].filter(Boolean),
    };
  }).filter(({top, bottom}) => top < bottom);
}

/** Gives one day's parts each a `box`. A short one is drawn tall enough to tap, and none covers another. */
function withBoxes(parts, yOf) {
  const least = Math.min(BLOCK_HEIGHT, GRID_HEIGHT / parts.length);
  let taken = 0;
  return parts.map((part, place) => {
    const limit = GRID_HEIGHT - (parts.length - 1 - place) * least;
    const top = Math.min(Math.max(yOf(part.top), taken), limit - least);
    taken = Math.min(Math.max(yOf(part.bottom), top + least), limit);
    return {...part, box: {top, height: taken - top}};
  });
}

/** The calendar's `events` for the week that begins on `from`, and the hours that hold them all. */
export function gridLayout(org, from, shifts) {
  const parts = shifts.flatMap(shift => partsOf(shift, org, from));
  const first = Math.min(USUAL_HOURS.first, ...parts.map(({top}) => top / 60));
  const last = Math.max(
    USUAL_HOURS.last,
    ...parts.map(({bottom}) => bottom / 60),
  );
  const minHour = Math.floor(first / LABEL_EVERY_HOURS) * LABEL_EVERY_HOURS;
  const endHour = Math.ceil(last / LABEL_EVERY_HOURS) * LABEL_EVERY_HOURS;
  const yOf = minutes =>
    ((minutes / 60 - minHour) * GRID_HEIGHT) / (endHour - minHour);
  const drawn = COLUMNS.flatMap(column =>
    withBoxes(
      parts.filter(part => part.column === column),
      yOf,
    ),
  );
  return {
    minHour,
    maxHour: endHour - 1,
    events: drawn.map(({shift, ends, box, column, top, bottom}) => ({
      shift,
      ends,
      box,
      title: shift.id,
      start: gridDate(column, top),
      // The calendar would draw an end at midnight on the next day too.
      end: gridDate(column, Math.min(bottom, DAY_MIN - 1)),
    })),
  };
}
