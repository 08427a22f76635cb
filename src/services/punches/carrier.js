// Nobody is waiting on a queued selfie, and one bar of signal needs the time.
export const QUEUED_UPLOAD_MS = 60000;

/** A multipart body with these fields and stills, the first of which faces the camera. */
export async function photoForm(device, fields, [photo, ...turned]) {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) =>
    form.append(name, String(value)),
  );
  form.append('photo', await device.photos.uploadPart(photo));
  for (const still of turned)
    form.append('turned', await device.photos.uploadPart(still));
  return form;
}

/** What a phone's courier and a kiosk's share. Selfies go to `selfiePath`, with any `selfieFields`. */
export function createCarrier(parts, selfiePath, selfieFields) {
  const {device, request, outbox, phoneNow} = parts;
  const stamp = queued => (queued ? {queued, sentAt: phoneNow()} : null);

  // A Wi-Fi portal or proxy can answer 200 for a request that it never passed on.
  async function post(call, expectedField) {
    const answer = await request({method: 'POST', ...call});
    if (!answer?.[expectedField])
      throw new Error('The answer is not the server’s');
    return answer;
  }

  /** Answers with the face check's result, or null if the photo is lost or unreadable. */
  async function sendSelfie({clientId, at}, {queued}) {
    const fields = {
      ...selfieFields,
      clientId,
      ...(queued && {at, ...stamp(queued)}),
    };
    const form = await outbox
      .findSelfie(clientId)
      .then(stills => stills && photoForm(device, fields, stills))
      .catch(() => null);
    const timeoutMs = queued ? QUEUED_UPLOAD_MS : undefined;
    const result =
      form && (await post({path: selfiePath, form, timeoutMs}, 'faceResult'));
    await outbox.update(clientId, {selfie: false});
    return result;
  }

  return {stamp, post, sendSelfie};
}
