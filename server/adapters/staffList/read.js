import {LIMITS} from '@punchwell/rules/limits';
import {IMPORT_FIELDS} from '@punchwell/rules/peopleImport';
import {Refusal} from '@punchwell/rules/refusal';
import {plainWords} from '@punchwell/rules/words';
import {
  Skip,
  hasLeft,
  readEmail,
  readList,
  readName,
  readPayrollId,
} from './cells.js';
import {columnsOf, findHeadings, guessColumns} from './columns.js';
import {seemsMisread} from './misread.js';
import {TOP_ROWS, sheetsOfFile, sheetsOfText} from './sheets.js';

const TOTAL = /^((grand|sub|gran) ?)?total(s|es)?( |$)| totals?$/;
const NOTE =
  /^(generated|exported|printed|created|report|page|pagina|end of|source|notes?|confidential|generado|exportado|impreso|informe|fuente|notas?|fin del?) .*\d|^\d+ (rows|records|employees|people|filas|registros|empleados|personas)\b/;

const mapValues = (object, change) =>
  Object.fromEntries(
    Object.entries(object)
      .filter(([, value]) => value !== undefined)
      .map(([key, value]) => [key, change(value)]),
  );

/** Totals, notes under the table, and headings that are repeated on each page. */
function isNoPerson(cells, {name, firstName, lastName}) {
  const filled = cells.filter(Boolean);
  const [first, ...names] = [filled[0], name, firstName, lastName].map(cell =>
    plainWords(cell.slice(0, 200)).join(' '),
  );
  if (filled.some(cell => cell.includes('@')) && filled.length > 1)
    return false;
  return (
    [first, ...names].some(text => TOTAL.test(text)) ||
    (filled.length === 1 && (NOTE.test(first) || /^#|^\* |: /.test(filled[0])))
  );
}

function readRow({number, cells}, columns, {today, headings}) {
  const given = Object.fromEntries(
    IMPORT_FIELDS.map(field => [field, cells[columns[field]] ?? '']),
  );
  const shown =
    given.name || [given.firstName, given.lastName].join(' ').trim();
  const row = {row: number, name: shown.slice(0, LIMITS.name.max)};
  const isHeading =
    headings &&
    Object.values(columns).every(
      at => (cells[at] ?? '') === (headings[at] ?? ''),
    );
  try {
    if (isHeading || isNoPerson(cells, given)) throw new Skip('not_a_person');
    Object.assign(row, readName(given));
    if (hasLeft(given, today)) throw new Skip('left');
    return {
      ...row,
      email: readEmail(given),
      payrollId: readPayrollId(given),
      sites: readList(given.sites),
      jobs: readList(given.jobs),
    };
  } catch (skip) {
    if (!(skip instanceof Skip)) throw skip;
    return {...row, skip: {...skip}};
  }
}

/** The sheet that was asked for, or else the first with the most known headings. */
function chooseSheet(sheets, name) {
  const scored = sheets
    .filter(sheet => name === undefined || sheet.name === name)
    .map(sheet => ({
      ...sheet,
      found: findHeadings(sheet.rows.slice(0, TOP_ROWS)),
    }));
  const score = ({found, rows}) =>
    found && found.row !== rows.at(-1) ? found.known : 0;
  return scored.sort((a, b) => score(b) - score(a))[0];
}

/**
 * Reads a staff list from a `file` or a `text`. Of its cells, only the headings and the columns in
 * use come out. Columns are counted from 1.
 *
 * `columns` and `hasHeadings` replace what would be found. `leftOut` are fields not to look for.
 */
export async function readStaffList({
  file,
  text,
  today,
  leftOut = [],
  ...asked
}) {
  const all = file ? await sheetsOfFile(file) : sheetsOfText(text);
  const sheets = all.filter(({rows}) => rows.length > 0);
  const sheet = chooseSheet(sheets, asked.sheet);
  if (!sheet) throw new Refusal('import_empty');

  const {hasHeadings = Boolean(sheet.found)} = asked;
  const top = hasHeadings ? (sheet.found?.row ?? sheet.rows[0]) : null;
  const rows = sheet.rows.filter(({number}) => number > (top?.number ?? 0));
  if (rows.length === 0) throw new Refusal('import_empty');
  const {max: limit} = LIMITS.importRows;
  if (rows.length > limit) throw new Refusal('import_too_many_rows', {limit});

  const isKnown = Boolean(top && sheet.found);
  const found = isKnown
    ? columnsOf(top.cells)
    : guessColumns(rows.slice(0, TOP_ROWS));
  leftOut.forEach(field => delete found[field]);
  const numbers = asked.columns ?? mapValues(found, index => index + 1);
  const columns = mapValues(numbers, number => number - 1);
  const width = rows.reduce(
    (most, {cells}) => Math.max(most, cells.length),
    top?.cells.length ?? 0,
  );
  const read = rows.map(row =>
    readRow(row, columns, {today, headings: top?.cells}),
  );
  const names = read.map(({name}) => name);
  if (sheet.mayBeMisread && seemsMisread(top?.cells ?? [], names))
    throw new Refusal('import_encoding');
  return {
    sheets: sheets.map(({name}) => name).filter(Boolean),
    sheet: sheet.name,
    hasHeadings,
    isGuess: !isKnown && !asked.columns,
    headings: Array.from({length: width}, (_, at) =>
      ((top ?? rows[0]).cells[at] ?? '').slice(0, LIMITS.name.max),
    ),
    columns: numbers,
    rows: read,
  };
}
