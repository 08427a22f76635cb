import {randomUUID} from 'node:crypto';
import {fakeStills} from '../../../dev/face/fakeStills.js';
import {OWN_PIN, withSealedPin} from '../../../dev/world/kiosks.js';
import {at, enrol} from '../clock/support.js';
import {form, ok} from '../support/index.js';

export {OWN_PIN};
export const WRONG_PIN = '905172';

/** A paired tablet: its kiosk's row and a client in one. */
export async function addTablet(server, {manager, site}) {
  const fields = {siteId: site.id, name: 'Front door'};
  const {id, code} = await ok(manager.post('/kiosks', fields));
  const {token} = await ok(server.anonymous.post('/kiosks/pair', {code}));
  const client = server.client(token);
  const {publicKey} = await ok(client.get('/kiosk'));

  /** A punch's body, once any selfie has gone. It is proved by `pin`, by `face` (a fake photo's result), or not at all. */
  async function tap(person, kind, {pin, face, ...fields} = {}) {
    const {clientId = randomUUID(), queued} = fields;
    const who = {userId: person.id, clientId};
    const punch = {...who, kind, at: server.clock.now(), ...fields};
    if (face) {
      const stills = fakeStills(face);
      await client.post('/kiosk/selfie', form({...who, queued, ...stills}));
    }
    return pin ? withSealedPin(punch, pin, publicKey) : punch;
  }

  const punch = async (...args) =>
    client.post('/kiosk/punches', await tap(...args));

  return {
    id,
    ...client,
    tap,
    punch,
    /** Delivers a punch that was tapped at `time`. */
    deliver: (person, kind, time, {day, ...fields} = {}) =>
      ok(punch(person, kind, {queued: true, at: at(time, day), ...fields})),
    rowOf: async ({id: userId}) =>
      (await ok(client.get('/kiosk'))).people.find(row => row.id === userId),
    /** The person as a client with a visit's token. */
    async visit(person, pin = OWN_PIN) {
      const asked = {userId: person.id, pin};
      const visit = await ok(client.post('/kiosk/visits', asked));
      return {...person, ...server.client(visit.token), allows: visit.allows};
    },
  };
}

export const issuePin = async (manager, {id}) =>
  (await ok(manager.post(`/people/${id}/pin`))).pin;

/** Takes a person through their first use of a tablet, and gives their visit. */
export async function setUpAt(tablet, manager, person) {
  const visit = await tablet.visit(person, await issuePin(manager, person));
  await ok(visit.put('/me/pin', {pin: OWN_PIN}));
  if (person.faceCheck) await ok(enrol(visit));
  return visit;
}

/** A team with a tablet and `noor`, who has no email and is set up there, at 09:00 on a stopped clock. */
export async function createKioskCrew(server, fields) {
  server.clock.set(at('09:00'));
  const team = await server.createTeam();
  const tablet = await addTablet(server, team);
  const noor = await team.addPerson({
    name: 'Noor Haddad',
    email: null,
    ...fields,
  });
  await setUpAt(tablet, team.manager, noor);
  const own = {userId: noor.id};
  return {
    ...team,
    tablet,
    noor,
    entries: () => server.store.list('entries', own, {orderBy: ['clockIn']}),
    pending: () => server.store.get('corrections', {...own, status: 'pending'}),
    approve: ({id}, fields) =>
      team.manager.patch(`/corrections/${id}`, {status: 'approved', ...fields}),
  };
}
