import {randomBytes, randomUUID} from 'node:crypto';
import {CONSENT_VERSION} from '@punchwell/rules/faceCheck';
import {CLOCK_IN} from '@punchwell/rules/punches';
import {SEAL_RANDOM_BYTES, sealPin} from '@punchwell/rules/sealedPin';
import {createApiClient} from './apiClient.js';
import {form} from './http.js';

export const OWN_PIN = '482913';

/** A kiosk's punch with a PIN sealed to it. */
export const withSealedPin = (punch, pin, publicKey) => ({
  ...punch,
  sealedPin: sealPin(
    {pin, publicKey, random: randomBytes(SEAL_RANDOM_BYTES)},
    punch,
  ),
});

/** Sets up kiosks and their people through the API. `photos` is as for `createBuilders`. */
export function createKioskBuilders(world, photos) {
  const client = token => createApiClient(world.url, token, world.headers);

  const addKiosk = (manager, site, fields) =>
    manager.api.post('/kiosks', {
      siteId: site.id,
      name: 'Front door',
      ...fields,
    });

  async function pairKiosk(manager, site, fields) {
    const {id, code} = await addKiosk(manager, site, fields);
    const {token} = await client().post('/kiosks/pair', {code});
    const api = client(token);
    const {publicKey} = await api.get('/kiosk');
    return {id, siteId: site.id, token, api, publicKey};
  }

  const issuePin = async (manager, person) =>
    (await manager.api.post(`/people/${person.id}/pin`)).pin;

  /** Someone with no email, who has been through their first use of the kiosk. */
  async function addKioskPerson(manager, kiosk, options = {}) {
    const {pin = OWN_PIN, enrolled = true, ...fields} = options;
    const added = await manager.api.post('/people', {
      name: 'Noor Haddad',
      siteIds: [kiosk.siteId],
      ...fields,
    });
    const {token} = await kiosk.api.post('/kiosk/visits', {
      userId: added.id,
      pin: await issuePin(manager, added),
    });
    const visit = client(token);
    let person = await visit.put('/me/pin', {pin});
    if (enrolled && person.faceCheck) {
      const photo = await photos.reference();
      const consentVersion = CONSENT_VERSION;
      person = await visit.put('/me/face', form({consentVersion, photo}));
    }
    await kiosk.api.delete('/kiosk/visit');
    return {...person, ownPin: pin};
  }

  /** An enrolled person clocks in by face. Any other punch goes by their `ownPin`. */
  async function kioskPunch({api, publicKey}, person, kind, fields) {
    const tap = {userId: person.id, clientId: randomUUID()};
    const punch = {...tap, kind, at: world.now(), ...fields};
    const byFace = kind === CLOCK_IN && person.faceCheck && person.enrolledAt;
    if (byFace) {
      const stills = await photos.stills();
      await api.post('/kiosk/selfie', form({...tap, ...stills}));
    }
    return api.post(
      '/kiosk/punches',
      byFace ? punch : withSealedPin(punch, person.ownPin, publicKey),
    );
  }

  return {addKiosk, pairKiosk, issuePin, addKioskPerson, kioskPunch};
}
