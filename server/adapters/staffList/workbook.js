import {Refusal} from '@punchwell/rules/refusal';
import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import {format} from 'numfmt';
import readSheets from 'read-excel-file/universal';

// The library that reads workbooks fills in every empty cell up to the last, and drops the format
// of a number. So each sheet is looked over for those two things before it is handed on.

const MOST_UNPACKED_BYTES = 50 * 1024 * 1024;
const MOST = {rows: 200_000, cells: 8_000_000};

const SHEET = /^xl\/worksheets\/[^/]+\.xml$/;
const STYLES = 'xl/styles.xml';
/** A cell that has a value: its attributes, and that value. */
const CELL = /<(?:\w+:)?c( [^<>]*[^<>/])>(?:<(?:\w+:)?v>([^<]*))?/g;

const attribute = (tag, name) =>
  new RegExp(` ${name}="([^"]*)"`).exec(tag)?.[1];
const tagsIn = (xml, name) =>
  xml.match(new RegExp(`<(\\w+:)?${name} [^<>]*`, 'g')) ?? [];

/** Nothing is unpacked here, and later nothing beyond the sizes that the archive states. */
function checkArchive(bytes) {
  const parts = [];
  unzipSync(bytes, {filter: part => void parts.push(part)});
  const has = pattern => parts.some(({name}) => pattern.test(name));
  if (has(/\.iwa$|Index\.zip$/)) throw new Refusal('import_numbers');
  if (!has(/^xl\/workbook.*\.xml$/)) throw new Refusal('import_not_table');
  const size = parts.reduce((sum, part) => sum + part.originalSize, 0);
  if (size > MOST_UNPACKED_BYTES) throw new Refusal('import_too_much');
}

const columnNumber = letters =>
  [...letters].reduce((sum, each) => sum * 26 + parseInt(each, 36) - 9, 0);

function checkExtent(xml) {
  const cells = /<(?:\w+:)?c r="([A-Z]+)(\d+)"[^<>]*(?<!\/)>/g;
  let width = 0;
  for (const [, column, row] of xml.matchAll(cells)) {
    width = Math.max(width, columnNumber(column));
    if (row > MOST.rows || row * width > MOST.cells) {
      throw new Refusal('import_far_cell', {cell: column + row});
    }
  }
}

/** For each style, its number format if that adds leading zeros, as 000000 does. */
function paddingFormats(xml) {
  const codes = new Map(
    tagsIn(xml, 'numFmt').map(tag => [
      attribute(tag, 'numFmtId'),
      attribute(tag, 'formatCode').replaceAll('&quot;', '"'),
    ]),
  );
  return tagsIn(xml.split('cellXfs')[1] ?? '', 'xf')
    .map(tag => codes.get(attribute(tag, 'numFmtId')))
    .map(code => (/^[^.[]*00[^.]*$/.test(code ?? '') ? code : null));
}

/** Makes each number with one of those `formats` the text that it shows. */
const withZeros = (xml, formats) =>
  xml.replace(CELL, (cell, attributes, value) => {
    const code = value && formats[attribute(attributes, 's')];
    if (!code || (attribute(attributes, 't') ?? 'n') !== 'n') return cell;
    const asText = `${attributes.replace(' t="n"', '')} t="str"`;
    return (
      cell.slice(0, -value.length).replace(attributes, asText) +
      format(code, Number(value))
    );
  });

/** A workbook's sheets, each as `{sheet, data}`. */
export function readWorkbook(bytes) {
  checkArchive(bytes);
  const parts = unzipSync(bytes);
  const formats =
    STYLES in parts ? paddingFormats(strFromU8(parts[STYLES])) : [];
  for (const name of Object.keys(parts).filter(each => SHEET.test(each))) {
    const xml = strFromU8(parts[name]);
    checkExtent(xml);
    if (formats.some(Boolean)) parts[name] = strToU8(withZeros(xml, formats));
  }
  return readSheets(
    formats.some(Boolean) ? new Blob([zipSync(parts, {level: 0})]) : bytes,
  );
}
