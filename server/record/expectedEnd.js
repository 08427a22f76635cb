import {DAY_MS, addMs} from '@punchwell/rules/calendar';
import {
  USUAL_WITHIN_MS,
  expectedEnd,
  movesExpectedEnd,
  shiftsWorkedIn,
} from '@punchwell/rules/overrun';
import {shiftStart} from '@punchwell/rules/switches';
import {groupByPerson} from '@punchwell/rules/totals';
import {MOST_ENTRY_EVENTS} from '../events/announce.js';
import {listPublishedShifts} from './publishedShifts.js';

// An entry carries its `scheduledEnd` and `overrunsAt`, so that whoever holds it can tell that it
// has overrun, and a clock-out needs no query for that.

// Further than any run of back-to-back shifts goes.
const LOOK_AHEAD_MS = 7 * DAY_MS;

const shiftsAround = (tx, userId, first, last = first) =>
  listPublishedShifts(
    tx,
    {userId, start: {lt: addMs(last, LOOK_AHEAD_MS)}, end: {gt: first}},
    {columns: ['userId', 'start', 'end']},
  );

async function lookUp({tx}, entry) {
  const {userId} = entry;
  const clockIn = shiftStart(entry);
  const shifts = await shiftsAround(tx, userId, clockIn);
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

/** The new expected ends of these people's running entries, after a change to their schedule. */
export async function movedEnds(w, userIds) {
  if (userIds.length === 0) return [];
  const running = await w.tx.list('entries', {userId: userIds, clockOut: null});
  if (running.length === 0) return [];
  const starts = running.map(shiftStart).sort();
  const atWork = running.map(({userId}) => userId);
  const shifts = groupByPerson(
    await shiftsAround(w.tx, atWork, starts[0], starts.at(-1)),
  );
  const ends = [];
  for (const entry of running) {
    const {scheduledEnd} = expectedEnd(
      entry,
      shifts.get(entry.userId) ?? [],
      [],
    );
    if (scheduledEnd !== entry.scheduledEnd) {
      const {id, userId} = entry;
      ends.push({id, userId, ...(await lookUp(w, entry))});
    }
  }
  return ends;
}

/** Saves `movedEnds`: one by one if they are few enough for an event each. */
export async function saveEnds(w, ends) {
  if (ends.length > MOST_ENTRY_EVENTS) await w.updateEach('entries', ends);
  else for (const {id, ...end} of ends) await w.update('entries', id, end);
}
