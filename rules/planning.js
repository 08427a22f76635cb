import {
  addDays,
  addMs,
  msAtLocal,
  msBetween,
  toInstant,
  wallClock,
} from './calendar.js';
import {ABSENCES} from './leave.js';
import {rulesOn, workDateOf} from './payRules.js';
import {zoneOfShift} from './shifts.js';
import {groupByPerson} from './totals.js';

// What the schedule's grid shows about a shift, and what a copy or Publish does with it. A `team`
// is `{org, users, sites, jobs, away}`: records by id, and `away` from `awayDays`.

/** Why nobody can work a shift. Such a shift is neither copied nor published. */
const OBSTACLES = ['deactivated', 'site_retired', 'job_retired', 'leave'];

/** Why a copy leaves a shift out. */
export const SKIP_REASONS = [
  'already_there',
  ...OBSTACLES,
  'overlap',
  'clock_change',
  'past',
];

/** Someone is also away on the days off inside their leave. A holiday may be worked. */
export const isAway = ({status, portion, type}) =>
  status === 'approved' && portion !== 'part' && ABSENCES.includes(type);

export const awayDays = leave => groupByPerson(leave.filter(isAway));

/** The first of the `OBSTACLES` that a shift meets, or null. */
export function obstacleTo(shift, {org, users, sites, jobs, away}) {
  const {userId, siteId, jobId, start} = shift;
  if (!users[userId]?.active) return 'deactivated';
  if (sites[siteId]?.retired) return 'site_retired';
  if (jobs[jobId]?.retired) return 'job_retired';
  const isOnLeave = away
    .get(userId)
    ?.some(({date}) => date === workDateOf(org, start));
  return isOnLeave ? 'leave' : null;
}

/**
 * The `{start, end}` that show the same hours on the wall clock, `days` later and by the zones of
 * `newOrg`. A time that a clock change skips moves forward with the clocks.
 */
export function atSameHours(shift, org, days, newOrg = org) {
  const zone = zoneOfShift(org, shift);
  const newDate = addDays(workDateOf(org, shift.start), days);
  const {timeZone} = rulesOn(newOrg, newDate);
  const moved = instant => {
    const shown = wallClock(instant, zone);
    const date = addDays(shown.slice(0, 10), days);
    const minute = toInstant(msAtLocal(date, shown.slice(11, 16), timeZone));
    return addMs(minute, msBetween(`${instant.slice(0, 16)}Z`, instant));
  };
  return {start: moved(shift.start), end: moved(shift.end)};
}

export const overlap = (a, b) => a.start < b.end && b.start < a.end;
