import {daysBetween} from '@punchwell/rules/calendar';
import {CSV_TYPE, csvText} from '../../../record/spreadsheetText.js';
import {fileName, groupsOf, usDate} from './tables.js';

const WORKFORCE_NOW = [
  'Co Code',
  'Batch ID',
  'File #',
  'Reg Hours',
  'O/T Hours',
  'Hours 3 Code',
  'Hours 3 Amount',
];

const fileNumber = payrollId => payrollId.padStart(6, '0');

export function workforceNow(sheet) {
  const {settings, codes, fixedCodes} = sheet;
  const company = settings.companyCode.toUpperCase();
  const rows = groupsOf(sheet, []).flatMap(({person, hours}) => {
    const whose = [company, settings.batchId, fileNumber(person.payrollId)];
    const fixed = fixedCodes.map(code =>
      hours.find(line => line.code === code),
    );
    const others = hours.filter(line => !fixed.includes(line));
    return [
      ...(fixed.some(Boolean) ? [[...whose, ...fixed, null, null]] : []),
      ...others.map(line => [...whose, null, null, codes[line.code], line]),
    ];
  });
  const name = settings.fileName
    .replace('bb', settings.batchId.padStart(2, '0').slice(-2))
    .replace('ccc', company.padEnd(3, '_'));
  return {
    name: `${name}.csv`,
    type: CSV_TYPE,
    content: csvText([WORKFORCE_NOW, ...rows]),
  };
}

const RUN = [
  'IID',
  'Pay Frequency',
  'Pay Period Start',
  'Pay Period End',
  'Employee ID',
  'Earnings Code',
  'Pay Hours',
  'Dollars',
  'Separate Check',
  'Worked In Dept',
  'Rate Code',
];

const FREQUENCIES = {
  week: {letter: 'W', days: [7]},
  two_weeks: {letter: 'B', days: [14]},
  half_month: {letter: 'S', days: [13, 14, 15, 16]},
  month: {letter: 'M', days: [28, 29, 30, 31]},
};

/** The schedule may have changed since the period was closed, so its own length has a say. */
function frequencyOf(org, {from, to}) {
  const present = FREQUENCIES[org.payEvery];
  const fits = ({days}) => days.includes(daysBetween(from, to) + 1);
  return ([present, ...Object.values(FREQUENCIES)].find(fits) ?? present)
    .letter;
}

export function run(sheet) {
  const {org, period, settings, codes} = sheet;
  const when = [
    settings.companyId,
    frequencyOf(org, period),
    usDate(period.from),
    usDate(period.to),
  ];
  const rows = groupsOf(sheet, ['code']).map(({person, code, minutes}) => [
    ...when,
    person.payrollId,
    codes[code],
    {minutes},
    null,
    '0',
    null,
    'BASE',
  ]);
  return {
    name: fileName(sheet, 'csv'),
    type: CSV_TYPE,
    content: csvText([['##GENERIC## V1.0'], RUN, ...rows]),
  };
}
