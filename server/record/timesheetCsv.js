import {daysBetween} from '@punchwell/rules/calendar';
import {groupByPerson} from '@punchwell/rules/totals';
import {slicesOf} from '../slices.js';
import {translator} from '../translations/index.js';
import {auditLayout} from './auditLayout.js';
import {codesInUse} from './codesInUse.js';
import {LAYOUTS, codeColumns, jobColumns} from './csvLayouts.js';
import {within} from './entries.js';
import {TAKEN} from './leave.js';
import {namesById} from './namesById.js';
import {csvText} from './spreadsheetText.js';

export const LAYOUT_NAMES = [...Object.keys(LAYOUTS), 'audit'];

// More would outlive two garbage collections, and then stay in memory long after the file is made.
const PERSON_DAYS_PER_READ = 360;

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

/** By entry id, the reason for its latest edit. */
async function editReasonsOf(db, entries) {
  const entryId = entries.filter(entry => entry.editedBy).map(({id}) => id);
  const edits = entryId.length > 0 ? await db.editReasons(entryId) : [];
  return new Map(edits.map(row => [row.entryId, row.reason]));
}

async function readHours(db, userId, range) {
  const [entries, leave] = await Promise.all([
    db.list(
      'entries',
      {userId, workDate: within(range), standing: ['counted', 'held']},
      {columns: ENTRY_COLUMNS, orderBy: ['clockIn']},
    ),
    db.list('leave', {userId, date: within(range), ...TAKEN}),
  ]);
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

/** How many people to read together. The days before anyone had hours cost nothing. */
async function peoplePerRead(db, {org, from, to}) {
  const first = await db.get(
    'entries',
    {orgId: org.id, workDate: within({from, to})},
    {orderBy: ['workDate']},
  );
  const days = daysBetween(first?.workDate ?? from, to) + 1;
  return Math.ceil(PERSON_DAYS_PER_READ / days);
}

/** A layout's `headings`, and `readRows(userIds)`, which gives a function from one of those ids to its rows. */
async function hoursLayout(db, request, t) {
  const {org, from, to, layout} = request;
  const texts = t('timesheets', {returnObjects: true});
  const {columns, linesOf} = LAYOUTS[layout];
  const codes = await codesInUse(db, org, request.whose);
  const jobs =
    layout === 'entries' ? await db.list('jobs', {orgId: org.id}) : [];
  const inUse = [
    ...codes.flatMap(code => codeColumns(code, t)),
    ...jobColumns(jobs, t),
  ];
  const headings = Object.keys(columns)
    .map(key => texts.columns[key])
    .concat(inUse.map(({heading}) => heading));

  const siteNames = await namesById(db, 'sites', org.id);
  const cells = [...Object.values(columns), ...inUse.map(({cellOf}) => cellOf)];

  async function readRows(userIds) {
    const {editReasons, ...hours} = await readHours(db, userIds, request);
    const sheet = {from, to, siteNames, editReasons, statuses: texts.statuses};
    return id => {
      const entries = hours.entries.get(id) ?? [];
      const leave = hours.leave.get(id) ?? [];
      if (entries.length + leave.length === 0) return [];
      return Array.from(linesOf(org, entries, leave), line =>
        cells.map(cellOf => cellOf(line, sheet)),
      );
    };
  }

  return {headings, readRows};
}

/**
 * A range's hours as pieces of CSV text, for those who have any of the people that meet `whose`.
 * It reads a few people at a time, so its memory doesn't grow with the team.
 */
export async function* timesheetCsv(db, request) {
  const {layout, language} = request;
  const t = translator(language);
  const readLayout = layout === 'audit' ? auditLayout : hoursLayout;
  const {headings, readRows} = await readLayout(db, request, t);
  const ofPerson = ['id', 'name'].map(key => t(`timesheets.columns.${key}`));
  // Without the byte order mark, Excel garbles accents.
  yield csvText([[...ofPerson, ...headings]], {bom: true});

  const everyone = await peopleByName(db, request);
  for (const people of slicesOf(everyone, await peoplePerRead(db, request))) {
    // Reading ahead would leave the server no idle moment, and punches would wait.
    const rowsOf = await readRows(people.map(({id}) => id));
    const rows = people.flatMap(({id, name}) =>
      rowsOf(id).map(row => [id, name].concat(row)),
    );
    if (rows.length > 0) yield csvText(rows);
  }
}
