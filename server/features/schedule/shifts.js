import {wallClock} from '@punchwell/rules/calendar';
import {refuseProblem} from '@punchwell/rules/entryChecks';
import {workDateOf} from '@punchwell/rules/payRules';
import {Refusal} from '@punchwell/rules/refusal';
import {endingAfter, shiftProblem, zoneOfShift} from '@punchwell/rules/shifts';
import {checkJobs} from '../../record/entryJobs.js';
import {checkUnchanged} from '../../record/conflicts.js';
import {newShift, saveShifts} from '../../record/saveShifts.js';
import {checkSite, findFor, findPersonFor} from '../../access/scope.js';
import {outdatedSaves, saveOnce} from '../../saveOnce.js';
import {selectShifts} from './selection.js';

export const MOST_IN_BATCH = 31;

async function checkPerson(w, caller, userId) {
  const person = await findPersonFor(w.tx, caller, 'editSchedule', userId);
  const details = {field: 'userId', name: person.name};
  if (person.erasedAt) throw new Refusal('person_erased', details);
  if (!person.active) throw new Refusal('shift_person_inactive', details);
  return person;
}

async function checkSiteInUse(w, siteId) {
  const site = await checkSite(w, siteId);
  if (site.retired) {
    throw new Refusal('site_retired', {field: 'siteId', site: site.name});
  }
}

async function checkFree(w, person, {id = null, start, end}) {
  const other = await w.tx.get(
    'shifts',
    {userId: person.id, start: {lt: end}, end: {gt: start}, id: {not: id}},
    {orderBy: ['start']},
  );
  if (!other) return;
  const org = await w.org();
  const timeOf = at => wallClock(at, zoneOfShift(org, other)).slice(11, 16);
  throw new Refusal('shift_overlap', {
    shiftId: other.id,
    name: person.name,
    date: workDateOf(org, other.start),
    time: timeOf(other.start),
    endTime: timeOf(other.end),
  });
}

async function checkShift(w, caller, shift) {
  const person = await checkPerson(w, caller, shift.userId);
  await checkSiteInUse(w, shift.siteId);
  refuseProblem(shiftProblem(shift, w.now));
  await checkFree(w, person, shift);
}

const findShift = (w, caller, id) =>
  findFor(w.tx, caller, 'editSchedule', 'shifts', id);

const saveOne = async (w, change) => (await saveShifts(w, [change]))[0];

async function insertShift(w, caller, fields) {
  await checkShift(w, caller, fields);
  await checkJobs(w, 'jobId', [fields.jobId]);
  return saveOne(w, {after: newShift(fields)});
}

async function updateShift(w, caller, id, {was, ...changes}) {
  const before = await findShift(w, caller, id);
  checkUnchanged(before, was, changes);
  if (changes.draft && !before.draft) throw new Refusal('shift_published');
  const after = {...before, ...changes};
  await checkShift(w, caller, after);
  await checkJobs(w, 'jobId', [after.jobId], [before.jobId]);
  return saveOne(w, {before, after});
}

async function addOnce(w, caller, body) {
  const {id} = await saveOnce(
    w,
    'shifts',
    [caller.id],
    body,
    (fields, earlier) =>
      earlier
        ? updateShift(w, caller, earlier.id, fields)
        : insertShift(w, caller, fields),
  );
  // Since an earlier try, it may have been handed to someone out of the caller's reach.
  return findShift(w, caller, id);
}

/**
 * The shifts of a batch that has a `clientId`, each with one for its place. Whatever an earlier try
 * put in a place that now holds something else, or nothing, is removed.
 */
async function replacingEarlier(w, caller, {shifts, clientId}) {
  const places = Array.from({length: MOST_IN_BATCH}, (_, i) => ({
    ...shifts[i],
    clientId: `${clientId} ${i}`,
  }));
  const id = await outdatedSaves(w, 'shifts', [caller.id], places);
  for (const each of await w.tx.list('shifts', {id})) {
    await saveOne(w, {before: await findShift(w, caller, each.id)});
  }
  return places.slice(0, shifts.length);
}

/** Adds all of a batch's `shifts`, or none. */
export const addShifts = (ctx, caller, batch) =>
  ctx.write(caller.orgId, async w => {
    const bodies = batch.clientId
      ? await replacingEarlier(w, caller, batch)
      : batch.shifts;
    const shifts = [];
    for (const body of bodies) shifts.push(await addOnce(w, caller, body));
    return shifts;
  });

/** Moves the shifts that are still to come at one site to another. */
export const moveShifts = (ctx, caller, {fromSiteId, siteId, userId}) =>
  ctx.write(caller.orgId, async w => {
    const {shifts} = await selectShifts(
      w,
      caller,
      {siteId: fromSiteId, userId},
      endingAfter(w.now),
    );
    await checkSiteInUse(w, siteId);
    const changes = shifts
      .filter(shift => shift.siteId !== siteId)
      .map(before => ({before, after: {...before, siteId}}));
    return saveShifts(w, changes);
  });

export const changeShift = (ctx, caller, id, changes) =>
  ctx.write(caller.orgId, w => updateShift(w, caller, id, changes));

export const removeShift = (ctx, caller, id) =>
  ctx.write(caller.orgId, async w => {
    const before = await findShift(w, caller, id);
    await saveOne(w, {before});
    return before;
  });
