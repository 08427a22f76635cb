import {ABOVE_REGULAR_CODES, WORKED_CODES, minutesOf} from './payCodes.js';
import {groupBy} from './totals.js';

/**
 * Pay lines' worked minutes by `jobId` or `siteId`, as `{id, workedMin, overtimeMin}`, the largest
 * first. Those with no job or site have an `id` of null.
 */
export const sharesBy = (field, lines) =>
  [...groupBy(lines, line => line[field])]
    .map(([id, own]) => ({
      id,
      workedMin: minutesOf(own, WORKED_CODES),
      overtimeMin: minutesOf(own, ABOVE_REGULAR_CODES),
    }))
    .filter(({workedMin}) => workedMin > 0)
    .sort((a, b) => b.workedMin - a.workedMin);
