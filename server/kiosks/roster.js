import {HOUR_MS, addMs} from '@punchwell/rules/calendar';
import {mustTurn} from '@punchwell/rules/faceCheck';
import {seemsForgotten} from '@punchwell/rules/flags';
import {switchableJobIds} from '@punchwell/rules/jobs';
import {PIN_STATES} from '@punchwell/rules/kiosks';
import {LANGUAGES} from '@punchwell/rules/limits';
import {runningEntry} from '@punchwell/rules/provisional';
import {holdsUnproved, withAskedBreaks} from '@punchwell/rules/punch/unproved';
import {shiftStart} from '@punchwell/rules/switches';
import {groupByPerson} from '@punchwell/rules/totals';
import {named, string} from '../http/responses.js';
import {
  boolean,
  id,
  instant,
  list,
  nullable,
  object,
  oneOf,
} from '../http/schemas.js';
import {listPublishedShifts} from '../record/publishedShifts.js';
import {inTable} from '../store/where.js';

/** Long enough for a tablet to know who is due through a day with no signal. */
const SHIFTS_AHEAD_MS = 36 * HOUR_MS;

/** All that a tablet learns of someone who hasn't proved who they are. */
export const KIOSK_PERSON = named('KioskPerson', {
  id,
  name: string,
  addedAt: instant,
  locale: oneOf(LANGUAGES),
  face: oneOf(['ready', 'not_enrolled', 'off']),
  headTurn: boolean,
  pin: oneOf(PIN_STATES),
  state: oneOf(['out', 'in', 'onBreak']),
  entryId: nullable(id),
  jobId: nullable(id),
  jobIds: list(id),
  isElsewhere: boolean,
  startAsked: boolean,
  endAsked: boolean,
  forgottenSince: nullable(instant),
  shifts: list(object({start: instant, end: instant})),
});

const PERSON_COLUMNS = [
  'id',
  'name',
  'createdAt',
  'locale',
  'faceCheck',
  'enrolledAt',
  'headTurn',
  'pin',
  'jobIds',
];

/** By person, the `{entry, request}` that they are working on, with any unproved punches of it. */
export async function readRunning(db, whose) {
  const kept = {standing: ['counted', 'held']};
  const open = await db.list('entries', {...whose, ...kept, clockOut: null});
  // A held entry runs only until its person clocks in afresh.
  const afterHeld = open
    .filter(({standing}) => standing === 'held')
    .map(({userId, clockIn}) => ({
      ...kept,
      userId,
      clockIn: {gte: clockIn},
      clockOut: {not: null},
    }));
  const later = afterHeld.length > 0 ? await db.list('entries', afterHeld) : [];
  const requests = await db.list('corrections', {
    entryId: open.map(entry => entry.id),
    status: 'pending',
    unproved: true,
  });
  const running = [...groupByPerson([...open, ...later]).values()]
    .map(runningEntry)
    .filter(Boolean);
  const requestOf = entry =>
    requests.find(each => each.entryId === entry.id && holdsUnproved(each));
  return new Map(
    running.map(entry => [entry.userId, {entry, request: requestOf(entry)}]),
  );
}

const OFF_THE_CLOCK = {
  state: 'out',
  entryId: null,
  jobId: null,
  isElsewhere: false,
  startAsked: false,
  endAsked: false,
  forgottenSince: null,
};

function clockOf({entry, request}, site, now) {
  const endAsked = Boolean(request?.proposedOut);
  const {state} = withAskedBreaks(entry, request);
  const switched = request?.proposedSwitches?.at(-1);
  const isForgotten = !endAsked && seemsForgotten(entry, now);
  return {
    state: endAsked ? 'out' : state === 'open' ? 'in' : state,
    entryId: entry.id,
    jobId: switched?.jobId ?? entry.jobId,
    isElsewhere: (switched ?? entry).siteId !== site.id,
    startAsked: entry.standing === 'held',
    endAsked,
    forgottenSince: isForgotten ? shiftStart(entry) : null,
  };
}

const faceOf = ({faceCheck, enrolledAt}) =>
  faceCheck ? (enrolledAt ? 'ready' : 'not_enrolled') : 'off';

/** The `where` for those who may clock in at a site, and those who have yet to clock out of it. */
export const peopleAt = ({id: siteId, orgId, retired}) =>
  [
    !retired && inTable('userSites', 'userId', {siteId}),
    inTable('entries', 'userId', {
      orgId,
      siteId,
      clockOut: null,
      standing: {not: 'void'},
    }),
  ]
    .filter(Boolean)
    .map(among => ({orgId, active: true, id: among}));

/** The `KIOSK_PERSON` of each of these people, with the `jobs` that they name. */
export async function describePeople(db, {org, site, now}, where) {
  const people = await db.list('users', where, {
    columns: PERSON_COLUMNS,
    orderBy: ['name', 'id'],
  });
  const userId = people.map(person => person.id);
  const running = await readRunning(db, {orgId: org.id, userId});
  const jobs = await db.list('jobs', {orgId: org.id}, {orderBy: ['name']});
  const ahead = {
    orgId: org.id,
    siteId: site.id,
    userId,
    end: {gt: now},
    start: {lt: addMs(now, SHIFTS_AHEAD_MS)},
  };
  const planned = groupByPerson(
    await listPublishedShifts(db, ahead, {
      columns: ['userId', 'jobId', 'start', 'end'],
      orderBy: ['start'],
    }),
  );

  function describe(person) {
    const {name, locale, pin} = person;
    const shifts = planned.get(person.id) ?? [];
    const clock = running.get(person.id);
    return {
      id: person.id,
      name,
      addedAt: person.createdAt,
      locale,
      face: faceOf(person),
      headTurn: mustTurn(org, person),
      pin,
      ...(clock ? clockOf(clock, site, now) : OFF_THE_CLOCK),
      jobIds:
        jobs.length > 0 ? switchableJobIds({person, jobs, shifts}, now) : [],
      shifts: shifts.map(({start, end}) => ({start, end})),
    };
  }
  const described = people.map(describe);
  const used = new Set(described.flatMap(each => [each.jobId, ...each.jobIds]));
  return {
    people: described,
    jobs: jobs
      .filter(job => used.has(job.id))
      .map(job => ({id: job.id, name: job.name})),
  };
}
