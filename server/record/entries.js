import {wallClock} from '@punchwell/rules/calendar';
import {rulesOn} from '@punchwell/rules/payRules';
import {Refusal} from '@punchwell/rules/refusal';
import {wholeSecond, withKeptTimes} from '@punchwell/rules/wholeSeconds';

/** The `where` for dates from `from` to `to`, both included. */
export const within = ({from, to}) => ({gte: from, lte: to});

/** The alternatives of a `where` for a person's counted entries that share time with these times. */
export function overlapping({userId, clockIn, clockOut}) {
  const begun = {
    userId,
    standing: 'counted',
    ...(clockOut && {clockIn: {lt: clockOut}}),
  };
  return [
    {...begun, clockOut: null},
    {...begun, clockOut: {gt: clockIn}},
  ];
}

/** The earliest other counted entry that `entry` overlaps, apart from `exceptIds`; or null. */
export async function findCollision(tx, entry, exceptIds = []) {
  const ids = [entry.id, ...exceptIds];
  const found = await tx.list('entries', overlapping(entry), {
    orderBy: ['clockOut'],
    limit: ids.length + 1,
  });
  return found.find(({id}) => !ids.includes(id)) ?? null;
}

/** `changes` to an entry, with any times that were typed or sent kept to the whole second. */
export async function inWholeSeconds(tx, entry, changes) {
  const {userId, clockIn} = {...entry, ...changes};
  const hasFraction = clockIn && clockIn !== wholeSecond(clockIn);
  const justEnded = hasFraction
    ? await tx.list('entries', {
        userId,
        clockOut: {gt: wholeSecond(clockIn), lte: clockIn},
      })
    : [];
  return withKeptTimes(changes, [entry, ...justEnded]);
}

/** The entry that a person is clocked in on, or null. */
export const openEntryOf = (tx, userId) =>
  tx.get('entries', {userId, standing: 'counted', clockOut: null});

/** The `{date, time}` by which a refusal names a shift. */
export function startOf(org, workDate, clockIn) {
  const shown = wallClock(clockIn, rulesOn(org, workDate).timeZone);
  return {date: shown.slice(0, 10), time: shown.slice(11, 16)};
}

/** The refusal that points to the entry in the way. */
export const overlapRefusal = (org, {id, clockIn, workDate}) =>
  new Refusal('entry_overlap', {
    entryId: id,
    ...startOf(org, workDate, clockIn),
  });
