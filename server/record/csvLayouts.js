import {wallClock} from '@punchwell/rules/calendar';
import {PAID_TYPES, isSickDay} from '@punchwell/rules/leave';
import {addsUp} from '@punchwell/rules/overtime';
import {minutesOf} from '@punchwell/rules/payCodes';
import {leaveLines} from '@punchwell/rules/payLines';
import {rulesOn} from '@punchwell/rules/payRules';
import {decimalHours, totalsOf} from '@punchwell/rules/totals';

// A layout turns one person's entries and days of leave into lines, and each column reads a line.

const count = field => line => line.totals?.[field];
const hours = field => line => line.totals && decimalHours(line.totals[field]);

const FIGURES = {
  workedMin: count('workedMin'),
  regularMin: count('regularMin'),
  overtimeMin: count('overtimeMin'),
  breakMin: count('breakMin'),
  paidBreakMin: count('paidBreakMin'),
  workedHours: hours('workedMin'),
  regularHours: hours('regularMin'),
  overtimeHours: hours('overtimeMin'),
  breakHours: hours('breakMin'),
};

/** A column of minutes and one of hours for a pay code that `FIGURES` lacks. */
function codeColumns(code) {
  function minutesIn({totals, day}) {
    const lines = day ? leaveLines(day) : totals?.hours;
    return lines && minutesOf(lines, [code]);
  }
  function hoursIn(line) {
    const minutes = minutesIn(line);
    return minutes === undefined ? null : decimalHours(minutes);
  }
  return [
    [`${code}Min`, minutesIn],
    [`${code}Hours`, hoursIn],
  ];
}

const BY_CODE = Object.fromEntries(PAID_TYPES.flatMap(codeColumns));

const localTime =
  field =>
  ({entry, timeZone}) =>
    entry?.[field] && wallClock(entry[field], timeZone).replace('T', ' ');

function statusOf({entry, day}) {
  if (day) return isSickDay(day) ? 'sickDay' : day.type;
  if (entry.standing === 'held') return 'held';
  if (!entry.clockOut) return 'open';
  return entry.inReview ? 'flagged' : 'counted';
}

const entryLine = (org, entry) => ({
  date: entry.workDate,
  entry,
  timeZone: rulesOn(org, entry.workDate).timeZone,
  totals: addsUp(entry) ? totalsOf([entry]) : null,
});

export const LAYOUTS = {
  entries: {
    linesOf: (org, entries, leave) =>
      [
        ...entries.map(entry => entryLine(org, entry)),
        ...leave.map(day => ({date: day.date, day})),
      ].sort((a, b) => (a.date > b.date) - (a.date < b.date)),
    columns: {
      date: line => line.date,
      site: ({entry}, sheet) => sheet.siteNames.get(entry?.siteId),
      clockIn: localTime('clockIn'),
      clockOut: localTime('clockOut'),
      ...FIGURES,
      status: (line, sheet) => sheet.statuses[statusOf(line)],
      editReason: ({entry}, sheet) => sheet.editReasons.get(entry?.id),
      timeZone: line => line.timeZone,
      entryId: ({entry}) => entry?.id,
      ...BY_CODE,
    },
  },

  totals: {
    linesOf: (org, entries, leave) => [
      {entries, totals: totalsOf(entries, leave)},
    ],
    columns: {
      from: (line, sheet) => sheet.from,
      to: (line, sheet) => sheet.to,
      ...FIGURES,
      sickDays: count('sickDays'),
      entries: count('entries'),
      open: ({entries}) => entries.filter(entry => !entry.clockOut).length,
      inReview: ({entries}) => entries.filter(entry => entry.inReview).length,
      ...BY_CODE,
    },
  },
};
