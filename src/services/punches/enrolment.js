import {CONSENT_VERSION} from '@punchwell/rules/faceCheck';
import {Refusal} from '@punchwell/rules/refusal';
import {recordsReceived} from '@redux/slices/records';
import {photoForm} from './carrier';

/** Asks for the camera if need be, and refuses without it. */
export async function allowCamera(device) {
  const answer = await device.permissions.request('camera');
  if (answer === 'unavailable') throw new Refusal('camera_restricted');
  if (answer !== 'granted') throw new Refusal('camera_denied');
}

/** Sends the reference photo of a person who has agreed. After a failure the photo is still there. */
export async function enrol({store, device, request}, photo) {
  const fields = {consentVersion: CONSENT_VERSION};
  const form = await photoForm(device, fields, [photo]).catch(() => {
    throw new Refusal('photo_unreadable');
  });
  const user = await request({method: 'PUT', path: '/me/face', form});
  store.dispatch(recordsReceived({users: [user]}));
  await device.photos.remove(photo).catch(() => {});
}
