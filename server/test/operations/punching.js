import {randomUUID} from 'node:crypto';
import {selfie} from '../clock/support.js';
import {ok} from '../support/assertions.js';

export const ON_SITE = {lat: 40.000271, lng: -75.000319, accuracyM: 10};

/** A live clock-in, with a selfie if a photo is given. Gives the entry. */
export async function clockIn(person, photo) {
  const clientId = randomUUID();
  if (photo) await ok(selfie(person, photo, {clientId}));
  return ok(person.post('/entries', {clientId, ...ON_SITE}));
}

export const clockOut = (person, {id}) =>
  ok(person.post(`/entries/${id}/clock-out`, {clientId: randomUUID()}));
