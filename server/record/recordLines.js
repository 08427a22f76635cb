import {
  ENTRY_LINE_COLUMNS,
  LEAVE_LINE_COLUMNS,
  entryLines,
  leaveLines,
} from '@punchwell/rules/payLines';
import {RECORDS} from '@punchwell/rules/records';

/** The kinds of record that are paid. A row that has had lines must never be deleted. */
const SOURCES = {
  entries: {columns: ENTRY_LINE_COLUMNS, linesOf: entryLines},
  leave: {columns: LEAVE_LINE_COLUMNS, linesOf: leaveLines},
};

/**
 * Part of an organisation's record as `{lines, sourceIds}`. Each line's `sourceId` is its entry or
 * day of leave, and `sourceIds` also has those with no lines. `whereFor` is given the name of
 * each table's date column.
 */
export async function readPayLines(db, orgId, whereFor) {
  const [lines, sourceIds] = [[], []];
  for (const [kind, {columns, linesOf}] of Object.entries(SOURCES)) {
    const where = [whereFor(RECORDS[kind].date)]
      .flat()
      .map(conditions => ({orgId, ...conditions}));
    for (const row of await db.list(kind, where, {
      columns: ['id', ...columns],
    })) {
      sourceIds.push(row.id);
      for (const line of linesOf(row)) lines.push({sourceId: row.id, ...line});
    }
  }
  return {lines, sourceIds};
}
