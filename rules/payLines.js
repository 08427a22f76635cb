import {isPaid} from './leave.js';

// The record as payroll sees it: lines of `{userId, date, code, jobId, siteId, minutes}`. Totals,
// files and pay periods add these up, with `sumHours`, and name no code.

/** An entry's lines, all on its work date. One that is open or isn't counted has none. */
export const entryLines = ({userId, workDate, jobId = null, siteId, hours}) =>
  hours.map(({code, minutes}) => ({
    userId,
    date: workDate,
    code,
    jobId,
    siteId,
    minutes,
  }));

/** The columns of `entries` that `entryLines` reads. */
export const ENTRY_LINE_COLUMNS = [
  'userId',
  'workDate',
  'jobId',
  'siteId',
  'hours',
];

/** A day of leave's line. One that isn't approved, isn't paid or has no hours has none. */
export const leaveLines = ({userId, date, type, status, minutes}) =>
  status === 'approved' && isPaid({type}) && minutes > 0
    ? [{userId, date, code: type, jobId: null, siteId: null, minutes}]
    : [];

/** The columns of `leave` that `leaveLines` reads. */
export const LEAVE_LINE_COLUMNS = [
  'userId',
  'date',
  'type',
  'status',
  'minutes',
];

/** Every line of some part of the record. */
export function payLines({entries, leave = []}) {
  // `flatMap` takes several times as long.
  const lines = [];
  for (const entry of entries) lines.push(...entryLines(entry));
  for (const day of leave) lines.push(...leaveLines(day));
  return lines;
}
