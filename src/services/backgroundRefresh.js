import {holdEmployers} from './employers';
import {holdDoor} from './kiosk/door';
import {readPairing} from './kiosk/pairing';

async function refreshEmployer({services}) {
  const {punches, sync, reminders, cache} = services;
  await punches.sendWaiting();
  await sync.now();
  await reminders.renew();
  await cache.flush();
}

async function refreshKiosk(device, pairing) {
  const {held: door, release} = holdDoor({device, pairing});
  try {
    await door.ready;
    await door.services.sync.now();
    await door.services.punches.sendNow();
  } finally {
    await release();
  }
}

/**
 * What a closed app does when the phone wakes it: for each employer, it sends the waiting punches,
 * syncs, and renews the reminders. It works through the open app's runtimes if there are any. Those
 * read a position only in the foreground. A kiosk checks in, and sends its punches.
 */
export async function refreshInBackground(parts) {
  const pairing = await readPairing(parts.device, parts.apiUrl);
  if (pairing) return refreshKiosk(parts.device, pairing);
  const {employers, release} = holdEmployers(parts);
  try {
    await employers.ready;
    await Promise.allSettled(employers.runtimes().map(refreshEmployer));
  } finally {
    await release();
  }
}
