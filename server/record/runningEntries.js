import {addMs} from '@punchwell/rules/calendar';
import {LONG_ENTRY_MS} from '@punchwell/rules/flags';
import {runningEntry} from '@punchwell/rules/provisional';
import {SKEW_LIMIT_MS} from '@punchwell/rules/punches';
import {findEntry} from './punches.js';

// A tablet with no signal doesn't know what a person has done on their phone or at another kiosk.
// So the server works out which entry each of its punches is for.

const KEPT = {not: 'void'};

const hasNoStart = ({standing, editedBy, openFlags}) =>
  standing === 'held' && !editedBy && openFlags.includes('no_clock_in');

/** The entry that a kiosk began for want of a clock-in, if that may have been this punch. */
export async function entryAwaiting({tx}, {id: userId}, {at, queued}) {
  const after = {gte: at, lt: addMs(at, LONG_ENTRY_MS)};
  const next =
    queued &&
    (await tx.get(
      'entries',
      {userId, standing: KEPT, clockIn: after},
      {orderBy: ['clockIn']},
    ));
  return next && next.source === 'kiosk' && hasNoStart(next) ? next : null;
}

/** The entry that a kiosk's break, Switch or clock-out is for, or null. */
export async function entryMeantBy(w, person, punch) {
  const {at, queued, entryName} = punch;
  const named = entryName && (await findEntry(w, person, punch));
  // A restore has lost it, and any entry that seems to be running has long since ended.
  if (entryName && !named) return null;
  const lastsUntilTap = entry => entry && !(entry.clockOut < at);
  if (queued && lastsUntilTap(named)) return named;

  // The latest few are enough to tell which one is running.
  const begun = await w.tx.list(
    'entries',
    {
      userId: person.id,
      standing: KEPT,
      ...(queued && {clockIn: {lte: addMs(at, SKEW_LIMIT_MS)}}),
    },
    {orderBy: ['-clockIn'], limit: 10},
  );
  if (!queued) return runningEntry(begun);
  const ranThen = begun.find(
    entry => entry.clockOut && entry.clockIn <= at && lastsUntilTap(entry),
  );
  return ranThen ?? runningEntry(begun) ?? (named || null);
}
