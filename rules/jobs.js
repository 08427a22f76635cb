import {msBetween} from './calendar.js';
import {shiftsWorkedIn} from './overrun.js';
import {byClockIn} from './overtime.js';

const usable = (ids, jobs) =>
  [...new Set(ids)].filter(id =>
    jobs.some(job => job.id === id && !job.retired),
  );

const scheduledJobIds = (at, shifts) =>
  shiftsWorkedIn({clockIn: at, breaks: []}, shifts).map(({jobId}) => jobId);

const byEnd = (a, b) => msBetween(b.clockOut, a.clockOut) || byClockIn(a, b);

/**
 * The id of the job for an entry that begins at `clockIn`: its scheduled shift's, or else the last
 * of their own that the person worked, or else their first. Null if they have none.
 */
export function likelyJobId({person, jobs, shifts, entries}, clockIn) {
  const worked = entries
    .filter(
      each =>
        each.standing !== 'void' && each.clockOut && each.clockOut <= clockIn,
    )
    .filter(({jobId}) => person.jobIds.includes(jobId))
    .sort(byEnd);
  const [scheduled] = scheduledJobIds(clockIn, shifts);
  const choices = [scheduled, worked.at(-1)?.jobId, ...person.jobIds];
  return usable(choices, jobs)[0] ?? null;
}

/** The ids of the jobs that a person may switch to at `at`: theirs, and any that they are scheduled for. */
export const switchableJobIds = ({person, jobs, shifts}, at) =>
  usable([...person.jobIds, ...scheduledJobIds(at, shifts)], jobs);
