import {auditSteps} from '@punchwell/rules/audit';
import {wallClock} from '@punchwell/rules/calendar';
import {rulesOn} from '@punchwell/rules/payRules';
import {BREAK_END, BREAK_START, CLOCK_OUT} from '@punchwell/rules/punches';
import {groupBy, groupByPerson} from '@punchwell/rules/totals';
import {within} from './entries.js';
import {namesById} from './namesById.js';

// For each entry: its punches as they were tapped, each change that anyone made, and how it stands
// now. It has no coordinates or face scores, so whoever sees the hours may have it.

const COLUMNS = [
  'date',
  'entryId',
  'event',
  'at',
  'recordedAt',
  'arrivedAt',
  'sent',
  'outcome',
  'siteCheck',
  'faceCheck',
  'field',
  'from',
  'to',
  'by',
  'reason',
  'timeZone',
  'source',
];

const FINAL_FIELDS = [
  'clockIn',
  'breaks',
  'clockOut',
  'siteId',
  'jobId',
  'standing',
  'flags',
  'hours',
];

/** Makes `textOf(field, value)`, for an entry whose times are in `timeZone`. */
function createWording({t, names}, timeZone) {
  const time = at => (at ? wallClock(at, timeZone).replace('T', ' ') : '');
  const listOf = textOf => items => items.map(textOf).join('; ');
  const TEXTS = {
    clockIn: time,
    clockOut: time,
    breaks: listOf(({start, end}) => `${time(start)} – ${time(end)}`),
    siteId: id => names.get(id),
    jobId: id => names.get(id),
    standing: standing => t(`audit.standings.${standing}`),
    mealDecision: choice => t(`audit.mealChoices.${choice}`),
    flags: listOf(String),
    hours: listOf(
      ({code, minutes}) => `${t(`payCodes.${code}`)} ${minutes} min`,
    ),
  };
  return {
    time,
    textOf: (field, value) =>
      value === null ? '' : (TEXTS[field] ?? String)(value),
  };
}

function checksOf(t, entry, {kind}) {
  if ([BREAK_START, BREAK_END].includes(kind)) return {};
  const onSite = kind === CLOCK_OUT ? entry.outOnSite : entry.inOnSite;
  const face = kind === CLOCK_OUT ? null : entry.faceResult;
  return {
    siteCheck: t(`audit.onSite.${onSite}`),
    faceCheck: face && t(`audit.faces.${face}`),
  };
}

function linesOf(sheet, entry, punches = [], audit = []) {
  const {t, org} = sheet;
  const {timeZone} = rulesOn(org, entry.workDate);
  const {time, textOf} = createWording(sheet, timeZone);
  const word = (group, name) =>
    t(`audit.${group}.${name}`, {defaultValue: name});

  const punched = punches.map(punch => ({
    event: word('punches', punch.kind),
    at: time(punch.tappedAt),
    recordedAt: time(punch.recordedAt),
    arrivedAt: time(punch.arrivedAt),
    sent: word('sent', punch.queued ? 'queued' : 'live'),
    source: word('sources', punch.source),
    outcome: word('outcomes', punch.outcome),
    ...checksOf(t, entry, punch),
  }));
  const changes = auditSteps(audit)
    .filter(({cause}) => cause !== 'punch')
    .flatMap(step =>
      Object.entries(step.changes).map(([field, {from, to}]) => ({
        event: word('causes', step.cause),
        at: time(step.at),
        field: word('fields', field),
        from: textOf(field, from),
        to: textOf(field, to),
        by: sheet.names.get(step.actorId) ?? step.actorName,
        reason: step.reason,
      })),
    );
  const final = FINAL_FIELDS.map(field => ({
    event: t('audit.final'),
    field: word('fields', field),
    to: textOf(field, entry[field]),
  })).filter(({to}) => to);

  const about = {date: entry.workDate, entryId: entry.id, timeZone};
  return [...punched, ...changes, ...final].map(line => ({...about, ...line}));
}

/** The audit layout's `{headings, readRows}`, as timesheetCsv.js takes them. */
export async function auditLayout(db, {org, ...range}, t) {
  const erased = await db.list('users', {orgId: org.id, erasedAt: {not: null}});
  const names = new Map([
    ...erased.map(({id, formerNumber: number}) => [
      id,
      t('timesheets.formerEmployee', {number}),
    ]),
    ...(await namesById(db, 'sites', org.id)),
    ...(await namesById(db, 'jobs', org.id)),
  ]);
  // A year for a large team asks for the same few words a million times.
  const words = new Map();
  const wordFor = (key, options) =>
    words.get(key) ?? words.set(key, t(key, options)).get(key);
  const sheet = {org, names, t: wordFor};

  async function readRows(userId) {
    const entries = await db.list(
      'entries',
      {userId, workDate: within(range)},
      {orderBy: ['clockIn', 'id']},
    );
    const entryId = entries.map(({id}) => id);
    const byEntry = async (table, options) =>
      groupBy(await db.list(table, {entryId}, options), row => row.entryId);
    const punches = await byEntry('punches', {orderBy: ['revision']});
    const audit = await byEntry('auditLog');
    const byPerson = groupByPerson(entries);
    return personId =>
      (byPerson.get(personId) ?? [])
        .flatMap(entry =>
          linesOf(sheet, entry, punches.get(entry.id), audit.get(entry.id)),
        )
        .map(line => COLUMNS.map(column => line[column]));
  }

  return {
    headings: COLUMNS.map(column => t(`audit.columns.${column}`)),
    readRows,
  };
}
