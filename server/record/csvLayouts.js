import {wallClock} from '@punchwell/rules/calendar';
import {addsUp} from '@punchwell/rules/overtime';
import {rulesOn} from '@punchwell/rules/payRules';
import {decimalHours, totalsOf} from '@punchwell/rules/totals';

// A layout turns one person's `{entries, sickDays}` into rows, keyed by column.

const FIGURES = [
  'workedMin',
  'regularMin',
  'overtimeMin',
  'breakMin',
  'paidBreakMin',
  'workedHours',
  'regularHours',
  'overtimeHours',
  'breakHours',
];

const figures = totals => ({
  ...totals,
  workedHours: decimalHours(totals.workedMin),
  regularHours: decimalHours(totals.regularMin),
  overtimeHours: decimalHours(totals.overtimeMin),
  breakHours: decimalHours(totals.breakMin),
});

function statusOf(entry) {
  if (entry.standing === 'held') return 'held';
  if (!entry.clockOut) return 'open';
  return entry.inReview ? 'flagged' : 'counted';
}

function entryRow(entry, {org, siteNames, editReasons, statuses}) {
  const {timeZone} = rulesOn(org, entry.workDate);
  const local = at => at && wallClock(at, timeZone).replace('T', ' ');
  return {
    date: entry.workDate,
    site: siteNames.get(entry.siteId),
    clockIn: local(entry.clockIn),
    clockOut: local(entry.clockOut),
    timeZone,
    status: statuses[statusOf(entry)],
    editReason: editReasons.get(entry.id),
    entryId: entry.id,
    ...(addsUp(entry) && figures(totalsOf(org, [entry]))),
  };
}

export const LAYOUTS = {
  entries: {
    columns: [
      'date',
      'site',
      'clockIn',
      'clockOut',
      ...FIGURES,
      'status',
      'editReason',
      'timeZone',
      'entryId',
    ],
    rowsOf: ({entries, sickDays}, sheet) =>
      [
        ...entries.map(entry => entryRow(entry, sheet)),
        ...sickDays.map(({date}) => ({date, status: sheet.statuses.sick})),
      ].sort((a, b) => (a.date > b.date) - (a.date < b.date)),
  },

  totals: {
    columns: [
      'from',
      'to',
      ...FIGURES,
      'sickDays',
      'entries',
      'open',
      'inReview',
    ],
    rowsOf: ({entries, sickDays}, {org, from, to}) => [
      {
        from,
        to,
        ...figures(totalsOf(org, entries, sickDays)),
        open: entries.filter(entry => !entry.clockOut).length,
        inReview: entries.filter(entry => entry.inReview).length,
      },
    ],
  },
};
