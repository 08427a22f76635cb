import {DAY_MS, HOUR_MS, addMs} from '@punchwell/rules/calendar';
import {isUnsettled, neededRecords} from '@punchwell/rules/records';
import {allRows} from '@redux/rowsByPerson';

// The first screen needs one's own rows, the unsettled ones and the team's present day. So the hours
// that each other stored key spans are noted, and a launch reads the keys of other days later.

const TIMES = {entries: ['clockIn', 'clockOut'], shifts: ['start', 'end']};
const BEHIND_MS = DAY_MS;
// People come early for a shift.
const AHEAD_MS = 6 * HOUR_MS;
/** Fewer keys than this are read in no time. */
const FEWEST_TO_WAIT = 50;

const hourOf = instant => instant.slice(0, 'YYYY-MM-DDTHH'.length);

function spanOf(kind, rows, userId) {
  const isUrgent = row => row.userId === userId || isUnsettled(kind, row);
  if (rows.length === 0 || rows.some(isUrgent)) return null;
  const times = rows.flatMap(row => TIMES[kind].map(name => row[name])).sort();
  return [times[0], times.at(-1)].map(hourOf);
}

/** By key, the first and last hour of those that hold only other people's settled entries or shifts. */
export function spansOf(buckets, records, userId) {
  const spans = {};
  for (const kind of Object.keys(TIMES)) {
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

export function keysThatCanWait(keys, spans, now) {
  const [from, to] = [-BEHIND_MS, AHEAD_MS].map(ms => hourOf(addMs(now, ms)));
  const isAside = span => span && (span[1] < from || span[0] > to);
  const later = keys.filter(key => isAside(spans?.[key]));
  return later.length >= FEWEST_TO_WAIT ? later : [];
}
