import {addDays} from '@punchwell/rules/calendar';
import {rangesKept, weeksKept} from '@punchwell/rules/history';
import {
  DATED_KINDS,
  RECORDS,
  isUnsettled,
  neededRecords,
  ownerOf,
} from '@punchwell/rules/records';

/** The date that a row falls on. An instant's is in UTC, up to a day from its date at the site. */
function dateOf(kind, row) {
  const {date, instant} = RECORDS[kind];
  return row[date ?? instant].slice(0, 10);
}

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
 * Keeps a phone from growing with the whole team's history. It holds on to the recent,
 * the unsettled, its owner's own and the older weeks opened last. The rest is fetched when asked for.
 */
export function withoutOldRows({position, rows}, userId, today) {
  const people = rows.users.filter(({active}) => active).length;
  const completeFrom = [
    position.completeFrom,
    addDays(today, -7 * weeksKept(people)),
  ].sort()[1];
  const aged = {from: position.completeFrom, to: completeFrom};
  const mine = [...position.ranges, aged].filter(
    range => (range.userId ?? userId) === userId,
  );
  const opened = position.ranges
    .filter(range => range.userId !== userId)
    .slice(-rangesKept(people));

  const recentFrom = addDays(completeFrom, -1);
  const widened = opened.map(range => ({
    ...range,
    from: addDays(range.from, -1),
    to: addDays(range.to, 1),
  }));
  const needed = new Set(neededRecords(rows).map(({id}) => id));
  function isKept(kind, row) {
    const [date, owner] = [dateOf(kind, row), ownerOf(kind, row)];
    const wasOpened = ({from, to, userId: whose = owner}) =>
      whose === owner && from <= date && date <= to;
    return (
      date >= recentFrom ||
      owner === userId ||
      isUnsettled(kind, row) ||
      needed.has(row.id) ||
      widened.some(wasOpened)
    );
  }
  const kept = {...rows};
  for (const kind of DATED_KINDS) {
    kept[kind] = rows[kind].filter(row => isKept(kind, row));
  }

  return {
    position: {
      ...position,
      completeFrom,
      ranges: [...joined(mine, userId), ...opened],
    },
    rows: kept,
  };
}
