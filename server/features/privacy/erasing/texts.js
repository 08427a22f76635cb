import {LANGUAGES} from '@punchwell/rules/limits';
import {fullName} from '@punchwell/rules/names';
import {RECORDS, kindsWith} from '@punchwell/rules/records';
import {groupBy} from '@punchwell/rules/totals';
import {countNotes} from '../../../record/personalData.js';
import {translator} from '../../../translations/index.js';
import {createRedactors} from './redaction.js';

const WRITTEN = {gt: ''};

async function redactorsFor({tx, orgId}, person) {
  const names = {columns: ['name']};
  const others = {orgId, id: {not: person.id}, erasedAt: null};
  const coworkers = await tx.list('users', others, {
    columns: ['name', 'firstName', 'lastName'],
  });
  const onPayroll = coworkers.map(each => ({name: fullName(each)}));
  return createRedactors(person, {
    coworkers: [...coworkers, ...onPayroll],
    places: [
      ...(await tx.list('sites', {orgId}, names)),
      ...(await tx.list('jobs', {orgId}, names)),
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

/** A notice keeps a shift's earlier note, and may wait for weeks. */
async function redactNotices({tx, orgId}, {inOthers}) {
  const notices = await tx.list('notices', {orgId, before: {not: null}});
  const changed = notices.flatMap(({id, before}) => {
    const note = inOthers(before.note);
    return note === before.note ? [] : {id, before: {...before, note}};
  });
  await tx.updateEach('notices', changed);
}

/** A manager's reply to a correction is also the reason for the change that came with it. */
async function eraseReplies({tx}, {id: userId, locale}) {
  const plainIn = language =>
    translator(language)('timesheets.requestApproved');
  const own = {userId, reason: WRITTEN};
  const keyOf = ({entryId, reason}) => entryId + reason;
  const replies = new Set((await tx.list('corrections', own)).map(keyOf));
  const audit = (await tx.list('auditLog', own))
    .filter(row => row.cause === 'correction' || replies.has(keyOf(row)))
    .filter(({reason}) => !LANGUAGES.map(plainIn).includes(reason));
  for (const rows of groupBy(
    audit,
    row => row.entryId + row.version,
  ).values()) {
    const isRejection = rows.some(({newValue}) => newValue === 'void');
    const reason = isRejection ? null : plainIn(locale);
    await tx.update('auditLog', {id: rows.map(({id}) => id)}, {reason});
  }
}

/**
 * Blanks the notes on a person's records, and takes their name and address out of the reasons
 * for edits and out of other people's notes. Answers with the number of notes blanked.
 */
export async function eraseTexts(w, person) {
  const whom = {personId: person.id, redactors: await redactorsFor(w, person)};
  const notes = await countNotes(w.tx, person.id);

  // First, since it finds them by the text that is about to be blanked.
  await eraseReplies(w, person);
  for (const table of kindsWith('notes')) {
    for (const [column, blank] of Object.entries(RECORDS[table].notes)) {
      const own = {[RECORDS[table].owner]: person.id, [column]: WRITTEN};
      await w.updateWhere(table, own, {[column]: blank});
      await redactColumn(w, table, column, whom);
    }
  }

  await redactNotices(w, whom.redactors);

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
