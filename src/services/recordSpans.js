import {addDays} from '@punchwell/rules/calendar';
import {isUnsettled, neededRecords} from '@punchwell/rules/records';
import {allRows} from '@redux/rowsByPerson';
import {dateOf} from './recordAge';

// The first screen needs what a first sync sends first: one's own rows, the unsettled and the last
// two days. So the dates that each other stored key spans are noted, and a launch reads those later.

/** Fewer keys than this are read in no time. */
const FEWEST_TO_WAIT = 50;

function spanOf(kind, rows, userId) {
  const isUrgent = row => row.userId === userId || isUnsettled(kind, row);
  if (rows.length === 0 || rows.some(isUrgent)) return null;
  const dates = rows.map(row => dateOf(kind, row)).sort();
  return [dates[0], dates.at(-1)];
}

/** By key, the first and last date of those that hold only other people's settled entries or shifts. */
export function spansOf(buckets, records, userId) {
  const spans = {};
  for (const kind of ['entries', 'shifts']) {
    buckets[kind]
      .summaries(rows => spanOf(kind, rows, userId))
      .forEach((span, key) => span && (spans[key] = span));
  }
  const corrections = allRows(records.corrections);
  for (const {kind, id} of neededRecords({corrections})) {
    delete spans[buckets[kind].keyOf(id)];
  }
  return spans;
}

/** `today` and a shift's date are in UTC, so each may be a day from the date at the site. */
export function keysThatCanWait(keys, spans, today) {
  const [from, to] = [addDays(today, -2), addDays(today, 1)];
  const isAside = span => span && (span[1] < from || span[0] > to);
  const later = keys.filter(key => isAside(spans?.[key]));
  return later.length >= FEWEST_TO_WAIT ? later : [];
}
