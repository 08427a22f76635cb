import {DAY_MS, MINUTE_MS, addDays, msAtLocal, msBetween} from '../calendar.js';
import {MIDNIGHT} from '../payRules.js';
import {workedSpans} from '../workedTime.js';
import {dayOf} from './days.js';

// Work is cut into pieces of whole minutes, so that all of a piece counts toward the same day, run
// and week. A minute belongs where it starts. Times here are epoch milliseconds.

/** A shift, or a run of work, goes on across a gap of up to this. */
export const LONGEST_GAP_MS = 90 * MINUTE_MS;

/** Whether `next` begins soon enough after the closed entry `last` to be the same shift. */
export function followsOn(last, next) {
  const gap = msBetween(last.clockOut, next.clockIn);
  return gap >= 0 && gap <= LONGEST_GAP_MS;
}

/** A wrong clock can make an entry last decades. All that follows this many days of one counts in the last. */
export const MOST_DAYS_CUT = 31;

/** The date on which a minute counts toward the week, and when that date starts and ends. */
function dateAt(at, workDate, {wholeEntries, dayStartsAt, timeZone}) {
  if (wholeEntries) return {date: workDate, dateEnd: Infinity};
  const startOf = date => msAtLocal(date, dayStartsAt, timeZone);
  let date = dayStartsAt === MIDNIGHT ? workDate : addDays(workDate, -1);
  while (at >= startOf(addDays(date, 1))) date = addDays(date, 1);
  return {date, dateStart: startOf(date), dateEnd: startOf(addDays(date, 1))};
}

/** An entry's spans of work, each with the `minutes` that start in it, from `firstAt`. */
function spansOf({entry, policy, workedMin}) {
  const begunBy = ms => Math.min(workedMin, Math.ceil(ms / MINUTE_MS));
  let workedMs = 0;
  return workedSpans(entry, policy).map(({start, end}) => {
    const earlier = begunBy(workedMs);
    const firstAt = start + earlier * MINUTE_MS - workedMs;
    workedMs += end - start;
    return {start, end, firstAt, minutes: begunBy(workedMs) - earlier};
  });
}

/**
 * Cuts a person's `{entry, workDate, policy, workedMin}`, in clock-in order, into pieces of
 * `{entry, policy, minutes, date, dayStart, runStart}`.
 */
export function piecesOf(worked) {
  const pieces = [];
  let shift = {end: -Infinity};
  let run = {end: -Infinity};
  let day = null;

  function cut({entry, workDate, policy}, span) {
    const lastCut = Date.parse(entry.clockIn) + MOST_DAYS_CUT * DAY_MS;
    let [at, left] = [Math.min(span.firstAt, lastCut), span.minutes];
    while (left > 0) {
      const {date, dateStart, dateEnd} = dateAt(at, workDate, policy);
      day = dayOf(day, {at, date, dateStart, shift, policy});
      const end = Math.min(dateEnd, day.end);
      const room = end > lastCut ? left : Math.ceil((end - at) / MINUTE_MS);
      const minutes = Math.min(left, room);
      const [dayStart, runStart] = [day.start, run.start];
      pieces.push({entry, policy, minutes, date, dayStart, runStart});
      at += minutes * MINUTE_MS;
      left -= minutes;
    }
  }

  for (const each of worked) {
    const {entry, workDate: date, policy} = each;
    const start = Date.parse(entry.clockIn);
    const rest = start - shift.end;
    if (rest >= DAY_MS || policy.day !== shift.kindOfDay) day = null;
    if (rest > LONGEST_GAP_MS) shift = {start, date};
    shift.end = Date.parse(entry.clockOut);
    shift.kindOfDay = policy.day;
    for (const span of spansOf(each)) {
      if (span.start - run.end > LONGEST_GAP_MS) run = {start: span.start};
      run.end = span.end;
      cut(each, span);
    }
  }
  return pieces;
}
