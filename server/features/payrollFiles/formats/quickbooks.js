import {Buffer} from 'node:buffer';
import {fullName} from '@punchwell/rules/names';
import {addUp, isAdjustment} from '@punchwell/rules/periodPay';
import {groupBy} from '@punchwell/rules/totals';
import {csvText} from '../../../record/spreadsheetText.js';
import {fileName, groupsOf, usDate} from './tables.js';

const COMPANY = [
  '!TIMERHDR',
  'VER',
  'REL',
  'COMPANYNAME',
  'IMPORTEDBEFORE',
  'FROMTIMER',
  'COMPANYCREATETIME',
];
const TIME = [
  '!TIMEACT',
  'DATE',
  'JOB',
  'EMP',
  'ITEM',
  'PITEM',
  'DURATION',
  'PROJ',
  'NOTE',
  'XFERTOPAYROLL',
  'BILLINGSTATUS',
];

const LONGEST_ROW_MIN = 23 * 60 + 59;

// QuickBooks Desktop reads one byte for each letter.
const straightened = text => text.replace(/[‘’]/g, "'");
export const canSpell = text => /^[ -\xff]*$/.test(straightened(text));

const durationOf = minutes =>
  [Math.floor(minutes / 60), minutes % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');

function durationsOf(minutes) {
  const rows = Math.ceil(minutes / LONGEST_ROW_MIN);
  return Array.from({length: rows}, (_, i) =>
    durationOf(Math.min(LONGEST_ROW_MIN, minutes - i * LONGEST_ROW_MIN)),
  );
}

/**
 * QuickBooks pays only the period's own dates, and no row can be negative. So adjustments go on
 * the first day, and what they take back comes off the earliest days of the same code.
 */
function daysToPay({period, lines}) {
  const dated = lines.map(line =>
    isAdjustment(period, line) ? {...line, date: period.from} : line,
  );
  const days = addUp(dated, ['userId', 'code', 'date']);
  return [...groupBy(days, day => day.userId + day.code).values()].flatMap(
    own => {
      let takenBack = 0;
      return own.map(day => {
        const left = day.minutes - takenBack;
        takenBack = Math.max(0, -left);
        return {...day, minutes: Math.max(0, left)};
      });
    },
  );
}

export function quickbooks(sheet) {
  const {period, settings, codes, t} = sheet;
  const nameOf = ({firstName, lastName}) =>
    settings.nameOrder === 'lastFirst' && firstName
      ? `${lastName}, ${firstName}`
      : fullName({firstName, lastName});
  const adjusted = new Set(
    sheet.lines
      .filter(line => isAdjustment(period, line))
      .map(line => line.userId + line.code),
  );

  const days = groupsOf({...sheet, lines: daysToPay(sheet)}, ['date', 'code']);
  const rows = days.flatMap(({person, date, code, minutes}) => {
    const note = adjusted.delete(person.id + code)
      ? t('payroll.adjusted')
      : null;
    return durationsOf(minutes).map(duration => [
      'TIMEACT',
      usDate(date.slice(2)),
      null,
      nameOf(person),
      null,
      codes[code],
      duration,
      null,
      note,
      'Y',
      '0',
    ]);
  });
  const company = [
    'TIMERHDR',
    '8',
    '0',
    settings.companyName,
    'N',
    'Y',
    settings.companyCreateTime,
  ];
  const text = csvText([COMPANY, company, TIME, ...rows], {delimiter: '\t'});
  return {
    name: fileName(sheet, 'iif'),
    type: 'text/plain; charset=iso-8859-1',
    content: Buffer.from(straightened(text), 'latin1'),
  };
}
