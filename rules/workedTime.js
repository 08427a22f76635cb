import {MINUTE_MS, msBetween} from './calendar.js';

// `now` stands in for an end that hasn't come yet. A closed entry doesn't need it.

const lengthMs = (start, end) => Math.max(0, msBetween(start, end));

const wholeMinutes = ms => Math.floor(ms / MINUTE_MS);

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

/** The sum behind worked time. `elapsedMin - unpaidBreakMin` is exactly `workedMin`. */
export function workedSum(entry, rules, now) {
  const elapsed = elapsedMs(entry, now);
  const unpaid = Math.min(elapsed, unpaidBreakMs(entry, rules, now));
  const elapsedMin = wholeMinutes(elapsed);
  const workedMin = wholeMinutes(elapsed - unpaid);
  return {
    elapsedMin,
    unpaidBreakMin: elapsedMin - workedMin,
    paidBreakMin: Math.round((breakMs(entry, now) - unpaid) / MINUTE_MS),
    workedMin,
  };
}
