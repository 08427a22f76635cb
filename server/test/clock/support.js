import {randomUUID} from 'node:crypto';
import {CONSENT_VERSION} from '@punchwell/rules/faceCheck';
import {fakePhoto} from '../../../dev/face/fakeMatcher.js';
import {fakeStills} from '../../../dev/face/fakeStills.js';
import {form, ok} from '../support/index.js';

/** 30 m and 800 m north of the builders' site. */
export const ON_SITE = {lat: 40.00027, lng: -75, accuracyM: 10};
export const AWAY = {lat: 40.0071946, lng: -75, accuracyM: 10};
export const NOWHERE = {lat: undefined, lng: undefined, accuracyM: undefined};

/** A time of day in UTC, on Monday 1 March 2027 or `day` of that month. */
export const at = (time, day = 1) =>
  new Date(`2027-03-${String(day).padStart(2, '0')}T${time}Z`).toISOString();

const asPhoto = photo => (Buffer.isBuffer(photo) ? photo : fakePhoto(photo));

/** Takes `{photo, turned}`, or one photo, which a fake turn then follows. */
const asStills = photo =>
  photo?.photo ? photo : {...fakeStills(), photo: asPhoto(photo)};

export const enrol = (person, photo, consentVersion = CONSENT_VERSION) =>
  person.put('/me/face', form({consentVersion, photo: asPhoto(photo)}));

export const selfie = (person, photo, fields) =>
  person.post(
    '/selfie',
    form({clientId: randomUUID(), ...fields, ...asStills(photo)}),
  );

const CALLS = {
  in: () => ['/entries', ON_SITE],
  start: id => [`/entries/${id}/break`, {action: 'start'}],
  end: id => [`/entries/${id}/break`, {action: 'end'}],
  out: id => [`/entries/${id}/clock-out`, ON_SITE],
};

/** Sends one punch: `in`, `start`, `end` or `out`. `fields.entry` names the entry. */
export function punch(person, kind, {entry, ...fields} = {}) {
  const [path, body] = CALLS[kind](entry);
  return person.post(path, {clientId: randomUUID(), ...body, ...fields});
}

/** A selfie and its clock-in. */
export async function clockIn(person, {photo, ...fields} = {}) {
  const {clientId = randomUUID(), queued} = fields;
  await ok(selfie(person, photo, {clientId, queued}));
  return punch(person, 'in', {clientId, ...fields});
}

/** Clocks in and straight out again, and gives the clock-in's flags. */
export async function flagsOfShift(person, photo) {
  const {id, flags} = await ok(clockIn(person, {photo}));
  await ok(punch(person, 'out', {entry: id}));
  return flags;
}

/** A team with an enrolled employee, at 09:00 on a stopped clock. */
export async function createCrew(server, fields) {
  server.clock.set(at('09:00'));
  const team = await server.createTeam(fields);
  const {employee, manager, site} = team;
  if (employee.faceCheck) await ok(enrol(employee));
  const own = {userId: employee.id};
  const queued = (time, day) => ({
    queued: true,
    at: at(time, day),
    sentAt: server.clock.now(),
  });

  return {
    ...team,
    queued,
    /** Delivers a punch that was tapped at `time`. */
    deliver: (kind, time, {day, ...more} = {}) =>
      ok(
        kind === 'in' && employee.faceCheck
          ? clockIn(employee, {...queued(time, day), ...more})
          : punch(employee, kind, {...queued(time, day), ...more}),
      ),
    addEntry: times =>
      ok(
        manager.post(`/people/${employee.id}/entries`, {
          siteId: site.id,
          breaks: [],
          reason: 'Forgot',
          ...times,
        }),
      ),
    edit: (entry, changes) =>
      ok(
        manager.patch(`/entries/${entry.id}`, {reason: 'Checked', ...changes}),
      ),
    rows: table => server.store.list(table, own),
    punches: () => server.store.list('punches', own, {orderBy: ['revision']}),
  };
}

export const timesOf = breaks => breaks.map(({start, end}) => [start, end]);
