import {DAY_MS, HOUR_MS, addDays, addMs} from '@punchwell/rules/calendar';
import {addEntry} from '../support/entries.js';
import {ok} from '../support/index.js';
import {namingNobody} from './outcomes.js';
import {privateValuesOf} from './support.js';

// Records for the access cases to ask about. Each holds its person's private values.

/** A query for the dates of all these records. */
export const rangeOf = ({clock}) =>
  `from=${addDays(clock.now(), -5)}&to=${addDays(clock.now(), 5)}`;

/** A closed entry that waits for review. */
export function addFlaggedEntry({person}, server) {
  const {position, faceScore} = privateValuesOf(person);
  const clockIn = addMs(server.clock.now(), -2 * DAY_MS);
  const places = ['in', 'out'].flatMap(side =>
    ['Lat', 'Lng', 'DistanceM'].map(part => [side + part, position]),
  );
  const fields = {
    clockIn,
    clockOut: addMs(clockIn, HOUR_MS),
    faceScore,
    ...Object.fromEntries(places),
  };
  return addEntry(server, person, fields, ['face_failed']);
}

export function addCorrection({person}, {clock}) {
  const proposedIn = addMs(clock.now(), -3 * DAY_MS);
  const proposedOut = addMs(proposedIn, HOUR_MS);
  const [siteId] = person.siteIds;
  const asked = {siteId, proposedIn, proposedOut, note: 'No signal'};
  return ok(person.post('/corrections', asked));
}

export function addSickDay({person}, {clock}) {
  const {leaveNote: note} = privateValuesOf(person);
  return ok(person.post('/sick-days', {date: addDays(clock.now(), 2), note}));
}

export async function addApprovedSickDay(team, server) {
  const {id, note: reason} = await addSickDay(team, server);
  const approval = {status: 'approved', reason};
  return ok(team.manager.patch(`/sick-days/${id}`, approval));
}

export const newShift = ({person}, {clock}) => ({
  userId: person.id,
  siteId: person.siteIds[0],
  start: clock.now(),
  end: addMs(clock.now(), HOUR_MS),
});

export const addShift = (team, server) =>
  ok(team.manager.post('/shifts', newShift(team, server)));

/** The records that between them hold every private value. Gives the entry. */
export async function addRecords(team, server) {
  await addApprovedSickDay(team, server);
  return addFlaggedEntry(team, server);
}

/** A case about the record that `add` makes. `request(record, team, server)` gives what is sent. */
export const about = (add, outcomes, request) => ({
  outcomes,
  async arrange(team, server) {
    const record = await add(team, server);
    return {shows: record.id, ...request(record, team, server)};
  },
});

/** The two cases of a route that reads a range of dates: for one person, and for everyone. */
export const rangeCases = (start, add, outcomes, expected = () => {}) =>
  [true, false].map(isNamed => ({
    title: isNamed ? 'of one person' : 'of everyone',
    ...about(
      add,
      isNamed ? outcomes : namingNobody(outcomes),
      (record, {person}, server) => ({
        path: `${start}${rangeOf(server)}&userId=${isNamed ? person.id : ''}`,
        ...expected(record),
      }),
    ),
  }));
