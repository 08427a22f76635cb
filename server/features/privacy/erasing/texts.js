import {LANGUAGES} from '@punchwell/rules/limits';
import {RECORDS, kindsWith} from '@punchwell/rules/records';
import {groupBy} from '@punchwell/rules/totals';
import {countNotes} from '../../../record/personalData.js';
import {translator} from '../../../translations/index.js';
import {createRedactors} from './redaction.js';

const WRITTEN = {gt: ''};

async function redactorsFor({tx, orgId}, person) {
  const names = {columns: ['name']};
  const others = {orgId, id: {not: person.id}, erasedAt: null};
  return createRedactors(person, {
    coworkers: await tx.list('users', others, names),
    places: [
      ...(await tx.list('sites', {orgId}, names)),
      ...(await tx.list('orgs', {id: orgId}, names)),
    ],
  });
}

/** Takes a person out of one column of the organisation's rows, and gives the rows that changed. */
async function redactColumn(w, table, column, {personId, redactors}) {
  const {owner, names = {}, synced} = RECORDS[table];
  const authors = Object.values(names);
  function redactorOf(row) {
    if (row[owner] === personId) return 'inOwn';
    return authors.some(id => row[id] === personId) ? 'inWritten' : 'inOthers';
  }

  const rows = await w.tx.list(
    table,
    {orgId: w.orgId, [column]: WRITTEN},
    {columns: ['id', column, owner, ...authors]},
  );
  const update = synced ? w.updateWhere : w.tx.update;
  const changed = [];
  for (const same of groupBy(
    rows,
    row => redactorOf(row) + row[column],
  ).values()) {
    const [first] = same;
    const text = redactors[redactorOf(first)](first[column]);
    if (text === first[column]) continue;
    const id = same.map(row => row.id);
    changed.push(await update(table, {id}, {[column]: text}));
  }
  return changed.flat();
}

/** A manager's reply to a correction is also the reason for the edit that it made. */
async function eraseReplies({tx}, {id: userId, locale}) {
  const plainIn = language =>
    translator(language)('timesheets.requestApproved');
  const edits = await tx.list('auditLog', {userId, cause: 'correction'});
  const id = edits
    .filter(({reason}) => !LANGUAGES.map(plainIn).includes(reason))
    .map(row => row.id);
  await tx.update('auditLog', {id}, {reason: plainIn(locale)});
}

/**
 * Blanks the notes on a person's records, and takes their name and address out of the reasons
 * for edits and out of other people's notes. Answers with the number of notes blanked.
 */
export async function eraseTexts(w, person) {
  const whom = {personId: person.id, redactors: await redactorsFor(w, person)};
  const notes = await countNotes(w.tx, person.id);

  for (const table of kindsWith('notes')) {
    for (const [column, blank] of Object.entries(RECORDS[table].notes)) {
      const own = {[RECORDS[table].owner]: person.id, [column]: WRITTEN};
      await w.updateWhere(table, own, {[column]: blank});
      await redactColumn(w, table, column, whom);
    }
  }

  await eraseReplies(w, person);
  for (const table of kindsWith('reasons')) {
    for (const column of RECORDS[table].reasons) {
      const changed = await redactColumn(w, table, column, whom);
      // A phone keeps an entry's history until that entry comes again.
      const id = [...new Set(changed.flatMap(row => row.entryId ?? []))];
      await w.updateWhere('entries', {id}, {});
    }
  }
  return notes;
}
