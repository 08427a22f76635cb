import {decimalHours} from '@punchwell/rules/totals';
import {stringify} from 'csv-stringify/sync';

export const CSV_TYPE = 'text/csv; charset=utf-8';

const OPTIONS = {
  record_delimiter: 'windows',
  escape_formulas: true,
  // Excel also splits at a lone line feed and, in much of Europe, at a semicolon.
  quoted_match: /[;\t\r\n]/,
  // Negative hours start with a minus, and are no formula.
  cast: {
    object: ({minutes}) => ({
      value: decimalHours(minutes),
      escape_formulas: false,
    }),
  },
};

/** Rows as CSV in which text stays text. A cell `{minutes}` is written as decimal hours. */
export const csvText = (rows, options) =>
  stringify(rows, {...OPTIONS, ...options});
