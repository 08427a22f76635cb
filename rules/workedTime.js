import {MINUTE_MS, msBetween, wholeMinutes} from './calendar.js';

// `now` stands in for an end that hasn't come yet. A closed entry doesn't need it.

const lengthMs = (start, end) => Math.max(0, msBetween(start, end));

/** `open`, `onBreak` or `closed`, from the entry's times alone. */
export function stateOf({clockOut, breaks}) {
  if (clockOut) return 'closed';
  return breaks.some(({end}) => !end) ? 'onBreak' : 'open';
}

/** From clock-in to clock-out, breaks included. */
export const elapsedMs = (entry, now) =>
  lengthMs(entry.clockIn, entry.clockOut ?? now);

export const breakLengthMs = ({start, end}, now) => lengthMs(start, end ?? now);

const totalMs = (breaks, now) =>
  breaks.reduce((sum, rest) => sum + breakLengthMs(rest, now), 0);

/** All of the entry's breaks, paid or not. */
const breakMs = (entry, now) => totalMs(entry.breaks, entry.clockOut ?? now);

/** A break no longer than `paidBreakMaxMin` is paid. A longer one is unpaid in full. */
export const isPaidBreak = (rest, {paidBreakMaxMin}, now) =>
  paidBreakMaxMin > 0 &&
  breakLengthMs(rest, now) <= paidBreakMaxMin * MINUTE_MS;

function unpaidBreakMs(entry, rules, now) {
  const end = entry.clockOut ?? now;
  const unpaid = entry.breaks.filter(rest => !isPaidBreak(rest, rules, end));
  return totalMs(unpaid, end);
}

/** Elapsed time less unpaid breaks. */
export const workedMs = (entry, rules, now) =>
  Math.max(0, elapsedMs(entry, now) - unpaidBreakMs(entry, rules, now));

/** Worked time, rounded down to the minute once, after the subtraction. */
export const workedMinutes = (entry, rules, now) =>
  wholeMinutes(workedMs(entry, rules, now));

/** The stretches `{start, end}` of a closed entry between its unpaid breaks, in epoch milliseconds. */
export function workedSpans({clockIn, clockOut, breaks}, rules) {
  const unpaid = breaks.filter(rest => !isPaidBreak(rest, rules, clockOut));
  const starts = [clockIn, ...unpaid.map(({end}) => end ?? clockOut)].sort();
  const ends = [...unpaid.map(({start}) => start), clockOut].sort();
  return starts
    .map((start, i) => ({start: Date.parse(start), end: Date.parse(ends[i])}))
    .filter(({start, end}) => start < end);
}

function sumOf(elapsed, allBreaksMs, unpaidMs) {
  const unpaid = Math.min(elapsed, unpaidMs);
  const elapsedMin = wholeMinutes(elapsed);
  const workedMin = wholeMinutes(elapsed - unpaid);
  return {
    elapsedMin,
    unpaidBreakMin: elapsedMin - workedMin,
    paidBreakMin: Math.round((allBreaksMs - unpaid) / MINUTE_MS),
    workedMin,
  };
}

/** The sum behind worked time. `elapsedMin - unpaidBreakMin` is exactly `workedMin`. */
export const workedSum = (entry, rules, now) =>
  sumOf(
    elapsedMs(entry, now),
    breakMs(entry, now),
    unpaidBreakMs(entry, rules, now),
  );

/**
 * The same sum for an entry that has its `workedMin`, whatever rules gave it that: the breaks that
 * were paid are always its shortest.
 */
export function recordedSum(entry) {
  const lengths = entry.breaks.map(rest => breakLengthMs(rest, entry.clockOut));
  const elapsed = elapsedMs(entry);
  const allBreaksMs = lengths.reduce((sum, ms) => sum + ms, 0);
  const mostUnpaidMs = elapsed - entry.workedMin * MINUTE_MS;
  let unpaidMs = allBreaksMs;
  for (const ms of lengths.sort((a, b) => a - b)) {
    if (unpaidMs > mostUnpaidMs) unpaidMs -= ms;
  }
  return sumOf(elapsed, allBreaksMs, unpaidMs);
}
