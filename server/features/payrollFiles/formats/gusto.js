import {CODES, WORKED_CODES, minutesOf} from '@punchwell/rules/payCodes';
import {CSV_TYPE, csvText} from '../../../record/spreadsheetText.js';
import {codesIn, fileName, groupsOf} from './tables.js';

const PERSON = ['last_name', 'first_name', 'title', 'gusto_employee_id'];

export function gusto(sheet) {
  const {codes: names, jobNames, lines} = sheet;
  const wanted = [...WORKED_CODES, ...codesIn(lines)];
  const used = Object.keys(names).filter(code => wanted.includes(code));
  const headings = [...new Set(used.map(code => names[code]))];

  // A zero overwrites what was typed in Gusto and a blank doesn't, so only the clock's own are zero.
  function cell(hours, heading) {
    const codes = CODES.filter(code => names[code] === heading);
    const minutes = minutesOf(hours, codes);
    const isClocked =
      codes.some(code => WORKED_CODES.includes(code)) &&
      minutesOf(hours, WORKED_CODES) > 0;
    const {userId, jobId} = hours[0];
    const isByHand = sheet.byHand.some(
      left =>
        left.userId === userId &&
        left.jobId === jobId &&
        codes.includes(left.code),
    );
    return minutes > 0 || (isClocked && !isByHand) ? {minutes} : null;
  }

  const rows = groupsOf(sheet, ['jobId']).map(({person, jobId, hours}) => [
    person.lastName,
    person.firstName,
    jobNames.get(jobId),
    person.payrollId,
    ...headings.map(heading => cell(hours, heading)),
  ]);
  return {
    name: fileName(sheet, 'csv'),
    type: CSV_TYPE,
    content: csvText([[...PERSON, ...headings], ...rows]),
  };
}
