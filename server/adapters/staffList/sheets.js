import {Buffer} from 'node:buffer';
import {LIMITS} from '@punchwell/rules/limits';
import {Refusal} from '@punchwell/rules/refusal';
import {parse} from 'csv-parse/sync';
import iconv from 'iconv-lite';
import {chardet} from 'jschardet';
import {findHeadings} from './columns.js';
import {readWorkbook} from './workbook.js';

// A sheet is `{name, rows}`, and a row is `{number, cells}`, with texts as cells. Rows
// with no letter or digit are left out.

// What spreadsheets save in English and Spanish. Among more, "Peña" is often read as "Peńa".
const DETECTION = {
  includeEncodings: [
    'utf-8',
    'utf-8-sig',
    'utf-16',
    'utf-16-le',
    'utf-16-be',
    'windows-1252',
  ],
  maxBytes: LIMITS.importBytes.max,
};
const MOST_COLUMNS = 300;
const SEPARATORS = ['\t', ';', ',', '|'];
/** How far down the headings may be. */
export const TOP_ROWS = 50;

/** How other kinds of file begin, in hexadecimal. The last are pictures and gzip. */
const SIGNATURES = Object.entries({
  import_old_workbook: /^d0cf11e0/,
  import_pdf: /^25504446/,
  import_not_table: /^(ffd8ff|89504e47|47494638|1f8b|000000..66747970)/,
});
const ZIP = /^504b0[35]/;
/** Web pages, JSON, rich text, address cards, and whatever isn't text at all. */
const NO_TABLE = /^\s*(<[!?]|<\w+[\s>]|\[?\s*\{|BEGIN:VCARD|.*\0)/i;

const isFilled = ({cells}) => cells.some(cell => /[\p{L}\p{N}]/u.test(cell));

/** The first `most` rows of a text. */
function rowsOfText(text, delimiter, most) {
  const rows = [];
  const enough = new Error();
  function keep(record, {records, empty_lines: emptyLines}) {
    const row = {
      number: records + emptyLines,
      cells: record.slice(0, MOST_COLUMNS).map(cell => cell.trim()),
    };
    if (isFilled(row) && rows.push(row) === most) throw enough;
  }
  try {
    parse(text, {
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      ltrim: true,
      relax_quotes: true,
      relax_column_count: true,
      skip_empty_lines: true,
      on_record: keep,
    });
  } catch (error) {
    if (error === enough) return {rows};
    return {rows, brokenAt: (rows.at(-1)?.number ?? 0) + 1};
  }
  return {rows};
}

/** The one under which most headings are known, or else most rows have several cells. */
function separatorOf(text) {
  const scores = SEPARATORS.map(separator => {
    const {rows} = rowsOfText(text, separator, TOP_ROWS);
    const split = rows.filter(({cells}) => cells.length > 1).length;
    const {known = 0, row} = findHeadings(rows) ?? {};
    // "Name" above "Ruiz, Ana" is one column.
    const isOneColumn = row?.cells.length === 1;
    return known * 2 * TOP_ROWS + (isOneColumn ? -split : split);
  });
  return SEPARATORS[scores.indexOf(Math.max(...scores))];
}

export function sheetsOfText(saved) {
  if (NO_TABLE.test(saved)) throw new Refusal('import_not_table');
  // A spreadsheet may save a million rows of separators, which are quicker to pass as empty lines.
  // A fixed-width export pads its texts with NUL.
  const text = saved.replace(/^[ \t,;|]+$|\0/gm, '');
  const most = LIMITS.importRows.max + TOP_ROWS + 1;
  const {rows, brokenAt} = rowsOfText(text, separatorOf(text), most);
  if (brokenAt) throw new Refusal('import_open_quote', {row: brokenAt});
  return [{name: null, rows}];
}

const cellText = value =>
  value instanceof Date
    ? (value.toJSON()?.slice(0, 10) ?? '')
    : String(value ?? '');

async function sheetsOfWorkbook(bytes) {
  try {
    return (await readWorkbook(bytes)).map(({sheet, data}) => ({
      name: sheet,
      rows: data
        .flatMap((cells, index) =>
          cells.some(cell => cell !== null)
            ? {
                number: index + 1,
                cells: cells.slice(0, MOST_COLUMNS).map(cellText),
              }
            : [],
        )
        .filter(isFilled),
    }));
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('import_damaged');
  }
}

export async function sheetsOfFile(file) {
  const bytes = Buffer.from(file.buffer, file.byteOffset, file.length);
  const start = bytes.toString('hex', 0, 8);
  const [refusal] = SIGNATURES.find(([, sign]) => sign.test(start)) ?? [];
  if (refusal) throw new Refusal(refusal);
  if (ZIP.test(start)) return sheetsOfWorkbook(bytes);
  const {encoding} = chardet.detect(bytes, DETECTION);
  if (!encoding) throw new Refusal('import_not_table');
  const text = iconv.decode(bytes, encoding.replace(/-sig$/i, ''));
  const isUnicode = /^utf/i.test(encoding);
  return sheetsOfText(text).map(sheet => ({
    ...sheet,
    mayBeMisread: !isUnicode,
  }));
}
