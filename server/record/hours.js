import {toInstant} from '@punchwell/rules/calendar';
import {overlaps} from '@punchwell/rules/entryChecks';
import {
  canMoveHours,
  datesOfSave,
  hoursAfterSave,
  needsNeighbours,
} from '@punchwell/rules/hours/changes';
import {countedIn, readingsAround} from '@punchwell/rules/hours/context';
import {HOURS_FIELDS, addsUp, byClockIn} from '@punchwell/rules/overtime';
import {workDateOf} from '@punchwell/rules/payRules';
import {flagsWithQuestions} from '@punchwell/rules/settling';
import {isOnTheClock} from '@punchwell/rules/standing';
import {findCollision, overlapRefusal, overlapping} from './entries.js';

/** Just the computed columns of an entry. */
const hoursIn = entry =>
  Object.fromEntries(HOURS_FIELDS.map(field => [field, entry[field]]));

/** The columns of an entry whose figures were moved by something other than a save of its own. */
export const knockOnIn = entry =>
  Object.assign(hoursIn(entry), flagsWithQuestions(entry));

const countedDuring = (userId, {from, to}) =>
  overlapping({userId, clockIn: toInstant(from), clockOut: toInstant(to)});

/**
 * The counted entries that a change within `dates` can move, and those that they depend on.
 * `atHand` saves queries: all of the person's `entries` that reach the date `since` or later.
 */
export async function readEntriesAround(
  db,
  org,
  user,
  dates,
  {unsaved, columns, atHand},
) {
  const readings = readingsAround(org, user, dates, unsaved);
  let step = readings.next();
  while (!step.done) {
    const range = step.value;
    step = readings.next(
      atHand?.since <= range.from
        ? countedIn(atHand.entries, range)
        : await db.list('entries', countedDuring(user.id, range), {columns}),
    );
  }
  return step.value;
}

/**
 * The `figures` of `entry` once it is saved over `stored`, and the `knockOn` changes to others.
 * Refuses if it would overlap another counted entry. `known`, its owner, saves a query.
 */
export async function hoursOfSave(w, stored, given, known) {
  if (!canMoveHours(stored, given)) return {figures: {}, knockOn: []};
  const org = await w.org();
  const entry = {...given, workDate: workDateOf(org, given.clockIn)};
  const refuse = inTheWay => {
    if (inTheWay) throw overlapRefusal(org, inTheWay);
  };
  if (isOnTheClock(entry)) {
    refuse(await findCollision(w.tx, entry));
  }
  if (!needsNeighbours(stored, entry)) {
    return {figures: hoursIn(entry), knockOn: []};
  }

  const user = known ?? (await w.tx.get('users', {id: entry.userId}));
  const dates = datesOfSave(org, stored, entry);
  const around = await readEntriesAround(w.tx, org, user, dates, {
    unsaved: [entry],
  });
  const others = around.filter(({id}) => id !== entry.id).sort(byClockIn);
  if (addsUp(entry)) refuse(others.find(other => overlaps(other, entry)));
  const saved = hoursAfterSave(org, user, others, stored, entry);
  return {figures: hoursIn(saved.entry), knockOn: saved.knockOn};
}
