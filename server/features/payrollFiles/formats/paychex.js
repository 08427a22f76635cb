import {CSV_TYPE, csvText} from '../../../record/spreadsheetText.js';
import {fileName, groupsOf} from './tables.js';

// Rate stays empty, since any value there would override the one that Paychex holds.
const COLUMNS = [
  'Client ID',
  'Worker ID',
  'Org',
  'Job Number',
  'Pay Component',
  'Rate',
  'Rate Number',
  'Hours',
  'Units',
  'Line Date',
  'Amount',
  'Check Seq Number',
  'Override State',
  'Override Local',
  'Override Local Jurisdiction',
  'Labor Assignment',
];

export function paychex(sheet) {
  const rows = groupsOf(sheet, ['code']).map(({person, code, minutes}) => ({
    'Client ID': sheet.settings.clientId,
    'Worker ID': person.payrollId,
    'Pay Component': sheet.codes[code],
    Hours: {minutes},
  }));
  return {
    name: fileName(sheet, 'csv'),
    type: CSV_TYPE,
    content: csvText(rows, {header: true, columns: COLUMNS}),
  };
}
