import {CODES} from './payCodes.js';

// What a period pays is the record up to its last day, less all that earlier periods paid. Both
// are lists of the lines in payLines.js.

/** What tells one of a period's lines from another. */
export const LINE_FIELDS = ['userId', 'date', 'code', 'jobId', 'siteId'];

// Keys sort as text, with codes in their usual order.
const keyOf = (line, fields) =>
  fields
    .map(field =>
      field === 'code' ? CODES.indexOf(line.code).toString(36) : line[field],
    )
    .join();

/**
 * One line for each combination of `fields`, in their order, with the sum of each of `amounts`.
 * Whatever adds up to nothing is left out.
 */
export function addUp(lines, fields, amounts = ['minutes']) {
  const sums = new Map();
  for (const line of lines) {
    const key = keyOf(line, fields);
    let sum = sums.get(key);
    if (!sum) {
      sums.set(key, (sum = {}));
      for (const field of fields) sum[field] = line[field];
    }
    for (const name of amounts) sum[name] = (sum[name] ?? 0) + line[name];
  }
  return [...sums.keys()]
    .sort()
    .map(key => sums.get(key))
    .filter(sum => amounts.some(name => sum[name] !== 0));
}

export const negated = lines =>
  lines.map(line => ({...line, minutes: -line.minutes}));

/** Whether a period's line is for a date that was closed before it. */
export const isAdjustment = ({from}, {date}) => date < from;

/** `{userId, code, jobId, minutes, adjustmentMin}`, where `minutes` includes the adjustment. */
export const periodTotals = (period, lines) =>
  addUp(
    lines.map(line => ({
      ...line,
      adjustmentMin: isAdjustment(period, line) ? line.minutes : 0,
    })),
    ['userId', 'code', 'jobId'],
    ['minutes', 'adjustmentMin'],
  );
