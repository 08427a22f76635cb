import {clocksIn} from './access.js';
import {MINUTE_MS, msBetween, wholeMinutes} from './calendar.js';
import {ABSENCES, holdsDate, isTaken, workOn} from './leave.js';
import {shiftsWorkedIn} from './overrun.js';
import {workDateOf} from './payRules.js';
import {isAway} from './planning.js';
import {shiftStart} from './switches.js';

// Scheduled against worked. Each function is given one person's records.

/**
 * What became of a published shift that has ended. A `missed` one waits in Review, and an `absent`
 * one has been marked there. Nobody was expected for an `untracked` one: its person had left or
 * doesn't clock in, or it is from before attendance was kept.
 */
export const ATTENDANCE = ['worked', 'leave', 'missed', 'absent', 'untracked'];

/** Staying this far into a shift is only finishing the one before, and the same goes for coming early. */
const HANDOVER_MS = 30 * MINUTE_MS;
const GRACE_MIN = 5;

const overlapMs = ({start, end}, from, to) =>
  to <= start || from >= end
    ? 0
    : Math.max(0, msBetween(from > start ? from : start, to < end ? to : end));

/** Whether the person came for a shift, however briefly. A running entry counts up to `now`. */
export function isWorked(shift, entries, now) {
  let total = 0;
  for (const entry of entries) {
    if (entry.standing === 'void') continue;
    const {clockIn, clockOut} = entry;
    const ms = overlapMs(shift, clockIn, clockOut ?? now);
    if (ms === 0) continue;
    if (clockOut && 2 * ms >= msBetween(shiftStart(entry), clockOut)) {
      return true;
    }
    total += ms;
  }
  return total > HANDOVER_MS || 2 * total >= msBetween(shift.start, shift.end);
}

/** Whether the person isn't expected for their shifts on a day of leave: a whole one, or a day off inside it. */
export const excusesShifts = day =>
  isAway(day) || (day.status === 'approved' && day.portion === 'whole');

export function isExcused(org, {start}, leave) {
  const date = workDateOf(org, start);
  return leave.some(day => day.date === date && excusesShifts(day));
}

/** Someone who worked one shift of a date can have only part of it as leave, which covers the other. */
function isPartlyExcused(org, {start, end}, {entries, leave}) {
  const date = workDateOf(org, start);
  const day = leave.find(each => each.date === date && isTaken(each));
  return (
    2 * day?.minutes * MINUTE_MS >= msBetween(start, end) &&
    workOn(date, entries).length > 0
  );
}

/** A shift's `attendance`, which is null until it has ended. */
export function attendanceOf(shift, {org, person, entries, leave, now}) {
  if (shift.draft || shift.end > now) return null;
  if (shift.attendance === 'untracked') return 'untracked';
  if (isWorked(shift, entries, now)) return 'worked';
  // Holiday pay comes on top of any work, so only a mark can say that the shift wasn't worked.
  const days = shift.absentAt
    ? leave
    : leave.filter(({type}) => ABSENCES.includes(type));
  const isLeave =
    isExcused(org, shift, days) ||
    isPartlyExcused(org, shift, {entries, leave: days});
  if (isLeave) return 'leave';
  if (shift.absentAt) return 'absent';
  const hadLeft = !person.active && person.deactivatedAt < shift.end;
  return hadLeft || !clocksIn(person) ? 'untracked' : 'missed';
}

/** Whether a pending request would account for a missed shift, and so stands for it in Review. */
export function isAskedAbout(org, shift, {corrections, leave}) {
  const date = workDateOf(org, shift.start);
  const isPending = ({status}) => status === 'pending';
  return (
    leave.some(day => isPending(day) && day.date === date && holdsDate(day)) ||
    corrections.some(
      request =>
        isPending(request) &&
        request.proposedIn &&
        request.proposedIn < shift.end &&
        (request.proposedOut ?? request.proposedIn) >= shift.start,
    )
  );
}

/** The whole minutes by which `at` is after a shift's start, or 0 while that is too few to mention. */
export function minutesLate({start}, at) {
  const minutes = wholeMinutes(msBetween(start, at));
  return minutes > GRACE_MIN ? minutes : 0;
}

/** The shift that an entry was the person's arrival for, if any. Coming back to one is no arrival. */
export function shiftArrivedFor(entry, {shifts, entries}) {
  const [shift] = shiftsWorkedIn(entry, shifts);
  const began = shiftStart(entry);
  const earlier = entries.filter(({clockIn}) => clockIn < began);
  return shift && !isWorked(shift, earlier, began) ? shift : null;
}
