import {DAY_MS, addMs} from '@punchwell/rules/calendar';
import {
  USUAL_WITHIN_MS,
  expectedEnd,
  movesExpectedEnd,
  shiftsWorkedIn,
} from '@punchwell/rules/overrun';
import {shiftStart} from '@punchwell/rules/switches';

// An entry carries its `scheduledEnd` and `overrunsAt`, so that whoever holds it can tell that it
// has overrun, and a clock-out needs no query for that.

// Further than any run of back-to-back shifts goes.
const LOOK_AHEAD_MS = 7 * DAY_MS;

async function lookUp({tx}, entry) {
  const {userId} = entry;
  const clockIn = shiftStart(entry);
  const shifts = await tx.list('shifts', {
    userId,
    start: {lt: addMs(clockIn, LOOK_AHEAD_MS)},
    end: {gt: clockIn},
  });
  const isScheduled = shiftsWorkedIn(entry, shifts).length > 0;
  const entries = isScheduled
    ? []
    : await tx.list('entries', {
        userId,
        clockIn: {gte: addMs(clockIn, -USUAL_WITHIN_MS), lt: clockIn},
      });
  return expectedEnd(entry, shifts, entries);
}

/** What a save changes in an entry's `{scheduledEnd, overrunsAt}`. */
export const expectedEndAfter = async (w, before, entry) =>
  movesExpectedEnd(before, entry) ? lookUp(w, entry) : {};

/** Moves the expected end of these people's running entries, after a change to their schedule. */
export async function followSchedule(w, userIds) {
  const running = await w.tx.list('entries', {userId: userIds, clockOut: null});
  for (const entry of running) {
    const expected = await lookUp(w, entry);
    if (expected.scheduledEnd !== entry.scheduledEnd) {
      await w.update('entries', entry.id, expected);
    }
  }
}
