import {daysBetween} from '@punchwell/rules/calendar';
import {groupByPerson} from '@punchwell/rules/totals';
import {stringify} from 'csv-stringify/sync';
import {translator} from '../translations/index.js';
import {codesInUse} from './codesInUse.js';
import {LAYOUTS, codeColumns, jobColumns} from './csvLayouts.js';
import {within} from './entries.js';
import {TAKEN} from './leave.js';

const PERSON_DAYS_PER_READ = 1500;

const ENTRY_COLUMNS = [
  'id',
  'userId',
  'siteId',
  'jobId',
  'workDate',
  'clockIn',
  'clockOut',
  'breaks',
  'standing',
  'inReview',
  'workedMin',
  'overtimeMin',
  'hours',
  'editedBy',
];

const FOR_SPREADSHEETS = {
  record_delimiter: 'windows',
  escape_formulas: true,
  // Excel also splits at a lone line feed and, in much of Europe, at a semicolon.
  quoted_match: /[;\t\r\n]/,
};

/** By entry id, the reason for its latest edit. */
async function editReasonsOf(db, entries) {
  const entryId = entries.filter(entry => entry.editedBy).map(({id}) => id);
  const edits = await db.editReasons(entryId);
  return new Map(edits.map(row => [row.entryId, row.reason]));
}

async function readHours(db, people, range) {
  const userId = people.map(({id}) => id);
  const entries = await db.list(
    'entries',
    {userId, workDate: within(range), standing: ['counted', 'held']},
    {columns: ENTRY_COLUMNS, orderBy: ['clockIn']},
  );
  const leave = await db.list('leave', {
    userId,
    date: within(range),
    ...TAKEN,
  });
  return {
    entries: groupByPerson(entries),
    leave: groupByPerson(leave),
    editReasons: await editReasonsOf(db, entries),
  };
}

async function peopleByName(db, {whose, language}) {
  const people = await db.list('users', whose, {
    columns: ['id', 'name', 'formerNumber'],
  });
  const t = translator(language);
  const {compare} = new Intl.Collator(language, {numeric: true});
  return people
    .map(({id, name, formerNumber: number}) => ({
      id,
      name: number ? t('timesheets.formerEmployee', {number}) : name,
    }))
    .sort((a, b) => compare(a.name, b.name) || compare(a.id, b.id));
}

/**
 * A range's hours as pieces of CSV text, for those who have any of the people that meet `whose`.
 * It reads a few people at a time, so its memory doesn't grow with the team.
 */
export async function* timesheetCsv(db, request) {
  const {org, from, to, layout, language} = request;
  const t = translator(language);
  const texts = t('timesheets', {returnObjects: true});
  const {columns, linesOf} = LAYOUTS[layout];
  const codes = await codesInUse(db, org, request.whose);
  const jobs =
    layout === 'entries' ? await db.list('jobs', {orgId: org.id}) : [];
  const inUse = [
    ...codes.flatMap(code => codeColumns(code, t)),
    ...jobColumns(jobs, t),
  ];
  const headings = ['id', 'name', ...Object.keys(columns)]
    .map(key => texts.columns[key])
    .concat(inUse.map(({heading}) => heading));
  // Without the byte order mark, Excel garbles accents.
  yield stringify([headings], {...FOR_SPREADSHEETS, bom: true});

  const sites = await db.list('sites', {orgId: org.id});
  const siteNames = new Map(sites.map(({id, name}) => [id, name]));
  const cells = [...Object.values(columns), ...inUse.map(({cellOf}) => cellOf)];
  const waiting = await peopleByName(db, request);
  const perRead = Math.ceil(PERSON_DAYS_PER_READ / (daysBetween(from, to) + 1));

  while (waiting.length > 0) {
    const people = waiting.splice(0, perRead);
    const {editReasons, ...hours} = await readHours(db, people, request);
    const sheet = {from, to, siteNames, editReasons, statuses: texts.statuses};
    for (const {id, name} of people) {
      const entries = hours.entries.get(id) ?? [];
      const leave = hours.leave.get(id) ?? [];
      if (entries.length + leave.length === 0) continue;
      const rows = linesOf(org, entries, leave).map(line =>
        [id, name].concat(cells.map(cellOf => cellOf(line, sheet))),
      );
      yield stringify(rows, FOR_SPREADSHEETS);
    }
  }
}
