import {overlaps} from '@punchwell/rules/entryChecks';
import {withStanding} from '@punchwell/rules/punch/effects';
import {NO_PLACE_OUT} from '@punchwell/rules/punch/positions';
import {DECISIONS} from '@punchwell/rules/settling';
import {overlapping} from '../../record/entries.js';
import {saveEntry} from '../../record/saveEntry.js';

// A Switch is on the receipts of the entry that it began, and on none of the one that it ended.

const runsInto = (last, next) =>
  last.clockIn <= next.clockIn && overlaps(last, {clockIn: next.clockIn});

const endBefore = ({breaks}, {clockIn}) => ({
  state: 'closed',
  clockOut: clockIn,
  breaks: breaks.filter(({end}) => end && end <= clockIn),
  ...NO_PLACE_OUT,
});

/** Ends the part before `entry` once more. Any punches that it has taken since the restore are `entry`'s. */
async function endPartBefore(w, person, entry, asOf) {
  const id = entry.continuesId;
  const last = id && (await w.tx.get('entries', {id, userId: person.id}));
  if (!last || !runsInto(last, entry)) return entry;
  const decided = {entryId: id, cause: DECISIONS, at: {gt: asOf}};
  if (await w.tx.get('auditLog', decided)) return entry;

  // While it seemed to run on, it may have been held for overlapping later entries.
  const entries = await w.tx.list('entries', overlapping(last));
  const {changes, lower} = withStanding({entries}, last, {
    changes: endBefore(last, entry),
  });
  const options = {actorId: person.id, user: person, cause: 'restore', lower};
  await saveEntry({...w, now: asOf}, last, changes, options);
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

/** A receipt's entry, fitted to the parts of its shift that the database has. */
export async function recoverSwitch(w, person, given, {asOf}) {
  const entry = await endPartBefore(w, person, given, asOf);
  const next = await w.tx.get('entries', {
    continuesId: entry.id,
    standing: {not: 'void'},
  });
  return next && runsInto(entry, next)
    ? {...entry, ...endBefore(entry, next)}
    : entry;
}
