import {randomUUID} from 'node:crypto';
import {ok} from '../support/assertions.js';
import {form} from '../support/client.js';

export const ON_SITE = {lat: 40.000271, lng: -75.000319, accuracyM: 10};

export const enrol = (person, photo) =>
  person.put('/me/face', form({consentVersion: 1, photo}));

export const selfie = (person, photo, clientId = randomUUID()) =>
  person.post('/selfie', form({clientId, photo}));

/** A live clock-in, with a selfie if a photo is given. Gives the entry. */
export async function clockIn(person, photo) {
  const clientId = randomUUID();
  if (photo) await ok(selfie(person, photo, clientId));
  return ok(person.post('/entries', {clientId, ...ON_SITE}));
}

export const clockOut = (person, {id}) =>
  ok(person.post(`/entries/${id}/clock-out`, {clientId: randomUUID()}));
