import {groupBy} from '@punchwell/rules/totals';
import {NOTE_COLUMNS, countNotes} from '../holdings.js';
import {createRedactors} from './redaction.js';

const WRITTEN = {gt: ''};
const BLANKS = {note: '', reason: null};

/** Rewrites one column wherever `redact` changes it. Rows with the same text change together. */
async function redactColumn(tx, {table, column, where, also}, redact) {
  const rows = await tx.list(
    table,
    {...where, [column]: WRITTEN},
    {columns: ['id', column]},
  );
  for (const [text, same] of groupBy(rows, row => row[column])) {
    const redacted = redact(text);
    if (redacted === text) continue;
    const id = same.map(row => row.id);
    await tx.update(table, {id}, {[column]: redacted, ...also});
  }
}

/**
 * Blanks the notes on a person's records, and takes their name and address out of the reasons
 * for edits and out of other people's notes. Answers with the number of notes blanked.
 */
export async function eraseTexts({tx, orgId, revision}, person) {
  const own = {orgId, userId: person.id};
  const others = {orgId, userId: {not: person.id}};
  const {inOwn, inOthers} = createRedactors(
    person,
    await tx.list('users', {orgId, id: {not: person.id}}, {columns: ['name']}),
  );

  const notes = await countNotes(tx, person.id);
  for (const [table, columns] of Object.entries(NOTE_COLUMNS)) {
    for (const column of columns) {
      const blank = {[column]: BLANKS[column], revision};
      await tx.update(table, {...own, [column]: WRITTEN}, blank);
      const theirs = {table, column, where: others, also: {revision}};
      await redactColumn(tx, theirs, inOthers);
    }
  }

  const reasons = {table: 'auditLog', column: 'reason'};
  await redactColumn(tx, {...reasons, where: own}, inOwn);
  await redactColumn(tx, {...reasons, where: others}, inOthers);
  return notes;
}
