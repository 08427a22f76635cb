import {DAY_MS, addMs} from '@punchwell/rules/calendar';
import {likelyJobId} from '@punchwell/rules/jobs';
import {Refusal} from '@punchwell/rules/refusal';
import {listPublishedShifts} from './publishedShifts.js';

/** `ids` without repeats. Refuses a job that is foreign or retired, unless the record `had` it already. */
export async function checkJobs(w, field, ids, had = []) {
  const wanted = [...new Set(ids)];
  const added = wanted.filter(id => id && !had.includes(id));
  if (added.length === 0) return wanted;
  const jobs = await w.tx.list('jobs', {id: added, orgId: w.orgId});
  if (jobs.length < added.length) throw new Refusal('job_unknown', {field});
  const retired = jobs.find(job => job.retired);
  if (retired) throw new Refusal('job_retired', {field, job: retired.name});
  return wanted;
}

/** The organisation's `jobs` and, if it has any, the person's `shifts` that may give one at `at`. */
export async function readJobsAt({tx, orgId}, userId, at) {
  const jobs = await tx.list('jobs', {orgId});
  const near = {userId, end: {gt: at}, start: {lt: addMs(at, DAY_MS)}};
  return {
    jobs,
    shifts: jobs.length > 0 ? await listPublishedShifts(tx, near) : [],
  };
}

/** The job for a new entry that was given none. `known`, its owner, saves a query. */
export async function jobOfNewEntry(w, {userId, clockIn}, known) {
  const {jobs, shifts} = await readJobsAt(w, userId, clockIn);
  if (jobs.length === 0) return null;
  const person = known ?? (await w.tx.get('users', {id: userId}));
  const entries = await w.tx.list(
    'entries',
    {
      userId,
      jobId: person.jobIds,
      standing: {not: 'void'},
      clockOut: {lte: clockIn},
    },
    {orderBy: ['-clockOut', '-clockIn'], limit: 1},
  );
  return likelyJobId({person, jobs, shifts, entries}, clockIn);
}
