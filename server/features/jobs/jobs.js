import {Refusal} from '@punchwell/rules/refusal';
import {find} from '../../access/scope.js';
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

async function changeHolders(w, job, {giveTo = [], takeFrom = []}) {
  const ids = [...new Set([...giveTo, ...takeFrom])];
  if (ids.length === 0) return;
  if (job.retired && giveTo.length > 0) {
    throw new Refusal('job_retired', {job: job.name});
  }
  const people = await w.tx.list('users', {orgId: w.orgId, id: ids});
  if (people.length < ids.length) throw new Refusal('not_found');
  const changed = people
    .filter(({erasedAt}) => !erasedAt)
    .map(({id, jobIds}) => ({
      id,
      jobIds: giveTo.includes(id)
        ? [...new Set([...jobIds, job.id])]
        : jobIds.filter(each => each !== job.id),
    }));
  await w.updateEach('users', changed);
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
