import {parse} from 'csv-parse/sync';
import {day, newPayroll} from '../periods/support.js';
import {ok} from '../support/index.js';

export const [FIRST, SECOND] = [day(0), day(7)];

export const rowsIn = (text, options) =>
  parse(text, {bom: true, relax_column_count: true, ...options}).map(row =>
    row.join('|'),
  );

/** A weekly payroll with double time past 12 hours, and short ways to its files. */
export async function newFiles(server) {
  const team = await newPayroll(server, {doubleDailyHours: 12});
  const {manager} = team;
  const file = (format, from = FIRST, headers) =>
    manager.get(`/pay-periods/${from}/file`, {format}, headers);
  return {
    ...team,
    file,
    rows: async (...wanted) => rowsIn(await ok(file(...wanted))),
    check: (format, from = FIRST) =>
      ok(manager.get(`/pay-periods/${from}/file/check`, {format})),
    setUp: (format, settings, codes) =>
      manager.put(`/payroll-formats/${format}`, {settings, codes}),
    change: ({id}, fields) => manager.patch(`/people/${id}`, fields),
  };
}
