import {CODES, minutesOf, sumHours, withBasicCodes} from './payCodes.js';
import {groupBy, groupByPerson} from './totals.js';

// What a period pays is the record up to its last day, less all that earlier periods paid. Both
// are lists of the lines in payLines.js.

/** What tells one of a period's lines from another. */
export const LINE_FIELDS = ['userId', 'date', 'code', 'jobId', 'siteId'];

/** Orders lines by these fields: as text, with nothing first, and codes in their usual order. */
const inOrderOf = fields => (a, b) => {
  for (const field of fields) {
    const x = a[field] ?? '';
    const y = b[field] ?? '';
    if (x === y) continue;
    if (field === 'code') return CODES.indexOf(x) - CODES.indexOf(y);
    return x < y ? -1 : 1;
  }
  return 0;
};

/** Sorting many small groups, such as each person's lines, is much quicker than sorting them all. */
function sorted(lines, first, compare) {
  const groups = [...groupBy(lines, line => line[first] ?? '').values()];
  const all = [];
  for (const group of groups.sort((a, b) => compare(a[0], b[0]))) {
    for (const line of group.sort(compare)) all.push(line);
  }
  return all;
}

/**
 * One line for each combination of `fields`, in their order, with the sum of each of `amounts`.
 * Whatever adds up to nothing is left out.
 */
export function addUp(lines, fields, amounts = ['minutes']) {
  const compare = inOrderOf(fields);
  const sums = [];
  let sum;
  for (const line of sorted(lines, fields[0], compare)) {
    if (!sum || compare(sum, line) !== 0) {
      sums.push((sum = {}));
      for (const field of fields) sum[field] = line[field];
    }
    for (const name of amounts) sum[name] = (sum[name] ?? 0) + line[name];
  }
  return sums.filter(each => amounts.some(name => each[name] !== 0));
}

const HUNDREDTH_MIN = 0.6;

/**
 * The minutes of `codes` that payroll gets from some lines. Its files round each person's hours of
 * a code to a hundredth, so a decimal total adds those up, and agrees with its rows and the files.
 */
export function filedMinutes(lines, codes = CODES) {
  let hundredths = 0;
  for (const own of groupByPerson(lines).values()) {
    for (const code of codes) {
      hundredths += Math.round(minutesOf(own, [code]) / HUNDREDTH_MIN);
    }
  }
  return hundredths * HUNDREDTH_MIN;
}

/** `filedMinutes` for each code that a total lists. */
export const filedHours = lines =>
  withBasicCodes(sumHours(lines)).map(({code}) => ({
    code,
    minutes: filedMinutes(lines, [code]),
  }));

export const negated = lines =>
  lines.map(line => Object.assign({}, line, {minutes: -line.minutes}));

/** Whether a period's line is for a date that was closed before it. */
export const isAdjustment = ({from}, {date}) => date < from;

/** `{userId, code, jobId, minutes, adjustmentMin}`, where `minutes` includes the adjustment. */
export const periodTotals = (period, lines) =>
  addUp(
    lines.map(line => ({
      adjustmentMin: isAdjustment(period, line) ? line.minutes : 0,
      ...line,
    })),
    ['userId', 'code', 'jobId'],
    ['minutes', 'adjustmentMin'],
  );
