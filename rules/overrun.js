import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  addMs,
  msBetween,
} from './calendar.js';
import {shiftStart} from './switches.js';

// When an entry should have ended, and when it has run on so far that its clock-out was probably
// forgotten. All lengths are elapsed time, so a clock change moves nothing.

/** How far past its expected end an entry may run. */
export const OVERRUN_MS = 2 * HOUR_MS;
/** An unscheduled entry is doubted only when it is over 12 hours long. */
const UNSCHEDULED_MS = 12 * HOUR_MS + SECOND_MS;
/** How far back a person's entries say what is usual for them. */
export const USUAL_WITHIN_MS = 28 * DAY_MS;
/** A clock-in this long before a scheduled shift is still for that shift. */
const EARLY_MS = 4 * HOUR_MS;
/** Shifts this close together are one stretch of work. */
const BACK_TO_BACK_MS = 30 * MINUTE_MS;
const REMIND_AFTER_MS = 15 * MINUTE_MS;

/** Whether the person took the gap of a split shift as a break, instead of clocking out. */
function restsBetween({breaks}, from, to) {
  const middle = addMs(from, msBetween(from, to) / 2);
  return breaks.some(
    ({start, end}) =>
      start <= middle &&
      (end ? end >= middle : msBetween(start, from) <= BACK_TO_BACK_MS),
  );
}

/** Of a person's scheduled shifts, those that an entry is working, earliest first. */
export function shiftsWorkedIn(entry, shifts) {
  const began = shiftStart(entry);
  const isWithin = (ms, at) => msBetween(began, at) <= ms;
  // A Switch shows that they were still at work when this one began.
  const isReached = ({start}) =>
    Boolean(entry.firstClockIn) &&
    msBetween(entry.clockIn, start) <= BACK_TO_BACK_MS;
  const ahead = shifts
    .filter(({end}) => end > began)
    .sort((a, b) => msBetween(b.start, a.start));
  const near = ahead.filter(({start}) => isWithin(EARLY_MS, start));
  // Someone who arrives as one shift ends has come for the next.
  const first =
    near.find(({end}) => !isWithin(BACK_TO_BACK_MS, end)) ??
    near[0] ??
    ahead.find(isReached);
  if (!first) return [];

  const worked = [first];
  for (const next of ahead.slice(ahead.indexOf(first) + 1)) {
    const {end} = worked[worked.length - 1];
    const carriesOn =
      msBetween(end, next.start) <= BACK_TO_BACK_MS ||
      restsBetween(entry, end, next.start) ||
      isReached(next);
    if (!carriesOn) break;
    worked.push(next);
  }
  return worked;
}

function longestUsualMs(clockIn, entries) {
  const since = addMs(clockIn, -USUAL_WITHIN_MS);
  const lengths = entries
    .filter(
      each => each.standing === 'counted' && each.clockOut && !each.inReview,
    )
    .filter(each => since <= each.clockIn && each.clockOut <= clockIn)
    .map(each => msBetween(shiftStart(each), each.clockOut));
  return Math.max(0, ...lengths);
}

/** An entry's `{scheduledEnd, overrunsAt}`, from its owner's shifts or, unscheduled, their entries. */
export function expectedEnd(entry, shifts, entries) {
  const scheduledEnd = shiftsWorkedIn(entry, shifts).pop()?.end ?? null;
  const began = shiftStart(entry);
  const overrunsAt = scheduledEnd
    ? addMs(scheduledEnd, OVERRUN_MS)
    : addMs(
        began,
        Math.max(UNSCHEDULED_MS, longestUsualMs(began, entries) + OVERRUN_MS),
      );
  return {scheduledEnd, overrunsAt};
}

const isRunning = ({clockIn, clockOut}) => Boolean(clockIn) && !clockOut;

/** Whether a change to an entry calls for `expectedEnd` afresh. An ordinary clock-out doesn't. */
export function movesExpectedEnd(before, after) {
  // An entry that was added whole never ran, so it has no clock-out to forget.
  if (!after.overrunsAt) return isRunning(before) || isRunning(after);
  if (shiftStart(before) !== shiftStart(after)) return true;
  // It may have been reopened, or a break may now bridge a split shift.
  return isRunning(after) && Boolean(before.clockOut || after.scheduledEnd);
}

export const hasOverrun = ({overrunsAt, clockOut}, now) =>
  Boolean(overrunsAt) && (clockOut ?? now) >= overrunsAt;

/** When to remind someone who is still clocked in. */
export const clockOutReminderAt = ({overrunsAt}) =>
  addMs(overrunsAt, REMIND_AFTER_MS - OVERRUN_MS);
