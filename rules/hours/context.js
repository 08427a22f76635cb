import {
  DAY_MS,
  addDays,
  datesIn,
  inTimeOrder,
  localDate,
  msBetween,
} from '../calendar.js';
import {byClockIn} from '../overtime.js';
import {MIDNIGHT, limitPeriod, policyOn, weekOf} from '../payRules.js';
import {earlier, later} from '../punches.js';
import {MOST_DAYS_CUT} from './pieces.js';

// How much of a person's record has to be read to work out the hours around some dates. A week
// isn't always enough: a night shift ties two weeks together, and so does a fortnight, and where
// a rolling day starts can depend on every day since the last one off.

// A day's rest has to be seen before the first date, in any time zone.
const DAYS_BEFORE = 3;
// A later fortnight may reach back into the last date.
const DAYS_AFTER = 16;
// Read beyond what is known to be needed, so that one reading is nearly always enough.
const SPARE_DAYS = 6;

/** How far before its dates a first reading may begin. */
export const DAYS_READ_BEFORE = 6 + SPARE_DAYS + DAYS_BEFORE;

const joined = (a, b) => ({
  from: earlier(a.from, b.from),
  to: later(a.to, b.to),
});

const meet = (a, b) => a.from <= b.to && b.from <= a.to;

const padded = ({from, to}, before, after = before) => ({
  from: addDays(from, -before),
  to: addDays(to, after),
});

/** `range`, with the whole of each of `ranges` that it meets. */
const grown = (range, ranges) =>
  ranges.filter(each => meet(each, range)).reduce(joined, range);

/** Ranges in order, with neighbours joined wherever `areTied`. */
function chained(ranges, areTied, join = joined) {
  const chains = [];
  for (const range of ranges) {
    const isTied = chains.length > 0 && areTied(chains.at(-1), range);
    chains.push(isTied ? join(chains.pop(), range) : range);
  }
  return chains;
}

/** The dates on which an entry's minutes may count. */
export function datesOf({workDate, clockIn, clockOut}, policy) {
  return {
    from: policy.dayStartsAt === MIDNIGHT ? workDate : addDays(workDate, -1),
    to: later(workDate, localDate(clockOut ?? clockIn, policy.timeZone)),
  };
}

/** The ranges of dates whose hours depend on each other: by entry, by week or fortnight, and by days in a row. */
function tiesOf(org, person, given) {
  const entries = [...given].sort(byClockIn).map(entry => {
    const policy = policyOn(org, person, entry.workDate);
    const [start, end] = [entry.clockIn, entry.clockOut ?? entry.clockIn];
    return {start, end, policy, ...datesOf(entry, policy)};
  });
  const periods = entries.flatMap(({from, to, policy}) =>
    from === to
      ? limitPeriod(policy, from)
      : datesIn({
          from,
          to: earlier(to, addDays(from, 2 * MOST_DAYS_CUT)),
        }).flatMap(date => [
          limitPeriod(policy, date),
          limitPeriod(policyOn(org, person, date), date),
        ]),
  );
  return {
    entries,
    // They overlap only where the rules have changed.
    periods: chained(
      periods.sort((a, b) => inTimeOrder(a.from, b.from)),
      meet,
    ),
    daysInARow: chained(
      entries,
      (a, b) => msBetween(a.end, b.start) < DAY_MS,
      (a, b) => ({...joined(a, b), end: later(a.end, b.end)}),
    ),
  };
}

const wholeWeeks = (org, {from, to}) =>
  joined(weekOf(org, from), weekOf(org, to));

/** The dates that matter to a change within `dates`, as far as the entries read so far can tell. */
function datesNeeded(org, person, known, dates) {
  const {entries, periods, daysInARow} = tiesOf(org, person, known);
  const onward = {...grown(dates, entries), to: grown(dates, daysInARow).to};
  const changing = wholeWeeks(org, [periods, entries].reduce(grown, onward));
  return [entries, periods, daysInARow].reduce(grown, changing);
}

/**
 * Yields ever wider ranges of dates, and is handed the person's counted entries that overlap each,
 * until it has all that a change within `dates` can move, and all that those depend on.
 * `unsaved` are entries as they are about to be.
 */
export function* readingsAround(org, person, dates, unsaved = []) {
  let needed = wholeWeeks(org, dates);
  const isNeeded = entry =>
    meet(datesOf(entry, policyOn(org, person, entry.workDate)), needed);
  for (let spare = SPARE_DAYS; ; spare *= 3) {
    const read = padded(needed, spare);
    const entries = yield padded(read, DAYS_BEFORE, DAYS_AFTER);
    needed = datesNeeded(org, person, [...entries, ...unsaved], dates);
    if (read.from <= needed.from && needed.to <= read.to) {
      return entries.filter(isNeeded);
    }
  }
}

/** The counted entries that overlap one of the ranges of `readingsAround`. */
export const countedIn = (entries, {from, to}) =>
  entries.filter(
    ({standing, clockIn, clockOut}) =>
      standing === 'counted' && clockIn < to && (clockOut ?? to) > from,
  );

/** What `readingsAround` finds among all of a person's `entries`. */
export function entriesAround(org, person, entries, dates, unsaved) {
  const readings = readingsAround(org, person, dates, unsaved);
  let step = readings.next();
  while (!step.done) step = readings.next(countedIn(entries, step.value));
  return step.value;
}
