import {randomUUID} from 'node:crypto';
import {CONSENT_VERSION} from '@punchwell/rules/faceCheck';
import {createApiClient} from './apiClient.js';
import {form} from './http.js';

export const TIME_ZONE = 'America/Chicago';

const SITE = {name: 'Riverside', lat: 41.8827, lng: -87.6233, radiusM: 100};

/**
 * Sets up organisations and their records through the API, as users would.
 * `photos.reference()` gives a photo, and `photos.stills()` a new `{photo, turned}` that matches it.
 * Any `world.headers` go with every request.
 */
export function createBuilders(world, photos) {
  let addresses = 0;
  const newAddress = role => `${role}${++addresses}@example.com`;
  const client = token => createApiClient(world.url, token, world.headers);

  async function verify(email) {
    const {token, user} = await client().post('/auth/code/verify', {
      email,
      code: await world.codeFor(email),
    });
    return {...user, token, api: client(token)};
  }

  async function signIn(email) {
    await client().post('/auth/code/request', {email});
    return verify(email);
  }

  async function createOrg({email = newAddress('manager'), ...fields} = {}) {
    await client().post('/orgs', {
      name: 'Juniper Kitchen',
      managerName: 'Maya Okafor',
      timeZone: TIME_ZONE,
      email,
      ...fields,
    });
    return verify(email);
  }

  const addSite = (manager, fields) =>
    manager.api.post('/sites', {...SITE, ...fields});

  async function addPerson(manager, {enrolled = true, ...fields} = {}) {
    const {email, faceCheck} = await manager.api.post('/people', {
      name: 'Sam Rivera',
      email: newAddress('employee'),
      siteIds: [],
      ...fields,
    });
    const person = await signIn(email);
    if (enrolled && faceCheck) {
      const photo = await photos.reference();
      await person.api.put(
        '/me/face',
        form({consentVersion: CONSENT_VERSION, photo}),
      );
    }
    return person;
  }

  async function createTeam(fields = {}) {
    const manager = await createOrg(fields.org);
    const site = await addSite(manager, fields.site);
    const employee = await addPerson(manager, {
      siteIds: [site.id],
      ...fields.employee,
    });
    return {manager, site, employee};
  }

  async function fixAt(siteId) {
    const {lat, lng} = await world.store.get('sites', {id: siteId});
    return {lat, lng, accuracyM: 10};
  }

  async function clockIn({api, faceCheck, siteIds}) {
    const clientId = randomUUID();
    if (faceCheck) {
      await api.post('/selfie', form({clientId, ...(await photos.stills())}));
    }
    return api.post('/entries', {clientId, ...(await fixAt(siteIds[0]))});
  }

  const clockOut = async ({api}, entry) =>
    api.post(`/entries/${entry.id}/clock-out`, {
      clientId: randomUUID(),
      ...(await fixAt(entry.siteId)),
    });

  const addEntry = (manager, person, fields) =>
    manager.api.post(`/people/${person.id}/entries`, {
      siteId: person.siteIds[0],
      breaks: [],
      reason: 'Forgot to clock in',
      ...fields,
    });

  return {
    signIn,
    createOrg,
    addSite,
    addPerson,
    createTeam,
    clockIn,
    clockOut,
    addEntry,
  };
}
