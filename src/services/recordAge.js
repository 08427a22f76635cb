import {addDays} from '@punchwell/rules/calendar';

const TEAM_HISTORY_DAYS = 70;
const OLDER_RANGES_KEPT = 12;

/** The date that an entry, sick day or shift falls on. Other records have none. */
export const dateOf = row =>
  row.workDate ?? row.date ?? row.start?.slice(0, 10);

/** The dates of these ranges as one person's, in as few ranges as they fit. */
function joined(ranges, userId) {
  const result = [];
  const inOrder = [...ranges].sort((a, b) => (a.from < b.from ? -1 : 1));
  for (const {from, to} of inOrder) {
    const last = result.at(-1);
    if (!last || from > addDays(last.to, 1)) result.push({from, to, userId});
    else if (to > last.to) last.to = to;
  }
  return result;
}

/**
 * Keeps a manager's phone from growing with the whole team's history. It holds on to the recent,
 * the unsettled, the manager's own and the older weeks opened last. The rest is fetched when asked for.
 */
export function withoutOldRows({position, rows}, userId, today) {
  const completeFrom = [
    position.completeFrom,
    addDays(today, -TEAM_HISTORY_DAYS),
  ].sort()[1];
  const aged = {from: position.completeFrom, to: completeFrom};
  const mine = [...position.ranges, aged].filter(
    range => (range.userId ?? userId) === userId,
  );
  const opened = position.ranges
    .filter(range => range.userId !== userId)
    .slice(-OLDER_RANGES_KEPT);

  // A shift's date here is in UTC, up to a day from its date at the site.
  const recentFrom = addDays(completeFrom, -1);
  const widened = opened.map(range => ({
    ...range,
    from: addDays(range.from, -1),
    to: addDays(range.to, 1),
  }));
  const wasOpened = row =>
    widened.some(
      ({from, to, userId: whose = row.userId}) =>
        whose === row.userId && from <= dateOf(row) && dateOf(row) <= to,
    );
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
  const isKept = row =>
    !(dateOf(row) < recentFrom) ||
    row.userId === userId ||
    isUnsettled(row) ||
    wasOpened(row);

  return {
    position: {
      ...position,
      completeFrom,
      ranges: [...joined(mine, userId), ...opened],
    },
    rows: Object.fromEntries(
      Object.entries(rows).map(([kind, list]) => [kind, list.filter(isKept)]),
    ),
  };
}
