import {wallClock} from '@punchwell/rules/calendar';
import {addsUp} from '@punchwell/rules/overtime';
import {rulesOn} from '@punchwell/rules/payRules';
import {decimalHours, totalsOf} from '@punchwell/rules/totals';

// A layout turns one person's entries and sick days into lines, and each column reads a line.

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

const localTime =
  field =>
  ({entry, timeZone}) =>
    entry?.[field] && wallClock(entry[field], timeZone).replace('T', ' ');

function statusOf(entry) {
  if (!entry) return 'sick';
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
    linesOf: (org, entries, sickDays) =>
      [
        ...entries.map(entry => entryLine(org, entry)),
        ...sickDays.map(({date}) => ({date})),
      ].sort((a, b) => (a.date > b.date) - (a.date < b.date)),
    columns: {
      date: line => line.date,
      site: ({entry}, sheet) => sheet.siteNames.get(entry?.siteId),
      clockIn: localTime('clockIn'),
      clockOut: localTime('clockOut'),
      ...FIGURES,
      status: ({entry}, sheet) => sheet.statuses[statusOf(entry)],
      editReason: ({entry}, sheet) => sheet.editReasons.get(entry?.id),
      timeZone: line => line.timeZone,
      entryId: ({entry}) => entry?.id,
    },
  },

  totals: {
    linesOf: (org, entries, sickDays) => [
      {entries, totals: totalsOf(entries, sickDays)},
    ],
    columns: {
      from: (line, sheet) => sheet.from,
      to: (line, sheet) => sheet.to,
      ...FIGURES,
      sickDays: count('sickDays'),
      entries: count('entries'),
      open: ({entries}) => entries.filter(entry => !entry.clockOut).length,
      inReview: ({entries}) => entries.filter(entry => entry.inReview).length,
    },
  },
};
