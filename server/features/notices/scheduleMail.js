import {isDeepStrictEqual} from 'node:util';
import {DAY_MS, addMs} from '@punchwell/rules/calendar';
import {weekOf, workDateOf} from '@punchwell/rules/payRules';
import {groupBy} from '@punchwell/rules/totals';
import {toldOf} from '../../mail/notices.js';
import {listPublishedShifts} from '../../record/publishedShifts.js';
import {calendarFiles} from './calendar.js';
import {joinFacts, wordingFor} from './wording.js';

/** A change is mailed once its shift is this near, or along with one that is. */
const SOON_MS = 3 * DAY_MS;

const shiftOf = ({before, after}) => after ?? before;

/** For each shift, what the person last knew against what is so now, if those differ. */
function netChanges(notices, shifts) {
  return [...groupBy(notices, ({recordId}) => recordId)]
    .map(([id, own]) => ({
      before: own[0].before,
      after: shifts.find(shift => shift.id === id) ?? null,
      isPublish: own.some(({isPublish}) => isPublish),
      notices: own,
    }))
    .filter(({before, after}) => !isDeepStrictEqual(before, after))
    .sort((a, b) => (shiftOf(a).start < shiftOf(b).start ? -1 : 1));
}

const dueAt = ({before, after}) =>
  addMs([before?.start, after?.start].filter(Boolean).sort()[0], -SOON_MS);

/** The dates from the first to the last week that some shifts lie in. */
function weeksOf(org, shifts) {
  const weekAt = ({start}) => weekOf(org, workDateOf(org, start));
  return {from: weekAt(shifts[0]).from, to: weekAt(shifts.at(-1)).to};
}

async function namesIn(w) {
  const columns = ['id', 'name'];
  const named = [
    ...(await w.tx.list('sites', {orgId: w.orgId}, {columns})),
    ...(await w.tx.list('jobs', {orgId: w.orgId}, {columns})),
  ];
  return new Map(named.map(({id, name}) => [id, name]));
}

async function contentOf(ctx, w, person, {changes, shifts}) {
  const org = await w.org();
  const names = await namesIn(w);
  const {t, dates, dayOf, times} = wordingFor(person);

  const published = changes.filter(each => each.isPublish && each.after);
  const weeks = published.length > 0 && weeksOf(org, published.map(shiftOf));
  // A published week is listed whole, with any shifts that they had in it already.
  const listed = shifts.filter(({start}) => {
    const date = workDateOf(org, start);
    return weeks && weeks.from <= date && date <= weeks.to;
  });
  const added = changes.filter(
    ({before, after}) => !before && !listed.includes(after),
  );
  const changed = changes.filter(({before, after}) => before && after);
  const removed = changes.filter(({after}) => !after);

  const describe = shift =>
    joinFacts(times(shift), names.get(shift.siteId), names.get(shift.jobId));
  const rowsOf = shift => [
    {label: dayOf(shift), value: describe(shift)},
    ...(shift.note ? [{label: t('notices.note'), value: shift.note}] : []),
  ];
  function rowsOfChange({before, after}) {
    const [was, is] = [before, after].map(shift =>
      joinFacts(dayOf(shift), describe(shift)),
    );
    const old = was === is ? [] : [{label: t('notices.was'), value: was}];
    return [...rowsOf(after), ...old];
  }
  const tables = Object.entries({
    listed: listed.flatMap(rowsOf),
    added: added.map(shiftOf).flatMap(rowsOf),
    changed: changed.flatMap(rowsOfChange),
    removed: removed.flatMap(({before}) => rowsOf({...before, note: ''})),
  })
    .filter(([, rows]) => rows.length > 0)
    .map(([name, rows]) => ({title: t(`notices.schedule.${name}`), rows}));

  const eventOf = ({id, start, end, siteId, jobId, note}) => ({
    id,
    start,
    end,
    summary: joinFacts(names.get(jobId) ?? t('notices.shift'), org.name),
    location: names.get(siteId),
    description: note || null,
  });
  const current = new Set([...listed, ...[...added, ...changed].map(shiftOf)]);
  const file = (method, some) =>
    calendarFiles(ctx, w.now, method, some.map(eventOf));

  const days = changes.map(each => workDateOf(org, shiftOf(each).start));
  const words = `notices.schedule.${weeks ? 'week' : 'change'}`;
  return {
    subject: t(`${words}.subject`, {
      dates: dates(weeks || {from: days[0], to: days.at(-1)}),
    }),
    heading: t(`${words}.heading`),
    paragraphs: [
      t(`${words}.intro`, {org: org.name}),
      ...tables,
      t('notices.schedule.calendar'),
    ],
    attachments: [
      ...file('PUBLISH', [...current]),
      ...file('CANCEL', removed.map(shiftOf)),
    ],
  };
}

/**
 * What becomes of a person's notices about shifts, given oldest first: the `content` of a mail, or
 * else those that are `kept` for later, each with its new `dueAt`.
 */
export async function scheduleMail(ctx, w, person, notices) {
  const org = await w.org();
  const read = where =>
    listPublishedShifts(
      w.tx,
      {userId: person.id, ...where},
      {orderBy: ['start']},
    );
  const shifts = (await read({end: {gt: w.now}})).map(each =>
    toldOf(org, each),
  );
  const ended = await read({
    id: notices.map(({recordId}) => recordId),
    end: {lte: w.now},
  });
  // One that was cut short while it ran is over, and not cancelled.
  const isOver = ({id, start, end}) =>
    end <= w.now || (start <= w.now && ended.some(each => each.id === id));
  const stillAhead = notices.map(notice =>
    notice.before && isOver(notice.before) ? {...notice, before: null} : notice,
  );
  const changes = netChanges(stillAhead, shifts);
  if (changes.some(change => change.isPublish || dueAt(change) <= w.now)) {
    return {content: await contentOf(ctx, w, person, {changes, shifts})};
  }
  return {
    kept: changes.flatMap(change =>
      change.notices.map(({id}) => ({id, dueAt: dueAt(change)})),
    ),
  };
}
