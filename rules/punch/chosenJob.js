import {switchableJobIds} from '../jobs.js';
import {Refusal} from '../refusal.js';

/**
 * The effect of the job that a clock-in or a Switch names, if it names one. A live punch is
 * refused a job that the person may not take, and a queued one is flagged.
 */
export function chosenJob(known, {jobId, at, queued}) {
  if (!jobId) return null;
  if (switchableJobIds(known, at).includes(jobId)) return {changes: {jobId}};
  const job = known.jobs.find(({id}) => id === jobId);
  if (queued) return {changes: job && {jobId}, raise: ['job_unassigned']};
  if (!job) throw new Refusal('job_unknown', {field: 'jobId'});
  const code = job.retired ? 'job_retired' : 'job_not_yours';
  throw new Refusal(code, {field: 'jobId', job: job.name});
}
