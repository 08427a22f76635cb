import {REFUSALS, Refusal} from '@punchwell/rules/refusal';

const FIX_TIMEOUT_MS = 12000;
// Earlier is a remembered position. Later, the app was put away and may have woken anywhere.
const FRESH_WITHIN_MS = 30000;

const PERMISSION_REFUSALS = {
  approximate: 'location_approximate',
  unavailable: 'location_off',
};

/** Asks for precise location if need be, and refuses without it. */
export async function allowLocation(device) {
  const answer = await device.permissions.request('location');
  if (answer !== 'granted') {
    throw new Refusal(PERMISSION_REFUSALS[answer] ?? 'location_denied');
  }
}

/** Where the phone is now, as `{lat, lng, accuracyM, mocked}`. */
export async function freshFix(device) {
  const askedAt = device.clock.now();
  const {lat, lng, accuracyM, mocked, at} = await device.location
    .getFix({timeoutMs: FIX_TIMEOUT_MS})
    .catch(({code}) => {
      throw new Refusal(code in REFUSALS ? code : 'location_timeout');
    });
  if (Math.abs(at - askedAt) > FRESH_WITHIN_MS)
    throw new Refusal('location_timeout');
  return {lat, lng, accuracyM, mocked};
}
