import {addDays} from '@punchwell/rules/calendar';

/** The date that an entry, sick day or shift falls on. Other records have none. */
export const dateOf = row =>
  row.workDate ?? row.date ?? row.start?.slice(0, 10);

/**
 * Drops settled records from before a date, so that a manager's phone doesn't
 * grow with the whole team's history. They are fetched again when asked for.
 */
export function withoutOldRows({position, rows}, keepFrom) {
  const disputed = new Set(
    rows.corrections
      .filter(request => request.status === 'pending')
      .map(request => request.entryId),
  );
  const isUnsettled = row =>
    row.status === 'pending' ||
    row.standing === 'held' ||
    row.clockOut === null ||
    row.openFlags?.length > 0 ||
    disputed.has(row.id);
  const isKept = row => !(dateOf(row) < keepFrom) || isUnsettled(row);

  // A shift's date here is in UTC, up to a day before its date at the site.
  const completeFrom = addDays(keepFrom, 1);
  return {
    position: {
      ...position,
      completeFrom:
        position.completeFrom > completeFrom
          ? position.completeFrom
          : completeFrom,
      ranges: position.ranges.filter(range => range.from >= completeFrom),
    },
    rows: Object.fromEntries(
      Object.entries(rows).map(([kind, list]) => [kind, list.filter(isKept)]),
    ),
  };
}
