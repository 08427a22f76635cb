import {inTimeOrder, wallClock} from '@punchwell/rules/calendar';
import {isSickDay} from '@punchwell/rules/leave';
import {addsUp} from '@punchwell/rules/overtime';
import {PAY_CODES, minutesOf} from '@punchwell/rules/payCodes';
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

/** Columns `{heading, cellOf}` of minutes and of hours, for a pay code that `FIGURES` lacks. */
export function codeColumns(code, t) {
  const {basic, aboveRegular} = PAY_CODES[code];
  function column(unit, write) {
    const heading = t(`timesheets.codeColumns.${unit}`, {
      name: t(`payCodes.${code}`),
    });
    return {
      heading: aboveRegular
        ? t('timesheets.codeColumns.withinOvertime', {heading})
        : heading,
      cellOf({totals, day}) {
        const lines = day ? leaveLines(day) : totals?.hours;
        return lines && write(minutesOf(lines, [code]));
      },
    };
  }
  return basic
    ? []
    : [column('minutes', Number), column('hours', decimalHours)];
}

/** The column of each entry's job, for an organisation that has any `jobs`. */
export function jobColumns(jobs, t) {
  const names = new Map(jobs.map(({id, name}) => [id, name]));
  const cellOf = ({entry}) => names.get(entry?.jobId);
  return jobs.length > 0
    ? [{heading: t('timesheets.columns.job'), cellOf}]
    : [];
}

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

const dateOf = ({workDate, date}) => workDate ?? date;
const byDate = (a, b) => inTimeOrder(dateOf(a), dateOf(b));

export const LAYOUTS = {
  entries: {
    // One at a time. If V8 sees many lines alive at once, it keeps all later ones for much longer.
    *linesOf(org, entries, leave) {
      for (const each of [...entries, ...leave].sort(byDate)) {
        yield each.workDate
          ? entryLine(org, each)
          : {date: each.date, day: each};
      }
    },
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
    },
  },
};
