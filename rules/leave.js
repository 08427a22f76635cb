import {MINUTE_MS, daysBetween} from './calendar.js';
import {LIMITS} from './limits.js';
import {codesThatAre} from './payCodes.js';
import {elapsedMs} from './workedTime.js';

// Leave is stored as one row, a "day", for each person and date. A day's `portion` is `whole`,
// `part` if they also work that date, or `none` for a day off inside a range.

/** The paid types, each of which is also a pay code. */
export const PAID_TYPES = codesThatAre('leave');
export const LEAVE_TYPES = [...PAID_TYPES, 'unpaid'];
export const PORTIONS = ['whole', 'part', 'none'];

/** The types that a whole day of can't also be worked. Holiday pay comes on top of any work. */
export const ABSENCES = LEAVE_TYPES.filter(type => type !== 'holiday');

export const isPaid = ({type}) => PAID_TYPES.includes(type);

export const isDayOff = ({portion}) => portion === 'none';

export const isSickDay = ({type, portion}) =>
  type === 'sick' && portion === 'whole';

export const isTaken = day => day.status === 'approved' && !isDayOff(day);

/** Whether a day keeps other leave off its date. */
export const holdsDate = day =>
  ['pending', 'approved'].includes(day.status) && !isDayOff(day);

export const leaveMinutes = days =>
  days.reduce((sum, {minutes}) => sum + (minutes ?? 0), 0);

/** What is wrong with the dates of some leave, as a refusal's `code` and its details, or null. */
export function rangeProblem({from, to}, now) {
  const {max} = LIMITS.leaveDays;
  if (to < from) return {code: 'range_backwards', field: 'to'};
  if (daysBetween(from, to) >= max) {
    return {code: 'range_too_long', field: 'to', max};
  }
  if (Math.abs(daysBetween(now, from)) > LIMITS.rangeDays.max) {
    return {code: 'date_too_far', field: 'from'};
  }
  return null;
}

/** Of one person's entries, those that count on a date. */
export const workOn = (date, entries) =>
  entries.filter(
    ({workDate, standing}) => workDate === date && standing === 'counted',
  );

/** The minutes that one person has worked on a date, with a running entry's up to `now`. */
export const workedMinutesOn = (date, {entries, now}) =>
  workOn(date, entries)
    .map(entry =>
      entry.clockOut ? entry.workedMin : elapsedMs(entry, now) / MINUTE_MS,
    )
    .reduce((sum, minutes) => sum + Math.floor(minutes), 0);

/** A request's status as people know it. Leave whose approval was taken back is stored as rejected. */
export const statusOf = ({status, approvedAt}) =>
  status === 'rejected' && approvedAt ? 'cancelled' : status;
