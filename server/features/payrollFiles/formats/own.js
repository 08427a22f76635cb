import {weekOf} from '@punchwell/rules/payRules';
import {isAdjustment} from '@punchwell/rules/periodPay';
import {decimalHours} from '@punchwell/rules/totals';
import writeExcelFile from 'write-excel-file/node';
import {CSV_TYPE, csvText} from '../../../record/spreadsheetText.js';
import {fileName, ownTable} from './tables.js';

export const XLSX_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export const csv = sheet => ({
  name: fileName(sheet, 'csv'),
  type: CSV_TYPE,
  content: csvText(ownTable(sheet, ['jobId']), {bom: true}),
});

function workbookCell(value) {
  if (!value) return null;
  if (typeof value === 'string') return {value, type: String, format: '@'};
  if (value instanceof Date) return {value, type: Date, format: 'yyyy-mm-dd'};
  return {value: Number(decimalHours(value.minutes)), format: '0.00'};
}

const worksheet = (name, [headings, ...rows]) => ({
  sheet: name,
  stickyRowsCount: 1,
  columns: headings.map(() => ({width: 18})),
  data: [
    headings.map(value => ({value, fontWeight: 'bold'})),
    ...rows.map(row => row.map(workbookCell)),
  ],
});

export async function xlsx(sheet) {
  const {org, period, lines, t} = sheet;
  const dates = [...new Set(lines.map(({date}) => date))];
  const weeks = new Map(dates.map(date => [date, weekOf(org, date).from]));
  const byWeek = lines.map(line => ({...line, week: weeks.get(line.date)}));
  const adjustments = lines.filter(line => isAdjustment(period, line));
  const worksheets = Object.entries({
    totals: ownTable(sheet, ['jobId']),
    weeks: ownTable(sheet, ['week', 'jobId'], byWeek),
    sites: ownTable(sheet, ['siteId']),
    adjustments: ownTable(sheet, ['date', 'jobId'], adjustments),
  }).map(([name, table]) => worksheet(t(`payroll.sheets.${name}`), table));
  return {
    name: fileName(sheet, 'xlsx'),
    type: XLSX_TYPE,
    content: await writeExcelFile(worksheets).toBuffer(),
  };
}
