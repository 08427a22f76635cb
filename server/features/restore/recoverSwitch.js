import {withStanding} from '@punchwell/rules/punch/effects';
import {DECISIONS} from '@punchwell/rules/settling';
import {shiftStart} from '@punchwell/rules/switches';
import {overlapping} from '../../record/entries.js';
import {saveEntry} from '../../record/saveEntry.js';
import {endBefore, freeHeldEntries} from './recoverEntry.js';

// A Switch is on the receipts of the entry that it began, and on none of the one that it ended.

/** The `last` and `next` parts beside `entry`, which is to have this `id`. Any between may still be lost. */
async function partsBeside({tx}, {id: userId}, entry, id) {
  const {continuesId, clockIn} = entry;
  const start = shiftStart(entry);
  const found = await tx.list(
    'entries',
    [
      {id: [continuesId].filter(Boolean)},
      {continuesId: id},
      {firstClockIn: start},
      {clockIn: start, clientId: {not: null}},
    ].map(where => ({...where, userId, standing: {not: 'void'}})),
    {orderBy: ['clockIn']},
  );
  const parts = found.filter(part => part.id !== id);
  return {
    last:
      continuesId &&
      (parts.find(part => part.id === continuesId) ??
        parts.findLast(part => part.clockIn < clockIn)),
    next:
      parts.find(part => [id, entry.id].includes(part.continuesId)) ??
      parts.find(
        part =>
          part.continuesId && part.id !== continuesId && part.clockIn > clockIn,
      ),
  };
}

/** Ends `last` at the Switch once more. Any punches that it has taken since the restore are `entry`'s. */
async function endAtSwitch(w, person, last, entry, asOf) {
  const decided = {entryId: last.id, cause: DECISIONS, at: {gt: asOf}};
  const ending = endBefore(last, entry);
  if (!ending || (await w.tx.get('auditLog', decided))) return entry;

  // While it seemed to run on, either it or the entries after it were held for overlapping.
  const entries = await w.tx.list('entries', overlapping(last));
  const {changes, lower} = withStanding({entries}, last, ending);
  const by = {actorId: person.id, user: person};
  await saveEntry({...w, now: asOf}, last, changes, {
    ...by,
    cause: 'restore',
    lower,
  });
  if (last.standing === 'counted') await freeHeldEntries(w, last, by);
  if (entry.clockOut) return entry;
  const since = last.breaks.filter(
    ({start}) => start > asOf && entry.state === 'open',
  );
  return {
    ...entry,
    clockOut: last.clockOut,
    breaks: [...entry.breaks, ...since],
  };
}

/** A receipt's `entry`, joined to the parts of its shift that the database has, and the `next` of them. */
export async function recoverSwitch(w, person, stored, {entry, asOf}) {
  const {id} = stored ?? entry;
  const {last, next} = await partsBeside(w, person, entry, id);
  if (next && next.continuesId !== id)
    await w.update('entries', next.id, {continuesId: id});
  const joined = last
    ? await endAtSwitch(w, person, last, {...entry, continuesId: last.id}, asOf)
    : entry;
  return {entry: joined, next};
}
