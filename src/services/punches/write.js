import {Refusal} from '@punchwell/rules/refusal';
import uuid from 'react-native-uuid';
import {SENDING} from '@redux/slices/punches';

/** Puts a punch and its stills on the disk, before anything is sent. Answers with the stored punch. */
export async function writePunch({outbox, clockWatch}, fields, stills = []) {
  const selfie = stills.length > 0;
  const item = {
    clientId: uuid.v4(),
    ...fields,
    clockChanged: clockWatch.check(),
  };
  try {
    if (selfie) {
      await outbox.keepSelfie(item.clientId, stills).catch(error => {
        if (item.status === SENDING) throw error;
      });
    }
    await outbox.add({...item, selfie});
  } catch {
    await outbox.remove(item.clientId);
    throw new Refusal('punch_not_saved');
  }
  return item;
}
