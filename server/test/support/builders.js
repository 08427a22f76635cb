import {randomBytes} from 'node:crypto';
import {foundOrg, insertUser} from '../../accounts/users.js';
import {startSession} from '../../accounts/sessions.js';

// So that a test may move the clock by years without signing anybody out.
const SESSION_START = '2900-01-01T00:00:00.000Z';

export const newEmail = () => `p${randomBytes(6).toString('hex')}@example.com`;

/** Puts records straight into the store. A person is their user row and a client in one. */
export function createBuilders(server) {
  async function signIn(user) {
    const token = await startSession(server.store, user.id, SESSION_START);
    return {...user, ...server.client(token)};
  }

  const addSite = (orgId, fields) =>
    server.ctx.write(orgId, w =>
      w.insert('sites', {
        name: 'Main Street',
        lat: 40,
        lng: -75,
        radiusM: 100,
        retired: false,
        ...fields,
      }),
    );

  const addPerson = (orgId, fields) =>
    server.ctx
      .write(orgId, w =>
        insertUser(w, {name: 'Sam Rivera', email: newEmail(), ...fields}),
      )
      .then(signIn);

  async function createTeam(fields = {}) {
    const {org, manager} = await foundOrg(
      server.ctx,
      {name: 'Juniper Kitchen', timeZone: 'America/New_York', ...fields.org},
      {name: 'Maya Okafor', email: newEmail(), ...fields.manager},
    );
    const site = await addSite(org.id, fields.site);
    const team = {
      org,
      site,
      manager: await signIn(manager),
      addSite: more => addSite(org.id, more),
      addPerson: more => addPerson(org.id, {siteIds: [site.id], ...more}),
    };
    return {...team, employee: await team.addPerson(fields.employee)};
  }

  return {createTeam, signIn};
}
