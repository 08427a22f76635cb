import {Refusal} from '@punchwell/rules/refusal';
import {find} from '../../access/scope.js';
import {holdersAfter} from '../../accounts/holders.js';
import {updateUsers} from '../../accounts/users.js';
import {saveOnce} from '../../saveOnce.js';

const names = new Intl.Collator('en', {sensitivity: 'accent'});

export const listJobs = ({store}, {orgId}) =>
  store.list('jobs', {orgId}, {orderBy: ['name', 'id']});

/** Payroll knows a job by its name, so no two may share one. */
async function refuseTakenName(w, name, ownId) {
  const jobs = await w.tx.list('jobs', {orgId: w.orgId});
  const other = jobs.find(
    job => job.id !== ownId && names.compare(job.name, name) === 0,
  );
  if (!other) return;
  const code = other.retired ? 'job_name_retired' : 'job_name_taken';
  throw new Refusal(code, {field: 'name', job: other.name});
}

async function changeHolders(w, job, asked) {
  if (job.retired && asked.giveTo?.length > 0) {
    throw new Refusal('job_retired', {job: job.name});
  }
  const changes = await holdersAfter(w, 'jobIds', job.id, asked);
  await updateUsers(
    w,
    changes.map(({after: {id, jobIds}}) => ({id, jobIds})),
  );
}

async function saveJob(w, before, {giveTo, takeFrom, ...fields}) {
  if (fields.name) await refuseTakenName(w, fields.name, before?.id);
  const job = before
    ? await w.update('jobs', before.id, fields)
    : await w.insert('jobs', {...fields, retired: false});
  await changeHolders(w, job, {giveTo, takeFrom});
  return job;
}

export const addJob = (ctx, {id, orgId}, body) =>
  ctx.write(orgId, w =>
    saveOnce(w, 'jobs', [id], body, (fields, earlier) =>
      saveJob(w, earlier, fields),
    ),
  );

export const changeJob = (ctx, {orgId}, id, changes) =>
  ctx.write(orgId, async w =>
    saveJob(w, await find(w.tx, 'jobs', {id, orgId}), changes),
  );
